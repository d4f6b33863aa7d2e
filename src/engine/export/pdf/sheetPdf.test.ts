import { getInkBounds, getPixel } from '../../../../test/support/bitmaps';
import { buildDocument } from '../../../../test/support/documents';
import { exportTestFile } from '../../../../test/support/export';
import { extractPdfText, getPdfPageSizes, rasterizePdf } from '../../../../test/support/pdf';
import { inspectPdf } from '../../../../test/support/pdfObjects';

/** Ten pixels to the millimetre. */
const DPI = 254;
const WHITE = [255, 255, 255, 255];
const BLACK = [0, 0, 0, 255];
const FULL_BLEED_SHAPE = { type: 'shape', x: -10, y: -10, w: 200, h: 200 };
const L7160 = { stockId: 'avery-l7160', die: { w: 63.5, h: 38.1 } };

/** PDFium snaps a rectangle to whole pixels, and antialiases a circle, whose centre is therefore exact. */
function buildDot(x, y) {
  return { type: 'shape', shape: 'ellipse', x: x - 1.5, y: y - 1.5, w: 3, h: 3 };
}

/** Returns the distance in millimetres from `x`, `y` to the centre of the ink within 3 mm of it. */
function measureDotError(bitmap, pageSize, x, y) {
  const scaleX = bitmap.width / pageSize.w;
  const scaleY = bitmap.height / pageSize.h;
  let [totalInk, momentX, momentY] = [0, 0, 0];
  for (let row = Math.round((y - 3) * scaleY); row < (y + 3) * scaleY; row++) {
    for (let column = Math.round((x - 3) * scaleX); column < (x + 3) * scaleX; column++) {
      const ink = 255 - bitmap.data[(row * bitmap.width + column) * 4];
      totalInk += ink;
      momentX += (ink * (column + 0.5)) / scaleX;
      momentY += (ink * (row + 0.5)) / scaleY;
    }
  }
  return Math.hypot(momentX / totalInk - x, momentY / totalInk - y);
}

/** Returns the largest error of the dots that page `pageIndex` should have at `points`; NaN when one is missing. */
async function measureMaxDotError(pdf, points, pageIndex = 0) {
  const pageSize = (await getPdfPageSizes(pdf))[pageIndex];
  const bitmap = await rasterizePdf(pdf, { dpi: 100, pageIndex });
  return Math.max(...points.map(([x, y]) => measureDotError(bitmap, pageSize, x, y)));
}

function exportSheets(documentFields, options = {}) {
  return exportTestFile(buildDocument(documentFields), { format: 'batch-pdf', ...options });
}

describe('positions', () => {
  // Each pair is horizontal, vertical: page size, label size, cell count, margin, pitch.
  it.each([
    ['avery-5160', [215.9, 279.4], [66.675, 25.4], [3, 10], [4.7625, 12.7], [69.85, 25.4]],
    ['avery-5163', [215.9, 279.4], [101.6, 50.8], [2, 5], [3.96875, 12.7], [106.3625, 50.8]],
    ['avery-5164', [215.9, 279.4], [101.6, 84.6667], [2, 3], [3.96875, 12.7], [106.3625, 84.6667]],
    ['avery-5167', [215.9, 279.4], [44.45, 12.7], [4, 20], [7.14375, 12.7], [52.3875, 12.7]],
    ['avery-8293', [215.9, 279.4], [38.1, 38.1], [4, 5], [12.7, 19.05], [50.8, 50.8]],
    ['avery-l7160', [210, 297], [63.5, 38.1], [3, 7], [7.21, 15.15], [66.04, 38.1]],
    ['avery-l7163', [210, 297], [99.06, 38.1], [2, 7], [4.67, 15.15], [101.6, 38.1]],
    ['avery-l7651', [210, 297], [38.1, 21.17], [5, 13], [4.67, 10.9], [40.64, 21.17]],
    ['herma-4360', [210, 297], [70, 36], [3, 8], [0, 4.5], [70, 36]],
    ['herma-4476', [210, 297], [40, 40], [4, 6], [16, 13.5], [46, 46]],
    ['herma-4477', [210, 297], [60, 60], [3, 4], [8, 18], [67, 67]],
    ['dymo-99010', [28, 89], [28, 89], [1, 1], [0, 0], [28, 89]],
    ['dymo-11354', [57, 32], [57, 32], [1, 1], [0, 0], [57, 32]],
    ['brother-dk-11201', [29, 90], [29, 90], [1, 1], [0, 0], [29, 90]],
    ['brother-dk-11202', [62, 100], [62, 100], [1, 1], [0, 0], [62, 100]],
    ['zebra-4x6', [101.6, 152.4], [101.6, 152.4], [1, 1], [0, 0], [101.6, 152.4]],
    ['zebra-2.25x1.25', [57.15, 31.75], [57.15, 31.75], [1, 1], [0, 0], [57.15, 31.75]],
  ])('on %s are within 0.05 mm', async (stockId, page, [w, h], [columnCount, rowCount], margin, pitch) => {
    const copyCount = columnCount * rowCount;
    const elements = [buildDot(4, 4), buildDot(w - 4, h - 4)];
    const pdf = await exportSheets({ stockId, die: { w, h }, elements }, { copyCount });
    const points = Array.from({ length: copyCount }).flatMap((_, index) => {
      const x = margin[0] + (index % columnCount) * pitch[0];
      const y = margin[1] + Math.floor(index / columnCount) * pitch[1];
      return [
        [x + 4, y + 4],
        [x + w - 4, y + h - 4],
      ];
    });

    expect(await getPdfPageSizes(pdf)).toEqual([{ w: page[0], h: page[1] }]);
    expect(await measureMaxDotError(pdf, points)).toBeLessThan(0.05);
  });

  it('start row 10 of Avery 5160 at 241.3 mm', async () => {
    const fields = { stockId: 'avery-5160', die: { w: 66.675, h: 25.4 }, elements: [buildDot(5, 5)] };
    const pdf = await exportSheets(fields, { skipCount: 27 });
    expect(await measureMaxDotError(pdf, [[4.7625 + 5, 241.3 + 5]])).toBeLessThan(0.05);
  });

  it('put A in row 1, column 3, and B and C in row 2, after two skipped cells', async () => {
    const dataSource = { headers: ['Name'], rows: [['A'], ['B'], ['C']] };
    const elements = ['A', 'B', 'C'].map((value, index) => ({
      ...buildDot(10 * (index + 1), 10),
      rules: [{ field: 'Name', op: 'equals', value, action: 'show' }],
    }));
    const pdf = await exportSheets({ ...L7160, dataSource, elements }, { skipCount: 2 });
    const points = [
      [139.29 + 10, 15.15 + 10],
      [7.21 + 20, 53.25 + 10],
      [73.25 + 30, 53.25 + 10],
    ];
    expect(await measureMaxDotError(pdf, points)).toBeLessThan(0.05);
  });

  it('start 20 rows at column 3, row 2 after five skipped cells, and end on a second page', async () => {
    const dataSource = { headers: ['Name'], rows: Array.from({ length: 20 }, (_, index) => [String(index)]) };
    const pdf = await exportSheets({ ...L7160, dataSource, elements: [buildDot(10, 10.05)] }, { skipCount: 5 });
    const page = await rasterizePdf(pdf, { dpi: DPI });

    expect(await getPdfPageSizes(pdf)).toHaveLength(2);
    expect(getInkBounds(page).y).toBe(618);
    expect([172, 832, 1493].map((x) => getPixel(page, x, 633))).toEqual([WHITE, WHITE, BLACK]);
  });

  it('hold 12 of 30 copies on the first 4 × 6 sheet after 12 skipped cells, and 18 on the second', async () => {
    const fields = {
      stockId: 'herma-4476',
      die: { w: 40, h: 40 },
      elements: [{ type: 'text', w: 30, content: 'Jam' }],
    };
    const pdf = await exportSheets(fields, { copyCount: 30, skipCount: 12 });
    const texts = [await extractPdfText(pdf, { pageIndex: 0 }), await extractPdfText(pdf, { pageIndex: 1 })];
    expect(texts.map((text) => text.match(/Jam/g).length)).toEqual([12, 18]);
  });
});

describe.each(['print', 'batch-pdf'])('%s', (format) => {
  it('requests no scaling and one side', async () => {
    const { viewerPreferences } = await inspectPdf(await exportSheets(L7160, { format }));
    expect(viewerPreferences).toMatchObject({ PrintScaling: '/None', Duplex: '/Simplex' });
  });

  it('rotates an 89 × 28 mm design once onto the 28 × 89 mm page of DYMO 99010', async () => {
    const fields = { stockId: 'dymo-99010', die: { w: 89, h: 28 }, elements: [buildDot(80, 5)] };
    const pdf = await exportSheets(fields, { format });

    expect(await getPdfPageSizes(pdf)).toEqual([{ w: 28, h: 89 }]);
    expect(await measureMaxDotError(pdf, [[23, 80]])).toBeLessThan(0.05);
  });
});

describe('print', () => {
  const calibration = { offsetX: 2, offsetY: -1, scaleX: 1.02, scaleY: 0.98 };

  it('puts a 50 × 30 mm label at its cell on an A4 page', async () => {
    const fields = { elements: [{ type: 'shape', shape: 'ellipse', x: 0, y: 0, w: 50, h: 30 }] };
    const pdf = await exportSheets(fields, { format: 'print', skipCount: 4 });

    expect(await getPdfPageSizes(pdf)).toEqual([{ w: 210, h: 297 }]);
    expect(getInkBounds(await rasterizePdf(pdf, { dpi: DPI }))).toEqual({ x: 800, y: 510, w: 500, h: 300 });
  });

  it.each([
    ['print', [35.6, 24.51]],
    ['batch-pdf', [35, 23]],
  ])('applies the calibration to Print only: %s has a dot at %j', async (format, point) => {
    const pdf = await exportSheets({ elements: [buildDot(8, 5)] }, { format, calibration });
    expect(await measureMaxDotError(pdf, [point])).toBeLessThan(0.05);
  });

  it('outlines each copy of a roll design on plain paper', async () => {
    const fields = { stockId: 'dymo-99010', die: { w: 89, h: 28 } };
    const pdf = await exportSheets(fields, { format: 'print', plainPaper: 'a4', copyCount: 3 });
    const page = await rasterizePdf(pdf, { dpi: DPI });
    const leftEdges = [
      [145, 200],
      [1065, 200],
      [145, 500],
      [1065, 500],
    ];
    expect(leftEdges.map(([x, y]) => getPixel(page, x, y)[0] < 230)).toEqual([true, true, true, false]);
  });
});

describe.each([
  ['static', []],
  ['merged', [{ field: 'Name', op: 'notEmpty', action: 'show' }]],
])('%s artwork', (_description, rules) => {
  const fields = { dataSource: { headers: ['Name'], rows: [['A']] }, elements: [{ ...FULL_BLEED_SHAPE, rules }] };

  it('bleeds to half of the gutter, and not at all between rows that touch', async () => {
    const pdf = await exportSheets({ ...fields, ...L7160, die: { ...L7160.die, bleed: 5 } }, { skipCount: 4 });
    // 71.98 to 138.02 mm across and 53.25 to 91.35 mm down, which PDFium rounds outward.
    expect(getInkBounds(await rasterizePdf(pdf, { dpi: DPI }))).toEqual({ x: 719, y: 532, w: 662, h: 382 });
  });

  it('is clipped to the bleed of a round die', async () => {
    const elements = [{ type: 'shape', x: 1, y: 1, w: 38, h: 38, rules }];
    const pdf = await exportSheets({
      ...fields,
      stockId: 'herma-4476',
      die: { shape: 'circle', w: 40, h: 40 },
      elements,
    });
    const page = await rasterizePdf(pdf, { dpi: DPI });
    expect([getPixel(page, 180, 155), getPixel(page, 360, 155)]).toEqual([WHITE, BLACK]);
  });
});
