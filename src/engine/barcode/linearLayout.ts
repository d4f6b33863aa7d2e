import type { BarcodeElement } from '../document/elementSchema';
import { clamp, type Box } from '../geometry/box';
import type { LinearBarcodeNode } from '../render/displayList';
import { EAN_UPC_STRUCTURES } from './eanUpcStructures';
import { encodeBars } from './encodeBars';
import { fitBars } from './fitBars';
import {
  CAPTION_METRICS,
  floorToDots,
  getSymbolColor,
  roundToDots,
  type Caption,
  type SymbolContent,
  type SymbolLayout,
} from './symbolLayout';
import { SYMBOLOGIES, type LinearSymbologyId } from './symbologies';

const GUARD_EXTENSION_MODULES = 5;
const BEARER_BAR_MODULES = 2;
const DIGIT_FONT_SIZE_MODULES = 11;
const CAPTION_FONT_SIZE_MODULES = 9;

const MIN_CAPTION_FONT_SIZE = 2.2;
const MAX_CAPTION_FONT_SIZE = 5;
const MIN_BAR_HEIGHT = 1;
/** Space above and below the symbol on a painted background, as a fraction of the box's height. */
const BACKGROUND_MARGIN_RATIO = 0.08;
/** A fraction of the box's height that keeps the caption and the margins within half of it. */
const MAX_FONT_SIZE_RATIO = 0.28;
/** Like `CAPTION_METRICS`, for digits, which have no descenders. */
const DIGIT_METRICS = { baseline: 0.82, height: 0.86 };
const NO_GUARDS: ReadonlySet<number> = new Set();

function getFontSize(element: BarcodeElement, fittedModuleWidth: number): number {
  if (!element.showText) return 0;
  // EAN and UPC digits stand between the guard bars, so they follow the bars. Other captions keep one size in a run.
  const preferredFontSize =
    element.symbology in EAN_UPC_STRUCTURES
      ? DIGIT_FONT_SIZE_MODULES * fittedModuleWidth
      : clamp(CAPTION_FONT_SIZE_MODULES * element.moduleWidth, MIN_CAPTION_FONT_SIZE, MAX_CAPTION_FONT_SIZE);
  return Math.min(preferredFontSize, MAX_FONT_SIZE_RATIO * element.h);
}

function getBearerBarHeight(symbology: LinearSymbologyId, moduleWidth: number): number {
  return symbology === 'itf14' ? BEARER_BAR_MODULES * moduleWidth : 0;
}

function createBearerBars({ x, y, w, h }: Box, height: number): Box[] {
  return [
    { x, y: y - height, w, h: height },
    { x, y: y + h, w, h: height },
  ];
}

function createCaptions(node: LinearBarcodeNode, text: string, fontSize: number, centerX: number): Caption[] {
  const symbolBottom = node.y + node.height + getBearerBarHeight(node.symbology, node.moduleWidth);
  const structure = EAN_UPC_STRUCTURES[node.symbology];
  if (!structure) return [{ text, centerX, baselineY: symbolBottom + CAPTION_METRICS.baseline * fontSize, fontSize }];

  return structure.digitGroups.map(({ start, end, center, scale }) => ({
    text: text.slice(start, end),
    centerX: node.x + center * node.moduleWidth,
    baselineY: symbolBottom + DIGIT_METRICS.baseline * fontSize,
    fontSize: fontSize * scale,
  }));
}

export function layoutLinearSymbol(
  element: BarcodeElement,
  symbology: LinearSymbologyId,
  { data, text }: SymbolContent,
  dotPitch: number | undefined,
): SymbolLayout {
  const { moduleWidth, widths, totalWidth, minWidth } = fitBars(element, encodeBars(symbology, data), dotPitch);
  const structure = EAN_UPC_STRUCTURES[symbology];
  const fontSize = getFontSize(element, moduleWidth);
  const guardExtension = structure ? GUARD_EXTENSION_MODULES * moduleWidth : 0;
  const bearerBarHeight = getBearerBarHeight(symbology, moduleWidth);
  const footerHeight = Math.max(guardExtension, fontSize * (structure ? DIGIT_METRICS : CAPTION_METRICS).height);

  const left = roundToDots((element.w - totalWidth) / 2, dotPitch);
  const top = roundToDots(element.background ? BACKGROUND_MARGIN_RATIO * element.h : 0, dotPitch) + bearerBarHeight;
  const height = Math.max(0, floorToDots(element.h - 2 * top - footerHeight, dotPitch));
  const scanArea = { x: left, y: top, w: totalWidth, h: height };
  const node: LinearBarcodeNode = {
    kind: 'bars',
    symbology,
    data,
    x: left + SYMBOLOGIES[symbology].quietZone.left * moduleWidth,
    y: top,
    moduleWidth,
    color: getSymbolColor(element),
    widths,
    height,
    guardIndexes: structure?.guardIndexes ?? NO_GUARDS,
    guardHeight: height + guardExtension,
  };
  return {
    node,
    bearerBars: bearerBarHeight > 0 ? createBearerBars(scanArea, bearerBarHeight) : [],
    captions: fontSize > 0 ? createCaptions(node, text, fontSize, element.w / 2) : [],
    scanArea,
    minSize: { w: minWidth, h: 2 * (MIN_BAR_HEIGHT + 2 * bearerBarHeight) + guardExtension },
  };
}
