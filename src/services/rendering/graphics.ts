import type { SkiaApi } from '../../engine/export/raster/skiaApi';
import type { FontFileId } from '../../engine/text/fontFamilies';

/** What the rendering engine needs from its host. */
export interface Graphics {
  loadSkia(): Promise<SkiaApi>;
  readFontFile(id: FontFileId): Promise<Uint8Array>;
}
