import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { PurchaseNotice } from '../../components/PurchaseNotice';
import { Screen, ScreenBody } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Section } from '../../components/Section';
import { Row } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import { hasCorrection } from '../../engine/export/calibration';
import { useAppDispatch, useAppSelector, useRuntime } from '../../store/hooks';
import { selectIsOnline } from '../../store/networkSlice';
import { restorePurchase } from '../../store/purchase/purchaseActions';
import { selectRunningTransaction } from '../../store/purchase/purchaseSlice';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { GeneralSection } from './GeneralSection';
import { ProCard } from './ProCard';
import { SyncSection } from './SyncSection';

function CalibrationSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { screenScale, printerCalibration } = useAppSelector((state) => state.settings);
  return (
    <Section title={t('settings.sections.trueSize')}>
      <RowGroup>
        <ListRow
          icon="card-outline"
          title={t('settings.screen.title')}
          subtitle={screenScale === null ? undefined : t('settings.calibrated')}
          onPress={() => navigation.navigate('ScreenCalibration')}
        />
        <ListRow
          icon="print-outline"
          title={t('settings.printer.title')}
          subtitle={hasCorrection(printerCalibration) ? t('settings.calibrated') : undefined}
          onPress={() => navigation.navigate('PrinterCalibration')}
        />
      </RowGroup>
    </Section>
  );
}

function RestoreRow(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const runningTransaction = useAppSelector(selectRunningTransaction);
  const isRestoring = runningTransaction === 'restore';
  return (
    <>
      <ListRow
        icon="refresh"
        title={t(isRestoring ? 'paywall.restoring' : 'paywall.restore')}
        isDisabled={!isOnline || runningTransaction === 'buy'}
        onPress={() => dispatch(restorePurchase())}
      >
        {isRestoring ? <ActivityIndicator color={colors.selection} /> : undefined}
      </ListRow>
      <PurchaseNotice style={styles.notice} />
    </>
  );
}

function VersionLine(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { appVersion } = useRuntime().services;
  return (
    <Row gap="small" style={styles.versionLine}>
      <AppText variant="monoSmall" color="textSecondary">
        {t('settings.version', { version: appVersion })}
      </AppText>
      <AppText aria-hidden variant="monoSmall" color="textSecondary">
        ·
      </AppText>
      <Touchable role="button" onPress={() => navigation.navigate('Licenses')}>
        <AppText variant="monoSmall" color="textSecondary" style={styles.link}>
          {t('settings.licenses.title')}
        </AppText>
      </Touchable>
    </Row>
  );
}

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <ScreenHeader title={t('common.tabs.settings')} />
      <ScreenBody>
        <ProCard />
        <GeneralSection />
        <SyncSection />
        <CalibrationSection />
        <Section title={t('settings.sections.purchase')}>
          <RowGroup>
            <RestoreRow />
            <ListRow
              icon="shield-checkmark-outline"
              title={t('settings.privacy.title')}
              subtitle={t('settings.privacy.summary')}
              onPress={() => navigation.navigate('Privacy')}
            />
          </RowGroup>
          <VersionLine />
        </Section>
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: SPACING.medium, marginBottom: SPACING.gap },
  versionLine: { justifyContent: 'center' },
  link: { textDecorationLine: 'underline' },
});
