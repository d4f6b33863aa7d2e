import { clamp, getBoxCenter, type Box, type Point, type Size } from '../geometry/box';

/** Maps label millimetres to screen points. `x` and `y` are the screen position of the die's top-left corner. */
export interface Viewport extends Point {
  /** Points per millimetre. */
  scale: number;
}

function convertToScreenPoint(viewport: Viewport, { x, y }: Point): Point {
  return { x: viewport.x + x * viewport.scale, y: viewport.y + y * viewport.scale };
}

export function convertToLabelPoint(viewport: Viewport, { x, y }: Point): Point {
  return { x: (x - viewport.x) / viewport.scale, y: (y - viewport.y) / viewport.scale };
}

export function convertToScreenBox<Frame extends Box>(viewport: Viewport, box: Frame): Frame {
  return { ...box, ...convertToScreenPoint(viewport, box), w: box.w * viewport.scale, h: box.h * viewport.scale };
}

/** Returns the part of the label's plane that a canvas of `size` points shows. */
export function getVisibleBox(viewport: Viewport, size: Size): Box {
  return { ...convertToLabelPoint(viewport, { x: 0, y: 0 }), w: size.w / viewport.scale, h: size.h / viewport.scale };
}

export function isBoxVisible(viewport: Viewport, size: Size, labelBox: Box): boolean {
  const { x, y, w, h } = convertToScreenBox(viewport, labelBox);
  return x >= 0 && y >= 0 && x + w <= size.w && y + h <= size.h;
}

export function createCenteredViewport(labelSize: Size, area: Box, scale: number): Viewport {
  const center = getBoxCenter(area);
  return { scale, x: center.x - (labelSize.w * scale) / 2, y: center.y - (labelSize.h * scale) / 2 };
}

export function panViewport({ scale, x, y }: Viewport, translation: Point): Viewport {
  return { scale, x: x + translation.x, y: y + translation.y };
}

/** Changes to `scale` and keeps the same label point under `focalPoint`. */
export function zoomViewport(viewport: Viewport, focalPoint: Point, scale: number): Viewport {
  const { x, y } = convertToLabelPoint(viewport, focalPoint);
  return { scale, x: focalPoint.x - x * scale, y: focalPoint.y - y * scale };
}

/** Keeps half of the label inside `area`, or half of `area` covered when the label is the larger one. */
export function constrainViewport({ scale, x, y }: Viewport, labelSize: Size, area: Box): Viewport {
  function constrainStart(start: number, length: number, areaStart: number, areaLength: number): number {
    const minOverlap = Math.min(length, areaLength) / 2;
    return clamp(start, areaStart + minOverlap - length, areaStart + areaLength - minOverlap);
  }
  return {
    scale,
    x: constrainStart(x, labelSize.w * scale, area.x, area.w),
    y: constrainStart(y, labelSize.h * scale, area.y, area.h),
  };
}

/** Pans by the shortest distance that shows as much of `labelBox` as fits in `area`. */
export function revealBox(viewport: Viewport, labelBox: Box, area: Box): Viewport {
  function getShift(start: number, length: number, areaStart: number, areaLength: number): number {
    const startShift = areaStart - start;
    const endShift = startShift + areaLength - length;
    return clamp(0, Math.min(startShift, endShift), Math.max(startShift, endShift));
  }
  const { x, y, w, h } = convertToScreenBox(viewport, labelBox);
  return panViewport(viewport, { x: getShift(x, w, area.x, area.w), y: getShift(y, h, area.y, area.h) });
}
