import type { Alignment, TextElement } from '../document/elementSchema';
import type { Polygon } from '../geometry/polygon';
import type { GlyphRun } from '../render/displayList';

/** Positioned text in element coordinates. Text that overflows is still complete. */
export interface TextLayout {
  runs: GlyphRun[];
  isOverflowing: boolean;
  /** The glyph boxes of text on an arc. */
  quads?: Polygon[];
}

/** The share of the free space that lies before aligned content. */
export const ALIGNMENT_FACTORS: Record<Alignment | TextElement['verticalAlign'], number> = {
  left: 0,
  center: 0.5,
  right: 1,
  top: 0,
  middle: 0.5,
  bottom: 1,
};
