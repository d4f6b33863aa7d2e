import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import ColorPicker, { HueSlider, Panel1 } from 'reanimated-color-picker';
import { useInteraction, type ChangeHandler } from '../../../../hooks/useInteraction';
import { useLayoutSize } from '../../../../hooks/useLayoutSize';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '../../../../theme/metrics';

const ESTIMATED_SIZE = { w: 320, h: 150 };
const THUMB_SIZE = 28;

/** Hidden from screen readers, because the library's announcements are untranslated. They have the hex field. */
export function Spectrum({ hex, onChange }: { hex: string; onChange: ChangeHandler<string> }): ReactElement {
  const interaction = useInteraction();
  const [{ h: height }, handleLayout] = useLayoutSize(ESTIMATED_SIZE);
  // The picker animates to each new `value`, and during a drag the store lags behind the finger.
  const [hexBeforeDrag, setHexBeforeDrag] = useState<string | null>(null);

  function handleChange(color: { hex: string }): void {
    setHexBeforeDrag((previousHex) => previousHex ?? hex);
    onChange(color.hex, interaction.getId());
  }

  function handleComplete(): void {
    setHexBeforeDrag(null);
    interaction.end();
  }

  return (
    <View aria-hidden onLayout={handleLayout} style={styles.frame}>
      <ColorPicker
        value={hexBeforeDrag ?? hex}
        onChangeJS={handleChange}
        onCompleteJS={handleComplete}
        boundedThumb
        thumbSize={THUMB_SIZE}
        sliderThickness={TOUCH_TARGET_SIZE}
        style={styles.picker}
      >
        <Panel1 style={[styles.panel, { height }]} />
        <HueSlider vertical style={[styles.hue, { height }]} />
      </ColorPicker>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, maxHeight: 260, overflow: 'hidden' },
  picker: { flexDirection: 'row', gap: SPACING.small },
  panel: { flex: 1, borderRadius: RADII.input },
  hue: { borderRadius: RADII.input },
});
