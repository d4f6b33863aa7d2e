import type { SkCanvas } from '@shopify/react-native-skia';
import { doBoxesOverlap } from '../../geometry/box';
import { multiplyMatrices, transformBounds, type Matrix } from '../../geometry/matrix';
import { transformPath, type Path } from '../../geometry/path';
import type { DisplayItem } from '../../render/displayList';
import type { Bitmap, PixelSize } from './bitmap';
import { withDisposal } from './disposal';
import { drawNodes, type DrawContext } from './drawNodes';
import { getItemOpacity } from './itemOpacity';
import type { SkiaApi } from './skiaApi';
import { CLIP_OP_INTERSECT, FILL_TYPE_EVEN_ODD } from './skiaEnums';
import { createSkiaPath } from './skiaGeometry';
import { drawToBitmap } from './surface';

interface RasterOptions extends PixelSize {
  /** Maps label millimetres to pixels. */
  transform: Matrix;
  /** `#rrggbb` behind the whole bitmap, or null for transparency. */
  background: string | null;
  /** Limits the items, but not the background. In label millimetres, with the even-odd rule. */
  clip?: Path;
  /** Defaults to true. */
  antiAlias?: boolean;
}

function drawItem(context: DrawContext, item: DisplayItem, transform: Matrix): void {
  const { skia, canvas } = context;
  const opacity = getItemOpacity(item);
  if (opacity < 1) {
    withDisposal(skia.Paint(), (paint) => {
      paint.setAlphaf(opacity);
      canvas.saveLayer(paint);
    });
  }
  drawNodes(context, item.nodes, multiplyMatrices(transform, item.transform));
  if (opacity < 1) canvas.restore();
}

export function drawItems(
  skia: SkiaApi,
  canvas: SkCanvas,
  items: readonly DisplayItem[],
  options: RasterOptions,
): void {
  const { transform, width, height, background, clip, antiAlias = true } = options;
  if (background) canvas.clear(skia.Color(background));
  if (clip) {
    withDisposal(createSkiaPath(skia, transformPath(transform, clip), FILL_TYPE_EVEN_ODD), (path) =>
      canvas.clipPath(path, CLIP_OP_INTERSECT, antiAlias),
    );
  }
  const viewport = { x: 0, y: 0, w: width, h: height };
  for (const item of items) {
    if (doBoxesOverlap(transformBounds(transform, item.bounds), viewport)) {
      drawItem({ skia, canvas, antiAlias }, item, transform);
    }
  }
}

export function rasterizeItems(skia: SkiaApi, items: readonly DisplayItem[], options: RasterOptions): Bitmap {
  return drawToBitmap(skia, options, (canvas) => drawItems(skia, canvas, items, options));
}
