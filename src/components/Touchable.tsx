import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type Role, type StyleProp, type ViewStyle } from 'react-native';
import { TOUCH_TARGET_SIZE } from '../theme/metrics';

interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  role: Role;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: it has a role, a full-size touch target, and pressed and disabled states. */
export function Touchable({ style, ...pressableProps }: TouchableProps): ReactElement {
  return (
    <Pressable
      {...pressableProps}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET_SIZE, minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.38 },
});
