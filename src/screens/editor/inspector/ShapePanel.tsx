import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { SliderRow } from '../../../components/SliderRow';
import { Stepper } from '../../../components/Stepper';
import type { ShapeElement } from '../../../engine/document/elementSchema';
import { changeShapeKind, changeSymbol } from '../../../engine/editing/styleEdits';
import { useFormatters } from '../../../hooks/useLocale';
import { SymbolSheet } from '../insert/SymbolSheet';
import { ControlRow } from './controls/ControlRow';
import { EdgeToggle } from './controls/EdgeToggle';
import { PercentSlider } from './controls/sliders';
import { ToolButton, ToolGroup } from './controls/ToolGroup';
import { useElementUpdate, type PanelProps } from './panel';

const GEOMETRIC_SHAPES = [
  { shape: 'rect', icon: 'rectangle-outline' },
  { shape: 'ellipse', icon: 'circle-outline' },
  { shape: 'line', icon: 'minus' },
  { shape: 'polygon', icon: 'pentagon-outline' },
  { shape: 'star', icon: 'star-outline' },
] as const;
const CORNER_RADIUS_STEP_COUNT = 100;

function ShapeParameters({ element, context }: PanelProps<ShapeElement>): ReactElement {
  const { t } = useTranslation();
  const { formatLength } = useFormatters();
  const applyChanges = useElementUpdate(element);
  const { shape } = element;
  const maxCornerRadius = Math.ceil(Math.min(element.w, element.h) / 2) || 1;
  return (
    <>
      {shape === 'rect' && (
        <SliderRow
          label={t('inspector.shape.cornerRadius')}
          value={element.cornerRadius}
          valueText={formatLength(element.cornerRadius, context.document.unit)}
          onChange={(cornerRadius, interactionId) => applyChanges({ cornerRadius }, interactionId)}
          min={0}
          max={maxCornerRadius}
          step={maxCornerRadius / CORNER_RADIUS_STEP_COUNT}
        />
      )}
      {(shape === 'polygon' || shape === 'star') && (
        <ControlRow label={t(`inspector.shape.pointCount.${shape}`)}>
          <Stepper
            label={t(`inspector.shape.pointCount.${shape}`)}
            value={element.pointCount}
            onChange={(pointCount, interactionId) => applyChanges({ pointCount }, interactionId)}
            min={3}
            max={100}
            isInteger
          />
        </ControlRow>
      )}
      {shape === 'star' && (
        <PercentSlider
          label={t('inspector.shape.innerRadius')}
          value={element.innerRatio}
          onChange={(innerRatio, interactionId) => applyChanges({ innerRatio }, interactionId)}
          min={0.1}
          max={1}
        />
      )}
    </>
  );
}

export function ShapePanel({ element, context }: PanelProps<ShapeElement>): ReactElement {
  const { t } = useTranslation();
  const applyChanges = useElementUpdate(element);
  const [isSymbolSheetOpen, setIsSymbolSheetOpen] = useState(false);
  const { die } = context.document;
  const isSymbol = element.shape === 'path';
  return (
    <>
      <ToolGroup>
        {GEOMETRIC_SHAPES.map(({ shape, icon }) => (
          <ToolButton
            key={shape}
            role="radio"
            icon={icon}
            label={t(`common.elementTypes.${shape}`)}
            isChecked={shape === element.shape}
            onPress={() => applyChanges(changeShapeKind(element, shape, die))}
          />
        ))}
        <ToolButton
          role="radio"
          icon="leaf-outline"
          label={t('common.elementTypes.path')}
          isChecked={isSymbol}
          onPress={() => setIsSymbolSheetOpen(true)}
        />
      </ToolGroup>
      {isSymbol && (
        <Button
          variant="secondary"
          isCompact
          icon="swap-horizontal"
          title={t('inspector.shape.changeSymbol')}
          onPress={() => setIsSymbolSheetOpen(true)}
        />
      )}
      <ShapeParameters element={element} context={context} />
      <EdgeToggle element={element} />
      <SymbolSheet
        isOpen={isSymbolSheetOpen}
        onClose={() => setIsSymbolSheetOpen(false)}
        onSelect={(vector, name) => applyChanges(changeSymbol(element, vector, name))}
      />
    </>
  );
}
