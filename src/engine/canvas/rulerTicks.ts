import type { Unit } from '../document/schema';
import { convertToMillimeters } from '../geometry/units';

interface RulerTick {
  /** Screen points from the start of the ruler. */
  position: number;
  /** In the ruler's unit. */
  value: number;
  level: 'major' | 'middle' | 'minor';
}

interface RulerGeometry {
  unit: Unit;
  /** Points per millimetre. */
  scale: number;
  /** Position of the value 0, in points. */
  origin: number;
  /** In points. */
  length: number;
}

/** The distance between major ticks in the ruler's unit, and the number of ticks in that distance. */
type Graduation = readonly [interval: number, tickCount: number];

// prettier-ignore
const GRADUATIONS: Record<Unit, readonly Graduation[]> = {
  mm: [[1, 10], [2, 4], [5, 5], [10, 10], [20, 4], [50, 10], [100, 10], [200, 4], [500, 10], [1000, 10]],
  in: [[0.1, 10], [0.25, 8], [0.5, 8], [1, 8], [2, 8], [5, 5], [10, 10], [20, 4], [50, 5]],
};
/** Points between major ticks. Inch values have decimals, so their numbers are wider. */
const MIN_MAJOR_SPACINGS: Record<Unit, number> = { mm: 34, in: 46 };

function getGraduation(unit: Unit, scale: number): Graduation {
  const graduations = GRADUATIONS[unit];
  return (
    graduations.find(([interval]) => convertToMillimeters(interval, unit) * scale >= MIN_MAJOR_SPACINGS[unit]) ??
    graduations[graduations.length - 1]
  );
}

/** Returns the millimetres between major ticks. */
export function getMajorInterval(unit: Unit, scale: number): number {
  return convertToMillimeters(getGraduation(unit, scale)[0], unit);
}

function getTickLevel(tickIndex: number, tickCount: number): RulerTick['level'] {
  const remainder = Math.abs(tickIndex % tickCount);
  if (remainder === 0) return 'major';
  return remainder === tickCount / 2 ? 'middle' : 'minor';
}

export function listRulerTicks({ unit, scale, origin, length }: RulerGeometry): RulerTick[] {
  const [interval, tickCount] = getGraduation(unit, scale);
  const spacing = (convertToMillimeters(interval, unit) * scale) / tickCount;
  const firstIndex = Math.ceil(-origin / spacing);
  const lastIndex = Math.floor((length - origin) / spacing);
  return Array.from({ length: lastIndex - firstIndex + 1 }, (_, offset) => {
    const tickIndex = firstIndex + offset;
    return {
      position: origin + tickIndex * spacing,
      value: (tickIndex * interval) / tickCount,
      level: getTickLevel(tickIndex, tickCount),
    };
  });
}
