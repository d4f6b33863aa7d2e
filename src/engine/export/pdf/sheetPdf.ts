import { memoizeByIdentity } from '../../boundedCache';
import type { Die, Stock } from '../../document/schema';
import { createDiePath, getDieBox } from '../../geometry/die';
import { createTranslation, invertMatrix, multiplyMatrices, transformBounds } from '../../geometry/matrix';
import type { DisplayItem, DisplayList } from '../../render/displayList';
import { getCalibrationTransform, type PrinterCalibration } from '../calibration';
import { getCellBleedBox, getCellPosition, getCellTransform } from '../imposition';
import type { RunWriter } from '../runWriter';
import { createContentWriter, type ContentWriter, type PdfSettings } from './contentWriter';
import { createLineNode, formatDieLines, sortForOverprint } from './labelContent';
import { formatBoxClip, formatEvenOddClip, formatTransform, isolateState } from './operators';

const CUT_LINE_WIDTH = 0.1;
const CUT_LINE_COLOR = { hex: '#808080', cmyk: null };
/** How far a form's bounding box reaches beyond the bleed, so that it clips no outline. */
const FORM_MARGIN = 1;

export interface SheetLayout {
  die: Die;
  stock: Stock;
  skipCount: number;
  calibration: PrinterCalibration;
}

/** Returns a function that draws a label's items, with one shared form for each contiguous range of static items. */
function createItemsFormatter(writer: ContentWriter, die: Die): (items: readonly DisplayItem[]) => string {
  // A rule can hide the variable item between two ranges, so only both of its ends identify a range.
  const getRangesStartingAt = memoizeByIdentity((_firstItem: DisplayItem) => new Map<DisplayItem, string>());

  function formatStaticRange(range: readonly DisplayItem[]): string {
    const ranges = getRangesStartingAt(range[0]);
    const lastItem = range[range.length - 1];
    const content =
      ranges.get(lastItem) ??
      writer.file.addForm(range.map(writer.formatItem).join(''), getDieBox(die, die.bleed + FORM_MARGIN));
    ranges.set(lastItem, content);
    return content;
  }

  return (items) => {
    let content = '';
    let start = 0;
    while (start < items.length) {
      let end = start + 1;
      if (items[start].isVariable) {
        content += writer.formatItem(items[start]);
      } else {
        while (end < items.length && !items[end].isVariable) end++;
        content += formatStaticRange(items.slice(start, end));
      }
      start = end;
    }
    return content;
  };
}

/** Draws the cut line and the die lines, or nothing when the label has neither. */
function formatOutlines(writer: ContentWriter, { die, stock }: SheetLayout, { spotLayers }: PdfSettings): string {
  const cutLines = stock.cutLines ? [createLineNode(createDiePath(die), CUT_LINE_WIDTH, CUT_LINE_COLOR)] : [];
  const content = writer.formatNodes(cutLines) + formatDieLines(writer, spotLayers, die);
  return content && writer.file.addForm(content, getDieBox(die, FORM_MARGIN));
}

/** Imposes labels on pages of the stock's size, for Print and for batch PDF. */
export function createSheetPdfWriter(layout: SheetLayout, settings: PdfSettings): RunWriter {
  const { die, stock, skipCount, calibration } = layout;
  const writer = createContentWriter(settings);
  const formatItems = createItemsFormatter(writer, die);
  const mediaBox = { x: 0, y: 0, w: stock.pageW, h: stock.pageH };
  const pageTransform = formatTransform(getCalibrationTransform(calibration, mediaBox));
  const cellTransform = getCellTransform(die, stock);
  const cellClip = formatBoxClip(transformBounds(invertMatrix(cellTransform), getCellBleedBox(stock, die.bleed)));
  const labelClip = cellClip + formatEvenOddClip(createDiePath(die, die.bleed));
  const outlines = formatOutlines(writer, layout, settings);
  let pageLabels: string[] = [];
  let labelCount = 0;

  function completePage(): void {
    writer.file.addPage({ content: pageTransform + pageLabels.join(''), mediaBox });
    pageLabels = [];
  }

  function addLabel({ items }: DisplayList, copyCount: number): void {
    const content = isolateState(labelClip + formatItems(sortForOverprint(items))) + outlines;
    for (let copyIndex = 0; copyIndex < copyCount; copyIndex++) {
      const { x, y, column, row } = getCellPosition(stock, skipCount, labelCount++);
      pageLabels.push(
        isolateState(formatTransform(multiplyMatrices(createTranslation(x, y), cellTransform)) + content),
      );
      if (column === stock.cols - 1 && row === stock.rows - 1) completePage();
    }
  }

  function finish(): Promise<Uint8Array> {
    if (pageLabels.length > 0) completePage();
    return writer.finish();
  }

  return { addLabel, finish };
}
