import type { Box } from '../../geometry/box';
import type { Matrix } from '../../geometry/matrix';
import { formatCoordinate, type Path, type PathSegment } from '../../geometry/path';

// A content stream is a string with one byte in each character. Every fragment ends with white space.

const PATH_OPERATORS: Record<PathSegment['command'], string> = { M: 'm', L: 'l', C: 'c', Z: 'h' };

/** Returns each value followed by a space. */
export function formatOperands(values: readonly number[]): string {
  let text = '';
  for (const value of values) text += `${formatCoordinate(value)} `;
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
