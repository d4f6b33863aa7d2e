/** More than fits on one line of a tablet. A cell can hold megabytes, all of which a text view would measure. */
const MAX_EXCERPT_LENGTH = 120;
const MAX_SUMMARY_CELL_COUNT = 6;

/** Returns the start of `cell` on one line. */
export function getCellExcerpt(cell = ''): string {
  return cell.slice(0, MAX_EXCERPT_LENGTH).replace(/\n/g, ' ');
}

/** `Fig · 4.50 · 2041735011044` */
export function summarizeCells(cells: readonly string[]): string {
  return cells.filter(Boolean).slice(0, MAX_SUMMARY_CELL_COUNT).map(getCellExcerpt).join(' · ');
}
