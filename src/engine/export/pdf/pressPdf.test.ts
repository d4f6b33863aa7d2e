import { buildBitmap, encodeJpeg, encodePng, getInkBounds, getPixel } from '../../../../test/support/bitmaps';
import { buildDocument } from '../../../../test/support/documents';
import { exportTestFile } from '../../../../test/support/export';
import { extractPdfText, rasterizePdf } from '../../../../test/support/pdf';
import { inspectPdf } from '../../../../test/support/pdfObjects';

const FOIL = { id: 'foil', kind: 'foil', name: 'Gold foil' };
const DIE_LINE = { id: 'die', kind: 'dieline', name: 'CutContour' };
const ASSETS = {
  photo: encodeJpeg(buildBitmap(64, 64, (x, y) => [4 * x, 4 * y, 90, 255])),
  blackOnWhite: encodePng(buildBitmap(64, 64, (x) => (x < 32 ? [0, 0, 0, 255] : [255, 255, 255, 255]))),
  whiteCutOut: encodePng(buildBitmap(64, 64, (x) => [255, 255, 255, x < 32 ? 255 : 0])),
};
const GRADIENT_STOPS = [
  { color: '#ff0000', pos: 0 },
  { color: '#0000ff', pos: 1 },
];

function exportPressFile(documentFields, format) {
  return exportTestFile(buildDocument(documentFields), { format, colorMode: 'cmyk' }, { assets: ASSETS });
}

async function inspectPressFile(documentFields, format = 'pdf') {
  return inspectPdf(await exportPressFile(documentFields, format));
}

function listProcessColors(content) {
  return [...new Set(content.match(/^[\d. ]+ (k|K|rg|RG)$/gm))];
}

describe.each(['pdf', 'batch-pdf', 'separations'])('%s in CMYK', (format) => {
  it('holds no RGB', async () => {
    const shadow = { dx: 1, dy: 1, blur: 1, color: '#ff3e7f' };
    const elements = [
      { type: 'shape', fill: { kind: 'linear', stops: GRADIENT_STOPS }, stroke: { color: '#00aa00', width: 1 } },
      { type: 'text', fill: { kind: 'radial', stops: GRADIENT_STOPS }, shadow },
      { type: 'image', assetPath: 'photo' },
    ];
    const pdf = await exportPressFile({ elements }, format);

    expect(Buffer.from(pdf).includes('RGB')).toBe(false);
    expect((await inspectPdf(pdf)).content).not.toMatch(/ (rg|RG)$/m);
  });

  it('sets black text, bars and modules in K alone', async () => {
    const { content } = await inspectPressFile(
      { elements: [{ type: 'text' }, { type: 'barcode' }, { type: 'qr' }] },
      format,
    );
    expect(listProcessColors(content)).toEqual(['0 0 0 1 k']);
  });
});

describe('a CMYK PDF', () => {
  it('always has bleed, a TrimBox and a BleedBox', async () => {
    const bleedBox = { x: 0, y: 0, w: 56, h: 36 };
    expect((await inspectPressFile({ die: { bleed: 3 } })).pageBoxes).toEqual([
      { media: bleedBox, bleed: bleedBox, trim: { x: 3, y: 3, w: 50, h: 30 } },
    ]);
  });

  it("uses a colour's own ink values", async () => {
    const fill = { kind: 'solid', stops: [{ color: '#000000', cmyk: [60, 40, 40, 100], pos: 0 }] };
    const stroke = { color: '#ff0000', cmyk: [0, 100, 100, 0], width: 1 };
    const { content } = await inspectPressFile({ elements: [{ type: 'shape', fill, stroke }] });
    expect(listProcessColors(content)).toEqual(['0.6 0.4 0.4 1 k', '0 1 1 0 K']);
  });

  it.each([
    ['multiplies a dark', '#24193380', ['/Multiply']],
    ['does not multiply a white', '#ffffff', []],
  ])('%s shadow', async (_description, color, expected) => {
    const { dictionaries } = await inspectPressFile({
      elements: [{ type: 'shape', shadow: { dx: 1, dy: 1, blur: 1, color } }],
    });
    expect(dictionaries.flatMap(({ BM }) => BM ?? [])).toEqual(expected);
  });

  it.each([
    ['photo', '/DeviceCMYK'],
    ['blackOnWhite', '/DeviceGray'],
  ])('stores the image %s in %s', async (assetPath, colorSpace) => {
    const { images } = await inspectPressFile({ elements: [{ type: 'image', assetPath }] });
    expect(images).toMatchObject([{ ColorSpace: colorSpace }]);
  });
});

describe('spot inks', () => {
  const buildLayers = (names) => names.map((name, index) => ({ id: `layer-${index}`, kind: 'foil', name }));

  it('keep names with any characters', async () => {
    const names = ['PANTONE 871 C', '白インキ', 'Dorure à chaud', 'Foil #41 (a/b) <%>', '✨ 𠮷'];
    expect((await inspectPressFile({ spotLayers: buildLayers(names) })).spotNames).toEqual(names);
  });

  it('get a plate each when their names are repeated, reserved or empty', async () => {
    const { spotNames } = await inspectPressFile({ spotLayers: buildLayers(['Gold', 'Gold', 'Black', 'None', ' ']) });
    expect(spotNames).toEqual(['Gold', 'Gold 2', 'Black 2', 'None 2', 'foil']);
  });

  it('overprint', async () => {
    const { dictionaries } = await inspectPressFile({
      spotLayers: [FOIL],
      elements: [{ type: 'shape', layer: 'foil' }],
    });
    expect(dictionaries).toContainEqual({ OP: 'true', op: 'true', OPM: '1' });
  });

  it.each(['pdf', 'batch-pdf'])('are painted after the process art above them in %s', async (format) => {
    const elements = [{ type: 'shape', layer: 'foil' }, { type: 'shape' }];
    const { content } = await inspectPressFile({ spotLayers: [FOIL], elements }, format);
    expect(content.match(/\b(k|scn)$/gm)).toEqual(['k', 'scn']);
  });
});

describe('separations', () => {
  // The die starts 14 mm inside the page, which is 140 px at 254 dpi.
  const die = { shape: 'swing', w: 30, h: 50, holeDiameter: 4, bleed: 2 };
  const fields = {
    die,
    spotLayers: [{ ...FOIL, name: '金箔' }, DIE_LINE],
    elements: [
      { type: 'shape', x: 5, y: 20, w: 10, h: 10 },
      { type: 'shape', x: 5, y: 35, w: 10, h: 10, layer: 'foil' },
    ],
  };

  /** Returns whether the page has ink at each point, given in label millimetres. */
  async function probeInk(pdf, pageIndex, points) {
    const page = await rasterizePdf(pdf, { dpi: 254, pageIndex });
    return points.map(([x, y]) => getPixel(page, 140 + 10 * x, 140 + 10 * y).some((value) => value < 230));
  }

  it('name one station on each page, the process art first', async () => {
    expect(await extractPdfText(await exportPressFile(fields, 'separations'))).toBe(
      '1/3 CMYK\n2/3 金箔\n3/3 CutContour',
    );
  });

  it('are in register', async () => {
    const boxes = {
      media: { x: 0, y: 0, w: 58, h: 78 },
      bleed: { x: 12, y: 12, w: 34, h: 54 },
      trim: { x: 14, y: 14, w: 30, h: 50 },
    };
    expect((await inspectPressFile(fields, 'separations')).pageBoxes).toEqual([boxes, boxes, boxes]);
  });

  it.each([
    ['process art', 0, [true, false, false, false]],
    ['foil', 1, [false, true, false, false]],
    ['die line and its hole', 2, [false, false, true, true]],
  ])('have only the %s on the page at index %i', async (_description, pageIndex, expected) => {
    const points = [
      [10, 25],
      [10, 40],
      [30, 25],
      [17, 5.6],
    ];
    expect(await probeInk(await exportPressFile(fields, 'separations'), pageIndex, points)).toEqual(expected);
  });

  it('have crop marks on the trim lines, outside the bleed', async () => {
    const points = [
      [-6, 0],
      [30, 56],
      [-2.5, 0],
      [30, 52.5],
    ];
    expect(await probeInk(await exportPressFile(fields, 'separations'), 1, points)).toEqual([true, true, false, false]);
  });

  it('keep a long station name between the ends of the crop marks', async () => {
    const pdf = await exportPressFile({ die, spotLayers: [{ ...FOIL, name: 'Gold foil '.repeat(8) }] }, 'separations');
    expect(getInkBounds(await rasterizePdf(pdf, { dpi: 508, pageIndex: 1 }))).toMatchObject({ x: 110, w: 940 });
  });

  it.each(['blackOnWhite', 'whiteCutOut'])('ink only the motif of the image %s on a spot layer', async (assetPath) => {
    const elements = [{ type: 'image', assetPath, x: 5, y: 20, layer: 'foil' }];
    const pdf = await exportPressFile({ die, spotLayers: [FOIL], elements }, 'separations');
    const points = [
      [10, 30],
      [20, 30],
    ];
    expect(await probeInk(pdf, 1, points)).toEqual([true, false]);
  });
});
