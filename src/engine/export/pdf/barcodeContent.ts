import { memoizeByValue } from '../../boundedCache';
import { formatCoordinate } from '../../geometry/path';
import type { LinearBarcodeNode, MatrixBarcodeNode } from '../../render/displayList';
import { formatImageTransform, formatTransform, isolateState } from './operators';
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
/** A bar or space of those symbologies is 1 to 4 modules wide, so its width is one digit in this base. */
const WIDTH_BASE = 5;
const MAX_CACHED_STYLE_COUNT = 16;
/** Contains the bars of the longest symbol, in the units of `formatBars`. */
const CHARACTER_FORM_BOUNDS = { x: -1, y: -1, w: 10_000, h: 100 };

/** Returns the content that fills the bars of `node`, in the units of `formatBars`. */
export type BarFiller = (node: LinearBarcodeNode) => string;

/** Fills the bars among `widths` from `startIndex` up to `endIndex`. The first is `startOffset` modules from the left. */
function fillBarRange(node: LinearBarcodeNode, startIndex: number, endIndex: number, startOffset: number): string {
  const { widths, guardIndexes } = node;
  const relativeGuardHeight = formatCoordinate(node.guardHeight / node.height);
  let rectangles = '';
  let moduleOffset = startOffset;
  for (let index = startIndex; index < Math.min(endIndex, widths.length); index += 2) {
    rectangles += `${moduleOffset} 0 ${widths[index]} ${guardIndexes.has(index) ? relativeGuardHeight : '1'} re\n`;
    moduleOffset += widths[index] + widths[index + 1];
  }
  return `${rectangles}f\n`;
}

export function fillBarsInline(node: LinearBarcodeNode): string {
  return fillBarRange(node, 0, node.widths.length, 0);
}

/** The symbols of a run repeat characters at the same offsets. One form for each leaves a third less to compress. */
export function createCharacterFormFiller(file: PdfFile): BarFiller {
  const getForms = memoizeByValue(MAX_CACHED_STYLE_COUNT, (_style: string) => new Map<number, string>());
  return (node) => {
    const { symbology, widths } = node;
    const barCount = BARS_PER_CHARACTER[symbology];
    if (!barCount) return fillBarsInline(node);

    const forms = getForms(`${symbology} ${formatCoordinate(node.guardHeight / node.height)}`);
    let content = '';
    let moduleOffset = 0;
    for (let startIndex = 0; startIndex < widths.length; startIndex += 2 * barCount) {
      const endIndex = startIndex + 2 * barCount;
      const startOffset = moduleOffset;
      let key = startOffset;
      for (let index = startIndex; index < endIndex; index++) {
        const width = widths[index] ?? 0;
        key = key * WIDTH_BASE + width;
        moduleOffset += width;
      }
      let form = forms.get(key);
      if (form === undefined) {
        form = file.addForm(fillBarRange(node, startIndex, endIndex, startOffset), CHARACTER_FORM_BOUNDS);
        forms.set(key, form);
      }
      content += form;
    }
    return content;
  };
}

/** Fills the bars in the current colour. The units are one module across and one bar high, to keep numbers short. */
export function formatBars(node: LinearBarcodeNode, fillBars: BarFiller): string {
  return isolateState(formatTransform([node.moduleWidth, 0, 0, node.height, node.x, node.y]) + fillBars(node));
}

function encodeMaskRow({ getModules, columnCount }: MatrixBarcodeNode, row: number): string {
  const modules = getModules();
  const end = (row + 1) * columnCount;
  let bytes = '';
  for (let index = row * columnCount; index < end; index += 2) {
    const nextModule = index + 1 < end ? modules[index + 1] : 0;
    bytes += MODULE_PAIR_BYTES[2 * modules[index] + nextModule];
  }
  return bytes;
}

/** Paints the dark modules in the current colour through an inline image mask, which has no seams between them. */
export function formatMatrixCode(node: MatrixBarcodeNode): string {
  const { x, y, moduleWidth, columnCount, rowCount } = node;
  const rows = Array.from({ length: rowCount }, (_, row) => encodeMaskRow(node, row).repeat(PIXELS_PER_MODULE));
  const transform = formatImageTransform({ x, y, w: columnCount * moduleWidth, h: rowCount * moduleWidth });
  const size = `/W ${columnCount * PIXELS_PER_MODULE}/H ${rowCount * PIXELS_PER_MODULE}`;
  return isolateState(`${transform}BI${size}/IM true/BPC 1 ID\n${rows.join('')}\nEI\n`);
}
