import { addDays } from 'date-fns/addDays';
import { memoizeByIdentity, memoizeByValue } from '../boundedCache';
import type { DataSource } from '../document/dataSourceSchema';
import { LIMITS } from '../limits';
import { resolveField } from './fields';
import { expandRows, getQuantityColumnIndex, type QuantityProblem } from './quantities';
import { formatSerial, getSerialNumber } from './serials';

/** The values of one label of a run. */
export interface MergeRecord {
  /** Index in the full run, deselected rows included. The serial is a function of it. */
  index: number;
  /** Index into `DataSource.rows`, or null when the record has no row. */
  rowIndex: number | null;
  /** Returns undefined when `field` is unknown. */
  getValue(field: string): string | undefined;
}

export interface RecordSet {
  /** Records in the full run: 1 without data, and 0 when every quantity is 0. */
  count: number;
  /** The length of `getSelectedIndexes()`. */
  selectedCount: number;
  /** Whether a quantity column repeats the rows, so that a record and its row can have different indexes. */
  hasQuantities: boolean;
  /** Bad quantities of selected rows. A run must not be output while there are any. */
  quantityProblems: readonly QuantityProblem[];
  /** An `index` of `count` or more gives a record with empty columns. */
  getRecord(index: number): MergeRecord;
  /** Returns the record indexes in ascending order, without those of deselected rows. */
  getSelectedIndexes(): number[];
  /** Returns the row's first record, or for a quantity of 0 the one that it would have. */
  getRowRecord(rowIndex: number): MergeRecord;
}

interface RecordDates {
  outputDate: Date;
  formatDate(date: Date): string;
}

type RecordFactory = (index: number, rowIndex: number | null) => MergeRecord;

/** A record in which every field is unknown. */
export const EMPTY_RECORD: MergeRecord = { index: 0, rowIndex: null, getValue: () => undefined };

const MAX_CACHED_DATE_COUNT = 100;

function createRecordFactory(dataSource: DataSource | null, dates: RecordDates): RecordFactory {
  const formatOutputDate = memoizeByValue(MAX_CACHED_DATE_COUNT, (dayOffset: number) =>
    dates.formatDate(addDays(dates.outputDate, dayOffset)),
  );
  return (index, rowIndex) => ({
    index,
    rowIndex,
    getValue(field) {
      const source = resolveField(dataSource, field);
      switch (source?.kind) {
        case 'column':
          return rowIndex === null ? '' : (dataSource?.rows[rowIndex][source.columnIndex] ?? '');
        case 'serial':
          return formatSerial(source.serial, getSerialNumber(source.serial, index));
        case 'date':
          return formatOutputDate(source.dayOffset);
        case undefined:
          return undefined;
      }
    },
  });
}

/** Binary search for the last row whose offset is at most `recordIndex`. */
function findRowIndex(recordOffsets: readonly number[], recordIndex: number): number {
  let low = 0;
  let high = recordOffsets.length - 1;
  while (high - low > 1) {
    const middle = Math.floor((low + high) / 2);
    if (recordOffsets[middle] <= recordIndex) low = middle;
    else high = middle;
  }
  return low;
}

function createIndexRange(start: number, end: number): number[] {
  return Array.from({ length: end - start }, (_, offset) => start + offset);
}

function createRowRecordSet(dataSource: DataSource, createRecord: RecordFactory): RecordSet {
  const { recordOffsets, selectedRowIndexes, selectedCount, problems } = expandRows(dataSource);
  const count = recordOffsets[dataSource.rows.length];
  return {
    count,
    selectedCount,
    hasQuantities: getQuantityColumnIndex(dataSource) >= 0,
    quantityProblems: problems,
    getRecord: (index) => createRecord(index, index < count ? findRowIndex(recordOffsets, index) : null),
    getSelectedIndexes() {
      const indexes: number[] = [];
      for (const rowIndex of selectedRowIndexes) {
        for (let index = recordOffsets[rowIndex]; index < recordOffsets[rowIndex + 1]; index++) indexes.push(index);
      }
      return indexes;
    },
    getRowRecord: (rowIndex) => createRecord(recordOffsets[rowIndex], rowIndex),
  };
}

/** Takes constant time when `dataSource` was passed before. */
export function createRecordSet(dataSource: DataSource | null, dates: RecordDates): RecordSet {
  const createRecord = createRecordFactory(dataSource, dates);
  if (dataSource && dataSource.rows.length > 0) return createRowRecordSet(dataSource, createRecord);

  const count = dataSource?.serial ? dataSource.serialCount : 1;
  return {
    count,
    selectedCount: count,
    hasQuantities: false,
    quantityProblems: [],
    getRecord: (index) => createRecord(index, null),
    getSelectedIndexes: () => createIndexRange(0, count),
    getRowRecord: () => createRecord(0, null),
  };
}

const getColumnReader = memoizeByIdentity((rows: DataSource['rows']) =>
  memoizeByValue(LIMITS.dataColumnCount, (columnIndex: number) => rows.map((row) => row[columnIndex] ?? '')),
);

/**
 * Returns the value of `field` in every row, or undefined when `field` is not a column. The array keeps its identity
 * while the rows do, so it can key a cache.
 */
export function getColumnValues(dataSource: DataSource | null, field: string): readonly string[] | undefined {
  const source = resolveField(dataSource, field);
  return dataSource && source?.kind === 'column' ? getColumnReader(dataSource.rows)(source.columnIndex) : undefined;
}
