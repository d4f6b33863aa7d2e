import { memoizeByValue } from '../../boundedCache';
import { clamp, type Box } from '../../geometry/box';
import type { Matrix } from '../../geometry/matrix';
import { roundCoordinate, type Path, type PathSegment } from '../../geometry/path';

// A content stream is a string with one byte in each character. Every fragment ends with white space.

const MAX_CACHED_NUMBER_COUNT = 10_000;
/** PDF has no exponent notation, and its integers are 32 bits wide. */
const MAX_MAGNITUDE = 2 ** 31 - 1;
const PATH_OPERATORS: Record<PathSegment['command'], string> = { M: 'm', L: 'l', C: 'c', Z: 'h' };

/** Cached, because the labels of a run repeat the same numbers and Hermes converts them slowly. */
export const formatNumber = memoizeByValue(MAX_CACHED_NUMBER_COUNT, (value: number) =>
  String(roundCoordinate(clamp(value, -MAX_MAGNITUDE, MAX_MAGNITUDE))),
);

/** Returns each value followed by a space. */
export function formatOperands(values: readonly number[]): string {
  let text = '';
  for (const value of values) text += `${formatNumber(value)} `;
  return text;
}

export function formatTransform(matrix: Matrix): string {
  return `${formatOperands(matrix)}cm\n`;
}

export function formatPath(path: Path): string {
  return path.map(({ command, coordinates }) => `${formatOperands(coordinates)}${PATH_OPERATORS[command]}\n`).join('');
}

export function formatEvenOddClip(path: Path): string {
  return `${formatPath(path)}W* n\n`;
}

export function formatBoxClip({ x, y, w, h }: Box): string {
  return `${formatOperands([x, y, w, h])}re W n\n`;
}

/** Maps the unit square of an image, whose first row is at the top, to `box`. */
export function formatImageTransform({ x, y, w, h }: Box): string {
  return formatTransform([w, 0, 0, -h, x, y + h]);
}

/** Saves the graphics state before `content` and restores it afterwards. */
export function isolateState(content: string): string {
  return `q\n${content}Q\n`;
}
