import { encodeMatrix, type ModuleMatrix } from './encodeSymbol';
import {
  CAPTION_METRICS,
  clampCaptionFontSize,
  floorToDots,
  getMinModuleWidth,
  getSymbolColor,
  roundToDots,
  type SymbolContent,
  type SymbolLayout,
} from './symbolLayout';
import { getCodeType, SYMBOLOGIES, type CodeElement } from './symbologies';

/** In modules. */
const CAPTION_FONT_SIZE = 4;

function getCaptionFontSize(element: CodeElement): number {
  const hasCaption = element.type === 'barcode' && element.showText;
  return hasCaption ? clampCaptionFontSize(CAPTION_FONT_SIZE * element.moduleWidth) : 0;
}

export function getMatrixCaptionHeight(element: CodeElement): number {
  return CAPTION_METRICS.height * getCaptionFontSize(element);
}

function encodeValidMatrix(element: CodeElement, data: string): ModuleMatrix {
  const matrix = encodeMatrix(element, data);
  if (!matrix) throw new RangeError(`${getCodeType(element)} cannot encode data of length ${data.length}`);
  return matrix;
}

/** Lays out a square symbol. A QR fills its box, and a Data Matrix grows no further than its `moduleWidth`. */
export function layoutMatrixSymbol(
  element: CodeElement,
  { data, text }: SymbolContent,
  dotPitch: number | undefined,
): SymbolLayout {
  const symbology = element.type === 'qr' ? 'qr' : 'datamatrix';
  const { columnCount, rowCount, modules } = encodeValidMatrix(element, data);
  const quietZone = SYMBOLOGIES[symbology].quietZone.left;
  const moduleCount = columnCount + 2 * quietZone;
  const captionHeight = getMatrixCaptionHeight(element);

  const minModuleWidth = getMinModuleWidth(SYMBOLOGIES[symbology], dotPitch);
  const preferredModuleWidth =
    element.type === 'qr' ? Infinity : Math.max(minModuleWidth, roundToDots(element.moduleWidth, dotPitch));
  const availableSide = Math.max(0, Math.min(element.w, element.h - captionHeight));
  const moduleWidth = Math.min(preferredModuleWidth, floorToDots(availableSide / moduleCount, dotPitch));

  const side = moduleCount * moduleWidth;
  const left = roundToDots((element.w - side) / 2, dotPitch);
  const top = roundToDots((element.h - captionHeight - side) / 2, dotPitch);
  const x = left + quietZone * moduleWidth;
  const y = top + quietZone * moduleWidth;
  const color = getSymbolColor(element);
  const fontSize = getCaptionFontSize(element);
  const baselineY = top + side + CAPTION_METRICS.baseline * fontSize;
  return {
    node: { kind: 'matrix', symbology, data, x, y, moduleWidth, color, columnCount, rowCount, modules },
    bearerBars: [],
    captions: fontSize > 0 && side > 0 ? [{ text, centerX: element.w / 2, baselineY, fontSize }] : [],
    scanArea: { x: left, y: top, w: side, h: side },
    minSize: { w: moduleCount * minModuleWidth, h: moduleCount * minModuleWidth + captionHeight },
  };
}
