import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { ACCENTS } from '../theme/colors';
import { RADII } from '../theme/metrics';
import { Icon } from './Icon';

/** The yellow mark on a control that opens the Paywall. The control announces it through `useLockHint`. */
export function ProLock({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  return (
    <View style={[styles.badge, style]}>
      <Icon name="lock-closed" size="tiny" color="onAccent" />
    </View>
  );
}

export function useLockHint(isLocked: boolean | undefined): string | undefined {
  const { t } = useTranslation();
  return isLocked ? t('common.requiresPro') : undefined;
}

const styles = StyleSheet.create({
  badge: {
    width: 19,
    height: 19,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    backgroundColor: ACCENTS.pro,
  },
});
