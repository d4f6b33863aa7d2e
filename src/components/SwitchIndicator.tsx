import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { ACCENTS, applyOpacity, PAPER_COLORS } from '../theme/colors';
import { FADE_DURATION_MS, RADII, SHADOWS } from '../theme/metrics';
import { createStyleHook } from '../theme/ThemeProvider';

const TRACK_WIDTH = 48;
const TRACK_PADDING = 3;
const THUMB_SIZE = 22;
const THUMB_TRAVEL = TRACK_WIDTH - 2 * TRACK_PADDING - THUMB_SIZE;

/** The picture of a switch. The control around it has the `switch` role and handles the press. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactElement {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: FADE_DURATION_MS }) }],
  }));
  return (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, thumbPosition]} />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    borderRadius: RADII.round,
    backgroundColor: applyOpacity(colors.text, 0.22),
  },
  activeTrack: { backgroundColor: ACCENTS.selection },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADII.round,
    backgroundColor: PAPER_COLORS.sheet,
    boxShadow: SHADOWS.paper,
  },
}));
