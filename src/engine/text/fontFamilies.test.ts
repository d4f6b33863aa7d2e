import { readNodeFontFile } from '../../../scripts/support/nodeGraphics';
import { isUnsupportedCharacter } from './characters';
import { FONT_FAMILIES, getFontWeights, getNearestStyle } from './fontFamilies';
import { parseFontFace } from './parseFontFace';

const FILES = Object.values(FONT_FAMILIES).flatMap((family) => family.styles.map((style) => style.file));
const PLAIN_CHARACTERS = [...Array.from({ length: 95 }, (_, index) => String.fromCharCode(32 + index)), '£', '€'];
const UNSUPPORTED_CHARACTERS = Array.from({ length: 0x20000 }, (_, codePoint) =>
  String.fromCodePoint(codePoint),
).filter(isUnsupportedCharacter);

it.each([
  ['roboto', 900, true, 'Roboto_900Black_Italic'],
  ['lora', 900, true, 'Lora_700Bold_Italic'],
  ['oswald', 700, true, 'Oswald_700Bold'],
  ['great-vibes', 900, false, 'GreatVibes_400Regular'],
])('resolves %s at weight %d, italic %s, to %s', (font, weight, italic, expectedFile) => {
  expect(getNearestStyle({ font, weight, italic }).file).toBe(expectedFile);
});

it('lists each weight of a family once', () => {
  expect(getFontWeights('libre-franklin')).toEqual([400, 700, 900]);
});

it.each(FILES)('%s has the characters that are shaped without a fallback lookup', async (file) => {
  const face = parseFontFace(await readNodeFontFile(file));
  expect(PLAIN_CHARACTERS.filter((character) => !face.hasCharacter(character))).toEqual([]);
});

it.each(FILES)('%s has none of the characters for which no fallback font is loaded', async (file) => {
  const face = parseFontFace(await readNodeFontFile(file));
  expect(UNSUPPORTED_CHARACTERS.filter((character) => face.hasCharacter(character))).toEqual([]);
});
