import { PDFName, type PDFRef } from 'pdf-lib/cjs';
import { memoizeByValue } from '../../boundedCache';
import { convertRgbToCmyk } from '../../color/cmyk';
import { parseHexColor } from '../../color/hexColor';
import type { Cmyk } from '../../document/elementSchema';
import type { Color } from '../../render/displayList';
import type { ColorMode } from '../exportOptions';
import { formatOperands } from './operators';
import type { PdfFile } from './pdfFile';

const MAX_CACHED_COLOR_COUNT = 1000;

export interface ColorSpace {
  kind: ColorMode | 'spot';
  /** True for white ink, which is printed under the artwork. */
  isUnderbase?: boolean;
  /** The value of a `ColorSpace` entry in an image or a shading. */
  definition: string | PDFRef;
  /** Returns one value from 0 to 1 for each channel. */
  getComponents(color: Color): number[];
  formatFillColor(color: Color): string;
  formatStrokeColor(color: Color): string;
}

function createProcessColorSpace(
  colorSpace: Pick<ColorSpace, 'kind' | 'definition' | 'getComponents'>,
  fillOperator: string,
  strokeOperator: string,
): ColorSpace {
  const formatComponents = (color: Color): string => formatOperands(colorSpace.getComponents(color));
  const formatHex = memoizeByValue(MAX_CACHED_COLOR_COUNT, (hex: string) => formatComponents({ hex, cmyk: null }));
  const formatColor = (color: Color): string => (color.cmyk ? formatComponents(color) : formatHex(color.hex));
  return {
    ...colorSpace,
    formatFillColor: (color) => `${formatColor(color)}${fillOperator}\n`,
    formatStrokeColor: (color) => `${formatColor(color)}${strokeOperator}\n`,
  };
}

function convertPercentages(cmyk: Cmyk): number[] {
  return cmyk.map((percentage) => percentage / 100);
}

function getRgbComponents({ hex }: Color): number[] {
  return parseHexColor(hex).map((value) => value / 255);
}

function getCmykComponents({ hex, cmyk }: Color): number[] {
  return convertPercentages(cmyk ?? convertRgbToCmyk(hex));
}

export const PROCESS_COLOR_SPACES: Record<ColorMode, ColorSpace> = {
  rgb: createProcessColorSpace({ kind: 'rgb', definition: 'DeviceRGB', getComponents: getRgbComponents }, 'rg', 'RG'),
  cmyk: createProcessColorSpace({ kind: 'cmyk', definition: 'DeviceCMYK', getComponents: getCmykComponents }, 'k', 'K'),
};

/** A PDF name holds UTF-8 bytes. `PDFName.of` would truncate other characters and read `#41` as an escape. */
function createUnicodeName(text: string): PDFName {
  const escapes = Array.from(new TextEncoder().encode(text), (byte) => `#${byte.toString(16).padStart(2, '0')}`);
  return PDFName.of(escapes.join('').toUpperCase());
}

/** Paints every colour as the full tint of the ink `inkName`. A device without that ink shows `alternateColor`. */
export function createSpotColorSpace(file: PdfFile, inkName: string, alternateColor: Cmyk): ColorSpace {
  const tintTransform = {
    FunctionType: 2,
    Domain: [0, 1],
    C0: [0, 0, 0, 0],
    C1: convertPercentages(alternateColor),
    N: 1,
  };
  const { context } = file;
  const definition = context.register(
    context.obj(['Separation', createUnicodeName(inkName), 'DeviceCMYK', tintTransform]),
  );
  const name = file.addResource('colorSpace', definition);
  return {
    kind: 'spot',
    definition,
    getComponents: () => [1],
    formatFillColor: () => `${name} cs 1 scn\n`,
    formatStrokeColor: () => `${name} CS 1 SCN\n`,
  };
}
