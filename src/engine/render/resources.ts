import { memoizeByValue } from '../boundedCache';
import { getAssetPaths } from '../document/assetPaths';
import type { LabelDocument } from '../document/schema';
import { decodeImageAsset } from '../export/raster/images';
import type { SkiaApi } from '../export/raster/skiaApi';
import type { FontFileId } from '../text/fontFamilies';
import type { FontLibrary } from '../text/fontLibrary';
import { parseFontFace } from '../text/parseFontFace';
import type { ImageAsset } from './displayList';
import { findMissingFontFiles } from './requiredFonts';

export interface ResourceSources {
  skia: SkiaApi;
  readFontFile(id: FontFileId): Promise<Uint8Array>;
  /** Resolves to null when the file does not exist. */
  readAsset(documentId: string, assetPath: string): Promise<Uint8Array | null>;
  /** The format of `{{date}}`, which may need a fallback font, as `2027年3月4日` does. */
  formatDate(date: Date): string;
}

/** By `assetPath`; null for a file that is missing, unreadable or damaged. */
type ImageMap = ReadonlyMap<string, ImageAsset | null>;

/** Everything that `renderLabel` needs to render any record of one document synchronously. */
export interface RenderResources {
  skia: SkiaApi;
  fonts: FontLibrary;
  images: ImageMap;
}

export interface ResourceLoader {
  /** Returns null while `document` needs a file that was not read yet. */
  getLoadedResources(document: LabelDocument): RenderResources | null;
  /** Rejects when a font cannot be read. Each call looks again for the images that were missing. */
  loadResources(document: LabelDocument): Promise<RenderResources>;
}

/** Fonts are shared and stay loaded. Images are kept for this many documents. */
const MAX_CACHED_DOCUMENT_COUNT = 8;
const NO_IMAGES: ImageMap = new Map();

export function createResourceLoader(sources: ResourceSources): ResourceLoader {
  const { skia } = sources;
  let fonts: FontLibrary = new Map();
  let lastResources: RenderResources = { skia, fonts, images: NO_IMAGES };
  const fontReads = new Map<FontFileId, Promise<void>>();
  const getImageCache = memoizeByValue(MAX_CACHED_DOCUMENT_COUNT, (_documentId: string) => ({ images: NO_IMAGES }));

  function getDateSample(): string {
    return Array.from({ length: 12 }, (_, monthIndex) => sources.formatDate(new Date(2000, monthIndex, 1))).join(' ');
  }

  /** Keeps the object's identity across edits that need no other file. */
  function getResources(images: ImageMap): RenderResources {
    if (lastResources.fonts !== fonts || lastResources.images !== images) lastResources = { skia, fonts, images };
    return lastResources;
  }

  async function readFont(file: FontFileId): Promise<void> {
    const face = parseFontFace(await sources.readFontFile(file));
    fonts = new Map(fonts).set(file, face);
  }

  function loadFont(file: FontFileId): Promise<void> {
    const read = fontReads.get(file) ?? readFont(file).finally(() => fontReads.delete(file));
    fontReads.set(file, read);
    return read;
  }

  async function loadFonts(document: LabelDocument): Promise<void> {
    const files = findMissingFontFiles(document, fonts, getDateSample);
    if (files.length === 0) return;
    await Promise.all(files.map(loadFont));
    await loadFonts(document);
  }

  async function readImage(documentId: string, assetPath: string): Promise<ImageAsset | null> {
    const bytes = await sources.readAsset(documentId, assetPath).catch(() => null);
    return bytes && decodeImageAsset(skia, bytes);
  }

  async function loadImages(document: LabelDocument): Promise<ImageMap> {
    const assetPaths = getAssetPaths(document);
    if (assetPaths.length === 0) return NO_IMAGES;
    const cachedImages = getImageCache(document.id).images;
    const images = new Map<string, ImageAsset | null>();
    for (const path of assetPaths) images.set(path, cachedImages.get(path) ?? (await readImage(document.id, path)));
    // A load that finished meanwhile may be that of a newer version, whose images must stay loaded.
    const cache = getImageCache(document.id);
    cache.images = cache.images === cachedImages ? images : new Map([...cache.images, ...images]);
    return images;
  }

  return {
    getLoadedResources(document) {
      const assetPaths = getAssetPaths(document);
      const images = assetPaths.length === 0 ? NO_IMAGES : getImageCache(document.id).images;
      const isLoaded =
        assetPaths.every((path) => images.has(path)) &&
        findMissingFontFiles(document, fonts, getDateSample).length === 0;
      return isLoaded ? getResources(images) : null;
    },
    async loadResources(document) {
      const [images] = await Promise.all([loadImages(document), loadFonts(document)]);
      return getResources(images);
    },
  };
}
