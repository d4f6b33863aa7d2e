import type { Die, SpotLayer } from '../../document/schema';
import { createDiePath, getDieBox } from '../../geometry/die';
import { createTranslation } from '../../geometry/matrix';
import type { Path } from '../../geometry/path';
import { MILLIMETERS_PER_POINT } from '../../geometry/units';
import { BLACK, type DisplayItem, type PathNode } from '../../render/displayList';
import type { ContentWriter } from './contentWriter';
import { formatEvenOddClip, isolateState } from './operators';

const DIE_LINE_WIDTH = 0.5 * MILLIMETERS_PER_POINT;

export function createLineNode(path: Path, width: number, color = BLACK): PathNode {
  return {
    kind: 'path',
    path,
    fillRule: 'nonzero',
    fill: null,
    stroke: { color, width, dashes: [], cap: 'butt', join: 'miter' },
  };
}

/** Moves spot items to the front. Process art that is painted later would knock their inks out. */
export function sortForOverprint(items: readonly DisplayItem[]): readonly DisplayItem[] {
  const spotItems = items.filter((item) => item.spotLayer !== null);
  return spotItems.length === 0 ? items : [...items.filter((item) => item.spotLayer === null), ...spotItems];
}

/** Draws `items`, clipped to the die grown by `bleed`. */
export function formatArtwork(writer: ContentWriter, items: readonly DisplayItem[], die: Die, bleed: number): string {
  const content = sortForOverprint(items).map(writer.formatItem).join('');
  return isolateState(formatEvenOddClip(createDiePath(die, bleed)) + content);
}

/** Draws the die, with its hole, on each die line layer among `spotLayers`. It belongs outside any clip. */
export function formatDieLines(writer: ContentWriter, spotLayers: readonly SpotLayer[], die: Die): string {
  const createItem = (spotLayer: SpotLayer): DisplayItem => ({
    elementId: spotLayer.id,
    spotLayer,
    isVariable: false,
    transform: createTranslation(0, 0),
    bounds: getDieBox(die, DIE_LINE_WIDTH),
    nodes: [createLineNode(createDiePath(die), DIE_LINE_WIDTH)],
  });
  const dieLineLayers = spotLayers.filter((layer) => layer.kind === 'dieline');
  return dieLineLayers.map(createItem).map(writer.formatItem).join('');
}
