import type { CellObject, WorkSheet } from 'xlsx';
import type { NoticeCode } from '../importResult';
import { createNumberFormatter, inferBuiltInFormat, type DateOptions } from './numberFormats';
import { createRowLimitError, MAX_SOURCE_ROW_COUNT, type SourceRow } from './sourceTable';

type FormatNumber = ReturnType<typeof createNumberFormatter>;

/** A spreadsheet keeps 15 significant digits and replaces the rest with zeros. */
const MIN_ROUNDED_MAGNITUDE = 1e15;

function getNoticeCode(cell: CellObject): NoticeCode | null {
  if (cell.t === 'e') return 'errorCell';
  if (cell.t === 'z' && (cell.f ?? cell.F)) return 'uncachedFormula';
  return cell.t === 'n' && Math.abs(Number(cell.v)) >= MIN_ROUNDED_MAGNITUDE ? 'digitsLost' : null;
}

function getNumberText(cell: CellObject, formatNumber: FormatNumber): string {
  const value = Number(cell.v);
  // Padded with zeros, the number could pass for a valid code. Scientific notation cannot.
  if (Math.abs(value) >= MIN_ROUNDED_MAGNITUDE) return value.toExponential(5).toUpperCase();

  const sheetJsText = (cell.w ?? String(value)).trim();
  const numberFormat = typeof cell.z === 'string' ? cell.z : inferBuiltInFormat(sheetJsText);
  return numberFormat === null ? sheetJsText : formatNumber(value, numberFormat);
}

function getCellText(cell: CellObject, formatNumber: FormatNumber): string {
  switch (cell.t) {
    case 's':
      return String(cell.v ?? '')
        .replace(/\r+\n?/g, '\n')
        .trim();
    case 'n':
      return getNumberText(cell, formatNumber);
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
