import { PDFHexString } from 'pdf-lib/cjs';
import { convertRgbToCmyk } from '../../color/cmyk';
import type { SpotLayer } from '../../document/schema';
import { findUnusedInkName } from '../../document/spotLayerNames';
import { SPOT_TINTS } from '../../render/spotTints';
import { createSpotColorSpace, type ColorSpace } from './colorSpaces';
import { isolateState } from './operators';
import type { PdfFile } from './pdfFile';

export interface SpotInk {
  name: string;
  colorSpace: ColorSpace;
  /** Makes `content` overprint, in an optional content group that a viewer can hide. */
  wrapContent(content: string): string;
}

function createSpotInk(file: PdfFile, name: string, kind: SpotLayer['kind']): SpotInk {
  const layerName = file.addResource('layer', file.addObject({ Type: 'OCG', Name: PDFHexString.fromText(name) }));
  const overprint = file.formatGraphicsState({ OP: true, op: true, OPM: 1 });
  return {
    name,
    colorSpace: {
      ...createSpotColorSpace(file, name, convertRgbToCmyk(SPOT_TINTS[kind])),
      isUnderbase: kind === 'white',
    },
    wrapContent: (content) => `/OC ${layerName} BDC\n${isolateState(overprint + content)}EMC\n`,
  };
}

/**
 * Returns one ink for each layer, by layer id. It has the layer's name, with a number appended when that name is
 * reserved or repeated, so that every layer gets a plate of its own.
 */
export function createSpotInks(file: PdfFile, spotLayers: readonly SpotLayer[]): ReadonlyMap<string, SpotInk> {
  const usedNames: string[] = [];
  const inks = new Map<string, SpotInk>();
  for (const layer of spotLayers) {
    // U+0000 is the only character that a PDF name cannot hold.
    const name = findUnusedInkName(layer.name.replace(/\0/g, '').trim() || layer.kind, usedNames);
    usedNames.push(name);
    inks.set(layer.id, createSpotInk(file, name, layer.kind));
  }
  return inks;
}
