import { centerBox, getFrameBounds, getFramePoint, translateBox } from '../canvas/scene';
import type { LabelElement } from '../document/elementSchema';
import type { Die } from '../document/schema';
import { uniteBoxes } from '../geometry/bounds';
import { clamp, getBoundingBox, type Box, type Point, type Size } from '../geometry/box';
import { getDieBox } from '../geometry/die';
import type { Polygon } from '../geometry/polygon';
import { isInsideSafeArea } from '../geometry/safeArea';
import { getBoxQuad } from '../render/elementQuads';

/** `factor` is the share of the free space that lies before the element: 0, 0.5 or 1. */
interface LabelAlignment {
  axis: 'x' | 'y';
  factor: number;
}

export const CENTER_ANCHOR: Point = { x: 0.5, y: 0.5 };

const BISECTION_STEP_COUNT = 30;
const ROUNDING_TOLERANCE = 1e-6;

/** Returns the value from `start` to `end` that is nearest to `end` and passes `isValid`, or else `start`. */
function findValidLimit(start: number, end: number, isValid: (value: number) => boolean): number {
  if (isValid(end)) return end;
  let validValue = start;
  let invalidValue = end;
  for (let step = 0; step < BISECTION_STEP_COUNT; step++) {
    const middle = (validValue + invalidValue) / 2;
    if (isValid(middle)) validValue = middle;
    else invalidValue = middle;
  }
  return validValue;
}

/** `anchor` is the point that does not move, in fractions of the box's width and height. */
export function resizeAboutAnchor<Target extends LabelElement>(element: Target, { w, h }: Size, anchor: Point): Target {
  if (w === element.w && h === element.h) return element;
  const offset = { x: (0.5 - anchor.x) * (w - element.w), y: (0.5 - anchor.y) * (h - element.h) };
  return centerBox({ ...element, w, h }, getFramePoint(element, offset));
}

function moveIntoArea<Target extends LabelElement>(element: Target, area: Box): Target {
  const { x, y, w, h } = getFrameBounds(element);
  return translateBox(element, {
    x: clamp(x, area.x, area.x + area.w - w) - x,
    y: clamp(y, area.y, area.y + area.h - h) - y,
  });
}

/**
 * Like `resizeAboutAnchor`, but the box moves to stay in the safe area and stops growing when it fills it. A box that
 * already crosses the safe line crosses it no further.
 */
export function resizeWithinDie<Target extends LabelElement>(
  element: Target,
  size: Size,
  anchor: Point,
  die: Die,
): Target {
  const area = uniteBoxes(getDieBox(die, -die.safeInset), getFrameBounds(element));
  const wasSafe = isInsideSafeArea(die, getBoxQuad(element));

  function growElement(fraction: number): Target {
    const w = Math.min(size.w, element.w + fraction * (size.w - element.w));
    const h = Math.min(size.h, element.h + fraction * (size.h - element.h));
    return moveIntoArea(resizeAboutAnchor(element, { w, h }, anchor), area);
  }

  function doesGrowthFit(fraction: number): boolean {
    const candidate = growElement(fraction);
    const { w, h } = getFrameBounds(candidate);
    if (w > area.w + ROUNDING_TOLERANCE || h > area.h + ROUNDING_TOLERANCE) return false;
    return !wasSafe || isInsideSafeArea(die, getBoxQuad(candidate));
  }

  return size.w === element.w && size.h === element.h ? element : growElement(findValidLimit(0, 1, doesGrowthFit));
}

/**
 * Moves the element, which occupies `quads`, to the middle of the label or until it meets the safe line. An element
 * that ignores the safe area moves to the label's edge instead.
 */
export function alignToLabel(
  element: LabelElement,
  quads: readonly Polygon[],
  { axis, factor }: LabelAlignment,
  die: Die,
): LabelElement {
  const ignoresSafeArea = 'ignoreSafeArea' in element && element.ignoreSafeArea;
  const area = getDieBox(die, ignoresSafeArea ? 0 : -die.safeInset);
  const bounds = getBoundingBox(quads.flat());
  const freeSpace = axis === 'x' ? area.w - bounds.w : area.h - bounds.h;
  const centeredOffset = area[axis] + freeSpace / 2 - bounds[axis];
  const alignedOffset = area[axis] + freeSpace * factor - bounds[axis];

  function isOffsetSafe(offset: number): boolean {
    const moveCorner = (corner: Point): Point => ({ ...corner, [axis]: corner[axis] + offset });
    return quads.every((quad) => isInsideSafeArea(die, quad.map(moveCorner)));
  }

  const canStaySafe = !ignoresSafeArea && isOffsetSafe(centeredOffset);
  const offset = canStaySafe ? findValidLimit(centeredOffset, alignedOffset, isOffsetSafe) : alignedOffset;
  return Math.abs(offset) < ROUNDING_TOLERANCE ? element : { ...element, [axis]: element[axis] + offset };
}
