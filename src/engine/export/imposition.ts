import type { Die, Stock } from '../document/schema';
import { clamp, type Box, type Point, type Size } from '../geometry/box';
import { createDiePath } from '../geometry/die';
import { getElementTransform, type Matrix } from '../geometry/matrix';
import { transformPath, type Path } from '../geometry/path';

/** Millimetres. Covers a design whose size is the stock's, rounded. */
const FIT_TOLERANCE = 0.5;

/** `x` and `y` are the cell's top-left corner, in millimetres from the page's. The indexes are zero-based. */
interface CellPosition extends Point {
  pageIndex: number;
  column: number;
  row: number;
}

export function getCellCount(stock: Stock): number {
  return stock.cols * stock.rows;
}

/** Limits `skipCount` so that the first label is on the first page. On a roll the result is always 0. */
function clampSkipCount(stock: Stock, skipCount: number): number {
  return clamp(skipCount, 0, getCellCount(stock) - 1);
}

/** Labels fill each page row by row, after `skipCount` used cells on the first page. */
export function getCellPosition(stock: Stock, skipCount: number, labelIndex: number): CellPosition {
  const cellIndex = clampSkipCount(stock, skipCount) + labelIndex;
  const column = cellIndex % stock.cols;
  const row = Math.floor(cellIndex / stock.cols) % stock.rows;
  return {
    pageIndex: Math.floor(cellIndex / getCellCount(stock)),
    column,
    row,
    x: stock.marginLeft + column * stock.pitchX,
    y: stock.marginTop + row * stock.pitchY,
  };
}

export function getPageCount(stock: Stock, skipCount: number, labelCount: number): number {
  return labelCount === 0 ? 0 : getCellPosition(stock, skipCount, labelCount - 1).pageIndex + 1;
}

/** Returns the gap between columns as `x` and between rows as `y`. An axis with one cell has a gap of 0. */
export function getGutters(stock: Stock): Point {
  return {
    x: stock.cols > 1 ? Math.max(0, stock.pitchX - stock.labelW) : 0,
    y: stock.rows > 1 ? Math.max(0, stock.pitchY - stock.labelH) : 0,
  };
}

/** Returns whether one of the design and the stock's cell is landscape and the other is portrait. */
export function isDesignRotated(die: Size, stock: Stock): boolean {
  return (die.w - die.h) * (stock.labelW - stock.labelH) < 0;
}

export function doesDesignFitCell(die: Size, stock: Stock): boolean {
  const [width, height] = isDesignRotated(die, stock) ? [die.h, die.w] : [die.w, die.h];
  return width <= stock.labelW + FIT_TOLERANCE && height <= stock.labelH + FIT_TOLERANCE;
}

/**
 * Maps label coordinates to cell coordinates, whose origin is the cell's top-left corner. The design is centred,
 * and rotated 90° clockwise when `isDesignRotated`.
 */
export function getCellTransform(die: Size, stock: Stock): Matrix {
  return getElementTransform({
    x: (stock.labelW - die.w) / 2,
    y: (stock.labelH - die.h) / 2,
    w: die.w,
    h: die.h,
    rotation: isDesignRotated(die, stock) ? 90 : 0,
  });
}

/** Returns the edge of `die` in cell coordinates. */
export function createCellPath(die: Die, stock: Stock): Path {
  return transformPath(getCellTransform(die, stock), createDiePath(die));
}

/** Returns the area that a label may paint, in cell coordinates: the cell and its `bleed`, up to half the gutter. */
export function getCellBleedBox(stock: Stock, bleed: number): Box {
  const gutters = getGutters(stock);
  const bleedX = stock.cols > 1 ? Math.min(bleed, gutters.x / 2) : bleed;
  const bleedY = stock.rows > 1 ? Math.min(bleed, gutters.y / 2) : bleed;
  return { x: -bleedX, y: -bleedY, w: stock.labelW + 2 * bleedX, h: stock.labelH + 2 * bleedY };
}
