import type { PayloadResult } from '../barcode/payloadProblem';
import { validatePayload } from '../barcode/resolvePayload';
import { LENGTH_TOLERANCE } from '../barcode/symbolLayout';
import {
  getCodeType,
  GTIN_LENGTHS,
  isGtinSymbology,
  isLinearSymbology,
  SYMBOLOGIES,
  type CodeElement,
} from '../barcode/symbologies';
import { getFillingModuleWidth, getNominalBoxSize } from '../barcode/symbolSize';
import type { BarcodeElement, SymbologyId } from '../document/elementSchema';
import type { Die } from '../document/schema';
import type { Size } from '../geometry/box';
import type { RenderContext } from '../render/elementRenderer';
import type { TextRange } from './insertToken';
import { CENTER_ANCHOR, resizeWithinDie } from './placement';

/** Leaves room for a module of the minimum width to be rounded up to whole dots at 203 and 300 dpi. */
const ENLARGEMENT_FACTOR = 1.35;

export function hasSamplePayload(element: CodeElement): boolean {
  return element.payload === SYMBOLOGIES[getCodeType(element)].samplePayload;
}

function hasCompleteGtin({ symbology, payload }: BarcodeElement): boolean {
  return (
    isGtinSymbology(symbology) && payload.length === GTIN_LENGTHS[symbology] && !validatePayload(symbology, payload)
  );
}

/** A GTIN changes its length through leading zeros. An appended check digit would make it another product's number. */
function convertPayload(element: BarcodeElement, symbology: SymbologyId): string {
  const { payload } = element;
  if (payload === '' || hasSamplePayload(element)) return SYMBOLOGIES[symbology].samplePayload;
  if (!isGtinSymbology(symbology) || !hasCompleteGtin(element)) return payload;
  const gtin = payload.replace(/^0+/, '').padStart(GTIN_LENGTHS[symbology], '0');
  return validatePayload(symbology, gtin) ? payload : gtin;
}

/** Converts the payload, and fits the box's width to the new symbol. The height stays where the symbol allows it. */
export function changeSymbology(
  element: BarcodeElement,
  symbology: SymbologyId,
  context: RenderContext,
): BarcodeElement {
  if (symbology === element.symbology) return element;
  const { die } = context.document;
  const payload = convertPayload(element, symbology);
  const moduleWidth = SYMBOLOGIES[symbology].nominalModuleWidth;
  const changed: BarcodeElement = { ...element, symbology, payload, moduleWidth, shortValueFix: null };
  const nominalSize = getNominalBoxSize(changed, context);
  if (isLinearSymbology(symbology))
    return resizeWithinDie(changed, { w: nominalSize.w, h: element.h }, CENTER_ANCHOR, die);

  const h = Math.max(element.h, nominalSize.h);
  const resized = resizeWithinDie(changed, { w: nominalSize.w + h - nominalSize.h, h }, CENTER_ANCHOR, die);
  return { ...resized, moduleWidth: getFillingModuleWidth(resized, context) };
}

/** Sets `moduleWidth`, and fits the box to the symbol at that width as far as the label allows. */
export function changeModuleWidth(
  element: BarcodeElement,
  moduleWidth: number,
  context: RenderContext,
): BarcodeElement {
  const nominalSize = getNominalBoxSize(element, context);
  const w = (nominalSize.w * moduleWidth) / SYMBOLOGIES[element.symbology].nominalModuleWidth;
  const h = isLinearSymbology(element.symbology) ? element.h : nominalSize.h + w - nominalSize.w;
  return resizeWithinDie({ ...element, moduleWidth }, { w, h }, CENTER_ANCHOR, context.document.die);
}

/** Grows the box beyond `minSize`, within the safe area if possible. Returns null when the label is too small. */
export function enlargeCode(element: CodeElement, minSize: Size, die: Die): CodeElement | null {
  const size = {
    w: Math.max(element.w, minSize.w * ENLARGEMENT_FACTOR),
    h: Math.max(element.h, minSize.h * ENLARGEMENT_FACTOR),
  };
  const candidates = [die, { ...die, safeInset: 0 }].map((limit) =>
    resizeWithinDie(element, size, CENTER_ANCHOR, limit),
  );
  return candidates.find(({ w, h }) => w + LENGTH_TOLERANCE >= minSize.w && h + LENGTH_TOLERANCE >= minSize.h) ?? null;
}

/** Returns the text that an inserted token replaces wherever the cursor is: a sample value, or a complete GTIN. */
export function findReplaceableRange(element: CodeElement): TextRange | undefined {
  const { payload } = element;
  const isReplaceable = hasSamplePayload(element) || (element.type === 'barcode' && hasCompleteGtin(element));
  // The GS1-128 sample keeps its AI.
  return isReplaceable ? { start: payload.indexOf(')') + 1, end: payload.length } : undefined;
}

/** Clears `shortValueFix`, which was chosen for the previous payload's column. */
export function getPayloadChanges(element: CodeElement, payload: string): Partial<CodeElement> {
  return element.type === 'barcode' ? { payload, shortValueFix: null } : { payload };
}

/** Returns the check digit that `result` adds to a GTIN that was typed without it, or null. */
export function findAppendedDigit(element: CodeElement, result: PayloadResult): string | null {
  if (result.status !== 'ok' || !isGtinSymbology(getCodeType(element))) return null;
  return result.data.slice(0, -1) === element.payload ? result.data.slice(-1) : null;
}
