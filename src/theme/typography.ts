import Fredoka_700Bold from '@expo-google-fonts/fredoka/700Bold/Fredoka_700Bold.ttf';
import IBMPlexMono_400Regular from '@expo-google-fonts/ibm-plex-mono/400Regular/IBMPlexMono_400Regular.ttf';
import IBMPlexMono_500Medium from '@expo-google-fonts/ibm-plex-mono/500Medium/IBMPlexMono_500Medium.ttf';
import type { TextStyle } from 'react-native';

export const UI_FONT_ASSETS = {
  Fredoka_700Bold,
  IBMPlexMono_400Regular,
  IBMPlexMono_500Medium,
};

export type TextVariant =
  | 'largeTitle'
  | 'title'
  | 'heading'
  | 'row'
  | 'button'
  | 'tile'
  | 'section'
  | 'body'
  | 'caption'
  | 'footnote'
  | 'code'
  | 'mono'
  | 'monoSmall';

export type Typography = Record<TextVariant, TextStyle>;

/** Fredoka has no CJK glyphs, so Chinese and Japanese headings use the bold system font. */
export function createTypography(isCjkLanguage: boolean): Typography {
  const display: TextStyle = isCjkLanguage ? { fontWeight: '700' } : { fontFamily: 'Fredoka_700Bold' };
  return {
    largeTitle: { ...display, fontSize: 26 },
    title: { ...display, fontSize: 22 },
    heading: { ...display, fontSize: 17 },
    row: { ...display, fontSize: 15 },
    button: { ...display, fontSize: 14 },
    tile: { ...display, fontSize: 12 },
    section: { ...display, fontSize: 11, letterSpacing: 0.5, textTransform: 'uppercase' },
    body: { fontSize: 15, lineHeight: 21 },
    caption: { fontSize: 13, lineHeight: 18 },
    footnote: { fontSize: 11, fontWeight: '500' },
    code: { fontFamily: 'IBMPlexMono_500Medium', fontSize: 17 },
    mono: { fontFamily: 'IBMPlexMono_500Medium', fontSize: 12 },
    monoSmall: { fontFamily: 'IBMPlexMono_400Regular', fontSize: 11 },
  };
}

/** How far each variant follows the system font size. Text inside fixed-width controls grows least. */
export const MAX_FONT_SCALES: Record<TextVariant, number> = {
  largeTitle: 1.3,
  title: 1.3,
  heading: 1.5,
  row: 1.6,
  button: 1.4,
  tile: 1.2,
  section: 1.6,
  body: 2,
  caption: 2,
  footnote: 1.2,
  code: 1.3,
  mono: 1.4,
  monoSmall: 1.2,
};
