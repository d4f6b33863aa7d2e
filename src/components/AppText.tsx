import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import type { Palette } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { MAX_FONT_SCALES, type TextVariant } from '../theme/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: keyof Palette;
  align?: 'left' | 'center' | 'right';
}

export function AppText({ variant = 'body', color = 'text', align, style, ...textProps }: AppTextProps): ReactElement {
  const { colors, typography } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...textProps}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
    />
  );
}
