import { memoizeByIdentity } from '../boundedCache';
import type { GlyphSequence, ShapedGlyph } from '../render/displayList';
import { isCombiningMark, isVariationSelector, normalizeCharacters, SPACE_WIDTHS } from './characters';
import { MISSING_GLYPH_ID, type ShapingFace, type ShapingMode } from './fontLibrary';
import { measureGlyphs } from './measureGlyphs';

/** The text between two line-break opportunities, with its trailing spaces. Lengths are in ems. */
export interface Word {
  text: string;
  sequences: readonly GlyphSequence[];
  advance: number;
  /** `advance` without trailing spaces and trailing letter spacing: what the word occupies at the end of a line. */
  width: number;
  /** The first character that no face has. */
  missingCharacter: string | undefined;
}

export interface ShapingStyle {
  /** The fallback chain. The first face also supplies spaces, line metrics and the missing-glyph box. */
  faces: readonly ShapingFace[];
  letterSpacing: number;
  mode: ShapingMode;
}

interface Segment {
  face: ShapingFace;
  /** One space, or a run of other characters. */
  text: string;
  isSpace: boolean;
}

/** Characters that every font has, so that prices and serials skip the per-character lookups. */
const PLAIN_WORD_PATTERN = /^[!-~£€]+ ?$/;

function selectFace(character: string, faces: readonly ShapingFace[], previousFace: ShapingFace): ShapingFace {
  const staysWithBase =
    previousFace !== faces[0] &&
    (isVariationSelector(character) || (isCombiningMark(character) && previousFace.hasCharacter(character)));
  if (staysWithBase) return previousFace;
  for (const face of faces) if (face.hasCharacter(character)) return face;
  return faces[0];
}

function splitSegments(text: string, faces: readonly ShapingFace[]): Segment[] {
  const segments: Segment[] = [];
  let segment: Segment | undefined;
  for (const character of normalizeCharacters(text)) {
    const isSpace = SPACE_WIDTHS.has(character);
    const face = isSpace ? faces[0] : selectFace(character, faces, segment?.face ?? faces[0]);
    if (segment?.face === face && !segment.isSpace && !isSpace) {
      segment.text += character;
    } else {
      segment = { face, text: character, isSpace };
      segments.push(segment);
    }
  }
  return segments;
}

function createSpaceGlyph(face: ShapingFace, space: string): ShapedGlyph {
  const id = face.spaceGlyphId;
  return { id, text: ' ', advance: SPACE_WIDTHS.get(space) ?? face.getGlyphAdvance(id), bounds: null };
}

function shapeSegment({ face, text, isSpace }: Segment, mode: ShapingMode): readonly ShapedGlyph[] {
  return isSpace ? [createSpaceGlyph(face, text)] : face.shapeText(text, mode);
}

/** A cluster is a base glyph with its combining marks. */
function isClusterEnd(glyphs: readonly ShapedGlyph[], index: number): boolean {
  return index === glyphs.length - 1 || (glyphs[index + 1].text !== '' && !isCombiningMark(glyphs[index + 1].text));
}

function addLetterSpacing(glyphs: readonly ShapedGlyph[], letterSpacing: number): readonly ShapedGlyph[] {
  if (letterSpacing === 0) return glyphs;
  return glyphs.map((glyph, index) =>
    isClusterEnd(glyphs, index) ? { ...glyph, advance: glyph.advance + letterSpacing } : glyph,
  );
}

function createSequence(face: GlyphSequence['face'], glyphs: readonly ShapedGlyph[]): GlyphSequence {
  const { advance, bounds } = measureGlyphs(glyphs);
  return { face, glyphs, advance, bounds };
}

function shapePlainWord(text: string, { faces, letterSpacing, mode }: ShapingStyle): Word {
  const face = faces[0];
  const visibleText = text.trimEnd();
  const hasSpace = visibleText !== text;
  const visibleGlyphs = face.shapeText(visibleText, mode);
  const glyphs = addLetterSpacing(
    hasSpace ? visibleGlyphs.concat([createSpaceGlyph(face, ' ')]) : visibleGlyphs,
    letterSpacing,
  );
  const sequence = createSequence(face, glyphs);
  const width = sequence.advance - letterSpacing - (hasSpace ? glyphs[glyphs.length - 1].advance : 0);
  return { text, sequences: [sequence], advance: sequence.advance, width, missingCharacter: undefined };
}

function shapeWordWithFallback(text: string, { faces, letterSpacing, mode }: ShapingStyle): Word {
  const segments = splitSegments(text, faces);
  const sequences: GlyphSequence[] = [];
  let glyphs: ShapedGlyph[] = [];
  let advance = 0;
  let width = 0;
  let missingCharacter: string | undefined;

  segments.forEach((segment, index) => {
    for (const glyph of addLetterSpacing(shapeSegment(segment, mode), letterSpacing)) {
      glyphs.push(glyph);
      advance += glyph.advance;
      if (glyph.id === MISSING_GLYPH_ID) missingCharacter ??= glyph.text;
    }
    if (!segment.isSpace) width = advance - letterSpacing;
    if (segments[index + 1]?.face !== segment.face) {
      sequences.push(createSequence(segment.face, glyphs));
      glyphs = [];
    }
  });
  return { text, sequences, advance, width, missingCharacter };
}

export function shapeWord(text: string, style: ShapingStyle): Word {
  return PLAIN_WORD_PATTERN.test(text) ? shapePlainWord(text, style) : shapeWordWithFallback(text, style);
}

/** Returns one sequence for each cluster. The clusters keep their kerning and contextual forms. */
export const splitClusters = memoizeByIdentity(({ face, glyphs }: GlyphSequence): readonly GlyphSequence[] => {
  const clusters: GlyphSequence[] = [];
  let startIndex = 0;
  for (let index = 0; index < glyphs.length; index++) {
    if (!isClusterEnd(glyphs, index)) continue;
    clusters.push(createSequence(face, glyphs.slice(startIndex, index + 1)));
    startIndex = index + 1;
  }
  return clusters;
});
