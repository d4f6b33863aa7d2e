export type ColorScheme = 'light' | 'dark';

/** Accent fills. They are the same in both schemes, and text on them is `onAccent`. */
export const ACCENTS = {
  primary: '#ff3e7f',
  pro: '#ffd23f',
  selection: '#2fe6b8',
  error: '#ff5a5a',
  warning: '#f59e0b',
} as const;

export type Accent = keyof typeof ACCENTS;

/** Colours of drawn paper, which do not follow the scheme. */
export const PAPER_COLORS = {
  sheet: '#ffffff',
  blankCell: '#efebf2',
  outline: '#cfc8d8',
  caption: '#655d70',
  /** The backing paper of a roll. */
  liner: '#ddd6e6',
  diagramLabel: '#a99bc9',
  /** Darker than the selection accent, so that it shows on white paper as well as on dark artwork. */
  safeLine: '#14c49c',
} as const;

/** An accent's name maps to its text colour, which is readable on `background` and `surface`. */
export interface Palette extends Record<Accent, string> {
  background: string;
  surface: string;
  surfaceRaised: string;
  canvasBackground: string;
  text: string;
  textSecondary: string;
  onAccent: string;
  border: string;
  backdrop: string;
}

export const PALETTES: Record<ColorScheme, Palette> = {
  dark: {
    ...ACCENTS,
    background: '#1b1330',
    surface: '#241a3d',
    surfaceRaised: '#2a1f4d',
    canvasBackground: '#2e2d33',
    text: '#fff6e9',
    textSecondary: applyOpacity('#fff6e9', 0.65),
    onAccent: '#241933',
    border: applyOpacity('#ffffff', 0.09),
    backdrop: applyOpacity('#0a0614', 0.66),
  },
  light: {
    primary: '#c0124f',
    pro: '#826000',
    selection: '#08755c',
    error: '#b92525',
    warning: '#92400e',
    background: '#fdf8f0',
    surface: '#ffffff',
    surfaceRaised: '#f3ecf9',
    canvasBackground: '#e5e4e7',
    text: '#241933',
    textSecondary: applyOpacity('#241933', 0.65),
    onAccent: '#241933',
    border: applyOpacity('#241933', 0.1),
    backdrop: applyOpacity('#241933', 0.45),
  },
};

/** Returns `#rrggbbaa` for a `#rrggbb` colour and an `opacity` from 0 to 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, '0');
}

/** Returns the translucent background of a selected tile or a notice. */
export function getAccentTint(accent: Accent): string {
  return applyOpacity(ACCENTS[accent], 0.14);
}
