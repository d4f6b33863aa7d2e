import { deflate } from 'pako';
import { concatenateBytes } from '../../concatenateBytes';
import type { DisplayList } from '../../render/displayList';
import { createPngChunk, PNG_SIGNATURE } from '../raster/pngChunk';
import { getBytesPerRow, getRegionRow, type MonoBitmap } from './monoBitmap';
import { createZplPage, getPageRegion, getProcessItems, rasterizeRegion, type ZplSettings } from './zplPage';

const HEADER_LENGTH = 13;
const BIT_DEPTH = 1;
const INDEXED_COLOR_TYPE = 3;
const WHITE_AND_BLACK_PALETTE = Uint8Array.of(255, 255, 255, 0, 0, 0);

function createHeader(width: number, height: number): Uint8Array {
  const header = new DataView(new ArrayBuffer(HEADER_LENGTH));
  header.setUint32(0, width);
  header.setUint32(4, height);
  header.setUint8(8, BIT_DEPTH);
  header.setUint8(9, INDEXED_COLOR_TYPE);
  return new Uint8Array(header.buffer);
}

/** Each PNG row starts with its filter type, which stays 0 for none. */
function createScanlines(bitmap: MonoBitmap): Uint8Array {
  const scanlineLength = 1 + getBytesPerRow(bitmap);
  const scanlines = new Uint8Array(scanlineLength * bitmap.h);
  for (let row = 0; row < bitmap.h; row++) scanlines.set(getRegionRow(bitmap, bitmap, row), row * scanlineLength + 1);
  return scanlines;
}

/** Returns a one-bit PNG with a pixel for each printer dot. Render `displayList` with `getZplDotPitch(settings.dpi)`. */
export function createZplPreview(settings: ZplSettings, displayList: DisplayList): Uint8Array {
  const page = createZplPage(settings, displayList.die);
  const bitmap = rasterizeRegion(page, getProcessItems(displayList), getPageRegion(page));
  return concatenateBytes([
    PNG_SIGNATURE,
    createPngChunk('IHDR', createHeader(page.width, page.height)),
    createPngChunk('PLTE', WHITE_AND_BLACK_PALETTE),
    createPngChunk('IDAT', deflate(createScanlines(bitmap), { level: 1 })),
    createPngChunk('IEND', new Uint8Array(0)),
  ]);
}
