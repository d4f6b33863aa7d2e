// Checks the CMYK and separations PDFs with Ghostscript, which must be installed as `gs`.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PNG } from 'pngjs';
import { createRollStock } from '../../src/engine/document/customStock';
import { buildDocument } from '../support/documents';
import { exportTestFile } from '../support/export';
import { measureInkCoverage, separatePlates, type Plates } from '../support/ghostscript';

const DPI = 254;
const PIXELS_PER_MILLIMETER = 10;
const PROCESS_INKS = ['Cyan', 'Magenta', 'Yellow', 'Black'];

const DIE = { shape: 'swing', w: 60, h: 80, holeDiameter: 4, bleed: 3 };
/** Millimetres from the edge of the page to the die. */
const PAGE_MARGINS = { pdf: 3, 'batch-pdf': 0, separations: 15 };
const SPOT_LAYERS = [
  { id: 'white', kind: 'white', name: '白インキ' },
  { id: 'varnish', kind: 'varnish', name: 'Varnish #2' },
  { id: 'foil', kind: 'foil', name: 'Gold foil' },
  { id: 'die', kind: 'dieline', name: 'CutContour' },
];
const SPOT_INKS = SPOT_LAYERS.map((layer) => layer.name);

const BACKGROUND_FILL = { kind: 'solid', stops: [{ color: '#a08060', cmyk: [20, 40, 60, 0], pos: 0 }] };
const BACKGROUND = { type: 'shape', x: -3, y: -3, w: 66, h: 86, fill: BACKGROUND_FILL };
const BLACK_ELEMENTS = [
  { type: 'text', x: 5, y: 16, w: 50, h: 8, content: 'Vesper', size: 16 },
  { type: 'barcode', x: 3, y: 60, w: 38, h: 16, symbology: 'ean13', payload: '4006381333931' },
  { type: 'qr', x: 42, y: 60, w: 15, h: 15, payload: 'Vesper' },
  { type: 'shape', x: 10, y: 45, w: 10, h: 5, shadow: { dx: 15, dy: 0, blur: 1, color: '#00000080' } },
];
/** Each covers the point 35 mm down and 10, 30 or 50 mm across. */
const SPOT_ELEMENTS = [
  { type: 'shape', x: 5, y: 30, w: 10, h: 10, layer: 'white' },
  { type: 'image', x: 25, y: 30, w: 10, h: 10, layer: 'varnish', assetPath: 'cut-out.png' },
  { type: 'shape', x: 45, y: 30, w: 10, h: 10, layer: 'foil', shape: 'ellipse' },
];

type PressFormat = keyof typeof PAGE_MARGINS;

/** A red square with a transparent first row. */
function createCutOut(): Uint8Array {
  const png = new PNG({ width: 100, height: 100 });
  png.data.fill(Buffer.from([255, 0, 0, 255]), png.width * 4);
  return new Uint8Array(PNG.sync.write(png));
}

function exportCmyk(format: PressFormat, elements: object[], spotLayers: object[] = []): Promise<Uint8Array> {
  const document = buildDocument({ die: DIE, customStock: createRollStock(DIE), spotLayers, elements });
  return exportTestFile(document, { format, colorMode: 'cmyk' }, { assets: { 'cut-out.png': createCutOut() } });
}

/** The spot elements lie beneath the process art, where a knockout would erase them. */
function exportFullLabel(format: PressFormat): Promise<Uint8Array> {
  return exportCmyk(format, [...SPOT_ELEMENTS, BACKGROUND, ...BLACK_ELEMENTS], SPOT_LAYERS);
}

function getPageWidth(format: PressFormat): number {
  return (DIE.w + 2 * PAGE_MARGINS[format]) * PIXELS_PER_MILLIMETER;
}

function separatePage(pdf: Uint8Array, format: PressFormat, pageIndex = 0): Plates {
  const height = (DIE.h + 2 * PAGE_MARGINS[format]) * PIXELS_PER_MILLIMETER;
  return separatePlates(pdf, pageIndex, DPI, { width: getPageWidth(format), height });
}

/** Returns the percentage of each ink that prints at `x`, `y`, in millimetres from the die's top-left corner. */
function readInks(plates: Plates, format: PressFormat, x: number, y: number): Record<string, number> {
  const [column, row] = [x, y].map((length) => Math.round((length + PAGE_MARGINS[format]) * PIXELS_PER_MILLIMETER));
  const inks: Record<string, number> = {};
  for (const [inkName, samples] of Object.entries(plates)) {
    const percentage = Math.round(100 * (1 - samples[row * getPageWidth(format) + column] / 255));
    if (percentage > 0) inks[inkName] = percentage;
  }
  return inks;
}

for (const format of ['pdf', 'batch-pdf'] as const) {
  test(`${format} gives the four process plates and one plate for each spot layer`, async () => {
    const plates = separatePage(await exportFullLabel(format), format);
    assert.deepEqual(Object.keys(plates).sort(), [...PROCESS_INKS, ...SPOT_INKS].sort());
  });

  test(`${format} prints each spot ink solid over the process art`, async () => {
    const plates = separatePage(await exportFullLabel(format), format);
    const processInks = { Cyan: 20, Magenta: 40, Yellow: 60 };
    assert.deepEqual(readInks(plates, format, 10, 35), { ...processInks, 白インキ: 100 });
    assert.deepEqual(readInks(plates, format, 30, 35), { ...processInks, 'Varnish #2': 100 });
    assert.deepEqual(readInks(plates, format, 50, 35), { ...processInks, 'Gold foil': 100 });
    assert.deepEqual(readInks(plates, format, 32, 9.2), { ...processInks, CutContour: 100 });
  });

  test(`${format} has the same process plates with and without spot layers`, async () => {
    const withSpots = separatePage(await exportFullLabel(format), format);
    const withoutSpots = separatePage(await exportCmyk(format, [BACKGROUND, ...BLACK_ELEMENTS]), format);
    const changedInks = PROCESS_INKS.filter((ink) => Buffer.compare(withSpots[ink], withoutSpots[ink]) !== 0);
    assert.deepEqual(changedInks, []);
  });

  test(`${format} prints black text, bars, modules and shadows on K alone`, async () => {
    const coverages = measureInkCoverage(await exportCmyk(format, BLACK_ELEMENTS));
    assert.deepEqual(coverages.map(Math.sign), [0, 0, 0, 1]);
  });

  test(`${format} adds a shadow without lightening the inks beneath it`, async () => {
    const plates = separatePage(await exportFullLabel(format), format);
    assert.deepEqual(readInks(plates, format, 30, 47.5), { Cyan: 20, Magenta: 40, Yellow: 60, Black: 50 });
  });
}

test('separations print each station on its own page', async () => {
  const pdf = await exportFullLabel('separations');
  const pages = [0, 1, 2, 3, 4].map((pageIndex) => separatePage(pdf, 'separations', pageIndex));
  const inksAtFoil = pages.map((plates) => readInks(plates, 'separations', 50, 35));
  assert.deepEqual(inksAtFoil, [{ Cyan: 20, Magenta: 40, Yellow: 60 }, {}, {}, { 'Gold foil': 100 }, {}]);
});

test('separations have crop marks on the plate of a spot ink', async () => {
  const plates = separatePage(await exportFullLabel('separations'), 'separations', 3);
  assert.equal(readInks(plates, 'separations', -7, 0)['Gold foil'], 100);
});
