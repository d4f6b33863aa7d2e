import type { CellObject, WorkSheet } from 'xlsx';
import type { NoticeCode } from '../importResult';
import { createNumberFormatter, type DateOptions } from './numberFormats';
import { createRowLimitError, MAX_SOURCE_ROW_COUNT, type SourceRow } from './sourceTable';

type FormatNumber = ReturnType<typeof createNumberFormatter>;

/** A spreadsheet keeps 15 significant digits and replaces the rest with zeros. */
const MIN_ROUNDED_MAGNITUDE = 1e15;

function hasLostDigits(cell: CellObject): boolean {
  return cell.t === 'n' && Math.abs(Number(cell.v)) >= MIN_ROUNDED_MAGNITUDE;
}

function getNoticeCode(cell: CellObject): NoticeCode | null {
  if (cell.t === 'e') return 'errorCell';
  if (cell.t === 'z' && (cell.f ?? cell.F)) return 'uncachedFormula';
  return hasLostDigits(cell) ? 'digitsLost' : null;
}

function normalizeLineEndings(text: string): string {
  return text.includes('\r') ? text.replace(/\r+\n?/g, '\n') : text;
}

function getCellText(cell: CellObject, formatNumber: FormatNumber): string {
  switch (cell.t) {
    case 's':
      return normalizeLineEndings(String(cell.v ?? '')).trim();
    case 'n':
      // Padded with zeros, a rounded number could pass for a valid code. Scientific notation cannot.
      return hasLostDigits(cell) ? Number(cell.v).toExponential(5).toUpperCase() : formatNumber(cell);
    case 'b':
      return cell.v ? 'TRUE' : 'FALSE';
    default:
      return '';
  }
}

/** Returns the non-blank rows of `sheet`, which was read in dense mode. */
export function readSheetRows(sheet: WorkSheet, dateOptions: DateOptions): SourceRow[] {
  const formatNumber = createNumberFormatter(dateOptions);
  const rows: SourceRow[] = [];
  // `forEach` skips the holes of these sparse arrays.
  sheet['!data']?.forEach((sheetCells, rowIndex) => {
    const isHidden = sheet['!rows']?.[rowIndex]?.hidden === true;
    const row: SourceRow = { rowNumber: rowIndex + 1, cells: [], isHidden, notices: [] };
    sheetCells.forEach((cell, columnIndex) => {
      const text = getCellText(cell, formatNumber);
      const code = getNoticeCode(cell);
      if (text === '' && code === null) return;
      while (row.cells.length < columnIndex) row.cells.push('');
      row.cells.push(text);
      if (code !== null) row.notices.push({ code, columnIndex });
    });
    if (row.cells.length > 0) rows.push(row);
    if (rows.length > MAX_SOURCE_ROW_COUNT) throw createRowLimitError();
  });
  return rows;
}
