import { countDataModules } from '../barcode/symbolSize';
import { getCodeType, SYMBOLOGIES, type CodeSettings } from '../barcode/symbologies';
import { centerBox } from '../canvas/scene';
import type { SymbologyId } from '../document/elementSchema';
import { clamp, getBoxCenter, type Box, type Size } from '../geometry/box';
import { getContentArea } from './contentArea';
import { allocateBox, findSafeBox, scaleSize } from './freeSpace';
import type { InsertionTarget, NewElement } from './newElement';

interface LinearVariant {
  symbology: 'ean13' | 'ean8';
  isRotated: boolean;
}

/** In order of preference. A label too small for all of them gets a Data Matrix. */
const LINEAR_VARIANTS: readonly LinearVariant[] = [
  { symbology: 'ean13', isRotated: false },
  { symbology: 'ean13', isRotated: true },
  { symbology: 'ean8', isRotated: false },
  { symbology: 'ean8', isRotated: true },
];

const BACKGROUND_COLOR = '#ffffff';
/** Box heights in millimetres. The last one grows with the module width. */
const LINEAR_HEIGHTS = { min: 6, compact: 10, nominal: 26 };
/** Fractions of the content area's height, and of its shorter side. */
const LINEAR_HEIGHT_RATIO = 0.68;
const MATRIX_SIDE_RATIO = 0.35;
/** Millimetres. It stays above the symbologies' minimum when it is rounded down to dots at 203 or 300 dpi. */
const MIN_MODULE_WIDTH = 0.27;

function createBarcodeSettings(symbology: SymbologyId): Extract<CodeSettings, { type: 'barcode' }> {
  return { type: 'barcode', symbology, payload: SYMBOLOGIES[symbology].samplePayload, shortValueFix: null };
}

function createLinearBarcode(target: InsertionTarget, { symbology, isRotated }: LinearVariant): NewElement | null {
  const orientSize = ({ w, h }: Size): Size => (isRotated ? { w: h, h: w } : { w, h });
  const settings = createBarcodeSettings(symbology);
  const { nominalModuleWidth, maxModuleWidth } = SYMBOLOGIES[symbology];
  const moduleCount = countDataModules(settings, settings.payload);
  const area = orientSize(getContentArea(target.document.die));
  const moduleWidth = area.w >= 2 * moduleCount * maxModuleWidth ? maxModuleWidth : nominalModuleWidth;
  const minHeight = clamp(area.h, LINEAR_HEIGHTS.min, LINEAR_HEIGHTS.compact);
  const maxHeight = (LINEAR_HEIGHTS.nominal * moduleWidth) / nominalModuleWidth;

  const bounds = findSafeBox(target, {
    size: orientSize({ w: moduleCount * moduleWidth, h: clamp(LINEAR_HEIGHT_RATIO * area.h, minHeight, maxHeight) }),
    minSize: orientSize({ w: moduleCount * MIN_MODULE_WIDTH, h: minHeight }),
    verticalPosition: 1,
  });
  if (!bounds) return null;
  const box = centerBox({ ...bounds, ...orientSize(bounds) }, getBoxCenter(bounds));
  return { ...settings, ...box, moduleWidth, rotation: isRotated ? 90 : 0, background: BACKGROUND_COLOR };
}

function allocateMatrixBox(target: InsertionTarget, settings: CodeSettings): Box {
  const moduleCount = countDataModules(settings, settings.payload);
  const area = getContentArea(target.document.die);
  const { nominalModuleWidth } = SYMBOLOGIES[getCodeType(settings)];
  const moduleWidth = Math.max(nominalModuleWidth, (MATRIX_SIDE_RATIO * Math.min(area.w, area.h)) / moduleCount);
  const moduleSize = { w: moduleCount, h: moduleCount };
  return allocateBox(target, {
    size: scaleSize(moduleSize, moduleWidth),
    minSize: scaleSize(moduleSize, MIN_MODULE_WIDTH),
    verticalPosition: 1,
  });
}

export function createNewBarcode(target: InsertionTarget): NewElement {
  for (const variant of LINEAR_VARIANTS) {
    const barcode = createLinearBarcode(target, variant);
    if (barcode) return barcode;
  }
  const settings = createBarcodeSettings('datamatrix');
  return {
    ...settings,
    ...allocateMatrixBox(target, settings),
    showText: false,
    moduleWidth: SYMBOLOGIES.datamatrix.nominalModuleWidth,
    background: BACKGROUND_COLOR,
  };
}

export function createNewQr(target: InsertionTarget): NewElement {
  const settings = { type: 'qr', payload: SYMBOLOGIES.qr.samplePayload, ecLevel: 'M' } as const;
  return { ...settings, ...allocateMatrixBox(target, settings), background: BACKGROUND_COLOR };
}
