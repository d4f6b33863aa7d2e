import { strToU8, unzipSync, zipSync } from 'fflate';
import { utils, write } from 'xlsx';
import { importDataFile } from '../../src/engine/merge/importDataFile';
import { createRecordSet } from '../../src/engine/merge/records';
import { buildDocument } from './documents';

/** Formats as a British device does: `04/03/2027` is 4 March. */
function formatDate(date) {
  return date.toLocaleDateString('en-GB');
}

export function buildDataSource(fields = {}) {
  return buildDocument({ dataSource: fields }).dataSource;
}

/** Builds the records of a run on 4 March 2027. Null `fields` means no data source. */
export function buildRecordSet(fields) {
  return createRecordSet(fields && buildDataSource(fields), { outputDate: new Date(2027, 2, 4), formatDate });
}

/** Builds a record whose columns are the entries of `values`. */
export function buildRecord(values) {
  return buildRecordSet({ headers: Object.keys(values), rows: [Object.values(values)] }).getRecord(0);
}

/** Builds a workbook. A sheet has `rows` of values or SheetJS cells, and optionally `isHidden` and `hiddenRowIndex`. */
export function buildWorkbook(sheets, { bookType = 'xlsx', date1904 = false } = {}) {
  const workbook = utils.book_new();
  workbook.Workbook = { WBProps: { date1904 }, Sheets: sheets.map(({ isHidden }) => ({ Hidden: isHidden ? 1 : 0 })) };
  for (const { rows, hiddenRowIndex } of sheets) {
    const sheet = utils.aoa_to_sheet(rows);
    sheet['!rows'] = rows.map((_, rowIndex) => (rowIndex === hiddenRowIndex ? { hidden: true } : undefined));
    utils.book_append_sheet(workbook, sheet);
  }
  return new Uint8Array(write(workbook, { type: 'array', bookType }));
}

/** Builds an XLSX file in which the archive entry `entryName` holds `text`. */
export function buildWorkbookWithEntry(entryName, text) {
  return zipSync({ ...unzipSync(buildWorkbook([{ rows: [['Name'], ['Fig']] }])), [entryName]: strToU8(text) });
}

/** Imports `content`, which is text or bytes. Returns the imported data, or the problem of a refusal. */
export async function importContent(content, { fileName = 'data', ...overrides } = {}) {
  const bytes = typeof content === 'string' ? strToU8(content) : content;
  const result = await importDataFile({ bytes: new Uint8Array(bytes), fileName, overrides, formatDate });
  return result.status === 'ok' ? result.data : result.problem;
}
