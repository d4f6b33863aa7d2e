import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Stack';
import { playHaptic } from '../../services/haptics';
import { ACCENTS } from '../../theme/colors';
import { FADE_DURATION_MS, RADII, SPACING } from '../../theme/metrics';

/** `isNewlyUnlocked` is false when the user had Pro before the Paywall opened. */
export function UnlockConfirmation({ isNewlyUnlocked }: { isNewlyUnlocked: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const messageKey = isNewlyUnlocked ? 'paywall.success' : 'paywall.owned';
  const title = t(`${messageKey}.title`);

  useEffect(() => {
    if (!isNewlyUnlocked) return;
    playHaptic('success');
    AccessibilityInfo.announceForAccessibility(title);
  }, [isNewlyUnlocked, title]);

  return (
    <Column gap="screen" style={styles.confirmation}>
      <Row gap="medium">
        <Animated.View entering={ZoomIn.duration(FADE_DURATION_MS)} style={styles.disc}>
          <Icon name="check-bold" size="large" color="onAccent" />
        </Animated.View>
        <Column grow gap="none">
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {t(`${messageKey}.detail`)}
          </AppText>
        </Column>
      </Row>
      <Button title={t('paywall.continue')} onPress={navigation.goBack} />
    </Column>
  );
}

const styles = StyleSheet.create({
  confirmation: { paddingTop: SPACING.small, paddingBottom: SPACING.medium },
  disc: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    backgroundColor: ACCENTS.selection,
  },
});
