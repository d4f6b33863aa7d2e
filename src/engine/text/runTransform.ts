import { createRotation, type Matrix } from '../geometry/matrix';
import type { GlyphRun } from '../render/displayList';

/** Maps ems along the run's baseline to node coordinates. */
export function getRunTransform({ x, y, rotation, fontSize }: GlyphRun): Matrix {
  const [cos, sin] = createRotation(rotation);
  return [cos * fontSize, sin * fontSize, -sin * fontSize, cos * fontSize, x, y];
}
