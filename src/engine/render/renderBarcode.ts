import { layoutLinearSymbol } from '../barcode/linearLayout';
import { layoutMatrixSymbol } from '../barcode/matrixLayout';
import type { BarcodeElement } from '../document/elementSchema';
import type { ElementDrawing, RenderContext } from './elementRenderer';
import { findMissingCaptionCharacter } from './renderBarcodeCaptions';
import { renderSymbol } from './renderBarcodeSymbol';

/** The only symbology whose human-readable text can go beyond ASCII. */
function renderDataMatrix(element: BarcodeElement, context: RenderContext): ElementDrawing {
  const { dotPitch } = context.options;
  const drawing = renderSymbol(element, context, (content) => layoutMatrixSymbol(element, content, dotPitch));
  const character = findMissingCaptionCharacter(drawing.nodes);
  if (character) drawing.diagnostics.push({ elementId: element.id, code: 'missingGlyph', character });
  return drawing;
}

export function renderBarcode(element: BarcodeElement, context: RenderContext): ElementDrawing {
  const { symbology } = element;
  if (symbology === 'datamatrix') return renderDataMatrix(element, context);
  const { dotPitch } = context.options;
  return renderSymbol(element, context, (content) => layoutLinearSymbol(element, symbology, content, dotPitch));
}
