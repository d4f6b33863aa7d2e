import { parseHexColor } from '../color/hexColor';
import type { Fill } from '../document/elementSchema';
import { sampleBackdropColor } from '../export/raster/sampleArtwork';
import type { Box } from '../geometry/box';
import { getContrastRatio } from '../render/luminance';
import type { InsertionTarget } from './newElement';

/** Either black or white reaches this ratio on any colour. */
const MIN_CONTRAST_RATIO = 4.5;

/** Returns `preferredColor` if it is legible on the printed artwork behind `box`, and otherwise white or black. */
export function chooseInkColor(
  { displayList, resources }: InsertionTarget,
  box: Box,
  preferredColor = '#000000',
): string {
  const processItems = displayList.items.filter((item) => item.spotLayer === null);
  const backdrop = sampleBackdropColor(resources.skia, processItems, box);
  const isLegible = (hex: string): boolean => getContrastRatio(parseHexColor(hex), backdrop) >= MIN_CONTRAST_RATIO;
  return [preferredColor, '#ffffff'].find(isLegible) ?? '#000000';
}

export function createSolidFill(color: string): Fill {
  return { kind: 'solid', angle: 90, stops: [{ color, cmyk: null, pos: 0 }] };
}
