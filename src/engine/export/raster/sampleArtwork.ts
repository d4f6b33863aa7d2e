import type { Rgb } from '../../color/hexColor';
import type { Box } from '../../geometry/box';
import { createScale, createTranslation, multiplyMatrices, type Matrix } from '../../geometry/matrix';
import type { DisplayItem } from '../../render/displayList';
import { getLuminance } from '../../render/luminance';
import type { PixelSize } from './bitmap';
import { rasterizeItems } from './rasterize';
import type { SkiaApi } from './skiaApi';

const BACKDROP_SIDE_COUNT = 5;

/** Maps `area` of the label onto the whole bitmap. */
export function createAreaTransform(area: Box, { width, height }: PixelSize): Matrix {
  return multiplyMatrices(createScale(width / area.w, height / area.h), createTranslation(-area.x, -area.y));
}

/** Divides `area` into `sideCount` × `sideCount` cells, and returns their colours on white paper, row by row. */
export function sampleArtwork(skia: SkiaApi, items: readonly DisplayItem[], area: Box, sideCount: number): Rgb[] {
  const size = { width: sideCount, height: sideCount };
  const transform = createAreaTransform(area, size);
  const { data } = rasterizeItems(skia, items, { ...size, transform, background: '#ffffff' });
  return Array.from({ length: sideCount ** 2 }, (_, index) => [
    data[4 * index],
    data[4 * index + 1],
    data[4 * index + 2],
  ]);
}

/** Returns the colour of median luminance in `area`, which thin lines and lettering do not change. */
export function sampleBackdropColor(skia: SkiaApi, items: readonly DisplayItem[], area: Box): Rgb {
  const colors = sampleArtwork(skia, items, area, BACKDROP_SIDE_COUNT);
  return colors.sort((first, second) => getLuminance(first) - getLuminance(second))[Math.floor(colors.length / 2)];
}
