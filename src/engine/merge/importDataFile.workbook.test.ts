import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { CFB } from 'xlsx';
import { buildWorkbook, buildWorkbookWithEntry, importContent } from '../../../test/support/dataFiles';

const SHEET_ENTRY = 'xl/worksheets/sheet1.xml';
const FRUIT_ROWS = [['Name'], ['Fig'], ['Plum']];

function importCell(cell, options) {
  return importContent(buildWorkbook([{ rows: [['Value'], [cell]] }], options));
}

/** Imports a sheet with no declared dimension, the header `Value` and then `rowsXml`. */
function importRowsXml(rowsXml) {
  const headerXml = '<row r="1"><c r="A1" t="str"><v>Value</v></c></row>';
  const sheetXml = `<worksheet><sheetData>${headerXml}${rowsXml}</sheetData></worksheet>`;
  return importContent(buildWorkbookWithEntry(SHEET_ENTRY, sheetXml));
}

/** Overwrites the uncompressed size that the central directory declares for the sheet. */
function setDeclaredSize(workbookBytes, byteCount) {
  const bytes = Buffer.from(workbookBytes);
  bytes.writeUInt32LE(byteCount, bytes.lastIndexOf(SHEET_ENTRY) - 22);
  return bytes;
}

describe('cell text', () => {
  it.each([
    [2001234567893, 'General', '2001234567893'],
    [2001234567893, '@', '2001234567893'],
    [0.1 + 0.2, 'General', '0.3'],
    [501, '00000', '00501'],
    [4.5, '0.00', '4.50'],
    [1.005, '0.00', '1.01'],
    [1.0049, '0.00', '1.00'],
    [-1.005, '0.0;(0.00)', '(1.01)'],
    [8.325, '"$"#,##0.00', '$8.33'],
    [4.5, '_("$"* #,##0.00_)', '$4.50'],
    [0.01005, '0.00%', '1.01%'],
    [250, '0" g"', '250 g'],
    [1.5, '# ?/?', '1 1/2'],
    [46450, 'm/d/yy', '04/03/2027'],
    [46450.5, 'm/d/yy h:mm', '04/03/2027 12:00'],
    [46450, 'dd.mm.yyyy', '04.03.2027'],
    [46450, 'yyyy"年"m"月"d"日"', '2027年3月4日'],
    [46450, '[$-809]d mmmm yyyy', '4 March 2027'],
    [46450, '[$-40C]d mmmm yyyy', '04/03/2027'],
    [46450, '[$-411]ggge"年"m"月"d"日"', '04/03/2027'],
    [46450, '[$-F800]dddd\\,\\ mmmm\\ dd\\,\\ yyyy', 'Thursday, March 4, 2027'],
  ])('imports %d in the format %s as %s', async (value, numberFormat, expectedText) => {
    expect((await importCell({ t: 'n', v: value, z: numberFormat })).rows).toEqual([[expectedText]]);
  });

  it.each([
    ['m/d/yy', '04/03/2027'],
    ['dd.mm.yyyy', '04.03.2027'],
  ])('counts days from 1904 in the format %s when the workbook does', async (numberFormat, expectedText) => {
    expect((await importCell({ t: 'n', v: 44988, z: numberFormat }, { date1904: true })).rows).toEqual([
      [expectedText],
    ]);
  });

  it.each([
    [31, 46450, '04/03/2027'],
    [7, 8.325, '$8.33'],
  ])('formats every cell of the built-in format %i alike', async (formatId, value, expectedText) => {
    const cell = { t: 'n', v: value, z: '0.00' };
    const entries = unzipSync(buildWorkbook([{ rows: [['Value'], [cell], [cell]] }]));
    const styles = strFromU8(entries['xl/styles.xml']).replace('numFmtId="2"', `numFmtId="${formatId}"`);
    const bytes = zipSync({ ...entries, 'xl/styles.xml': strToU8(styles) });
    expect((await importContent(bytes)).rows).toEqual([[expectedText], [expectedText]]);
  });

  it('imports a sheet whose entry has a name outside ASCII', async () => {
    const { [SHEET_ENTRY]: sheet, ...entries } = unzipSync(buildWorkbook([{ rows: FRUIT_ROWS }]));
    const relationshipsEntry = 'xl/_rels/workbook.xml.rels';
    const relationships = strToU8(strFromU8(entries[relationshipsEntry]).replace('sheet1.xml', 'Größe.xml'));
    const bytes = zipSync({ ...entries, [relationshipsEntry]: relationships, 'xl/worksheets/Größe.xml': sheet });
    expect((await importContent(bytes)).rows).toEqual([['Fig'], ['Plum']]);
  });

  it('imports a Boolean as Excel displays it', async () => {
    expect((await importCell(false)).rows).toEqual([['FALSE']]);
  });

  it('normalises line endings', async () => {
    expect((await importCell('Keep cool\r\nUse soon')).rows).toEqual([['Keep cool\nUse soon']]);
  });

  it('imports the cached value of a formula', async () => {
    expect(await importCell({ t: 'n', v: 7, f: '2*3.5' })).toMatchObject({ rows: [['7']], notices: [] });
  });

  it.each([
    ['digitsLost', '<c r="A2"><v>395212340000000000</v></c>', '3.95212E+17'],
    ['uncachedFormula', '<c r="A2"><f>2*3</f></c>', ''],
    ['errorCell', '<c r="A2" t="e"><v>#N/A</v></c>', ''],
  ])('reports %s with its cell', async (code, cellXml, expectedText) => {
    expect(await importRowsXml(`<row r="2">${cellXml}</row>`)).toMatchObject({
      rows: [[expectedText]],
      notices: [{ code, cellAddress: 'A2', rowIndex: 0, columnIndex: 0 }],
    });
  });
});

describe('sheets', () => {
  it('reads the first visible sheet', async () => {
    const bytes = buildWorkbook([{ rows: [['Key'], ['x']], isHidden: true }, { rows: FRUIT_ROWS }]);
    expect(await importContent(bytes)).toMatchObject({
      headers: ['Name'],
      settings: { format: 'workbook', sheetName: 'Sheet2', headerRowNumber: 1 },
    });
  });

  it('lists a hidden row by its index among the imported rows', async () => {
    const bytes = buildWorkbook([{ rows: [['Name'], ['Fig'], [], ['Plum']], hiddenRowIndex: 3 }]);
    expect(await importContent(bytes)).toMatchObject({ rows: [['Fig'], ['Plum']], hiddenRows: [1] });
  });

  it('finds an indented table below a title', async () => {
    const bytes = buildWorkbook([{ rows: [['Price list'], [null, 'Name', 'Price'], [null, 'Fig', 4.5]] }]);
    expect(await importContent(bytes)).toMatchObject({ headers: ['Name', 'Price'], rows: [['Fig', '4.5']] });
  });

  it('keeps a row far below the others', async () => {
    expect((await importRowsXml('<row r="50000"><c r="A50000"><v>7</v></c></row>')).rows).toEqual([['7']]);
  });

  it('keeps a row below 20,000 formatted blank rows', async () => {
    const rowsXml = `${'<row><c s="0"/></row>'.repeat(20_000)}<row><c><v>7</v></c></row>`;
    expect((await importRowsXml(rowsXml)).rows).toEqual([['7']]);
  });

  it('ignores a theme that SheetJS cannot parse', async () => {
    expect((await importContent(buildWorkbookWithEntry('xl/theme/theme1.xml', '<theme/>'))).rows).toEqual([['Fig']]);
  });

  it.each(['xlsx', 'xls'])('recognises an %s file whatever its name', async (bookType) => {
    const bytes = buildWorkbook([{ rows: FRUIT_ROWS }], { bookType });
    expect((await importContent(bytes, { fileName: 'fruit.csv' })).rows).toEqual([['Fig'], ['Plum']]);
  });
});

describe('refusals', () => {
  it('names an empty first sheet', async () => {
    const bytes = buildWorkbook([{ rows: [] }, { rows: FRUIT_ROWS }]);
    expect(await importContent(bytes)).toEqual({ code: 'emptySheet', sheetName: 'Sheet1' });
  });

  it('refuses a password-protected workbook', async () => {
    const container = CFB.utils.cfb_new();
    CFB.utils.cfb_add(container, '/EncryptedPackage', Buffer.alloc(64));
    expect(await importContent(CFB.write(container, { type: 'buffer' }))).toEqual({ code: 'passwordProtected' });
  });

  it('refuses a truncated workbook', async () => {
    const bytes = buildWorkbook([{ rows: FRUIT_ROWS }]).slice(0, 2000);
    expect(await importContent(bytes)).toEqual({ code: 'damagedWorkbook' });
  });

  it('refuses a workbook in which one digit is corrupted', async () => {
    const bytes = Buffer.from(buildWorkbook([{ rows: [['EAN'], [4006381333931]] }]));
    bytes.write('5', bytes.indexOf('4006381333931'));
    expect(await importContent(bytes)).toEqual({ code: 'damagedWorkbook' });
  });

  it('refuses a sheet that refers to a missing shared string', async () => {
    expect(await importRowsXml('<row r="2"><c r="A2" t="s"><v>99</v></c></row>')).toEqual({ code: 'damagedWorkbook' });
  });

  it('refuses text that is named as a workbook', async () => {
    expect(await importContent('Download failed', { fileName: 'fruit.XLSX' })).toEqual({ code: 'damagedWorkbook' });
  });

  it('refuses an archive that holds no workbook', async () => {
    const bytes = zipSync({ 'word/document.xml': strToU8('<document/>') });
    expect(await importContent(bytes)).toEqual({ code: 'unsupportedFormat' });
  });

  it('refuses a workbook that declares more than 200 MB', async () => {
    const bytes = setDeclaredSize(buildWorkbook([{ rows: FRUIT_ROWS }]), 201 * 1024 * 1024);
    expect(await importContent(bytes)).toEqual({
      code: 'expandedWorkbookTooLarge',
      maxMegabytes: 200,
    });
  });

  it('refuses a workbook that understates its size', async () => {
    const bytes = setDeclaredSize(buildWorkbookWithEntry(SHEET_ENTRY, ' '.repeat(10_000)), 100);
    expect(await importContent(bytes)).toEqual({ code: 'damagedWorkbook' });
  });

  it('accepts 10,000 rows', async () => {
    expect((await importRowsXml('<row><c><v>7</v></c></row>'.repeat(10_000))).rows).toHaveLength(10_000);
  });

  it.each([10_001, 30_000])('refuses %i rows', async (rowCount) => {
    expect(await importRowsXml('<row><c><v>7</v></c></row>'.repeat(rowCount))).toEqual({
      code: 'tooManyRows',
      maxCount: 10_000,
    });
  });
});
