import { SYMBOLOGIES } from '../barcode/symbologies';
import { clamp } from '../geometry/box';
import type { LabelElement, TableElement } from './elementSchema';

const MIN_FONT_SIZE = 1;
const ROUNDING_TOLERANCE = 1e-6;

/** Rounds down to a tenth of a point, so that text that fitted its box still does. */
function scaleFontSize(size: number, factor: number): number {
  return Math.max(MIN_FONT_SIZE, Math.floor(size * factor * 10 + ROUNDING_TOLERANCE) / 10);
}

export function scaleColumns({ columns }: TableElement, factor: number): TableElement['columns'] {
  return columns.map((column) => ({ ...column, width: column.width * factor }));
}

function scaleContent(element: LabelElement, factor: number): LabelElement {
  switch (element.type) {
    case 'text':
      return {
        ...element,
        size: scaleFontSize(element.size, factor),
        arcRadius: element.arcRadius && element.arcRadius * factor,
      };
    case 'shape':
      return { ...element, cornerRadius: element.cornerRadius * factor };
    case 'barcode': {
      const { minModuleWidth, maxModuleWidth } = SYMBOLOGIES[element.symbology];
      return { ...element, moduleWidth: clamp(element.moduleWidth * factor, minModuleWidth, maxModuleWidth) };
    }
    case 'table':
      return {
        ...element,
        columns: scaleColumns(element, factor),
        size: scaleFontSize(element.size, factor),
        cellPadding: element.cellPadding * factor,
      };
    case 'image':
    case 'qr':
      return element;
  }
}

/** Scales the box, content, outline and shadow by a positive `factor` about the die's top-left corner. */
export function scaleElement(element: LabelElement, factor: number): LabelElement {
  const { x, y, w, h, stroke, shadow } = element;
  return {
    ...scaleContent(element, factor),
    x: x * factor,
    y: y * factor,
    w: w * factor,
    h: h * factor,
    stroke: stroke && { ...stroke, width: stroke.width * factor },
    shadow: shadow && { ...shadow, dx: shadow.dx * factor, dy: shadow.dy * factor, blur: shadow.blur * factor },
  };
}
