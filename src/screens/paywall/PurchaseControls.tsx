import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Platform } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { PurchaseNotice } from '../../components/PurchaseNotice';
import { Column } from '../../components/Stack';
import { SummaryBar } from '../../components/SummaryBar';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsOnline } from '../../store/networkSlice';
import { buyPro, loadPrice, restorePurchase } from '../../store/purchase/purchaseActions';
import { selectPrice, selectPriceFailure, selectRunningTransaction } from '../../store/purchase/purchaseSlice';
import { useTheme } from '../../theme/ThemeProvider';

/** Google Play does not share in-app purchases with a family. */
const SCOPE_KEY = Platform.OS === 'ios' ? 'paywall.scope.ios' : 'paywall.scope.android';

function PriceRow({ price, isLoading }: { price: string | null; isLoading: boolean }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const scopeText = (
    <AppText variant="caption" color="textSecondary">
      {t(SCOPE_KEY)}
    </AppText>
  );
  return (
    <SummaryBar title={t('paywall.payOnce')} detail={scopeText}>
      {isLoading ? (
        <ActivityIndicator accessible aria-label={t('paywall.loadingPrice')} color={colors.pro} />
      ) : (
        <AppText variant="largeTitle" color="pro" numberOfLines={1} adjustsFontSizeToFit>
          {price}
        </AppText>
      )}
    </SummaryBar>
  );
}

export function PurchaseControls(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const price = useAppSelector(selectPrice);
  const priceFailure = useAppSelector(selectPriceFailure);
  const runningTransaction = useAppSelector(selectRunningTransaction);
  const isBuying = runningTransaction === 'buy';
  const isRestoring = runningTransaction === 'restore';

  useEffect(() => {
    if (isOnline) void dispatch(loadPrice());
  }, [isOnline, dispatch]);

  return (
    <Column>
      <PurchaseNotice priceFailure={priceFailure} />
      <PriceRow price={price} isLoading={isOnline && price === null && priceFailure === null} />
      <Column gap="none">
        {isOnline && priceFailure ? (
          <Button icon="refresh" title={t('common.tryAgain')} onPress={() => dispatch(loadPrice())} />
        ) : (
          <Button
            title={t(isBuying ? 'paywall.buying' : 'paywall.buy')}
            isBusy={isBuying}
            isDisabled={!isOnline || isRestoring || price === null}
            onPress={() => dispatch(buyPro())}
          />
        )}
        <Button
          variant="plain"
          title={t(isRestoring ? 'paywall.restoring' : 'paywall.restore')}
          isBusy={isRestoring}
          isDisabled={!isOnline || isBuying}
          onPress={() => dispatch(restorePurchase())}
        />
      </Column>
    </Column>
  );
}
