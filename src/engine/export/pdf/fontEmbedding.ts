import { buf as computeCrc32 } from 'crc-32';
import { PDFString, type PDFRef } from 'pdf-lib/cjs';
import type { ShapedGlyph } from '../../render/displayList';
import type { FontFace } from '../../text/fontFace';
import type { PdfFile } from './pdfFile';

export const GLYPH_UNITS_PER_EM = 1000;

const SUBSET_TAG_LENGTH = 6;
const MAX_CMAP_BLOCK_LENGTH = 100;
const SYMBOLIC_FONT_FLAG = 4;
/** A required entry that readers use only to substitute a font that is not embedded. */
const NOMINAL_STEM_WIDTH = 80;

/** A glyph that the file uses. Its index in the font's list is its character code. */
export interface EmbeddedGlyph extends Pick<ShapedGlyph, 'id' | 'text'> {
  /** In whole glyph units, because PDFium truncates fractional widths. */
  width: number;
}

function formatCodeUnit(value: number): string {
  return value.toString(16).padStart(4, '0');
}

function createToUnicodeCmap(glyphs: readonly EmbeddedGlyph[]): string {
  const mappings = glyphs.flatMap(({ text }, code) => {
    const codeUnits = text.split('').map((character) => formatCodeUnit(character.charCodeAt(0)));
    return text === '' ? [] : [`<${formatCodeUnit(code)}> <${codeUnits.join('')}>`];
  });
  const blocks: string[] = [];
  for (let start = 0; start < mappings.length; start += MAX_CMAP_BLOCK_LENGTH) {
    const block = mappings.slice(start, start + MAX_CMAP_BLOCK_LENGTH);
    blocks.push(`${block.length} beginbfchar`, ...block, 'endbfchar');
  }
  return [
    '/CIDInit /ProcSet findresource begin 12 dict begin begincmap',
    '/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def',
    '/CMapName /Adobe-Identity-UCS def /CMapType 2 def',
    '1 begincodespacerange <0000> <ffff> endcodespacerange',
    ...blocks,
    'endcmap CMapName currentdict /CMap defineresource pop end end',
  ].join('\n');
}

function createCodeToGlyphMap(subsetGlyphIds: readonly number[]): Uint8Array {
  const view = new DataView(new ArrayBuffer(2 * subsetGlyphIds.length));
  subsetGlyphIds.forEach((glyphId, code) => view.setUint16(2 * code, glyphId));
  return new Uint8Array(view.buffer);
}

/** Six capital letters that depend on the glyphs, so that subsets keep distinct names when a print shop merges files. */
function createSubsetTag(glyphIds: readonly number[]): string {
  const checksum = computeCrc32(new Uint8Array(Uint16Array.from(glyphIds).buffer)) >>> 0;
  const letterIndexes = Array.from(
    { length: SUBSET_TAG_LENGTH },
    (_, index) => Math.floor(checksum / 26 ** index) % 26,
  );
  return letterIndexes.map((letterIndex) => String.fromCharCode('A'.charCodeAt(0) + letterIndex)).join('');
}

function addFontDescriptor(file: PdfFile, face: FontFace, fontName: string, fontBytes: Uint8Array): PDFRef {
  const convertEms = (ems: number): number => Math.round(ems * GLYPH_UNITS_PER_EM);
  return file.addObject({
    Type: 'FontDescriptor',
    FontName: fontName,
    Flags: SYMBOLIC_FONT_FLAG,
    FontBBox: face.boundingBox.map(convertEms),
    ItalicAngle: face.italicAngle,
    Ascent: convertEms(face.ascent),
    Descent: convertEms(face.descent),
    CapHeight: convertEms(face.capHeight),
    StemV: NOMINAL_STEM_WIDTH,
    // Outlines shrink by only a third, and compressing them takes longer than creating the subset.
    FontFile2: file.addEncodedStream(fontBytes, { Length1: fontBytes.length }),
  });
}

/** Writes a Type 0 font with the subset `glyphs` of `face` as the object `reference`. */
export function embedFont(file: PdfFile, reference: PDFRef, face: FontFace, glyphs: readonly EmbeddedGlyph[]): void {
  const glyphIds = glyphs.map((glyph) => glyph.id);
  const { bytes, subsetGlyphIds } = face.createSubset(glyphIds);
  const fontName = `${createSubsetTag(glyphIds)}+${face.postscriptName}`;
  const descendantFont = file.addObject({
    Type: 'Font',
    Subtype: 'CIDFontType2',
    BaseFont: fontName,
    CIDSystemInfo: { Registry: PDFString.of('Adobe'), Ordering: PDFString.of('Identity'), Supplement: 0 },
    FontDescriptor: addFontDescriptor(file, face, fontName, bytes),
    CIDToGIDMap: file.addEncodedStream(createCodeToGlyphMap(subsetGlyphIds), {}),
    W: [0, glyphs.map((glyph) => glyph.width)],
  });
  const font = {
    Type: 'Font',
    Subtype: 'Type0',
    BaseFont: fontName,
    Encoding: 'Identity-H',
    DescendantFonts: [descendantFont],
    ToUnicode: file.addStream(createToUnicodeCmap(glyphs)),
  };
  file.addObject(font, reference);
}
