import { readFileSync } from 'node:fs';
import { PDFiumLibrary } from '@hyzyla/pdfium';
import { getInkBounds } from './bitmaps';

const PIXELS_PER_MILLIMETER = 10;
const POINTS_PER_INCH = 72;
const MILLIMETERS_PER_POINT = 25.4 / POINTS_PER_INCH;

let libraryPromise;

async function readPdf(bytes, readDocument) {
  // Under the phone presets, PDFium does not detect Node and cannot load its own module.
  libraryPromise ??= PDFiumLibrary.init({ wasmBinary: readFileSync(require.resolve('@hyzyla/pdfium/pdfium.wasm')) });
  const pdfDocument = await (await libraryPromise).loadDocument(bytes);
  try {
    return await readDocument(pdfDocument);
  } finally {
    pdfDocument.destroy();
  }
}

/** Draws one page on white with PDFium, and returns an RGBA bitmap. */
export function rasterizePdf(bytes, { dpi, pageIndex = 0 }) {
  return readPdf(bytes, async (pdfDocument) => {
    const page = pdfDocument.getPage(pageIndex);
    const { originalWidth, originalHeight } = page.getOriginalSize();
    const { width, height, data } = await page.render({
      width: Math.round((originalWidth * dpi) / POINTS_PER_INCH),
      height: Math.round((originalHeight * dpi) / POINTS_PER_INCH),
    });
    return { width, height, data };
  });
}

/** Returns `{ w, h }` of each page as PDFium reads it, in millimetres rounded to three decimals. */
export function getPdfPageSizes(bytes) {
  const convertPoints = (points) => Number((points * MILLIMETERS_PER_POINT).toFixed(3));
  return readPdf(bytes, (pdfDocument) =>
    [...pdfDocument.pages()].map((page) => {
      const { originalWidth, originalHeight } = page.getOriginalSize();
      return { w: convertPoints(originalWidth), h: convertPoints(originalHeight) };
    }),
  );
}

/** Returns the text that PDFium extracts from the page at `pageIndex`, or from every page, with `\n` between lines. */
export function extractPdfText(bytes, { pageIndex = undefined } = {}) {
  return readPdf(bytes, (pdfDocument) => {
    const pages = pageIndex === undefined ? [...pdfDocument.pages()] : [pdfDocument.getPage(pageIndex)];
    return pages.map((page) => page.getText().replaceAll('\r\n', '\n')).join('\n');
  });
}

/** Returns the bounds, in millimetres, of the ink on one page above `maxY`. */
export async function measureInk(pdfBytes, { pageIndex = 0, maxY = Infinity } = {}) {
  const page = await rasterizePdf(pdfBytes, { dpi: PIXELS_PER_MILLIMETER * 25.4, pageIndex });
  const bounds = getInkBounds({ ...page, height: Math.min(page.height, maxY * PIXELS_PER_MILLIMETER) });
  return Object.fromEntries(Object.entries(bounds).map(([name, pixels]) => [name, pixels / PIXELS_PER_MILLIMETER]));
}

/** Matches each length within 0.16 mm, because PDFium extends a rectangle to whole pixels. */
export function matchLengths(lengths) {
  return Object.fromEntries(Object.entries(lengths).map(([name, length]) => [name, expect.closeTo(length, 0.5)]));
}
