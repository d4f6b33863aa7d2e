import type { Font, Glyph, GlyphRun } from 'fontkit/core';
import { memoizeByValue } from '../boundedCache';
import type { ShapedGlyph } from '../render/displayList';
import { isCombiningMark } from './characters';

export type GlyphShaper = (text: string) => readonly ShapedGlyph[];

const MAX_CACHED_WORD_COUNT = 2000;
const MAX_CACHED_PAIR_COUNT = 20_000;
const CODE_UNIT_COUNT = 0x10000;
const NUMBER_PATTERN = /^[\d.,]+$/;
const NUMBER_OR_WORD_PATTERN = /\d[\d.,]*|\D+/g;
/** Kana, ideographs and full-width forms. They are set solid, without kerning. */
const FULL_WIDTH_PATTERN = /^[\u2e80-\u3029\u3030-\u3098\u309b-\u9fff\uf900-\ufaff\uff01-\uffef]+$/;
const LATIN_LETTER_PATTERN = /[A-Za-z\u00c0-\u024f]/;
const OTHER_SCRIPT_PATTERN = /[\u0370-\u052f\u2e80-\uffff]/;
const LATIN_1_PATTERN = /^[ -\u00ff€]*$/;

function convertGlyph(font: Font, glyph: Glyph, advance: number, rise = 0): ShapedGlyph {
  const scale = 1 / font.unitsPerEm;
  const { minX, maxY, width, height } = glyph.cbox;
  return {
    id: glyph.id,
    text: String.fromCodePoint(...glyph.codePoints),
    advance: advance * scale,
    bounds: width > 0 ? { x: minX * scale, y: -(maxY + rise) * scale, w: width * scale, h: height * scale } : null,
    rise: rise === 0 ? undefined : rise * scale,
  };
}

/** Folds each horizontal offset into the advances before and after its glyph. */
function convertRun(font: Font, { glyphs, positions }: GlyphRun): ShapedGlyph[] {
  return positions.map(({ xAdvance, xOffset, yOffset }, index) =>
    convertGlyph(font, glyphs[index], xAdvance - xOffset + (positions[index + 1]?.xOffset ?? 0), yOffset),
  );
}

function getPairKey(text: string, index: number): number {
  return text.charCodeAt(index) * CODE_UNIT_COUNT + text.charCodeAt(index + 1);
}

/** fontkit decodes the lookups of every feature that is on, which is half of a first render on Hermes. */
function getUnusedFeatures(text: string): Record<string, false> {
  if (LATIN_1_PATTERN.test(text)) {
    return { mark: false, mkmk: false, ccmp: false, frac: false, numr: false, dnom: false };
  }
  return Array.from(text).some(isCombiningMark) ? {} : { mark: false, mkmk: false };
}

/** Returns a shaper that runs fontkit's layout once for each distinct text. */
export function createLayoutShaper(font: Font, features: Record<string, boolean>): GlyphShaper {
  return memoizeByValue(MAX_CACHED_WORD_COUNT, (text: string) =>
    convertRun(font, font.layout(text, { ...features, ...getUnusedFeatures(text) })),
  );
}

/**
 * fontkit takes about 1 ms per word on Hermes, and prices and serials never repeat. This shaper therefore records the
 * kerning pairs of each word that has no substitution, and composes later words from them.
 */
export function createPairShaper(font: Font, features: Record<string, boolean>): GlyphShaper {
  const layoutText = createLayoutShaper(font, features);
  // The bundled monospaced font has no kerning and no ligatures, so barcode captions need none of its layout tables.
  const [narrowGlyph, wideGlyph] = font.glyphsForString('iW');
  const isMonospaced = narrowGlyph.advanceWidth === wideGlyph.advanceWidth;
  const hasContextualAlternates = !isMonospaced && font.availableFeatures.includes('calt');
  /** The first glyph of each pair of code units, with the pair's kerning in its advance. */
  const kernedGlyphs = new Map<number, ShapedGlyph>();
  const getNominalGlyph = memoizeByValue(CODE_UNIT_COUNT, (codeUnit: number) => {
    const glyph = font.glyphForCodePoint(codeUnit);
    return convertGlyph(font, glyph, glyph.advanceWidth);
  });

  function getNominalGlyphs(text: string): ShapedGlyph[] {
    const glyphs: ShapedGlyph[] = [];
    for (let index = 0; index < text.length; index++) glyphs.push(getNominalGlyph(text.charCodeAt(index)));
    return glyphs;
  }

  function layoutAndRecordPairs(text: string): readonly ShapedGlyph[] {
    const glyphs = layoutText(text);
    const hasOnlyNominalGlyphs =
      glyphs.length === text.length &&
      glyphs.every((glyph, index) => {
        const nominalGlyph = getNominalGlyph(text.charCodeAt(index));
        return glyph.id === nominalGlyph.id && nominalGlyph.advance > 0;
      });
    if (hasOnlyNominalGlyphs) {
      if (kernedGlyphs.size > MAX_CACHED_PAIR_COUNT) kernedGlyphs.clear();
      for (let index = 0; index < text.length - 1; index++) kernedGlyphs.set(getPairKey(text, index), glyphs[index]);
    }
    return glyphs;
  }

  function composeFromPairs(text: string): readonly ShapedGlyph[] {
    const glyphs: ShapedGlyph[] = [];
    for (let index = 0; index < text.length - 1; index++) {
      const glyph = kernedGlyphs.get(getPairKey(text, index));
      if (!glyph) return layoutAndRecordPairs(text);
      glyphs.push(glyph);
    }
    glyphs.push(getNominalGlyph(text.charCodeAt(text.length - 1)));
    return glyphs;
  }

  return (text) => {
    const isLatin1 = LATIN_1_PATTERN.test(text);
    if (isLatin1 ? isMonospaced : FULL_WIDTH_PATTERN.test(text)) return getNominalGlyphs(text);
    // fontkit applies the rules of one script to a whole word, so the pairs of a mixed word are not representative.
    if (!isLatin1 && OTHER_SCRIPT_PATTERN.test(text) && LATIN_LETTER_PATTERN.test(text)) return layoutText(text);
    if (!hasContextualAlternates) return composeFromPairs(text);
    // An alternate letter depends on more than its neighbour, so only the numbers can be composed.
    const parts = text.match(NUMBER_OR_WORD_PATTERN) ?? [];
    return parts.flatMap((part) => (NUMBER_PATTERN.test(part) ? composeFromPairs(part) : layoutText(part)));
  };
}
