import type { LabelElement } from '../document/elementSchema';
import { getElementTransform, transformCorners } from '../geometry/matrix';
import type { Polygon } from '../geometry/polygon';
import type { DisplayItem } from './displayList';

/** Returns the corners of the element's rotated box in label coordinates, clockwise from its top left. */
export function getBoxQuad(element: LabelElement): Polygon {
  return transformCorners(getElementTransform(element), { x: 0, y: 0, w: element.w, h: element.h });
}

/**
 * Returns the area that `element` occupies, in label coordinates, for hit testing and outlines: the glyph boxes of text
 * on an arc, the grown box of a table, and otherwise the rotated box. `item` is undefined while the element is hidden.
 */
export function getElementQuads(element: LabelElement, item: DisplayItem | undefined): readonly Polygon[] {
  return item?.quads?.length ? item.quads : [getBoxQuad(element)];
}
