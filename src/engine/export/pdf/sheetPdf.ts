import { memoizeByValue } from '../../boundedCache';
import type { Die, Stock } from '../../document/schema';
import { createDiePath, getDieBox } from '../../geometry/die';
import { createTranslation, multiplyMatrices } from '../../geometry/matrix';
import type { DisplayList } from '../../render/displayList';
import { getCalibrationTransform, type PrinterCalibration } from '../calibration';
import { getCellCount, getCellPosition, getCellTransform } from '../imposition';
import type { RunWriter } from '../runWriter';
import { createCellArtworkFormatter } from './cellArtwork';
import { createContentWriter, type ContentWriter, type PdfSettings } from './contentWriter';
import { createLineNode, formatDieLines } from './labelContent';
import { formatTransform, isolateState } from './operators';
import type { PageStream } from './pdfFile';

const CUT_LINE_WIDTH = 0.1;
const CUT_LINE_COLOR = { hex: '#808080', cmyk: null };
/** Millimetres around the die that hold the outer half of an outline's stroke. */
const OUTLINE_MARGIN = 1;

interface SheetLayout {
  die: Die;
  stock: Stock;
  skipCount: number;
  calibration: PrinterCalibration;
}

/** Draws the cut line and the die lines, or nothing when the label has neither. */
function formatOutlines(writer: ContentWriter, { die, stock }: SheetLayout, { spotLayers }: PdfSettings): string {
  const cutLines = stock.cutLines ? [createLineNode(createDiePath(die), CUT_LINE_WIDTH, CUT_LINE_COLOR)] : [];
  const content = writer.formatNodes(cutLines) + formatDieLines(writer, spotLayers, die);
  return content && writer.file.addForm(content, getDieBox(die, OUTLINE_MARGIN));
}

/** Imposes labels on pages of the stock's size, for Print and for batch PDF. */
export function createSheetPdfWriter(layout: SheetLayout, settings: PdfSettings): RunWriter {
  const { die, stock, skipCount, calibration } = layout;
  const writer = createContentWriter(settings);
  const formatArtwork = createCellArtworkFormatter(writer, die, stock);
  const mediaBox = { x: 0, y: 0, w: stock.pageW, h: stock.pageH };
  // A press sheet is delivered whole, so the finished size that a preflight check asks for is the page's own.
  const pageBoxes = settings.colorMode === 'cmyk' ? { mediaBox, bleedBox: mediaBox, trimBox: mediaBox } : { mediaBox };
  const pageTransform = formatTransform(getCalibrationTransform(calibration, mediaBox));
  const cellTransform = getCellTransform(die, stock);
  const outlines = formatOutlines(writer, layout, settings);
  const cellCount = getCellCount(stock);
  const getCell = memoizeByValue(cellCount, (labelIndex: number) => {
    const { x, y, column, row } = getCellPosition(stock, skipCount, labelIndex);
    return {
      transform: formatTransform(multiplyMatrices(createTranslation(x, y), cellTransform)),
      isLastOfPage: column === stock.cols - 1 && row === stock.rows - 1,
    };
  });
  let page: PageStream | undefined;
  let labelCount = 0;

  function beginPage(): PageStream {
    const stream = writer.file.beginPage(pageBoxes);
    stream.addContent(pageTransform);
    return stream;
  }

  function completePage(): void {
    page?.finish();
    page = undefined;
  }

  function addLabel({ items }: DisplayList, copyCount: number): void {
    const content = formatArtwork(items) + outlines;
    for (let copyIndex = 0; copyIndex < copyCount; copyIndex++) {
      const cell = getCell(labelCount++ % cellCount);
      page ??= beginPage();
      page.addContent(isolateState(cell.transform + content));
      if (cell.isLastOfPage) completePage();
    }
  }

  function finish(): Promise<Uint8Array> {
    completePage();
    return writer.finish();
  }

  return { addLabel, finish };
}
