import { chooseSymbology } from './chooseSymbology';

it.each([
  ['valid EAN-13 numbers', ['2041735011044', '2041735012119'], 'ean13'],
  ['valid UPC-A numbers', ['041234567891', '412345678903', 'none'], 'upca'],
  ['valid EAN-8 numbers with separators', ["'2012-3451"], 'ean8'],
  ['article codes', ['AB-12', 'AB-13'], 'code128'],
  ['short serials', ['0001'], 'code128'],
  ['numbers with wrong check digits', ['2001234567890', '2001234567891'], 'ean13'],
  ['numbers without check digits', ['204173501104', '204173501211'], 'ean13'],
  ['numbers that a spreadsheet rounded', ['2.00123E+12'], 'ean13'],
  ['blank cells', ['', ''], 'ean13'],
])('gives an EAN-13 barcode of %s the right symbology', (_, values, expectedSymbology) => {
  expect(chooseSymbology('ean13', values)).toBe(expectedSymbology);
});

it('keeps a symbology that is not a GTIN', () => {
  expect(chooseSymbology('code39', ['2041735011044'])).toBe('code39');
});
