import { uniteBoxes } from '../../geometry/bounds';
import { doBoxesOverlap, type Box } from '../../geometry/box';
import { transformBounds } from '../../geometry/matrix';
import { createDependencyCache } from '../../render/dependencyCache';
import type { DisplayItem } from '../../render/displayList';
import { getNodeBounds } from '../../render/nodeBounds';
import { encodeGraphics, type Graphic } from './graphicCommands';
import { clearRegion, copyRegion, findDifferingRegion, type MonoBitmap } from './monoBitmap';
import { getDotRegion, getPageRegion, rasterizeRegion, type ZplPage } from './zplPage';

/** A part of the static artwork, which the first `labelCount` labels of the run print. */
interface StaticGraphic {
  graphic: Graphic;
  labelCount: number;
}

/** The part of the page that one variable element affects. Both boxes only grow. */
interface VariableArea {
  /** The first label's dots in a box around every node of the element that has changed so far. */
  firstDots: MonoBitmap;
  /** A box around every dot of `firstDots` that a label has changed. */
  clearedRegion: Box | null;
}

/**
 * The dots that the labels of a run share with the first one, the unchanging digits of a serial included.
 * ZPL fields only add black. So where a label differs, the artwork is cleared, and each label from then on rasterises
 * that region with its whole stack of items.
 */
export interface StaticArtwork {
  page: ZplPage;
  firstItems: readonly DisplayItem[];
  sharedDots: MonoBitmap;
  /** Dots that were cleared from `sharedDots`, which the labels before that still need. */
  clearedGraphics: StaticGraphic[];
  /** By element id. */
  variableAreas: Map<string, VariableArea>;
}

/** An area is rasterised again only when one of the items in it changes. */
const getCachedAreaGraphics = createDependencyCache<VariableArea, Graphic[]>(1);

export function createStaticArtwork(page: ZplPage, firstItems: readonly DisplayItem[]): StaticArtwork {
  const sharedDots = rasterizeRegion(page, firstItems, getPageRegion(page));
  return { page, firstItems, sharedDots, clearedGraphics: [], variableAreas: new Map() };
}

/** Returns the union, or null when `addition` adds nothing to `region`. */
function growRegion(region: Box | null, addition: Box | null): Box | null {
  const union = addition && uniteBoxes(region, addition);
  return union?.w === region?.w && union?.h === region?.h ? null : union;
}

/** Returns the bounds of the nodes of each element that `otherItems` lacks. An unchanged node is the same object. */
function findUnsharedBounds(
  items: readonly DisplayItem[],
  otherItems: readonly DisplayItem[],
): { elementId: string; bounds: Box }[] {
  return items
    .filter((item) => !otherItems.includes(item))
    .flatMap(({ elementId, nodes, transform }) => {
      const otherNodes = otherItems.find((item) => item.elementId === elementId)?.nodes ?? [];
      const bounds = getNodeBounds(nodes.filter((node) => !otherNodes.includes(node)));
      return bounds ? { elementId, bounds: transformBounds(transform, bounds) } : [];
    });
}

function growVariableAreas({ page, firstItems, variableAreas }: StaticArtwork, items: readonly DisplayItem[]): void {
  const changes = [...findUnsharedBounds(items, firstItems), ...findUnsharedBounds(firstItems, items)];
  for (const { elementId, bounds } of changes) {
    const { firstDots = null, clearedRegion = null } = variableAreas.get(elementId) ?? {};
    const region = growRegion(firstDots, getDotRegion(page, bounds));
    // A copy from the whole page would not do: at another offset, Skia rounds a few edge dots differently.
    if (region) variableAreas.set(elementId, { firstDots: rasterizeRegion(page, firstItems, region), clearedRegion });
  }
}

function encodeSharedDots({ sharedDots }: StaticArtwork, region: Box, labelCount: number): StaticGraphic[] {
  return encodeGraphics(copyRegion(sharedDots, region)).map((graphic) => ({ graphic, labelCount }));
}

function encodeArea(artwork: StaticArtwork, area: VariableArea, stack: DisplayItem[], labelIndex: number): Graphic[] {
  const dots = rasterizeRegion(artwork.page, stack, area.firstDots);
  const region = growRegion(area.clearedRegion, findDifferingRegion(dots, area.firstDots));
  if (region) {
    artwork.clearedGraphics.push(...encodeSharedDots(artwork, region, labelIndex));
    clearRegion(artwork.sharedDots, region);
    area.clearedRegion = region;
  }
  return area.clearedRegion ? encodeGraphics(copyRegion(dots, area.clearedRegion)) : [];
}

/** Clears `artwork` wherever the label of `items` differs from it, and returns the graphics that complete that label. */
export function extractVariableGraphics(
  artwork: StaticArtwork,
  items: readonly DisplayItem[],
  labelIndex: number,
): Graphic[] {
  growVariableAreas(artwork, items);
  const itemRegions = items.map((item) => ({ item, region: getDotRegion(artwork.page, item.bounds) }));
  return [...artwork.variableAreas.values()].flatMap((area) => {
    const stack = itemRegions
      .filter(({ region }) => region && doBoxesOverlap(region, area.firstDots))
      .map(({ item }) => item);
    return getCachedAreaGraphics(area, stack, () => encodeArea(artwork, area, stack, labelIndex));
  });
}

export function getStaticGraphics(artwork: StaticArtwork, labelCount: number): StaticGraphic[] {
  return [...encodeSharedDots(artwork, artwork.sharedDots, labelCount), ...artwork.clearedGraphics];
}
