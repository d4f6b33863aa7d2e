import fc from 'fast-check';
import { getBoxCorners } from './box';
import { getElementTransform, transformCorners, transformPoint } from './matrix';
import { clipEdge, getDistanceToPolygon } from './polygon';

const BOX = { x: 0, y: 0, w: 10, h: 10 };
const buildEdge = ([startX, startY, endX, endY]) => ({ start: { x: startX, y: startY }, end: { x: endX, y: endY } });

it.each([
  [{ x: 5, y: 5 }, 0],
  [{ x: 5, y: -2 }, 2],
  [{ x: 13, y: 14 }, 5],
])('measures the distance from %j to a square as %d', (point, expectedDistance) => {
  expect(getDistanceToPolygon(getBoxCorners(BOX), point)).toBe(expectedDistance);
});

it('measures the same distance at any rotation', () => {
  const coordinateArbitrary = fc.integer({ min: -10, max: 20 });
  fc.assert(
    fc.property(fc.record({ x: coordinateArbitrary, y: coordinateArbitrary }), fc.nat(359), (point, rotation) => {
      const transform = getElementTransform({ ...BOX, rotation });
      expect(getDistanceToPolygon(transformCorners(transform, BOX), transformPoint(transform, point))).toBeCloseTo(
        getDistanceToPolygon(getBoxCorners(BOX), point),
      );
    }),
    { seed: 1, numRuns: 300 },
  );
});

it('clips an edge that passes through a box', () => {
  expect(clipEdge(buildEdge([15, 10, -5, 0]), BOX)).toEqual(buildEdge([10, 7.5, 0, 2.5]));
});

it.each([
  ['runs beside a box', [-1, 0, -1, 10]],
  ['passes the corner of a box', [8, -5, 15, 2]],
])('drops an edge that %s', (_, coordinates) => {
  expect(clipEdge(buildEdge(coordinates), BOX)).toBeNull();
});
