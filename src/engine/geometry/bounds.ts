import type { Box } from './box';
import type { Path } from './path';

/** Returns the smallest box that contains both. `first` is null at the start of an accumulation. */
export function uniteBoxes(first: Box | null, second: Box): Box {
  if (!first) return second;
  const x = Math.min(first.x, second.x);
  const y = Math.min(first.y, second.y);
  return {
    x,
    y,
    w: Math.max(first.x + first.w, second.x + second.w) - x,
    h: Math.max(first.y + first.h, second.y + second.h) - y,
  };
}

/** Returns the box of all end points and control points, or null for an empty path. */
export function getPathBounds(path: Path): Box | null {
  let left = Infinity;
  let top = Infinity;
  let right = -Infinity;
  let bottom = -Infinity;
  for (const { coordinates } of path) {
    for (let index = 0; index < coordinates.length; index += 2) {
      left = Math.min(left, coordinates[index]);
      right = Math.max(right, coordinates[index]);
      top = Math.min(top, coordinates[index + 1]);
      bottom = Math.max(bottom, coordinates[index + 1]);
    }
  }
  return left <= right ? { x: left, y: top, w: right - left, h: bottom - top } : null;
}
