// Outlines each family's name in its own face, so that the font picker loads no font file.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import svgpath from 'svgpath';
import { FONT_IDS, type FontId } from '../src/engine/document/elementSchema';
import { formatTextPathData } from '../src/engine/export/svg/textPathData';
import { FONT_FAMILIES } from '../src/engine/text/fontFamilies';
import { layoutLine } from '../src/engine/text/layoutLine';
import { parseFontFace } from '../src/engine/text/parseFontFace';
import { readNodeFontFile } from './support/nodeGraphics';

const OUTPUT_PATH = join(__dirname, '../src/catalog/fontPreviews.json');

// Lengths are in the units of a preview's view box.
const HEIGHT = 340;
const SIDE_MARGIN = 20;
const FONT_SIZE = 160;
/** Script faces have small letters for their size. */
const FONT_SIZE_OVERRIDES: Partial<Record<FontId, number>> = { 'great-vibes': 210, caveat: 200 };
const TEXT_OVERRIDES: Partial<Record<FontId, string>> = {
  'playfair-display': 'Playfair',
  'libre-franklin': 'Franklin',
  'roboto-condensed': 'Condensed',
  'roboto-slab': 'Slab',
  'ibm-plex-mono': 'Plex Mono',
  'noto-sans-sc': 'Noto 简体',
  'noto-sans-tc': 'Noto 繁體',
  'noto-sans-jp': 'Noto 日本語',
};

async function createPreview(font: FontId): Promise<{ width: number; height: number; pathData: string }> {
  const { name, styles } = FONT_FAMILIES[font];
  const face = parseFontFace(await readNodeFontFile(styles[0].file));
  const fontSize = FONT_SIZE_OVERRIDES[font] ?? FONT_SIZE;
  const { sequences, width } = layoutLine(
    TEXT_OVERRIDES[font] ?? name,
    { font, fontSize },
    new Map([[styles[0].file, face]]),
  );
  const run = { x: SIDE_MARGIN, y: (HEIGHT + face.capHeight * fontSize) / 2, rotation: 0, fontSize, sequences };
  const pathData = svgpath(formatTextPathData([run]))
    .abs()
    .round(0)
    .rel()
    .toString();
  return { width: Math.ceil(width) + 2 * SIDE_MARGIN, height: HEIGHT, pathData };
}

async function writePreviews(): Promise<void> {
  const entries = await Promise.all(FONT_IDS.map(async (font) => [font, await createPreview(font)]));
  writeFileSync(OUTPUT_PATH, `${JSON.stringify(Object.fromEntries(entries), null, 2)}\n`);
}

void writePreviews();
