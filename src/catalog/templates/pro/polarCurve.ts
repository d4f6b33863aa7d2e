import { getPolarPoint } from '../pathShapes';
import type { PointTuple } from '../template';

/** Returns a smooth closed curve with `pointCount` control points. `getRadius` takes clockwise radians. */
export function drawPolarCurve(center: PointTuple, pointCount: number, getRadius: (angle: number) => number): string {
  const points = Array.from({ length: pointCount }, (_, index) =>
    getPolarPoint(center, getRadius((2 * Math.PI * index) / pointCount), (360 * index) / pointCount),
  );
  const midpoints = points.map(([x, y], index) => {
    const [nextX, nextY] = points[(index + 1) % pointCount];
    return `${(x + nextX) / 2} ${(y + nextY) / 2}`;
  });
  const segments = points.map((point, index) => `Q${point.join(' ')} ${midpoints[index]}`);
  return `M${midpoints[pointCount - 1]}${segments.join('')}Z`;
}
