import jpeg from 'jpeg-js';
import pixelmatch from 'pixelmatch';
import { PNG } from 'pngjs';
import type { Bitmap } from '../../src/engine/export/raster/bitmap';
import type { Box } from '../../src/engine/geometry/box';

const CHANNEL_COUNT = 4;
const PNG_FIRST_BYTE = 0x89;
const MID_LEVEL = 128;

/** Decodes a PNG or JPEG file without Skia. */
export function decodeBitmap(bytes: Uint8Array): Bitmap {
  const file = Buffer.from(bytes);
  const { width, height, data } = bytes[0] === PNG_FIRST_BYTE ? PNG.sync.read(file) : jpeg.decode(file);
  return { width, height, data: new Uint8Array(data) };
}

export function encodePng({ width, height, data }: Bitmap): Uint8Array {
  const png = new PNG({ width, height });
  png.data.set(data);
  return new Uint8Array(PNG.sync.write(png));
}

export function encodeJpeg(bitmap: Bitmap): Uint8Array {
  return new Uint8Array(jpeg.encode(bitmap, 95).data);
}

/** `getColor` returns `[red, green, blue, alpha]`, each from 0 to 255. */
export function buildBitmap(width: number, height: number, getColor: (x: number, y: number) => number[]): Bitmap {
  const data = new Uint8Array(width * height * CHANNEL_COUNT);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) data.set(getColor(x, y), (y * width + x) * CHANNEL_COUNT);
  }
  return { width, height, data };
}

/** Returns `[red, green, blue, alpha]` of the pixel that contains the point `x`, `y`. */
export function getPixel({ width, data }: Bitmap, x: number, y: number): number[] {
  const offset = (Math.floor(y) * width + Math.floor(x)) * CHANNEL_COUNT;
  return [...data.subarray(offset, offset + CHANNEL_COUNT)];
}

/** Returns the bounds, in pixels, of all mostly opaque pixels with a channel below 50%, or null when there are none. */
export function getInkBounds({ width, height, data }: Bitmap): Box | null {
  let [left, top, right, bottom] = [width, height, -1, -1];
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const offset = (y * width + x) * CHANNEL_COUNT;
      const isDark = data[offset] < MID_LEVEL || data[offset + 1] < MID_LEVEL || data[offset + 2] < MID_LEVEL;
      if (!isDark || data[offset + 3] < MID_LEVEL) continue;
      if (x < left) left = x;
      if (x > right) right = x;
      if (y < top) top = y;
      bottom = y;
    }
  }
  return right < 0 ? null : { x: left, y: top, w: right - left + 1, h: bottom - top + 1 };
}

/** Returns the fraction of pixels that differ visibly on white paper. Antialiasing differences are not counted. */
export function getDifferenceRatio(first: Bitmap, second: Bitmap): number {
  const { width, height } = first;
  if (width !== second.width || height !== second.height) {
    throw new Error(`Bitmap sizes differ: ${width} × ${height} and ${second.width} × ${second.height}`);
  }
  return pixelmatch(first.data, second.data, null, width, height) / (width * height);
}
