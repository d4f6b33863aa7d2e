import type { SkCanvas } from '@shopify/react-native-skia';
import { memoizeByValue } from '../../boundedCache';
import type { LabelDocument, Stock } from '../../document/schema';
import type { Point } from '../../geometry/box';
import { MILLIMETERS_PER_INCH } from '../../geometry/units';
import type { RecordSet } from '../../merge/records';
import type { ImageAsset } from '../../render/displayList';
import { renderLabel } from '../../render/renderLabel';
import type { RenderResources } from '../../render/resources';
import { runInSlices } from '../../timeSlices';
import { getCellCount, getCellTransform } from '../imposition';
import type { LabelCell } from '../runLayout';
import { encodeLabelImage } from './encodeLabelImage';
import { drawImage } from './images';
import { getRasterSize } from './rasterSize';
import { CLIP_OP_INTERSECT } from './skiaEnums';
import { convertToSkiaMatrix } from './skiaGeometry';
import { drawToImage } from './surface';

/** Bounds the raster of a design that is much larger than its cell. */
const MAX_LABEL_SIDE_PIXELS = 1600;
const CACHED_PAGE_COUNT = 4;

interface PageSettings {
  document: LabelDocument;
  records: RecordSet;
  resources: RenderResources;
  stock: Stock;
  pixelsPerMillimeter: number;
  /** `#rrggbb` of the page around the labels. */
  background: string;
}

/** Resolves to a JPEG of the page with each label cut to its die, or rejects with an AbortError. */
export type PageRasterizer = (cells: readonly LabelCell[], signal: AbortSignal) => Promise<ImageAsset>;

function createLabelImage(settings: PageSettings, recordIndex: number): ImageAsset {
  const { document, records, resources, pixelsPerMillimeter } = settings;
  const { die } = document;
  const dpi = Math.min(pixelsPerMillimeter, MAX_LABEL_SIDE_PIXELS / Math.max(die.w, die.h)) * MILLIMETERS_PER_INCH;
  const { displayList } = renderLabel(document, records.getRecord(recordIndex), resources);
  const bytes = encodeLabelImage(resources.skia, displayList, { format: 'png', dpi });
  return { format: 'png', bytes, ...getRasterSize(die, dpi, false) };
}

/** Aligns `image` with whole pixels, because a copy is sharper and much faster than resampling. */
function drawCell(settings: PageSettings, canvas: SkCanvas, origin: Point, image: ImageAsset): void {
  const { document, resources, stock, pixelsPerMillimeter: scale } = settings;
  const [a, b, c, d, offsetX, offsetY] = getCellTransform(document.die, stock);
  const [x, y] = [origin.x + offsetX, origin.y + offsetY].map((length) => Math.round(length * scale));
  const cellRect = {
    x: origin.x * scale,
    y: origin.y * scale,
    width: stock.labelW * scale,
    height: stock.labelH * scale,
  };
  const { width, height } = getRasterSize(document.die, scale * MILLIMETERS_PER_INCH, false);
  canvas.save();
  canvas.clipRect(cellRect, CLIP_OP_INTERSECT, false);
  canvas.concat(convertToSkiaMatrix([a, b, c, d, x, y]));
  drawImage(resources.skia, canvas, image, { x: 0, y: 0, w: width, h: height });
  canvas.restore();
}

/** Each record is rasterised once, in time slices, so copies and a new start position only compose the page again. */
export function createPageRasterizer(settings: PageSettings): PageRasterizer {
  const { stock, pixelsPerMillimeter, background } = settings;
  const { skia } = settings.resources;
  const [width, height] = [stock.pageW, stock.pageH].map((length) => Math.ceil(length * pixelsPerMillimeter));
  const getLabelImage = memoizeByValue(CACHED_PAGE_COUNT * getCellCount(stock), (recordIndex: number) =>
    createLabelImage(settings, recordIndex),
  );

  return async (cells, signal) => {
    const images: ImageAsset[] = [];
    await runInSlices(cells.length, (index) => images.push(getLabelImage(cells[index].recordIndex)), { signal });
    return drawToImage(skia, { format: 'jpeg', width, height }, (canvas) => {
      canvas.clear(skia.Color(background));
      cells.forEach((cell, index) => drawCell(settings, canvas, cell, images[index]));
    });
  };
}
