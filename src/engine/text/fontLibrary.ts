import { CJK_FONT_IDS, type CjkFontId, type FontId } from '../document/elementSchema';
import type { ShapedGlyph } from '../render/displayList';
import type { FontFace } from './fontFace';
import { getNearestStyle, type FontFileId, type FontStyle } from './fontFamilies';

/** `spaced` turns ligatures off, for letter-spaced text. `vertical` selects the vertical forms. */
export type ShapingMode = 'normal' | 'spaced' | 'vertical';

export interface ShapingFace extends FontFace {
  hasCharacter(character: string): boolean;
  /** `text` holds no spaces. A character that the face lacks gives `MISSING_GLYPH_ID`. */
  shapeText(text: string, mode: ShapingMode): readonly ShapedGlyph[];
  readonly spaceGlyphId: number;
}

export const MISSING_GLYPH_ID = 0;

/** The faces loaded so far. Loading another face creates a new map, so a map can key a cache. */
export type FontLibrary = ReadonlyMap<FontFileId, ShapingFace>;

/** Returns the files in which a character is looked up, in order. */
export function getFallbackFiles(style: FontStyle, cjkFont: CjkFontId): FontFileId[] {
  const fonts = new Set<FontId>([style.font, 'roboto', cjkFont, ...CJK_FONT_IDS]);
  return [...fonts].map((font) => getNearestStyle({ font, weight: style.weight, italic: style.italic }).file);
}
