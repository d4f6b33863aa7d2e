import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../../../../components/Icon';
import { memoizeControl } from '../../../../components/memoizeControl';
import { Row } from '../../../../components/Stack';
import { Touchable } from '../../../../components/Touchable';
import { getAccentTint } from '../../../../theme/colors';
import { BORDER_WIDTHS, RADII, TOUCH_TARGET_SIZE } from '../../../../theme/metrics';
import { createStyleHook } from '../../../../theme/ThemeProvider';

const FACE_INSET = 3;

interface ToolButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  role?: 'button' | 'radio' | 'switch';
  isChecked?: boolean;
  isDisabled?: boolean;
}

/** A frame around `ToolButton`s, which share its width. */
export function ToolGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row gap="none" style={useStyles().group}>
      {children}
    </Row>
  );
}

export const ToolButton = memoizeControl(
  'onPress',
  function ToolButton({ icon, label, onPress, role = 'button', isChecked, isDisabled }: ToolButtonProps): ReactElement {
    const styles = useStyles();
    return (
      <Touchable
        role={role}
        aria-label={label}
        aria-checked={isChecked}
        disabled={isDisabled}
        onPress={() => onPress()}
        style={styles.button}
      >
        <View style={[styles.face, isChecked && styles.checkedFace]}>
          <Icon name={icon} color={isChecked ? 'selection' : 'text'} />
        </View>
      </Touchable>
    );
  },
);

const useStyles = createStyleHook(({ colors, scheme }) => ({
  group: {
    borderRadius: RADII.input,
    borderWidth: BORDER_WIDTHS.regular,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  button: { flexGrow: 1, padding: FACE_INSET },
  face: {
    height: TOUCH_TARGET_SIZE - 2 * FACE_INSET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.input - FACE_INSET,
  },
  checkedFace: {
    borderWidth: BORDER_WIDTHS.regular,
    borderColor: colors.border,
    backgroundColor: scheme === 'light' ? colors.surface : getAccentTint('selection'),
  },
}));
