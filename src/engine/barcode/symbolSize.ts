import type { BarcodeElement } from '../document/elementSchema';
import { clamp, type Size } from '../geometry/box';
import { encodeBars } from './encodeBars';
import { encodeValidMatrix } from './encodeMatrix';
import { countModules } from './fitBars';
import { getMatrixCaptionHeight } from './matrixLayout';
import { resolvePayload, type PayloadContext } from './resolvePayload';
import {
  getCodeType,
  getSampleData,
  isLinearSymbology,
  SYMBOLOGIES,
  type CodeElement,
  type CodeSettings,
  type LinearSymbologyId,
} from './symbologies';

/** Box heights in millimetres that leave bars of the standard's height, or of a usual one, above the caption. */
const NOMINAL_BOX_HEIGHTS: Record<LinearSymbologyId, number> = {
  ean13: 26,
  ean8: 21.5,
  upca: 26,
  upce: 26,
  itf14: 20.5,
  'gs1-128': 18.5,
  code128: 14,
  code39: 14,
  code93: 14,
  codabar: 14,
};

/** Returns the width in modules of the symbol that encodes the valid `data`, with its quiet zones. */
export function countDataModules(settings: CodeSettings, data: string): number {
  const codeType = getCodeType(settings);
  const widths = isLinearSymbology(codeType)
    ? encodeBars(codeType, data)
    : [encodeValidMatrix(settings, data).columnCount];
  return countModules(SYMBOLOGIES[codeType], widths);
}

/** An invalid payload has the width of its placeholder. */
function countSymbolModules(element: CodeElement, context: PayloadContext): number {
  const result = resolvePayload(element, context);
  return countDataModules(element, result.status === 'ok' ? result.data : getSampleData(getCodeType(element)));
}

/** Returns the box that the element's symbol needs at its symbology's `nominalModuleWidth`. */
export function getNominalBoxSize(element: CodeElement, context: PayloadContext): Size {
  const codeType = getCodeType(element);
  const { nominalModuleWidth, maxSymbolWidth = Infinity } = SYMBOLOGIES[codeType];
  const w = Math.min(countSymbolModules(element, context) * nominalModuleWidth, maxSymbolWidth);
  return { w, h: isLinearSymbology(codeType) ? NOMINAL_BOX_HEIGHTS[codeType] : w + getMatrixCaptionHeight(element) };
}

/** Returns the `moduleWidth`, within the symbology's range, at which the symbol fills the width of the element's box. */
export function getFillingModuleWidth(element: BarcodeElement, context: PayloadContext): number {
  const { minModuleWidth, maxModuleWidth } = SYMBOLOGIES[element.symbology];
  return clamp(element.w / countSymbolModules(element, context), minModuleWidth, maxModuleWidth);
}
