import type { LabelElement } from '../document/elementSchema';
import { doBoxesOverlap, expandBox, type Box, type Point, type Size } from '../geometry/box';
import type { RotatedBox } from '../geometry/matrix';
import { getArcRadius, getFrameOffset, getFramePoint } from './scene';

// In this file, lengths are in screen points, so handles keep their size at any zoom.

export interface Handle {
  kind: 'corner' | 'edge' | 'rotation';
  /** The side of the frame on each of its own axes: -1, 0 or 1. */
  direction: Point;
  /** From the frame's centre, along its own axes. */
  offset: Point;
}

const TOP_LEFT = { x: -1, y: -1 };
const CORNERS = [TOP_LEFT, { x: 1, y: -1 }, { x: 1, y: 1 }, { x: -1, y: 1 }];
const LEFT = { x: -1, y: 0 };
const RIGHT = { x: 1, y: 0 };
const TOP = { x: 0, y: -1 };
const BOTTOM = { x: 0, y: 1 };

const TOUCH_RADIUS = 22;
/** Half the side of the largest drawn handle. */
const DRAWN_RADIUS = 12;
/** Handles move out to a box of this side, which leaves room to drag a smaller element. */
const MIN_BODY_SIDE = 24;
/** A shorter side has no room for two corner handles and an edge handle. */
const MIN_FULL_SIDE = 34;
const ROTATION_HANDLE_DISTANCE = 30;

function listDirections(element: LabelElement, { w, h }: Size): Point[] {
  if (element.type === 'shape' && element.shape === 'line') return [LEFT, RIGHT];
  const hasFixedAspect =
    element.type === 'qr' ||
    (element.type === 'shape' && element.shape === 'path') ||
    (element.type === 'image' && element.fit === 'contain') ||
    getArcRadius(element) !== 0;
  if (hasFixedAspect) return CORNERS;
  if (h < MIN_FULL_SIDE) return [TOP_LEFT, RIGHT];
  if (w < MIN_FULL_SIDE) return [TOP_LEFT, BOTTOM];
  const isArtwork = element.type === 'shape' || element.type === 'image';
  return [...CORNERS, LEFT, RIGHT, BOTTOM, ...(isArtwork ? [TOP] : [])];
}

function getBodyExtent({ w, h }: Size): Point {
  return { x: Math.max(w, MIN_BODY_SIDE) / 2, y: Math.max(h, MIN_BODY_SIDE) / 2 };
}

/** Above the frame, or below it when `area` ends there. */
function createRotationHandle(frame: RotatedBox, area: Box): Handle {
  const distance = getBodyExtent(frame).y + ROTATION_HANDLE_DISTANCE;
  const { x, y } = getFramePoint(frame, { x: 0, y: -distance });
  const direction = doBoxesOverlap(area, { x, y, w: 0, h: 0 }) ? TOP : BOTTOM;
  return { kind: 'rotation', direction, offset: { x: 0, y: direction.y * distance } };
}

export function listHandles(element: LabelElement, frame: RotatedBox, area: Box): Handle[] {
  const extent = getBodyExtent(frame);
  const resizeHandles = listDirections(element, frame).map((direction): Handle => ({
    kind: CORNERS.includes(direction) ? 'corner' : 'edge',
    direction,
    offset: { x: direction.x * extent.x, y: direction.y * extent.y },
  }));
  return [...resizeHandles, createRotationHandle(frame, area)];
}

/** Whether `point` is in the area by which a selected element is moved. */
export function isInsideBody(frame: RotatedBox, point: Point): boolean {
  const offset = getFrameOffset(frame, point);
  const extent = getBodyExtent(frame);
  return Math.abs(offset.x) <= extent.x && Math.abs(offset.y) <= extent.y;
}

/** Returns the nearest handle in reach. Handles reach only a quarter of the way into the body. */
export function findHandleAtPoint(handles: readonly Handle[], frame: RotatedBox, point: Point): Handle | undefined {
  const { x, y } = getFrameOffset(frame, point);
  const extent = getBodyExtent(frame);
  const radius = isInsideBody(frame, point) ? Math.min(TOUCH_RADIUS, extent.x / 2, extent.y / 2) : TOUCH_RADIUS;
  const getDistance = ({ offset }: Handle): number => Math.hypot(offset.x - x, offset.y - y);
  return handles
    .filter((handle) => getDistance(handle) <= radius)
    .sort((first, second) => getDistance(first) - getDistance(second))[0];
}

export function doesBoxCoverHandle(box: Box, handles: readonly Handle[], frame: RotatedBox): boolean {
  return handles.some(({ offset }) =>
    doBoxesOverlap(box, expandBox({ ...getFramePoint(frame, offset), w: 0, h: 0 }, DRAWN_RADIUS)),
  );
}
