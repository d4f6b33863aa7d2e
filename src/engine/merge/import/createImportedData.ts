import { LIMITS } from '../../limits';
import type { ImportedData, ImportNotice } from '../importResult';
import { createHeaders, getColumnLetters } from './columns';
import { findHeaderIndex } from './headerRow';
import { ImportError } from './importError';
import { createRowLimitError, HEADER_CANDIDATE_COUNT, type SourceRow, type SourceTable } from './sourceTable';

/** Returns, in ascending order, the indexes of the columns in which any of `rows` has a value or a notice. */
function findUsedColumns(rows: readonly SourceRow[]): number[] {
  const isColumnUsed: boolean[] = [];
  for (const { cells, notices } of rows) {
    for (let columnIndex = 0; columnIndex < cells.length; columnIndex++) {
      isColumnUsed[columnIndex] ||= cells[columnIndex] !== '';
    }
    for (const notice of notices) isColumnUsed[notice.columnIndex] = true;
  }
  return isColumnUsed.flatMap((isUsed, columnIndex) => (isUsed ? [columnIndex] : []));
}

function selectCells(cells: string[], columnIndexes: readonly number[]): string[] {
  const isWholeRow = columnIndexes.length === cells.length && columnIndexes[cells.length - 1] === cells.length - 1;
  return isWholeRow ? cells : columnIndexes.map((columnIndex) => cells[columnIndex] ?? '');
}

function findRowIndexes(rows: readonly SourceRow[], predicate: (row: SourceRow) => boolean): number[] {
  const rowIndexes: number[] = [];
  for (let rowIndex = 0; rowIndex < rows.length; rowIndex++) {
    if (predicate(rows[rowIndex])) rowIndexes.push(rowIndex);
  }
  return rowIndexes;
}

function collectNotices(dataRows: readonly SourceRow[], columnIndexes: readonly number[]): ImportNotice[] {
  return findRowIndexes(dataRows, (row) => row.notices.length > 0).flatMap((rowIndex) =>
    dataRows[rowIndex].notices.map(({ code, columnIndex }) => ({
      code,
      cellAddress: `${getColumnLetters(columnIndex)}${dataRows[rowIndex].rowNumber}`,
      rowIndex,
      columnIndex: columnIndexes.indexOf(columnIndex),
    })),
  );
}

/** Splits `table` into its header and a rectangle of data, without the columns that hold nothing. */
export function createImportedData(
  table: SourceTable,
  fileName: string,
  headerRowNumber?: number | null,
): ImportedData {
  const headerIndex = findHeaderIndex(table.rows, headerRowNumber);
  const headerRow = headerIndex === null ? null : table.rows[headerIndex];
  const dataRows = headerIndex === null ? table.rows : table.rows.slice(headerIndex + 1);
  if (dataRows.length > LIMITS.dataRowCount) throw createRowLimitError();

  const columnIndexes = findUsedColumns(table.rows.slice(headerIndex ?? 0));
  if (columnIndexes.length > LIMITS.dataColumnCount) {
    throw new ImportError({ code: 'tooManyColumns', maxCount: LIMITS.dataColumnCount });
  }

  return {
    fileName,
    headers: createHeaders(headerRow?.cells ?? [], columnIndexes),
    rows: dataRows.map((row) => selectCells(row.cells, columnIndexes)),
    hiddenRows: findRowIndexes(dataRows, (row) => row.isHidden),
    notices: collectNotices(dataRows, columnIndexes),
    settings: { ...table.settings, headerRowNumber: headerRow?.rowNumber ?? null },
    headerCandidates: table.rows.slice(0, HEADER_CANDIDATE_COUNT).map(({ rowNumber, cells }) => ({ rowNumber, cells })),
  };
}
