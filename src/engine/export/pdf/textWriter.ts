import { PDFHexString, type PDFRef } from 'pdf-lib/cjs';
import { memoizeByValue } from '../../boundedCache';
import type { GlyphRun, GlyphSequence, ShapedGlyph } from '../../render/displayList';
import type { FontFace } from '../../text/fontFace';
import { getRunTransform } from '../../text/runTransform';
import { runInSlices } from '../../timeSlices';
import { embedFont, GLYPH_UNITS_PER_EM, type EmbeddedGlyph } from './fontEmbedding';
import { formatNumber, formatOperands } from './operators';
import type { PdfFile } from './pdfFile';

const MAX_CACHED_SEQUENCE_COUNT = 5000;

export interface TextWriter {
  /** Returns one text object that shows `runs` in the current colours and rendering mode. */
  formatRuns(runs: readonly GlyphRun[]): string;
  /** Embeds the subset of each font that `formatRuns` has used. */
  embedFonts(signal?: AbortSignal): Promise<void>;
}

interface EncodedGlyph extends EmbeddedGlyph {
  /** The two bytes of the character code, escaped for a literal string. */
  literal: string;
}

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
      content += `${formatString(pendingLiteral)}]TJ ${formatNumber(glyph.rise)} Ts[(${literal})]TJ 0 Ts[`;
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

/** The font size is 1, so the matrix holds the size. It also flips the glyphs, whose y points up. */
function formatTextMatrix(run: GlyphRun): string {
  const [a, b, c, d, e, f] = getRunTransform(run);
  return `${formatOperands([a, b, -c, -d, e, f])}Tm`;
}

export function createTextWriter(file: PdfFile): TextWriter {
  const fonts = new Map<FontFace, Font>();

  function addFont(face: FontFace): Font {
    const reference = file.context.nextRef();
    const font = { face, reference, name: file.addResource('font', reference), glyphs: new Map() };
    fonts.set(face, font);
    return font;
  }

  function getFont(face: FontFace): Font {
    return fonts.get(face) ?? addFont(face);
  }

  const encodeSequence = memoizeByValue(MAX_CACHED_SEQUENCE_COUNT, ({ face, glyphs }: GlyphSequence) =>
    encodeGlyphs(getFont(face), glyphs),
  );

  function formatRuns(runs: readonly GlyphRun[]): string {
    let content = 'BT\n';
    let currentFace: FontFace | undefined;
    for (const run of runs) {
      let pendingGlyphs = '';
      content += formatTextMatrix(run);
      for (const sequence of run.sequences) {
        if (sequence.face !== currentFace) {
          if (pendingGlyphs !== '') content += `[${pendingGlyphs}]TJ`;
          content += `${getFont(sequence.face).name} 1 Tf`;
          currentFace = sequence.face;
          pendingGlyphs = '';
        }
        pendingGlyphs += encodeSequence(sequence);
      }
      content += `[${pendingGlyphs}]TJ\n`;
    }
    content += 'ET\n';
    return runs.some((run) => run.rotation !== 0) ? addActualText(content, runs) : content;
  }

  function embedFonts(signal?: AbortSignal): Promise<void> {
    const usedFonts = [...fonts.values()];
    const embedFontAt = (index: number): void => {
      const { reference, face, glyphs } = usedFonts[index];
      embedFont(file, reference, face, [...glyphs.values()]);
    };
    return runInSlices(usedFonts.length, embedFontAt, { signal });
  }

  return { formatRuns, embedFonts };
}
