import type { TFunction } from 'i18next';
import { hasExportOption, type ExportOptions } from '../../engine/export/exportOptions';
import type { ExportPlan } from '../../engine/export/exportPlan';
import { getRasterSize } from '../../engine/export/raster/rasterSize';
import { getMediaName } from '../../i18n/stockNames';

const NO_BREAK_SPACE = '\u00a0';

/** Selects between the "Print …" and "Export …" forms of a message. */
export function getOutputVerb({ format }: ExportOptions): 'print' | 'export' {
  return format === 'print' ? 'print' : 'export';
}

export function isSheetOutput({ options, stock }: ExportPlan): boolean {
  return hasExportOption(options, 'skipCount') && stock.kind === 'sheet';
}

export function listSettings(t: TFunction, { document, stock, options }: ExportPlan): string[] {
  const resolution = t('output.summary.dpi', { dpi: options.format === 'zpl' ? options.zplDpi : options.dpi });
  const colorMode = options.colorMode.toUpperCase();
  switch (options.format) {
    case 'print':
      return [getMediaName(t, stock)];
    case 'png':
    case 'jpeg': {
      const { width, height } = getRasterSize(document.die, options.dpi, options.includeBleed);
      return [t('output.summary.pixels', { width, height }), resolution];
    }
    case 'pdf':
      return [resolution, colorMode];
    case 'batch-pdf':
      return [getMediaName(t, stock), resolution, colorMode];
    case 'separations':
      return [t('output.summary.cropMarks')];
    case 'svg':
      return [t('output.summary.outlines')];
    case 'zpl':
      return [resolution];
  }
}

/** Joins `facts` so that a line breaks only between two of them. */
export function joinFacts(facts: readonly string[]): string {
  return facts.map((fact) => fact.replaceAll(' ', NO_BREAK_SPACE)).join(`${NO_BREAK_SPACE}· `);
}
