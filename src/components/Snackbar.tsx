import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { messageDismissed } from '../store/messageSlice';
import { BORDER_WIDTHS, FADE_DURATION_MS, MAX_CONTENT_WIDTH, RADII, SHADOWS, SPACING } from '../theme/metrics';
import { createStyleHook } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { TONES } from './Notice';
import { Touchable } from './Touchable';

const DISPLAY_DURATIONS_MS = { success: 2500, info: 4000, error: 7000 };
/** Keeps the header's buttons reachable. */
const HEADER_CLEARANCE = 58;

/** Shows the store's transient message above every screen and overlay. */
export function Snackbar(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const message = useAppSelector((state) => state.message);

  useEffect(() => {
    if (!message) return;
    AccessibilityInfo.announceForAccessibility(message.text);
    const timer = setTimeout(() => dispatch(messageDismissed()), DISPLAY_DURATIONS_MS[message.tone]);
    return () => clearTimeout(timer);
  }, [message, dispatch]);

  if (!message) return null;
  return (
    <Animated.View
      key={message.text}
      entering={FadeInUp.duration(FADE_DURATION_MS)}
      style={[styles.layer, { top: insets.top + HEADER_CLEARANCE }]}
    >
      <Touchable role="alert" onPress={() => dispatch(messageDismissed())} style={styles.bar}>
        <Icon name={TONES[message.tone].icon} color={TONES[message.tone].accent} />
        <AppText variant="caption" style={styles.text}>
          {message.text}
        </AppText>
      </Touchable>
    </Animated.View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  layer: {
    position: 'absolute',
    left: SPACING.screen,
    right: SPACING.screen,
    zIndex: 2,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    maxWidth: MAX_CONTENT_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.medium,
    paddingVertical: SPACING.gap,
    borderRadius: RADII.sheet,
    borderWidth: BORDER_WIDTHS.regular,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
  text: { flexShrink: 1 },
}));
