import { createSheetStock } from '../../src/engine/document/customStock';
import { buildDocument } from '../../test/support/documents';
import { describeInvalidFields, listStockWarnings } from './renderMessages';

const CUSTOM_STOCK = createSheetStock({ w: 50, h: 30 }, 'a4');

it('names an invalid field by its path', () => {
  const document = buildDocument({ elements: [{ type: 'text' }] });
  const text = JSON.stringify(document).replace('"roboto"', '"Helvetica"');
  expect(describeInvalidFields(text)).toMatch(/^\n {2}elements\.0\.font: .*"roboto"/);
});

it.each([
  ['a built-in stock', { stockId: 'avery-5160' }, []],
  ['a valid custom stock', { customStock: CUSTOM_STOCK }, []],
  ['an unknown stockId', { stockId: 'avery-516' }, ['stockId "avery-516" is unknown; using an automatic grid on A4']],
  [
    'overlapping cells',
    { customStock: { ...CUSTOM_STOCK, pitchX: 0 } },
    ['the cells of customStock do not fit: {"code":"overlap","axis":"x","minPitch":50}'],
  ],
])('lists the stock warnings for %s', (_, fields, expectedWarnings) => {
  expect(listStockWarnings(buildDocument(fields))).toEqual(expectedWarnings);
});
