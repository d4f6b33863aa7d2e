import type { BarcodeElement } from '../document/elementSchema';
import { floorToDots, getMinModuleWidth, LENGTH_TOLERANCE, roundToDots } from './symbolLayout';
import { SYMBOLOGIES, type Symbology } from './symbologies';

interface FittedBars {
  moduleWidth: number;
  /** In modules. */
  widths: readonly number[];
  /** In millimetres, with the quiet zones. */
  totalWidth: number;
  /** The `totalWidth` at the symbology's minimum module width. */
  minWidth: number;
}

/** Returns the width in modules of a linear symbol with its quiet zones. */
export function countModules({ quietZone }: Symbology, widths: readonly number[]): number {
  let moduleCount = quietZone.left + quietZone.right;
  for (let index = 0; index < widths.length; index++) moduleCount += widths[index];
  return moduleCount;
}

/** Rounds every bar to whole dots. That changes an ITF wide bar of 2.5 modules when a module has an odd dot count. */
function roundWidths(widths: readonly number[], moduleWidth: number, dotPitch: number): number[] {
  const dotCount = Math.round(moduleWidth / dotPitch);
  return widths.map((width) => Math.round(width * dotCount) / dotCount);
}

/**
 * Scales the bars to the element's module width, or to the widest narrower one that fits its box.
 * When `minWidth` exceeds the box, the module width is below the minimum and is not a whole number of dots.
 */
export function fitBars(element: BarcodeElement, widths: readonly number[], dotPitch: number | undefined): FittedBars {
  const symbology = SYMBOLOGIES[element.symbology];
  const moduleCount = countModules(symbology, widths);
  const measureWidth = (width: number): number =>
    width * (dotPitch ? countModules(symbology, roundWidths(widths, width, dotPitch)) : moduleCount);

  const availableWidth = Math.min(element.w, symbology.maxSymbolWidth ?? Infinity);
  const minModuleWidth = getMinModuleWidth(symbology, dotPitch);
  const minWidth = measureWidth(minModuleWidth);
  const preferredModuleWidth = Math.max(minModuleWidth, roundToDots(element.moduleWidth, dotPitch));
  const exactModuleWidth = Math.min(preferredModuleWidth, availableWidth / moduleCount);
  if (!dotPitch || minWidth > availableWidth + LENGTH_TOLERANCE) {
    return { moduleWidth: exactModuleWidth, widths, totalWidth: exactModuleWidth * moduleCount, minWidth };
  }

  let moduleWidth = floorToDots(exactModuleWidth, dotPitch);
  while (measureWidth(moduleWidth) > availableWidth + LENGTH_TOLERANCE) moduleWidth -= dotPitch;
  const totalWidth = measureWidth(moduleWidth);
  return { moduleWidth, widths: roundWidths(widths, moduleWidth, dotPitch), totalWidth, minWidth };
}
