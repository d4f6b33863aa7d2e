import type { Die } from '../document/schema';
import { expandBox, type Box, type Point } from './box';
import { createEllipsePath, createPolygonPath, createRectanglePath, type Path } from './path';

interface Circle {
  center: Point;
  radius: number;
}

/** Length clipped from each top corner of a swing tag, as a fraction of its shorter side. */
const SWING_CORNER_RATIO = 0.25;
/** Material above the hole of a swing tag, as a fraction of its shorter side. */
const SWING_HOLE_MARGIN_RATIO = 0.12;

// In this file, `offset` moves the die's edge outward: `die.bleed` gives the bleed line, `-die.safeInset` the safe line.

export function getDieBox(die: Die, offset = 0): Box {
  return expandBox({ x: 0, y: 0, w: die.w, h: die.h }, offset);
}

/** Returns the corner radius of a `rect`, `rounded` or `pill` die. */
export function getDieCornerRadius(die: Die, offset = 0): number {
  const maxRadius = Math.min(die.w, die.h) / 2;
  if (die.shape === 'pill') return Math.max(0, maxRadius + offset);
  return die.shape === 'rounded' && die.radius > 0 ? Math.max(0, Math.min(die.radius, maxRadius) + offset) : 0;
}

/** Returns the corners of a swing tag, clockwise. */
export function getSwingTagCorners(die: Die, offset = 0): Point[] {
  const { x, y, w, h } = getDieBox(die, offset);
  // Moving a 45° edge outward by `offset` lengthens the clipped corner by (2 − √2) × offset.
  const clipLength = Math.max(0, Math.min(die.w, die.h) * SWING_CORNER_RATIO + (2 - Math.SQRT2) * offset);
  return [
    { x: x + clipLength, y },
    { x: x + w - clipLength, y },
    { x: x + w, y: y + clipLength },
    { x: x + w, y: y + h },
    { x, y: y + h },
    { x, y: y + clipLength },
  ];
}

/** Returns the hole of a swing tag, or null when the die has none. */
export function getDieHole(die: Die, offset = 0): Circle | null {
  if (die.shape !== 'swing' || die.holeDiameter === 0) return null;
  const center = { x: die.w / 2, y: Math.min(die.w, die.h) * SWING_HOLE_MARGIN_RATIO + die.holeDiameter / 2 };
  return { center, radius: Math.max(0, die.holeDiameter / 2 - offset) };
}

/** Returns the outer edge of the die, without its hole. */
export function createDieOutline(die: Die, offset = 0): Path {
  switch (die.shape) {
    case 'circle':
    case 'ellipse':
      return createEllipsePath(getDieBox(die, offset));
    case 'swing':
      return createPolygonPath(getSwingTagCorners(die, offset));
    case 'rect':
    case 'rounded':
    case 'pill':
      return createRectanglePath(getDieBox(die, offset), getDieCornerRadius(die, offset));
  }
}

/** Returns the outer edge and the hole. Fill or clip it with the even-odd rule. */
export function createDiePath(die: Die, offset = 0): Path {
  const hole = getDieHole(die, offset);
  const holePath = hole ? createEllipsePath(expandBox({ ...hole.center, w: 0, h: 0 }, hole.radius)) : [];
  return [...createDieOutline(die, offset), ...holePath];
}
