import type { LinearBarcodeNode, MatrixBarcodeNode } from '../../render/displayList';
import { formatImageTransform, formatNumber, formatTransform, isolateState } from './operators';

/** With one pixel for each module, a viewer that smooths enlarged images would blur whole modules into each other. */
const PIXELS_PER_MODULE = 4;
/** The mask byte of two adjacent modules, indexed by their values as two bits. A 0 bit in the mask is painted. */
const MODULE_PAIR_BYTES = ['\xff', '\xf0', '\x0f', '\x00'];

/** Fills the bars in the current colour. The units are one module across and one bar high, to keep numbers short. */
export function formatBars(node: LinearBarcodeNode): string {
  const { x, y, widths, moduleWidth, height, guardIndexes, guardHeight } = node;
  const relativeGuardHeight = formatNumber(guardHeight / height);
  let content = formatTransform([moduleWidth, 0, 0, height, x, y]);
  let moduleOffset = 0;
  for (let index = 0; index < widths.length; index += 2) {
    content += `${moduleOffset} 0 ${widths[index]} ${guardIndexes.has(index) ? relativeGuardHeight : '1'} re\n`;
    moduleOffset += widths[index] + widths[index + 1];
  }
  return isolateState(`${content}f\n`);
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
