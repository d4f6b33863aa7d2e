import type { Box } from '../../geometry/box';
import { getLuma } from '../../render/luminance';
import type { Bitmap } from '../raster/bitmap';

export const DOTS_PER_BYTE = 8;

/** A one-bit image of a box on the page, in dots. `x` and `w` are multiples of `DOTS_PER_BYTE`. */
export interface MonoBitmap extends Box {
  /** Row by row from the top. A set bit is black, and the most significant bit is the leftmost dot. */
  data: Uint8Array;
}

const WHITE_PIXEL = 0xffffffff | 0;
const BLACK_PIXEL = 0xff000000 | 0;
const BAYER_SIDE = 8;
// prettier-ignore
const BAYER_THRESHOLDS = [
   0, 32,  8, 40,  2, 34, 10, 42,
  48, 16, 56, 24, 50, 18, 58, 26,
  12, 44,  4, 36, 14, 46,  6, 38,
  60, 28, 52, 20, 62, 30, 54, 22,
   3, 35, 11, 43,  1, 33,  9, 41,
  51, 19, 59, 27, 49, 17, 57, 25,
  15, 47,  7, 39, 13, 45,  5, 37,
  63, 31, 55, 23, 61, 29, 53, 21,
].map((rank) => 4 * rank + 2);

export function getBytesPerRow(box: Box): number {
  return box.w / DOTS_PER_BYTE;
}

export function createMonoBitmap({ x, y, w, h }: Box): MonoBitmap {
  return { x, y, w, h, data: new Uint8Array((w / DOTS_PER_BYTE) * h) };
}

/**
 * Converts opaque pixels, whose first row is page row `top`, to one bit. An ordered dither leaves black and white
 * unchanged and depends only on the position, so regions that are converted separately join without a seam.
 */
export function ditherPixels({ width, height, data }: Bitmap, top: number): Uint8Array {
  // One read gives a whole pixel, with red in the low byte.
  const pixels = new Int32Array(data.buffer, data.byteOffset, width * height);
  const bits = new Uint8Array(pixels.length / DOTS_PER_BYTE);
  for (let row = 0; row < height; row++) {
    const thresholdOffset = ((top + row) % BAYER_SIDE) * BAYER_SIDE;
    for (let index = row * width, end = index + width; index < end; index++) {
      const pixel = pixels[index];
      if (pixel === WHITE_PIXEL) continue;
      const luma = pixel === BLACK_PIXEL ? 0 : getLuma(pixel & 0xff, (pixel >> 8) & 0xff, (pixel >> 16) & 0xff);
      if (luma < BAYER_THRESHOLDS[thresholdOffset + (index & 7)]) bits[index >> 3] |= 0x80 >> (index & 7);
    }
  }
  return bits;
}

/** Returns a view of row `row` of `region`, which lies inside `bitmap`. */
export function getRegionRow(bitmap: MonoBitmap, region: Box, row: number): Uint8Array {
  const start = ((region.y - bitmap.y + row) * bitmap.w + region.x - bitmap.x) / DOTS_PER_BYTE;
  return bitmap.data.subarray(start, start + getBytesPerRow(region));
}

export function copyRegion(bitmap: MonoBitmap, region: Box): MonoBitmap {
  const copy = createMonoBitmap(region);
  const bytesPerRow = getBytesPerRow(region);
  for (let row = 0; row < region.h; row++) copy.data.set(getRegionRow(bitmap, region, row), row * bytesPerRow);
  return copy;
}

export function clearRegion(bitmap: MonoBitmap, region: Box): void {
  for (let row = 0; row < region.h; row++) getRegionRow(bitmap, region, row).fill(0);
}

/** Returns the byte-aligned bounds of the black dots, or null when there are none. */
export function findInkRegion(bitmap: MonoBitmap): Box | null {
  const { data } = bitmap;
  const bytesPerRow = getBytesPerRow(bitmap);
  let left = bytesPerRow;
  let right = 0;
  let top = bitmap.h;
  let bottom = 0;
  for (let row = 0; row < bitmap.h; row++) {
    const offset = row * bytesPerRow;
    let start = 0;
    let end = bytesPerRow;
    while (start < end && data[offset + start] === 0) start++;
    if (start === end) continue;
    while (data[offset + end - 1] === 0) end--;
    left = Math.min(left, start);
    right = Math.max(right, end);
    top = Math.min(top, row);
    bottom = row + 1;
  }
  if (bottom === 0) return null;
  return { x: bitmap.x + left * DOTS_PER_BYTE, y: bitmap.y + top, w: (right - left) * DOTS_PER_BYTE, h: bottom - top };
}

/** Returns the byte-aligned bounds of the dots that differ between two bitmaps of the same box, or null. */
export function findDifferingRegion(first: MonoBitmap, second: MonoBitmap): Box | null {
  const data = new Uint8Array(first.data.length);
  for (let index = 0, end = data.length; index < end; index++) data[index] = first.data[index] ^ second.data[index];
  return findInkRegion({ ...first, data });
}

/** Splits `region` into horizontal bands of at most `maxByteCount` bytes at one bit per dot. */
export function splitIntoBands(region: Box, maxByteCount: number): Box[] {
  const bandHeight = Math.floor(maxByteCount / getBytesPerRow(region));
  return Array.from({ length: Math.ceil(region.h / bandHeight) }, (_, bandIndex) => ({
    x: region.x,
    y: region.y + bandIndex * bandHeight,
    w: region.w,
    h: Math.min(bandHeight, region.h - bandIndex * bandHeight),
  }));
}
