import { DPI_VALUES } from '../../engine/export/exportOptions';
import type { Size } from '../../engine/geometry/box';
import { MILLIMETERS_PER_INCH } from '../../engine/geometry/units';

/** More than a phone can show, and few enough pixels to encode at each step through the records. */
const MAX_SIDE_PIXELS = 1400;

/** Returns the highest export resolution within `MAX_SIDE_PIXELS`, or a lower one for a very large label. */
export function getProofDpi(die: Size): number {
  const maxDpi = Math.floor((MAX_SIDE_PIXELS * MILLIMETERS_PER_INCH) / Math.max(die.w, die.h));
  return DPI_VALUES.findLast((dpi) => dpi <= maxDpi) ?? maxDpi;
}
