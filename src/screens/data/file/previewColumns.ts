import { clamp } from '../../../engine/geometry/box';
import { getCellExcerpt } from '../cellText';

/** Lengths are in points. */
export interface PreviewColumn {
  index: number;
  left: number;
  width: number;
  isNumeric: boolean;
}

interface ColumnLayoutOptions {
  /** The columns are stretched to at least this total width. */
  minWidth: number;
  fontScale: number;
}

/** The advance of the 12-point monospace font, which is above the average of the 13-point system font. */
export const CHARACTER_WIDTH = 7.25;
export const COLUMN_GAP = 10;
const CHARACTER_COUNTS = { min: 2, max: 24 };
const WIDE_CHARACTERS = /[\u2e80-\ud7ff\uf900-\uff60]/g;
const NUMERIC_CELL_PATTERN = /^\D{0,3}\d[\d\s.,:/-]*\D{0,2}$/;

function countHalfWidths(text: string): number {
  return text.length + (text.match(WIDE_CHARACTERS)?.length ?? 0);
}

function findLongestCell(rows: readonly (readonly string[])[], columnIndex: number): string {
  return rows.reduce((longest, row) => (row[columnIndex]?.length > longest.length ? row[columnIndex] : longest), '');
}

/** Estimates widths from character counts, because the cells outside the viewport are not mounted to be measured. */
export function layoutPreviewColumns(
  headers: readonly string[],
  rows: readonly (readonly string[])[],
  { minWidth, fontScale }: ColumnLayoutOptions,
): { columns: PreviewColumn[]; totalWidth: number } {
  const longestCells = headers.map((_, index) => getCellExcerpt(findLongestCell(rows, index)));
  const widths = headers.map((header, index) => {
    const characterCount = Math.max(countHalfWidths(header), countHalfWidths(longestCells[index]));
    return clamp(characterCount, CHARACTER_COUNTS.min, CHARACTER_COUNTS.max) * CHARACTER_WIDTH * fontScale + COLUMN_GAP;
  });
  const extraWidth = Math.max(0, minWidth - widths.reduce((sum, width) => sum + width, 0)) / headers.length;

  let totalWidth = 0;
  const columns = widths.map((width, index) => {
    const left = totalWidth;
    totalWidth += width + extraWidth;
    return { index, left, width: width + extraWidth, isNumeric: NUMERIC_CELL_PATTERN.test(longestCells[index]) };
  });
  return { columns, totalWidth };
}

/** Returns the columns to mount while the scroll offset is nearest to `pageIndex` viewport widths. */
export function getMountedColumns(
  columns: readonly PreviewColumn[],
  pageIndex: number,
  viewportWidth: number,
): PreviewColumn[] {
  const [start, end] = [(pageIndex - 1) * viewportWidth, (pageIndex + 2) * viewportWidth];
  return columns.filter(({ left, width }) => left + width > start && left < end);
}
