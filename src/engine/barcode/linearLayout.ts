import type { BarcodeElement } from '../document/elementSchema';
import type { Box } from '../geometry/box';
import type { LinearBarcodeNode } from '../render/displayList';
import { EAN_UPC_STRUCTURES } from './eanUpcStructures';
import { encodeBars } from './encodeSymbol';
import {
  CAPTION_METRICS,
  clampCaptionFontSize,
  floorToDots,
  getMinModuleWidth,
  getSymbolColor,
  LENGTH_TOLERANCE,
  roundToDots,
  type Caption,
  type SymbolContent,
  type SymbolLayout,
} from './symbolLayout';
import { SYMBOLOGIES, type LinearSymbologyId, type Symbology } from './symbologies';

/** A symbol at one module width. */
interface ScaledBars {
  moduleWidth: number;
  widths: readonly number[];
  /** In millimetres, with the quiet zones. */
  totalWidth: number;
}

// These four are in modules.
const GUARD_EXTENSION = 5;
const BEARER_BAR_HEIGHT = 2;
const DIGIT_FONT_SIZE = 11;
const CAPTION_FONT_SIZE = 9;

const MIN_BAR_HEIGHT = 1;
/** Space above and below the bars on a painted background, as a fraction of the box's height. */
const BACKGROUND_MARGIN_RATIO = 0.08;
/** Keeps the caption and the margins within half of the box's height. */
const MAX_FONT_SIZE_RATIO = 0.28;
const DIGIT_METRICS = { baseline: 0.82, height: 0.86 };
const NO_GUARDS: ReadonlySet<number> = new Set();

export function scaleBars(
  { quietZone }: Symbology,
  exactWidths: readonly number[],
  moduleWidth: number,
  dotPitch?: number,
): ScaledBars {
  // An ITF wide bar is 2.5 modules, which is not a whole number of dots when a module is an odd number.
  const dotCount = dotPitch && Math.round(moduleWidth / dotPitch);
  const widths = dotCount ? exactWidths.map((width) => Math.round(width * dotCount) / dotCount) : exactWidths;
  let moduleCount = quietZone.left + quietZone.right;
  for (let index = 0; index < widths.length; index++) moduleCount += widths[index];
  return { moduleWidth, widths, totalWidth: moduleCount * moduleWidth };
}

/** Returns the bars at the element's module width, or at the widest narrower one that fits its box. */
function fitBars(
  element: BarcodeElement,
  exactWidths: readonly number[],
  dotPitch: number | undefined,
): { bars: ScaledBars; minWidth: number } {
  const symbology = SYMBOLOGIES[element.symbology];
  const availableWidth = Math.min(element.w, symbology.maxSymbolWidth ?? Infinity);
  const narrowestBars = scaleBars(symbology, exactWidths, getMinModuleWidth(symbology, dotPitch), dotPitch);
  const minWidth = narrowestBars.totalWidth;
  const preferredModuleWidth = Math.max(narrowestBars.moduleWidth, roundToDots(element.moduleWidth, dotPitch));
  const moduleWidth = Math.min(preferredModuleWidth, availableWidth / scaleBars(symbology, exactWidths, 1).totalWidth);
  if (!dotPitch || minWidth > availableWidth + LENGTH_TOLERANCE) {
    return { bars: scaleBars(symbology, exactWidths, moduleWidth), minWidth };
  }

  let bars = scaleBars(symbology, exactWidths, floorToDots(moduleWidth, dotPitch), dotPitch);
  while (bars.totalWidth > availableWidth + LENGTH_TOLERANCE) {
    bars = scaleBars(symbology, exactWidths, bars.moduleWidth - dotPitch, dotPitch);
  }
  return { bars, minWidth };
}

/** Returns the caption's font size, and the height that it takes below the bars. */
export function measureCaption(element: BarcodeElement, moduleWidth: number): { fontSize: number; height: number } {
  // EAN and UPC digits stand between the guard bars, so only they follow a module width that was fitted.
  const hasGuards = element.symbology in EAN_UPC_STRUCTURES;
  const preferredFontSize = hasGuards
    ? DIGIT_FONT_SIZE * moduleWidth
    : clampCaptionFontSize(CAPTION_FONT_SIZE * element.moduleWidth);
  const fontSize = element.showText ? Math.min(preferredFontSize, MAX_FONT_SIZE_RATIO * element.h) : 0;
  return { fontSize, height: fontSize * (hasGuards ? DIGIT_METRICS : CAPTION_METRICS).height };
}

function createCaptions(node: LinearBarcodeNode, text: string, fontSize: number, centerX: number): Caption[] {
  const structure = EAN_UPC_STRUCTURES[node.symbology];
  if (!structure) {
    const symbolBottom = node.y + node.height + getBearerBarHeight(node.symbology, node.moduleWidth);
    return [{ text, centerX, baselineY: symbolBottom + CAPTION_METRICS.baseline * fontSize, fontSize }];
  }
  return structure.digitGroups.map(({ start, end, center, scale }) => ({
    text: text.slice(start, end),
    centerX: node.x + center * node.moduleWidth,
    baselineY: node.y + node.height + DIGIT_METRICS.baseline * fontSize,
    fontSize: fontSize * scale,
  }));
}

function getBearerBarHeight(symbology: LinearSymbologyId, moduleWidth: number): number {
  return symbology === 'itf14' ? BEARER_BAR_HEIGHT * moduleWidth : 0;
}

function createBearerBars({ x, y, w, h }: Box, height: number): Box[] {
  return [
    { x, y: y - height, w, h: height },
    { x, y: y + h, w, h: height },
  ];
}

export function layoutLinearSymbol(
  element: BarcodeElement,
  symbology: LinearSymbologyId,
  { data, text }: SymbolContent,
  dotPitch: number | undefined,
): SymbolLayout {
  const { bars, minWidth } = fitBars(element, encodeBars(symbology, data), dotPitch);
  const { moduleWidth, widths, totalWidth } = bars;
  const caption = measureCaption(element, moduleWidth);
  const guardIndexes = EAN_UPC_STRUCTURES[symbology]?.guardIndexes ?? NO_GUARDS;
  const guardExtension = guardIndexes.size > 0 ? Math.min(GUARD_EXTENSION * moduleWidth, caption.height) : 0;
  const bearerBarHeight = getBearerBarHeight(symbology, moduleWidth);

  const left = roundToDots((element.w - totalWidth) / 2, dotPitch);
  const top = roundToDots(element.background ? BACKGROUND_MARGIN_RATIO * element.h : 0, dotPitch) + bearerBarHeight;
  const height = Math.max(0, floorToDots(element.h - 2 * top - caption.height, dotPitch));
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
    guardIndexes,
    guardHeight: height + floorToDots(guardExtension, dotPitch),
  };
  const scanArea = { x: left, y: top, w: totalWidth, h: height };
  return {
    node,
    bearerBars: bearerBarHeight > 0 ? createBearerBars(scanArea, bearerBarHeight) : [],
    captions: element.showText ? createCaptions(node, text, caption.fontSize, element.w / 2) : [],
    scanArea,
    minSize: { w: minWidth, h: 2 * (MIN_BAR_HEIGHT + 2 * bearerBarHeight) },
  };
}
