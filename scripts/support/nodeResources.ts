import { randomUUID } from 'node:crypto';
import type { LabelDocument } from '../../src/engine/document/schema';
import { createResourceLoader, type RenderResources, type ResourceLoader } from '../../src/engine/render/resources';
import { loadNodeSkia, readNodeFontFile } from './nodeGraphics';
import { formatSystemDate } from './systemDate';

let sharedLoader: ResourceLoader | undefined;
/** The assets of each `loadNodeResources` call in progress. */
const assetsByDocumentId = new Map<string, Map<string, Uint8Array>>();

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
    formatDate: formatSystemDate,
  });
  // The loader caches images by document id, and two calls may pass the same id with different assets.
  const id = randomUUID();
  assetsByDocumentId.set(id, new Map(Object.entries(assets)));
  return sharedLoader.loadResources({ ...document, id }).finally(() => assetsByDocumentId.delete(id));
}
