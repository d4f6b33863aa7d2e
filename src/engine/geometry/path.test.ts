import fc from 'fast-check';
import { getPathBounds } from './bounds';
import { getElementTransform, invertMatrix } from './matrix';
import { createEllipsePath, createRectanglePath, formatPathData, parsePathData, transformPath } from './path';
import { flattenPath } from './polygon';

const coordinateArbitrary = fc.integer({ min: -100, max: 100 });
const lengthArbitrary = fc.integer({ min: 1, max: 100 });
const boxArbitrary = fc.record({
  x: coordinateArbitrary,
  y: coordinateArbitrary,
  w: lengthArbitrary,
  h: lengthArbitrary,
});

it.each([
  ['relative, horizontal and vertical commands', 'm1 2h3v4l-1 1z', 'M1 2L4 2L4 6L3 7Z'],
  ['a quadratic curve', 'M0 0Q3 3 6 0', 'M0 0C2 2 4 2 6 0'],
  ['a smooth curve', 'M0 0C0 1 1 2 2 2S4 1 4 0', 'M0 0C0 1 1 2 2 2C3 2 4 1 4 0'],
  ['invalid data', '<script>', ''],
])('parses %s', (_, data, expectedData) => {
  expect(formatPathData(parsePathData(data))).toBe(expectedData);
});

it('converts an arc to curves', () => {
  expect(getPathBounds(parsePathData('M0 5A5 5 0 0 1 10 5')).h).toBeCloseTo(5);
});

it('parses its own path data back', () => {
  fc.assert(
    fc.property(boxArbitrary, fc.nat(60), (box, cornerRadius) => {
      const data = formatPathData(createRectanglePath(box, cornerRadius));
      expect(formatPathData(parsePathData(data))).toBe(data);
    }),
    { seed: 1 },
  );
});

it('keeps a rounded rectangle in its box, whatever the radius', () => {
  fc.assert(
    fc.property(boxArbitrary, fc.nat(500), (box, cornerRadius) => {
      expect(getPathBounds(createRectanglePath(box, cornerRadius))).toEqual(box);
    }),
    { seed: 1 },
  );
});

it('draws an ellipse that satisfies the ellipse equation', () => {
  fc.assert(
    fc.property(boxArbitrary, (box) => {
      for (const { x, y } of flattenPath(createEllipsePath(box)).flat()) {
        expect(Math.hypot((2 * (x - box.x)) / box.w - 1, (2 * (y - box.y)) / box.h - 1)).toBeCloseTo(1, 3);
      }
    }),
    { seed: 1, numRuns: 30 },
  );
});

it('restores a path through the inverse transform', () => {
  fc.assert(
    fc.property(boxArbitrary, fc.nat(359), (box, rotation) => {
      const transform = getElementTransform({ ...box, rotation });
      const path = createRectanglePath(box);
      expect(formatPathData(transformPath(invertMatrix(transform), transformPath(transform, path)))).toBe(
        formatPathData(path),
      );
    }),
    { seed: 1 },
  );
});
