import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { ACCENTS, type Accent } from '../theme/colors';
import { BORDER_WIDTHS, COMPACT_CONTROL_SIZE, RADII, SPACING } from '../theme/metrics';
import { createStyleHook } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { memoizeControl } from './memoizeControl';
import { useControlBackground } from './Surface';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Makes the chip one option of a group. Without it, the chip is a button. */
  isSelected?: boolean;
  /** Fills a chip that is not selected. */
  accent?: Accent;
  icon?: IconName;
  role?: 'tab' | 'checkbox';
  accessibilityLabel?: string;
  accessibilityHint?: string;
  style?: StyleProp<ViewStyle>;
  /** Replaces the visible label. */
  children?: ReactNode;
}

export const Chip = memoizeControl('onPress', function Chip(props: ChipProps): ReactElement {
  const { label, isSelected, icon, children, role = isSelected === undefined ? 'button' : 'radio' } = props;
  const styles = useStyles();
  const controlBackground = useControlBackground();
  const accent = isSelected ? 'selection' : props.accent;
  const color = accent ? 'onAccent' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={props.accessibilityLabel ?? label}
      {...(role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected })}
      accessibilityHint={props.accessibilityHint}
      onPress={() => props.onPress()}
      style={props.style}
    >
      <View
        style={[
          styles.chip,
          accent ? { backgroundColor: ACCENTS[accent], borderColor: ACCENTS[accent] } : controlBackground,
        ]}
      >
        {icon && <Icon name={icon} size="tiny" color={color} />}
        {children ?? (
          <AppText variant="mono" color={color} numberOfLines={1} style={styles.label}>
            {label}
          </AppText>
        )}
      </View>
    </Touchable>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  chip: {
    minHeight: COMPACT_CONTROL_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.medium,
    borderRadius: RADII.round,
    borderWidth: BORDER_WIDTHS.regular,
    borderColor: colors.border,
  },
  label: { flexShrink: 1 },
}));
