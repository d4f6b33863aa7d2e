import { createContext, useContext, type ReactElement, type ReactNode, type Ref } from 'react';
import { Text, useWindowDimensions, type TextProps } from 'react-native';
import type { Palette } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { MAX_FONT_SCALES, type TextVariant } from '../theme/typography';

export interface AppTextProps extends TextProps {
  ref?: Ref<Text>;
  variant?: TextVariant;
  color?: keyof Palette;
  align?: 'left' | 'center' | 'right';
}

/** Text in an area that cannot grow follows the system font size only this far. */
const AREA_FONT_SCALES = { bar: 1.2, card: 1.2, panel: 1.4 };

const MaxFontScaleContext = createContext(Infinity);

export function FontScaleLimit({
  area,
  children,
}: {
  area: keyof typeof AREA_FONT_SCALES;
  children: ReactNode;
}): ReactElement {
  return <MaxFontScaleContext value={AREA_FONT_SCALES[area]}>{children}</MaxFontScaleContext>;
}

function useMaxFontScale(variant: TextVariant): number {
  return Math.min(MAX_FONT_SCALES[variant], useContext(MaxFontScaleContext));
}

/** Returns the factor by which the system font size enlarges `variant` here. */
export function useFontScale(variant: TextVariant): number {
  return Math.min(useWindowDimensions().fontScale, useMaxFontScale(variant));
}

export function AppText({ variant = 'body', color = 'text', align, style, ...textProps }: AppTextProps): ReactElement {
  const { colors, typography } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={useMaxFontScale(variant)}
      // Unlike `View`, `Text` does not convert `aria-live` for Android.
      accessibilityLiveRegion={textProps['aria-live'] === 'polite' ? 'polite' : undefined}
      {...textProps}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
    />
  );
}
