import type { Rgb } from '../../color/hexColor';
import type { Bitmap } from '../raster/bitmap';

export const RGBA_CHANNEL_COUNT = 4;
const RED_CHANNEL = 0;
const ALPHA_CHANNEL = 3;

function extractChannel(rgba: Uint8Array, channel: number): Uint8Array {
  const samples = new Uint8Array(rgba.length / RGBA_CHANNEL_COUNT);
  const sampleCount = samples.length;
  for (let index = 0; index < sampleCount; index++) samples[index] = rgba[index * RGBA_CHANNEL_COUNT + channel];
  return samples;
}

export function extractAlpha(rgba: Uint8Array): Uint8Array {
  return extractChannel(rgba, ALPHA_CHANNEL);
}

/** For pixels that are all neutral. */
export function extractGray(rgba: Uint8Array): Uint8Array {
  return extractChannel(rgba, RED_CHANNEL);
}

export function extractRgb(rgba: Uint8Array): Uint8Array {
  const byteCount = rgba.length;
  const rgb = new Uint8Array(byteCount - byteCount / RGBA_CHANNEL_COUNT);
  let rgbOffset = 0;
  for (let offset = 0; offset < byteCount; offset += RGBA_CHANNEL_COUNT) {
    rgb[rgbOffset++] = rgba[offset];
    rgb[rgbOffset++] = rgba[offset + 1];
    rgb[rgbOffset++] = rgba[offset + 2];
  }
  return rgb;
}

/** Returns 255 for black and 0 for white. */
export function extractDarkness(rgba: Uint8Array): Uint8Array {
  const samples = new Uint8Array(rgba.length / RGBA_CHANNEL_COUNT);
  for (let index = 0; index < samples.length; index++) {
    const offset = index * RGBA_CHANNEL_COUNT;
    samples[index] = 255 - Math.round((rgba[offset] + rgba[offset + 1] + rgba[offset + 2]) / 3);
  }
  return samples;
}

export function isMaskOpaque(mask: Uint8Array): boolean {
  return mask.every((sample) => sample === 255);
}

export function areAllPixelsNeutral(rgba: Uint8Array): boolean {
  for (let offset = 0; offset < rgba.length; offset += RGBA_CHANNEL_COUNT) {
    if (rgba[offset] !== rgba[offset + 1] || rgba[offset] !== rgba[offset + 2]) return false;
  }
  return true;
}

/** Returns the colour of the pixel with the highest alpha, which unpremultiplying has rounded least. */
export function findMostOpaqueColor(rgba: Uint8Array): Rgb {
  let bestOffset = 0;
  for (let offset = 0; offset < rgba.length; offset += RGBA_CHANNEL_COUNT) {
    if (rgba[offset + ALPHA_CHANNEL] > rgba[bestOffset + ALPHA_CHANNEL]) bestOffset = offset;
  }
  return [rgba[bestOffset], rgba[bestOffset + 1], rgba[bestOffset + 2]];
}

/**
 * Gives each transparent pixel between the byte offsets `start` and `end` the colour of a neighbour. Viewers
 * interpolate colour and mask separately, so the black of such pixels would show as a fringe around a cut-out.
 */
export function fillTransparentPixels({ width, data }: Bitmap, start: number, end: number): void {
  const rowLength = width * RGBA_CHANNEL_COUNT;
  for (let offset = Math.max(start, RGBA_CHANNEL_COUNT); offset < end; offset += RGBA_CHANNEL_COUNT) {
    const alphaOffset = offset + ALPHA_CHANNEL;
    if (data[alphaOffset] > 0) continue;

    let source = offset - RGBA_CHANNEL_COUNT;
    if (data[alphaOffset + RGBA_CHANNEL_COUNT] > 0) source = offset + RGBA_CHANNEL_COUNT;
    else if (data[alphaOffset + rowLength] > 0) source = offset + rowLength;
    else if (data[alphaOffset - rowLength] > 0) source = offset - rowLength;
    data[offset] = data[source];
    data[offset + 1] = data[source + 1];
    data[offset + 2] = data[source + 2];
  }
}
