import { createRollStock, createSheetStock } from '../document/customStock';
import { findNearestCellIndex, getDisplayStock, getPageCells } from './runLayout';

/** 3 × 2 cells of 50 × 30 mm, with margins of 27 and 18 mm and pitches of 53 and 33 mm. */
const STOCK = { ...createSheetStock({ w: 50, h: 30 }, 'a4'), rows: 2 };
const LAYOUT = { stock: STOCK, skipCount: 3, copyCount: 2, recordIndexes: [4, 7] };

it('puts the copies of each record after the skipped cells', () => {
  expect(getPageCells(LAYOUT, 0).labels).toEqual([
    { x: 27, y: 51, recordIndex: 4 },
    { x: 80, y: 51, recordIndex: 4 },
    { x: 133, y: 51, recordIndex: 7 },
  ]);
});

it('skips no cell on the second page', () => {
  const { skipped, labels, unused } = getPageCells(LAYOUT, 1);
  expect([skipped.length, labels, unused.length]).toEqual([0, [{ x: 27, y: 18, recordIndex: 7 }], 5]);
});

it.each([
  ['inside a cell', { x: 100, y: 60 }, 4],
  ['in a gutter', { x: 79, y: 30 }, 1],
  ['in the bottom right margin', { x: 209, y: 296 }, 5],
])('finds the nearest cell to a point %s', (_name, point, expectedIndex) => {
  expect(findNearestCellIndex(STOCK, point)).toBe(expectedIndex);
});

it.each([
  [{ w: 57, h: 32 }, 3],
  [{ w: 28, h: 89 }, 1],
  [{ w: 1000, h: 5 }, 6],
])('draws a roll of %j as a strip of %i labels', (size, expectedCount) => {
  expect(getDisplayStock(createRollStock(size))).toMatchObject({ cols: 1, rows: expectedCount });
});
