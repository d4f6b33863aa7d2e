import type { ReactElement } from 'react';
import { ActivityIndicator, View, type StyleProp, type ViewStyle } from 'react-native';
import { ACCENTS, type Palette } from '../theme/colors';
import { BORDER_WIDTHS, COMPACT_CONTROL_SIZE, RADII, SPACING } from '../theme/metrics';
import { createStyleHook, useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { memoizeControl } from './memoizeControl';
import { ProLock, useLockHint } from './ProLock';
import { Touchable } from './Touchable';

export type ButtonVariant = 'primary' | 'secondary' | 'inverse' | 'destructive' | 'plain' | 'link';

interface ButtonProps {
  title: string;
  onPress: () => void;
  /** A screen has one `primary` button. */
  variant?: ButtonVariant;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  isLocked?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const CONTENT_COLORS: Record<ButtonVariant, keyof Palette> = {
  primary: 'onAccent',
  secondary: 'text',
  inverse: 'background',
  destructive: 'onAccent',
  plain: 'text',
  link: 'selection',
};

export const Button = memoizeControl('onPress', function Button(props: ButtonProps): ReactElement {
  const { title, variant = 'primary', icon, isCompact, isBusy, isLocked } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      role="button"
      aria-label={props.accessibilityLabel ?? title}
      aria-busy={isBusy}
      accessibilityHint={useLockHint(isLocked)}
      disabled={props.isDisabled}
      onPress={isBusy ? undefined : () => props.onPress()}
      style={props.style}
    >
      <View style={[styles.face, isCompact && styles.compact, styles[variant]]}>
        {isBusy ? <ActivityIndicator color={colors[color]} /> : icon && <Icon name={icon} size="small" color={color} />}
        <AppText variant="button" color={color} align="center" style={styles.title}>
          {title}
        </AppText>
        {isLocked && <ProLock />}
      </View>
    </Touchable>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  face: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 7,
    paddingHorizontal: SPACING.screen,
    paddingVertical: SPACING.tiny,
    borderRadius: RADII.round,
  },
  compact: { minHeight: COMPACT_CONTROL_SIZE, paddingHorizontal: SPACING.medium },
  title: { flexShrink: 1 },
  primary: { backgroundColor: ACCENTS.primary },
  secondary: { backgroundColor: colors.surface, borderWidth: BORDER_WIDTHS.selected, borderColor: colors.border },
  inverse: { backgroundColor: colors.text },
  destructive: { backgroundColor: ACCENTS.error },
  plain: { minHeight: 0 },
  link: { minHeight: 0, paddingHorizontal: 0 },
}));
