import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '../../../../components/Chip';
import { LengthField } from '../../../../components/NumberField';
import { SliderRow } from '../../../../components/SliderRow';
import { getArcRadius } from '../../../../engine/canvas/scene';
import type { TextElement } from '../../../../engine/document/elementSchema';
import {
  convertToArcRadius,
  convertToCurvature,
  followDieEdge,
  MAX_CURVATURE,
} from '../../../../engine/editing/arcEdits';
import { changeText } from '../../../../engine/editing/textEdits';
import { useFormatters } from '../../../../hooks/useLocale';
import { ControlRow } from '../controls/ControlRow';
import { useElementUpdate, type PanelProps } from '../panel';

const DIE_EDGES = ['top', 'bottom'] as const;
/** Millimetres. */
const RADIUS_RANGE = { min: 1, max: 5000 };

export function ArcControls({ element, context }: PanelProps<TextElement>): ReactElement {
  const { t } = useTranslation();
  const { formatLength } = useFormatters();
  const applyChanges = useElementUpdate(element);
  const { die, unit } = context.document;
  const radius = getArcRadius(element);

  function setArcRadius(arcRadius: number | null, interactionId?: number): void {
    // Text that starts to bend is centred, or it would swing to one end of the arc.
    const align = radius === 0 && arcRadius !== null ? 'center' : element.align;
    applyChanges(changeText(element, { arcRadius, align }, context), interactionId);
  }

  return (
    <>
      <SliderRow
        label={t('inspector.arc.name')}
        value={convertToCurvature(radius, die)}
        valueText={radius === 0 ? t('inspector.arc.straight') : formatLength(Math.abs(radius), unit)}
        onChange={(curvature, interactionId) => setArcRadius(convertToArcRadius(curvature, die), interactionId)}
        min={-MAX_CURVATURE}
        max={MAX_CURVATURE}
        step={1}
      />
      {die.shape === 'circle' && (
        <ControlRow label={t('inspector.arc.followEdge')}>
          {DIE_EDGES.map((edge) => (
            <Chip
              key={edge}
              label={t(`inspector.arc.edges.${edge}`)}
              accessibilityLabel={`${t('inspector.arc.followEdge')}: ${t(`inspector.arc.edges.${edge}`)}`}
              onPress={() => applyChanges(followDieEdge(element, edge, context))}
            />
          ))}
        </ControlRow>
      )}
      {radius !== 0 && (
        <ControlRow label={t('inspector.arc.radius')}>
          <LengthField
            {...RADIUS_RANGE}
            label={t('inspector.arc.radius')}
            isLabelHidden
            unit={unit}
            value={Math.abs(radius)}
            onChange={(length, interactionId) => setArcRadius(Math.sign(radius) * length, interactionId)}
            style={styles.radiusField}
          />
        </ControlRow>
      )}
    </>
  );
}

const styles = StyleSheet.create({ radiusField: { width: 134 } });
