import { memoizeByIdentity } from '../../boundedCache';
import { doBoxesOverlap } from '../../geometry/box';
import { multiplyMatrices, transformBounds, type Matrix } from '../../geometry/matrix';
import { isBarcodeNode, type DisplayItem } from '../../render/displayList';
import { getNodeBounds, getSymbolBox } from '../../render/nodeBounds';
import { formatBarcodeCommand, type Orientation } from './barcodeCommands';
import { doesPaintOnlyBlack, isPrintedBlack } from './monochromeItem';
import type { ZplPage } from './zplPage';

interface SeparatedItems {
  /** The ZPL field of each barcode that the printer draws. */
  nativeFields: string[];
  /** Everything else, from back to front. */
  rasterItems: DisplayItem[];
}

/** Returns null unless `transform` rotates by a multiple of 90°. */
function getOrientation([cosine, sine]: Matrix): Orientation | null {
  if (sine === 0) return cosine > 0 ? 'N' : 'I';
  if (cosine === 0) return sine > 0 ? 'R' : 'B';
  return null;
}

/**
 * Returns the field with which the printer draws the barcode of `item`, or null when it has to be a graphic.
 * A field only adds black, so none of the later `items` may paint white over the symbol.
 */
function createNativeField(page: ZplPage, item: DisplayItem, items: readonly DisplayItem[]): string | null {
  const node = item.nodes.find(isBarcodeNode);
  if (!node || !isPrintedBlack(node.color)) return null;

  const bounds = transformBounds(item.transform, getSymbolBox(node));
  const isCovered = items
    .slice(items.indexOf(item) + 1)
    .some((laterItem) => doBoxesOverlap(laterItem.bounds, bounds) && !doesPaintOnlyBlack(laterItem));

  const box = transformBounds(page.transform, bounds);
  const [left, top, right, bottom] = [box.x, box.y, box.x + box.w, box.y + box.h].map(Math.round);
  const isOnPage = left >= 0 && top >= 0 && right <= page.width && bottom <= page.height;
  const orientation = getOrientation(multiplyMatrices(page.transform, item.transform));
  if (isCovered || !isOnPage || !orientation) return null;

  const command = formatBarcodeCommand(node, orientation, page.dotPitch);
  return command && `^FO${left},${top}${command}`;
}

/** Returns the item's background, bearer bars and text, or null when it has none. */
const omitSymbol = memoizeByIdentity((item: DisplayItem): DisplayItem | null => {
  const nodes = item.nodes.filter((node) => !isBarcodeNode(node));
  const bounds = getNodeBounds(nodes);
  return bounds && { ...item, nodes, bounds: transformBounds(item.transform, bounds) };
});

export function separateNativeBarcodes(page: ZplPage, items: readonly DisplayItem[]): SeparatedItems {
  const nativeFields: string[] = [];
  const rasterItems = items.flatMap((item) => {
    const field = createNativeField(page, item, items);
    if (!field) return item;
    nativeFields.push(field);
    return omitSymbol(item) ?? [];
  });
  return { nativeFields, rasterItems };
}
