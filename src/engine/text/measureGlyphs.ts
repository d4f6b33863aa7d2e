import type { Box } from '../geometry/box';

/** A glyph or a sequence of glyphs, in ems. `bounds` is null when it has no outline. */
interface GlyphExtent {
  advance: number;
  bounds: Box | null;
}

/** Returns the extent of `items` when they are set one after another. */
export function measureGlyphs(items: readonly GlyphExtent[]): GlyphExtent {
  let advance = 0;
  let left = Infinity;
  let top = Infinity;
  let right = -Infinity;
  let bottom = -Infinity;
  for (const item of items) {
    if (item.bounds) {
      const { x, y, w, h } = item.bounds;
      if (advance + x < left) left = advance + x;
      if (advance + x + w > right) right = advance + x + w;
      if (y < top) top = y;
      if (y + h > bottom) bottom = y + h;
    }
    advance += item.advance;
  }
  return { advance, bounds: left < right ? { x: left, y: top, w: right - left, h: bottom - top } : null };
}
