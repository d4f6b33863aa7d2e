import { createDie } from '../../engine/document/createDocument';
import { createArcText, createDecoration, createLine, createShape, createTable, getBleedBox } from './elements';
import { createLinearFill } from './fills';

it('puts the omitted edges of a bleed box on the bleed line', () => {
  expect(getBleedBox(createDie('rect', { w: 50, h: 30 }), { bottom: 8 })).toEqual([-1.5, -1.5, 53, 9.5]);
});

it('centres the box of a bottom arc below the centre of its circle', () => {
  const { x, y, w, h } = createArcText('Jam', { center: [30, 30], radius: -20, chord: 36 }, { size: 12 });
  expect([x + w / 2, y + h / 2]).toEqual([30, 50]);
});

it('rotates a line to run between its end points', () => {
  const line = createLine('divider', [10, 0], [10, 20], { stroke: { color: '#000000', width: 1 } });
  expect(line).toMatchObject({ x: 0, y: 9.5, w: 20, h: 1, rotation: 90 });
});

it('checks an unlocked shape against the safe area', () => {
  expect(createShape('badge', [0, 0, 5, 5], { fill: '#000000', locked: false }).ignoreSafeArea).toBe(false);
});

it('spaces the stops of a gradient evenly', () => {
  const { fill } = createShape('sun', [0, 0, 5, 5], { fill: createLinearFill(['#ffffff', '#ffff00', '#ff0000']) });
  expect(fill).toMatchObject({ kind: 'linear', stops: [{ pos: 0 }, { pos: 0.5 }, { pos: 1 }] });
});

it('makes a table as wide as its columns', () => {
  const columns = [
    { width: 20, align: 'left' },
    { width: 12, align: 'right' },
  ];
  expect(createTable([['Salt', '0.4 g']], [3, 4, 10], { columns })).toMatchObject({ x: 3, y: 4, w: 32, h: 10 });
});

describe('a decoration', () => {
  const decoration = createDecoration('pattern', [
    ['#ff0000', 'M10 20L14 20L14 22Z'],
    ['#0000ff', 'M12 21L18 25L12 25Z'],
  ]);

  it('has the bounds of its parts', () => {
    expect(decoration).toMatchObject({ x: 10, y: 20, w: 8, h: 5, vector: { width: 8, height: 5 } });
  });

  it('stores its parts relative to its own box', () => {
    expect(decoration.vector.paths.map((path) => path.data)).toEqual(['M0 0L4 0 4 2Z', 'M2 1L8 5 2 5Z']);
  });

  it('takes its first colour from the editable fill', () => {
    expect(decoration).toMatchObject({
      fill: { stops: [{ color: '#ff0000' }] },
      vector: { paths: [{ color: null }, { color: '#0000ff' }] },
    });
  });
});
