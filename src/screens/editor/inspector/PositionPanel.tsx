import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { FieldRow } from '../../../components/FieldRow';
import { Icon } from '../../../components/Icon';
import { memoizeControl } from '../../../components/memoizeControl';
import { Notice } from '../../../components/Notice';
import { LengthField, NumberField } from '../../../components/NumberField';
import { Row } from '../../../components/Stack';
import { INPUT_PADDING } from '../../../components/TextField';
import { rotateFrame } from '../../../engine/canvas/frameEdits';
import { createScene, translateBox } from '../../../engine/canvas/scene';
import type { Unit } from '../../../engine/document/schema';
import { setElementWidth } from '../../../engine/editing/elementWidth';
import { alignToLabel } from '../../../engine/editing/placement';
import type { Box, Point } from '../../../engine/geometry/box';
import { convertToMillimeters } from '../../../engine/geometry/units';
import { LIMITS } from '../../../engine/limits';
import type { DisplayItem } from '../../../engine/render/displayList';
import { getElementQuads } from '../../../engine/render/elementQuads';
import type { ChangeHandler } from '../../../hooks/useInteraction';
import { useFormatters } from '../../../hooks/useLocale';
import { ICON_SIZES } from '../../../theme/metrics';
import { ToolButton, ToolGroup } from './controls/ToolGroup';
import { useElementUpdate, type PanelProps } from './panel';

// Millimetres.
const LENGTH_ROWS = [
  { properties: ['x', 'y'], min: -LIMITS.maxLabelSide, max: LIMITS.maxLabelSide },
  { properties: ['w', 'h'], min: 0.25, max: 2 * LIMITS.maxLabelSide },
] as const;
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

interface BoxFieldProps {
  property: keyof Box;
  unit: Unit;
  value: number;
  onChange: ChangeHandler<number>;
  min: number;
  max: number;
}

const BoxField = memoizeControl(
  'onChange',
  function BoxField({ property, ...fieldProps }: BoxFieldProps): ReactElement {
    const { t } = useTranslation();
    return (
      <LengthField
        {...fieldProps}
        label={t(`inspector.position.names.${property}`)}
        isLabelHidden
        leading={
          <AppText aria-hidden variant="button" color="textSecondary" style={styles.fieldPrefix}>
            {t(`inspector.position.abbreviations.${property}`)}
          </AppText>
        }
      />
    );
  },
);

export function PositionPanel({ element, context, item }: PositionPanelProps): ReactElement {
  const { t } = useTranslation();
  const { formatLength } = useFormatters();
  const applyChanges = useElementUpdate(element);
  const { die, unit } = context.document;
  const nudgeDistance = NUDGE_DISTANCES[unit];

  function setLength(property: keyof Box, length: number, interactionId?: number): void {
    applyChanges(property === 'w' ? setElementWidth(element, length, context) : { [property]: length }, interactionId);
  }

  function setRotation(rotation: number, interactionId?: number): void {
    const [sceneElement] = createScene([element], item ? [item] : []);
    applyChanges(rotateFrame(sceneElement, rotation).element, interactionId);
  }

  function moveElement({ x, y }: Point): void {
    // A focused field would keep showing its typed text.
    Keyboard.dismiss();
    applyChanges({ x, y });
  }

  if (element.locked) {
    const action = { title: t('inspector.position.unlock'), onPress: () => applyChanges({ locked: false }) };
    return <Notice tone="info" message={t('inspector.position.locked')} action={action} />;
  }

  return (
    <>
      {LENGTH_ROWS.map(({ properties, ...range }) => (
        <FieldRow key={properties[0]}>
          {properties.map((property) => (
            <BoxField
              key={property}
              {...range}
              property={property}
              unit={unit}
              value={element[property]}
              onChange={(length, interactionId) => setLength(property, length, interactionId)}
            />
          ))}
        </FieldRow>
      ))}
      <Row gap="small" style={styles.rotationRow}>
        <NumberField
          label={t('inspector.position.rotation')}
          isLabelHidden
          leading={
            <View style={styles.fieldPrefix}>
              <Icon name="refresh" size="small" color="textSecondary" />
            </View>
          }
          value={element.rotation}
          onChange={setRotation}
          min={-360}
          max={360}
          suffix="°"
          style={styles.rotationField}
        />
        <ToolGroup>
          {NUDGE_DIRECTIONS.map(({ name, icon, x, y }) => (
            <ToolButton
              key={name}
              icon={icon}
              label={t(`inspector.position.move.${name}`, { distance: formatLength(nudgeDistance, unit) })}
              onPress={() => moveElement(translateBox(element, { x: x * nudgeDistance, y: y * nudgeDistance }))}
            />
          ))}
        </ToolGroup>
      </Row>
      <ToolGroup>
        {LABEL_ALIGNMENTS.map(({ name, icon, ...alignment }) => (
          <ToolButton
            key={name}
            icon={icon}
            label={t(`inspector.align.${name}`)}
            onPress={() => moveElement(alignToLabel(element, getElementQuads(element, item), alignment, die))}
          />
        ))}
      </ToolGroup>
    </>
  );
}

const styles = StyleSheet.create({
  fieldPrefix: { minWidth: ICON_SIZES.small, marginLeft: INPUT_PADDING },
  rotationRow: { alignItems: 'flex-start' },
  rotationField: { flex: 1 },
});
