import { memoizeByIdentity } from '../boundedCache';
import { createSheetStock } from '../document/customStock';
import type { LabelDocument, Stock } from '../document/schema';
import { isProFeature } from '../features';
import type { Size } from '../geometry/box';
import { getDieBox } from '../geometry/die';
import { MILLIMETERS_PER_INCH } from '../geometry/units';
import { LIMITS } from '../limits';
import type { QuantityProblem } from '../merge/quantities';
import type { RecordSet } from '../merge/records';
import type { RenderOptions } from '../render/elementRenderer';
import {
  doesOutputSpotLayers,
  FORMAT_DEFINITIONS,
  resolveExportOptions,
  type ExportFormat,
  type ExportOptions,
} from './exportOptions';
import { sanitizeFileName } from './fileName';
import { doesDesignFitCell, getPageCount } from './imposition';
import { getRasterSize } from './raster/rasterSize';
import { getZplDotPitch } from './zpl/dotPitch';

const PIXELS_PER_MEGAPIXEL = 1_000_000;
/** The formats that put the design in a cell of the stock. */
const STOCK_FORMATS: readonly ExportFormat[] = ['print', 'batch-pdf', 'zpl'];

export interface ExportJob {
  document: LabelDocument;
  stock: Stock;
  records: RecordSet;
  options: ExportOptions;
  isPro: boolean;
}

export type ExportRefusal =
  | { code: 'noLabels' }
  | { code: 'invalidRange'; recordCount: number }
  | { code: 'invalidQuantities'; problems: readonly QuantityProblem[] }
  | { code: 'tooManyLabels'; maxCount: number }
  | { code: 'tooManyPixels'; maxMegapixels: number };

/** What an export will output. Planning renders nothing, so the Export screen can show it as the options change. */
export interface ExportPlan {
  /** Without the spot layers and their elements, unless the format carries them. */
  document: LabelDocument;
  /** The document's stock, or the grid on plain paper that replaces a roll. */
  stock: Stock;
  /** The options that take effect. */
  options: ExportOptions;
  renderOptions: RenderOptions;
  recordIndexes: number[];
  labelCount: number;
  pageCount: number;
  /** In millimetres: the stock's page for Print, batch PDF and ZPL, otherwise the label with any bleed. */
  pageSize: Size;
  /** Whether the design is larger than the stock's cell, so that its edges are cut off. */
  isCropped: boolean;
  fileName: string;
}

export type PlanResult = { status: 'ok'; plan: ExportPlan } | { status: 'refused'; refusal: ExportRefusal };

const removeSpotLayers = memoizeByIdentity((document: LabelDocument): LabelDocument => {
  if (document.spotLayers.length === 0) return document;
  const layerIds = new Set(document.spotLayers.map((layer) => layer.id));
  return { ...document, spotLayers: [], elements: document.elements.filter((element) => !layerIds.has(element.layer)) };
});

function checkRecordScope(records: RecordSet, { recordScope }: ExportOptions): ExportRefusal | null {
  if (recordScope.kind === 'current') return null;
  if (records.quantityProblems.length > 0) return { code: 'invalidQuantities', problems: records.quantityProblems };
  if (recordScope.kind === 'all') return null;

  const { firstIndex, lastIndex } = recordScope;
  const isValid = firstIndex >= 0 && firstIndex <= lastIndex && lastIndex < records.count;
  return isValid ? null : { code: 'invalidRange', recordCount: records.count };
}

function getScopeIndexes(records: RecordSet, { recordScope, recordIndex }: ExportOptions): number[] {
  switch (recordScope.kind) {
    case 'current':
      return recordIndex < records.count ? [recordIndex] : [];
    case 'all':
      return records.getSelectedIndexes();
    case 'range':
      return records
        .getSelectedIndexes()
        .filter((index) => index >= recordScope.firstIndex && index <= recordScope.lastIndex);
  }
}

function getDotPitch({ format, dpi, zplDpi }: ExportOptions): number | undefined {
  if (format === 'zpl') return getZplDotPitch(zplDpi);
  return format === 'png' || format === 'jpeg' ? MILLIMETERS_PER_INCH / dpi : undefined;
}

export function getOutputStock(
  { document, stock }: Pick<ExportJob, 'document' | 'stock'>,
  { plainPaper }: Pick<ExportOptions, 'plainPaper'>,
): Stock {
  return stock.kind === 'roll' && plainPaper
    ? { ...createSheetStock(document.die, plainPaper), cutLines: true }
    : stock;
}

/** A CMYK PDF goes to the print shop together with the separations, so the two need different names. */
function getFileName({ name }: LabelDocument, { format, colorMode }: ExportOptions): string {
  return `${sanitizeFileName(name)}${colorMode === 'cmyk' ? ' CMYK' : ''}.${FORMAT_DEFINITIONS[format].extension}`;
}

function getPages(
  { die, spotLayers }: LabelDocument,
  stock: Stock,
  { format, skipCount, includeBleed }: ExportOptions,
  labelCount: number,
): Pick<ExportPlan, 'pageCount' | 'pageSize'> {
  if (format === 'print' || format === 'batch-pdf') {
    return { pageCount: getPageCount(stock, skipCount, labelCount), pageSize: { w: stock.pageW, h: stock.pageH } };
  }
  if (format === 'zpl') return { pageCount: labelCount, pageSize: { w: stock.labelW, h: stock.labelH } };

  const { w, h } = getDieBox(die, includeBleed ? die.bleed : 0);
  return { pageCount: format === 'separations' ? 1 + spotLayers.length : 1, pageSize: { w, h } };
}

function createPlan(job: ExportJob, options: ExportOptions): ExportPlan {
  const document = doesOutputSpotLayers(options) ? job.document : removeSpotLayers(job.document);
  const stock = getOutputStock(job, options);
  const skippedIndexes = new Set(options.skippedRecordIndexes);
  const recordIndexes = getScopeIndexes(job.records, options).filter((index) => !skippedIndexes.has(index));
  const labelCount = recordIndexes.length * options.copyCount;
  return {
    document,
    stock,
    options,
    renderOptions: {
      dotPitch: getDotPitch(options),
      isMonochrome: options.format === 'zpl',
      validateGs1: job.isPro || !isProFeature('gs1Validation'),
      correctCheckDigits: options.correctCheckDigits,
    },
    recordIndexes,
    labelCount,
    ...getPages(document, stock, options, labelCount),
    isCropped: STOCK_FORMATS.includes(options.format) && !doesDesignFitCell(document.die, stock),
    fileName: getFileName(document, options),
  };
}

function checkLimits({ document, options, labelCount }: ExportPlan): ExportRefusal | null {
  if (!(labelCount >= 1)) return { code: 'noLabels' };
  if (labelCount > LIMITS.runLabelCount) return { code: 'tooManyLabels', maxCount: LIMITS.runLabelCount };
  if (options.format !== 'png' && options.format !== 'jpeg') return null;

  const { width, height } = getRasterSize(document.die, options.dpi, options.includeBleed);
  const maxMegapixels = LIMITS.rasterPixelCount / PIXELS_PER_MEGAPIXEL;
  return width * height > LIMITS.rasterPixelCount ? { code: 'tooManyPixels', maxMegapixels } : null;
}

/** Plans the output whatever the user's tier; `getRequiredFeatures` tells whether it is locked. */
export function planExport(job: ExportJob): PlanResult {
  const options = resolveExportOptions(job.options);
  const scopeRefusal = checkRecordScope(job.records, options);
  if (scopeRefusal) return { status: 'refused', refusal: scopeRefusal };

  const plan = createPlan(job, options);
  const limitRefusal = checkLimits(plan);
  return limitRefusal ? { status: 'refused', refusal: limitRefusal } : { status: 'ok', plan };
}
