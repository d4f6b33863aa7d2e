import type { PaperId } from '../document/customStock';
import { isProFeature, MAX_FREE_DPI, type Feature, type ProFeature } from '../features';
import { DEFAULT_CALIBRATION, type PrinterCalibration } from './calibration';

export const EXPORT_FORMATS = ['print', 'png', 'jpeg', 'pdf', 'batch-pdf', 'separations', 'svg', 'zpl'] as const;
export const COLOR_MODES = ['rgb', 'cmyk'] as const;
export const DPI_VALUES = [150, 300, 600, 1200] as const;
export const ZPL_DPI_VALUES = [203, 300] as const;

export type ExportFormat = (typeof EXPORT_FORMATS)[number];
export type ColorMode = (typeof COLOR_MODES)[number];

/** `current` is the record at `recordIndex`. A range includes both of its zero-based indexes. */
export type RecordScope =
  { kind: 'current' } | { kind: 'all' } | { kind: 'range'; firstIndex: number; lastIndex: number };

/** The options that only some formats have. */
interface FormatOptions {
  /** Resolution of a PNG or JPEG, and the highest resolution of the images in a PDF. */
  dpi: number;
  zplDpi: (typeof ZPL_DPI_VALUES)[number];
  colorMode: ColorMode;
  includeBleed: boolean;
  recordScope: RecordScope;
  /** Identical labels per record. */
  copyCount: number;
  /** Used cells on the first sheet. */
  skipCount: number;
  /** Imposes a roll design on this paper, with cut lines. A sheet stock ignores it. */
  plainPaper: PaperId | null;
  calibration: PrinterCalibration;
}

export type FormatOptionName = keyof FormatOptions;

export interface ExportOptions extends FormatOptions {
  format: ExportFormat;
  /** The record of a one-label output. */
  recordIndex: number;
  /** Records that the user chose to leave out of a run because they have errors. */
  skippedRecordIndexes: readonly number[];
  /** Outputs the right check digit in place of a wrong one, which is otherwise an error. */
  correctCheckDigits: boolean;
}

interface FormatDefinition {
  extension: string;
  mimeType: string;
  feature: Feature;
  optionNames: readonly FormatOptionName[];
}

const PDF_FILE = { extension: 'pdf', mimeType: 'application/pdf' };
const SHEET_OPTION_NAMES = ['recordScope', 'copyCount', 'skipCount', 'plainPaper'] as const;

export const FORMAT_DEFINITIONS: Record<ExportFormat, FormatDefinition> = {
  print: { ...PDF_FILE, feature: 'singleLabel', optionNames: [...SHEET_OPTION_NAMES, 'calibration'] },
  png: { extension: 'png', mimeType: 'image/png', feature: 'singleLabel', optionNames: ['dpi', 'includeBleed'] },
  jpeg: { extension: 'jpg', mimeType: 'image/jpeg', feature: 'singleLabel', optionNames: ['dpi', 'includeBleed'] },
  pdf: { ...PDF_FILE, feature: 'singleLabel', optionNames: ['dpi', 'colorMode', 'includeBleed'] },
  'batch-pdf': { ...PDF_FILE, feature: 'batch', optionNames: ['dpi', 'colorMode', ...SHEET_OPTION_NAMES] },
  separations: { ...PDF_FILE, feature: 'separations', optionNames: [] },
  svg: { extension: 'svg', mimeType: 'image/svg+xml', feature: 'svg', optionNames: ['includeBleed'] },
  zpl: {
    extension: 'zpl',
    mimeType: 'text/plain',
    feature: 'zpl',
    optionNames: ['zplDpi', 'recordScope', 'copyCount'],
  },
};

const DEFAULT_FORMAT_OPTIONS: FormatOptions = {
  dpi: 300,
  zplDpi: 203,
  colorMode: 'rgb',
  includeBleed: false,
  recordScope: { kind: 'current' },
  copyCount: 1,
  skipCount: 0,
  plainPaper: null,
  calibration: DEFAULT_CALIBRATION,
};

export const DEFAULT_EXPORT_OPTIONS: ExportOptions = {
  ...DEFAULT_FORMAT_OPTIONS,
  format: 'print',
  recordIndex: 0,
  skippedRecordIndexes: [],
  correctCheckDigits: false,
};

function isCmykComposite({ format, colorMode }: ExportOptions): boolean {
  return colorMode === 'cmyk' && FORMAT_DEFINITIONS[format].optionNames.includes('colorMode');
}

/** Returns whether the option `name` affects the output. A CMYK PDF has no bleed option: it always has bleed. */
export function hasExportOption(options: ExportOptions, name: FormatOptionName): boolean {
  if (name === 'includeBleed' && isCmykComposite(options)) return false;
  return FORMAT_DEFINITIONS[options.format].optionNames.includes(name);
}

/** Returns whether the output carries spot layers as well as process art. */
export function doesOutputSpotLayers(options: ExportOptions): boolean {
  return options.format === 'separations' || options.format === 'svg' || isCmykComposite(options);
}

/** Returns the options that take effect: a value left over from another format is replaced by its default. */
export function resolveExportOptions(options: ExportOptions): ExportOptions {
  const { optionNames } = FORMAT_DEFINITIONS[options.format];
  const formatOptions = Object.fromEntries(optionNames.map((name) => [name, options[name]]));
  const resolvedOptions = { ...options, ...DEFAULT_FORMAT_OPTIONS, ...formatOptions };
  return isCmykComposite(options) ? { ...resolvedOptions, includeBleed: true } : resolvedOptions;
}

/** Returns the Pro features that the output needs, the format's own first. The document's content needs none. */
export function getRequiredFeatures(options: ExportOptions): ProFeature[] {
  const { format, recordScope, copyCount, colorMode, dpi } = resolveExportOptions(options);
  const features = new Set([FORMAT_DEFINITIONS[format].feature]);
  if (recordScope.kind !== 'current') features.add('batch');
  if (copyCount > 1) features.add('sheets');
  if (colorMode === 'cmyk') features.add('cmyk');
  if (dpi > MAX_FREE_DPI) features.add('highResolution');
  return [...features].filter(isProFeature);
}
