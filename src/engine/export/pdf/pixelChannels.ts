import type { Rgb } from '../../color/hexColor';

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
