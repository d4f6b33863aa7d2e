import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web';
import initializeCanvasKit from 'canvaskit-wasm/full';
import { FONT_IDS } from '../../src/engine/document/elementSchema';
import type { LabelDocument } from '../../src/engine/document/schema';
import type { SkiaApi } from '../../src/engine/export/raster/skiaApi';
import { createResourceLoader, type RenderResources, type ResourceLoader } from '../../src/engine/render/resources';
import { FONT_FAMILIES, type FontFileId } from '../../src/engine/text/fontFamilies';

let skiaPromise: Promise<SkiaApi> | undefined;
let sharedLoader: ResourceLoader | undefined;
/** The assets of each `loadNodeResources` call in progress. */
const assetsByDocumentId = new Map<string, Map<string, Uint8Array>>();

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

/** `assets` maps each `assetPath` to its file. Fonts are parsed once per process. */
export async function loadNodeResources(
  document: LabelDocument,
  assets: Record<string, Uint8Array> = {},
): Promise<RenderResources> {
  const skia = await loadNodeSkia();
  sharedLoader ??= createResourceLoader({
    skia,
    readFontFile: readNodeFontFile,
    readAsset: async (documentId, assetPath) => assetsByDocumentId.get(documentId)?.get(assetPath) ?? null,
    formatDate: (date) => date.toLocaleDateString(),
  });
  // The loader caches images by document id, and two calls may pass the same id with different assets.
  const id = randomUUID();
  assetsByDocumentId.set(id, new Map(Object.entries(assets)));
  return sharedLoader.loadResources({ ...document, id }).finally(() => assetsByDocumentId.delete(id));
}
