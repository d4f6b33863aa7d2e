import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, type StyleProp, type ViewStyle } from 'react-native';
import { useLiveRegion } from '../hooks/useLiveRegion';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectIsOnline } from '../store/networkSlice';
import { restorePurchase } from '../store/purchase/purchaseActions';
import {
  outcomeDismissed,
  selectTransactionOutcome,
  type StoreFailure,
  type TransactionOutcome,
} from '../store/purchase/purchaseSlice';
import { Notice, type Tone } from './Notice';

interface PurchaseNoticeProps {
  /** Shown when no transaction has an outcome. */
  priceFailure?: StoreFailure | null;
  style?: StyleProp<ViewStyle>;
}

const STORE_NAME = Platform.OS === 'ios' ? 'App Store' : 'Google Play';

const STATUS_TONES: Record<TransactionOutcome | 'offline', Tone> = {
  granted: 'success',
  pending: 'info',
  cancelled: 'info',
  nothingToRestore: 'info',
  offline: 'warning',
  timeout: 'warning',
  unreachable: 'error',
  notAllowed: 'error',
  storeError: 'error',
};

/** Reports how the last purchase or restore ended until its screen loses focus, or that the device is offline. */
export function PurchaseNotice({ priceFailure, style }: PurchaseNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const outcome = useAppSelector(selectTransactionOutcome);
  const status = isOnline ? (outcome ?? priceFailure) : 'offline';
  const message = status && t(`paywall.status.${status}`, { store: STORE_NAME });

  useFocusEffect(useCallback(() => () => dispatch(outcomeDismissed()), [dispatch]));
  useLiveRegion(message);

  if (!status || !message) return null;
  const canRetryRestore = isOnline && outcome === 'timeout';
  const retryAction = { title: t('common.tryAgain'), onPress: () => dispatch(restorePurchase()) };
  return (
    <Notice
      tone={STATUS_TONES[status]}
      message={message}
      action={canRetryRestore ? retryAction : undefined}
      style={style}
    />
  );
}
