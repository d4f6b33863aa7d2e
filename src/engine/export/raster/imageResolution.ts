import { concatenateBytes } from '../../concatenateBytes';
import { MILLIMETERS_PER_INCH } from '../../geometry/units';
import type { ImageAsset } from '../../render/displayList';
import { createPngChunk } from './pngChunk';

/** The signature and the IHDR chunk, which start every PNG file. */
const PNG_HEADER_LENGTH = 33;
const PNG_UNIT_METER = 1;
const MILLIMETERS_PER_METER = 1000;

/** Offset of the unit and the two densities in the JFIF segment, which Skia's encoder writes first. */
const JFIF_DENSITY_OFFSET = 13;
const JFIF_UNIT_INCH = 1;

function addPngResolution(png: Uint8Array, dpi: number): Uint8Array {
  const pixelsPerMeter = Math.round((dpi / MILLIMETERS_PER_INCH) * MILLIMETERS_PER_METER);
  const density = new DataView(new ArrayBuffer(9));
  density.setUint32(0, pixelsPerMeter);
  density.setUint32(4, pixelsPerMeter);
  density.setUint8(8, PNG_UNIT_METER);
  const chunk = createPngChunk('pHYs', new Uint8Array(density.buffer));

  return concatenateBytes([png.subarray(0, PNG_HEADER_LENGTH), chunk, png.subarray(PNG_HEADER_LENGTH)]);
}

function addJpegResolution(jpeg: Uint8Array, dpi: number): Uint8Array {
  const bytes = new Uint8Array(jpeg);
  const density = new DataView(bytes.buffer, JFIF_DENSITY_OFFSET);
  density.setUint8(0, JFIF_UNIT_INCH);
  density.setUint16(1, Math.round(dpi));
  density.setUint16(3, Math.round(dpi));
  return bytes;
}

/** Returns the file of an `image` from Skia's encoders, which record no resolution, with `dpi` recorded in it. */
export function addResolution(image: ImageAsset, dpi: number): Uint8Array {
  return image.format === 'png' ? addPngResolution(image.bytes, dpi) : addJpegResolution(image.bytes, dpi);
}
