import { memoizeByIdentity, memoizeByValue } from '../boundedCache';
import type { CjkFontId } from '../document/elementSchema';
import { splitParagraphs } from './characters';
import type { FontStyle } from './fontFamilies';
import { getFallbackFiles, type FontLibrary, type ShapingFace } from './fontLibrary';
import { splitWords } from './lineBreaks';
import { shapeWord, type ShapingStyle, type Word } from './shapeWord';

export interface TextStyle extends FontStyle {
  /** Fraction of the font size. */
  letterSpacing: number;
}

/** Shapes words in one style, at any size, and caches them. */
export interface Typesetter {
  faces: readonly ShapingFace[];
  letterSpacing: number;
  getWord(text: string): Word;
}

const MAX_CACHED_STYLE_COUNT = 64;
const MAX_CACHED_WORD_COUNT = 4000;

const getTypesetterCache = memoizeByIdentity((_fonts: FontLibrary) => new Map<string, Typesetter>());

function createTypesetter(style: TextStyle, cjkFont: CjkFontId, fonts: FontLibrary): Typesetter {
  // Roboto Regular is always loaded, so text still renders while the file of a newly chosen style is being read.
  const [primaryFile, ...fallbackFiles] = getFallbackFiles(style, cjkFont);
  const files = [fonts.has(primaryFile) ? primaryFile : 'Roboto_400Regular', ...fallbackFiles] as const;
  const faces = files.flatMap((file) => fonts.get(file) ?? []);
  const { letterSpacing } = style;
  const shapingStyle: ShapingStyle = { faces, letterSpacing, mode: letterSpacing === 0 ? 'normal' : 'spaced' };
  return {
    faces,
    letterSpacing,
    getWord: memoizeByValue(MAX_CACHED_WORD_COUNT, (text: string) => shapeWord(text, shapingStyle)),
  };
}

export function getTypesetter(style: TextStyle, cjkFont: CjkFontId, fonts: FontLibrary): Typesetter {
  const cache = getTypesetterCache(fonts);
  const key = `${style.font} ${style.weight} ${style.italic} ${style.letterSpacing} ${cjkFont}`;
  let typesetter = cache.get(key);
  if (!typesetter) {
    if (cache.size >= MAX_CACHED_STYLE_COUNT) cache.clear();
    typesetter = createTypesetter(style, cjkFont, fonts);
    cache.set(key, typesetter);
  }
  return typesetter;
}

/** Returns the words of each paragraph of `text`. */
export function shapeParagraphs(text: string, typesetter: Typesetter): Word[][] {
  return splitParagraphs(text).map((paragraph) => splitWords(paragraph).map(typesetter.getWord));
}

export function findMissingCharacter(paragraphs: readonly Word[][]): string | undefined {
  for (const words of paragraphs) {
    for (const word of words) if (word.missingCharacter !== undefined) return word.missingCharacter;
  }
  return undefined;
}
