import { memoizeByIdentity } from '../boundedCache';
import type { Stock } from '../document/schema';
import { clamp, type Point } from '../geometry/box';
import { createTranslation } from '../geometry/matrix';
import { formatPathData, transformPath, type Path } from '../geometry/path';
import { getCellCount, getCellPosition } from './imposition';

/** Length of a drawn piece of roll, as a multiple of the label's width. */
const STRIP_ASPECT_RATIO = 1.8;
const MAX_STRIP_LABEL_COUNT = 6;
/** Liner around each label of a strip, as a fraction of the label's mean side. */
const STRIP_LINER_RATIO = 0.05;

/** The labels of a run on the pages of `stock`. */
export interface RunLayout {
  stock: Stock;
  skipCount: number;
  copyCount: number;
  recordIndexes: readonly number[];
}

/** `x` and `y` are the cell's top-left corner, in millimetres from the page's. */
export interface LabelCell extends Point {
  recordIndex: number;
}

export interface PageCells {
  skipped: Point[];
  labels: LabelCell[];
  unused: Point[];
}

/** Returns the stock whose page is drawn: a sheet itself, or a strip of consecutive labels on the liner of a roll. */
export const getDisplayStock = memoizeByIdentity((stock: Stock): Stock => {
  if (stock.kind === 'sheet' || getCellCount(stock) > 1) return stock;
  const { labelW, labelH } = stock;
  const liner = (STRIP_LINER_RATIO * (labelW + labelH)) / 2;
  const rows = clamp(Math.floor((STRIP_ASPECT_RATIO * labelW) / labelH), 1, MAX_STRIP_LABEL_COUNT);
  const pitchY = labelH + liner;
  return {
    ...stock,
    rows,
    pitchY,
    marginLeft: liner,
    marginTop: liner,
    pageW: labelW + 2 * liner,
    pageH: rows * pitchY + liner,
  };
});

/** Returns the top-left corner of each cell of a page, row by row. */
export function listCellOrigins(stock: Stock): Point[] {
  return Array.from({ length: getCellCount(stock) }, (_, cellIndex) => {
    const { x, y } = getCellPosition(stock, 0, cellIndex);
    return { x, y };
  });
}

export function getPageCells({ stock, skipCount, copyCount, recordIndexes }: RunLayout, pageIndex: number): PageCells {
  const cells: PageCells = { skipped: [], labels: [], unused: [] };
  listCellOrigins(stock).forEach((origin, cellIndex) => {
    const labelIndex = pageIndex * getCellCount(stock) + cellIndex - skipCount;
    if (labelIndex < 0) cells.skipped.push(origin);
    else if (labelIndex >= recordIndexes.length * copyCount) cells.unused.push(origin);
    else cells.labels.push({ ...origin, recordIndex: recordIndexes[Math.floor(labelIndex / copyCount)] });
  });
  return cells;
}

/** Returns the index of the cell whose centre is nearest to `point`, so that margins and gutters select a cell too. */
export function findNearestCellIndex(stock: Stock, point: Point): number {
  const distances = listCellOrigins(stock).map(({ x, y }) =>
    Math.hypot(x + stock.labelW / 2 - point.x, y + stock.labelH / 2 - point.y),
  );
  return distances.indexOf(Math.min(...distances));
}

/** Returns SVG path data with a copy of `cellPath`, which is in cell coordinates, at each of `origins`. */
export function formatCellPaths(cellPath: Path, origins: readonly Point[]): string {
  return formatPathData(origins.flatMap(({ x, y }) => transformPath(createTranslation(x, y), cellPath)));
}
