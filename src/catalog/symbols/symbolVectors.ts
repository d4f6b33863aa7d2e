import type { Vector } from '../../engine/document/elementSchema';
import { createHazardVector, isHazardSymbol } from './hazardPictograms';
import ICON_PATHS from './iconPaths.json';
import type { SymbolId } from './symbolIds';

const ICON_SIZE = 24;

/** Every vector is square. An icon takes the element's fill; a hazard pictogram has fixed colours. */
export function getSymbolVector(id: SymbolId): Vector {
  if (isHazardSymbol(id)) return createHazardVector(id);
  return { width: ICON_SIZE, height: ICON_SIZE, paths: [{ data: ICON_PATHS[id], color: null, fillRule: 'nonzero' }] };
}
