import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Column, Row } from '../../../components/Stack';
import type { DataSource, Serial, SerialRange } from '../../../engine/document/dataSourceSchema';
import { SERIAL_FIELD } from '../../../engine/merge/fields';
import { formatSerial } from '../../../engine/merge/serials';
import { useRecordSet } from '../../../hooks/useRecords';
import { selectDocument } from '../../../store/editor/selectors';
import { useAppSelector } from '../../../store/hooks';
import { SPACING } from '../../../theme/metrics';

const MAX_LISTED_RANGE_COUNT = 4;

function formatRange(firstSerial = '', lastSerial = ''): string {
  return firstSerial === lastSerial ? firstSerial : `${firstSerial} – ${lastSerial}`;
}

function formatOutputRange(serial: Serial, { prefix, first, last }: SerialRange): string {
  return formatRange(formatSerial({ ...serial, prefix }, first), formatSerial({ ...serial, prefix }, last));
}

function RangeList({ title, lines }: { title: string; lines: readonly string[] }): ReactElement {
  return (
    <Row accessible gap="none" style={styles.list}>
      <AppText variant="caption" color="textSecondary">
        {title}
      </AppText>
      <Column gap="tiny" style={styles.lines}>
        {lines.map((line, index) => (
          <AppText key={index} variant="mono">
            {line}
          </AppText>
        ))}
      </Column>
    </Row>
  );
}

/** The first and last serial of the run. */
export function SerialSample({ dataSource }: { dataSource: DataSource }): ReactElement | null {
  const { t } = useTranslation();
  // Listing the indexes of a long run must not delay typing.
  const records = useDeferredValue(useRecordSet(dataSource));
  const recordIndexes = useMemo(() => records.getSelectedIndexes(), [records]);
  if (recordIndexes.length === 0) return null;

  const getSerial = (index: number): string | undefined =>
    records.getRecord(recordIndexes[index]).getValue(SERIAL_FIELD);
  return (
    <RangeList
      title={t('data.serial.sample')}
      lines={[formatRange(getSerial(0), getSerial(recordIndexes.length - 1))]}
    />
  );
}

/** The highest ranges that were printed or exported. */
export function OutputSerials({ serial }: { serial: Serial }): ReactElement | null {
  const { t } = useTranslation();
  const { outputSerials } = useAppSelector(selectDocument);
  if (outputSerials.length === 0) return null;

  const lines = outputSerials.slice(-MAX_LISTED_RANGE_COUNT).map((range) => formatOutputRange(serial, range));
  const unlistedCount = outputSerials.length - lines.length;
  if (unlistedCount > 0) lines.push(t('data.serial.unlistedRanges', { count: unlistedCount }));
  return <RangeList title={t('data.serial.output')} lines={lines} />;
}

const styles = StyleSheet.create({
  list: { flexWrap: 'wrap', alignItems: 'baseline', justifyContent: 'space-between', columnGap: SPACING.gap },
  lines: { flexShrink: 1 },
});
