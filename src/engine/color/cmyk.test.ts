import fc from 'fast-check';
import { convertCmykToRgb, convertPixelsToCmyk, convertRgbToCmyk } from './cmyk';
import { formatHexColor, parseHexColor } from './hexColor';

describe('convertRgbToCmyk', () => {
  it.each([
    ['#000000', [0, 0, 0, 100]],
    ['#808080', [0, 0, 0, 50]],
    ['#ffffff', [0, 0, 0, 0]],
  ])('maps the neutral %s to K alone', (hex, expected) => {
    expect(convertRgbToCmyk(hex)).toEqual(expected);
  });

  // The expected values are the output of `transicc -t1 -b` with the same profile.
  it.each([
    ['#ff0000', [0, 92.0, 96.8, 0]],
    ['#14453a', [83.3, 40.0, 65.2, 56.6]],
    ['#ffc933', [1.1, 22.7, 84.3, 0]],
    ['#3b6fb5', [79.9, 52.6, 2.2, 0]],
    ['#d9a5c3', [15.1, 42.7, 6.9, 0.1]],
  ])('converts %s within one point of ink from lcms2', (hex, expected) => {
    const errors = convertRgbToCmyk(hex).map((ink, channel) => Math.abs(ink - expected[channel]));
    expect(Math.max(...errors)).toBeLessThan(1);
  });

  it('keeps the total ink of every colour within the 300% of the profile, plus rounding', () => {
    const channel = fc.integer({ min: 0, max: 255 });
    const property = fc.property(fc.tuple(channel, channel, channel), (rgb) => {
      expect(convertRgbToCmyk(formatHexColor(rgb)).reduce((sum, ink) => sum + ink)).toBeLessThanOrEqual(302);
    });
    fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});

describe('convertPixelsToCmyk', () => {
  it('gives the black of a photo all four inks', () => {
    expect([...convertPixelsToCmyk(Uint8Array.of(0, 0, 0, 255))]).toEqual([196, 175, 152, 237]);
  });

  it('leaves white without ink', () => {
    expect([...convertPixelsToCmyk(Uint8Array.of(255, 255, 255, 255))]).toEqual([0, 0, 0, 0]);
  });
});

describe('convertCmykToRgb', () => {
  it.each([
    [[0, 0, 0, 100], '#000000'],
    [[0, 0, 0, 50], '#808080'],
    [[0, 0, 0, 0], '#ffffff'],
  ])('shows K alone, %j, as a neutral', (cmyk, expected) => {
    expect(convertCmykToRgb(cmyk)).toBe(expected);
  });

  it.each([
    [
      [100, 0, 0, 0],
      [0, 158, 227],
    ],
    [
      [0, 100, 100, 0],
      [227, 0, 11],
    ],
    [
      [20, 45, 70, 10],
      [195, 140, 83],
    ],
    [
      [100, 100, 100, 100],
      [0, 0, 0],
    ],
  ])('shows %j within three levels of lcms2', (cmyk, expected) => {
    const errors = parseHexColor(convertCmykToRgb(cmyk)).map((value, channel) => Math.abs(value - expected[channel]));
    expect(Math.max(...errors)).toBeLessThanOrEqual(3);
  });
});
