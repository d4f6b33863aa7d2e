import { createScene } from '../canvas/scene';
import type { Rgb } from '../color/hexColor';
import type { ElementType } from '../document/elementSchema';
import { sampleArtwork } from '../export/raster/sampleArtwork';
import { clamp, getBoundingBox, type Box } from '../geometry/box';
import { getElementQuads } from '../render/elementQuads';
import type { InsertionTarget } from './newElement';

/** Column and row indexes. `right` and `bottom` are exclusive. */
interface CellRange {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

const SIDE_COUNT = 48;
/** A larger difference in one channel between adjacent cells is an edge in the artwork, not a gradient. */
const MAX_GRADIENT_STEP = 12;
const EDGE_WEIGHT = 1;
/** The cost of covering each type. A covered code no longer scans, while a shape is often a panel for other content. */
const ELEMENT_WEIGHTS: Record<ElementType, number> = { barcode: 5, qr: 5, text: 1, table: 1, image: 0.3, shape: 0.2 };

/** Returns the cells of the grid over `area` that `box` touches. */
function getCellRange(area: Box, box: Box): CellRange {
  const getColumn = (x: number): number => clamp(((x - area.x) / area.w) * SIDE_COUNT, 0, SIDE_COUNT);
  const getRow = (y: number): number => clamp(((y - area.y) / area.h) * SIDE_COUNT, 0, SIDE_COUNT);
  return {
    left: Math.floor(getColumn(box.x)),
    top: Math.floor(getRow(box.y)),
    right: Math.ceil(getColumn(box.x + box.w)),
    bottom: Math.ceil(getRow(box.y + box.h)),
  };
}

function isEdge(first: Rgb, second: Rgb): boolean {
  return first.some((value, channel) => Math.abs(value - second[channel]) > MAX_GRADIENT_STEP);
}

function getCellWeights({ document, displayList, resources }: InsertionTarget, area: Box): number[] {
  const colors = sampleArtwork(resources.skia, displayList.items, area, SIDE_COUNT);
  const weights = colors.map((color, index): number => {
    const hasLeftEdge = index % SIDE_COUNT > 0 && isEdge(color, colors[index - 1]);
    const hasTopEdge = index >= SIDE_COUNT && isEdge(color, colors[index - SIDE_COUNT]);
    return hasLeftEdge || hasTopEdge ? EDGE_WEIGHT : 0;
  });

  for (const { element, item } of createScene(document.elements, displayList.items)) {
    // A locked shape is a background, frame or panel, of which only the edges count.
    if (element.hidden || (element.type === 'shape' && element.locked)) continue;
    for (const quad of getElementQuads(element, item)) {
      const { left, top, right, bottom } = getCellRange(area, getBoundingBox(quad));
      for (let row = top; row < bottom; row++) {
        for (let column = left; column < right; column++)
          weights[row * SIDE_COUNT + column] += ELEMENT_WEIGHTS[element.type];
      }
    }
  }
  return weights;
}

/** `table[row][column]` is the sum of the weights above `row` and to the left of `column`. */
function createSummedAreaTable(weights: readonly number[]): number[][] {
  const table = [new Array<number>(SIDE_COUNT + 1).fill(0)];
  for (let row = 0; row < SIDE_COUNT; row++) {
    const sums = [0];
    let rowSum = 0;
    for (let column = 0; column < SIDE_COUNT; column++) {
      rowSum += weights[row * SIDE_COUNT + column];
      sums.push(rowSum + table[row][column + 1]);
    }
    table.push(sums);
  }
  return table;
}

/** Returns the function that rates a box inside `area`: 0 in free space, and 1 or more on top of other content. */
export function createOccupancyQuery(target: InsertionTarget, area: Box): (box: Box) => number {
  const table = createSummedAreaTable(getCellWeights(target, area));
  return (box) => {
    const { left, top, right, bottom } = getCellRange(area, box);
    const sum = table[bottom][right] - table[top][right] - table[bottom][left] + table[top][left];
    return sum / ((right - left) * (bottom - top));
  };
}
