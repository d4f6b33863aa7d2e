import fc from 'fast-check';
import { importContent } from '../../../test/support/dataFiles';

const FRUIT_TABLE = [
  ['Name', 'Price'],
  ['Fig', '4,50'],
  ['Plum', '3,20'],
];
const FRUIT_TEXT = 'Name;Price\nFig;4,50\nPlum;3,20\n';

async function importTable(content, overrides) {
  const { headers, rows } = await importContent(content, overrides);
  return [headers, ...rows];
}

describe('ways to save the same table', () => {
  it.each([
    ['semicolons', FRUIT_TEXT],
    ['commas', 'Name,Price\nFig,"4,50"\nPlum,"3,20"'],
    ['tabs', FRUIT_TEXT.replaceAll(';', '\t')],
    ['pipes', FRUIT_TEXT.replaceAll(';', '|')],
    ['CRLF line endings', FRUIT_TEXT.replaceAll('\n', '\r\n')],
    ['mixed line endings', 'Name;Price\r\nFig;4,50\rPlum;3,20\n'],
    ['a UTF-8 byte-order mark', `\ufeff${FRUIT_TEXT}`],
    ['UTF-16', Buffer.from(`\ufeff${FRUIT_TEXT}`, 'utf16le')],
    ['blank rows', '\n\nName;Price\n\nFig;4,50\n;\n  \nPlum;3,20\n\n'],
    ['empty columns', ';Name;;Price;\n;Fig;;4,50;\n;Plum;;3,20;'],
    ['spaces around cells', ' Name , Price\nFig, "4,50" \nPlum, "3,20"'],
    ['a sep= line', `sep=;\n${FRUIT_TEXT}`],
    ['a title', `Price list\n${FRUIT_TEXT}`],
    ['a title and a blank line', `Price list\n\n${FRUIT_TEXT}`],
    ['a padded title', `Price list;\n;\n${FRUIT_TEXT}`],
    ['titles that hold commas', `Prices, spring\nCorner shop, Rye\n\n${FRUIT_TEXT}`],
    ['a title that the delimiter splits', `Prices; spring\n\n${FRUIT_TEXT}`],
    ['metadata rows', `Exported:;2027-03-01\nShop:;Corner\n${FRUIT_TEXT}`],
  ])('reads a file with %s', async (_, content) => {
    expect(await importTable(content)).toEqual(FRUIT_TABLE);
  });

  it('reads back any quoted cells with any delimiter and line ending', async () => {
    const cell = fc.string({ unit: fc.constantFrom(...'a1 ,;|\t"\né梅') }).map((text) => `<${text}>`);
    const rowsArbitrary = fc.array(fc.tuple(cell, cell), { minLength: 1 });
    const formatArbitrary = fc.tuple(fc.constantFrom(',', ';', '\t', '|'), fc.constantFrom('\n', '\r\n', '\r'));
    const property = fc.asyncProperty(rowsArbitrary, formatArbitrary, async (rows, [delimiter, lineEnding]) => {
      const table = [['Name', 'Note'], ...rows];
      const lines = table.map((row) => row.map((text) => `"${text.replaceAll('"', '""')}"`).join(delimiter));
      expect(await importTable(lines.join(lineEnding))).toEqual(table);
    });
    await fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

describe('a single column', () => {
  it.each([
    ['Name\nFig\nPlum\nPear\n', ['Name', 'Fig', 'Plum', 'Pear']],
    ['Code\n00501', ['Code', '00501']],
    ['Code\n="00501"', ['Code', '00501']],
    ['Price\n1,50\n2,30', ['Price', '1,50', '2,30']],
    ['Name\nLee, Ann\nDoe, Jo', ['Name', 'Lee, Ann', 'Doe, Jo']],
    ['Size\n5" pot\n7" pot', ['Size', '5" pot', '7" pot']],
    ['Name\n\nFig\nPlum', ['Name', 'Fig', 'Plum']],
    ['Price list\n\nName\nFig', ['Name', 'Fig']],
    ['# Exported: 2027-03-01\nName\nFig', ['Name', 'Fig']],
  ])('reads %j', async (text, expectedCells) => {
    expect(await importTable(text)).toEqual(expectedCells.map((cell) => [cell]));
  });
});

describe('cells', () => {
  it('keeps a quoted line break in one record', async () => {
    expect((await importContent('Name,Note\nFig,"Keep cool\r\nUse soon"')).rows).toEqual([
      ['Fig', 'Keep cool\nUse soon'],
    ]);
  });

  it('does not split values that all hold a semicolon', async () => {
    expect((await importContent('Name,Tags\nFig,soft;sweet\nPlum,red;tart')).rows[0]).toEqual(['Fig', 'soft;sweet']);
  });

  it('keeps every cell of ragged rows', async () => {
    expect(await importTable('Name,Note\nFig,soft,sweet\nPlum\nPear,firm,green')).toEqual([
      ['Name', 'Note', 'C'],
      ['Fig', 'soft', 'sweet'],
      ['Plum', '', ''],
      ['Pear', 'firm', 'green'],
    ]);
  });

  it.each(['2.00123E+12', '2.00123e+12'])('reports a number that was saved as %s', async (cell) => {
    expect((await importContent(`Name,,EAN\n\nFig,,${cell}`)).notices).toEqual([
      { code: 'digitsLost', cellAddress: 'C3', rowIndex: 0, columnIndex: 1 },
    ]);
  });
});

describe('headers', () => {
  it.each([
    ['names a blank header by its column', 'Name,,Town', ['Name', 'B', 'Town']],
    ['numbers repeated headers', 'Name,Name,Name', ['Name', 'Name 2', 'Name 3']],
    ['generates no name that a later column has', 'Name,Name,Name 2', ['Name', 'Name 3', 'Name 2']],
    ['makes headers valid token names', '"Best\nbefore",{{Name}},Cafe\u0301', ['Best before', 'Name', 'Café']],
    ['accepts years and sizes', 'Name,2027,12', ['Name', '2027', '12']],
    ['accepts property names', '__proto__,constructor,length', ['__proto__', 'constructor', 'length']],
  ])('%s', async (_, headerLine, expectedHeaders) => {
    expect((await importContent(`${headerLine}\na,b,c\nd,e,f`)).headers).toEqual(expectedHeaders);
  });

  it('keeps a first row that holds a barcode as data', async () => {
    expect(await importTable('4006381333931\n2001234567893')).toEqual([['A'], ['4006381333931'], ['2001234567893']]);
  });

  it('finds a header of sizes below a title and a blank line', async () => {
    expect((await importContent('Stock list\n\nName,8,10\nShirt,1,2')).headers).toEqual(['Name', '8', '10']);
  });

  it('skips a row of group names above the header', async () => {
    expect((await importContent('Product,Stock,\nName,Qty,Bin\nFig,2,7')).headers).toEqual(['Name', 'Qty', 'Bin']);
  });

  it('gives no rows for a file with only a header', async () => {
    expect(await importTable('Name,Price\n')).toEqual([['Name', 'Price']]);
  });
});

describe('settings', () => {
  it('returns the detected settings', async () => {
    expect((await importContent(`Price list\n\n${FRUIT_TEXT}`)).settings).toEqual({
      format: 'csv',
      delimiter: 'semicolon',
      encoding: 'utf-8',
      headerRowNumber: 3,
    });
  });

  it('returns the non-blank rows as header candidates', async () => {
    expect((await importContent('Name\n\nFig')).headerCandidates).toEqual([
      { rowNumber: 1, cells: ['Name'] },
      { rowNumber: 3, cells: ['Fig'] },
    ]);
  });

  it('uses the chosen header row', async () => {
    expect(await importTable(`Shop;Corner\n${FRUIT_TEXT}`, { headerRowNumber: 2 })).toEqual(FRUIT_TABLE);
  });

  it('keeps every row when no header row is chosen', async () => {
    expect(await importTable(FRUIT_TEXT, { headerRowNumber: null })).toEqual([['A', 'B'], ...FRUIT_TABLE]);
  });

  it('detects the delimiter below a title when no header row is chosen', async () => {
    const { settings } = await importContent(`Price list\n${FRUIT_TEXT}`, { headerRowNumber: null });
    expect(settings.delimiter).toBe('semicolon');
  });

  it('uses the chosen delimiter', async () => {
    expect((await importContent('a,b;c\nd,e;f', { delimiter: 'comma' })).headers).toEqual(['a', 'b;c']);
  });

  it('uses the delimiter of a sep= line', async () => {
    expect((await importContent('sep=,\na,b;c\nd,e;f')).headers).toEqual(['a', 'b;c']);
  });

  it.each([
    [undefined, '\x80\x9c', '€œ'],
    ['shift_jis', '\x94\x7e', '梅'],
    ['gb18030', '\xb2\xe8', '茶'],
    ['big5', '\xaf\xf9', '茶'],
  ])('decodes bytes that are not UTF-8 with the encoding %s', async (encoding, byteString, expectedCell) => {
    const bytes = Buffer.from(`Name\n${byteString}`, 'latin1');
    expect((await importContent(bytes, { encoding })).rows).toEqual([[expectedCell]]);
  });

  it('detects windows-1252 from a byte at the end of a long file', async () => {
    const bytes = Buffer.from(`Name\n${'Fig\n'.repeat(2000)}Crème`, 'latin1');
    expect((await importContent(bytes)).rows[2000]).toEqual(['Crème']);
  });

  it('detects UTF-8 when a character spans the end of the first 4,096 bytes', async () => {
    expect((await importContent(`${'a'.repeat(4095)}茶`)).settings.encoding).toBe('utf-8');
  });

  it('prefers a byte-order mark to the chosen encoding', async () => {
    expect((await importContent('\ufeffName\n梅', { encoding: 'big5' })).rows).toEqual([['梅']]);
  });
});

describe('refusals', () => {
  it.each(['', '\ufeff', ' \n\n', ',,\n,,\n', 'sep=;\n'])('refuses %j as empty', async (text) => {
    expect(await importContent(text)).toEqual({ code: 'emptyFile' });
  });

  it.each([
    ['PNG', Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex')],
    ['NUL-free binary', Uint8Array.from({ length: 255 }, (_, index) => index + 1)],
    ['PDF', '%PDF-1.7\n1 0 obj'],
    ['HTML', '<!DOCTYPE html>\n<table></table>'],
    ['JSON', '[\n{"Name": "Fig"}]'],
  ])('refuses a %s file', async (_, content) => {
    expect(await importContent(content)).toEqual({ code: 'unsupportedFormat' });
  });

  it.each([
    ['Name,Note\nFig,"two\nlines"\nPlum,"open\nPear,firm', 4],
    ['Name,Note\nFig,"open\nPlum,"closed"', 2],
    ['Name,"Note\nFig,soft', 1],
    ['Price list\nName;Note\nFig;"open\nPlum;red', 3],
    ['Name\n"Fig\nPlum', 2],
  ])('refuses the unclosed quote of %j on line %i', async (text, lineNumber) => {
    expect(await importContent(text)).toEqual({ code: 'unclosedQuote', lineNumber });
  });

  it('accepts 10,000 rows among blank rows', async () => {
    expect((await importContent(`Name\n${'Fig\n\n'.repeat(10_000)}`)).rows).toHaveLength(10_000);
  });

  it.each([10_001, 50_000])('refuses %i rows', async (rowCount) => {
    expect(await importContent(`Name\n${'Fig\n'.repeat(rowCount)}`)).toEqual({ code: 'tooManyRows', maxCount: 10_000 });
  });

  it('accepts 500 columns', async () => {
    expect((await importContent('a,'.repeat(500))).headers).toHaveLength(500);
  });

  it('refuses 501 columns', async () => {
    expect(await importContent('a,'.repeat(501))).toEqual({ code: 'tooManyColumns', maxCount: 500 });
  });

  it('refuses a file over 20 MB', async () => {
    expect(await importContent(new Uint8Array(20 * 1024 * 1024 + 1))).toEqual({
      code: 'fileTooLarge',
      maxMegabytes: 20,
    });
  });
});
