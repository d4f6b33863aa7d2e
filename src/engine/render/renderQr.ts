import { layoutMatrixSymbol } from '../barcode/matrixLayout';
import type { QrElement } from '../document/elementSchema';
import type { ElementDrawing, RenderContext } from './elementRenderer';
import { renderSymbol } from './renderBarcodeSymbol';

export function renderQr(element: QrElement, context: RenderContext): ElementDrawing {
  return renderSymbol(element, context, (content) => layoutMatrixSymbol(element, content, context.options.dotPitch));
}
