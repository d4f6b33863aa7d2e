import { buildBitmap, encodePng } from '../../../test/support/bitmaps';
import { buildDocument, buildSolidFill } from '../../../test/support/documents';
import { renderDocument } from '../../../test/support/render';

/** 57 modules of 0.25 mm: the bars span x = 42.5 to 56.75, and the quiet zones 2.5 mm more on each side. */
const CODE = {
  type: 'barcode',
  symbology: 'code128',
  payload: 'A1',
  moduleWidth: 0.25,
  showText: false,
  x: 40,
  y: 40,
  w: 19.25,
  h: 10,
};
const BORDER = { type: 'shape', filled: false, stroke: { color: '#000000', width: 0.2 } };
const WHOLE_LABEL = { x: 2, y: 2, w: 96, h: 96 };

const buildPanel = (color, fields = WHOLE_LABEL) => ({ type: 'shape', fill: buildSolidFill(color), ...fields });
const buildLabel = (elements, fields = {}) => buildDocument({ die: { w: 100, h: 100 }, elements, ...fields });

async function getDiagnosticCodes(document, options) {
  return (await renderDocument(document, options)).diagnostics.map(({ code }) => code);
}

function buildRing(fillRule) {
  const vector = { width: 10, height: 10, paths: [{ data: 'M0 0H10V10H0ZM1 1H9V9H1Z', fillRule }] };
  return { type: 'shape', shape: 'path', vector, ...WHOLE_LABEL };
}

function buildGradient(darkStart) {
  const stops = [
    { color: '#ffffff', pos: darkStart - 0.02 },
    { color: '#000000', pos: darkStart },
  ];
  return { type: 'shape', fill: { kind: 'linear', angle: 0, stops }, ...WHOLE_LABEL };
}

it.each([
  ['a frame around the whole label', [CODE, { ...BORDER, ...WHOLE_LABEL }]],
  ['a frame drawn as a path with a hole', [CODE, buildRing('evenodd')]],
  ['a light panel behind part of the code', [buildPanel('#f5ecd7', { x: 30, y: 30, w: 20, h: 30 }), CODE]],
  [
    'a white panel of the size of the code on a dark label',
    [buildPanel('#102030'), buildPanel('#ffffff', { x: 40, y: 40, w: 19.25, h: 10 }), CODE],
  ],
  ['an own background on a dark label', [buildPanel('#102030'), { ...CODE, background: '#ffffff' }]],
  ['a dark shape that ends at the quiet zone', [CODE, buildPanel('#000000', { x: 30, y: 40, w: 10, h: 10 })]],
  [
    'a circle whose box overlaps a corner',
    [CODE, buildPanel('#000000', { shape: 'ellipse', x: 22, y: 22, w: 20, h: 20 })],
  ],
  ['a text box whose empty part overlaps the code', [CODE, { type: 'text', x: 20, y: 42, content: 'Lot' }]],
  ['a gradient that darkens beyond the code', [buildGradient(0.7), CODE]],
  ['a second code that shares the quiet zone', [CODE, { ...CODE, x: 56.75 }]],
  ['black bars on red, which a scanner sees as white', [buildPanel('#ff2020'), CODE]],
  ['a dark red QR code', [{ type: 'qr', fill: buildSolidFill('#e01010') }]],
])('accepts %s', async (_, elements) => {
  expect(await getDiagnosticCodes(buildLabel(elements))).toEqual([]);
});

it.each([
  ['a border 0.5 mm from the bars', [{ ...BORDER, x: 41.9, y: 38, w: 15.45, h: 14 }, CODE]],
  [
    'a thick border centred outside the quiet zone',
    [{ ...BORDER, stroke: { color: '#000000', width: 3 }, x: 39, y: 30, w: 40, h: 30 }, CODE],
  ],
  [
    'a white panel narrower than the quiet zones on a dark label',
    [buildPanel('#102030'), buildPanel('#ffffff', { x: 42, y: 38, w: 15.25, h: 14 }), CODE],
  ],
  [
    'text over an own background',
    [
      { ...CODE, background: '#ffffff' },
      { type: 'text', x: 35, y: 42, content: 'Lot' },
    ],
  ],
  ['a white shape over the bars', [CODE, buildPanel('#ffffff', { x: 49.2, y: 38, w: 0.5, h: 14 })]],
  [
    'a shape in the quiet zone of a rotated code',
    [{ ...CODE, rotation: 90 }, buildPanel('#000000', { x: 48, y: 35, w: 2, h: 2 })],
  ],
  ['a shadow of the bars', [{ ...CODE, shadow: { dx: 0.3, dy: 0.3, blur: 0.3, color: '#000000' } }]],
])('reports a covered quiet zone for %s', async (_, elements) => {
  expect(await getDiagnosticCodes(buildLabel(elements))).toEqual(['quietZoneCovered']);
});

it.each([
  ['yellow bars', [{ ...CODE, fill: buildSolidFill('#ffd23f') }]],
  ['red bars', [{ ...CODE, fill: buildSolidFill('#e01010') }]],
  ['black bars on a dark label', [buildPanel('#102030'), CODE]],
  ['white bars on a dark label', [buildPanel('#102030'), { ...CODE, fill: buildSolidFill('#ffffff') }]],
  ['a dark own background', [{ ...CODE, background: '#404040' }]],
  ['a gradient that darkens under the bars', [buildGradient(0.51), CODE]],
  ['a path whose inner contour is no hole', [buildRing('nonzero'), CODE]],
])('reports low contrast for %s', async (_, elements) => {
  expect(await getDiagnosticCodes(buildLabel(elements))).toEqual(['lowContrast']);
});

it.each([
  ['light', [240, 235, 220, 255], []],
  ['transparent', [0, 0, 0, 0], []],
  ['dark', [20, 30, 40, 255], ['lowContrast']],
])('judges a %s image behind the code by its pixels', async (_, color, expectedCodes) => {
  const assets = { 'assets/photo.png': encodePng(buildBitmap(200, 200, (x) => (x < 20 ? [0, 0, 0, 255] : color))) };
  const document = buildLabel([{ type: 'image', x: 35, y: 30, w: 30, h: 30 }, CODE]);
  expect(await getDiagnosticCodes(document, { assets })).toEqual(expectedCodes);
});

it('ignores varnish over the code', async () => {
  const spotLayers = [{ id: 'varnish-1', kind: 'varnish', name: 'Gloss' }];
  expect(
    await getDiagnosticCodes(buildLabel([CODE, { ...buildPanel('#000000'), layer: 'varnish-1' }], { spotLayers })),
  ).toEqual([]);
});

describe('in a run', () => {
  const document = buildLabel(
    [
      { ...CODE, payload: '{{Code}}' },
      { type: 'text', x: 25, y: 42, content: '{{Name}}' },
    ],
    {
      dataSource: {
        headers: ['Code', 'Name'],
        rows: [
          ['A1', 'Fig'],
          ['A2', 'Blackcurrant'],
          ['A3', 'Blackcurrant'],
        ],
      },
    },
  );

  it('reports only the records whose text reaches the code', async () => {
    expect(await getDiagnosticCodes(document, { recordIndex: 1 })).toEqual(['quietZoneCovered']);
    expect(await getDiagnosticCodes(document, { recordIndex: 0 })).toEqual([]);
  });

  it('reuses the result when only the encoded data changes', async () => {
    const [diagnostic] = (await renderDocument(document, { recordIndex: 1 })).diagnostics;
    expect((await renderDocument(document, { recordIndex: 2 })).diagnostics[0]).toBe(diagnostic);
  });
});
