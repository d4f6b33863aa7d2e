import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo, type ReactElement } from 'react';
import type { Palette } from '../theme/colors';
import { ICON_SIZES } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';

type IoniconName = keyof typeof Ionicons.glyphMap;

/** An Ionicons name, or a Material name for the design tools that Ionicons lacks. */
export type IconName = IoniconName | keyof typeof MaterialCommunityIcons.glyphMap;

export const ICON_FONT_ASSETS = { ...Ionicons.font, ...MaterialCommunityIcons.font };

interface IconProps {
  name: IconName;
  size?: keyof typeof ICON_SIZES;
  color?: keyof Palette;
}

function isIoniconName(name: IconName): name is IoniconName {
  return name in Ionicons.glyphMap;
}

/** Hidden from screen readers: the control around an icon carries the label. */
export const Icon = memo(function Icon({ name, size = 'medium', color = 'text' }: IconProps): ReactElement {
  const { colors } = useTheme();
  const glyphProps = { size: ICON_SIZES[size], color: colors[color], 'aria-hidden': true };
  return isIoniconName(name) ? (
    <Ionicons name={name} {...glyphProps} />
  ) : (
    <MaterialCommunityIcons name={name} {...glyphProps} />
  );
});
