import type { SkCanvas, SkData, SkImage, SkPaint } from '@shopify/react-native-skia';
import type { Box, Size } from '../../geometry/box';
import { LIMITS } from '../../limits';
import type { ImageAsset } from '../../render/displayList';
import type { Bitmap, PixelSize } from './bitmap';
import { memoizeSkiaObjects, withDisposal } from './disposal';
import { detectImageFormat } from './imageFormat';
import type { SkiaApi } from './skiaApi';
import { FILTER_MODE_LINEAR, MIPMAP_MODE_LINEAR } from './skiaEnums';
import { drawToBitmap } from './surface';

/** Two 12-megapixel photos with their shadows: about 100 MB. */
const MAX_CACHED_PIXEL_COUNT = 26_000_000;

function createSkiaData(skia: SkiaApi, bytes: Uint8Array): SkData {
  // The native `fromBytes` reads the whole underlying buffer and ignores the offset and length of a view.
  return skia.Data.fromBytes(bytes.length === bytes.buffer.byteLength ? bytes : new Uint8Array(bytes));
}

/** Reads the header only, so a file that declares a huge size allocates nothing. */
function readImageSize(skia: SkiaApi, bytes: Uint8Array): PixelSize | null {
  const lazyImage = withDisposal(createSkiaData(skia, bytes), (data) => skia.Image.MakeImageFromEncoded(data));
  return lazyImage && withDisposal(lazyImage, (image) => ({ width: image.width(), height: image.height() }));
}

/**
 * `MakeImageFromEncoded` accepts truncated data, and decodes a large photo again on every draw.
 * The animation decoder handles still images too, decodes once, and returns null on an error.
 */
function decodeImage(skia: SkiaApi, { bytes }: ImageAsset): SkImage | null {
  const decoder = withDisposal(createSkiaData(skia, bytes), (data) =>
    skia.AnimatedImage.MakeAnimatedImageFromEncoded(data),
  );
  return decoder && withDisposal(decoder, () => decoder.getCurrentFrame());
}

const getDecodedImage = memoizeSkiaObjects({
  create: decodeImage,
  getCost: (image) => image.width * image.height,
  maxTotalCost: MAX_CACHED_PIXEL_COUNT,
});

/** Returns null unless `bytes` is a PNG or JPEG file that decodes completely, within the raster pixel limit. */
export function decodeImageAsset(skia: SkiaApi, bytes: Uint8Array): ImageAsset | null {
  const format = detectImageFormat(bytes);
  if (!format) return null;
  const size = readImageSize(skia, bytes);
  if (!size || size.width * size.height > LIMITS.rasterPixelCount) return null;
  const image = { format, bytes, ...size };
  return getDecodedImage(skia, image) ? image : null;
}

/** Stretches `image` over `box`. Mipmaps average every source pixel, so a reduced photo shows no moiré. */
export function drawImage(
  skia: SkiaApi,
  canvas: SkCanvas,
  image: ImageAsset,
  box: Box,
  paint: SkPaint | null = null,
): void {
  const decodedImage = getDecodedImage(skia, image);
  if (!decodedImage) throw new Error(`Could not decode a ${image.format} of ${image.width} × ${image.height} pixels`);
  // `drawImageRectOptions` would need no transform, but its strict source constraint turns mipmaps off.
  canvas.save();
  canvas.translate(box.x, box.y);
  canvas.scale(box.w / image.width, box.h / image.height);
  canvas.drawImageOptions(decodedImage, 0, 0, FILTER_MODE_LINEAR, MIPMAP_MODE_LINEAR, paint);
  canvas.restore();
}

/** Returns the pixels of `image`, resampled to `size` in whole pixels. */
export function readImagePixels(
  skia: SkiaApi,
  image: ImageAsset,
  { w, h }: Size = { w: image.width, h: image.height },
): Bitmap {
  return drawToBitmap(skia, { width: w, height: h }, (canvas) => drawImage(skia, canvas, image, { x: 0, y: 0, w, h }));
}
