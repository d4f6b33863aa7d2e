import { getFillingModuleWidth } from '../barcode/symbolSize';
import type { LabelElement } from '../document/elementSchema';
import { scaleColumns } from '../document/scaleElement';
import type { RenderContext } from '../render/elementRenderer';
import { sumColumnWidths } from './tableEdits';

/** Sets the width of the box. The bars of a barcode and the columns of a table stretch with it. */
export function setElementWidth(element: LabelElement, w: number, context: RenderContext): LabelElement {
  switch (element.type) {
    case 'barcode':
      return { ...element, w, moduleWidth: getFillingModuleWidth({ ...element, w }, context) };
    case 'table':
      return { ...element, w, columns: scaleColumns(element, w / sumColumnWidths(element)) };
    default:
      return { ...element, w };
  }
}
