import { memoizeByValue } from '../../boundedCache';
import type { LinearBarcodeNode, MatrixBarcodeNode } from '../../render/displayList';
import { formatImageTransform, formatNumber, formatTransform, isolateState } from './operators';
import type { PdfFile } from './pdfFile';

/** With one pixel for each module, a viewer that smooths enlarged images would blur whole modules into each other. */
const PIXELS_PER_MODULE = 4;
/** The mask byte of two adjacent modules, indexed by their values as two bits. A 0 bit in the mask is painted. */
const MODULE_PAIR_BYTES = ['\xff', '\xf0', '\x0f', '\x00'];

/** The symbologies whose characters all have the same number of bars. */
const BARS_PER_CHARACTER: Partial<Record<LinearBarcodeNode['symbology'], number>> = {
  ean13: 2,
  ean8: 2,
  upca: 2,
  upce: 2,
  code128: 3,
  'gs1-128': 3,
  code93: 3,
  codabar: 4,
  code39: 5,
};
const MAX_CACHED_FORM_COUNT = 20_000;
/** Contains the bars of the longest symbol, in the units of `formatBars`. */
const CHARACTER_FORM_BOUNDS = { x: -1, y: -1, w: 10_000, h: 100 };

/** Returns the content that fills `rectangles`. */
export type RectangleFiller = (rectangles: string) => string;

function fillInline(rectangles: string): string {
  return `${rectangles}f\n`;
}

/** The symbols of a run repeat characters at the same offsets. One form for each leaves a third less to compress. */
export function createCharacterFiller(file: PdfFile): RectangleFiller {
  return memoizeByValue(MAX_CACHED_FORM_COUNT, (rectangles: string) =>
    file.addForm(fillInline(rectangles), CHARACTER_FORM_BOUNDS),
  );
}

/** Fills the bars in the current colour. The units are one module across and one bar high, to keep numbers short. */
export function formatBars(node: LinearBarcodeNode, fillCharacter: RectangleFiller | undefined): string {
  const { x, y, widths, moduleWidth, height, guardIndexes, guardHeight } = node;
  const relativeGuardHeight = formatNumber(guardHeight / height);
  const barsPerCharacter = BARS_PER_CHARACTER[node.symbology] ?? Infinity;
  let content = formatTransform([moduleWidth, 0, 0, height, x, y]);
  let rectangles = '';
  let moduleOffset = 0;
  for (let index = 0, barCount = 1; index < widths.length; index += 2, barCount++) {
    rectangles += `${moduleOffset} 0 ${widths[index]} ${guardIndexes.has(index) ? relativeGuardHeight : '1'} re\n`;
    moduleOffset += widths[index] + widths[index + 1];
    if (fillCharacter && barCount % barsPerCharacter === 0) {
      content += fillCharacter(rectangles);
      rectangles = '';
    }
  }
  return isolateState(rectangles === '' ? content : content + fillInline(rectangles));
}

function encodeMaskRow({ modules, columnCount }: MatrixBarcodeNode, row: number): string {
  const end = (row + 1) * columnCount;
  const bytes: string[] = [];
  for (let index = row * columnCount; index < end; index += 2) {
    const nextModule = index + 1 < end ? modules[index + 1] : 0;
    bytes.push(MODULE_PAIR_BYTES[2 * modules[index] + nextModule]);
  }
  return bytes.join('');
}

/** Paints the dark modules in the current colour through an inline image mask, which has no seams between them. */
export function formatMatrixCode(node: MatrixBarcodeNode): string {
  const { x, y, moduleWidth, columnCount, rowCount } = node;
  const rows = Array.from({ length: rowCount }, (_, row) => encodeMaskRow(node, row).repeat(PIXELS_PER_MODULE));
  const transform = formatImageTransform({ x, y, w: columnCount * moduleWidth, h: rowCount * moduleWidth });
  const size = `/W ${columnCount * PIXELS_PER_MODULE}/H ${rowCount * PIXELS_PER_MODULE}`;
  return isolateState(`${transform}BI${size}/IM true/BPC 1 ID\n${rows.join('')}\nEI\n`);
}
