import type { LabelElement } from '../document/elementSchema';
import { scaleColumns, scaleElement } from '../document/scaleElement';
import { getBoxCenter, type Point } from '../geometry/box';
import type { RotatedBox } from '../geometry/matrix';
import { centerBox, getFrameOffset, getFramePoint, rotateVector, translateBox } from './scene';

export interface FramedElement {
  element: LabelElement;
  frame: RotatedBox;
}

/** Millimetres. A side that is already shorter does not shrink further. */
const MIN_STRETCHED_SIDE = 0.5;
const MIN_SCALED_LONGER_SIDE = 2;

/** Returns the corner, or the middle of the edge, that lies in `direction`. */
export function getSidePoint(frame: RotatedBox, direction: Point): Point {
  return getFramePoint(frame, { x: (direction.x * frame.w) / 2, y: (direction.y * frame.h) / 2 });
}

/** Moves the sides that lie in `direction` by `translation`. The opposite sides and the type size stay. */
export function stretchFrame({ element, frame }: FramedElement, direction: Point, translation: Point): FramedElement {
  const growth = rotateVector(translation, -frame.rotation);
  const w = Math.max(frame.w + direction.x * growth.x, Math.min(frame.w, MIN_STRETCHED_SIDE));
  const h = Math.max(frame.h + direction.y * growth.y, Math.min(frame.h, MIN_STRETCHED_SIDE));
  const center = getFramePoint(frame, { x: (direction.x * (w - frame.w)) / 2, y: (direction.y * (h - frame.h)) / 2 });
  const box = centerBox({ ...frame, w, h }, center);
  const content = element.type === 'table' ? { ...element, columns: scaleColumns(element, w / frame.w) } : element;
  return { element: { ...content, ...box }, frame: box };
}

/** Scales the element with its content about the corner opposite to `direction`. */
export function scaleFrame(
  { element, frame }: FramedElement,
  direction: Point,
  requestedFactor: number,
): FramedElement {
  const factor = Math.max(requestedFactor, Math.min(1, MIN_SCALED_LONGER_SIDE / Math.max(frame.w, frame.h)));
  const anchor = getSidePoint(frame, { x: -direction.x, y: -direction.y });
  const translation = { x: anchor.x * (1 - factor), y: anchor.y * (1 - factor) };
  const scaledFrame = { ...frame, x: frame.x * factor, y: frame.y * factor, w: frame.w * factor, h: frame.h * factor };
  return {
    element: translateBox(scaleElement(element, factor), translation),
    frame: translateBox(scaledFrame, translation),
  };
}

/** Turns the element about the centre of its frame, which for arc text is not the centre of its box. */
export function rotateFrame({ element, frame }: FramedElement, rotation: number): FramedElement {
  const rotatedFrame = { ...frame, rotation };
  const center = getFramePoint(rotatedFrame, getFrameOffset(frame, getBoxCenter(element)));
  return { element: centerBox({ ...element, rotation }, center), frame: rotatedFrame };
}
