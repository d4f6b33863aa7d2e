import type { ReactElement } from 'react';
import { StyleSheet, View, type Text } from 'react-native';
import { useAccessibilityFocus } from '../hooks/useAccessibilityFocus';
import { SPACING, TOUCH_TARGET_SIZE } from '../theme/metrics';
import { AppText, type AppTextProps } from './AppText';

/** The heading of a sheet, dialog or panel, where a screen reader starts to read it. */
export function PanelTitle(textProps: AppTextProps): ReactElement {
  return <AppText ref={useAccessibilityFocus<Text>()} accessible role="heading" variant="title" {...textProps} />;
}

/** A `PanelTitle` for screen readers only. It lies in the panel's margin, because they skip a view without an area. */
export function HiddenPanelTitle({ title }: { title: string }): ReactElement {
  return (
    <View ref={useAccessibilityFocus<View>()} accessible role="heading" aria-label={title} style={styles.hidden} />
  );
}

const styles = StyleSheet.create({
  hidden: { position: 'absolute', top: 0, left: 0, width: SPACING.medium, height: TOUCH_TARGET_SIZE },
});
