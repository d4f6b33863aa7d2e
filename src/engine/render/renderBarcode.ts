import { layoutLinearSymbol } from '../barcode/linearLayout';
import { layoutMatrixSymbol } from '../barcode/matrixLayout';
import type { BarcodeElement } from '../document/elementSchema';
import type { ElementDrawing, RenderContext } from './elementRenderer';
import { renderSymbol } from './renderBarcodeSymbol';

export function renderBarcode(element: BarcodeElement, context: RenderContext): ElementDrawing {
  const { symbology } = element;
  const { dotPitch } = context.options;
  return renderSymbol(element, context, (content) =>
    symbology === 'datamatrix'
      ? layoutMatrixSymbol(element, content, dotPitch)
      : layoutLinearSymbol(element, symbology, content, dotPitch),
  );
}
