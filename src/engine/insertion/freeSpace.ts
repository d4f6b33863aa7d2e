import { centerBox } from '../canvas/scene';
import { getBoxCenter, getBoxCorners, getFitScale, type Box, type Size } from '../geometry/box';
import { isInsideSafeArea } from '../geometry/safeArea';
import { getContentArea, getSafeBounds } from './contentArea';
import type { InsertionTarget } from './newElement';
import { createOccupancyQuery } from './occupancy';

interface BoxRequest {
  size: Size;
  /** The box shrinks as far as this to fit the safe area or a gap. */
  minSize: Size;
  /** Where the box goes on an empty label, from 0 at the top to 1 at the bottom. The default is the middle. */
  verticalPosition?: number;
}

const SHRINK_FRACTIONS = [0, 0.25, 0.5, 0.75, 1];
/** Even, so that the centred position is a candidate. */
const POSITION_STEP_COUNT = 16;
/** Leaving the vertical centre line costs more than moving along it, so new elements form a centred column. */
const COST_WEIGHTS = { occupancy: 40, shrinkage: 1, horizontalOffset: 3, verticalOffset: 1 };

export function scaleSize({ w, h }: Size, factor: number): Size {
  return { w: w * factor, h: h * factor };
}

function listPositions(bounds: Box, { w, h }: Size): Box[] {
  const boxes: Box[] = [];
  for (let row = 0; row <= POSITION_STEP_COUNT; row++) {
    for (let column = 0; column <= POSITION_STEP_COUNT; column++) {
      const x = bounds.x + ((bounds.w - w) * column) / POSITION_STEP_COUNT;
      const y = bounds.y + ((bounds.h - h) * row) / POSITION_STEP_COUNT;
      boxes.push({ x, y, w, h });
    }
  }
  return boxes;
}

/** Returns the box inside the safe area that covers the least content, or null when not even `minSize` fits there. */
export function findSafeBox(
  target: InsertionTarget,
  { size, minSize, verticalPosition = 0.5 }: BoxRequest,
): Box | null {
  const { die } = target.document;
  const bounds = getSafeBounds(die);
  if (bounds.w === 0 || bounds.h === 0) return null;
  const area = getContentArea(die);
  const measureOccupancy = createOccupancyQuery(target, bounds);

  function getCost(box: Box, shrinkFraction: number): number {
    const horizontalOffset = Math.abs(area.x + (area.w - box.w) / 2 - box.x) / bounds.w;
    const verticalOffset = Math.abs(area.y + (area.h - box.h) * verticalPosition - box.y) / bounds.h;
    return (
      COST_WEIGHTS.occupancy * measureOccupancy(box) +
      COST_WEIGHTS.shrinkage * shrinkFraction +
      COST_WEIGHTS.horizontalOffset * horizontalOffset +
      COST_WEIGHTS.verticalOffset * verticalOffset
    );
  }

  let bestBox: Box | null = null;
  let minCost = Infinity;
  for (const fraction of SHRINK_FRACTIONS) {
    const w = size.w + (minSize.w - size.w) * fraction;
    const h = size.h + (minSize.h - size.h) * fraction;
    for (const box of listPositions(bounds, { w, h })) {
      const cost = getCost(box, fraction);
      if (cost >= minCost || !isInsideSafeArea(die, getBoxCorners(box))) continue;
      bestBox = box;
      minCost = cost;
    }
  }
  return bestBox;
}

/** Like `findSafeBox`. When the safe area is too small, the box is centred and as near to `minSize` as the die allows. */
export function allocateBox(target: InsertionTarget, request: BoxRequest): Box {
  const safeBox = findSafeBox(target, request);
  if (safeBox) return safeBox;
  const area = getContentArea({ ...target.document.die, safeInset: 0 });
  const size = scaleSize(request.minSize, Math.min(1, getFitScale(request.minSize, area)));
  return centerBox({ ...area, ...size }, getBoxCenter(area));
}
