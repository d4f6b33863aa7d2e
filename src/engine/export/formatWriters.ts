import type { DisplayList } from '../render/displayList';
import type { RenderResources } from '../render/resources';
import type { ExportPlan } from './exportPlan';
import { createLabelPdf } from './pdf/labelPdf';
import { createSeparationsPdf } from './pdf/separationsPdf';
import { createSheetPdfWriter } from './pdf/sheetPdf';
import { encodeLabelImage } from './raster/encodeLabelImage';
import type { RunWriter } from './runWriter';
import { createSvgFile } from './svg/svgFile';
import { createZplWriter } from './zpl/zplWriter';

/** Adapts a format that holds exactly one label. */
function createSingleLabelWriter(encodeLabel: (displayList: DisplayList) => Promise<Uint8Array>): RunWriter {
  let label: DisplayList;
  return {
    addLabel(displayList) {
      label = displayList;
    },
    finish: () => encodeLabel(label),
  };
}

export function createFormatWriter(
  { document, stock, options }: ExportPlan,
  { skia, fonts }: RenderResources,
  signal: AbortSignal | undefined,
): RunWriter {
  const { format, dpi, zplDpi, colorMode, includeBleed, skipCount, calibration } = options;
  const pdfSettings = { title: document.name, skia, colorMode, dpi, spotLayers: document.spotLayers, signal };
  switch (format) {
    case 'print':
    case 'batch-pdf':
      return createSheetPdfWriter({ die: document.die, stock, skipCount, calibration }, pdfSettings);
    case 'zpl':
      return createZplWriter({ skia, dpi: zplDpi, stock });
    case 'pdf':
      return createSingleLabelWriter((label) => createLabelPdf(label, pdfSettings, includeBleed));
    case 'separations':
      return createSingleLabelWriter((label) => createSeparationsPdf(label, pdfSettings, fonts));
    case 'png':
    case 'jpeg':
      return createSingleLabelWriter(async (label) => encodeLabelImage(skia, label, { format, dpi, includeBleed }));
    case 'svg':
      return createSingleLabelWriter(async (label) => new TextEncoder().encode(createSvgFile(label, { includeBleed })));
  }
}
