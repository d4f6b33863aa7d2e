import { PDFHexString, type PDFRef } from 'pdf-lib/cjs';
import { memoizeByValue } from '../../boundedCache';
import { formatCoordinate } from '../../geometry/path';
import type { GlyphRun, GlyphSequence, ShapedGlyph } from '../../render/displayList';
import type { FontFace } from '../../text/fontFace';
import { getRunTransform } from '../../text/runTransform';
import { runInSlices } from '../../timeSlices';
import { embedFont, GLYPH_UNITS_PER_EM, type EmbeddedGlyph } from './fontEmbedding';
import { formatOperands } from './operators';
import type { PdfFile } from './pdfFile';

const MAX_CACHED_SEQUENCE_COUNT = 5000;
/** fontkit creates a subset in one call, and this many ideographs fill a time slice on Hermes. */
const FULL_SUBSET_GLYPH_COUNT = 80;

export interface TextWriter {
  /** Returns one text object that shows `runs` in the current colours and rendering mode. */
  formatRuns(runs: readonly GlyphRun[]): string;
  /** Embeds the font subsets that `formatRuns` has used. */
  embedFonts(signal?: AbortSignal): Promise<void>;
}

interface EncodedGlyph extends EmbeddedGlyph {
  /** The two bytes of the character code, escaped for a literal string. */
  literal: string;
}

/** One subset of a face. */
interface Font {
  face: FontFace;
  name: string;
  reference: PDFRef;
  /** By glyph id, in the order of their character codes. */
  glyphs: Map<number, EncodedGlyph>;
}

function addGlyph({ face, glyphs }: Font, { id, text }: ShapedGlyph): EncodedGlyph {
  const code = glyphs.size;
  const bytes = String.fromCharCode(code >> 8, code & 0xff);
  // A reader converts an unescaped carriage return to a line feed.
  const literal = bytes.replace(/[()\\]/g, '\\$&').replace(/\r/g, '\\r');
  const glyph = { id, text, literal, width: Math.round(face.getGlyphAdvance(id) * GLYPH_UNITS_PER_EM) };
  glyphs.set(id, glyph);
  return glyph;
}

function formatString(literal: string): string {
  // PDFium loses an adjustment that precedes an empty string.
  return literal === '' ? '' : `(${literal})`;
}

/** Returns the strings and position adjustments that show `glyphs` inside a `TJ` array. */
function encodeGlyphs(font: Font, glyphs: readonly ShapedGlyph[]): string {
  let content = '';
  let pendingLiteral = '';
  for (const glyph of glyphs) {
    const { literal, width } = font.glyphs.get(glyph.id) ?? addGlyph(font, glyph);
    const adjustment = width - Math.round(glyph.advance * GLYPH_UNITS_PER_EM);
    if (glyph.rise) {
      // The rise cannot change inside an array, so the glyph gets an array of its own.
      content += `${formatString(pendingLiteral)}]TJ ${formatCoordinate(glyph.rise)} Ts[(${literal})]TJ 0 Ts[`;
      pendingLiteral = '';
    } else {
      pendingLiteral += literal;
    }
    if (adjustment !== 0) {
      content += formatString(pendingLiteral) + adjustment;
      pendingLiteral = '';
    }
  }
  return content + formatString(pendingLiteral);
}

/** Readers cannot order the rotated glyphs of arc and vertical text, so `content` carries its text for extraction. */
function addActualText(content: string, runs: readonly GlyphRun[]): string {
  const glyphs = runs.flatMap((run) => run.sequences).flatMap((sequence) => sequence.glyphs);
  const text = PDFHexString.fromText(glyphs.map((glyph) => glyph.text).join(''));
  return `/Span<</ActualText ${text}>> BDC\n${content}EMC\n`;
}

/**
 * The font size is 1, so the text matrix holds the size. It also flips the glyphs, whose y points up. A further line
 * of the same size needs only its offset in ems, which is shorter.
 */
function formatRunPosition(run: GlyphRun, previousRun: GlyphRun | undefined): string {
  const { x, y, rotation, fontSize } = run;
  if (rotation === 0 && previousRun?.rotation === 0 && previousRun.fontSize === fontSize) {
    return `${formatOperands([(x - previousRun.x) / fontSize, (previousRun.y - y) / fontSize])}Td`;
  }
  const [a, b, c, d, e, f] = getRunTransform(run);
  return `${formatOperands([a, b, -c, -d, e, f])}Tm`;
}

export function createTextWriter(file: PdfFile): TextWriter {
  const fonts: Font[] = [];

  function addFont(face: FontFace): Font {
    const reference = file.context.nextRef();
    const font = { face, reference, name: file.addResource('font', reference), glyphs: new Map() };
    fonts.push(font);
    return font;
  }

  /** Returns the first subset that has all glyphs of the sequence or is not full yet. */
  function selectFont({ face, glyphs }: GlyphSequence): Font {
    const isSuitable = (font: Font): boolean =>
      font.face === face &&
      (font.glyphs.size < FULL_SUBSET_GLYPH_COUNT || glyphs.every((glyph) => font.glyphs.has(glyph.id)));
    return fonts.find(isSuitable) ?? addFont(face);
  }

  const encodeSequence = memoizeByValue(MAX_CACHED_SEQUENCE_COUNT, (sequence: GlyphSequence) => {
    const font = selectFont(sequence);
    return { font, encodedGlyphs: encodeGlyphs(font, sequence.glyphs) };
  });

  function formatRuns(runs: readonly GlyphRun[]): string {
    let content = 'BT\n';
    let currentFont: Font | undefined;
    let previousRun: GlyphRun | undefined;
    for (const run of runs) {
      let pendingGlyphs = '';
      content += formatRunPosition(run, previousRun);
      previousRun = run;
      for (const sequence of run.sequences) {
        const { font, encodedGlyphs } = encodeSequence(sequence);
        if (font !== currentFont) {
          if (pendingGlyphs !== '') content += `[${pendingGlyphs}]TJ`;
          content += `${font.name} 1 Tf`;
          currentFont = font;
          pendingGlyphs = '';
        }
        pendingGlyphs += encodedGlyphs;
      }
      content += `[${pendingGlyphs}]TJ\n`;
    }
    content += 'ET\n';
    return runs.some((run) => run.rotation !== 0) ? addActualText(content, runs) : content;
  }

  function embedFonts(signal?: AbortSignal): Promise<void> {
    const embedFontAt = (index: number): void => {
      const { reference, face, glyphs } = fonts[index];
      embedFont(file, reference, face, [...glyphs.values()]);
    };
    return runInSlices(fonts.length, embedFontAt, { signal });
  }

  return { formatRuns, embedFonts };
}
