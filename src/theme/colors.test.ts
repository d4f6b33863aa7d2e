import { ACCENTS, applyOpacity, getAccentTint, PALETTES, PAPER_COLORS } from './colors';

const MIN_CONTRAST = 4.5;
const ACCENT_NAMES = Object.keys(ACCENTS);

/** Composites hex colours from back to front and returns the RGB channels from 0 to 1. */
function compositeLayers(layers) {
  return layers.reduce(
    (below, hexColor) => {
      const [red, green, blue, alpha = 1] = hexColor.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);
      return [red, green, blue].map((channel, index) => channel * alpha + below[index] * (1 - alpha));
    },
    [0, 0, 0],
  );
}

function getLuminance(layers) {
  const [red, green, blue] = compositeLayers(layers).map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(textColor, ...backgroundLayers) {
  const luminances = [getLuminance([...backgroundLayers, textColor]), getLuminance(backgroundLayers)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(PALETTES))('the %s palette', (_scheme, palette) => {
  describe.each(['background', 'surface', 'surfaceRaised', 'canvasBackground'])('on %s', (background) => {
    it.each(['text', 'textSecondary'])('keeps %s readable', (text) => {
      expect(getContrast(palette[text], palette[background])).toBeGreaterThanOrEqual(MIN_CONTRAST);
    });
  });

  describe.each(['background', 'surface'])('on %s', (background) => {
    it.each(ACCENT_NAMES)('keeps %s text readable', (accent) => {
      expect(getContrast(palette[accent], palette[background])).toBeGreaterThanOrEqual(MIN_CONTRAST);
    });

    it.each(ACCENT_NAMES)('keeps secondary text readable on the %s tint', (accent) => {
      const contrast = getContrast(palette.textSecondary, palette[background], getAccentTint(accent));
      expect(contrast).toBeGreaterThanOrEqual(MIN_CONTRAST);
    });
  });

  it.each(ACCENT_NAMES)('keeps text readable on the %s fill', (accent) => {
    expect(getContrast(palette.onAccent, ACCENTS[accent])).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });
});

it('keeps captions readable on a blank sheet cell', () => {
  expect(getContrast(PAPER_COLORS.caption, PAPER_COLORS.blankCell)).toBeGreaterThanOrEqual(MIN_CONTRAST);
});

it('appends the opacity as a two-digit alpha channel', () => {
  expect(applyOpacity('#241933', 0.02)).toBe('#24193305');
});
