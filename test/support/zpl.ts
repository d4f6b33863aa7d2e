import { zplToBase64MultipleAsync } from 'zpl-renderer-js';
import { getDocumentStock } from '../../src/catalog/stocks';
import type { Bitmap } from '../../src/engine/export/raster/bitmap';
import { getZplDotPitch } from '../../src/engine/export/zpl/dotPitch';
import { createZplPreview } from '../../src/engine/export/zpl/zplPreview';
import { decodeBitmap } from './bitmaps';
import { exportTestFile } from './export';
import { renderDocument } from './render';

/** Every position in the output is in dots, so one density draws both resolutions. */
const DOTS_PER_MILLIMETER = 8;

export async function exportZpl(document, options = {}, request = {}): Promise<string> {
  return Buffer.from(await exportTestFile(document, { format: 'zpl', ...options }, request)).toString();
}

/** Draws each label of `zpl` with zpl-renderer-js, at one pixel per dot. */
export async function renderZpl(zpl: string): Promise<Bitmap[]> {
  const [, width, height] = /\^PW(\d+)\^LL(\d+)/.exec(zpl).map((dotCount) => Number(dotCount) / DOTS_PER_MILLIMETER);
  const labels = await zplToBase64MultipleAsync(zpl, width, height, DOTS_PER_MILLIMETER);
  return labels.map((label) => decodeBitmap(Buffer.from(label, 'base64')));
}

/** Returns the app's own one-bit preview of one record. */
export async function renderZplPreview(document, { dpi = 203, recordIndex = 0 } = {}): Promise<Bitmap> {
  const { displayList, resources } = await renderDocument(document, { recordIndex, dotPitch: getZplDotPitch(dpi) });
  return decodeBitmap(createZplPreview({ skia: resources.skia, dpi, stock: getDocumentStock(document) }, displayList));
}

export function countDifferingDots(first: Bitmap, second: Bitmap): number {
  if (first.width !== second.width || first.height !== second.height) {
    throw new Error(`Bitmap sizes differ: ${first.width} × ${first.height} and ${second.width} × ${second.height}`);
  }
  let count = 0;
  for (let offset = 0; offset < first.data.length; offset += 4) if (first.data[offset] !== second.data[offset]) count++;
  return count;
}
