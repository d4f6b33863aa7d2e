import { encodeValidMatrix } from './encodeMatrix';
import {
  CAPTION_METRICS,
  floorToDots,
  getMinModuleWidth,
  getSymbolColor,
  roundToDots,
  type SymbolContent,
  type SymbolLayout,
} from './symbolLayout';
import { SYMBOLOGIES, type CodeElement } from './symbologies';

const CAPTION_FONT_SIZE = 2.5;

export function getMatrixCaptionHeight(element: CodeElement): number {
  return element.type === 'barcode' && element.showText ? CAPTION_METRICS.height * CAPTION_FONT_SIZE : 0;
}

/** Lays out a square symbol. A QR fills its box, and a Data Matrix grows no further than its `moduleWidth`. */
export function layoutMatrixSymbol(
  element: CodeElement,
  { data, text }: SymbolContent,
  dotPitch: number | undefined,
): SymbolLayout {
  const symbology = element.type === 'qr' ? 'qr' : 'datamatrix';
  const { columnCount, rowCount, getModules } = encodeValidMatrix(element, data);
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
  const baselineY = top + side + CAPTION_METRICS.baseline * CAPTION_FONT_SIZE;
  return {
    node: { kind: 'matrix', symbology, data, x, y, moduleWidth, color, columnCount, rowCount, getModules },
    bearerBars: [],
    captions:
      captionHeight > 0 && side > 0 ? [{ text, centerX: element.w / 2, baselineY, fontSize: CAPTION_FONT_SIZE }] : [],
    scanArea: { x: left, y: top, w: side, h: side },
    minSize: { w: moduleCount * minModuleWidth, h: moduleCount * minModuleWidth + captionHeight },
  };
}
