import fc from 'fast-check';
import { DIE_SHAPES, dieSchema } from '../document/schema';
import { getBoxCorners } from './box';
import { createDiePath } from './die';
import { flattenPath, getDistanceToEdge, getPolygonEdges, getWindingNumber } from './polygon';
import { isInsideSafeArea } from './safeArea';

const SWING_TAG = { shape: 'swing', w: 40, h: 70, holeDiameter: 4 };

function isBoxSafe(dieFields, [x, y, w, h]) {
  return isInsideSafeArea(dieSchema.parse({ w: 50, h: 30, ...dieFields }), getBoxCorners({ x, y, w, h }));
}

it.each([
  ['a box exactly on the safe line', { shape: 'rect', w: 63.5, h: 38.1 }, [2, 2, 59.5, 34.1]],
  ['a box inside a corner radius smaller than the inset', { shape: 'rounded', radius: 1.76 }, [2, 2, 46, 26]],
  ['the square inscribed in a circle', { shape: 'circle', w: 40, h: 40 }, [7.27, 7.27, 25.46, 25.46]],
  ['the straight part of a pill', { shape: 'pill' }, [15, 2, 20, 26]],
  ['a box that touches the ring of a hole', SWING_TAG, [5, 10.8, 30, 10]],
])('accepts %s', (_, die, box) => {
  expect(isBoxSafe(die, box)).toBe(true);
});

it.each([
  ['a box 0.02 mm over the safe line', { shape: 'rect' }, [1.98, 2, 10, 10]],
  ['a box in a rounded corner', { shape: 'rounded', radius: 6 }, [2, 2, 10, 10]],
  ['a box in the top-left corner of a circle', { shape: 'circle', w: 40, h: 40 }, [4, 4, 15, 6]],
  ['a box across the curve of an ellipse', { shape: 'ellipse' }, [6, 6, 38, 18]],
  ['a box across the end of a pill', { shape: 'pill' }, [10, 2, 20, 26]],
  ['a box in the clipped corner of a swing tag', SWING_TAG, [3, 3, 5, 20]],
  ['a box whose edge crosses the ring of a hole', SWING_TAG, [5, 10.5, 30, 10]],
  ['a box that surrounds the ring of a hole', SWING_TAG, [12, 2.5, 16, 20]],
])('flags %s', (_, die, box) => {
  expect(isBoxSafe(die, box)).toBe(false);
});

it.each(DIE_SHAPES)('agrees with the drawn safe line of a %s die', (shape) => {
  const sideArbitrary = fc.integer({ min: 40, max: 120 });
  const dieArbitrary = fc.record({
    w: sideArbitrary,
    h: sideArbitrary,
    radius: fc.nat(30),
    holeDiameter: fc.nat(12),
    safeInset: fc.nat(4),
  });
  fc.assert(
    fc.property(dieArbitrary, fc.nat(100), fc.nat(100), (fields, xPercentage, yPercentage) => {
      const die = dieSchema.parse({ shape, ...fields });
      const point = { x: (die.w * xPercentage) / 100, y: (die.h * yPercentage) / 100 };
      const [outline, hole = []] = flattenPath(createDiePath(die, -die.safeInset)).map(getPolygonEdges);
      fc.pre([...outline, ...hole].every((edge) => getDistanceToEdge(edge, point) > 0.1));
      expect(isInsideSafeArea(die, [point])).toBe(
        getWindingNumber(outline, point) !== 0 && getWindingNumber(hole, point) === 0,
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});
