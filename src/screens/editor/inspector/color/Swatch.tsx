import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconName } from '../../../../components/Icon';
import { memoizeControl } from '../../../../components/memoizeControl';
import { Touchable } from '../../../../components/Touchable';
import { applyOpacity } from '../../../../theme/colors';
import { BORDER_WIDTHS, RADII, TOUCH_TARGET_SIZE } from '../../../../theme/metrics';
import { createStyleHook } from '../../../../theme/ThemeProvider';

const RING_WIDTH = 2;

interface SwatchProps {
  label: string;
  hex?: string;
  /** Shown in place of a colour. */
  icon?: IconName;
  /** Makes the swatch one option of a group. Without it, the swatch is a button. */
  isSelected?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export const Swatch = memoizeControl(
  'onPress',
  function Swatch({ label, hex, icon, isSelected, onPress, style }: SwatchProps): ReactElement {
    const styles = useStyles();
    return (
      <Touchable
        role={isSelected === undefined ? 'button' : 'radio'}
        aria-label={label}
        aria-checked={isSelected}
        onPress={isSelected ? undefined : () => onPress()}
        style={[styles.ring, isSelected && styles.selectedRing, style]}
      >
        <View style={[styles.disc, hex !== undefined && { backgroundColor: hex }]}>{icon && <Icon name={icon} />}</View>
      </Touchable>
    );
  },
);

const useStyles = createStyleHook(({ colors }) => ({
  ring: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    padding: RING_WIDTH,
    borderRadius: RADII.round,
    borderWidth: RING_WIDTH,
    borderColor: 'transparent',
  },
  selectedRing: { borderColor: colors.selection, backgroundColor: colors.surface },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    borderWidth: BORDER_WIDTHS.regular,
    borderColor: applyOpacity(colors.text, 0.22),
    backgroundColor: colors.surfaceRaised,
  },
}));
