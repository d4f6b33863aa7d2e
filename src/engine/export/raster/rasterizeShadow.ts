import { expandBox, type Box, type Size } from '../../geometry/box';
import { createScale, createTranslation, multiplyMatrices } from '../../geometry/matrix';
import { MILLIMETERS_PER_INCH } from '../../geometry/units';
import { LIMITS } from '../../limits';
import type { DisplayNode, ImageAsset } from '../../render/displayList';
import { withDisposal } from './disposal';
import { drawNodes } from './drawNodes';
import type { SkiaApi } from './skiaApi';
import { drawToImage } from './surface';

/** As in CSS, the blur length is twice the standard deviation (sigma) of the Gaussian. */
const SIGMA_PER_BLUR = 0.5;
/** Beyond three sigmas, the alpha rounds to zero. */
const MARGIN_PER_SIGMA = 3;
/** With this many samples, the enlarged gradient looks smooth at any output resolution. */
const PIXELS_PER_SIGMA = 5;
const MAX_PIXELS_PER_MILLIMETER = 600 / MILLIMETERS_PER_INCH;
const MAX_PIXEL_COUNT = 1_000_000;

interface ShadowStyle {
  /** Millimetres. */
  blur: number;
  /** `#rrggbb` or `#rrggbbaa`. */
  color: string;
}

function getPixelsPerMillimeter({ w, h }: Size, sigma: number): number {
  return Math.min(
    PIXELS_PER_SIGMA / sigma,
    MAX_PIXELS_PER_MILLIMETER,
    Math.sqrt(MAX_PIXEL_COUNT / (w * h)),
    LIMITS.imageSidePixels / Math.max(w, h),
  );
}

/** Draws the blurred silhouette of `nodes`, without an offset. `bounds` and `box` are in node coordinates. */
export function rasterizeShadow(
  skia: SkiaApi,
  nodes: readonly DisplayNode[],
  bounds: Box,
  { blur, color }: ShadowStyle,
): { image: ImageAsset; box: Box } {
  const sigma = blur * SIGMA_PER_BLUR;
  const area = expandBox(bounds, sigma * MARGIN_PER_SIGMA);
  const scale = getPixelsPerMillimeter(area, sigma);
  const width = Math.max(1, Math.round(area.w * scale));
  const height = Math.max(1, Math.round(area.h * scale));

  const image = drawToImage(skia, { format: 'png', width, height }, (canvas) => {
    withDisposal(skia.Paint(), (paint) => {
      const filter = skia.ImageFilter.MakeDropShadowOnly(0, 0, sigma * scale, sigma * scale, skia.Color(color));
      withDisposal(filter, () => paint.setImageFilter(filter));
      canvas.saveLayer(paint);
    });
    drawNodes(
      { skia, canvas, antiAlias: true },
      nodes,
      multiplyMatrices(createScale(scale), createTranslation(-area.x, -area.y)),
    );
    canvas.restore();
  });
  return { image, box: { x: area.x, y: area.y, w: width / scale, h: height / scale } };
}
