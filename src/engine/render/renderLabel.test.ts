import fc from 'fast-check';
import { buildBitmap, encodePng } from '../../../test/support/bitmaps';
import { buildDocument } from '../../../test/support/documents';
import { getRunTexts, renderDocument, renderElement } from '../../../test/support/render';

const SHOW_ALLERGENS = { field: 'Allergens', op: 'notEmpty', action: 'show' };
const PRODUCTS = {
  headers: ['Name', 'Allergens'],
  rows: [
    ['Fig', 'Nuts'],
    ['Plum', ' '],
    ['Pear', 'Milk'],
  ],
};
const SHADOW = { dx: 1, dy: 1, blur: 1, color: '#00000080' };

const getItems = async (document, options) => (await renderDocument(document, options)).displayList.items;
const getDiagnostics = async (fields, options) => (await renderDocument(buildDocument(fields), options)).diagnostics;

function editElement(document, index, fields) {
  return { ...document, elements: document.elements.with(index, { ...document.elements[index], ...fields }) };
}

describe('visibility and order', () => {
  it('orders the items by z', async () => {
    const document = buildDocument({
      elements: [
        { type: 'text', z: 5 },
        { type: 'shape', z: -1 },
      ],
    });
    expect((await getItems(document)).map((item) => item.elementId)).toEqual(['element-1', 'element-0']);
  });

  it('neither draws nor checks a hidden element', async () => {
    const result = await renderDocument(buildDocument({ elements: [{ type: 'barcode', payload: 'x', hidden: true }] }));
    expect(result).toMatchObject({ displayList: { items: [] }, diagnostics: [] });
  });

  it('neither draws nor checks an element for a record that fails its rule', async () => {
    const elements = [{ type: 'text', content: '{{Allergens}}', rules: [SHOW_ALLERGENS] }];
    const result = await renderDocument(buildDocument({ elements, dataSource: PRODUCTS }), { recordIndex: 1 });
    expect(result).toMatchObject({ displayList: { items: [] }, diagnostics: [] });
  });

  it('marks the elements with tokens or rules as variable', async () => {
    const elements = [
      { type: 'text' },
      { type: 'text', content: '{{Name}}' },
      { type: 'shape', rules: [SHOW_ALLERGENS] },
    ];
    const items = await getItems(buildDocument({ elements, dataSource: PRODUCTS }));
    expect(items.map((item) => item.isVariable)).toEqual([false, true, true]);
  });
});

describe('caching', () => {
  const document = buildDocument({
    dataSource: PRODUCTS,
    elements: [{ type: 'text' }, { type: 'text', content: '{{Name}}' }, { type: 'shape', rules: [SHOW_ALLERGENS] }],
  });

  it('draws only the elements with tokens again for another record', async () => {
    const firstItems = await getItems(document);
    const items = await getItems(document, { recordIndex: 2 });
    expect(items.map((item, index) => item === firstItems[index])).toEqual([true, false, true]);
    expect(getRunTexts(items[1])).toEqual(['Pear']);
  });

  it('draws only the edited element again, also when it loads a font', async () => {
    const firstItems = await getItems(document);
    const items = await getItems(editElement(document, 0, { font: 'roboto-slab' }));
    expect(items.map((item, index) => item === firstItems[index])).toEqual([false, true, true]);
  });

  it('checks unchanged elements against a new die', async () => {
    await renderDocument(document);
    const { diagnostics } = await renderDocument({ ...document, die: { ...document.die, w: 30 } });
    expect(diagnostics.map(({ elementId }) => elementId)).toEqual(['element-0', 'element-1']);
  });

  it('draws unchanged text in a new CJK font', async () => {
    const teaDocument = buildDocument({ elements: [{ type: 'text', content: '茶' }] });
    await renderDocument(teaDocument);
    const [item] = await getItems({ ...teaDocument, cjkFont: 'noto-sans-tc' });
    expect(item.nodes[0].runs[0].sequences[0].face.postscriptName).toBe('NotoSansTC-Regular');
  });

  it('validates an unchanged barcode with new options', async () => {
    const wrongDocument = buildDocument({ elements: [{ type: 'barcode', payload: '4006381333932' }] });
    expect((await renderDocument(wrongDocument, { correctCheckDigits: true })).diagnostics).toEqual([]);
    expect((await renderDocument(wrongDocument)).diagnostics).toMatchObject([{ code: 'invalidPayload' }]);
  });
});

describe('fields', () => {
  const elements = [{ type: 'text', content: 'Contains {{Allergens}} {{Allergens}}' }];

  it('reports a blank required field once', async () => {
    expect(await getDiagnostics({ elements, dataSource: PRODUCTS }, { recordIndex: 1 })).toEqual([
      { elementId: 'element-0', code: 'emptyField', field: 'Allergens' },
    ]);
  });

  it('accepts a blank optional field', async () => {
    const dataSource = { ...PRODUCTS, optionalFields: ['Allergens'] };
    expect(await getDiagnostics({ elements, dataSource }, { recordIndex: 1 })).toEqual([]);
  });

  it('renders an unknown token empty and reports it', async () => {
    const { item, diagnostics } = await renderElement(elements[0]);
    expect(getRunTexts(item)).toEqual(['Contains']);
    expect(diagnostics).toEqual([{ elementId: 'element-0', code: 'unknownToken', field: 'Allergens' }]);
  });

  it.each([
    ['hides its element', { rules: [SHOW_ALLERGENS] }],
    ['shows its element', { rules: [{ ...SHOW_ALLERGENS, action: 'hide' }] }],
    ['shows a token of that field', { content: '{{Allergens}}', rules: [{ ...SHOW_ALLERGENS, action: 'hide' }] }],
  ])('reports the unknown field of a rule that %s once', async (_, fields) => {
    expect(await getDiagnostics({ elements: [{ type: 'text', ...fields }] })).toEqual([
      { elementId: 'element-0', code: 'unknownToken', field: 'Allergens' },
    ]);
  });

  it('reports the field of an unchanged rule after its column is removed', async () => {
    const document = buildDocument({ elements: [{ type: 'text', rules: [SHOW_ALLERGENS] }], dataSource: PRODUCTS });
    await renderDocument(document);
    expect((await renderDocument({ ...document, dataSource: null })).diagnostics).toMatchObject([
      { code: 'unknownToken' },
    ]);
  });
});

describe('safe area', () => {
  const ROUND_DIE = { shape: 'circle', w: 60, h: 60 };
  const ARC_TEXT = { type: 'text', content: 'HOLLOW LANE', align: 'center', x: 0, w: 60, h: 6 };

  it.each([
    ['a box that leaves it when rotated', {}, { type: 'text', y: 11, rotation: 90 }],
    ['arc text whose glyphs cross it', ROUND_DIE, { ...ARC_TEXT, y: 0, arcRadius: 27 }],
  ])('flags %s', async (_, die, element) => {
    expect(await getDiagnostics({ die, elements: [element] })).toEqual([
      { elementId: 'element-0', code: 'outsideSafeArea' },
    ]);
  });

  it.each([
    ['a box that enters it when rotated', {}, { type: 'text', x: 20, y: -5, w: 10, h: 40, rotation: 90 }],
    ['arc text whose box crosses it', ROUND_DIE, { ...ARC_TEXT, y: 2, arcRadius: 25 }],
    ['a shape that is meant to reach the edge', {}, { type: 'shape', x: -1.5, ignoreSafeArea: true }],
  ])('accepts %s', async (_, die, element) => {
    expect(await getDiagnostics({ die, elements: [element] })).toEqual([]);
  });
});

describe('dot grid', () => {
  it.each([
    ['an upright barcode', { type: 'barcode' }, [50, 50.125]],
    ['a quarter-turned QR code', { type: 'qr', rotation: -90 }, [50, 72.125]],
    ['no other element', { type: 'text' }, [50.05, 50.1]],
  ])('snaps the origin of %s', async (_, fields, expectedOrigin) => {
    const { item } = await renderElement({ ...fields, x: 50.05, y: 50.1 }, { dotPitch: 0.125 });
    expect(item.transform.slice(4)).toEqual(expectedOrigin.map((value) => expect.closeTo(value, 6)));
  });
});

describe('spot layers', () => {
  const FOIL_LAYER = { id: 'foil-1', kind: 'foil', name: 'Gold' };
  const FOIL_TINT = { hex: '#dcb563', cmyk: null };

  async function renderOnFoil(fields, options) {
    const document = buildDocument({ spotLayers: [FOIL_LAYER], elements: [{ layer: 'foil-1', ...fields }] });
    return (await getItems(document, options))[0];
  }

  it('draws the fill and the stroke in the tint, without a shadow', async () => {
    expect(await renderOnFoil({ type: 'shape', stroke: { color: '#ff0000', width: 1 }, shadow: SHADOW })).toMatchObject(
      {
        spotLayer: FOIL_LAYER,
        nodes: [{ fill: { kind: 'solid', color: FOIL_TINT }, stroke: { color: FOIL_TINT } }],
      },
    );
  });

  it('omits the background of a QR code', async () => {
    expect((await renderOnFoil({ type: 'qr', background: '#ffffff' })).nodes).toMatchObject([
      { kind: 'matrix', color: FOIL_TINT },
    ]);
  });

  it('keeps an image as an image', async () => {
    const assets = { 'assets/photo.png': encodePng(buildBitmap(2, 2, () => [0, 0, 0, 255])) };
    expect((await renderOnFoil({ type: 'image' }, { assets })).nodes).toMatchObject([{ kind: 'image' }]);
  });

  it('treats an unknown layer as process art', async () => {
    expect(await renderOnFoil({ type: 'shape', layer: 'deleted' })).toMatchObject({
      spotLayer: null,
      nodes: [{ fill: { color: { hex: '#000000' } } }],
    });
  });
});

it('renders any content in any box with finite bounds', async () => {
  const lengthArbitrary = fc.constantFrom(0, 0.01, 3, 40, 1000);
  const textArbitrary = fc.string({ unit: fc.constantFrom(...'aW1 \n\t茶。🍓\u0301\u200b\ufe00', '\ud800', '{{a}}') });
  const elementArbitrary = fc.record({
    type: fc.constantFrom('text', 'table', 'shape', 'image', 'barcode', 'qr'),
    w: lengthArbitrary,
    h: lengthArbitrary,
    rotation: fc.integer({ min: -360, max: 360 }),
    stroke: fc.option(fc.record({ color: fc.constant('#000000'), width: lengthArbitrary })),
    content: textArbitrary,
    rows: fc.array(fc.array(textArbitrary, { maxLength: 2 }), { maxLength: 2 }),
    size: fc.constantFrom(0.1, 12, 500),
    letterSpacing: fc.constantFrom(-1, 0, 2),
    arcRadius: fc.constantFrom(null, 0, 0.01, -0.01, 20, -1e6),
    vertical: fc.boolean(),
    shape: fc.constantFrom('rect', 'ellipse', 'line', 'polygon', 'star', 'path'),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(elementArbitrary), async (elements) => {
      const items = await getItems(buildDocument({ elements }));
      expect(items.filter((item) => !Object.values(item.bounds).every(Number.isFinite))).toEqual([]);
    }),
    { seed: 1, numRuns: 300 },
  );
});
