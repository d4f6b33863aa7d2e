import type { TextElement } from '../document/elementSchema';
import { MILLIMETERS_PER_POINT } from '../geometry/units';

/** Millimetres by which text may exceed its box. It absorbs the rounding of lengths typed with two decimals. */
export const FIT_TOLERANCE = 0.01;

const MIN_SIZE_PERCENTAGE = 50;

/**
 * Returns the layout at the element's size or, with `autoShrink`, at the largest whole percentage of it that fits.
 * When none does, that is the layout at 50%. `createLayout` receives the font size in millimetres.
 */
export function shrinkToFit<Layout>(
  { size, autoShrink }: Pick<TextElement, 'size' | 'autoShrink'>,
  createLayout: (fontSize: number) => Layout,
  doesFit: (layout: Layout) => boolean,
): Layout {
  const fontSize = size * MILLIMETERS_PER_POINT;
  const fullSizeLayout = createLayout(fontSize);
  if (!autoShrink || doesFit(fullSizeLayout)) return fullSizeLayout;

  let low = MIN_SIZE_PERCENTAGE;
  let high = 100;
  while (high - low > 1) {
    const middle = Math.floor((low + high) / 2);
    if (doesFit(createLayout((fontSize * middle) / 100))) low = middle;
    else high = middle;
  }
  return createLayout((fontSize * low) / 100);
}
