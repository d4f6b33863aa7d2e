import { HEADER_CANDIDATE_COUNT, type SourceRow } from './sourceTable';

type NumberedRow = Pick<SourceRow, 'rowNumber' | 'cells'>;

/** The rows that header and delimiter detection look at. */
export const SAMPLE_ROW_COUNT = 50;

/** A number, price, date or code of digits. */
const NUMERIC_PATTERN = /^[-+($€£¥ ]*\d[-\d.,/:%)$€£¥ ]*$/;
const YEAR_PATTERN = /^(19|20)\d\d$/;
const SHORT_INTEGER_PATTERN = /^\d{1,4}$/;
/** The first cell of a row such as `Exported:`, `2027-03-01`. */
const METADATA_KEY_PATTERN = /[:：]$/;
const COMMENT_PATTERN = /^# .*: /;

function getFilledCells(row: NumberedRow): string[] {
  return row.cells.filter((cell) => cell !== '');
}

function hasNumericCell(row: NumberedRow, exceptionPattern: RegExp): boolean {
  return row.cells.some((cell) => NUMERIC_PATTERN.test(cell) && !exceptionPattern.test(cell));
}

/** Returns the number of columns up to the last filled cell. A lone cell or a metadata row counts as one column. */
function getRowWidth(row: NumberedRow): number {
  const cells = getFilledCells(row);
  const isMetadata = cells.length === 2 && METADATA_KEY_PATTERN.test(cells[0]) && !METADATA_KEY_PATTERN.test(cells[1]);
  return cells.length <= 1 || isMetadata ? 1 : row.cells.lastIndexOf(cells[cells.length - 1]) + 1;
}

export function isAfterBlankRow(rows: readonly Pick<SourceRow, 'rowNumber'>[], rowIndex: number): boolean {
  return rows[rowIndex].rowNumber > rows[rowIndex - 1].rowNumber + 1;
}

/** Returns whether the rows with a numeric cell are exactly those below `rows[rowIndex]`. */
function isLastTextRow(rows: readonly NumberedRow[], rowIndex: number): boolean {
  return rows.every((row, index) => hasNumericCell(row, YEAR_PATTERN) === index > rowIndex);
}

/** Returns whether `rows[rowIndex]` starts a table that is wider than the title rows above it. */
function isWiderThanTitle(rows: readonly NumberedRow[], widths: readonly number[], rowIndex: number): boolean {
  const width = widths[rowIndex];
  const titleWidth = Math.max(...widths.slice(0, rowIndex));
  const dataWidths = widths.slice(rowIndex + 1).sort((a, b) => a - b);
  const medianDataWidth = dataWidths[Math.floor((dataWidths.length - 1) / 2)];
  // A comma splits a title such as `Prices, March` into as many cells as a table of two columns has.
  if (width === 2 && titleWidth === 2) return isAfterBlankRow(rows, rowIndex) && isLastTextRow(rows, rowIndex);
  if (width <= titleWidth || width < medianDataWidth) return false;
  if (isAfterBlankRow(rows, rowIndex)) return true;

  // Without a blank row between them, a short header above longer rows must not be taken for a title.
  return medianDataWidth > titleWidth && (titleWidth === 1 || titleWidth * 2 < width || isLastTextRow(rows, rowIndex));
}

function getWordCount(row: NumberedRow): number {
  return row.cells.join('').split(' ').length;
}

/** In a single column, a title is comment lines, or a phrase that is longer than the header and set apart from it. */
function isBelowSingleColumnTitle(rows: readonly NumberedRow[], rowIndex: number): boolean {
  const firstIndex = rows.findIndex((row) => !COMMENT_PATTERN.test(row.cells.join('')));
  if (firstIndex > 0) return rowIndex === firstIndex;
  return (
    rowIndex === 1 &&
    !hasNumericCell(rows[1], YEAR_PATTERN) &&
    isAfterBlankRow(rows, 1) &&
    !isAfterBlankRow(rows, 2) &&
    getWordCount(rows[0]) > getWordCount(rows[1])
  );
}

/** Short integers are not evidence of data, because sizes and years also name columns. */
function isFirstRowData(rows: readonly NumberedRow[]): boolean {
  const filledCount = getFilledCells(rows[0]).length;
  const isSingleCell = rows.length === 1 && filledCount === 1;
  return isSingleCell || filledCount === 0 || hasNumericCell(rows[0], SHORT_INTEGER_PATTERN);
}

function detectHeaderIndex(rows: readonly NumberedRow[]): number | null {
  const widths = rows.map(getRowWidth);
  const isSingleColumn = widths.every((width) => width === 1);
  // The last row is no candidate, because it would leave no data.
  for (let rowIndex = 1; rowIndex < Math.min(HEADER_CANDIDATE_COUNT, rows.length - 1); rowIndex++) {
    const numericNamePattern = isAfterBlankRow(rows, rowIndex) ? SHORT_INTEGER_PATTERN : YEAR_PATTERN;
    if (hasNumericCell(rows[rowIndex], numericNamePattern)) continue;
    const isBelowTitle = isSingleColumn
      ? isBelowSingleColumnTitle(rows, rowIndex)
      : isWiderThanTitle(rows, widths, rowIndex);
    if (isBelowTitle) return rowIndex;
  }
  return isFirstRowData(rows) ? null : 0;
}

/**
 * Returns the index of the header in the non-empty list `rows`, or null when there is none. A `headerRowNumber` that
 * names a blank row selects the next row, and one past the end selects none.
 */
export function findHeaderIndex(rows: readonly NumberedRow[], headerRowNumber?: number | null): number | null {
  if (headerRowNumber === undefined) return detectHeaderIndex(rows.slice(0, SAMPLE_ROW_COUNT));
  if (headerRowNumber === null) return null;
  const rowIndex = rows.findIndex((row) => row.rowNumber >= headerRowNumber);
  return rowIndex < 0 ? null : rowIndex;
}
