import { loadNodeSkia } from '../../../../scripts/support/nodeGraphics';
import { getInkBounds, getPixel } from '../../../../test/support/bitmaps';
import {
  buildColor,
  buildGradientStops,
  buildImageAsset,
  buildImageNode,
  buildItem,
  buildPathNode,
  buildRectangleNode,
  buildSolidPaint,
  buildStrokeStyle,
  buildTextNode,
} from '../../../../test/support/displayLists';
import { createScale, getElementTransform } from '../../geometry/matrix';
import { createEllipsePath, parsePathData } from '../../geometry/path';
import { rasterizeItems } from './rasterize';

const BLACK = [0, 0, 0, 255];
const WHITE = [255, 255, 255, 255];
const RED = [255, 0, 0, 255];
const BLUE = [0, 0, 255, 255];
const FULL_BOX = { x: 0, y: 0, w: 10, h: 10 };
const NESTED_SQUARES = parsePathData('M1 1H9V9H1Z M3 3H7V7H3Z');
/** 10 × 10 mm at 10 pixels per millimetre. */
const OPTIONS = { transform: createScale(10), width: 100, height: 100, background: '#ffffff' };

let skia;
beforeAll(async () => {
  skia = await loadNodeSkia();
});

function rasterizeNode(node, options = {}) {
  return rasterizeItems(skia, [buildItem([node])], { ...OPTIONS, ...options });
}

describe('items', () => {
  it('leaves the bitmap transparent without a background', () => {
    expect(getPixel(rasterizeItems(skia, [], { ...OPTIONS, background: null }), 50, 50)).toEqual([0, 0, 0, 0]);
  });

  it('draws a later item over an earlier one', () => {
    const items = ['#ff0000', '#0000ff'].map((hex) =>
      buildItem([buildRectangleNode(FULL_BOX, { fill: buildSolidPaint(hex) })]),
    );

    expect(getPixel(rasterizeItems(skia, items, OPTIONS), 50, 50)).toEqual(BLUE);
  });

  it('applies the item transform before the output transform', () => {
    const transform = getElementTransform({ x: 2, y: 4, w: 6, h: 2, rotation: 90 });
    const item = buildItem([buildRectangleNode({ x: 0, y: 0, w: 3, h: 2 })], { transform });

    expect(getInkBounds(rasterizeItems(skia, [item], OPTIONS))).toEqual({ x: 40, y: 20, w: 20, h: 30 });
  });

  it('shows the artwork through a varnish item', () => {
    const spotLayer = { id: 'varnish', kind: 'varnish', name: 'Varnish' };
    const artwork = buildItem([buildRectangleNode(FULL_BOX, { fill: buildSolidPaint('#ff0000') })]);
    const varnish = buildItem([buildRectangleNode(FULL_BOX, { fill: buildSolidPaint('#0000ff') })], { spotLayer });

    expect(getPixel(rasterizeItems(skia, [artwork, varnish], OPTIONS), 50, 50)).toEqual([153, 0, 102, 255]);
  });

  it('clips the items with the even-odd rule and keeps the background', () => {
    const bitmap = rasterizeNode(buildRectangleNode(FULL_BOX), { clip: NESTED_SQUARES });

    expect([5, 20, 50].map((x) => getPixel(bitmap, x, 50))).toEqual([WHITE, BLACK, WHITE]);
  });

  it('draws no intermediate levels without antialiasing', () => {
    const bitmap = rasterizeNode(buildPathNode(createEllipsePath(FULL_BOX)), { antiAlias: false });

    expect(new Set(bitmap.data)).toEqual(new Set([0, 255]));
  });
});

describe('paths', () => {
  it.each([
    ['nonzero', BLACK],
    ['evenodd', WHITE],
  ])('fills nested contours with the %s rule', (fillRule, expectedColor) => {
    expect(getPixel(rasterizeNode(buildPathNode(NESTED_SQUARES, { fillRule })), 50, 50)).toEqual(expectedColor);
  });

  it('draws nothing for an empty path', () => {
    expect(getInkBounds(rasterizeNode(buildPathNode([], { stroke: buildStrokeStyle() })))).toBeNull();
  });

  it('centres the stroke on the edge, over the fill', () => {
    const style = { fill: buildSolidPaint('#ff0000'), stroke: buildStrokeStyle({ width: 2 }) };
    const bitmap = rasterizeNode(buildRectangleNode({ x: 2, y: 2, w: 6, h: 6 }, style));

    expect([9, 10, 29, 30].map((x) => getPixel(bitmap, x, 50))).toEqual([WHITE, BLACK, BLACK, RED]);
  });

  it('alternates dashes and gaps', () => {
    const style = { fill: null, stroke: buildStrokeStyle({ dashes: [3, 1] }) };
    const bitmap = rasterizeNode(buildPathNode(parsePathData('M0 5L10 5'), style));

    expect([29, 30, 39, 40].map((x) => getPixel(bitmap, x, 50))).toEqual([BLACK, WHITE, WHITE, BLACK]);
  });

  it('interpolates a linear gradient and extends its end colours', () => {
    const stops = buildGradientStops('#ff0000', '#0000ff');
    const fill = { kind: 'linear', start: { x: 2.05, y: 0 }, end: { x: 7.05, y: 0 }, stops };
    const bitmap = rasterizeNode(buildRectangleNode(FULL_BOX, { fill }));

    expect([5, 30, 95].map((x) => getPixel(bitmap, x, 50))).toEqual([RED, [204, 0, 51, 255], BLUE]);
  });

  it('runs a radial gradient from its centre outward', () => {
    const stops = buildGradientStops('#ff0000', '#0000ff');
    const fill = { kind: 'radial', center: { x: 2.05, y: 5.05 }, radius: 5, stops };
    const bitmap = rasterizeNode(buildRectangleNode(FULL_BOX, { fill }));

    expect([20, 10, 95].map((x) => getPixel(bitmap, x, 50))).toEqual([RED, [204, 0, 51, 255], BLUE]);
  });
});

describe('text', () => {
  it('advances each glyph along the baseline', () => {
    const node = buildTextNode({ x: 1, y: 5, fontSize: 2, glyphs: [{ advance: 1.5 }, { advance: 1 }, {}] });

    expect(getInkBounds(rasterizeNode(node))).toEqual({ x: 10, y: 40, w: 60, h: 10 });
  });

  it('rotates a run about its origin', () => {
    const node = buildTextNode({ x: 5, y: 1, fontSize: 2, rotation: 90, glyphs: [{}, {}] });

    expect(getInkBounds(rasterizeNode(node))).toEqual({ x: 50, y: 10, w: 10, h: 30 });
  });

  it('raises only the glyph that has a rise', () => {
    const bitmap = rasterizeNode(buildTextNode({ x: 1, y: 5, fontSize: 2, glyphs: [{ rise: 1 }, {}] }));

    expect([getPixel(bitmap, 15, 25), getPixel(bitmap, 15, 45), getPixel(bitmap, 35, 45)]).toEqual([
      BLACK,
      WHITE,
      BLACK,
    ]);
  });

  it('draws the outline behind the fill', () => {
    const style = { fill: buildSolidPaint('#ff0000'), stroke: buildStrokeStyle({ width: 2 }) };
    const bitmap = rasterizeNode(buildTextNode({ x: 2, y: 8, fontSize: 12 }, style));

    expect([9, 10, 19, 20].map((x) => getPixel(bitmap, x, 50))).toEqual([WHITE, BLACK, BLACK, RED]);
  });
});

describe('images', () => {
  it('shows only the clipped part of an image', () => {
    const node = buildImageNode(
      buildImageAsset(4, 4, () => RED),
      FULL_BOX,
      { x: 2, y: 3, w: 5, h: 4 },
    );

    expect(getInkBounds(rasterizeNode(node))).toEqual({ x: 20, y: 30, w: 50, h: 40 });
  });

  it('shows the background through transparent pixels', () => {
    const image = buildImageAsset(10, 10, (x) => (x < 5 ? RED : [0, 0, 0, 0]));
    const bitmap = rasterizeNode(buildImageNode(image, FULL_BOX), { background: '#0000ff' });

    expect([20, 80].map((x) => getPixel(bitmap, x, 50))).toEqual([RED, BLUE]);
  });
});

describe('matrix symbols', () => {
  it.each([0, 90, 17, 45])('leaves no seam between dark modules at %d°', (rotation) => {
    const modules = new Uint8Array(21 * 21).fill(1);
    const node = {
      kind: 'matrix',
      x: 0.13,
      y: 0.27,
      moduleWidth: 0.437,
      color: buildColor('#000000'),
      columnCount: 21,
      rowCount: 21,
      getModules: () => modules,
    };
    const item = buildItem([node], { transform: getElementTransform({ ...FULL_BOX, rotation }) });

    const center = rasterizeItems(skia, [item], {
      ...OPTIONS,
      transform: [10, 0, 0, 10, -25, -25],
      width: 50,
      height: 50,
    });

    expect(new Set(center.data.filter((_, index) => index % 4 === 0))).toEqual(new Set([0]));
  });
});
