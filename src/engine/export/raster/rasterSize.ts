import type { Die } from '../../document/schema';
import { getDieBox } from '../../geometry/die';
import { MILLIMETERS_PER_INCH } from '../../geometry/units';
import type { PixelSize } from './bitmap';

export function getRasterSize(die: Die, dpi: number, includeBleed: boolean): PixelSize {
  const { w, h } = getDieBox(die, includeBleed ? die.bleed : 0);
  const scale = dpi / MILLIMETERS_PER_INCH;
  return { width: Math.max(1, Math.round(w * scale)), height: Math.max(1, Math.round(h * scale)) };
}
