import type { Path } from '../geometry/path';

/** One parsed font file. Metrics are in ems, with y pointing up. */
export interface FontFace {
  readonly postscriptName: string;
  readonly ascent: number;
  readonly descent: number;
  readonly capHeight: number;
  readonly italicAngle: number;
  readonly boundingBox: readonly [minX: number, minY: number, maxX: number, maxY: number];
  /** Returns the glyph's own advance, without kerning. */
  getGlyphAdvance(glyphId: number): number;
  /** Returns the outline in ems, with its origin on the baseline and y pointing down. */
  getGlyphPath(glyphId: number): Path;
  /** Returns a TrueType file with `glyphIds`, and the id of each of them in that file. */
  createSubset(glyphIds: readonly number[]): { bytes: Uint8Array; subsetGlyphIds: number[] };
}
