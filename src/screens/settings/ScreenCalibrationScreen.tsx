import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Screen, useBottomClearance } from '../../components/Screen';
import { ExitButton } from '../../components/ScreenHeader';
import { Section } from '../../components/Section';
import { Column, Row } from '../../components/Stack';
import { Stepper } from '../../components/Stepper';
import { MILLIMETERS_PER_INCH } from '../../engine/geometry/units';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useScreenScale } from '../../hooks/useScreenScale';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { settingsChanged } from '../../store/settingsSlice';
import { SPACING } from '../../theme/metrics';
import { BankCardGauge, SCREEN_SCALE_LIMITS } from './BankCardGauge';

/** Adjusts `scale` in whole pixels per inch, which is finer than a finger can drag. */
function DensityStepper({ scale, onChange }: { scale: number; onChange: (scale: number) => void }): ReactElement {
  const { t } = useTranslation();
  const densityPerScale = MILLIMETERS_PER_INCH * PixelRatio.get();
  return (
    <Stepper
      label={t('settings.screen.density')}
      value={Math.round(scale * densityPerScale)}
      onChange={(density) => onChange(density / densityPerScale)}
      min={Math.round(SCREEN_SCALE_LIMITS.min * densityPerScale)}
      max={Math.round(SCREEN_SCALE_LIMITS.max * densityPerScale)}
      isInteger
      suffix="ppi"
    />
  );
}

/** It has no header row, because the card needs the whole height of a small phone. */
export function ScreenCalibrationScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const paddingBottom = useBottomClearance();
  const isTablet = useIsTablet();
  const scale = useScreenScale();
  const isCalibrated = useAppSelector((state) => state.settings.screenScale !== null);

  function saveScale(screenScale: number | null): void {
    dispatch(settingsChanged({ screenScale }));
  }

  return (
    <Screen>
      <View style={styles.columns}>
        <ScrollView
          alwaysBounceVertical={false}
          style={styles.controls}
          contentContainerStyle={[styles.content, { paddingBottom }]}
        >
          <Row>
            <ExitButton exit="back" />
          </Row>
          <AppText role="heading" variant="title">
            {t('settings.screen.title')}
          </AppText>
          <Section title={t('settings.screen.alignStep')}>
            <AppText>{t('settings.screen.alignCard')}</AppText>
          </Section>
          <Section title={t('settings.screen.adjustStep')}>
            <AppText>{t('settings.screen.adjustLine')}</AppText>
            <Row>
              <DensityStepper scale={scale} onChange={saveScale} />
            </Row>
          </Section>
          <Column gap="tiny" style={!isTablet && styles.bottomActions}>
            <Button title={t('common.done')} onPress={navigation.goBack} />
            <Button
              variant="plain"
              title={t('settings.reset')}
              isDisabled={!isCalibrated}
              onPress={() => saveScale(null)}
            />
          </Column>
        </ScrollView>
        <BankCardGauge scale={scale} onChange={saveScale} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', justifyContent: 'space-between', overflow: 'hidden' },
  controls: { flex: 1, maxWidth: 440 },
  content: {
    flexGrow: 1,
    gap: SPACING.screen,
    paddingTop: 6,
    paddingLeft: SPACING.screen,
    paddingRight: SPACING.small,
  },
  bottomActions: { marginTop: 'auto' },
});
