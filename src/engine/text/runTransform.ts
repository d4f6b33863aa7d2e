import { createRotation, type Matrix } from '../geometry/matrix';
import type { GlyphRun } from '../render/displayList';

/** Maps ems along the run's baseline to node coordinates. */
export function getRunTransform({ x, y, rotation, fontSize }: GlyphRun): Matrix {
  if (rotation === 0) return [fontSize, 0, 0, fontSize, x, y];
  const [cos, sin] = createRotation(rotation);
  return [cos * fontSize, sin * fontSize, -sin * fontSize, cos * fontSize, x, y];
}
