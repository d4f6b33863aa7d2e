import { MILLIMETERS_PER_INCH } from '../../geometry/units';
import type { ExportOptions } from '../exportOptions';

export type ZplDpi = ExportOptions['zplDpi'];

/** A "203 dpi" print head has exactly 8 dots per millimetre. */
const DOT_PITCHES: Record<ZplDpi, number> = { 203: 1 / 8, 300: MILLIMETERS_PER_INCH / 300 };

/** Returns the size of a printer dot in millimetres. */
export function getZplDotPitch(dpi: ZplDpi): number {
  return DOT_PITCHES[dpi];
}
