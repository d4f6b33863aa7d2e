import fc from 'fast-check';
import { listRulerTicks } from './rulerTicks';

function listMajorValues(geometry) {
  return listRulerTicks(geometry).flatMap(({ level, value }) => (level === 'major' ? [value] : []));
}

it.each([
  ['every 10 mm at physical size', { unit: 'mm', scale: 6, origin: 70, length: 260 }, [-10, 0, 10, 20, 30]],
  ['every millimetre when zoomed in', { unit: 'mm', scale: 50, origin: -500, length: 160 }, [10, 11, 12, 13]],
  ['every 200 mm on the largest label', { unit: 'mm', scale: 0.3, origin: 10, length: 200 }, [0, 200, 400, 600]],
  ['every half inch at physical size', { unit: 'in', scale: 6, origin: 10, length: 260 }, [0, 0.5, 1, 1.5]],
])('numbers %s', (_name, geometry, expected) => {
  expect(listMajorValues(geometry)).toEqual(expected);
});

it('marks the halfway tick on both sides of the origin', () => {
  const ticks = listRulerTicks({ unit: 'mm', scale: 6, origin: 60, length: 120 });
  expect(ticks.filter(({ level }) => level === 'middle')).toEqual([
    { position: 30, value: -5, level: 'middle' },
    { position: 90, value: 5, level: 'middle' },
  ]);
});

describe.each([
  ['mm', 1],
  ['in', 25.4],
])('at any zoom in %s', (unit, millimetersPerUnit) => {
  const geometryArbitrary = fc.record({
    unit: fc.constant(unit),
    scale: fc.integer({ min: -30, max: 80 }).map((exponent) => 2 ** (exponent / 10)),
    origin: fc.integer({ min: -5000, max: 5000 }),
    length: fc.constant(360),
  });

  it('puts a tick where its value lies on the label', () => {
    fc.assert(
      fc.property(geometryArbitrary, (geometry) => {
        const [{ position, value }] = listRulerTicks(geometry);
        expect((position - geometry.origin) / geometry.scale).toBeCloseTo(value * millimetersPerUnit, 6);
      }),
      { seed: 1 },
    );
  });

  it('keeps ticks at least 3 points apart', () => {
    fc.assert(
      fc.property(geometryArbitrary, (geometry) => {
        const [first, second] = listRulerTicks(geometry);
        expect(second.position - first.position).toBeGreaterThanOrEqual(3);
      }),
      { seed: 2 },
    );
  });
});
