import '../textDecoderPolyfill';
import { create, registerFormat, type Font } from 'fontkit/core';
import { TTFFont } from 'fontkit/formats/TTFFont';
import { memoizeByValue } from '../boundedCache';
import type { Point } from '../geometry/box';
import { convertQuadraticCurve, type Path, type PathSegment } from '../geometry/path';
import { dropGlyphNames } from './dropGlyphNames';
import type { ShapingFace, ShapingMode } from './fontLibrary';
import { createLayoutShaper, createPairShaper, type GlyphShaper } from './glyphShaper';

const MAX_CACHED_GLYPH_COUNT = 2000;
const MAX_CACHED_CHARACTER_COUNT = 20_000;

registerFormat(TTFFont);

function createGlyphPath(font: Font, glyphId: number): Path {
  const { unitsPerEm } = font;
  let currentPoint: Point = { x: 0, y: 0 };
  return font.getGlyph(glyphId).path.commands.map(({ command, args }): PathSegment => {
    if (command === 'closePath') return { command: 'Z', coordinates: [] };

    const coordinates = args.map((value, index) => (index % 2 === 0 ? value : -value) / unitsPerEm);
    const startPoint = currentPoint;
    currentPoint = { x: coordinates[args.length - 2], y: coordinates[args.length - 1] };
    switch (command) {
      case 'moveTo':
        return { command: 'M', coordinates };
      case 'lineTo':
        return { command: 'L', coordinates };
      case 'bezierCurveTo':
        return { command: 'C', coordinates };
      case 'quadraticCurveTo':
        return convertQuadraticCurve(startPoint, { x: coordinates[0], y: coordinates[1] }, currentPoint);
    }
  });
}

function createShaper(font: Font, mode: ShapingMode): GlyphShaper {
  if (mode === 'vertical') return createLayoutShaper(font, { vert: true, kern: false });
  const hasLigatures = mode === 'normal';
  // `locl` is off because Noto Sans uses it to swap its digits in any word that also has a Latin letter.
  return createPairShaper(font, { locl: false, liga: hasLigatures, clig: hasLigatures });
}

/** The `name` and layout tables are slow to decode, so they are read on first use. */
export function parseFontFace(bytes: Uint8Array): ShapingFace {
  dropGlyphNames(bytes);
  const font = create(bytes);
  if (font.type !== 'TTF') throw new TypeError(`Expected a TrueType font, received type ${font.type}`);
  const { unitsPerEm, bbox } = font;
  const shapers: Partial<Record<ShapingMode, GlyphShaper>> = {};

  return {
    get postscriptName() {
      return font.postscriptName ?? 'Untitled';
    },
    italicAngle: font.italicAngle,
    ascent: font.ascent / unitsPerEm,
    descent: font.descent / unitsPerEm,
    capHeight: font.capHeight / unitsPerEm,
    boundingBox: [bbox.minX / unitsPerEm, bbox.minY / unitsPerEm, bbox.maxX / unitsPerEm, bbox.maxY / unitsPerEm],
    spaceGlyphId: font.glyphsForString(' ')[0].id,
    hasCharacter: memoizeByValue(MAX_CACHED_CHARACTER_COUNT, (character: string) =>
      font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0),
    ),
    shapeText: (text, mode) => (shapers[mode] ??= createShaper(font, mode))(text),
    getGlyphAdvance: memoizeByValue(
      MAX_CACHED_GLYPH_COUNT,
      (glyphId: number) => font.getGlyph(glyphId).advanceWidth / unitsPerEm,
    ),
    getGlyphPath: memoizeByValue(MAX_CACHED_GLYPH_COUNT, (glyphId: number) => createGlyphPath(font, glyphId)),
    createSubset(glyphIds) {
      const subset = font.createSubset();
      const subsetGlyphIds = glyphIds.map((glyphId) => subset.includeGlyph(glyphId));
      return { bytes: subset.encode(), subsetGlyphIds };
    },
  };
}
