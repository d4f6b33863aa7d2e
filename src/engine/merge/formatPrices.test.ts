import { buildDataSource } from '../../../test/support/dataFiles';
import { formatColumnAsPrice, isPriceLikeColumn } from './formatPrices';

function formatCells(cells, locale = 'en-US', currency = 'USD') {
  const source = buildDataSource({ headers: ['Price'], rows: cells.map((cell) => [cell]) });
  const { dataSource, skippedCells } = formatColumnAsPrice(source, 0, { locale, currency });
  return { cells: dataSource.rows.flat(), skippedCells };
}

it.each([
  ['4', '$4.00'],
  ['4,50', '$4.50'],
  ['$4.5', '$4.50'],
  ['.5', '$0.50'],
  ['4,-', '$4.00'],
  ['usd 4.5', '$4.50'],
  ['４．５', '$4.50'],
  ['1.234,50', '$1,234.50'],
  ['1,234.50', '$1,234.50'],
  ['1\u202f234,5', '$1,234.50'],
  ['1’234.50', '$1,234.50'],
  ['1.234.567', '$1,234,567.00'],
  ['1,23,456.00', '$123,456.00'],
  ['-$4.50', '-$4.50'],
  ['($4.50)', '-$4.50'],
  ['0.125', '$0.13'],
  ['1.0050', '$1.01'],
  ['', ''],
])('formats %j as %j', (cell, expectedCell) => {
  expect(formatCells([cell])).toEqual({ cells: [expectedCell], skippedCells: [] });
});

it.each([
  ['1,234', 'ambiguous'],
  ['1.234', 'ambiguous'],
  ['€4.50', 'otherCurrency'],
  ['CA$4.50', 'otherCurrency'],
  ['4.50 CHF', 'otherCurrency'],
  ['free', 'notNumeric'],
  ['250 g', 'notNumeric'],
  ['50¢', 'notNumeric'],
  ['10%', 'notNumeric'],
  ['2 for 5', 'notNumeric'],
  ['4-5', 'notNumeric'],
  ['4 50', 'notNumeric'],
  ['01.03.2027', 'notNumeric'],
  ['4006381333931', 'notNumeric'],
])('leaves %j unchanged and reports it as %s', (cell, code) => {
  expect(formatCells([cell])).toEqual({ cells: [cell], skippedCells: [{ code, rowIndex: 0 }] });
});

it('uses the separators and symbol position of the locale', () => {
  expect(formatCells(['1234.5'], 'de-DE', 'EUR').cells).toEqual(['1.234,50\u00a0€']);
});

it('reads a point as grouping when the rest of the column has decimal commas', () => {
  expect(formatCells(['4,50', '1.234']).cells).toEqual(['$4.50', '$1,234.00']);
});

it('does not read a point as grouping when the column has both decimal separators', () => {
  expect(formatCells(['4,50', '3.20', '1.234']).skippedCells).toEqual([{ code: 'ambiguous', rowIndex: 2 }]);
});

it('reads a comma as grouping in a currency without fractions', () => {
  expect(formatCells(['1,280', '¥980', '500円'], 'ja-JP', 'JPY').cells).toEqual(['￥1,280', '￥980', '￥500']);
});

it.each([
  ['en-GB', 'GBP'],
  ['fr-FR', 'EUR'],
  ['fr-FR', 'USD'],
  ['de-CH', 'CHF'],
  ['da-DK', 'DKK'],
  ['ja-JP', 'JPY'],
  ['zh-CN', 'CNY'],
  ['zh-TW', 'TWD'],
])('reads its own %s %s prices back unchanged', (locale, currency) => {
  const { cells } = formatCells(['1234', '-4.5'], locale, currency);
  expect(formatCells(cells, locale, currency)).toEqual({ cells, skippedCells: [] });
});

it.each([
  ['1.5', true],
  ['2,95', true],
  ['€1.50', false],
  ['4006381333931', false],
])('reports whether a column with %s could be formatted as a price: %s', (cell, expected) => {
  expect(isPriceLikeColumn(buildDataSource({ headers: ['A'], rows: [[''], [cell]] }), 0)).toBe(expected);
});
