import { createEllipsePath, createPolygonPath, createRectanglePath, formatPathData } from '../../engine/geometry/path';
import type { HazardSymbolId, SymbolId } from '../symbols/symbolIds';
import { getSymbolVector } from '../symbols/symbolVectors';
import { positionPath } from './pathTransforms';
import type { BoxTuple, PointTuple } from './template';

// These functions return SVG path data. Angles are clockwise degrees from 12 o'clock.

const UNIT_SPARKLE = 'M0-1Q.14-.14 1 0Q.14.14 0 1Q-.14.14-1 0Q-.14-.14 0-1Z';

export function getPolarPoint([x, y]: PointTuple, radius: number, angle: number): PointTuple {
  const radians = (angle * Math.PI) / 180;
  return [x + radius * Math.sin(radians), y - radius * Math.cos(radians)];
}

export function drawRectangle([x, y, w, h]: BoxTuple, cornerRadius = 0): string {
  return formatPathData(createRectanglePath({ x, y, w, h }, cornerRadius));
}

export function drawEllipse([x, y]: PointTuple, radiusX: number, radiusY: number): string {
  return formatPathData(createEllipsePath({ x: x - radiusX, y: y - radiusY, w: 2 * radiusX, h: 2 * radiusY }));
}

export function drawCircle(center: PointTuple, radius: number): string {
  return drawEllipse(center, radius, radius);
}

/** A disc whose edge is `lobeCount` arcs that meet on `radius`: a seal with many, a flower with five. */
export function drawScallop(center: PointTuple, radius: number, lobeCount: number): string {
  const lobeRadius = 1.04 * radius * Math.sin(Math.PI / lobeCount);
  const [start, ...ends] = Array.from({ length: lobeCount + 1 }, (_, index) =>
    getPolarPoint(center, radius, ((index + 0.5) * 360) / lobeCount).join(' '),
  );
  return `M${start}${ends.map((end) => `A${lobeRadius} ${lobeRadius} 0 0 1 ${end}`).join('')}Z`;
}

export function drawStar(center: PointTuple, radius: number, { pointCount = 5, innerRatio = 0.45 } = {}): string {
  const corners = Array.from({ length: 2 * pointCount }, (_, index) => {
    const [x, y] = getPolarPoint(center, index % 2 === 0 ? radius : radius * innerRatio, (index * 180) / pointCount);
    return { x, y };
  });
  return formatPathData(createPolygonPath(corners));
}

/** Four-pointed stars with concave sides. */
export function drawSparkles(...sparkles: (readonly [x: number, y: number, radius: number])[]): string {
  return sparkles.map(([x, y, radius]) => positionPath(UNIT_SPARKLE, [x, y], { scale: radius })).join('');
}

/** A pointed leaf or petal that grows from `base` towards `angle`. */
export function drawLeaf(base: PointTuple, length: number, width: number, angle: number): string {
  const handleX = (2 * width) / 3;
  const [lowerY, upperY] = [-0.22 * length, -0.66 * length];
  const leftEdge = `C${-handleX} ${lowerY} ${-handleX} ${upperY} 0 ${-length}`;
  const rightEdge = `C${handleX} ${upperY} ${handleX} ${lowerY} 0 0`;
  return positionPath(`M0 0${leftEdge}${rightEdge}Z`, base, { rotation: angle });
}

/** An icon from the picker, for use inside a decoration. */
export function drawSymbol(symbolId: Exclude<SymbolId, HazardSymbolId>, [x, y]: PointTuple, size: number): string {
  const { width, paths } = getSymbolVector(symbolId);
  return positionPath(paths[0].data, [x - size / 2, y - size / 2], { scale: size / width });
}
