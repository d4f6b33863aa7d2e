import { buildBitmap, encodeJpeg, encodePng, getInkBounds, getPixel } from '../../../../test/support/bitmaps';
import { decodeBarcodes } from '../../../../test/support/decodeBarcodes';
import { buildDocument, buildSolidFill } from '../../../../test/support/documents';
import { exportTestFile } from '../../../../test/support/export';
import { extractPdfText, getPdfPageSizes, rasterizePdf } from '../../../../test/support/pdf';
import { inspectPdf } from '../../../../test/support/pdfObjects';

const WHITE = [255, 255, 255, 255];
const BLACK = [0, 0, 0, 255];
const RED = [255, 0, 0, 255];
const BLUE = [0, 0, 255, 255];
const FULL_BLEED_SHAPE = { type: 'shape', x: -5, y: -5, w: 60, h: 60 };
const RED_TO_BLUE_STOPS = [
  { color: '#ff0000', pos: 0.5 },
  { color: '#0000ff', pos: 0.5 },
];

function exportPdf(documentFields, options = {}, assets = {}) {
  return exportTestFile(buildDocument(documentFields), { format: 'pdf', ...options }, { assets });
}

/** Ten pixels to the millimetre. */
async function drawPdf(...parameters) {
  return rasterizePdf(await exportPdf(...parameters), { dpi: 254 });
}

describe('page', () => {
  it('has the size of the die', async () => {
    expect(await getPdfPageSizes(await exportPdf({}))).toEqual([{ w: 50, h: 30 }]);
  });

  it('grows by the bleed, with the die as its TrimBox', async () => {
    const { pageBoxes } = await inspectPdf(await exportPdf({}, { includeBleed: true }));
    expect(pageBoxes).toMatchObject([{ media: { w: 53, h: 33 }, trim: { x: 1.5, y: 1.5, w: 50, h: 30 } }]);
  });

  it('is clipped to the die and its hole', async () => {
    const page = await drawPdf({
      die: { shape: 'swing', w: 30, h: 50, holeDiameter: 4 },
      elements: [FULL_BLEED_SHAPE],
    });
    expect([getPixel(page, 10, 10), getPixel(page, 150, 56), getPixel(page, 150, 250)]).toEqual([WHITE, WHITE, BLACK]);
  });

  it('has the name of the document as its title', async () => {
    expect((await inspectPdf(await exportPdf({ name: '玉露 (1) \\' }))).title).toBe('玉露 (1) \\');
  });

  it('holds an EAN-13 with its appended check digit', async () => {
    const page = await drawPdf({ elements: [{ type: 'text' }, { type: 'barcode', payload: '400638133393' }] });
    expect(await decodeBarcodes(page)).toEqual([{ format: 'EAN13', text: '4006381333931' }]);
  });
});

describe('text', () => {
  it.each([
    ['kerned words and ligatures', { content: 'AVATAR office Größe', font: 'playfair-display' }],
    ['PDF syntax', { content: ')]TJ ET \\ (%' }],
    ['mixed scripts', { content: 'Tea 茶 お茶' }],
    ['an arc', { content: 'HOLLOW LANE', arcRadius: 14, y: 8, letterSpacing: 0.2, size: 9 }],
    ['an outline', { content: 'Outline', stroke: { color: '#ff0000', width: 0.2 } }],
    ['a gradient', { content: 'Gradient', fill: { kind: 'linear', stops: RED_TO_BLUE_STOPS } }],
  ])('extracts with %s', async (_description, fields) => {
    expect(await extractPdfText(await exportPdf({ elements: [{ type: 'text', ...fields }] }))).toBe(fields.content);
  });

  it('extracts more than 256 different glyphs of one font', async () => {
    const content = String.fromCharCode(...Array.from({ length: 300 }, (_, index) => 0x4e00 + index));
    const pdf = await exportPdf({ die: { w: 100, h: 100 }, elements: [{ type: 'text', content, w: 94, h: 94 }] });
    expect((await extractPdfText(pdf)).replaceAll('\n', '')).toBe(content);
  });

  it('takes under 100 kB in Chinese and Japanese fonts', async () => {
    const elements = [
      { type: 'text', font: 'noto-sans-sc', size: 7, y: 3, content: '有机绿茶，产自浙江。请存放于阴凉干燥处。' },
      { type: 'text', font: 'noto-sans-tc', size: 7, y: 11, content: '凍頂烏龍茶，產地臺灣南投。', weight: 700 },
      { type: 'text', font: 'noto-sans-jp', size: 7, y: 19, content: '京都府産の玉露です。開封後はお早めに。' },
    ];
    expect((await exportPdf({ elements })).length).toBeLessThan(100_000);
  });

  it('keeps the letter spacing before a change of font', async () => {
    const drawText = (letterSpacing) =>
      drawPdf({ elements: [{ type: 'text', content: 'H茶', size: 18, letterSpacing }] });
    const widthIncrease = getInkBounds(await drawText(2)).w - getInkBounds(await drawText(0)).w;
    expect(widthIncrease).toBe(127);
  });
});

describe('gradients', () => {
  it('has a hard edge between two stops at one position', async () => {
    const page = await drawPdf({
      elements: [{ type: 'shape', fill: { kind: 'linear', angle: 0, stops: RED_TO_BLUE_STOPS } }],
    });
    expect([getPixel(page, 146, 100), getPixel(page, 154, 100)]).toEqual([RED, BLUE]);
  });

  it.each([
    ['text of spaces', { type: 'text', content: '\u00a0\u00a0' }],
    ['an empty path', { type: 'shape', shape: 'path', vector: { width: 1, height: 1, paths: [{ data: '' }] } }],
  ])('paints nothing for %s', async (_description, element) => {
    const page = await drawPdf({ elements: [{ ...element, fill: { kind: 'radial', stops: RED_TO_BLUE_STOPS } }] });
    expect(getInkBounds(page)).toBeNull();
  });
});

describe('images', () => {
  const image = { type: 'image', assetPath: 'image' };
  const photo = encodeJpeg(buildBitmap(600, 600, (x, y) => [x / 3, y / 3, 90, 255]));

  it('shows the artwork beneath transparent pixels', async () => {
    const cutOut = encodePng(buildBitmap(200, 200, (x) => (x < 100 ? RED : [0, 0, 0, 0])));
    const elements = [{ ...FULL_BLEED_SHAPE, fill: buildSolidFill('#0000ff') }, image];
    const page = await drawPdf({ elements }, {}, { image: cutOut });
    expect([getPixel(page, 100, 150), getPixel(page, 200, 150)]).toEqual([RED, BLUE]);
  });

  it('leaves no fringe around an enlarged white cut-out', async () => {
    const cutOut = encodePng(buildBitmap(12, 12, (x, y) => (Math.hypot(x - 6, y - 6) < 4 ? WHITE : [0, 0, 0, 0])));
    const { data } = await drawPdf({ elements: [image] }, {}, { image: cutOut });
    expect(data.reduce((darkest, value) => Math.min(darkest, value))).toBeGreaterThan(230);
  });

  it.each([
    [150, '150'],
    [300, '300'],
    [1200, '600'],
  ])('at %i dpi embeds one inch of a 600 px photo as a JPEG of %s px', async (dpi, width) => {
    const pdf = await exportPdf({ elements: [{ ...image, w: 25.4, h: 25.4 }] }, { dpi }, { image: photo });
    expect((await inspectPdf(pdf)).images).toMatchObject([{ Width: width, Filter: '/DCTDecode' }]);
  });

  it('embeds an image that is used twice once, at the larger size', async () => {
    const elements = [
      { ...image, w: 5, h: 5 },
      { ...image, w: 25.4, h: 25.4 },
    ];
    const { images } = await inspectPdf(await exportPdf({ elements }, {}, { image: photo }));
    expect(images).toMatchObject([{ Width: '300' }]);
  });

  it('gives an opaque PNG no soft mask', async () => {
    const pdf = await exportPdf({ elements: [image] }, {}, { image: encodePng(buildBitmap(100, 100, () => RED)) });
    expect((await inspectPdf(pdf)).images.map(({ SMask }) => SMask)).toEqual([undefined]);
  });
});
