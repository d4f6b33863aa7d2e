import { buildElement, buildSolidFill } from '../../../test/support/documents';
import { formatPathData } from '../geometry/path';
import { renderShape } from './renderShape';

const STOPS = [
  { color: '#ff0000', pos: 0 },
  { color: '#0000ff', pos: 1 },
];
const getNodes = (fields) => renderShape(buildElement({ type: 'shape', w: 20, h: 10, ...fields })).nodes;

describe('outlines', () => {
  it.each([
    [{ shape: 'rect' }, 'M0 0L20 0L20 10L0 10Z'],
    [{ shape: 'line' }, 'M0 5L20 5'],
    [{ shape: 'polygon', pointCount: 3 }, 'M10 0L20 10L0 10Z'],
    [{ shape: 'star', pointCount: 4, innerRatio: Math.SQRT2 / 5 }, 'M10 0L12 4L20 5L12 6L10 10L8 6L0 5L8 4Z'],
    [{ shape: 'path', vector: { width: 2, height: 2, paths: [{ data: 'M0 0L2 1L1 2Z' }] } }, 'M0 0L20 5L10 10Z'],
  ])('fills the box with %j', (fields, expectedData) => {
    expect(formatPathData(getNodes(fields)[0].path)).toBe(expectedData);
  });

  it('draws an ellipse through the middle of each side', () => {
    const endPoints = getNodes({ shape: 'ellipse' })[0].path.map(({ coordinates }) => coordinates.slice(-2));
    expect(endPoints).toEqual([[10, 0], [20, 5], [10, 10], [0, 5], [10, 0], []]);
  });

  it.each([
    ['no artwork', { shape: 'path' }],
    ['invalid path data', { shape: 'path', vector: { width: 1, height: 1, paths: [{ data: 'x' }] } }],
    ['no fill and a stroke of width 0', { filled: false, stroke: { color: '#000000', width: 0 } }],
    [
      'no fill and dashes that round to 0',
      { filled: false, stroke: { color: '#000000', width: 1e-5, dash: 'dashed' } },
    ],
  ])('draws nothing for a shape with %s', (_, fields) => {
    expect(getNodes(fields)).toEqual([]);
  });
});

describe('paints', () => {
  it("gives the element's fill only to the paths without a colour of their own", () => {
    const vector = { width: 1, height: 1, paths: [{ data: 'M0 0L1 1' }, { data: 'M0 0L1 1', color: '#ff0000' }] };
    const nodes = getNodes({ shape: 'path', vector, fill: buildSolidFill('#00ff00') });
    expect(nodes.map((node) => node.fill.color.hex)).toEqual(['#00ff00', '#ff0000']);
  });

  it.each([
    [0, { x: 0, y: 5 }, { x: 20, y: 5 }],
    [90, { x: 10, y: 0 }, { x: 10, y: 10 }],
  ])('spans the box with a linear gradient at %d°', (angle, start, end) => {
    expect(getNodes({ fill: { kind: 'linear', stops: STOPS, angle } })[0].fill).toMatchObject({ start, end });
  });

  it('centres a radial gradient in the box', () => {
    expect(getNodes({ fill: { kind: 'radial', stops: STOPS } })[0].fill).toMatchObject({
      center: { x: 10, y: 5 },
      radius: 10,
    });
  });

  it('sorts the stops and extends them to both ends', () => {
    const stops = [
      { color: '#0000ff', pos: 0.8 },
      { color: '#ff0000', pos: 0.3 },
    ];
    const [{ fill }] = getNodes({ fill: { kind: 'linear', stops } });
    expect(fill.stops.map(({ offset, color }) => `${offset} ${color.hex}`)).toEqual([
      '0 #ff0000',
      '0.3 #ff0000',
      '0.8 #0000ff',
      '1 #0000ff',
    ]);
  });

  it('paints a gradient with one stop as that colour, with its inks', () => {
    const stops = [{ color: '#ff0000', cmyk: [0, 100, 100, 0], pos: 0 }];
    expect(getNodes({ fill: { kind: 'linear', stops } })[0].fill).toEqual({
      kind: 'solid',
      color: { hex: '#ff0000', cmyk: [0, 100, 100, 0] },
    });
  });

  it.each([
    ['dashed', [2, 1.5], 'butt'],
    ['dotted', [0.005, 1], 'round'],
  ])('scales a %s stroke with its width', (dash, dashes, cap) => {
    expect(getNodes({ stroke: { color: '#000000', width: 0.5, dash } })[0].stroke).toMatchObject({ dashes, cap });
  });
});
