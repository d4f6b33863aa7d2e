import type { SceneElement } from '../../../engine/canvas/scene';
import { convertToScreenBox, type Viewport } from '../../../engine/canvas/viewport';
import type { Box, Size } from '../../../engine/geometry/box';
import type { RotatedBox } from '../../../engine/geometry/matrix';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '../../../theme/metrics';

export interface CanvasView {
  viewport: Viewport;
  /** In whole points, because `Svg` truncates its size. */
  size: Size;
  /** The part that no floating control covers. */
  contentArea: Box;
}

/** The canvas continues behind the dock's rounded corners. */
export const DOCK_OVERLAP = RADII.sheet;
export const ACTION_BAR_HEIGHT = 50;
const MIN_CONTENT_SIDE = 24;

export function getContentArea({ w, h }: Size, hasTopRow: boolean, hasBottomRow: boolean): Box {
  const top = SPACING.gap + (hasTopRow ? TOUCH_TARGET_SIZE : 0);
  const bottom = DOCK_OVERLAP + SPACING.gap + (hasBottomRow ? ACTION_BAR_HEIGHT + SPACING.small : 0);
  return { x: SPACING.gap, y: top, w: w - 2 * SPACING.gap, h: Math.max(h - top - bottom, MIN_CONTENT_SIDE) };
}

/** Returns the frame of `selection` in screen points, or undefined when it is hidden or locked. */
export function getEditableFrame({ viewport }: CanvasView, selection: SceneElement): RotatedBox | undefined {
  return selection.item && !selection.element.locked ? convertToScreenBox(viewport, selection.frame) : undefined;
}
