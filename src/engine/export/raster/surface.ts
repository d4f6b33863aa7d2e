import type { SkCanvas, SkSurface } from '@shopify/react-native-skia';
import type { ImageAsset } from '../../render/displayList';
import { LIMITS } from '../../limits';
import type { Bitmap, PixelSize } from './bitmap';
import { withDisposal } from './disposal';
import type { SkiaApi } from './skiaApi';
import { ALPHA_TYPE_UNPREMULTIPLIED, COLOR_TYPE_RGBA, IMAGE_FORMATS } from './skiaEnums';

/** High enough that no ringing is visible around text and bars. PNG encoding ignores it. */
const JPEG_QUALITY = 95;

type DrawCallback = (canvas: SkCanvas) => void;

/** Creates a transparent surface in CPU memory, which needs no GPU context. */
function createSurface(skia: SkiaApi, { width, height }: PixelSize): SkSurface {
  if (!(width >= 1 && height >= 1 && width * height <= LIMITS.rasterPixelCount)) {
    throw new RangeError(`A surface must have 1 to ${LIMITS.rasterPixelCount} pixels, got ${width} × ${height}`);
  }
  const surface = skia.Surface.Make(width, height);
  if (!surface) throw new Error(`Could not allocate a surface of ${width} × ${height} pixels`);
  return surface;
}

export function drawToBitmap(skia: SkiaApi, { width, height }: PixelSize, draw: DrawCallback): Bitmap {
  return withDisposal(createSurface(skia, { width, height }), (surface) => {
    const canvas = surface.getCanvas();
    draw(canvas);
    // Read from the canvas: the native `SkImage.readPixels` creates a GPU context even for a CPU image.
    const data = canvas.readPixels(0, 0, {
      width,
      height,
      colorType: COLOR_TYPE_RGBA,
      alphaType: ALPHA_TYPE_UNPREMULTIPLIED,
    });
    if (!data) throw new Error(`Could not read a surface of ${width} × ${height} pixels`);
    return { width, height, data: new Uint8Array(data.buffer) };
  });
}

export function drawToImage(
  skia: SkiaApi,
  { format, width, height }: Omit<ImageAsset, 'bytes'>,
  draw: DrawCallback,
): ImageAsset {
  return withDisposal(createSurface(skia, { width, height }), (surface) => {
    draw(surface.getCanvas());
    const bytes = withDisposal(surface.makeImageSnapshot(), (image) =>
      image.encodeToBytes(IMAGE_FORMATS[format], JPEG_QUALITY),
    );
    // The native call returns null on failure, although its type does not say so.
    if (!bytes) throw new Error(`Could not encode ${width} × ${height} pixels as ${format}`);
    return { format, bytes, width, height };
  });
}
