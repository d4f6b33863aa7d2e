import type { Die } from '../document/schema';
import { getBoxCenter, type Box, type Point } from '../geometry/box';
import { getDieBox } from '../geometry/die';
import { getArcRadius, getFrameBounds, getFramePoint, type SceneElement } from './scene';

export type Axis = 'x' | 'y';

/** The line on which `axis` has the value `position`. Edges snap to edges, and centres to centres. */
export interface SnapLine {
  axis: Axis;
  position: number;
  kind: 'edge' | 'center';
}

interface SnapTargets {
  dieLines: SnapLine[];
  elementLines: SnapLine[];
}

/** The translations, in millimetres, at which a drag snaps when it comes within `tolerance`. */
export interface SnapOffsets extends Record<Axis, number[]> {
  tolerance: number;
}

/** Millimetres within which two lines coincide. */
const ALIGNMENT_TOLERANCE = 0.001;

/** Returns the nearest of `stops` within `tolerance`, or `value` itself. */
export function snapValue(value: number, stops: readonly number[], tolerance: number): number {
  'worklet';
  let nearestStop = value;
  let nearestDistance = tolerance;
  for (let index = 0; index < stops.length; index++) {
    const distance = Math.abs(stops[index] - value);
    if (distance > nearestDistance) continue;
    nearestStop = stops[index];
    nearestDistance = distance;
  }
  return nearestStop;
}

/** A worklet, so that the UI thread draws a moved element exactly where the JS thread will commit it. */
export function snapTranslation({ x, y }: Point, offsets: SnapOffsets): Point {
  'worklet';
  return { x: snapValue(x, offsets.x, offsets.tolerance), y: snapValue(y, offsets.y, offsets.tolerance) };
}

export function listPointLines({ x, y }: Point, kind: SnapLine['kind']): SnapLine[] {
  return [
    { axis: 'x', position: x, kind },
    { axis: 'y', position: y, kind },
  ];
}

function listBoxLines(box: Box): SnapLine[] {
  return [
    ...listPointLines(box, 'edge'),
    ...listPointLines(getBoxCenter(box), 'center'),
    ...listPointLines({ x: box.x + box.w, y: box.y + box.h }, 'edge'),
  ];
}

/** Arc text snaps by the centre of its circle, which makes it concentric with a round die. */
export function listElementLines({ element, frame }: Omit<SceneElement, 'item'>): SnapLine[] {
  const arcRadius = getArcRadius(element);
  if (arcRadius === 0) return listBoxLines(getFrameBounds(frame));
  return listPointLines(getFramePoint(element, { x: 0, y: arcRadius }), 'center');
}

export function createSnapTargets(die: Die, otherElements: readonly SceneElement[]): SnapTargets {
  return {
    dieLines: [die.bleed, 0, -die.safeInset].flatMap((offset) => listBoxLines(getDieBox(die, offset))),
    elementLines: otherElements.filter(({ item }) => item).flatMap(listElementLines),
  };
}

function isNearAny(value: number, others: readonly number[], tolerance: number): boolean {
  return others.some((other) => Math.abs(other - value) <= tolerance);
}

function listDistances(lines: readonly SnapLine[], targetLines: readonly SnapLine[]): number[] {
  return lines.flatMap(({ axis, kind, position }) =>
    targetLines
      .filter((target) => target.axis === axis && target.kind === kind)
      .map((target) => target.position - position),
  );
}

/** A line of the die wins over an element's line that is within `tolerance`, and its centre over a wider range. */
export function createSnapOffsets(lines: readonly SnapLine[], targets: SnapTargets, tolerance: number): SnapOffsets {
  function listAxisOffsets(axis: Axis): number[] {
    const axisLines = lines.filter((line) => line.axis === axis);
    const centerLines = axisLines.filter((line) => line.kind === 'center');
    const dieOffsets = listDistances(axisLines, targets.dieLines);
    const centerOffsets = listDistances(centerLines, targets.dieLines);
    const elementOffsets = listDistances(axisLines, targets.elementLines).filter(
      (offset) => !isNearAny(offset, dieOffsets, tolerance) && !isNearAny(offset, centerOffsets, 2 * tolerance),
    );
    return [...dieOffsets, ...elementOffsets];
  }
  return { x: listAxisOffsets('x'), y: listAxisOffsets('y'), tolerance };
}

export function isAligned(line: SnapLine, otherLines: readonly SnapLine[]): boolean {
  return isNearAny(0, listDistances([line], otherLines), ALIGNMENT_TOLERANCE);
}
