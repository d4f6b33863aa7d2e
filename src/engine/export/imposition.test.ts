import fc from 'fast-check';
import { findBuiltInStock, STOCKS } from '../../catalog/stocks';
import { createSheetStock } from '../document/customStock';
import { doBoxesOverlap, expandBox } from '../geometry/box';
import { transformBounds, transformPoint } from '../geometry/matrix';
import {
  doesDesignFitCell,
  getCellBleedBox,
  getCellPosition,
  getCellTransform,
  getPageCount,
  isDesignRotated,
} from './imposition';

const L7160 = findBuiltInStock('avery-l7160');
const DYMO_99010 = findBuiltInStock('dymo-99010');

describe('getCellPosition', () => {
  it('starts at column 3, row 2 of a 3 × 7 sheet after five skipped cells', () => {
    expect(getCellPosition(L7160, 5, 0)).toEqual({
      pageIndex: 0,
      column: 2,
      row: 1,
      x: expect.closeTo(139.29),
      y: expect.closeTo(53.25),
    });
  });

  it('skips no cell on the second page', () => {
    expect(getCellPosition(L7160, 5, 16)).toMatchObject({ pageIndex: 1, column: 0, row: 0 });
  });

  it('never skips the whole first page', () => {
    expect(getCellPosition(L7160, 50, 0)).toMatchObject({ pageIndex: 0, column: 2, row: 6 });
  });

  it('ignores skipCount on a roll', () => {
    expect(getCellPosition(DYMO_99010, 5, 2)).toEqual({ pageIndex: 2, column: 0, row: 0, x: 0, y: 0 });
  });
});

describe('getPageCount', () => {
  it.each([
    [5, 0, 0],
    [5, 16, 1],
    [5, 17, 2],
    [0, 10_000, 477],
  ])('with %i skipped cells puts %i labels on %i pages', (skipCount, labelCount, expected) => {
    expect(getPageCount(L7160, skipCount, labelCount)).toBe(expected);
  });
});

describe('orientation', () => {
  it.each([
    [{ w: 89, h: 28 }, true],
    [{ w: 28, h: 89 }, false],
    [{ w: 28, h: 28 }, false],
  ])('for a design of %j on a portrait stock, rotation is %s', (die, expected) => {
    expect(isDesignRotated(die, DYMO_99010)).toBe(expected);
  });

  it('turns the top-left corner of a rotated design to the top right of its cell', () => {
    expect(transformPoint(getCellTransform({ w: 89, h: 28 }, DYMO_99010), { x: 0, y: 0 })).toEqual({ x: 28, y: 0 });
  });

  it('centres a design that is smaller than its cell', () => {
    const die = { x: 0, y: 0, w: 20, h: 80 };
    expect(transformBounds(getCellTransform(die, DYMO_99010), die)).toEqual({ x: 4, y: 4.5, w: 20, h: 80 });
  });

  it.each([
    [{ w: 89, h: 28 }, true],
    [{ w: 89, h: 30 }, false],
  ])('for a design of %j on a 28 × 89 mm cell, the fit is %s', (die, expected) => {
    expect(doesDesignFitCell(die, DYMO_99010)).toBe(expected);
  });
});

describe('getCellBleedBox', () => {
  it('limits the bleed to half of each gutter', () => {
    expect(getCellBleedBox(L7160, 1.5)).toEqual({
      x: expect.closeTo(-1.27),
      y: expect.closeTo(0),
      w: expect.closeTo(66.04),
      h: expect.closeTo(38.1),
    });
  });

  it('keeps the whole bleed on an axis without neighbours', () => {
    expect(getCellBleedBox(createSheetStock({ w: 150, h: 50 }, 'a4'), 3)).toEqual({ x: -3, y: -1.5, w: 156, h: 53 });
  });
});

describe('on any stock', () => {
  const side = fc.integer({ min: 20, max: 200 });
  const customStock = fc.record({ w: side, h: side }).map((size) => createSheetStock(size, 'a4'));
  const anyRun = fc
    .oneof(fc.constantFrom(...STOCKS), customStock)
    .chain((stock) =>
      fc.tuple(fc.constant(stock), fc.nat(stock.cols * stock.rows - 1), fc.integer({ min: 1, max: 120 })),
    )
    .map(([stock, skipCount, labelCount]) => ({
      stock,
      skipCount,
      cells: Array.from({ length: labelCount }, (_, index) => getCellPosition(stock, skipCount, index)),
    }));
  const assertForAnyRun = (check) => fc.assert(fc.property(anyRun, check), { seed: 1, numRuns: 200 });

  it('fills consecutive cells in reading order after the skipped ones', () => {
    assertForAnyRun(({ stock, skipCount, cells }) => {
      const cellIndexes = cells.map(
        ({ pageIndex, row, column }) => (pageIndex * stock.rows + row) * stock.cols + column,
      );
      expect(cellIndexes).toEqual(cells.map((_, index) => skipCount + index));
    });
  });

  it('keeps every label on its page', () => {
    assertForAnyRun(({ stock, cells }) => {
      expect(Math.max(...cells.map(({ x }) => x + stock.labelW))).toBeLessThan(stock.pageW + 0.001);
      expect(Math.max(...cells.map(({ y }) => y + stock.labelH))).toBeLessThan(stock.pageH + 0.001);
    });
  });

  it('leaves no page empty', () => {
    assertForAnyRun(({ stock, skipCount, cells }) => {
      expect(new Set(cells.map((cell) => cell.pageIndex)).size).toBe(getPageCount(stock, skipCount, cells.length));
    });
  });

  it('never lets the bleed of one label reach that of another', () => {
    assertForAnyRun(({ stock, cells }) => {
      const bleedBox = expandBox(getCellBleedBox(stock, 10), -0.001);
      const boxes = cells
        .filter((cell) => cell.pageIndex === 0)
        .map(({ x, y }) => ({ ...bleedBox, x: x + bleedBox.x, y: y + bleedBox.y }));
      expect(boxes.filter((box) => boxes.some((other) => other !== box && doBoxesOverlap(box, other)))).toEqual([]);
    });
  });
});
