import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { BillingErrorCode } from '../../services/billing/billing';
import { entitlementChanged } from '../entitlementSlice';

export type StoreFailure = BillingErrorCode | 'timeout';
type TransactionKind = 'buy' | 'restore';
export type TransactionOutcome = 'granted' | 'pending' | 'cancelled' | 'nothingToRestore' | StoreFailure;

/** A request that has timed out can still finish, so each result carries the `requestId` that it belongs to. */
interface PurchaseState {
  /** The last price that the store gave. A failed query keeps it. */
  price: string | null;
  priceQuery: { requestId: string; failure: StoreFailure | null } | null;
  /** The latest purchase or restore. It is in progress while `outcome` is null. */
  transaction: { requestId: string; kind: TransactionKind; outcome: TransactionOutcome | null } | null;
}

const initialState: PurchaseState = { price: null, priceQuery: null, transaction: null };

export const purchaseSlice = createSlice({
  name: 'purchase',
  initialState,
  reducers: {
    priceQueryStarted(state, { payload }: PayloadAction<{ requestId: string }>) {
      state.priceQuery = { ...payload, failure: null };
    },
    priceQueryFailed({ priceQuery }, { payload }: PayloadAction<{ requestId: string; failure: StoreFailure }>) {
      if (priceQuery?.requestId === payload.requestId) priceQuery.failure = payload.failure;
    },
    priceReceived(state, { payload }: PayloadAction<string>) {
      state.price = payload;
    },
    transactionStarted(state, { payload }: PayloadAction<{ requestId: string; kind: TransactionKind }>) {
      state.transaction = { ...payload, outcome: null };
    },
    transactionEnded({ transaction }, { payload }: PayloadAction<{ requestId: string; outcome: TransactionOutcome }>) {
      if (transaction?.requestId === payload.requestId) transaction.outcome = payload.outcome;
    },
    /** A pending approval stays, so that the Paywall still shows it when it is opened again. */
    outcomeDismissed(state) {
      const outcome = state.transaction?.outcome;
      if (outcome && outcome !== 'pending') state.transaction = null;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(entitlementChanged, (state, { payload: entitlement }) => {
      const obsoleteOutcome = entitlement?.pro ? 'pending' : 'granted';
      if (state.transaction?.outcome === obsoleteOutcome) state.transaction = null;
    }),
  selectors: {
    selectPrice: ({ price }) => price,
    selectPriceFailure: ({ price, priceQuery }) => (price === null && priceQuery ? priceQuery.failure : null),
    selectRunningTransaction: ({ transaction }) => (transaction?.outcome === null ? transaction.kind : null),
    selectTransactionOutcome: ({ transaction }) => transaction?.outcome ?? null,
  },
});

export const {
  priceQueryStarted,
  priceQueryFailed,
  priceReceived,
  transactionStarted,
  transactionEnded,
  outcomeDismissed,
} = purchaseSlice.actions;
export const { selectPrice, selectPriceFailure, selectRunningTransaction, selectTransactionOutcome } =
  purchaseSlice.selectors;
