import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web';
import initializeCanvasKit from 'canvaskit-wasm/full';
import { readFile } from 'node:fs/promises';
import { FONT_IDS } from '../../src/engine/document/elementSchema';
import type { SkiaApi } from '../../src/engine/export/raster/skiaApi';
import { FONT_FAMILIES, type FontFileId } from '../../src/engine/text/fontFamilies';

let skiaPromise: Promise<SkiaApi> | undefined;

export function loadNodeSkia(): Promise<SkiaApi> {
  // The CommonJS build ships a second copy of the type declarations, whose enums TypeScript treats as distinct.
  return (skiaPromise ??= initializeCanvasKit().then((canvasKit) => JsiSkApi(canvasKit) as unknown as SkiaApi));
}

/** A font's package is named after its id, and holds `Family_Style.ttf` in the directory `Style`. */
export async function readNodeFontFile(file: FontFileId): Promise<Uint8Array> {
  const font = FONT_IDS.find((id) => FONT_FAMILIES[id].styles.some((style) => style.file === file));
  const styleName = file.slice(file.indexOf('_') + 1);
  return new Uint8Array(await readFile(require.resolve(`@expo-google-fonts/${font}/${styleName}/${file}.ttf`)));
}
