import svgpath from 'svgpath';
import { memoizeByValue } from '../boundedCache';
import { clamp, getBoxCorners, type Box, type Point } from './box';
import type { Matrix } from './matrix';

/** One absolute command with its x, y pairs: one pair for `M` and `L`, three for `C`, none for `Z`. */
export interface PathSegment {
  command: 'M' | 'L' | 'C' | 'Z';
  coordinates: readonly number[];
}

export type Path = readonly PathSegment[];

/** Distance from an end point to its control point in a cubic quarter circle of radius 1. */
const QUARTER_CIRCLE_HANDLE = 0.5522847498;
const CLOSE_SEGMENT: PathSegment = { command: 'Z', coordinates: [] };
const MAX_CACHED_COORDINATE_COUNT = 10_000;
/** PDF has no exponent notation, and its integers are 32 bits wide. */
const MAX_COORDINATE = 2 ** 31 - 1;

export function createPolylinePath(points: readonly Point[]): Path {
  return points.map(({ x, y }, index) => ({ command: index === 0 ? 'M' : 'L', coordinates: [x, y] }));
}

export function createPolygonPath(points: readonly Point[]): Path {
  return [...createPolylinePath(points), CLOSE_SEGMENT];
}

function createRoundedPath({ x, y, w, h }: Box, radiusX: number, radiusY: number): Path {
  const right = x + w;
  const bottom = y + h;
  const insetX = radiusX * (1 - QUARTER_CIRCLE_HANDLE);
  const insetY = radiusY * (1 - QUARTER_CIRCLE_HANDLE);
  return [
    { command: 'M', coordinates: [x + radiusX, y] },
    { command: 'L', coordinates: [right - radiusX, y] },
    { command: 'C', coordinates: [right - insetX, y, right, y + insetY, right, y + radiusY] },
    { command: 'L', coordinates: [right, bottom - radiusY] },
    { command: 'C', coordinates: [right, bottom - insetY, right - insetX, bottom, right - radiusX, bottom] },
    { command: 'L', coordinates: [x + radiusX, bottom] },
    { command: 'C', coordinates: [x + insetX, bottom, x, bottom - insetY, x, bottom - radiusY] },
    { command: 'L', coordinates: [x, y + radiusY] },
    { command: 'C', coordinates: [x, y + insetY, x + insetX, y, x + radiusX, y] },
    CLOSE_SEGMENT,
  ];
}

/** `cornerRadius` is limited to half of the shorter side. */
export function createRectanglePath(box: Box, cornerRadius = 0): Path {
  const radius = Math.min(cornerRadius, box.w / 2, box.h / 2);
  return radius > 0 ? createRoundedPath(box, radius, radius) : createPolygonPath(getBoxCorners(box));
}

export function createEllipsePath(box: Box): Path {
  return createRoundedPath(box, box.w / 2, box.h / 2).filter((segment) => segment.command !== 'L');
}

export function transformPath(matrix: Matrix, path: Path): Path {
  return path.map(({ command, coordinates }) => {
    const transformed: number[] = [];
    for (let index = 0; index < coordinates.length; index += 2) {
      const x = coordinates[index];
      const y = coordinates[index + 1];
      transformed.push(matrix[0] * x + matrix[2] * y + matrix[4], matrix[1] * x + matrix[3] * y + matrix[5]);
    }
    return { command, coordinates: transformed };
  });
}

/** Returns the cubic segment that draws the quadratic curve from `start` through `control` to `end`. */
export function convertQuadraticCurve(start: Point, control: Point, end: Point): PathSegment {
  return {
    command: 'C',
    coordinates: [
      (start.x + 2 * control.x) / 3,
      (start.y + 2 * control.y) / 3,
      (end.x + 2 * control.x) / 3,
      (end.y + 2 * control.y) / 3,
      end.x,
      end.y,
    ],
  };
}

/** Parses SVG path data. Parsing stops at the first error, as in SVG. */
export function parsePathData(data: string): Path {
  const path: PathSegment[] = [];
  svgpath(data)
    .abs()
    .unarc()
    .unshort()
    .iterate((segment, _index, x, y) => {
      switch (segment[0]) {
        case 'M':
        case 'L':
        case 'C':
          path.push({ command: segment[0], coordinates: segment.slice(1).map(Number) });
          break;
        case 'H':
          path.push({ command: 'L', coordinates: [segment[1], y] });
          break;
        case 'V':
          path.push({ command: 'L', coordinates: [x, segment[1]] });
          break;
        case 'Q':
          path.push(
            convertQuadraticCurve({ x, y }, { x: segment[1], y: segment[2] }, { x: segment[3], y: segment[4] }),
          );
          break;
        default:
          path.push(CLOSE_SEGMENT);
      }
    });
  return path;
}

/** Rounds to four decimals: 0.1 µm for millimetres. */
export function roundCoordinate(value: number): number {
  return Math.round(value * 10_000) / 10_000;
}

/** Cached, because barcodes and the labels of a run repeat the same numbers, and Hermes converts them slowly. */
export const formatCoordinate = memoizeByValue(MAX_CACHED_COORDINATE_COUNT, (value: number) =>
  String(roundCoordinate(clamp(value, -MAX_COORDINATE, MAX_COORDINATE))),
);

export function formatPathData(path: Path): string {
  return path.map(({ command, coordinates }) => command + coordinates.map(formatCoordinate).join(' ')).join('');
}
