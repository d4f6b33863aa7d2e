import fc from 'fast-check';
import { decodeBarcodes } from '../../../test/support/decodeBarcodes';
import { buildDocument, buildSolidFill } from '../../../test/support/documents';
import { exportTestFile } from '../../../test/support/export';
import { renderDocument } from '../../../test/support/render';
import { createDie } from '../document/createDocument';
import { addElement } from '../document/elementEdits';
import { DIE_SHAPES } from '../document/schema';
import { doBoxesOverlap, getBoxCenter } from '../geometry/box';
import { createNewBarcode, createNewQr } from './newCodes';
import { completeElement } from './newElement';
import { BASIC_SHAPES, createNewBackground, createNewImage, createNewShape, findBackground } from './newGraphics';
import { createNewTable, createNewText } from './newText';

const createText = (target) => createNewText(target, 'Your text');
const createTable = (target) =>
  createNewTable(target, [
    ['Item', 'Amount'],
    ['Fruit', '55 g'],
  ]);
const createStar = (target) => createNewShape(target, 'star');
const SCALABLE_CREATORS = [
  createText,
  createTable,
  ...BASIC_SHAPES.map((shape) => (target) => createNewShape(target, shape)),
];

function buildPanel(color, box = { x: -1.5, y: -1.5, w: 53, h: 33 }) {
  return { type: 'shape', ...box, fill: buildSolidFill(color), locked: true, ignoreSafeArea: true };
}

/** Adds one element for each creator to a document of `fields`. `element` is the last of them. */
async function insertElements(fields, ...creators) {
  let document = buildDocument(fields);
  for (const [index, createElement] of creators.entries()) {
    const target = { document, ...(await renderDocument(document)) };
    document = addElement(document, completeElement(createElement(target), `new-${index}`));
  }
  const { diagnostics } = await renderDocument(document);
  return { document, element: document.elements.at(-1), codes: diagnostics.map(({ code }) => code) };
}

function assertNoDiagnostics(sides, creators) {
  const side = fc.constantFrom(...sides);
  const property = fc.asyncProperty(
    fc.constantFrom(...DIE_SHAPES),
    side,
    side,
    fc.constantFrom(...creators),
    async (shape, w, h, createElement) => {
      expect((await insertElements({ die: createDie(shape, { w, h }) }, createElement)).codes).toEqual([]);
    },
  );
  return fc.assert(property, { seed: 1, numRuns: 150 });
}

describe('the size of a new element', () => {
  it('gives text, tables and shapes no diagnostic on any die of 10 to 1,000 mm', () =>
    assertNoDiagnostics([10, 19, 30, 50, 152, 1000], SCALABLE_CREATORS));

  it('gives codes no diagnostic on any die of 25 to 1,000 mm', () =>
    assertNoDiagnostics([25, 30, 40, 89, 152, 1000], [createNewBarcode, createNewQr]));

  it.each(['rect', 'circle'])('fits text into the safe area of a 5 mm %s', async (shape) => {
    expect((await insertElements({ die: { shape, w: 5, h: 5 } }, createText)).codes).toEqual([]);
  });

  it('centres an element on a label whose inset leaves no safe area', async () => {
    const { element } = await insertElements({ die: { w: 6, h: 6, safeInset: 3 } }, createStar);
    expect(getBoxCenter(element)).toEqual({ x: 3, y: 3 });
  });
});

describe('the position of a new element', () => {
  it('stacks text above a barcode on the centre line of a 50 × 30 mm label', async () => {
    const { document, codes } = await insertElements({}, createText, createNewBarcode);
    expect(document.elements).toMatchObject([
      { x: 2, y: 2, w: 46, h: expect.closeTo(6.46), size: 14 },
      { x: expect.closeTo(6.355), y: expect.closeTo(10.32), w: expect.closeTo(37.29), h: expect.closeTo(17.68) },
    ]);
    expect(codes).toEqual([]);
  });

  it('avoids an earlier element', async () => {
    const { document } = await insertElements({}, createStar, createStar);
    expect(doBoxesOverlap(document.elements[0], document.elements[1])).toBe(false);
  });

  it('avoids the edge of a locked panel', async () => {
    const { element } = await insertElements(
      { elements: [buildPanel('#103050', { x: 0, y: 0, w: 50, h: 4 })] },
      createText,
    );
    expect(element.y).toBeGreaterThanOrEqual(4);
  });

  it('ignores a hidden element', async () => {
    expect((await insertElements({ elements: [{ type: 'text', hidden: true }] }, createText)).element.y).toBe(2);
  });
});

describe('new text', () => {
  it.each([
    ['#ffffff', '#103050'],
    ['#000000', '#fdeccb'],
  ])('is %s on a %s background', async (expectedColor, backgroundColor) => {
    const { element } = await insertElements({ elements: [buildPanel(backgroundColor)] }, createText);
    expect(element.fill.stops[0].color).toBe(expectedColor);
  });
});

describe('a new code', () => {
  it.each([
    [
      { w: 50, h: 30 },
      { symbology: 'ean13', rotation: 0 },
    ],
    [
      { w: 28, h: 89 },
      { symbology: 'ean13', rotation: 90 },
    ],
    [
      { w: 30, h: 20 },
      { symbology: 'ean8', rotation: 0 },
    ],
    [{ w: 25, h: 10 }, { symbology: 'datamatrix' }],
  ])('on a label of %j is %j', async (die, expectedFields) => {
    expect((await insertElements({ die }, createNewBarcode)).element).toMatchObject(expectedFields);
  });

  it.each([
    ['2001234567893', createNewBarcode, { w: 50, h: 30 }],
    ['20123451', createNewBarcode, { w: 30, h: 20 }],
    ['ABC-1234', createNewBarcode, { w: 20, h: 20 }],
    ['https://example.com', createNewQr, { w: 15, h: 15 }],
  ])('decodes as %s from a dark label', async (expectedText, createCode, die) => {
    const { document } = await insertElements({ die, elements: [buildPanel('#103050')] }, createCode);
    const barcodes = await decodeBarcodes(await exportTestFile(document, { format: 'png', dpi: 300 }));
    expect(barcodes).toMatchObject([{ text: expectedText }]);
  });

  it('stays on a label that is too small for it, and reports that it does not fit', async () => {
    const { element, codes } = await insertElements({ die: { w: 5, h: 5 } }, createNewQr);
    expect(element).toMatchObject({ w: expect.closeTo(5), h: expect.closeTo(5) });
    expect(codes).toContain('symbolDoesNotFit');
  });
});

describe('a new image', () => {
  it.each([
    ['keeps its proportions', 4000, 3000, { w: 26, h: 19.5 }],
    ['is no larger than 150 dpi allows', 150, 75, { w: 25.4, h: 12.7 }],
    ['of one pixel is large enough to handle', 1, 1, { w: 5.2, h: 5.2 }],
  ])('%s', async (_title, width, height, expectedSize) => {
    const { element } = await insertElements({}, (target) =>
      createNewImage(target, { assetPath: 'a.png', width, height }),
    );
    expect(element).toMatchObject({ w: expect.closeTo(expectedSize.w), h: expect.closeTo(expectedSize.h) });
  });
});

describe('a background', () => {
  it('is locked and covers the bleed without a warning', async () => {
    const { element, codes } = await insertElements({}, ({ document }) =>
      createNewBackground(document.die, 'Background'),
    );
    expect(element).toMatchObject({ x: -1.5, y: -1.5, w: 53, h: 33, locked: true });
    expect(codes).toEqual([]);
  });

  it('is found among panels that cover only a part of the die or are hidden', () => {
    const elements = [
      buildPanel('#103050'),
      buildPanel('#ffffff', { x: 0, y: 0, w: 50, h: 10 }),
      { ...buildPanel('#ffffff'), hidden: true },
    ];
    expect(findBackground(buildDocument({ elements })).id).toBe('element-0');
  });
});
