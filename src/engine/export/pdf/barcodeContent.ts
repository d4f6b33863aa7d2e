import type { LinearBarcodeNode, MatrixBarcodeNode } from '../../render/displayList';
import { formatImageTransform, formatNumber, formatTransform, isolateState } from './operators';

/**
 * One hexadecimal digit of the mask. With a single pixel for each module, a viewer that smooths enlarged images
 * would blur whole modules into each other.
 */
const PIXELS_PER_MODULE = 4;

/** Fills the bars in the current colour. The units are one module across and one bar high, to keep numbers short. */
export function formatBars({
  x,
  y,
  widths,
  moduleWidth,
  height,
  guardIndexes,
  guardHeight,
}: LinearBarcodeNode): string {
  const guardSuffix = ` ${formatNumber(guardHeight / height)} re\n`;
  const rectangles: string[] = [];
  let moduleOffset = 0;
  for (let index = 0; index < widths.length; index += 2) {
    const suffix = guardIndexes.has(index) ? guardSuffix : ' 1 re\n';
    rectangles.push(formatNumber(moduleOffset), ' 0 ', formatNumber(widths[index]), suffix);
    moduleOffset += widths[index] + widths[index + 1];
  }
  return isolateState(`${formatTransform([moduleWidth, 0, 0, height, x, y])}${rectangles.join('')}f\n`);
}

/** Paints the dark modules in the current colour through an inline image mask, which has no seams between them. */
export function formatMatrixCode({ x, y, modules, moduleWidth, columnCount, rowCount }: MatrixBarcodeNode): string {
  const rows: string[] = [];
  for (let row = 0; row < rowCount; row++) {
    let digits = '';
    for (let column = 0; column < columnCount; column++) digits += modules[row * columnCount + column] ? '0' : 'F';
    const byteAlignedDigits = columnCount % 2 === 0 ? digits : `${digits}F`;
    rows.push(byteAlignedDigits.repeat(PIXELS_PER_MODULE));
  }
  const transform = formatImageTransform({ x, y, w: columnCount * moduleWidth, h: rowCount * moduleWidth });
  const size = `/W ${columnCount * PIXELS_PER_MODULE}/H ${rowCount * PIXELS_PER_MODULE}`;
  return isolateState(`${transform}BI${size}/IM true/BPC 1/F/AHx ID\n${rows.join('')}>\nEI\n`);
}
