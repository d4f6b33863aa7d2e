import { SPOT_TINTS } from '../../../engine/render/spotTints';
import type { TemplateElement } from '../template';

export const FOIL_GOLD = SPOT_TINTS.foil;

/** Returns `elements` under copies on the foil layer. The originals keep the design whole in process-only outputs. */
export function addFoilCopies(...elements: TemplateElement[]): TemplateElement[] {
  return [...elements, ...elements.map((element) => ({ ...element, layer: 'foil' }))];
}
