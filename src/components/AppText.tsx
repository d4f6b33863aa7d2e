import type { ReactElement, Ref } from 'react';
import { Text, type TextProps } from 'react-native';
import type { Palette } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { MAX_FONT_SCALES, type TextVariant } from '../theme/typography';

export interface AppTextProps extends TextProps {
  ref?: Ref<Text>;
  variant?: TextVariant;
  color?: keyof Palette;
  align?: 'left' | 'center' | 'right';
}

export function AppText({ variant = 'body', color = 'text', align, style, ...textProps }: AppTextProps): ReactElement {
  const { colors, typography } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      // Unlike `View`, `Text` does not convert `aria-live` for Android.
      accessibilityLiveRegion={textProps['aria-live'] === 'polite' ? 'polite' : undefined}
      {...textProps}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
    />
  );
}
