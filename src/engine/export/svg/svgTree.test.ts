import {
  buildGradientStops,
  buildImageAsset,
  buildImageNode,
  buildItem,
  buildRectangleNode,
  buildStrokeStyle,
  buildTextNode,
  buildColor,
} from '../../../../test/support/displayLists';
import { createItemSvg } from './svgTree';

const BOX = { x: 0, y: 0, w: 10, h: 10 };
const IMAGE = buildImageAsset(1, 1, () => [255, 0, 0, 255]);
const GRADIENT_NODE = buildRectangleNode(BOX, {
  fill: { kind: 'radial', center: { x: 5, y: 5 }, radius: 5, stops: buildGradientStops('#ff0000', '#0000ff') },
});

function listIds({ attributes, children }) {
  return [...(attributes.id ? [attributes.id] : []), ...children.flatMap(listIds)];
}

it('returns the same tree for the same item and prefix', () => {
  const item = buildItem([GRADIENT_NODE]);

  expect(createItemSvg(item, 'canvas')).toBe(createItemSvg(item, 'canvas'));
});

it('draws all glyphs of a text node as one path', () => {
  const item = buildItem([buildTextNode({ x: 0, y: 2, fontSize: 2, glyphs: [{}, {}] })]);

  expect(createItemSvg(item, 'canvas').children).toMatchObject([
    { tag: 'path', attributes: { d: 'M0 1l1 0l0 1l-1 0zM2 1l1 0l0 1l-1 0z', fill: '#000000' } },
  ]);
});

it('draws a text outline behind the fill', () => {
  const stroke = buildStrokeStyle({ color: buildColor('#ff0000') });
  const { children } = createItemSvg(buildItem([buildTextNode({ x: 0, y: 2, fontSize: 2 }, { stroke })]), 'canvas');

  expect(children.map(({ attributes }) => [attributes.stroke, attributes.fill])).toEqual([
    ['#ff0000', 'none'],
    [undefined, '#000000'],
  ]);
});

it('draws all bars of a barcode node as one path', () => {
  const node = {
    kind: 'bars',
    x: 0,
    y: 0,
    moduleWidth: 1,
    widths: [1, 1, 2],
    height: 5,
    guardIndexes: new Set(),
    color: buildColor('#000000'),
  };

  expect(createItemSvg(buildItem([node]), 'canvas').children).toMatchObject([
    { tag: 'path', attributes: { d: 'M0 0L1 0L1 5L0 5ZM2 0L4 0L4 5L2 5Z' } },
  ]);
});

it('gives distinct ids to the gradients and clip paths of each node, element and prefix', () => {
  const nodes = [GRADIENT_NODE, buildImageNode(IMAGE, BOX, BOX)];
  const items = ['a b', 'a_b'].map((elementId) => buildItem(nodes, { elementId }));

  const ids = ['editor', 'layers'].flatMap((idPrefix) =>
    items.flatMap((item) => listIds(createItemSvg(item, idPrefix))),
  );

  expect(new Set(ids).size).toBe(8);
});

it('encodes the characters of an element id that would end a URL reference', () => {
  const [, path] = createItemSvg(buildItem([GRADIENT_NODE], { elementId: 'a) "b' }), ':r1:').children;

  expect(path.attributes.fill).toBe('url(#_x3A_r1_x3A_-a_x29__x20__x22_b_0)');
});

it('omits an image of zero width', () => {
  expect(createItemSvg(buildItem([buildImageNode(IMAGE, { ...BOX, w: 0 })]), 'canvas').children).toEqual([]);
});
