import { memoizeByIdentity } from '../boundedCache';
import { parseHexColor, type Rgb } from '../color/hexColor';
import { readImagePixels } from '../export/raster/images';
import type { SkiaApi } from '../export/raster/skiaApi';
import { clamp, type Point } from '../geometry/box';
import type { Color, ImageAsset, ImageNode, Paint } from './displayList';

/** Images are sampled at no more than this many pixels a side. */
const MAX_SAMPLED_SIDE = 256;

export const getRgb = memoizeByIdentity((color: Color) => parseHexColor(color.hex));

const getBitmapCache = memoizeByIdentity((skia: SkiaApi) =>
  memoizeByIdentity((image: ImageAsset) =>
    readImagePixels(skia, image, {
      w: Math.min(image.width, MAX_SAMPLED_SIDE),
      h: Math.min(image.height, MAX_SAMPLED_SIDE),
    }),
  ),
);

function mixColors(first: Rgb, second: Rgb, fraction: number): Rgb {
  const mixChannel = (index: number): number => first[index] + (second[index] - first[index]) * fraction;
  return [mixChannel(0), mixChannel(1), mixChannel(2)];
}

function getGradientOffset(paint: Exclude<Paint, { kind: 'solid' }>, { x, y }: Point): number {
  if (paint.kind === 'radial') return Math.hypot(x - paint.center.x, y - paint.center.y) / paint.radius;
  const deltaX = paint.end.x - paint.start.x;
  const deltaY = paint.end.y - paint.start.y;
  return ((x - paint.start.x) * deltaX + (y - paint.start.y) * deltaY) / (deltaX ** 2 + deltaY ** 2);
}

export function samplePaint(paint: Paint, point: Point): Rgb {
  if (paint.kind === 'solid') return getRgb(paint.color);
  const offset = clamp(getGradientOffset(paint, point), 0, 1);
  const endIndex = paint.stops.findIndex((stop) => stop.offset >= offset);
  if (endIndex <= 0) return getRgb(paint.stops[0].color);
  const start = paint.stops[endIndex - 1];
  const end = paint.stops[endIndex];
  return mixColors(getRgb(start.color), getRgb(end.color), (offset - start.offset) / (end.offset - start.offset));
}

/** Returns the pixel of `node` at `point`, composited over `backdrop`. */
export function sampleImage(skia: SkiaApi, { image, box }: ImageNode, point: Point, backdrop: Rgb): Rgb {
  const { width, height, data } = getBitmapCache(skia)(image);
  const column = clamp(Math.floor(((point.x - box.x) / box.w) * width), 0, width - 1);
  const row = clamp(Math.floor(((point.y - box.y) / box.h) * height), 0, height - 1);
  const index = 4 * (row * width + column);
  return mixColors(backdrop, [data[index], data[index + 1], data[index + 2]], data[index + 3] / 255);
}
