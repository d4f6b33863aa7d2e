import { centerBox, getArcRadius } from '../canvas/scene';
import type { TextElement } from '../document/elementSchema';
import type { Die } from '../document/schema';
import { clamp } from '../geometry/box';
import type { LayoutContext } from '../render/elementRenderer';
import { CENTER_ANCHOR, resizeAboutAnchor } from './placement';
import { measureText } from './textMetrics';

/** Curvature runs from `-MAX_CURVATURE` to `MAX_CURVATURE`, and has the sign of the radius. */
export const MAX_CURVATURE = 100;
/** A smaller curvature is straight, so that a finger can find the middle of a slider. */
const MIN_CURVATURE = 5;
/** The radius at `MAX_CURVATURE`, as a fraction of the die's longer side. */
const MIN_RADIUS_RATIO = 1 / 6;
/** Ems between the glyphs and the safe line. It covers the corners of the glyph boxes, which are tangent to the arc. */
const EDGE_CLEARANCE = 0.15;

function getUnitCurvatureRadius(die: Die): number {
  return Math.max(die.w, die.h) * MIN_RADIUS_RATIO * MAX_CURVATURE;
}

export function convertToCurvature(arcRadius: number | null, die: Die): number {
  return arcRadius ? clamp(Math.round(getUnitCurvatureRadius(die) / arcRadius), -MAX_CURVATURE, MAX_CURVATURE) : 0;
}

export function convertToArcRadius(curvature: number, die: Die): number | null {
  return Math.abs(curvature) < MIN_CURVATURE ? null : getUnitCurvatureRadius(die) / curvature;
}

/** Widens the box of arc text to the chord that the text spans at its full size. */
export function growArcBox(element: TextElement, context: LayoutContext): TextElement {
  const { die } = context.document;
  const { linePitch, paragraphCount, maxParagraphLength } = measureText(element, context);
  const radius = Math.abs(getArcRadius(element));
  const blockHeight = paragraphCount * linePitch;
  const innerRadius = radius - blockHeight / 2;
  const angle = innerRadius > 0 ? Math.min(Math.PI, maxParagraphLength / innerRadius) : Math.PI;
  const chord = Math.min(2 * radius * Math.sin(angle / 2), Math.max(die.w, die.h) - 2 * die.safeInset);
  return resizeAboutAnchor(
    element,
    { w: Math.max(element.w, chord), h: Math.max(element.h, blockHeight) },
    CENTER_ANCHOR,
  );
}

/** Sets the text on a circle that is concentric with a round die, just inside its safe line. */
export function followDieEdge(element: TextElement, edge: 'top' | 'bottom', context: LayoutContext): TextElement {
  const { die } = context.document;
  const { fontSize, linePitch, paragraphCount, glyphExtent } = measureText(element, context);
  const textExtent = ((paragraphCount - 1) * linePitch) / 2 + glyphExtent + EDGE_CLEARANCE * fontSize;
  const radius = Math.max(die.w / 2 - die.safeInset - textExtent, die.w * MIN_RADIUS_RATIO);
  const arcRadius = edge === 'top' ? radius : -radius;
  const size = { w: 2 * radius, h: paragraphCount * linePitch };
  return centerBox(
    { ...element, ...size, arcRadius, rotation: 0, align: 'center' },
    { x: die.w / 2, y: die.h / 2 - arcRadius },
  );
}
