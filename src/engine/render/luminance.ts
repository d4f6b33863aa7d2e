import type { Rgb } from '../color/hexColor';

const THRESHOLD_LUMA = 128;

/** Converts an sRGB channel from 0 to 255 to linear light from 0 to 1. */
export function linearizeChannel(value: number): number {
  const fraction = value / 255;
  return fraction <= 0.04045 ? fraction / 12.92 : ((fraction + 0.055) / 1.055) ** 2.4;
}

/** Returns the relative luminance from 0 to 1. */
export function getLuminance([red, green, blue]: Rgb): number {
  return 0.2126 * linearizeChannel(red) + 0.7152 * linearizeChannel(green) + 0.0722 * linearizeChannel(blue);
}

/** Returns the WCAG contrast ratio, from 1 to 21. */
export function getContrastRatio(first: Rgb, second: Rgb): number {
  const ratio = (getLuminance(first) + 0.05) / (getLuminance(second) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

/** Returns the Rec. 601 luma. The channels and the result run from 0 to 255. */
export function getLuma(red: number, green: number, blue: number): number {
  return (77 * red + 150 * green + 29 * blue) >> 8;
}

/** Returns whether a one-bit printer prints a solid area of this colour black. */
export function isBelowLumaThreshold([red, green, blue]: Rgb): boolean {
  return getLuma(red, green, blue) < THRESHOLD_LUMA;
}
