import fc from 'fast-check';
import { DIE_SHAPES, dieSchema } from '../document/schema';
import { getPathBounds } from './bounds';
import { createDieOutline, createDiePath, getDieCornerRadius, getDieHole } from './die';
import { flattenPath, getDistanceToEdge, getPolygonEdges } from './polygon';

const sideArbitrary = fc.integer({ min: 20, max: 150 });
const sizeArbitrary = fc.record({ w: sideArbitrary, h: sideArbitrary, radius: fc.nat(40) });
const SWING_TAG = dieSchema.parse({ shape: 'swing', w: 50, h: 80, holeDiameter: 4 });

it.each(DIE_SHAPES)('extends a %s outline by the offset on every side', (shape) => {
  fc.assert(
    fc.property(sizeArbitrary, fc.integer({ min: -4, max: 4 }), (size, offset) => {
      expect(getPathBounds(createDieOutline(dieSchema.parse({ shape, ...size }), offset))).toEqual({
        x: expect.closeTo(-offset),
        y: expect.closeTo(-offset),
        w: expect.closeTo(size.w + 2 * offset),
        h: expect.closeTo(size.h + 2 * offset),
      });
    }),
    { seed: 1 },
  );
});

it.each(['rect', 'rounded', 'pill', 'swing'])('keeps the safe line of a %s die parallel to its edge', (shape) => {
  fc.assert(
    fc.property(sizeArbitrary, fc.nat(4), (size, inset) => {
      const die = dieSchema.parse({ shape, ...size });
      const edges = flattenPath(createDieOutline(die)).flatMap(getPolygonEdges);
      const deviations = flattenPath(createDieOutline(die, -inset))
        .flat()
        .map((point) => Math.abs(Math.min(...edges.map((edge) => getDistanceToEdge(edge, point))) - inset));
      expect(Math.max(...deviations)).toBeLessThan(0.06);
    }),
    { seed: 1, numRuns: 40 },
  );
});

it('limits the corner radius to half of the shorter side', () => {
  expect(getDieCornerRadius(dieSchema.parse({ shape: 'rounded', w: 50, h: 30, radius: 99 }))).toBe(15);
});

it('grows the hole of a swing tag by the safe inset', () => {
  expect(getDieHole(SWING_TAG, -2)).toEqual({ center: { x: 25, y: 8 }, radius: 4 });
});

it('ignores the hole diameter of any other die', () => {
  expect(getDieHole({ ...SWING_TAG, shape: 'rect' })).toBeNull();
});

it('adds the hole to the die path as a second contour', () => {
  expect(flattenPath(createDiePath(SWING_TAG))).toHaveLength(2);
});
