import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { ACCENTS } from '../theme/colors';
import { BORDER_WIDTHS, COMPACT_CONTROL_SIZE, RADII, SPACING } from '../theme/metrics';
import { createStyleHook } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { memoizeControl } from './memoizeControl';
import { ProLock, useLockHint } from './ProLock';
import { useControlBackground } from './Surface';
import { TAB_LIST_PROPS } from './tabListProps';
import { Touchable } from './Touchable';

export interface SegmentOption<Value> {
  value: Value;
  label: string;
  /** Shown in place of the label. */
  icon?: IconName;
  isLocked?: boolean;
}

interface SegmentedPickerProps<Value> {
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  role?: 'radio' | 'tab';
  style?: StyleProp<ViewStyle>;
}

interface SegmentProps extends SegmentOption<unknown> {
  role: 'radio' | 'tab';
  isSelected: boolean;
  onPress: () => void;
}

const Segment = memoizeControl(
  'onPress',
  function Segment({ label, icon, isLocked, role, isSelected, onPress }: SegmentProps): ReactElement {
    const styles = useStyles();
    const color = isSelected ? 'onAccent' : 'textSecondary';
    return (
      <Touchable
        role={role}
        aria-label={label}
        {...(role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected })}
        accessibilityHint={useLockHint(isLocked)}
        onPress={onPress}
        style={styles.segment}
      >
        <View style={[styles.face, role === 'tab' && styles.tabFace, isSelected && styles.selectedFace]}>
          {icon ? (
            <Icon name={icon} color={color} />
          ) : (
            <AppText variant="button" color={color} numberOfLines={1} adjustsFontSizeToFit style={styles.label}>
              {label}
            </AppText>
          )}
          {isLocked && <ProLock />}
        </View>
      </Touchable>
    );
  },
);

export function SegmentedPicker<const Value>(props: SegmentedPickerProps<Value>): ReactElement {
  const { label, options, value, onChange, role = 'radio', style } = props;
  const styles = useStyles();
  return (
    <View
      {...(role === 'tab' ? TAB_LIST_PROPS : { role: 'radiogroup' })}
      aria-label={label}
      style={[styles.track, useControlBackground(), style]}
    >
      {options.map((option) => (
        <Segment
          key={option.label}
          {...option}
          role={role}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.tiny - BORDER_WIDTHS.regular,
    borderRadius: RADII.round,
    borderWidth: BORDER_WIDTHS.regular,
    borderColor: colors.border,
  },
  segment: { flexGrow: 1, flexShrink: 1, marginVertical: -BORDER_WIDTHS.regular },
  face: {
    minHeight: COMPACT_CONTROL_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.tiny,
    paddingHorizontal: SPACING.small,
    borderRadius: RADII.round,
  },
  // Tabs fill their row, so their padding is only a minimum.
  tabFace: { paddingHorizontal: SPACING.tiny },
  selectedFace: { backgroundColor: ACCENTS.selection },
  label: { flexShrink: 1 },
}));
