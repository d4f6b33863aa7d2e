import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { ToggleRow } from '../../../components/ListRow';
import { NumberField } from '../../../components/NumberField';
import { Row } from '../../../components/Stack';
import { TextField } from '../../../components/TextField';
import { SERIAL_LIMITS, type DataSource, type Serial } from '../../../engine/document/dataSourceSchema';
import { LIMITS } from '../../../engine/limits';
import { hasDataFile } from '../../../engine/merge/dataSourceEdits';
import { editDataSource } from '../../../store/editor/dataEdits';
import { useAppDispatch } from '../../../store/hooks';
import { SerialSample } from './SerialRanges';

const NUMBER_FIELDS = [
  { name: 'start', min: -SERIAL_LIMITS.start },
  { name: 'step', min: -SERIAL_LIMITS.step },
  { name: 'pad', min: 0 },
] as const;
/** The most characters that a field shows when four share a row of a phone. */
const MAX_NARROW_FIELD_LENGTH = 5;

export function SerialFields({ dataSource, serial }: { dataSource: DataSource; serial: Serial }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { fontScale } = useWindowDimensions();
  const maxLength = Math.max(serial.prefix.length, String(serial.start).length, String(serial.step).length);
  const fieldStyle = fontScale <= 1 && maxLength <= MAX_NARROW_FIELD_LENGTH ? styles.narrow : styles.wide;

  function changeSerial(changes: Partial<Serial>, interactionId?: number): void {
    dispatch(editDataSource((source) => ({ ...source, serial: { ...serial, ...changes } }), interactionId));
  }

  function changeCount(serialCount: number, interactionId?: number): void {
    dispatch(editDataSource((source) => ({ ...source, serialCount }), interactionId));
  }

  return (
    <>
      {!hasDataFile(dataSource) && (
        <NumberField
          label={t('data.serial.count')}
          isLabelInside
          isInteger
          min={1}
          max={LIMITS.runLabelCount}
          value={dataSource.serialCount}
          onChange={changeCount}
        />
      )}
      <Row gap="none" style={styles.fields}>
        <TextField
          label={t('data.serial.prefix')}
          isLabelInside
          isMonospace
          autoCapitalize="characters"
          autoCorrect={false}
          value={serial.prefix}
          onChange={(prefix, interactionId) => changeSerial({ prefix }, interactionId)}
          style={fieldStyle}
        />
        {NUMBER_FIELDS.map(({ name, min }) => (
          <NumberField
            key={name}
            label={t(`data.serial.${name}`)}
            isLabelInside
            isInteger
            min={min}
            max={SERIAL_LIMITS[name]}
            value={serial[name]}
            onChange={(value, interactionId) => changeSerial({ [name]: value }, interactionId)}
            style={fieldStyle}
          />
        ))}
      </Row>
      <SerialSample dataSource={dataSource} />
      <ToggleRow
        isFlush
        title={t('data.serial.checkDigit')}
        subtitle={t('data.serial.checkDigitDetail')}
        value={serial.checkDigit}
        onChange={(checkDigit) => changeSerial({ checkDigit })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  fields: { flexWrap: 'wrap', alignItems: 'flex-start', gap: 6 },
  narrow: { flexGrow: 1, flexBasis: '20%' },
  wide: { flexGrow: 1, flexBasis: '40%' },
});
