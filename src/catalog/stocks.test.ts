import { buildDocument } from '../../test/support/documents';
import { findGridProblem } from '../engine/document/gridProblem';
import { findBuiltInStock, getDefaultDie, getDocumentStock, STOCKS } from './stocks';

it('has 17 stocks', () => {
  expect(STOCKS).toHaveLength(17);
});

it('gives each stock a distinct id', () => {
  expect(new Set(STOCKS.map(({ id }) => id)).size).toBe(17);
});

it('has stocks from five makers', () => {
  expect([...new Set(STOCKS.map(({ maker }) => maker))]).toEqual(['Avery', 'Herma', 'DYMO', 'Brother', 'Zebra']);
});

it.each(STOCKS)('keeps the cells of $id apart and on the page', (stock) => {
  expect(findGridProblem(stock)).toBeNull();
});

it.each(STOCKS)('centres the grid of $id on its page within 0.05 mm', (stock) => {
  const gridWidth = (stock.cols - 1) * stock.pitchX + stock.labelW;
  const gridHeight = (stock.rows - 1) * stock.pitchY + stock.labelH;
  expect(stock.marginLeft).toBeCloseTo((stock.pageW - gridWidth) / 2, 1);
  expect(stock.marginTop).toBeCloseTo((stock.pageH - gridHeight) / 2, 1);
});

it.each([
  ['avery-l7160', { shape: 'rounded', w: 63.5, h: 38.1, radius: 1.76 }],
  ['herma-4476', { shape: 'circle', w: 40, h: 40, radius: 0 }],
  ['dymo-99010', { shape: 'rounded', w: 89, h: 28, radius: 1 }],
  ['brother-dk-11201', { shape: 'rounded', w: 90, h: 29, radius: 1.5 }],
  ['zebra-4x6', { shape: 'rounded', w: 101.6, h: 152.4, radius: 3.175 }],
])('starts a label on %s with the die %j', (stockId, expectedDie) => {
  expect(getDefaultDie(findBuiltInStock(stockId))).toMatchObject(expectedDie);
});

it('gives a document with an unknown stock the automatic grid on A4', () => {
  expect(getDocumentStock(buildDocument({ stockId: 'acme-1' }))).toMatchObject({ pageW: 210, cols: 3, rows: 8 });
});
