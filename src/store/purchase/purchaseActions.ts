import { nanoid } from '@reduxjs/toolkit';
import { PRO_PRODUCT_ID, type PurchaseResult } from '../../services/billing/billing';
import { entitlementChanged } from '../entitlementSlice';
import type { AppThunk } from '../store';
import {
  priceQueryFailed,
  priceQueryStarted,
  priceReceived,
  selectRunningTransaction,
  transactionEnded,
  transactionStarted,
  type TransactionOutcome,
} from './purchaseSlice';

const QUERY_TIMEOUT_MS = 15_000;

/** Keeps waiting after `onTimeout`, because a late result is still valid. */
function waitForQuery<Result>(query: Promise<Result>, onTimeout: () => void): Promise<Result> {
  const timer = setTimeout(onTimeout, QUERY_TIMEOUT_MS);
  return query.finally(() => clearTimeout(timer));
}

function getOutcome(result: PurchaseResult): TransactionOutcome {
  if (result.outcome === 'ok') return result.entitlement.pro ? 'granted' : 'nothingToRestore';
  return result.outcome === 'error' ? result.code : result.outcome;
}

/** Never removes Pro: only `Billing.subscribe` confirms a refund. */
function applyResult(requestId: string, result: PurchaseResult): AppThunk {
  return (dispatch) => {
    if (result.outcome === 'ok' && result.entitlement.pro) dispatch(entitlementChanged(result.entitlement));
    dispatch(transactionEnded({ requestId, outcome: getOutcome(result) }));
  };
}

export function loadPrice(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const requestId = nanoid();
    dispatch(priceQueryStarted({ requestId }));
    const result = await waitForQuery(services.billing.getProduct(PRO_PRODUCT_ID), () =>
      dispatch(priceQueryFailed({ requestId, failure: 'timeout' })),
    );
    if (result.outcome === 'ok') dispatch(priceReceived(result.product.price));
    else dispatch(priceQueryFailed({ requestId, failure: result.code }));
  };
}

/** Has no timeout, because the user may stay in the payment sheet for any length of time. */
export function buyPro(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    if (selectRunningTransaction(getState())) return;
    const requestId = nanoid();
    dispatch(transactionStarted({ requestId, kind: 'buy' }));
    dispatch(applyResult(requestId, await services.billing.buy(PRO_PRODUCT_ID)));
  };
}

export function restorePurchase(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    if (selectRunningTransaction(getState())) return;
    const requestId = nanoid();
    dispatch(transactionStarted({ requestId, kind: 'restore' }));
    const result = await waitForQuery(services.billing.restore(), () =>
      dispatch(transactionEnded({ requestId, outcome: 'timeout' })),
    );
    dispatch(applyResult(requestId, result));
  };
}
