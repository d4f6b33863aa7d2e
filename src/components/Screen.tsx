import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BORDER_WIDTHS, MAX_CONTENT_WIDTH, SPACING } from '../theme/metrics';
import { createStyleHook } from '../theme/ThemeProvider';
import { FontScaleLimit } from './AppText';

/** Leaves room for a field's error message between the field and the keyboard. */
const KEYBOARD_CLEARANCE = 64;

/** The background of a screen, inset from the top and the sides. Its content clears the bottom edge. */
export function Screen({ children }: { children: ReactNode }): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[useStyles().screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>{children}</View>
  );
}

/** Returns the padding that keeps content clear of the home indicator and the floating tab bar. */
export function useBottomClearance(): number {
  const insets = useSafeAreaInsets();
  return (useContext(BottomTabBarHeightContext) ?? insets.bottom) + SPACING.medium;
}

/** Returns the width of the content of a `ScreenBody`, in points. */
export function useContentWidth(): number {
  return Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - 2 * SPACING.screen;
}

/** The scrolling body of a screen, above an optional pinned `footer`. */
export function ScreenBody({ footer, children }: { footer?: ReactNode; children: ReactNode }): ReactElement {
  const styles = useStyles();
  const bottomPadding = { paddingBottom: useBottomClearance() };
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.column, styles.body, !footer && bottomPadding]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <View style={[styles.footer, bottomPadding]}>
          <FontScaleLimit area="panel">
            <View style={styles.column}>{footer}</View>
          </FontScaleLimit>
        </View>
      ) : null}
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', paddingHorizontal: SPACING.screen },
  body: { flexGrow: 1, gap: SPACING.medium, paddingTop: SPACING.tiny, paddingBottom: SPACING.medium },
  footer: { paddingTop: SPACING.medium, borderTopWidth: BORDER_WIDTHS.regular, borderTopColor: colors.border },
}));
