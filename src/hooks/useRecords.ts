import { startOfToday } from 'date-fns/startOfToday';
import { useMemo } from 'react';
import type { DataSource } from '../engine/document/dataSourceSchema';
import { clamp } from '../engine/geometry/box';
import { createRecordSet, type MergeRecord, type RecordSet } from '../engine/merge/records';
import { formatDeviceDate } from '../i18n/formatters';
import { selectDocument } from '../store/editor/selectors';
import { useAppSelector } from '../store/hooks';

export function useRecordSet(dataSource: DataSource | null): RecordSet {
  const todayTimestamp = startOfToday().getTime();
  return useMemo(
    () => createRecordSet(dataSource, { outputDate: new Date(todayTimestamp), formatDate: formatDeviceDate }),
    [dataSource, todayTimestamp],
  );
}

/** Returns the records of the open document, and the one that the record stepper shows. */
export function useCurrentRecord(): { records: RecordSet; record: MergeRecord } {
  const records = useRecordSet(useAppSelector((state) => selectDocument(state).dataSource));
  const recordIndex = useAppSelector((state) => clamp(state.editor.recordIndex, 0, Math.max(0, records.count - 1)));
  return useMemo(() => ({ records, record: records.getRecord(recordIndex) }), [records, recordIndex]);
}
