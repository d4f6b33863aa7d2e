import fc from 'fast-check';
import { buildBitmap, encodeJpeg, encodePng, getInkBounds, getPixel } from '../../../../test/support/bitmaps';
import { decodeBarcodes } from '../../../../test/support/decodeBarcodes';
import {
  buildDisplayList,
  buildItem,
  buildRectangleNode,
  buildSolidPaint,
} from '../../../../test/support/displayLists';
import { buildDocument } from '../../../../test/support/documents';
import { renderDocument } from '../../../../test/support/render';
import { parseXmlElements, rasterizeSvg } from '../../../../test/support/svg';
import { createSvgFile } from './svgFile';

const BLACK = [0, 0, 0, 255];
const TRANSPARENT = [0, 0, 0, 0];
const SWING_TAG_DIE = { shape: 'swing', w: 25, h: 30, holeDiameter: 4 };
const BACKGROUND_ITEM = buildItem([buildRectangleNode({ x: -5, y: -5, w: 60, h: 40 })]);

/** The default resolution is 10 pixels per millimetre. */
function rasterizeFile(displayList, { includeBleed = false, dpi = 254 } = {}) {
  return rasterizeSvg(createSvgFile(displayList, { includeBleed }), { dpi });
}

function parseFile(displayList) {
  return parseXmlElements(createSvgFile(displayList, { includeBleed: false }));
}

function listLayers(spotLayers) {
  const layers = spotLayers.map((layer, index) => ({ id: `layer-${index}`, kind: 'foil', ...layer }));
  return parseFile(buildDisplayList([], { spotLayers: layers }))
    .filter(({ attributes }) => attributes['inkscape:groupmode'] === 'layer')
    .map(({ attributes }) => ({ id: attributes.id, label: attributes['inkscape:label'] }));
}

describe('physical size', () => {
  it('declares its size in millimetres', () => {
    expect(parseFile(buildDisplayList([]))[0].attributes).toMatchObject({
      width: '50mm',
      height: '30mm',
      viewBox: '0 0 50 30',
    });
  });

  it.each([
    [300, 591, 354],
    [600, 1181, 709],
    [1200, 2362, 1417],
  ])('opens a 50 × 30 mm label at %d dpi as %d × %d pixels', async (dpi, width, height) => {
    const bitmap = await rasterizeFile(buildDisplayList([]), { dpi });

    expect([bitmap.width, bitmap.height]).toEqual([width, height]);
  });

  it('adds the bleed on every side', async () => {
    const item = buildItem([buildRectangleNode({ x: -1, y: -1, w: 52, h: 32 })]);
    const bitmap = await rasterizeFile(buildDisplayList([item]), { includeBleed: true });

    expect([bitmap.width, bitmap.height]).toEqual([530, 330]);
    expect(getInkBounds(bitmap)).toEqual({ x: 5, y: 5, w: 520, h: 320 });
  });
});

describe('content', () => {
  it('clips the artwork to the die and its hole', async () => {
    const bitmap = await rasterizeFile(buildDisplayList([BACKGROUND_ITEM], { die: SWING_TAG_DIE }));

    expect(getPixel(bitmap, 125, 150)).toEqual(BLACK);
    expect([getPixel(bitmap, 10, 10), getPixel(bitmap, 125, 50)]).toEqual([TRANSPARENT, TRANSPARENT]);
  });

  it('draws the die line along the edge and around the hole', async () => {
    const bitmap = await rasterizeFile(buildDisplayList([], { die: SWING_TAG_DIE }), { dpi: 1016 });

    expect(getPixel(bitmap, 500, 0)).toEqual([236, 0, 140, 255]);
    expect(getPixel(bitmap, 500, 120)).toEqual([236, 0, 140, 255]);
  });

  it('writes text as outlines', async () => {
    const { displayList } = await renderDocument(buildDocument({ elements: [{ type: 'text', content: '<b> & "c"' }] }));

    const tags = parseFile(displayList).map(({ name }) => name);

    expect(tags.join(' ')).toBe('svg defs clipPath path g g g path g path');
  });

  it.each([
    ['PNG', encodePng],
    ['JPEG', encodeJpeg],
  ])('embeds a %s image', async (_format, encodeImage) => {
    const assets = { 'assets/photo.png': encodeImage(buildBitmap(8, 8, () => BLACK)) };
    const { displayList } = await renderDocument(buildDocument({ elements: [{ type: 'image' }] }), { assets });

    expect(getPixel(await rasterizeFile(displayList), 150, 150)).toEqual(BLACK);
  });

  it('keeps a barcode readable', async () => {
    const { displayList } = await renderDocument(
      buildDocument({ elements: [{ type: 'barcode', background: '#ffffff' }] }),
    );

    expect(await decodeBarcodes(await rasterizeFile(displayList))).toMatchObject([{ text: '4006381333931' }]);
  });
});

describe('layers', () => {
  it('has an artwork layer and a die line layer without spot layers', () => {
    expect(listLayers([])).toEqual([
      { id: 'Artwork', label: 'Artwork' },
      { id: 'Die_x20_line', label: 'Die line' },
    ]);
  });

  it('orders the layers as a press applies them', () => {
    const layers = listLayers([
      { kind: 'dieline', name: 'Cut' },
      { kind: 'varnish', name: 'Gloss' },
      { kind: 'foil', name: 'Gold' },
      { kind: 'white', name: 'White' },
    ]);

    expect(layers.map(({ label }) => label)).toEqual(['White', 'Artwork', 'Gold', 'Gloss', 'Cut']);
  });

  it('puts each item in the group of its layer', () => {
    const spotLayer = { id: 'foil', kind: 'foil', name: 'Gold' };
    const foilItem = buildItem([buildRectangleNode({ x: 0, y: 0, w: 5, h: 5 }, { fill: buildSolidPaint('#dcb563') })], {
      spotLayer,
    });

    const elements = parseFile(buildDisplayList([foilItem, BACKGROUND_ITEM], { spotLayers: [spotLayer] }));

    const labelsAndFills = elements.flatMap(({ attributes }) => attributes['inkscape:label'] ?? attributes.fill ?? []);
    expect(labelsAndFills).toEqual(['Artwork', '#000000', 'Gold', '#dcb563', 'Die line', 'none']);
  });

  it.each([`<Gold> & "silver" 'foil'`, '"/><script>]]>&amp;', 'Tab\tand\r\nline break', '金箔 ✨'])(
    'keeps the layer name %j as text',
    (name) => {
      expect(listLayers([{ name }])[1].label).toBe(name);
    },
  );

  it('replaces the control characters that XML cannot hold', () => {
    expect(listLayers([{ name: 'A\u0000B\u001dC\uffff' }])[1].label).toBe('A\ufffdB\ufffdC\ufffd');
  });

  it('gives every layer a distinct, valid id', () => {
    const name = fc.oneof(fc.constantFrom('', 'Artwork', 'Artwork_1_', 'Die line', '1'), fc.string({ unit: 'binary' }));
    const property = fc.property(fc.array(fc.record({ name })), (spotLayers) => {
      const ids = listLayers(spotLayers).map(({ id }) => id);

      expect(new Set(ids.filter((id) => /^[A-Za-z_][\w-]*$/.test(id))).size).toBe(spotLayers.length + 2);
    });
    fc.assert(property, { seed: 1 });
  });
});
