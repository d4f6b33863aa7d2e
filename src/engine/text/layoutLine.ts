import type { CjkFontId, FontId } from '../document/elementSchema';
import type { GlyphSequence } from '../render/displayList';
import type { FontWeight } from './fontFamilies';
import type { FontLibrary } from './fontLibrary';
import { getTypesetter } from './typesetter';

export const LINE_CJK_FONT: CjkFontId = 'noto-sans-sc';

interface LineStyle {
  font: FontId;
  weight?: FontWeight;
  /** Millimetres. */
  fontSize: number;
}

/**
 * Shapes `text` as one line, without wrapping, and returns its width in millimetres. Roboto 400 and IBM Plex Mono 400
 * are always loaded; any other face is used only when a document has needed it.
 */
export function layoutLine(
  text: string,
  { font, weight = 400, fontSize }: LineStyle,
  fonts: FontLibrary,
): { sequences: readonly GlyphSequence[]; width: number } {
  const word = getTypesetter({ font, weight, italic: false, letterSpacing: 0 }, LINE_CJK_FONT, fonts).getWord(text);
  return { sequences: word.sequences, width: word.width * fontSize };
}
