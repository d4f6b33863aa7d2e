import { getFillingModuleWidth } from '../barcode/symbolSize';
import type { LabelDocument } from '../document/schema';
import { getBoxCenter, type Point } from '../geometry/box';
import type { MergeRecord } from '../merge/records';
import { getSidePoint, rotateFrame, scaleFrame, stretchFrame, type FramedElement } from './frameEdits';
import type { Handle } from './handles';
import { rotateVector, translateBox, type SceneElement } from './scene';
import {
  createSnapOffsets,
  createSnapTargets,
  isAligned,
  listElementLines,
  listPointLines,
  snapTranslation,
  snapValue,
  type SnapLine,
  type SnapOffsets,
} from './snapping';

interface DragOptions {
  target: SceneElement;
  /** Undefined for a move. */
  handle: Handle | undefined;
  scene: readonly SceneElement[];
  document: LabelDocument;
  record: MergeRecord;
  /** Points per millimetre. */
  scale: number;
}

/** The snapshot from which every frame of a drag is computed, so that no error accumulates. */
export interface ElementDrag extends DragOptions {
  targetLines: SnapLine[];
  snapOffsets: SnapOffsets;
}

export interface DragResult extends FramedElement {
  guides: SnapLine[];
}

/** Screen points. */
const SNAP_DISTANCE = 5;
const ROTATION_STOPS = [-180, -135, -90, -45, 0, 45, 90, 135, 180];
const ROTATION_SNAP_DEGREES = 4;

export function startElementDrag(options: DragOptions): ElementDrag {
  const { target, handle, scene, document, scale } = options;
  const otherElements = scene.filter((other) => other !== target);
  const targets = createSnapTargets(document.die, otherElements);
  const lines = handle
    ? listPointLines(getSidePoint(target.frame, handle.direction), 'edge')
    : listElementLines(target);
  return {
    ...options,
    targetLines: [...targets.dieLines, ...targets.elementLines],
    snapOffsets: createSnapOffsets(lines, targets, SNAP_DISTANCE / scale),
  };
}

function applyMove({ target, targetLines, snapOffsets }: ElementDrag, translation: Point): DragResult {
  const offset = snapTranslation(translation, snapOffsets);
  const moved = { element: translateBox(target.element, offset), frame: translateBox(target.frame, offset) };
  return { ...moved, guides: listElementLines(moved).filter((line) => isAligned(line, targetLines)) };
}

/** Returns the equal angle above -180 and up to 180. */
function normalizeAngle(degrees: number): number {
  return degrees - 360 * Math.ceil((degrees - 180) / 360);
}

function applyRotation({ target, scale }: ElementDrag, { offset }: Handle, translation: Point): DragResult {
  const { x, y } = rotateVector({ x: offset.x / scale, y: offset.y / scale }, target.frame.rotation);
  const radians = Math.atan2(y + translation.y, x + translation.x) - Math.atan2(y, x);
  const angle = normalizeAngle(Math.round(target.frame.rotation + (radians * 180) / Math.PI));
  const rotation = normalizeAngle(snapValue(angle, ROTATION_STOPS, ROTATION_SNAP_DEGREES));
  const rotated = rotation === target.frame.rotation ? target : rotateFrame(target, rotation);
  const center = getBoxCenter(target.frame);
  return { ...rotated, guides: ROTATION_STOPS.includes(rotation) ? listPointLines(center, 'center') : [] };
}

/** Projects `translation` onto the frame's diagonal. */
function getScaleFactor({ target: { frame }, snapOffsets }: ElementDrag, direction: Point, translation: Point): number {
  const diagonal = rotateVector({ x: direction.x * frame.w, y: direction.y * frame.h }, frame.rotation);
  const length = Math.hypot(diagonal.x, diagonal.y);
  if (length === 0) return 1;
  const growth = (translation.x * diagonal.x + translation.y * diagonal.y) / length ** 2;
  const stops = [
    ...snapOffsets.x.map((offset) => offset / diagonal.x),
    ...snapOffsets.y.map((offset) => offset / diagonal.y),
  ];
  return 1 + snapValue(growth, stops.filter(Number.isFinite), snapOffsets.tolerance / length);
}

function resizeTarget(drag: ElementDrag, { kind, direction }: Handle, translation: Point): FramedElement {
  const { target, snapOffsets } = drag;
  const isRectangle = target.element.type === 'shape' && target.element.shape === 'rect';
  if (kind === 'corner' && !isRectangle) {
    return scaleFrame(target, direction, getScaleFactor(drag, direction, translation));
  }
  const isSlantedEdge = kind === 'edge' && target.frame.rotation % 90 !== 0;
  return stretchFrame(target, direction, isSlantedEdge ? translation : snapTranslation(translation, snapOffsets));
}

function applyResize(drag: ElementDrag, handle: Handle, translation: Point): DragResult {
  const { target, targetLines, document, record } = drag;
  const { element, frame } = resizeTarget(drag, handle, translation);
  const initialLines = listElementLines(target);
  const guides = listElementLines({ element, frame }).filter(
    (line) => isAligned(line, targetLines) && !isAligned(line, initialLines),
  );
  if (element.type !== 'barcode' || element.w === target.element.w) return { element, frame, guides };
  const moduleWidth = getFillingModuleWidth(element, { document, record, options: {} });
  return { element: { ...element, moduleWidth }, frame, guides };
}

/** Returns the element after the finger has moved by `translation` millimetres since the start of `drag`. */
export function applyDrag(drag: ElementDrag, translation: Point): DragResult {
  const { handle } = drag;
  if (!handle) return applyMove(drag, translation);
  return handle.kind === 'rotation' ? applyRotation(drag, handle, translation) : applyResize(drag, handle, translation);
}
