import type { Rgb } from '../color/hexColor';
import type { LabelElement } from '../document/elementSchema';
import type { SkiaApi } from '../export/raster/skiaApi';
import { doBoxesOverlap, expandBox, type Box, type Point } from '../geometry/box';
import { invertMatrix, multiplyMatrices, transformBounds } from '../geometry/matrix';
import { createDependencyCache } from './dependencyCache';
import type { Diagnostic } from './diagnostics';
import { isBarcodeNode, type BarcodeNode, type DisplayItem } from './displayList';
import type { RenderContext } from './elementRenderer';
import { getLuminance, isBelowLumaThreshold, linearizeChannel } from './luminance';
import { getSymbolBox } from './nodeBounds';
import { findPaintedRegions, type PaintedRegion } from './paintedRegions';
import type { RenderedElement } from './renderElement';
import { getRgb } from './sampleColors';

/** `area` is the scan area in the coordinates of the code's element. */
interface Inspection {
  codeItem: DisplayItem;
  area: Box;
  skia: SkiaApi;
  isMonochrome: boolean;
}

/** Returns the fraction of a scanner's light that `color` reflects when printed. */
type ReflectanceModel = (color: Rgb) => number;

/** A symbol with what is painted under and over it, in the coordinates of its element. */
interface SymbolStack {
  symbol: BarcodeNode;
  area: Box;
  regionsBelow: PaintedRegion[];
  regionsAbove: PaintedRegion[];
  getReflectance: ReflectanceModel;
}

/** Reflectance of the spaces minus that of the bars: the lowest symbol contrast of ISO/IEC 15416 grade C. */
const MIN_SYMBOL_CONTRAST = 0.4;
/** A mark can pass for a bar when it reflects under half as much as the spaces, and at least this much less. */
const MIN_MARK_CONTRAST = 0.15;
/** Millimetres by which artwork may touch the quiet zone: half a dot at 203 dpi, as far as a code is snapped. */
const EDGE_TOLERANCE = 0.07;
const GRID_SIDE_COUNT = 8;
const MAX_EDGE_POINT_COUNT = 101;
/** The symbols of a run differ in width, and each width has its own result. */
const MAX_CACHED_RESULT_COUNT = 32;
const PAPER_COLOR: Rgb = [255, 255, 255];
const NO_DIAGNOSTICS: readonly Diagnostic[] = [];

const getCachedRegions = createDependencyCache<DisplayItem, PaintedRegion[]>(MAX_CACHED_RESULT_COUNT);
const getCachedDiagnostics = createDependencyCache<LabelElement, Diagnostic[]>(MAX_CACHED_RESULT_COUNT);

function getRedLightReflectance([red]: Rgb): number {
  return linearizeChannel(red);
}

function getMonochromeReflectance(color: Rgb): number {
  return isBelowLumaThreshold(color) ? 0 : 1;
}

/**
 * Bars are read under red light, so red bars are blank. Matrix codes are read by cameras. A monochrome printer turns
 * solid colours black or white, but dithers photos and gradients, to which the scanner's model still applies.
 */
function listReflectanceModels(symbol: BarcodeNode, isMonochrome: boolean): ReflectanceModel[] {
  const scannerModel = symbol.kind === 'bars' ? getRedLightReflectance : getLuminance;
  return isMonochrome ? [scannerModel, getMonochromeReflectance] : [scannerModel];
}

function getGridPoints({ x, y, w, h }: Box): Point[] {
  return Array.from({ length: GRID_SIDE_COUNT ** 2 }, (_, index) => ({
    x: x + (w * (index % GRID_SIDE_COUNT)) / (GRID_SIDE_COUNT - 1),
    y: y + (h * Math.floor(index / GRID_SIDE_COUNT)) / (GRID_SIDE_COUNT - 1),
  }));
}

/** Thins the edge points of detailed artwork. The stride is odd, so that both sides of the edges stay represented. */
function getEdgePoints({ edgePoints }: PaintedRegion): Point[] {
  const stride = 2 * Math.floor(edgePoints.length / MAX_EDGE_POINT_COUNT) + 1;
  return edgePoints.filter((_, index) => index % stride === 0);
}

function getColorAt(point: Point, regions: readonly PaintedRegion[], backdrop: Rgb): Rgb {
  return regions.reduce(
    (color, region) => (region.containsPoint(point) ? region.getColor(point, color) : color),
    backdrop,
  );
}

/** Returns the lower quartile, which ignores a thin line under the symbol but not the dark end of a gradient. */
function getSpaceReflectance({ symbol, regionsBelow, getReflectance }: SymbolStack): number {
  const reflectances = getGridPoints(expandBox(getSymbolBox(symbol), -EDGE_TOLERANCE))
    .map((point) => getReflectance(getColorAt(point, regionsBelow, PAPER_COLOR)))
    .sort((first, second) => first - second);
  return reflectances[reflectances.length / 4];
}

function hasDarkMark(
  { area, regionsBelow, regionsAbove, getReflectance }: SymbolStack,
  spaceReflectance: number,
): boolean {
  const regions = [...regionsBelow, ...regionsAbove];
  const minReflectance = Math.min(spaceReflectance / 2, spaceReflectance - MIN_MARK_CONTRAST);
  return [...regions.flatMap(getEdgePoints), ...getGridPoints(area)].some(
    (point) => getReflectance(getColorAt(point, regions, PAPER_COLOR)) < minReflectance,
  );
}

function hasHiddenBars({ symbol, regionsAbove, getReflectance }: SymbolStack): boolean {
  const box = expandBox(getSymbolBox(symbol), -EDGE_TOLERANCE);
  const barColor = getRgb(symbol.color);
  const maxReflectance = getReflectance(barColor) + MIN_MARK_CONTRAST;
  const edgePoints = regionsAbove
    .flatMap(getEdgePoints)
    .filter((point) => doBoxesOverlap(box, { ...point, w: 0, h: 0 }));
  return [...edgePoints, ...getGridPoints(box)].some(
    (point) => getReflectance(getColorAt(point, regionsAbove, barColor)) > maxReflectance,
  );
}

function inspectStack(stack: SymbolStack): { isCovered: boolean; hasLowContrast: boolean } {
  const spaceReflectance = getSpaceReflectance(stack);
  return {
    isCovered: hasDarkMark(stack, spaceReflectance) || hasHiddenBars(stack),
    hasLowContrast: spaceReflectance - stack.getReflectance(getRgb(stack.symbol.color)) < MIN_SYMBOL_CONTRAST,
  };
}

function findItemRegions(item: DisplayItem, { codeItem, area, skia }: Inspection): PaintedRegion[] {
  return getCachedRegions(item, [codeItem.transform, area.x, area.y, area.w, area.h], () => {
    const transform = multiplyMatrices(invertMatrix(codeItem.transform), item.transform);
    return item.nodes.flatMap((node) => findPaintedRegions(node, transform, area, skia));
  });
}

/** `items` are those that reach the scan area, from back to front, with the code's own among them. */
function inspectSymbol(items: readonly DisplayItem[], inspection: Inspection): Diagnostic[] {
  const { codeItem, area } = inspection;
  const { elementId, nodes } = codeItem;
  const symbol = nodes.find(isBarcodeNode);
  if (!symbol) return [];

  const codeIndex = items.indexOf(codeItem);
  const backgroundNodes = nodes.slice(0, nodes.indexOf(symbol));
  const itemsBelow = [...items.slice(0, codeIndex), { ...codeItem, nodes: backgroundNodes }];
  const regionsBelow = itemsBelow.flatMap((item) => findItemRegions(item, inspection));
  const regionsAbove = items.slice(codeIndex + 1).flatMap((item) => findItemRegions(item, inspection));
  const results = listReflectanceModels(symbol, inspection.isMonochrome).map((getReflectance) =>
    inspectStack({ symbol, area, regionsBelow, regionsAbove, getReflectance }),
  );
  // Without a background, the element's shadow is that of the bars, and it falls into the spaces.
  const hasBarShadow = backgroundNodes.length > 0 && backgroundNodes.every((node) => node.kind === 'image');
  const diagnostics: Diagnostic[] = [];
  if (hasBarShadow || results.some((result) => result.isCovered)) {
    diagnostics.push({ elementId, code: 'quietZoneCovered' });
  }
  if (results.some((result) => result.hasLowContrast)) diagnostics.push({ elementId, code: 'lowContrast' });
  return diagnostics;
}

/** Checks the quiet zones and the contrast of a barcode or QR code against the process art of the whole label. */
export function checkScanArea(
  { element, item: codeItem, scanArea }: RenderedElement,
  labelItems: readonly DisplayItem[],
  { resources, options }: RenderContext,
): readonly Diagnostic[] {
  if (!codeItem || !scanArea || codeItem.spotLayer) return NO_DIAGNOSTICS;

  const area = expandBox(scanArea, -EDGE_TOLERANCE);
  const inspection = { codeItem, area, skia: resources.skia, isMonochrome: options.isMonochrome ?? false };
  const bounds = transformBounds(codeItem.transform, area);
  const items = labelItems.filter((item) => {
    if (item === codeItem) return true;
    if (item.spotLayer || !doBoxesOverlap(item.bounds, bounds)) return false;
    // A merged item that only surrounds the code would otherwise invalidate the cached result on every record.
    return !item.isVariable || findItemRegions(item, inspection).length > 0;
  });
  // The result does not depend on the encoded data, so the code's own item is represented by its transform.
  const dependencies: unknown[] = items.map((item) => (item === codeItem ? item.transform : item));
  dependencies.push(area.x, area.y, area.w, area.h, inspection.isMonochrome);
  return getCachedDiagnostics(element, dependencies, () => inspectSymbol(items, inspection));
}
