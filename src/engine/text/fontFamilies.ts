import type { FontId, TextElement } from '../document/elementSchema';

export type FontWeight = TextElement['weight'];

export interface FontStyle {
  font: FontId;
  weight: FontWeight;
  italic: boolean;
}

/** Each family lists its upright styles first, by ascending weight. */
const FAMILY_DEFINITIONS = {
  roboto: {
    name: 'Roboto',
    styles: [
      { weight: 400, italic: false, file: 'Roboto_400Regular' },
      { weight: 700, italic: false, file: 'Roboto_700Bold' },
      { weight: 900, italic: false, file: 'Roboto_900Black' },
      { weight: 400, italic: true, file: 'Roboto_400Regular_Italic' },
      { weight: 700, italic: true, file: 'Roboto_700Bold_Italic' },
      { weight: 900, italic: true, file: 'Roboto_900Black_Italic' },
    ],
  },
  'playfair-display': {
    name: 'Playfair Display',
    styles: [
      { weight: 400, italic: false, file: 'PlayfairDisplay_400Regular' },
      { weight: 700, italic: false, file: 'PlayfairDisplay_700Bold' },
      { weight: 400, italic: true, file: 'PlayfairDisplay_400Regular_Italic' },
      { weight: 700, italic: true, file: 'PlayfairDisplay_700Bold_Italic' },
    ],
  },
  'great-vibes': { name: 'Great Vibes', styles: [{ weight: 400, italic: false, file: 'GreatVibes_400Regular' }] },
  oswald: {
    name: 'Oswald',
    styles: [
      { weight: 400, italic: false, file: 'Oswald_400Regular' },
      { weight: 700, italic: false, file: 'Oswald_700Bold' },
    ],
  },
  caveat: {
    name: 'Caveat',
    styles: [
      { weight: 400, italic: false, file: 'Caveat_400Regular' },
      { weight: 700, italic: false, file: 'Caveat_700Bold' },
    ],
  },
  lora: {
    name: 'Lora',
    styles: [
      { weight: 400, italic: false, file: 'Lora_400Regular' },
      { weight: 700, italic: false, file: 'Lora_700Bold' },
      { weight: 400, italic: true, file: 'Lora_400Regular_Italic' },
      { weight: 700, italic: true, file: 'Lora_700Bold_Italic' },
    ],
  },
  'libre-franklin': {
    name: 'Libre Franklin',
    styles: [
      { weight: 400, italic: false, file: 'LibreFranklin_400Regular' },
      { weight: 700, italic: false, file: 'LibreFranklin_700Bold' },
      { weight: 900, italic: false, file: 'LibreFranklin_900Black' },
      { weight: 400, italic: true, file: 'LibreFranklin_400Regular_Italic' },
      { weight: 700, italic: true, file: 'LibreFranklin_700Bold_Italic' },
      { weight: 900, italic: true, file: 'LibreFranklin_900Black_Italic' },
    ],
  },
  'roboto-condensed': {
    name: 'Roboto Condensed',
    styles: [
      { weight: 400, italic: false, file: 'RobotoCondensed_400Regular' },
      { weight: 700, italic: false, file: 'RobotoCondensed_700Bold' },
    ],
  },
  'roboto-slab': {
    name: 'Roboto Slab',
    styles: [
      { weight: 400, italic: false, file: 'RobotoSlab_400Regular' },
      { weight: 700, italic: false, file: 'RobotoSlab_700Bold' },
    ],
  },
  'ibm-plex-mono': {
    name: 'IBM Plex Mono',
    styles: [
      { weight: 400, italic: false, file: 'IBMPlexMono_400Regular' },
      { weight: 700, italic: false, file: 'IBMPlexMono_700Bold' },
    ],
  },
  'noto-sans-sc': {
    name: 'Noto Sans SC',
    styles: [
      { weight: 400, italic: false, file: 'NotoSansSC_400Regular' },
      { weight: 700, italic: false, file: 'NotoSansSC_700Bold' },
    ],
  },
  'noto-sans-tc': {
    name: 'Noto Sans TC',
    styles: [
      { weight: 400, italic: false, file: 'NotoSansTC_400Regular' },
      { weight: 700, italic: false, file: 'NotoSansTC_700Bold' },
    ],
  },
  'noto-sans-jp': {
    name: 'Noto Sans JP',
    styles: [
      { weight: 400, italic: false, file: 'NotoSansJP_400Regular' },
      { weight: 700, italic: false, file: 'NotoSansJP_700Bold' },
    ],
  },
} as const;

/** The name of a `.ttf` file in its `@expo-google-fonts` package, without the extension. */
export type FontFileId = (typeof FAMILY_DEFINITIONS)[FontId]['styles'][number]['file'];

interface FontFamily {
  name: string;
  styles: readonly { weight: FontWeight; italic: boolean; file: FontFileId }[];
}

export const FONT_FAMILIES: Record<FontId, FontFamily> = FAMILY_DEFINITIONS;

export function getFontWeights(font: FontId): FontWeight[] {
  return FONT_FAMILIES[font].styles.filter((style) => !style.italic).map((style) => style.weight);
}

export function hasItalic(font: FontId): boolean {
  return FONT_FAMILIES[font].styles.some((style) => style.italic);
}

/** Returns the family's style with the nearest weight. It is upright when the family has no italic. */
export function getNearestStyle({ font, weight, italic }: FontStyle): FontFamily['styles'][number] {
  const isItalic = italic && hasItalic(font);
  return FONT_FAMILIES[font].styles
    .filter((style) => style.italic === isItalic)
    .reduce((nearest, style) =>
      Math.abs(style.weight - weight) < Math.abs(nearest.weight - weight) ? style : nearest,
    );
}
