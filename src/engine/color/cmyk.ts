import { fromBase64 } from '@exodus/bytes/base64.js';
import { memoizeByIdentity } from '../boundedCache';
import type { Cmyk } from '../document/elementSchema';
import tables from './cmykTables.json';
import { formatHexColor, parseHexColor, type Rgb } from './hexColor';

// The tables convert between sRGB and ISO Coated v2 300% (FOGRA39). `scripts/generateCmykTable.ts` writes them.

const CMYK_CHANNEL_COUNT = 4;
const RGB_CHANNEL_COUNT = 3;

/** A table is decoded on its first use. */
const decodeSamples = memoizeByIdentity((table: { samples: string }) => fromBase64(table.samples));

/**
 * Converts RGBA pixels to CMYK pixels, each channel from 0 to 255, and ignores alpha. Neutral pixels get all four
 * inks like their neighbours, because K-only pixels would show as speckles in a photo.
 */
export function convertPixelsToCmyk(rgba: Uint8Array): Uint8Array {
  const samples = decodeSamples(tables.rgbToCmyk);
  const { gridSize } = tables.rgbToCmyk;
  const blueStride = CMYK_CHANNEL_COUNT;
  const greenStride = blueStride * gridSize;
  const redStride = greenStride * gridSize;
  const gridScale = (gridSize - 1) / 255;
  const lastCellIndex = gridSize - 2;
  const cmyk = new Uint8Array(rgba.length);

  // The loop calls no `Math` function, because on Hermes those calls would take longer than all of its arithmetic.
  for (let offset = 0, end = rgba.length; offset < end; offset += CMYK_CHANNEL_COUNT) {
    const red = rgba[offset] * gridScale;
    const green = rgba[offset + 1] * gridScale;
    const blue = rgba[offset + 2] * gridScale;
    const redIndex = red < lastCellIndex ? red | 0 : lastCellIndex;
    const greenIndex = green < lastCellIndex ? green | 0 : lastCellIndex;
    const blueIndex = blue < lastCellIndex ? blue | 0 : lastCellIndex;
    const redFraction = red - redIndex;
    const greenFraction = green - greenIndex;
    const blueFraction = blue - blueIndex;

    // Tetrahedral interpolation: four corners of the grid cell, reached along the axes by descending fraction.
    let high = redFraction > greenFraction ? redFraction : greenFraction;
    let low = redFraction > greenFraction ? greenFraction : redFraction;
    if (blueFraction > high) high = blueFraction;
    if (blueFraction < low) low = blueFraction;
    const middle = redFraction + greenFraction + blueFraction - high - low;
    const first = redIndex * redStride + greenIndex * greenStride + blueIndex * blueStride;
    const fourth = first + redStride + greenStride + blueStride;
    const second = first + (redFraction === high ? redStride : greenFraction === high ? greenStride : blueStride);
    const third = fourth - (blueFraction === low ? blueStride : greenFraction === low ? greenStride : redStride);
    for (let channel = 0; channel < CMYK_CHANNEL_COUNT; channel++) {
      // The array truncates, so adding 0.5 rounds.
      cmyk[offset + channel] =
        (1 - high) * samples[first + channel] +
        (high - middle) * samples[second + channel] +
        (middle - low) * samples[third + channel] +
        low * samples[fourth + channel] +
        0.5;
    }
  }
  return cmyk;
}

/** Returns whole ink percentages for `#rrggbb`. Black and greys are K only. */
export function convertRgbToCmyk(hex: string): Cmyk {
  const [red, green, blue] = parseHexColor(hex);
  const isNeutral = red === green && green === blue;
  const inks = isNeutral ? [0, 0, 0, 255 - red] : convertPixelsToCmyk(Uint8Array.of(red, green, blue, 255));
  const [cyan, magenta, yellow, black] = Array.from(inks, (ink) => Math.round((ink * 100) / 255));
  return [cyan, magenta, yellow, black];
}

/** Interpolates linearly along each ink axis from `axis` on. `gridOffset` is the grid position on the axes before. */
function interpolateRgb(cmyk: Cmyk, axis: number, gridOffset: number): Rgb {
  if (axis === CMYK_CHANNEL_COUNT) {
    const [red, green, blue] = decodeSamples(tables.cmykToRgb).subarray(gridOffset * RGB_CHANNEL_COUNT);
    return [red, green, blue];
  }
  const { gridSize } = tables.cmykToRgb;
  const position = (cmyk[axis] / 100) * (gridSize - 1);
  const index = Math.min(Math.floor(position), gridSize - 2);
  const lower = interpolateRgb(cmyk, axis + 1, gridOffset * gridSize + index);
  const upper = interpolateRgb(cmyk, axis + 1, gridOffset * gridSize + index + 1);
  const [red, green, blue] = lower.map((value, channel) => value + (position - index) * (upper[channel] - value));
  return [red, green, blue];
}

/** Returns `#rrggbb` that approximates the printed colour. K alone gives a neutral grey. */
export function convertCmykToRgb(cmyk: Cmyk): string {
  const [cyan, magenta, yellow, black] = cmyk;
  const gray = 255 * (1 - black / 100);
  return formatHexColor(cyan + magenta + yellow === 0 ? [gray, gray, gray] : interpolateRgb(cmyk, 0, 0));
}
