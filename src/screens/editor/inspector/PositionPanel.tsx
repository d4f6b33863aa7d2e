import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldRow } from '../../../components/FieldRow';
import { Notice } from '../../../components/Notice';
import { LengthField, NumberField } from '../../../components/NumberField';
import { rotateFrame } from '../../../engine/canvas/frameEdits';
import { createScene, translateBox } from '../../../engine/canvas/scene';
import type { Unit } from '../../../engine/document/schema';
import { setElementWidth } from '../../../engine/editing/elementWidth';
import { alignToLabel } from '../../../engine/editing/placement';
import { convertToMillimeters } from '../../../engine/geometry/units';
import { LIMITS } from '../../../engine/limits';
import type { DisplayItem } from '../../../engine/render/displayList';
import { getElementQuads } from '../../../engine/render/elementQuads';
import { useFormatters } from '../../../hooks/useLocale';
import { ControlRow } from './controls/ControlRow';
import { ToolButton, ToolGroup } from './controls/ToolGroup';
import { useElementUpdate, type PanelProps } from './panel';

// Millimetres.
const COORDINATE_RANGE = { min: -LIMITS.maxLabelSide, max: LIMITS.maxLabelSide };
const SIDE_RANGE = { min: 0.25, max: 2 * LIMITS.maxLabelSide };
const NUDGE_DISTANCES: Record<Unit, number> = { mm: 0.25, in: convertToMillimeters(0.01, 'in') };

const LABEL_ALIGNMENTS = [
  { name: 'left', icon: 'align-horizontal-left', axis: 'x', factor: 0 },
  { name: 'center', icon: 'align-horizontal-center', axis: 'x', factor: 0.5 },
  { name: 'right', icon: 'align-horizontal-right', axis: 'x', factor: 1 },
  { name: 'top', icon: 'align-vertical-top', axis: 'y', factor: 0 },
  { name: 'middle', icon: 'align-vertical-center', axis: 'y', factor: 0.5 },
  { name: 'bottom', icon: 'align-vertical-bottom', axis: 'y', factor: 1 },
] as const;

const NUDGE_DIRECTIONS = [
  { name: 'left', icon: 'arrow-back', x: -1, y: 0 },
  { name: 'up', icon: 'arrow-up', x: 0, y: -1 },
  { name: 'down', icon: 'arrow-down', x: 0, y: 1 },
  { name: 'right', icon: 'arrow-forward', x: 1, y: 0 },
] as const;

interface PositionPanelProps extends PanelProps {
  /** Undefined while the element is hidden. */
  item: DisplayItem | undefined;
}

function NudgeRow({ element, context }: PanelProps): ReactElement {
  const { t } = useTranslation();
  const { formatLength } = useFormatters();
  const applyChanges = useElementUpdate(element);
  const { unit } = context.document;
  const distance = NUDGE_DISTANCES[unit];
  return (
    <ControlRow label={t('inspector.position.nudge', { distance: formatLength(distance, unit) })}>
      <ToolGroup>
        {NUDGE_DIRECTIONS.map(({ name, icon, x, y }) => (
          <ToolButton
            key={name}
            icon={icon}
            label={t(`inspector.position.move.${name}`)}
            onPress={() => applyChanges(translateBox(element, { x: x * distance, y: y * distance }))}
          />
        ))}
      </ToolGroup>
    </ControlRow>
  );
}

export function PositionPanel({ element, context, item }: PositionPanelProps): ReactElement {
  const { t } = useTranslation();
  const applyChanges = useElementUpdate(element);
  const { die, unit } = context.document;

  function setRotation(rotation: number, interactionId?: number): void {
    const [sceneElement] = createScene([element], item ? [item] : []);
    applyChanges(rotateFrame(sceneElement, rotation).element, interactionId);
  }

  if (element.locked) {
    const action = { title: t('inspector.position.unlock'), onPress: () => applyChanges({ locked: false }) };
    return <Notice tone="info" message={t('inspector.position.locked')} action={action} />;
  }

  return (
    <>
      <FieldRow>
        <LengthField
          {...COORDINATE_RANGE}
          unit={unit}
          label={t('inspector.position.x')}
          value={element.x}
          onChange={(x, interactionId) => applyChanges({ x }, interactionId)}
        />
        <LengthField
          {...COORDINATE_RANGE}
          unit={unit}
          label={t('inspector.position.y')}
          value={element.y}
          onChange={(y, interactionId) => applyChanges({ y }, interactionId)}
        />
        <NumberField
          min={-360}
          max={360}
          suffix="°"
          label={t('inspector.position.rotation')}
          value={element.rotation}
          onChange={setRotation}
        />
      </FieldRow>
      <FieldRow>
        <LengthField
          {...SIDE_RANGE}
          unit={unit}
          label={t('inspector.position.width')}
          value={element.w}
          onChange={(w, interactionId) => applyChanges(setElementWidth(element, w, context), interactionId)}
        />
        <LengthField
          {...SIDE_RANGE}
          unit={unit}
          label={t('inspector.position.height')}
          value={element.h}
          onChange={(h, interactionId) => applyChanges({ h }, interactionId)}
        />
      </FieldRow>
      <ToolGroup>
        {LABEL_ALIGNMENTS.map(({ name, icon, ...alignment }) => (
          <ToolButton
            key={name}
            icon={icon}
            label={t(`inspector.align.${name}`)}
            onPress={() => applyChanges(alignToLabel(element, getElementQuads(element, item), alignment, die))}
          />
        ))}
      </ToolGroup>
      <NudgeRow element={element} context={context} />
    </>
  );
}
