import type { LabelElement, Shadow, ShapeElement, Stroke, Vector } from '../document/elementSchema';
import type { Die } from '../document/schema';
import { getFitScale } from '../geometry/box';
import { CENTER_ANCHOR, resizeAboutAnchor, resizeWithinDie } from './placement';

export const DEFAULT_STROKE: Stroke = { color: '#000000', cmyk: null, width: 0.2, dash: 'solid' };
export const DEFAULT_SHADOW: Shadow = { dx: 0.4, dy: 0.4, blur: 0.6, color: '#00000066' };

const MAX_ALPHA = 255;
/** Millimetres. */
const LINE_BOX_HEIGHT = 2;

/** Splits the shadow's colour into `#rrggbb` and an opacity from 0 to 1. */
export function parseShadowColor({ color }: Shadow): { hex: string; opacity: number } {
  return { hex: color.slice(0, 7), opacity: parseInt(color.slice(7) || 'ff', 16) / MAX_ALPHA };
}

export function changeShadowColor(shadow: Shadow, changes: { hex?: string; opacity?: number }): Shadow {
  const { hex, opacity } = { ...parseShadowColor(shadow), ...changes };
  const alpha = Math.round(opacity * MAX_ALPHA);
  return { ...shadow, color: hex + alpha.toString(16).padStart(2, '0') };
}

/** Returns the element's stroke, or a thin one in its fill colour. */
export function getVisibleStroke({ stroke, fill }: LabelElement): Stroke {
  const { color, cmyk } = fill.stops[0];
  return stroke ?? { ...DEFAULT_STROKE, color, cmyk };
}

/** A line has a flat box and is drawn by its stroke, so both change with the kind. A symbol loses its name. */
export function changeShapeKind(element: ShapeElement, shape: ShapeElement['shape'], die: Die): ShapeElement {
  const changed = { ...element, shape, vector: null, name: element.shape === 'path' ? '' : element.name };
  if ((shape === 'line') === (element.shape === 'line')) return changed;
  if (shape !== 'line') return resizeWithinDie(changed, { w: element.w, h: element.w }, CENTER_ANCHOR, die);

  const stroke = getVisibleStroke(element);
  return resizeWithinDie({ ...changed, stroke }, { w: element.w, h: LINE_BOX_HEIGHT }, CENTER_ANCHOR, die);
}

/** Shrinks the box to the proportions of `vector`, so that the symbol is not stretched. */
export function changeSymbol(element: ShapeElement, vector: Vector, name: string): ShapeElement {
  const scale = getFitScale({ w: vector.width, h: vector.height }, element);
  const size = { w: vector.width * scale, h: vector.height * scale };
  return resizeAboutAnchor({ ...element, shape: 'path', vector, name }, size, CENTER_ANCHOR);
}
