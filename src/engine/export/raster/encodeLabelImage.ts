import type { SkCanvas } from '@shopify/react-native-skia';
import type { Die } from '../../document/schema';
import { createDiePath, getDieBox } from '../../geometry/die';
import { createScale, createTranslation, multiplyMatrices } from '../../geometry/matrix';
import { createRectanglePath, transformPath, type Path } from '../../geometry/path';
import { MILLIMETERS_PER_INCH } from '../../geometry/units';
import type { DisplayList, ImageAsset } from '../../render/displayList';
import type { PixelSize } from './bitmap';
import { withDisposal } from './disposal';
import { addResolution } from './imageResolution';
import { drawItems } from './rasterize';
import { getRasterSize } from './rasterSize';
import type { SkiaApi } from './skiaApi';
import { BLEND_MODE_SOURCE, FILL_TYPE_EVEN_ODD } from './skiaEnums';
import { createSkiaPath } from './skiaGeometry';
import { drawToImage } from './surface';

const PAPER_COLOR = '#ffffff';
const EXTERIOR_COLORS: Record<ImageAsset['format'], string> = { png: '#00000000', jpeg: PAPER_COLOR };

interface LabelImageOptions {
  format: ImageAsset['format'];
  dpi: number;
  includeBleed?: boolean;
  /** Shows spot items as their tints. Otherwise the image holds process art only. */
  includeSpotLayers?: boolean;
}

/**
 * Returns the area outside the die as an even-odd path in pixels. The die is stretched by under half a pixel to fill
 * the image, so that a straight edge leaves no translucent row.
 */
function createExteriorPath(die: Die, bleed: number, { width, height }: PixelSize): Path {
  const { x, y, w, h } = getDieBox(die, bleed);
  const transform = multiplyMatrices(createScale(width / w, height / h), createTranslation(-x, -y));
  const imagePath = createRectanglePath({ x: 0, y: 0, w: width, h: height });
  return [...imagePath, ...transformPath(transform, createDiePath(die, bleed))];
}

/** Unlike a clip, which antialiases paper and artwork separately, this leaves no white fringe on the edge. */
function replacePixels(skia: SkiaApi, canvas: SkCanvas, area: Path, color: string): void {
  withDisposal(skia.Paint(), (paint) => {
    paint.setColor(skia.Color(color));
    paint.setBlendMode(BLEND_MODE_SOURCE);
    withDisposal(createSkiaPath(skia, area, FILL_TYPE_EVEN_ODD), (path) => canvas.drawPath(path, paint));
  });
}

/** Returns a PNG or JPEG file of the label. Throws a RangeError when `getRasterSize` exceeds the raster pixel limit. */
export function encodeLabelImage(skia: SkiaApi, { die, items }: DisplayList, options: LabelImageOptions): Uint8Array {
  const { format, dpi, includeBleed = false, includeSpotLayers = false } = options;
  const size = getRasterSize(die, dpi, includeBleed);
  const bleed = includeBleed ? die.bleed : 0;
  const scale = dpi / MILLIMETERS_PER_INCH;
  // Barcodes are aligned to a dot grid that starts at the die's origin, so that origin must be a whole pixel.
  const originOffset = Math.round(bleed * scale);
  const transform = multiplyMatrices(createTranslation(originOffset, originOffset), createScale(scale));
  const visibleItems = items.filter((item) => includeSpotLayers || item.spotLayer === null);

  const image = drawToImage(skia, { format, ...size }, (canvas) => {
    drawItems(skia, canvas, visibleItems, { ...size, transform, background: PAPER_COLOR });
    replacePixels(skia, canvas, createExteriorPath(die, bleed, size), EXTERIOR_COLORS[format]);
  });
  return addResolution(image, dpi);
}
