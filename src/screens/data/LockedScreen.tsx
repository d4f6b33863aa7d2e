import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen, ScreenBody } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

/** Replaces a data screen without Pro. A refund thus unmounts that screen's sheets, dialogs and pending import. */
export function LockedScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <ScreenHeader title={t('data.title')} exit="back" />
      <ScreenBody>
        <EmptyState
          picture="lock-closed-outline"
          accent="pro"
          title={t('data.locked.title')}
          message={t('data.locked.message')}
        >
          <Button title={t('data.locked.action')} onPress={() => navigation.navigate('Paywall', { feature: 'data' })} />
        </EmptyState>
      </ScreenBody>
    </Screen>
  );
}
