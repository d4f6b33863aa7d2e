import { memoizeByIdentity } from '../../boundedCache';
import type { Die, Stock } from '../../document/schema';
import { getBoxCorners, type Box } from '../../geometry/box';
import { createDiePath, getDieBox } from '../../geometry/die';
import { invertMatrix, transformBounds } from '../../geometry/matrix';
import { isInsideSafeArea } from '../../geometry/safeArea';
import type { DisplayItem } from '../../render/displayList';
import { getCellBleedBox, getCellTransform } from '../imposition';
import type { ContentWriter } from './contentWriter';
import { sortForOverprint } from './labelContent';
import { formatBoxClip, formatEvenOddClip, isolateState } from './operators';

/** Millimetres from the die's edge to the box inside which an item is usually not clipped. */
const INTERIOR_INSET = 0.5;

function doesBoxContain(outer: Box, inner: Box): boolean {
  return (
    inner.x >= outer.x &&
    inner.y >= outer.y &&
    inner.x + inner.w <= outer.x + outer.w &&
    inner.y + inner.h <= outer.y + outer.h
  );
}

/**
 * Returns a function that draws the items of one label in label coordinates, clipped to the bleed that a cell of
 * `stock` allows. Each contiguous range of static items is one form that all labels share.
 */
export function createCellArtworkFormatter(
  writer: ContentWriter,
  die: Die,
  stock: Stock,
): (items: readonly DisplayItem[]) => string {
  const cellBox = transformBounds(invertMatrix(getCellTransform(die, stock)), getCellBleedBox(stock, die.bleed));
  const clip = formatBoxClip(cellBox) + formatEvenOddClip(createDiePath(die, die.bleed));
  const interior = getDieBox(die, -INTERIOR_INSET);
  const isInteriorUnclipped =
    doesBoxContain(cellBox, interior) && isInsideSafeArea({ ...die, safeInset: -die.bleed }, getBoxCorners(interior));
  // A rule can hide the variable item between two ranges, so only both of its ends identify a range.
  const getRangesStartingAt = memoizeByIdentity((_firstItem: DisplayItem) => new Map<DisplayItem, string>());

  /** Omits a clip that has no effect, because its path would be a sixth of the bytes to compress for each label. */
  function formatVariableItem(item: DisplayItem): string {
    const content = writer.formatItem(item);
    return isInteriorUnclipped && doesBoxContain(interior, item.bounds) ? content : isolateState(clip + content);
  }

  function formatStaticRange(range: readonly DisplayItem[]): string {
    if (range.length === 0) return '';
    const ranges = getRangesStartingAt(range[0]);
    const lastItem = range[range.length - 1];
    const content = ranges.get(lastItem) ?? writer.file.addForm(clip + range.map(writer.formatItem).join(''), cellBox);
    ranges.set(lastItem, content);
    return content;
  }

  return (items) => {
    let content = '';
    let staticRange: DisplayItem[] = [];
    for (const item of sortForOverprint(items)) {
      if (item.isVariable) {
        content += formatStaticRange(staticRange) + formatVariableItem(item);
        staticRange = [];
      } else {
        staticRange.push(item);
      }
    }
    return content + formatStaticRange(staticRange);
  };
}
