import type { LabelDocument } from '../../engine/document/schema';
import { encodeLabelImage } from '../../engine/export/raster/encodeLabelImage';
import { MILLIMETERS_PER_INCH } from '../../engine/geometry/units';
import { createRecordSet } from '../../engine/merge/records';
import { renderLabel } from '../../engine/render/renderLabel';
import { createResourceLoader, type ResourceLoader, type ResourceSources } from '../../engine/render/resources';

const THUMBNAIL_SIDE_PIXELS = 480;

export interface LabelRenderer extends ResourceLoader {
  /** Returns a PNG of the first record. */
  createThumbnail(document: LabelDocument): Promise<Uint8Array>;
}

/** This module evaluates the font and barcode libraries, so launch code reaches it through `AppRuntime.loadRenderer`. */
export function createLabelRenderer(sources: ResourceSources): LabelRenderer {
  const resourceLoader = createResourceLoader(sources);
  return {
    ...resourceLoader,
    async createThumbnail(document) {
      const dates = { outputDate: new Date(), formatDate: sources.formatDate };
      const record = createRecordSet(document.dataSource, dates).getRecord(0);
      const { displayList } = renderLabel(document, record, await resourceLoader.loadResources(document));
      const dpi = (THUMBNAIL_SIDE_PIXELS * MILLIMETERS_PER_INCH) / Math.max(document.die.w, document.die.h);
      return encodeLabelImage(sources.skia, displayList, { format: 'png', dpi, includeSpotLayers: true });
    },
  };
}
