import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useInteraction, type ChangeHandler } from '../hooks/useInteraction';
import { ACCENTS, applyOpacity } from '../theme/colors';
import { TOUCH_TARGET_SIZE } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { Row } from './Stack';

interface SliderRowProps {
  label: string;
  value: number;
  valueText: string;
  onChange: ChangeHandler<number>;
  min: number;
  max: number;
  step: number;
}

export function SliderRow({ label, value, valueText, onChange, min, max, step }: SliderRowProps): ReactElement {
  const { colors } = useTheme();
  const interaction = useInteraction();
  const trackColor = applyOpacity(colors.text, 0.22);
  return (
    <Row>
      <AppText aria-hidden variant="button" style={styles.label}>
        {label}
      </AppText>
      <Slider
        accessibilityLabel={label}
        aria-valuetext={valueText}
        // The library treats 0 as a missing value, which is wrong in a range that starts below it.
        value={value || Number.EPSILON}
        minimumValue={min}
        maximumValue={max}
        step={step}
        // iOS reports single-precision values, such as 0.30000001.
        onValueChange={(nextValue) => onChange(Number(nextValue.toFixed(4)), interaction.getId())}
        onSlidingComplete={interaction.end}
        minimumTrackTintColor={trackColor}
        maximumTrackTintColor={trackColor}
        thumbTintColor={ACCENTS.selection}
        style={styles.slider}
      />
      <AppText aria-hidden variant="mono" align="right" style={styles.value}>
        {valueText}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { minWidth: 60, maxWidth: '35%' },
  slider: { flex: 1, height: TOUCH_TARGET_SIZE },
  value: { minWidth: 60 },
});
