import type { SkCanvas } from '@shopify/react-native-skia';
import { memoizeByValue } from '../../boundedCache';
import type { LabelDocument, Stock } from '../../document/schema';
import type { Point } from '../../geometry/box';
import { getDieBox } from '../../geometry/die';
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

function drawCell(
  { document, resources, stock }: PageSettings,
  canvas: SkCanvas,
  origin: Point,
  image: ImageAsset,
): void {
  canvas.save();
  canvas.translate(origin.x, origin.y);
  canvas.clipRect({ x: 0, y: 0, width: stock.labelW, height: stock.labelH }, CLIP_OP_INTERSECT, true);
  canvas.concat(convertToSkiaMatrix(getCellTransform(document.die, stock)));
  drawImage(resources.skia, canvas, image, getDieBox(document.die));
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
      canvas.scale(width / stock.pageW, height / stock.pageH);
      cells.forEach((cell, index) => drawCell(settings, canvas, cell, images[index]));
    });
  };
}
