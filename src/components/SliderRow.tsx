import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, type AccessibilityActionEvent } from 'react-native';
import { clamp } from '../engine/geometry/box';
import { useInteraction, type ChangeHandler } from '../hooks/useInteraction';
import { ACCENTS, applyOpacity } from '../theme/colors';
import { TOUCH_TARGET_SIZE } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { memoizeControl } from './memoizeControl';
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

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
/** The approximate number of accessibility actions from `min` to `max`. */
const INCREMENT_COUNT = 20;

/** iOS reports single-precision values, such as 0.30000001. */
function roundValue(value: number): number {
  return Number(value.toFixed(4));
}

/** The row is the accessible control, because on iOS the library gives its slider neither the label nor `valueText`. */
export const SliderRow = memoizeControl(
  'onChange',
  function SliderRow({ label, value, valueText, onChange, min, max, step }: SliderRowProps): ReactElement {
    const { colors } = useTheme();
    const interaction = useInteraction();
    const trackColor = applyOpacity(colors.text, 0.22);

    function adjustValue({ nativeEvent }: AccessibilityActionEvent): void {
      const increment = step * Math.max(1, Math.round((max - min) / step / INCREMENT_COUNT));
      const sign = nativeEvent.actionName === 'increment' ? 1 : -1;
      onChange(roundValue(clamp(value + sign * increment, min, max)));
    }

    return (
      <Row
        accessible
        // iOS gives `role="slider"` no adjustable trait.
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={adjustValue}
      >
        <AppText aria-hidden variant="button" style={styles.label}>
          {label}
        </AppText>
        <Slider
          testID="slider"
          importantForAccessibility="no-hide-descendants"
          // The library treats 0 as a missing value, which is wrong in a range that starts below it.
          value={value || Number.EPSILON}
          minimumValue={min}
          maximumValue={max}
          step={step}
          onValueChange={(nextValue) => onChange(roundValue(nextValue), interaction.getId())}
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
  },
);

const styles = StyleSheet.create({
  label: { minWidth: '29%', maxWidth: '45%' },
  slider: { flex: 1, height: TOUCH_TARGET_SIZE },
  value: { minWidth: 60 },
});
