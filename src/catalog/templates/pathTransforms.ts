import svgpath from 'svgpath';
import type { PointTuple } from './template';

// These functions take and return SVG path data. Angles are clockwise degrees.

/** Micrometres, which keeps documents small. */
const DECIMAL_COUNT = 3;

/** svgpath drops everything after a syntax error, which would hide a typo in a template. */
function parseValidPath(pathData: string): ReturnType<typeof svgpath> {
  const path = svgpath(pathData);
  if (path.err) throw new Error(`Invalid pathData "${pathData}": ${path.err}`);
  return path;
}

/** Scales and rotates `pathData` about its origin, then moves that origin to `position`. */
export function positionPath(pathData: string, position: PointTuple, { scale = 1, rotation = 0 } = {}): string {
  return parseValidPath(pathData)
    .scale(scale)
    .rotate(rotation)
    .translate(...position)
    .round(DECIMAL_COUNT)
    .toString();
}

/** Returns `pathData` and its reflection. They wind in opposite directions, so joining them would cancel any overlap. */
export function createMirroredPair(pathData: string, axisX: number): [string, string] {
  const reflection = parseValidPath(pathData).matrix([-1, 0, 0, 1, 2 * axisX, 0]);
  return [pathData, reflection.round(DECIMAL_COUNT).toString()];
}

/** Returns one copy for each of `placements`, which are the arguments of `positionPath`. */
export function repeatAtPlacements(
  pathData: string,
  placements: readonly { position: PointTuple; scale?: number; rotation?: number }[],
): string {
  return placements.map(({ position, ...transform }) => positionPath(pathData, position, transform)).join('');
}

/** Returns `count` copies, each `step` from the one before. Nest two calls for a grid. */
export function repeatAlongLine(pathData: string, count: number, step: PointTuple): string {
  return Array.from({ length: count }, (_, index) => positionPath(pathData, [index * step[0], index * step[1]])).join(
    '',
  );
}

/** Returns `count` copies rotated about the origin of `pathData`, which is moved to `center`. */
export function repeatAroundCircle(
  pathData: string,
  count: number,
  center: PointTuple,
  { startAngle = 0, stepAngle = 360 / count } = {},
): string {
  const rotations = Array.from({ length: count }, (_, index) => startAngle + index * stepAngle);
  return rotations.map((rotation) => positionPath(pathData, center, { rotation })).join('');
}
