import { parseArgs } from 'node:util';
import {
  COLOR_MODES,
  DEFAULT_EXPORT_OPTIONS,
  EXPORT_FORMATS,
  hasExportOption,
  ZPL_DPI_VALUES,
  type ExportOptions,
  type FormatOptionName,
} from '../../src/engine/export/exportOptions';
import { resolveCallerPath } from './callerPath';

const FILE_FORMATS = EXPORT_FORMATS.filter((format) => format !== 'print');

export const RENDER_USAGE = `Usage: npm run render -- DOCUMENT --format FORMAT --output PATH
         [--data FILE] [--dpi N] [--color-mode rgb|cmyk] [--skip-count N]
FORMAT is one of ${FILE_FORMATS.join(', ')}.`;

const FLAGS = {
  format: { type: 'string' },
  output: { type: 'string' },
  data: { type: 'string' },
  dpi: { type: 'string' },
  'color-mode': { type: 'string' },
  'skip-count': { type: 'string' },
} as const;

type FlagName = keyof typeof FLAGS;
type FlagValues = Partial<Record<FlagName, string>>;

export interface RenderArguments {
  documentPath: string;
  outputPath: string;
  dataPath: string | undefined;
  options: ExportOptions;
  /** Flags that were given and that the format does not use. */
  ignoredFlags: FlagName[];
}

function parseChoice<Choice>(flag: FlagName, value: string, choices: readonly Choice[]): Choice {
  const choice = choices.find((candidate) => String(candidate) === value);
  if (choice === undefined) throw new Error(`--${flag} must be one of ${choices.join(', ')}, received "${value}"`);
  return choice;
}

function parseInteger(flag: FlagName, value: string, min: number): number {
  if (!/^\d+$/.test(value) || Number(value) < min) {
    throw new Error(`--${flag} must be an integer of at least ${min}, received "${value}"`);
  }
  return Number(value);
}

function getRequiredValue(values: FlagValues, flag: FlagName): string {
  const value = values[flag];
  if (!value) throw new Error(`--${flag} is required`);
  return value;
}

function parseOptions(values: FlagValues): ExportOptions {
  const { dpi, 'color-mode': colorMode, 'skip-count': skipCount } = values;
  const format = parseChoice('format', getRequiredValue(values, 'format'), FILE_FORMATS);
  const options: ExportOptions = { ...DEFAULT_EXPORT_OPTIONS, format, recordScope: { kind: 'all' } };
  if (dpi !== undefined && format === 'zpl') options.zplDpi = parseChoice('dpi', dpi, ZPL_DPI_VALUES);
  if (dpi !== undefined && format !== 'zpl') options.dpi = parseInteger('dpi', dpi, 1);
  if (colorMode !== undefined) options.colorMode = parseChoice('color-mode', colorMode, COLOR_MODES);
  if (skipCount !== undefined) options.skipCount = parseInteger('skip-count', skipCount, 0);
  return options;
}

function findIgnoredFlags(values: FlagValues, options: ExportOptions): FlagName[] {
  const optionNames: [FlagName, FormatOptionName][] = [
    ['dpi', options.format === 'zpl' ? 'zplDpi' : 'dpi'],
    ['color-mode', 'colorMode'],
    ['skip-count', 'skipCount'],
  ];
  return optionNames.filter(([flag, name]) => flag in values && !hasExportOption(options, name)).map(([flag]) => flag);
}

/** Throws an Error that names the missing or invalid argument. */
export function parseRenderArguments(args: string[]): RenderArguments {
  const { values, positionals } = parseArgs({ args, options: FLAGS, allowPositionals: true });
  if (positionals.length !== 1) throw new Error(`Expected one DOCUMENT, received ${positionals.length}`);

  const options = parseOptions(values);
  return {
    documentPath: resolveCallerPath(positionals[0]),
    outputPath: resolveCallerPath(getRequiredValue(values, 'output')),
    dataPath: values.data === undefined ? undefined : resolveCallerPath(values.data),
    options,
    ignoredFlags: findIgnoredFlags(values, options),
  };
}
