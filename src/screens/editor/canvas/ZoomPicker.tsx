import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { AppText } from '../../../components/AppText';
import { memoizeControl } from '../../../components/memoizeControl';
import { Touchable } from '../../../components/Touchable';
import { getAccentTint } from '../../../theme/colors';
import { COMPACT_CONTROL_SIZE, RADII, SPACING } from '../../../theme/metrics';
import { FloatingPill } from './FloatingPill';
import type { ZoomPreset } from './useViewport';

const PRESETS: readonly ZoomPreset[] = ['fit', 'physical'];

interface ZoomPickerProps extends Pick<ViewProps, 'onLayout'> {
  /** Undefined after a pinch. */
  value: ZoomPreset | undefined;
  onChange: (preset: ZoomPreset) => void;
}

export const ZoomPicker = memoizeControl(
  'onChange',
  function ZoomPicker({ value, onChange, onLayout }: ZoomPickerProps): ReactElement {
    const { t } = useTranslation();
    return (
      <FloatingPill role="radiogroup" aria-label={t('editor.zoom.name')} onLayout={onLayout} style={styles.picker}>
        {PRESETS.map((preset) => (
          <Touchable
            key={preset}
            role="radio"
            aria-checked={preset === value}
            accessibilityHint={t(`editor.zoom.${preset}Hint`)}
            onPress={() => onChange(preset)}
          >
            <View style={[styles.face, preset === value && styles.selectedFace]}>
              <AppText variant="mono" color={preset === value ? 'selection' : 'text'} align="center">
                {t(`editor.zoom.${preset}`)}
              </AppText>
            </View>
          </Touchable>
        ))}
      </FloatingPill>
    );
  },
);

const styles = StyleSheet.create({
  picker: { height: COMPACT_CONTROL_SIZE, marginLeft: 'auto', paddingHorizontal: 2 },
  face: { height: 30, justifyContent: 'center', paddingHorizontal: SPACING.small, borderRadius: RADII.round },
  selectedFace: { backgroundColor: getAccentTint('selection') },
});
