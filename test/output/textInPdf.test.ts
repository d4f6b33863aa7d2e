import { buildBitmap, getInkBounds, getPixel } from '../support/bitmaps';
import { buildDocument } from '../support/documents';
import { exportTestFile } from '../support/export';
import { extractPdfText, getPdfPageSizes, rasterizePdf } from '../support/pdf';

const exportPdf = (fields) => exportTestFile(buildDocument({ stockId: 'avery-l7160', ...fields }), { format: 'pdf' });

/** Returns the width in pixels of each horizontal run of ink. */
function measureInkWidths(bitmap) {
  const columns = Array.from({ length: bitmap.width }, (_, x) =>
    getInkBounds(buildBitmap(1, bitmap.height, (_x, y) => getPixel(bitmap, x, y))) ? '#' : ' ',
  );
  return columns
    .join('')
    .match(/#+/g)
    .map((run) => run.length);
}

it('draws every glyph of `Tea 茶` in a Latin font', async () => {
  const element = { type: 'text', content: 'Tea 茶', font: 'lora', size: 720 / 25.4, letterSpacing: 0.2, h: 20 };
  const bitmap = await rasterizePdf(await exportPdf({ elements: [element] }), { dpi: 254 });
  expect(measureInkWidths(bitmap).map((pixelCount) => Math.round(pixelCount / 10))).toEqual([6, 5, 5, 9]);
});

it('keeps the page size of a 40 × 12 mm label whose text overflows', async () => {
  const element = { type: 'text', x: 2, y: 2, w: 36, h: 8, content: 'Organic wildflower honey with '.repeat(4) };
  const sizes = await getPdfPageSizes(await exportPdf({ die: { w: 40, h: 12 }, elements: [element] }));
  expect(sizes).toEqual([{ w: expect.closeTo(40), h: expect.closeTo(12) }]);
});

it('keeps text extractable when its glyphs need several subsets of one font', async () => {
  const content = String.fromCharCode(...Array.from({ length: 200 }, (_, index) => 0x4e00 + index));
  const element = { type: 'text', content, font: 'noto-sans-sc', size: 5, x: 2, y: 2, w: 46, h: 26 };
  const text = await extractPdfText(await exportPdf({ die: { w: 50, h: 30 }, elements: [element] }));
  expect(text.replace(/\s/g, '')).toBe(content);
});
