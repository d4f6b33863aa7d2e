import fc from 'fast-check';
import { create } from 'fontkit/core';
import { readNodeFontFile } from '../../../scripts/support/nodeGraphics';
import { FONT_FAMILIES } from './fontFamilies';
import { parseFontFace } from './parseFontFace';

const REGULAR_FILES = Object.values(FONT_FAMILIES).flatMap(({ styles }) =>
  styles.filter((style) => style.weight === 400).map((style) => style.file),
);

function buildTextArbitrary(alphabet) {
  return fc.string({ unit: fc.constantFrom(...alphabet), minLength: 1, maxLength: 6 });
}

async function loadFace(file) {
  const bytes = await readNodeFontFile(file);
  return { face: parseFontFace(bytes), font: create(bytes) };
}

it.each(REGULAR_FILES)('gives the glyphs and kerning of a full fontkit layout in %s', async (file) => {
  const { face, font } = await loadFace(file);
  const textArbitrary = fc.oneof(buildTextArbitrary('AVTfiloyé.-'), buildTextArbitrary('01479'));
  fc.assert(
    fc.property(textArbitrary, (text) => {
      const { glyphs, positions } = font.layout(text, { locl: false });
      expect(
        face.shapeText(text, 'normal').map(({ id, advance }) => [id, Math.round(advance * font.unitsPerEm)]),
      ).toEqual(glyphs.map(({ id }, index) => [id, positions[index].xAdvance]));
    }),
    { seed: 1, numRuns: 300 },
  );
});

it.each(['Roboto_400Regular', 'Caveat_400Regular'])('composes a new serial from known pairs in %s', async (file) => {
  const { face, font } = await loadFace(file);
  face.shapeText('A-00120', 'normal');
  const layout = jest.spyOn(Object.getPrototypeOf(font), 'layout');
  expect(face.shapeText('A-01200', 'normal').map((glyph) => glyph.text)).toEqual([...'A-01200']);
  expect(layout).not.toHaveBeenCalled();
  layout.mockRestore();
});

it('maps each glyph of a subset to the same outline', async () => {
  const { face, font } = await loadFace('NotoSansJP_400Regular');
  const glyphs = font.glyphsForString('茶é');
  const { bytes, subsetGlyphIds } = face.createSubset(glyphs.map((glyph) => glyph.id));
  expect(subsetGlyphIds.map((id) => create(bytes).getGlyph(id).path.toSVG())).toEqual(
    glyphs.map((glyph) => glyph.path.toSVG()),
  );
});
