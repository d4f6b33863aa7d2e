import type { Die } from '../document/schema';
import { getBoxCenter, type Box, type Point } from './box';
import { getDieBox, getDieCornerRadius, getDieHole, getSwingTagCorners } from './die';
import { getDistanceToPolygon, type Polygon } from './polygon';

/** Millimetres. An element that is snapped or typed onto the safe line is inside it, whatever the rounding. */
const TOLERANCE = 0.01;

function isInsideEllipse(box: Box, point: Point): boolean {
  const center = getBoxCenter(box);
  return ((point.x - center.x) / (box.w / 2)) ** 2 + ((point.y - center.y) / (box.h / 2)) ** 2 <= 1;
}

function isInsideRoundedBox(box: Box, cornerRadius: number, point: Point): boolean {
  const center = getBoxCenter(box);
  const cornerX = Math.max(0, Math.abs(point.x - center.x) - (box.w / 2 - cornerRadius));
  const cornerY = Math.max(0, Math.abs(point.y - center.y) - (box.h / 2 - cornerRadius));
  return Math.hypot(cornerX, cornerY) <= cornerRadius;
}

function isInsideOutline(die: Die, offset: number, point: Point): boolean {
  switch (die.shape) {
    case 'circle':
    case 'ellipse':
      return isInsideEllipse(getDieBox(die, offset), point);
    case 'swing':
      return getDistanceToPolygon(getSwingTagCorners(die, offset), point) === 0;
    case 'rect':
    case 'rounded':
    case 'pill':
      return isInsideRoundedBox(getDieBox(die, offset), getDieCornerRadius(die, offset), point);
  }
}

/** Every outline is convex, so the corners of `quad` decide. The ring around a hole is tested against its whole area. */
export function isInsideSafeArea(die: Die, quad: Polygon): boolean {
  const offset = TOLERANCE - die.safeInset;
  const hole = getDieHole(die, offset);
  if (hole && getDistanceToPolygon(quad, hole.center) < hole.radius) return false;
  return quad.every((corner) => isInsideOutline(die, offset, corner));
}
