import { HEADER_CANDIDATE_COUNT, type SourceRow } from './sourceTable';

type NumberedRow = Pick<SourceRow, 'rowNumber' | 'cells'>;

/** The rows that header and delimiter detection look at. */
export const SAMPLE_ROW_COUNT = 100;

/** A number, price, date or code of digits. */
const NUMERIC_PATTERN = /^[-+($€£¥ ]*\d[-\d.,/:%)$€£¥ ]*$/;
const YEAR_PATTERN = /^(19|20)\d\d$/;
const SHORT_INTEGER_PATTERN = /^\d{1,4}$/;
/** The first cell of a `# comment` or an `Exported:` line. */
const NOTE_PATTERN = /^# \S|[:：]$/;

function getFilledCells(row: NumberedRow): string[] {
  return row.cells.filter((cell) => cell !== '');
}

/** Returns the number of columns up to the last filled cell. A lone cell or a note counts as one column. */
function getRowWidth(row: NumberedRow): number {
  const filledCells = getFilledCells(row);
  if (filledCells.length <= 1) return 1;
  if (filledCells.length === 2 && NOTE_PATTERN.test(filledCells[0]) && !NOTE_PATTERN.test(filledCells[1])) return 1;
  return row.cells.lastIndexOf(filledCells[filledCells.length - 1]) + 1;
}

export function isAfterBlankRow(rows: readonly NumberedRow[], rowIndex: number): boolean {
  return rows[rowIndex].rowNumber > rows[rowIndex - 1].rowNumber + 1;
}

/** Returns whether `rows[rowIndex]` holds names and starts a table that is wider than every row above it. */
function isHeaderBelowTitle(rows: readonly NumberedRow[], rowIndex: number): boolean {
  const row = rows[rowIndex];
  const width = getRowWidth(row);
  const titleWidth = Math.max(...rows.slice(0, rowIndex).map(getRowWidth));
  if (width <= titleWidth || row.cells.some((cell) => NUMERIC_PATTERN.test(cell) && !YEAR_PATTERN.test(cell))) {
    return false;
  }

  const dataWidths = rows.slice(rowIndex + 1, SAMPLE_ROW_COUNT).map(getRowWidth);
  if (dataWidths.length === 0) return false;
  const medianDataWidth = dataWidths.sort((a, b) => a - b)[Math.floor((dataWidths.length - 1) / 2)];
  if (medianDataWidth > width) return false;
  if (isAfterBlankRow(rows, rowIndex)) return true;
  // Without a blank row between them, a short header above longer rows must not be taken for a title.
  return medianDataWidth > titleWidth && (titleWidth === 1 || titleWidth * 2 < width);
}

/** Short integers are not evidence, because sizes and years also name columns. */
function isDataRow(row: NumberedRow): boolean {
  const filledCells = getFilledCells(row);
  return (
    filledCells.length === 0 ||
    filledCells.some((cell) => NUMERIC_PATTERN.test(cell) && !SHORT_INTEGER_PATTERN.test(cell))
  );
}

function detectHeaderIndex(rows: readonly NumberedRow[]): number | null {
  const indexBelowTitle = rows
    .slice(0, HEADER_CANDIDATE_COUNT)
    .findIndex((_, rowIndex) => rowIndex > 0 && isHeaderBelowTitle(rows, rowIndex));
  if (indexBelowTitle > 0) return indexBelowTitle;
  const isSingleCell = rows.length === 1 && getFilledCells(rows[0]).length === 1;
  return isSingleCell || isDataRow(rows[0]) ? null : 0;
}

/**
 * Returns the index of the header in the non-empty list `rows`, or null when there is none. A `headerRowNumber` that
 * names a blank row selects the next row, and one past the end selects none.
 */
export function findHeaderIndex(rows: readonly NumberedRow[], headerRowNumber?: number | null): number | null {
  if (headerRowNumber === undefined) return detectHeaderIndex(rows);
  if (headerRowNumber === null) return null;
  const rowIndex = rows.findIndex((row) => row.rowNumber >= headerRowNumber);
  return rowIndex < 0 ? null : rowIndex;
}
