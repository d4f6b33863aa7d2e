import { clamp, type Box, type Point } from './box';
import type { Path } from './path';

export type Polygon = readonly Point[];

export interface Edge {
  start: Point;
  end: Point;
}

/** Largest distance between a curve and the edges that replace it, in millimetres. */
const FLATNESS = 0.05;
const MAX_EDGES_PER_CURVE = 64;

export function getPolygonEdges(polygon: Polygon): Edge[] {
  return polygon.map((start, index) => ({ start, end: polygon[(index + 1) % polygon.length] }));
}

/** Returns how many times the closed contours of `edges` wind around `point`. */
export function getWindingNumber(edges: readonly Edge[], { x, y }: Point): number {
  let windingNumber = 0;
  for (const { start, end } of edges) {
    if (start.y <= y === end.y <= y) continue;
    const crossingX = start.x + ((y - start.y) / (end.y - start.y)) * (end.x - start.x);
    if (crossingX > x) windingNumber += end.y > start.y ? 1 : -1;
  }
  return windingNumber;
}

/** Returns the point at `fraction` of the way along `edge`. */
export function interpolateEdge({ start, end }: Edge, fraction: number): Point {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

export function getDistanceToEdge(edge: Edge, point: Point): number {
  const { start, end } = edge;
  const squaredLength = (end.x - start.x) ** 2 + (end.y - start.y) ** 2;
  const projection = (point.x - start.x) * (end.x - start.x) + (point.y - start.y) * (end.y - start.y);
  const nearest = interpolateEdge(edge, squaredLength === 0 ? 0 : clamp(projection / squaredLength, 0, 1));
  return Math.hypot(point.x - nearest.x, point.y - nearest.y);
}

/** Returns 0 when `point` is inside `polygon`. */
export function getDistanceToPolygon(polygon: Polygon, point: Point): number {
  const edges = getPolygonEdges(polygon);
  return getWindingNumber(edges, point) === 0 ? Math.min(...edges.map((edge) => getDistanceToEdge(edge, point))) : 0;
}

/** Returns the part of `edge` inside `box`, or null (Liang–Barsky). */
export function clipEdge(edge: Edge, box: Box): Edge | null {
  let startFraction = 0;
  let endFraction = 1;

  function clipToRange(start: number, delta: number, min: number, max: number): boolean {
    if (delta === 0) return start >= min && start <= max;
    startFraction = Math.max(startFraction, ((delta > 0 ? min : max) - start) / delta);
    endFraction = Math.min(endFraction, ((delta > 0 ? max : min) - start) / delta);
    return startFraction <= endFraction;
  }

  const { start, end } = edge;
  const isVisible =
    clipToRange(start.x, end.x - start.x, box.x, box.x + box.w) &&
    clipToRange(start.y, end.y - start.y, box.y, box.y + box.h);
  return isVisible ? { start: interpolateEdge(edge, startFraction), end: interpolateEdge(edge, endFraction) } : null;
}

/** Returns the points after `start` of a polyline that approximates the cubic curve (Wang's formula). */
function flattenCurve(start: Point, [x1, y1, x2, y2, x3, y3]: readonly number[]): Point[] {
  const curvature = Math.max(
    Math.hypot(start.x - 2 * x1 + x2, start.y - 2 * y1 + y2),
    Math.hypot(x1 - 2 * x2 + x3, y1 - 2 * y2 + y3),
  );
  const edgeCount = clamp(Math.ceil(Math.sqrt((0.75 * curvature) / FLATNESS)), 1, MAX_EDGES_PER_CURVE);
  const points: Point[] = [];
  for (let index = 1; index <= edgeCount; index++) {
    const t = index / edgeCount;
    const u = 1 - t;
    points.push({
      x: u * u * u * start.x + 3 * u * u * t * x1 + 3 * u * t * t * x2 + t * t * t * x3,
      y: u * u * u * start.y + 3 * u * u * t * y1 + 3 * u * t * t * y2 + t * t * t * y3,
    });
  }
  return points;
}

/** Returns one polyline for each subpath. That of a closed subpath ends with its first point. */
export function flattenPath(path: Path): Point[][] {
  const polylines: Point[][] = [];
  let points: Point[] = [];
  for (const { command, coordinates } of path) {
    if (command === 'M') polylines.push((points = []));
    if (command === 'C') points.push(...flattenCurve(points[points.length - 1], coordinates));
    else points.push(command === 'Z' ? points[0] : { x: coordinates[0], y: coordinates[1] });
  }
  return polylines;
}
