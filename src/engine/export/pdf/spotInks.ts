import { PDFHexString } from 'pdf-lib/cjs';
import { convertRgbToCmyk } from '../../color/cmyk';
import type { SpotLayer } from '../../document/schema';
import { SPOT_TINTS } from '../../render/spotTints';
import { createSpotColorSpace, type ColorSpace } from './colorSpaces';
import { isolateState } from './operators';
import type { PdfFile } from './pdfFile';

/** An ink with one of these names would print on a process plate, on every plate or on none. */
const RESERVED_INK_NAMES = ['Cyan', 'Magenta', 'Yellow', 'Black', 'All', 'None'];

export interface SpotInk {
  name: string;
  colorSpace: ColorSpace;
  /** Makes `content` overprint, in an optional content group that a viewer can hide. */
  wrapContent(content: string): string;
}

function findUnusedName(name: string, usedNames: ReadonlySet<string>): string {
  let candidate = name;
  for (let number = 2; usedNames.has(candidate.toLowerCase()); number++) candidate = `${name} ${number}`;
  return candidate;
}

function createSpotInk(file: PdfFile, name: string, kind: SpotLayer['kind']): SpotInk {
  const layerName = file.addResource('layer', file.addObject({ Type: 'OCG', Name: PDFHexString.fromText(name) }));
  const overprint = file.formatGraphicsState({ OP: true, op: true, OPM: 1 });
  return {
    name,
    colorSpace: createSpotColorSpace(file, name, convertRgbToCmyk(SPOT_TINTS[kind])),
    wrapContent: (content) => `/OC ${layerName} BDC\n${isolateState(overprint + content)}EMC\n`,
  };
}

/**
 * Returns one ink for each layer, by layer id. It has the layer's name, with a number appended when that name is
 * reserved or repeated, so that every layer gets a plate of its own.
 */
export function createSpotInks(file: PdfFile, spotLayers: readonly SpotLayer[]): ReadonlyMap<string, SpotInk> {
  const usedNames = new Set(RESERVED_INK_NAMES.map((name) => name.toLowerCase()));
  const inks = new Map<string, SpotInk>();
  for (const layer of spotLayers) {
    // U+0000 is the only character that a PDF name cannot hold.
    const name = findUnusedName(layer.name.replace(/\0/g, '').trim() || layer.kind, usedNames);
    usedNames.add(name.toLowerCase());
    inks.set(layer.id, createSpotInk(file, name, layer.kind));
  }
  return inks;
}
