import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Palette } from '../theme/colors';
import { BORDER_WIDTHS, COMPACT_CONTROL_SIZE, RADII } from '../theme/metrics';
import { createStyleHook } from '../theme/ThemeProvider';
import { Icon, type IconName } from './Icon';
import { memoizeControl } from './memoizeControl';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** `surface` sits on the screen's background, `raised` on a card or sheet, and `plain` has no disc. */
  variant?: 'surface' | 'raised' | 'plain';
  color?: keyof Palette;
  isDisabled?: boolean;
}

export const IconButton = memoizeControl(
  'onPress',
  function IconButton({ icon, label, onPress, variant = 'surface', color, isDisabled }: IconButtonProps): ReactElement {
    const styles = useStyles();
    return (
      <Touchable role="button" aria-label={label} disabled={isDisabled} onPress={() => onPress()}>
        <View style={[styles.disc, styles[variant]]}>
          <Icon name={icon} color={color} />
        </View>
      </Touchable>
    );
  },
);

const useStyles = createStyleHook(({ colors }) => ({
  disc: {
    width: COMPACT_CONTROL_SIZE,
    height: COMPACT_CONTROL_SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    borderWidth: BORDER_WIDTHS.regular,
    borderColor: colors.border,
  },
  surface: { backgroundColor: colors.surface },
  raised: { backgroundColor: colors.surfaceRaised },
  plain: { borderWidth: 0 },
}));
