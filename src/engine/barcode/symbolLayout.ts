import type { Box, Size } from '../geometry/box';
import type { BarcodeNode, Color } from '../render/displayList';
import { getColor } from '../render/paints';
import type { CodeElement, Symbology } from './symbologies';

/** Human-readable text, centred on `centerX`. */
export interface Caption {
  text: string;
  centerX: number;
  baselineY: number;
  fontSize: number;
}

/** In element coordinates. A symbol that does not fit is narrowed below its minimum, to stay inside the box. */
export interface SymbolLayout {
  node: BarcodeNode;
  bearerBars: readonly Box[];
  captions: readonly Caption[];
  scanArea: Box;
  /** The smallest box in which the symbol is valid. */
  minSize: Size;
}

export interface SymbolContent {
  data: string;
  text: string;
}

/** Absorbs floating-point error when a length is compared with a limit that it equals. */
export const LENGTH_TOLERANCE = 1e-6;

/** Distances in ems from the bottom of a symbol to its caption's baseline and to the end of the descenders. */
export const CAPTION_METRICS = { baseline: 0.95, height: 1.2 };

export function getSymbolColor({ fill }: CodeElement): Color {
  return getColor(fill.stops[0]);
}

export function roundToDots(length: number, dotPitch: number | undefined): number {
  return dotPitch ? Math.round(length / dotPitch) * dotPitch : length;
}

export function floorToDots(length: number, dotPitch: number | undefined): number {
  return dotPitch ? Math.floor(length / dotPitch + LENGTH_TOLERANCE) * dotPitch : length;
}

export function getMinModuleWidth(symbology: Symbology, dotPitch: number | undefined): number {
  if (!dotPitch) return symbology.minModuleWidth;
  const minWidth = symbology.minRasterModuleWidth ?? symbology.minModuleWidth;
  return Math.ceil(minWidth / dotPitch - LENGTH_TOLERANCE) * dotPitch;
}
