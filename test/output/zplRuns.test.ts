import { computeCheckDigit } from '../../src/engine/barcode/checkDigit';
import { buildBitmap, encodePng, getInkBounds, getPixel } from '../support/bitmaps';
import { decodeBarcodes } from '../support/decodeBarcodes';
import { buildDocument, buildSolidFill } from '../support/documents';
import { countDifferingDots, exportZpl, renderZpl, renderZplPreview } from '../support/zpl';

const WHITE = buildSolidFill('#ffffff');
const BLACK_BAND = { type: 'shape', x: 2, y: 2, w: 53, h: 10 };
const SHOW_WITH_NAME = [{ field: 'Name', op: 'notEmpty', action: 'show' }];
const FOUR_BY_SIX = { stockId: 'zebra-4x6', die: { w: 101.6, h: 152.4 } };

/** A 57 × 32 mm label, which is 456 × 256 dots at 203 dpi, with a record for each of `names`. */
function buildRun(elements, names = ['Fig'], fields = {}) {
  const dataSource = { headers: ['Name'], rows: names.map((name) => [name]) };
  return buildDocument({ stockId: 'dymo-11354', die: { w: 57, h: 32 }, elements, dataSource, ...fields });
}

/** Returns the fraction of black dots in `box`, which is in millimetres at 203 dpi. */
function getBlackRatio(bitmap, { x, y, w, h }) {
  let blackCount = 0;
  for (let row = 8 * y; row < 8 * (y + h); row++) {
    for (let column = 8 * x; column < 8 * (x + w); column++) blackCount += getPixel(bitmap, column, row)[0] === 0;
  }
  return blackCount / (64 * w * h);
}

/** Returns, for each label of the exported run, the number of dots that differ from its record's preview. */
async function compareWithPreviews(document) {
  const labels = await renderZpl(await exportZpl(document));
  return Promise.all(
    labels.map(async (label, recordIndex) =>
      countDifferingDots(label, await renderZplPreview(document, { recordIndex })),
    ),
  );
}

describe('runs', () => {
  it('writes one block for each record, with its copies as the print quantity', async () => {
    const zpl = await exportZpl(buildRun([{ type: 'text', content: '{{Name}}' }], ['Fig', '^XZ']), { copyCount: 3 });
    expect(zpl.match(/\^X[AZ]|\^PQ\d+/g)).toEqual(['^XA', '^PQ3', '^XZ', '^XA', '^PQ3', '^XZ']);
  });

  it('feeds a blank label for a record that prints nothing', async () => {
    const zpl = await exportZpl(buildRun([{ type: 'text', content: '{{Name}}' }], ['Fig', '', 'Pear']));
    expect((await renderZpl(zpl)).map((label) => getInkBounds(label) !== null)).toEqual([true, false, true]);
  });

  it('downloads static artwork once and recalls it on every label', async () => {
    const zpl = await exportZpl(buildRun([BLACK_BAND], ['Fig', 'Plum', 'Pear']));
    expect(zpl.match(/~DG|\^XG|\^GF/g)).toEqual(['~DG', '^XG', '^XG', '^XG']);
  });

  it('prints merged white text on a static black band white', async () => {
    const document = buildRun(
      [BLACK_BAND, { type: 'text', content: '{{Name}}', size: 18, weight: 900, fill: WHITE }],
      ['MMM', 'WWW'],
    );
    for (const label of await renderZpl(await exportZpl(document))) {
      expect(getBlackRatio(label, { x: 4, y: 5, w: 14, h: 3 })).toBeLessThan(0.5);
      expect(getBlackRatio(label, { x: 30, y: 2, w: 25, h: 10 })).toBe(1);
    }
  });

  it('keeps the band whole when merged text grows and shrinks between records', async () => {
    const names = ['I', 'Fig jam', '', 'Damson and sloe jelly', 'Plum'];
    const document = buildRun([BLACK_BAND, { type: 'text', content: '{{Name}}', fill: WHITE }], names);
    // The preview rasterises at another offset, where a few dots on the edges of glyphs round differently.
    const dotCounts = await compareWithPreviews(document);
    expect(dotCounts.map((dotCount) => dotCount < 5)).toEqual([true, true, true, true, true]);
  });

  it('prints an element that a rule first shows on a later record', async () => {
    const badge = { type: 'shape', x: 30, y: 4, w: 9, h: 6, fill: WHITE, rules: SHOW_WITH_NAME };
    const labels = await renderZpl(await exportZpl(buildRun([BLACK_BAND, badge], ['', '', 'Fig', ''])));
    expect(labels.map((label) => getBlackRatio(label, { x: 27, y: 2, w: 12, h: 9 }))).toEqual([1, 1, 0.5, 1]);
  });

  it('keeps a static white shape above merged text', async () => {
    const cover = { type: 'shape', x: 5, y: 3, w: 5, h: 8, fill: WHITE };
    const labels = await renderZpl(
      await exportZpl(buildRun([{ type: 'text', content: '{{Name}}' }, cover], ['MMMM', 'WWWW'])),
    );
    expect(labels.map((label) => getBlackRatio(label, cover))).toEqual([0, 0]);
  });

  it('rasterises a static barcode on the labels where a rule covers it', async () => {
    const cover = { type: 'shape', x: 15, y: 8, fill: WHITE, rules: SHOW_WITH_NAME };
    expect(await compareWithPreviews(buildRun([{ type: 'barcode' }, cover], ['', 'Fig', '']))).toEqual([0, 0, 0]);
  });

  it('clears static artwork under the background of a merged barcode', async () => {
    const barcode = { type: 'barcode', symbology: 'code128', payload: '{{Name}}', background: '#ffffff' };
    const labels = await renderZpl(await exportZpl(buildRun([{ ...BLACK_BAND, h: 28 }, barcode], ['Fig', 'Plum'])));
    expect(await Promise.all(labels.map((label) => decodeBarcodes(label)))).toMatchObject([
      [{ text: 'Fig' }],
      [{ text: 'Plum' }],
    ]);
  });

  it('writes 500 SSCC labels with distinct valid check digits in under 3 MB', async () => {
    const serial = { start: 1, step: 1, pad: 9, prefix: '39521234', checkDigit: true };
    const elements = [
      { type: 'shape', x: 4, y: 4, w: 93.6, h: 20 },
      { type: 'text', x: 8, y: 8, w: 85, h: 12, size: 22, weight: 700, content: '{{serial}}', fill: WHITE },
      {
        type: 'text',
        x: 6,
        y: 30,
        w: 90,
        h: 50,
        size: 20,
        content: 'Corner & Crate\n14 Harbour Road\nBristol BS1 4RN',
      },
      {
        type: 'barcode',
        symbology: 'gs1-128',
        payload: '(00){{serial}}',
        x: 4,
        y: 105,
        w: 93.6,
        h: 40,
        moduleWidth: 0.5,
      },
    ];
    const zpl = await exportZpl(buildDocument({ ...FOUR_BY_SIX, elements, dataSource: { serial, serialCount: 500 } }));

    const ssccs = [...zpl.matchAll(/\^FD>;>800(\d{18})\^FS/g)].map(([, sscc]) => sscc);
    expect(new Set(ssccs).size).toBe(500);
    expect(ssccs.filter((sscc) => computeCheckDigit(sscc.slice(0, -1)) !== Number(sscc[17]))).toEqual([]);
    expect(zpl.length).toBeLessThan(3_000_000);
    const [lastLabel] = await renderZpl(zpl.slice(0, zpl.indexOf('^XA')) + zpl.slice(zpl.lastIndexOf('^XA')));
    expect(await decodeBarcodes(lastLabel)).toEqual([{ format: 'Code128', text: '00395212340000005002' }]);
  });
});

describe('artwork', () => {
  it('rotates an 89 × 28 mm design once onto DYMO 99010', async () => {
    const elements = [{ type: 'shape', x: 2, y: 3, w: 20, h: 5 }];
    const [label] = await renderZpl(
      await exportZpl(buildDocument({ stockId: 'dymo-99010', die: { w: 89, h: 28 }, elements })),
    );
    expect([label.width, label.height]).toEqual([224, 712]);
    expect(getInkBounds(label)).toEqual({ x: 160, y: 16, w: 40, h: 160 });
  });

  it.each([
    ['#606060', 1],
    ['#a0a0a0', 0],
  ])('thresholds the solid colour %s to a black ratio of %i', async (color, blackRatio) => {
    const [label] = await renderZpl(await exportZpl(buildRun([{ ...BLACK_BAND, fill: buildSolidFill(color) }])));
    expect(getBlackRatio(label, BLACK_BAND)).toBe(blackRatio);
  });

  it('dithers a gradient', async () => {
    const stops = [
      { color: '#000000', pos: 0 },
      { color: '#ffffff', pos: 1 },
    ];
    const gradient = { type: 'shape', x: 0, y: 0, w: 48, h: 8, fill: { kind: 'linear', angle: 0, stops } };
    const [label] = await renderZpl(await exportZpl(buildRun([gradient])));
    const blackRatios = [10, 22, 34].map((x) => getBlackRatio(label, { x, y: 2, w: 4, h: 4 }));
    expect(blackRatios).toEqual([expect.closeTo(0.75, 1), expect.closeTo(0.5, 1), expect.closeTo(0.25, 1)]);
  });

  it('dithers a photo', async () => {
    const assets = { 'assets/photo.png': encodePng(buildBitmap(16, 16, () => [192, 192, 192, 255])) };
    const [label] = await renderZpl(await exportZpl(buildRun([{ type: 'image' }]), {}, { assets }));
    expect(getBlackRatio(label, { x: 8, y: 8, w: 8, h: 8 })).toBe(0.25);
  });

  it('prints a line that is thinner than a dot one dot thick', async () => {
    const line = { type: 'shape', shape: 'line', y: 5.01, stroke: { color: '#000000', width: 0.05 } };
    const [label] = await renderZpl(await exportZpl(buildRun([line])));
    expect(getInkBounds(label)).toEqual({ x: 40, y: 80, w: 160, h: 1 });
  });

  it.each([5, 5.01, 5.04, 5.07, 5.09, 5.11])('prints a 0.05 mm rectangle at y = %d one dot thick', async (y) => {
    const [label] = await renderZpl(await exportZpl(buildRun([{ type: 'shape', y, h: 0.05 }])));
    expect(getInkBounds(label)).toMatchObject({ w: 160, h: 1 });
  });

  it('leaves spot layers out', async () => {
    const spotLayers = [{ id: 'white', kind: 'white', name: 'White ink' }];
    const document = buildRun([BLACK_BAND, { ...BLACK_BAND, layer: 'white' }], ['Fig'], { spotLayers });
    const [label] = await renderZpl(await exportZpl(document));
    expect(getBlackRatio(label, BLACK_BAND)).toBe(1);
  });

  it('splits a 4 × 6 in graphic at 300 dpi into bands under 100,000 bytes', async () => {
    const star = { type: 'shape', shape: 'star', x: -20, y: -20, w: 140, h: 200 };
    const document = buildDocument({ ...FOUR_BY_SIX, elements: [star] });
    const zpl = await exportZpl(document, { zplDpi: 300 });

    expect([...zpl.matchAll(/\^GFA,(\d+)/g)].map(([, byteCount]) => Number(byteCount))).toEqual([
      99_900, 99_900, 70_200,
    ]);
    expect(countDifferingDots((await renderZpl(zpl))[0], await renderZplPreview(document, { dpi: 300 }))).toBe(0);
  });
});
