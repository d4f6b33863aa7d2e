import { memoizeByIdentity } from '../boundedCache';
import { createRotation, createTranslation, multiplyMatrices, type Matrix } from '../geometry/matrix';
import { transformPath, type Path, type PathSegment } from '../geometry/path';
import type { GlyphRun, TextNode } from '../render/displayList';

/** Maps ems along the run's baseline to node coordinates. */
export function getRunTransform({ x, y, rotation, fontSize }: GlyphRun): Matrix {
  const [cos, sin] = createRotation(rotation);
  return [cos * fontSize, sin * fontSize, -sin * fontSize, cos * fontSize, x, y];
}

/** Returns all glyph outlines of `node` as one path, to be filled with the nonzero rule. */
export const createTextPath = memoizeByIdentity((node: TextNode): Path => {
  const path: PathSegment[] = [];
  for (const run of node.runs) {
    const runTransform = getRunTransform(run);
    let offset = 0;
    for (const { face, glyphs } of run.sequences) {
      for (const { id, advance, rise = 0 } of glyphs) {
        const transform = multiplyMatrices(runTransform, createTranslation(offset, -rise));
        path.push(...transformPath(transform, face.getGlyphPath(id)));
        offset += advance;
      }
    }
  }
  return path;
});
