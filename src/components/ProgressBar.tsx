import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ACCENTS, applyOpacity } from '../theme/colors';
import { RADII } from '../theme/metrics';
import { createStyleHook } from '../theme/ThemeProvider';

export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactElement {
  const styles = useStyles();
  const percentage = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percentage}%` }]} />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  track: { overflow: 'hidden', borderRadius: RADII.round, backgroundColor: applyOpacity(colors.text, 0.18) },
  bar: { height: 10, borderRadius: RADII.round, backgroundColor: ACCENTS.selection },
}));
