import type { Fill, Stroke } from '../document/elementSchema';
import { getBoxCenter, type Box } from '../geometry/box';
import { createRotation } from '../geometry/matrix';
import type { Color, GradientStop, Paint, StrokeStyle } from './displayList';

/** Dash and gap lengths in stroke widths. A dot is not exactly 0 long, because PDF viewers lengthen such a dash. */
const DASH_PATTERNS: Record<Stroke['dash'], readonly number[]> = { solid: [], dashed: [4, 3], dotted: [0.01, 2] };

/** Millimetres. A thinner stroke rounds to a hairline in some back ends, and its dashes to an invalid PDF pattern. */
const MIN_STROKE_WIDTH = 0.001;

export function getColor({ color, cmyk }: Pick<Stroke, 'color' | 'cmyk'>): Color {
  return { hex: color, cmyk };
}

export function createSolidPaint(hex: string): Paint {
  return { kind: 'solid', color: { hex, cmyk: null } };
}

function createGradientStops(fill: Fill): GradientStop[] {
  const stops = fill.stops
    .map((stop) => ({ color: getColor(stop), offset: stop.pos }))
    .sort((first, second) => first.offset - second.offset);
  const lastStop = stops[stops.length - 1];
  if (stops[0].offset > 0) stops.unshift({ ...stops[0], offset: 0 });
  if (lastStop.offset < 1) stops.push({ ...lastStop, offset: 1 });
  return stops;
}

/** A linear gradient spans `box` from corner to corner, as in CSS. A radial one reaches its farther pair of edges. */
export function createPaint(fill: Fill, box: Box | null): Paint {
  if (fill.kind === 'solid' || fill.stops.length === 1 || !box || box.w === 0 || box.h === 0) {
    return { kind: 'solid', color: getColor(fill.stops[0]) };
  }
  const stops = createGradientStops(fill);
  const center = getBoxCenter(box);
  if (fill.kind === 'radial') return { kind: 'radial', center, radius: Math.max(box.w, box.h) / 2, stops };

  const [cos, sin] = createRotation(fill.angle);
  const halfLength = (Math.abs(box.w * cos) + Math.abs(box.h * sin)) / 2;
  const start = { x: center.x - cos * halfLength, y: center.y - sin * halfLength };
  const end = { x: center.x + cos * halfLength, y: center.y + sin * halfLength };
  return { kind: 'linear', start, end, stops };
}

/** Returns null for a width under `MIN_STROKE_WIDTH`. */
export function createStrokeStyle(stroke: Stroke | null, join: StrokeStyle['join'] = 'miter'): StrokeStyle | null {
  if (!stroke || stroke.width < MIN_STROKE_WIDTH) return null;
  const { width, dash } = stroke;
  const dashes = DASH_PATTERNS[dash].map((length) => length * width);
  return { color: getColor(stroke), width, dashes, cap: dash === 'dotted' ? 'round' : 'butt', join };
}
