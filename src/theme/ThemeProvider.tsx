import { createContext, useContext, useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { memoizeByIdentity } from '../engine/boundedCache';
import { PALETTES, type ColorScheme, type Palette } from './colors';
import { createTypography, type Typography } from './typography';

interface Theme {
  scheme: ColorScheme;
  colors: Palette;
  typography: Typography;
}

interface ThemeProviderProps {
  scheme: ColorScheme;
  isCjkLanguage: boolean;
  children: ReactNode;
}

function createTheme(scheme: ColorScheme, isCjkLanguage: boolean): Theme {
  return { scheme, colors: PALETTES[scheme], typography: createTypography(isCjkLanguage) };
}

const ThemeContext = createContext(createTheme('dark', false));

export function ThemeProvider({ scheme, isCjkLanguage, children }: ThemeProviderProps): ReactElement {
  const theme = useMemo(() => createTheme(scheme, isCjkLanguage), [scheme, isCjkLanguage]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the styles for the current theme, built once per theme. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const getStyles = memoizeByIdentity((theme: Theme) => StyleSheet.create(createStyles(theme)));
  return function useStyles() {
    return getStyles(useTheme());
  };
}
