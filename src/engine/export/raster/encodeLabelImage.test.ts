import { loadNodeSkia } from '../../../../scripts/support/nodeGraphics';
import { decodeBitmap, getInkBounds, getPixel } from '../../../../test/support/bitmaps';
import { decodeBarcodes } from '../../../../test/support/decodeBarcodes';
import { buildDisplayList, buildItem, buildRectangleNode } from '../../../../test/support/displayLists';
import { buildDocument } from '../../../../test/support/documents';
import { renderDocument } from '../../../../test/support/render';
import { encodeLabelImage } from './encodeLabelImage';

const BLACK = [0, 0, 0, 255];
const WHITE = [255, 255, 255, 255];
const TRANSPARENT = [0, 0, 0, 0];
const CIRCLE_DIE = { shape: 'circle', w: 20, h: 20 };
const BACKGROUND_NODE = buildRectangleNode({ x: -5, y: -5, w: 60, h: 40 });

let skia;
beforeAll(async () => {
  skia = await loadNodeSkia();
});

/** The default resolution is 10 pixels per millimetre. */
function encodeFile(displayList, options = {}) {
  return Buffer.from(encodeLabelImage(skia, displayList, { format: 'png', dpi: 254, ...options }));
}

function createBitmap(displayList, options = {}) {
  return decodeBitmap(encodeFile(displayList, options));
}

describe('size', () => {
  it.each([
    ['png', 300, 591, 354],
    ['png', 600, 1181, 709],
    ['png', 1200, 2362, 1417],
    ['jpeg', 300, 591, 354],
    ['jpeg', 600, 1181, 709],
  ])('encodes 50 × 30 mm as %s at %d dpi in %d × %d pixels', (format, dpi, width, height) => {
    const bitmap = createBitmap(buildDisplayList([]), { format, dpi });

    expect([bitmap.width, bitmap.height]).toEqual([width, height]);
  });

  it('scales by the resolution and not by the rounded image size', () => {
    const item = buildItem([buildRectangleNode({ x: 0, y: 0, w: 1.9 * 25.4, h: 30 })]);
    const bitmap = createBitmap(buildDisplayList([item]), { dpi: 300 });

    expect([569, 570].map((x) => getPixel(bitmap, x, 100))).toEqual([BLACK, WHITE]);
  });

  it('adds the bleed on every side', () => {
    const item = buildItem([buildRectangleNode({ x: -1, y: -1, w: 52, h: 32 })]);
    const bitmap = createBitmap(buildDisplayList([item]), { includeBleed: true });

    expect([bitmap.width, bitmap.height]).toEqual([530, 330]);
    expect(getInkBounds(bitmap)).toEqual({ x: 5, y: 5, w: 520, h: 320 });
  });

  it('refuses an image of more than 50 megapixels', () => {
    const displayList = buildDisplayList([], { die: { w: 1000, h: 1000 } });

    expect(() => encodeFile(displayList)).toThrow('A surface must have 1 to 50000000 pixels, got 10000 × 10000');
  });
});

describe('recorded resolution', () => {
  it.each([
    [300, 11811],
    [600, 23622],
    [1200, 47244],
  ])('records %d dpi in a PNG file as %d pixels per metre', (dpi, density) => {
    const file = encodeFile(buildDisplayList([], { die: { w: 5, h: 5 } }), { dpi });
    const chunk = file.subarray(file.indexOf('pHYs'), file.indexOf('IDAT'));

    expect({ x: chunk.readUInt32BE(4), y: chunk.readUInt32BE(8), unit: chunk[12] }).toEqual({
      x: density,
      y: density,
      unit: 1,
    });
  });

  it.each([300, 600, 1200])('records %d dpi in the JFIF segment of a JPEG file', (dpi) => {
    const file = encodeFile(buildDisplayList([], { die: { w: 5, h: 5 } }), { format: 'jpeg', dpi });
    const segment = file.subarray(file.indexOf('JFIF\0'));

    expect({ unit: segment[7], x: segment.readUInt16BE(8), y: segment.readUInt16BE(10) }).toEqual({
      unit: 1,
      x: dpi,
      y: dpi,
    });
  });
});

describe('die', () => {
  it('gives a PNG image white paper inside the die and transparency outside it', () => {
    const bitmap = createBitmap(buildDisplayList([], { die: CIRCLE_DIE }));

    expect([getPixel(bitmap, 100, 100), getPixel(bitmap, 10, 10)]).toEqual([WHITE, TRANSPARENT]);
  });

  it('replaces artwork outside the die with white in a JPEG image', () => {
    const bitmap = createBitmap(buildDisplayList([buildItem([BACKGROUND_NODE])], { die: CIRCLE_DIE }), {
      format: 'jpeg',
    });

    expect([getPixel(bitmap, 100, 100), getPixel(bitmap, 10, 10)]).toEqual([BLACK, WHITE]);
  });

  it('makes the hole of a swing tag transparent', () => {
    const die = { shape: 'swing', w: 25, h: 30, holeDiameter: 4 };
    const bitmap = createBitmap(buildDisplayList([buildItem([BACKGROUND_NODE])], { die }));

    expect([20, 50, 80].map((y) => getPixel(bitmap, 125, y))).toEqual([BLACK, TRANSPARENT, BLACK]);
  });

  it('keeps a rectangular label opaque although its size is not a whole number of pixels', () => {
    expect(new Set(createBitmap(buildDisplayList([]), { dpi: 300 }).data)).toEqual(new Set([255]));
  });

  it('leaves no white fringe on the edge of a black label', () => {
    const { data } = createBitmap(buildDisplayList([buildItem([BACKGROUND_NODE])], { die: CIRCLE_DIE }));

    expect(new Set(data.filter((_, index) => index % 4 === 0))).toEqual(new Set([0]));
  });
});

describe('spot layers', () => {
  const spotLayer = { id: 'foil', kind: 'foil', name: 'Foil' };
  const displayList = buildDisplayList([buildItem([BACKGROUND_NODE], { spotLayer })], { spotLayers: [spotLayer] });

  it('omits spot items by default', () => {
    expect(getInkBounds(createBitmap(displayList))).toBeNull();
  });

  it('draws spot items with includeSpotLayers', () => {
    expect(getPixel(createBitmap(displayList, { includeSpotLayers: true }), 100, 100)).toEqual(BLACK);
  });
});

describe('barcodes', () => {
  async function renderCode(element, dpi) {
    const document = buildDocument({
      die: { w: 42, h: 14 },
      elements: [{ x: 1.23, y: 1.07, w: 39.5, h: 12, ...element }],
    });
    return (await renderDocument(document, { dotPitch: 25.4 / dpi })).displayList;
  }

  it.each([
    [300, false],
    [300, true],
    [600, true],
    [1200, true],
  ])('draws bars in pure black and white at %d dpi with includeBleed %s', async (dpi, includeBleed) => {
    const bitmap = createBitmap(await renderCode({ type: 'barcode' }, dpi), { dpi, includeBleed });
    const levels = Array.from({ length: bitmap.width }, (_, x) => getPixel(bitmap, x, bitmap.height / 3)[0]);

    expect(new Set(levels)).toEqual(new Set([0, 255]));
  });

  it('draws QR modules in pure black and white with bleed', async () => {
    const bitmap = createBitmap(await renderCode({ type: 'qr', w: 12 }, 300), { dpi: 300, includeBleed: true });

    expect(new Set(bitmap.data)).toEqual(new Set([0, 255]));
  });

  it.each([
    ['png', 600],
    ['png', 1200],
    ['jpeg', 300],
    ['jpeg', 600],
    ['jpeg', 1200],
  ])('keeps an EAN-13 symbol readable in a %s file at %d dpi', async (format, dpi) => {
    const file = encodeLabelImage(skia, await renderCode({ type: 'barcode' }, dpi), { format, dpi });

    expect(await decodeBarcodes(file)).toMatchObject([{ text: '4006381333931' }]);
  });
});
