import { uniteBoxes } from '../../geometry/bounds';
import type { Box } from '../../geometry/box';
import type { DisplayItem } from '../../render/displayList';
import { encodeGraphics, type Graphic } from './graphicCommands';
import { extractRegion } from './monoBitmap';
import { separateNativeBarcodes } from './nativeBarcodes';
import { getPageRegion, rasterizeRegion, type ZplPage } from './zplPage';

/** A part of the static artwork, which the first `labelCount` labels of the run print. */
export interface StaticGraphic {
  graphic: Graphic;
  labelCount: number;
}

/**
 * The dots that do not depend on the record. ZPL fields only add black, so the region of each variable element is left
 * blank here, and every label rasterises that region with its whole stack.
 */
export interface StaticArtwork {
  /** Returns whether the element is a static barcode that was left out, for the printer to draw. */
  isSymbolOmitted(elementId: string): boolean;
  /** Leaves `region` to this and every later label. A region never shrinks. */
  reserveRegion(elementId: string, region: Box, labelIndex: number): void;
  getReservedRegions(): Box[];
  getGraphics(labelCount: number): StaticGraphic[];
}

export function createStaticArtwork(page: ZplPage, staticItems: readonly DisplayItem[]): StaticArtwork {
  const { nativeFields, rasterItems } = separateNativeBarcodes(page, staticItems);
  const bitmap = rasterizeRegion(page, rasterItems, getPageRegion(page));
  const reservedRegions = new Map<string, Box>();
  const extractedGraphics: StaticGraphic[] = [];

  return {
    isSymbolOmitted: (elementId) => nativeFields.has(elementId),
    reserveRegion(elementId, region, labelIndex) {
      const previousRegion = reservedRegions.get(elementId);
      const grownRegion = uniteBoxes(previousRegion ?? null, region);
      if (grownRegion.w === previousRegion?.w && grownRegion.h === previousRegion.h) return;

      reservedRegions.set(elementId, grownRegion);
      const extractedDots = extractRegion(bitmap, grownRegion);
      if (labelIndex === 0) return;
      // The earlier labels did not rasterise these dots, so they become a graphic of those labels alone.
      extractedGraphics.push(...encodeGraphics(extractedDots).map((graphic) => ({ graphic, labelCount: labelIndex })));
    },
    getReservedRegions: () => [...reservedRegions.values()],
    getGraphics: (labelCount) => [
      ...encodeGraphics(bitmap).map((graphic) => ({ graphic, labelCount })),
      ...extractedGraphics,
    ],
  };
}
