import { memoizeByIdentity } from '../boundedCache';
import { sortElements } from '../document/elementEdits';
import type { LabelElement } from '../document/elementSchema';
import { getBoundingBox, getBoxCenter, type Box, type Point } from '../geometry/box';
import {
  createRotation,
  getElementTransform,
  invertMatrix,
  transformBounds,
  transformPoint,
  type RotatedBox,
} from '../geometry/matrix';
import type { DisplayItem } from '../render/displayList';

/** An element as the canvas shows it. */
export interface SceneElement {
  element: LabelElement;
  /** Undefined while the element is hidden, by the user or by a rule. */
  item: DisplayItem | undefined;
  /** The box that the outline and handles follow. It surrounds the glyphs of arc text and a table that has grown. */
  frame: RotatedBox;
}

export function rotateVector(vector: Point, degrees: number): Point {
  return transformPoint(createRotation(degrees), vector);
}

export function translateBox<Target extends Box>(box: Target, translation: Point): Target {
  return { ...box, x: box.x + translation.x, y: box.y + translation.y };
}

export function centerBox<Target extends Box>(box: Target, center: Point): Target {
  return { ...box, x: center.x - box.w / 2, y: center.y - box.h / 2 };
}

/** Returns the point at `offset` from the centre of `frame`, along the frame's own axes. */
export function getFramePoint(frame: RotatedBox, offset: Point): Point {
  return getBoxCenter(translateBox(frame, rotateVector(offset, frame.rotation)));
}

/** The inverse of `getFramePoint`. */
export function getFrameOffset(frame: RotatedBox, point: Point): Point {
  const center = getBoxCenter(frame);
  return rotateVector({ x: point.x - center.x, y: point.y - center.y }, -frame.rotation);
}

export function getFrameBounds(frame: RotatedBox): Box {
  return transformBounds(getElementTransform(frame), { x: 0, y: 0, w: frame.w, h: frame.h });
}

/** Returns the signed radius of text on an arc, and 0 for any other element. */
export function getArcRadius(element: LabelElement): number {
  return element.type === 'text' && !element.vertical ? (element.arcRadius ?? 0) : 0;
}

/** In element coordinates. */
const getQuadBounds = memoizeByIdentity(({ quads = [], transform }: DisplayItem) => {
  const inverse = invertMatrix(transform);
  return getBoundingBox(quads.flatMap((quad) => quad.map((corner) => transformPoint(inverse, corner))));
});

function getElementFrame({ x, y, w, h, rotation }: LabelElement, item: DisplayItem | undefined): RotatedBox {
  if (!item?.quads?.length) return { x, y, w, h, rotation };
  const bounds = getQuadBounds(item);
  return centerBox({ ...bounds, rotation }, transformPoint(item.transform, getBoxCenter(bounds)));
}

/** Pairs `elements` with their drawings, from back to front. */
export function createScene(elements: readonly LabelElement[], items: readonly DisplayItem[]): SceneElement[] {
  const itemsByElementId = new Map(items.map((item) => [item.elementId, item]));
  return sortElements(elements).map((element) => {
    const item = itemsByElementId.get(element.id);
    return { element, item, frame: getElementFrame(element, item) };
  });
}
