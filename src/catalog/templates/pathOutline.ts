import type { Point } from '../../engine/geometry/box';
import { createPolygonPath, formatPathData, parsePathData } from '../../engine/geometry/path';
import { flattenPath } from '../../engine/geometry/polygon';
import { positionPath } from './pathTransforms';

/** Curves are flattened enlarged, because the tolerance of `flattenPath` leaves visible facets at true size. */
const FLATTENING_SCALE = 8;

function getDistance(start: Point, end: Point): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

function arePointsEqual(first: Point, second: Point): boolean {
  return getDistance(first, second) < 1e-6;
}

/** Returns one polyline per subpath, close enough to the curves for print. */
export function flattenPathData(pathData: string): Point[][] {
  const polylines = flattenPath(parsePathData(positionPath(pathData, [0, 0], { scale: FLATTENING_SCALE })));
  return polylines.map((points) => points.map(({ x, y }) => ({ x: x / FLATTENING_SCALE, y: y / FLATTENING_SCALE })));
}

function getUnitNormal(start: Point, end: Point): Point {
  const length = getDistance(start, end);
  return { x: (end.y - start.y) / length, y: (start.x - end.x) / length };
}

/** Moves a polyline to its left by `distance`, with mitred corners. */
function offsetPolyline(points: readonly Point[], distance: number): Point[] {
  const normals = points.slice(1).map((point, index) => getUnitNormal(points[index], point));
  const [firstNormal, lastNormal] = [normals[0], normals[normals.length - 1]];
  const isClosed = arePointsEqual(points[0], points[points.length - 1]);
  return points.map(({ x, y }, index) => {
    const incoming = normals[index - 1] ?? (isClosed ? lastNormal : firstNormal);
    const outgoing = normals[index] ?? (isClosed ? firstNormal : lastNormal);
    const scale = distance / (1 + incoming.x * outgoing.x + incoming.y * outgoing.y);
    return { x: x + (incoming.x + outgoing.x) * scale, y: y + (incoming.y + outgoing.y) * scale };
  });
}

/** Converts lines of `width` to fillable path data with butt caps, because the parts of a decoration have no stroke. */
export function outlineStroke(pathData: string, width: number): string {
  const outlines = flattenPathData(pathData).flatMap((polyline) => {
    const points = polyline.filter((point, index) => index === 0 || !arePointsEqual(polyline[index - 1], point));
    return createPolygonPath([...offsetPolyline(points, width / 2), ...offsetPolyline(points, -width / 2).reverse()]);
  });
  return formatPathData(outlines);
}
