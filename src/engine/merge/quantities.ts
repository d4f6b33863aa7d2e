import { memoizeByIdentity, memoizeByValue } from '../boundedCache';
import type { DataSource } from '../document/dataSourceSchema';
import { LIMITS } from '../limits';

export interface QuantityProblem {
  /** `quantityOverLimit`: with this row, the selected rows would exceed `LIMITS.runLabelCount` labels. */
  code: 'invalidQuantity' | 'quantityOverLimit';
  rowIndex: number;
  value: string;
}

interface RowExpansion {
  /** The first record index of each row, followed by the record count. */
  recordOffsets: number[];
  selectedRowIndexes: number[];
  selectedCount: number;
  problems: QuantityProblem[];
}

const MAX_CACHED_QUANTITY_COUNT = 1000;
/** Accepts `2` and `2.00`, but not `1,000` or `1.000`, whose value depends on the file's locale. */
const QUANTITY_PATTERN = /^(\d+)(?:[.,]00?)?$/;

const parseQuantity = memoizeByValue(MAX_CACHED_QUANTITY_COUNT, (value: string): number | null => {
  const match = QUANTITY_PATTERN.exec(value.normalize('NFKC').trim());
  return match ? Number(match[1]) : null;
});

/** Returns -1 when no quantity column is chosen, or the file lacks it. */
export function getQuantityColumnIndex({ headers, quantityColumn }: DataSource): number {
  return headers.findIndex((header) => header === quantityColumn);
}

/**
 * Computes which records each row gives, in memory proportional to the row count. A row with a bad quantity gives
 * one record, so that it can be previewed, and is reported unless it is deselected.
 */
export const expandRows = memoizeByIdentity((dataSource: DataSource): RowExpansion => {
  const columnIndex = getQuantityColumnIndex(dataSource);
  const deselectedRows = new Set(dataSource.deselectedRows);
  const expansion: RowExpansion = { recordOffsets: [0], selectedRowIndexes: [], selectedCount: 0, problems: [] };

  dataSource.rows.forEach((row, rowIndex) => {
    const isSelected = !deselectedRows.has(rowIndex);
    const value = columnIndex < 0 ? '1' : (row[columnIndex] ?? '');
    const quantity = parseQuantity(value);
    const maxQuantity = Math.max(0, LIMITS.runLabelCount - (isSelected ? expansion.selectedCount : 0));
    const isValid = quantity !== null && quantity <= maxQuantity;
    const recordCount = isValid ? quantity : 1;

    expansion.recordOffsets.push(expansion.recordOffsets[rowIndex] + recordCount);
    if (!isSelected) return;
    expansion.selectedRowIndexes.push(rowIndex);
    expansion.selectedCount += recordCount;
    if (isValid) return;
    expansion.problems.push({ code: quantity === null ? 'invalidQuantity' : 'quantityOverLimit', rowIndex, value });
  });
  return expansion;
});
