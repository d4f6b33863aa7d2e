import { memoizeByIdentity } from '../../boundedCache';
import type { Die, Stock } from '../../document/schema';
import { expandBox, type Box } from '../../geometry/box';
import { createDieOutline } from '../../geometry/die';
import { createScale, createTranslation, multiplyMatrices, transformBounds, type Matrix } from '../../geometry/matrix';
import type { Path } from '../../geometry/path';
import type { DisplayItem, DisplayList } from '../../render/displayList';
import { getCellTransform } from '../imposition';
import { rasterizeItems } from '../raster/rasterize';
import type { SkiaApi } from '../raster/skiaApi';
import { getZplDotPitch, type ZplDpi } from './dotPitch';
import {
  createMonoBitmap,
  ditherPixels,
  DOTS_PER_BYTE,
  getBytesPerRow,
  splitIntoBands,
  type MonoBitmap,
} from './monoBitmap';
import { convertToMonochrome } from './monochromeItem';

export interface ZplSettings {
  skia: SkiaApi;
  dpi: ZplDpi;
  stock: Stock;
}

/** One label of the stock as the printer feeds it. `width` and `height` are in dots. */
export interface ZplPage {
  skia: SkiaApi;
  dotPitch: number;
  width: number;
  height: number;
  /** Maps label millimetres to dots. */
  transform: Matrix;
  /** The bleed outline, in label millimetres. */
  clip: Path;
  getMonochromeItem(item: DisplayItem): DisplayItem;
}

/** Keeps a Skia surface at 4 MB, however large the label is. */
const MAX_BAND_BYTE_COUNT = 131_072;

export function createZplPage({ skia, dpi, stock }: ZplSettings, die: Die): ZplPage {
  const dotPitch = getZplDotPitch(dpi);
  const [a, b, c, d, e, f] = multiplyMatrices(createScale(1 / dotPitch), getCellTransform(die, stock));
  return {
    skia,
    dotPitch,
    width: Math.round(stock.labelW / dotPitch),
    height: Math.round(stock.labelH / dotPitch),
    // A translation by whole dots keeps the bars on the grid that the renderer aligned them to.
    transform: [a, b, c, d, Math.round(e), Math.round(f)],
    clip: createDieOutline(die, die.bleed),
    getMonochromeItem: memoizeByIdentity((item: DisplayItem) => convertToMonochrome(item, dotPitch)),
  };
}

export function getProcessItems(displayList: DisplayList): DisplayItem[] {
  return displayList.items.filter((item) => item.spotLayer === null);
}

function roundUpToByte(dotCount: number): number {
  return Math.ceil(dotCount / DOTS_PER_BYTE) * DOTS_PER_BYTE;
}

export function getPageRegion(page: ZplPage): Box {
  return { x: 0, y: 0, w: roundUpToByte(page.width), h: page.height };
}

/** Returns the byte-aligned box of the dots that `bounds`, in label millimetres, touches; null when it is off the page. */
export function getDotRegion(page: ZplPage, bounds: Box): Box | null {
  // One more dot covers a stroke that `convertToMonochrome` widened.
  const box = expandBox(transformBounds(page.transform, bounds), 1);
  const x = Math.max(0, Math.floor(box.x / DOTS_PER_BYTE) * DOTS_PER_BYTE);
  const y = Math.max(0, Math.floor(box.y));
  const w = roundUpToByte(Math.min(page.width, box.x + box.w)) - x;
  const h = Math.ceil(Math.min(page.height, box.y + box.h)) - y;
  return w > 0 && h > 0 ? { x, y, w, h } : null;
}

/** Clears the dots that byte alignment adds beyond the right edge of the page. */
function clearPadding(page: ZplPage, bitmap: MonoBitmap): void {
  const paddingDotCount = bitmap.x + bitmap.w - page.width;
  if (paddingDotCount <= 0) return;
  for (let row = 1; row <= bitmap.h; row++) bitmap.data[row * getBytesPerRow(bitmap) - 1] &= 0xff << paddingDotCount;
}

/** Returns what `items` print inside `region`. Without anti-aliasing, a dot takes the colour at its centre. */
export function rasterizeRegion(page: ZplPage, items: readonly DisplayItem[], region: Box): MonoBitmap {
  const bitmap = createMonoBitmap(region);
  const monochromeItems = items.map(page.getMonochromeItem);
  for (const band of splitIntoBands(region, MAX_BAND_BYTE_COUNT)) {
    const pixels = rasterizeItems(page.skia, monochromeItems, {
      transform: multiplyMatrices(createTranslation(-band.x, -band.y), page.transform),
      width: band.w,
      height: band.h,
      background: '#ffffff',
      clip: page.clip,
      antiAlias: false,
    });
    bitmap.data.set(ditherPixels(pixels, band.y), (band.y - region.y) * getBytesPerRow(region));
  }
  clearPadding(page, bitmap);
  return bitmap;
}
