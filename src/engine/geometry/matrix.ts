import { getBoundingBox, getBoxCorners, type Box, type Point } from './box';

/** An affine transform in SVG and PDF order: x' = a·x + c·y + e, y' = b·x + d·y + f. */
export type Matrix = readonly [a: number, b: number, c: number, d: number, e: number, f: number];

export function createTranslation(x: number, y: number): Matrix {
  return [1, 0, 0, 1, x, y];
}

export function createScale(scaleX: number, scaleY: number = scaleX): Matrix {
  return [scaleX, 0, 0, scaleY, 0, 0];
}

/** Clockwise when y points down. Multiples of 90 are exact, so rotated bars stay on the pixel grid. */
export function createRotation(degrees: number): Matrix {
  const radians = (degrees * Math.PI) / 180;
  const isQuarterTurn = degrees % 90 === 0;
  const cos = isQuarterTurn ? Math.round(Math.cos(radians)) : Math.cos(radians);
  const sin = isQuarterTurn ? Math.round(Math.sin(radians)) : Math.sin(radians);
  return [cos, sin, -sin, cos, 0, 0];
}

/** Returns the transform that applies `inner` first and `outer` second. */
export function multiplyMatrices(outer: Matrix, inner: Matrix): Matrix {
  return [
    outer[0] * inner[0] + outer[2] * inner[1],
    outer[1] * inner[0] + outer[3] * inner[1],
    outer[0] * inner[2] + outer[2] * inner[3],
    outer[1] * inner[2] + outer[3] * inner[3],
    outer[0] * inner[4] + outer[2] * inner[5] + outer[4],
    outer[1] * inner[4] + outer[3] * inner[5] + outer[5],
  ];
}

export function invertMatrix([a, b, c, d, e, f]: Matrix): Matrix {
  const determinant = a * d - b * c;
  return [
    d / determinant,
    -b / determinant,
    -c / determinant,
    a / determinant,
    (c * f - d * e) / determinant,
    (b * e - a * f) / determinant,
  ];
}

export function transformPoint(matrix: Matrix, { x, y }: Point): Point {
  return { x: matrix[0] * x + matrix[2] * y + matrix[4], y: matrix[1] * x + matrix[3] * y + matrix[5] };
}

export function transformCorners(matrix: Matrix, box: Box): Point[] {
  return getBoxCorners(box).map((corner) => transformPoint(matrix, corner));
}

/** Returns the axis-aligned bounds of the transformed `box`. */
export function transformBounds(matrix: Matrix, box: Box): Box {
  const isTranslation = matrix[0] === 1 && matrix[1] === 0 && matrix[2] === 0 && matrix[3] === 1;
  if (isTranslation) return { x: box.x + matrix[4], y: box.y + matrix[5], w: box.w, h: box.h };
  return getBoundingBox(transformCorners(matrix, box));
}

export type RotatedBox = Box & { rotation: number };

/** Maps element coordinates, whose origin is the top-left corner of the unrotated box, to label coordinates. */
export function getElementTransform({ x, y, w, h, rotation }: RotatedBox): Matrix {
  const centeredRotation = multiplyMatrices(createRotation(rotation), createTranslation(-w / 2, -h / 2));
  return multiplyMatrices(createTranslation(x + w / 2, y + h / 2), centeredRotation);
}
