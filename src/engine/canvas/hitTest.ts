import type { LabelElement } from '../document/elementSchema';
import type { Die } from '../document/schema';
import { doBoxesOverlap, expandBox, type Point } from '../geometry/box';
import { createDieOutline } from '../geometry/die';
import { invertMatrix, transformCorners, transformPoint } from '../geometry/matrix';
import {
  flattenPath,
  getDistanceToEdge,
  getDistanceToPolygon,
  getPolygonEdges,
  getWindingNumber,
} from '../geometry/polygon';
import type { DisplayItem, PathNode } from '../render/displayList';
import { getBoxQuad, getElementQuads } from '../render/elementQuads';
import { getNodeBounds } from '../render/nodeBounds';
import { getArcRadius, type SceneElement } from './scene';

/** Screen points by which a touch may miss an element. */
const TOUCH_TOLERANCE = 16;
/**
 * A touch inside an element counts as a miss by this fraction of its shorter side. A thin element on a background
 * therefore wins a near miss, and one beside a line of text does not take that line's touches.
 */
const INTERIOR_DISTANCE_RATIO = 0.1;

function getDistanceToPath({ path, fill, fillRule, stroke }: PathNode, point: Point): number {
  const contours = flattenPath(path).map(getPolygonEdges);
  const windingNumber = getWindingNumber(contours.flat(), point);
  if (fill && (fillRule === 'evenodd' ? windingNumber % 2 : windingNumber) !== 0) return 0;

  const drawnEdges = contours.flatMap((edges) => edges.slice(0, -1));
  const distance = drawnEdges.reduce((nearest, edge) => Math.min(nearest, getDistanceToEdge(edge, point)), Infinity);
  return Math.max(0, distance - (stroke?.width ?? 0) / 2);
}

function getDistanceToShape(item: DisplayItem, point: Point, tolerance: number): number {
  if (!doBoxesOverlap(item.bounds, expandBox({ ...point, w: 0, h: 0 }, tolerance))) return Infinity;
  const nodePoint = transformPoint(invertMatrix(item.transform), point);
  return Math.min(...item.nodes.map((node) => (node.kind === 'path' ? getDistanceToPath(node, nodePoint) : Infinity)));
}

/** Measures to what a shape or straight text paints, and to the occupied area of anything else. */
function getDistanceToElement(element: LabelElement, item: DisplayItem, point: Point, tolerance: number): number {
  if (element.type === 'shape' && item.nodes.length > 0) return getDistanceToShape(item, point, tolerance);
  const textBounds = isStraightText(element) && getNodeBounds(item.nodes.filter((node) => node.kind === 'text'));
  const quads = textBounds ? [transformCorners(item.transform, textBounds)] : getElementQuads(element, item);
  return Math.min(...quads.map((quad) => getDistanceToPolygon(quad, point)));
}

function isStraightText(element: LabelElement): boolean {
  return element.type === 'text' && getArcRadius(element) === 0;
}

/** Beyond the bleed, an element shows only as its safe-area outline, and not at all when that is dismissed. */
function listCandidates(scene: readonly SceneElement[], die: Die, point: Point): SceneElement[] {
  const [bleedOutline] = flattenPath(createDieOutline(die, die.bleed));
  const isInsideBleed = getDistanceToPolygon(bleedOutline, point) === 0;
  return scene
    .filter(({ element }) => isInsideBleed || !('ignoreSafeArea' in element && element.ignoreSafeArea))
    .filter(({ element, item }) => item && !element.locked)
    .reverse();
}

/** Returns the topmost unlocked element at `point`, in label coordinates. `scale` is in points per millimetre. */
export function findElementAtPoint(
  scene: readonly SceneElement[],
  die: Die,
  point: Point,
  scale: number,
): SceneElement | undefined {
  const tolerance = TOUCH_TOLERANCE / scale;
  const candidates = listCandidates(scene, die, point);
  let nearest: { candidate: SceneElement; distance: number } | undefined;

  for (const candidate of candidates) {
    const { element, item, frame } = candidate;
    const distance = item ? getDistanceToElement(element, item, point, tolerance) : Infinity;
    if (distance === 0) {
      const interiorDistance = Math.min(frame.w, frame.h) * INTERIOR_DISTANCE_RATIO;
      return nearest && nearest.distance < interiorDistance ? nearest.candidate : candidate;
    }
    if (distance < (nearest?.distance ?? tolerance)) nearest = { candidate, distance };
  }
  // The empty part of a text box takes only the touches that nothing else does.
  return (
    nearest?.candidate ??
    candidates.find(({ element }) => isStraightText(element) && getDistanceToPolygon(getBoxQuad(element), point) === 0)
  );
}
