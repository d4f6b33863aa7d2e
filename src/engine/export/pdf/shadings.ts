import type { GradientStop, Paint } from '../../render/displayList';
import type { ColorSpace } from './colorSpaces';
import type { PdfDictionary, PdfFile } from './pdfFile';

const AXIAL_SHADING = 2;
const RADIAL_SHADING = 3;
const INTERPOLATION_FUNCTION = 2;
const STITCHING_FUNCTION = 3;

type Gradient = Exclude<Paint, { kind: 'solid' }>;

/** Returns the content that fills the current clip with `gradient`. */
export type GradientFormatter = (gradient: Gradient, colorSpace: ColorSpace) => string;

function createColorFunction(stops: readonly GradientStop[], colorSpace: ColorSpace): PdfDictionary {
  // `Bounds` must ascend strictly, so two stops at one offset give a hard edge and no interval.
  const intervals = stops
    .slice(1)
    .map((end, index) => ({ start: stops[index], end }))
    .filter(({ start, end }) => end.offset > start.offset);
  return {
    FunctionType: STITCHING_FUNCTION,
    Domain: [0, 1],
    Functions: intervals.map(({ start, end }) => ({
      FunctionType: INTERPOLATION_FUNCTION,
      Domain: [0, 1],
      C0: colorSpace.getComponents(start.color),
      C1: colorSpace.getComponents(end.color),
      N: 1,
    })),
    Bounds: intervals.slice(1).map(({ start }) => start.offset),
    Encode: intervals.flatMap(() => [0, 1]),
  };
}

function getShadingGeometry(gradient: Gradient): PdfDictionary {
  if (gradient.kind === 'linear') {
    const { start, end } = gradient;
    return { ShadingType: AXIAL_SHADING, Coords: [start.x, start.y, end.x, end.y] };
  }
  const { center, radius } = gradient;
  return { ShadingType: RADIAL_SHADING, Coords: [center.x, center.y, 0, center.x, center.y, radius] };
}

/** Equal gradients share one shading, also when each record of a run renders its own. */
export function createGradientFormatter(file: PdfFile): GradientFormatter {
  const shadingNames = new Map<string, string>();

  function addShading(gradient: Gradient, colorSpace: ColorSpace): string {
    const shading = file.addObject({
      ...getShadingGeometry(gradient),
      ColorSpace: colorSpace.definition,
      Function: createColorFunction(gradient.stops, colorSpace),
      Extend: [true, true],
    });
    return file.addResource('shading', shading);
  }

  return (gradient, colorSpace) => {
    const key = `${colorSpace.definition} ${JSON.stringify(gradient)}`;
    const name = shadingNames.get(key) ?? addShading(gradient, colorSpace);
    shadingNames.set(key, name);
    return `${name} sh\n`;
  };
}
