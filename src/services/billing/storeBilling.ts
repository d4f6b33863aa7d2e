import type { StoreBillingModule, StoreErrorCode, StorePurchase } from '../../../modules/store-billing';
import { getErrorCode } from '../errorCode';
import {
  createEntitlement,
  PRO_PRODUCT_ID,
  type Billing,
  type BillingFailure,
  type Entitlement,
  type PurchaseResult,
} from './billing';

type ProState = StorePurchase['state'] | 'absent';

/** One account can hold several purchases of the product, such as a refunded one and one shared by the family. */
const STATES_BY_PRIORITY = ['purchased', 'pending', 'unverified', 'revoked'] as const;

function hasStoreErrorCode(error: unknown, code: StoreErrorCode): boolean {
  return getErrorCode(error) === code;
}

function createFailure(error: unknown): BillingFailure {
  if (hasStoreErrorCode(error, 'ERR_STORE_UNREACHABLE')) return { outcome: 'error', code: 'unreachable' };
  if (hasStoreErrorCode(error, 'ERR_STORE_NOT_ALLOWED')) return { outcome: 'error', code: 'notAllowed' };
  return { outcome: 'error', code: 'storeError' };
}

async function catchStoreErrors(sendRequest: () => Promise<PurchaseResult>): Promise<PurchaseResult> {
  try {
    return await sendRequest();
  } catch (error) {
    return hasStoreErrorCode(error, 'ERR_STORE_CANCELLED') ? { outcome: 'cancelled' } : createFailure(error);
  }
}

/** Finishes the Pro purchases that need it, and returns the state that decides the entitlement. */
function processPurchases(store: StoreBillingModule, purchases: StorePurchase[]): ProState {
  const proPurchases = purchases.filter(({ productId }) => productId === PRO_PRODUCT_ID);
  for (const { id, state, isFinished } of proPurchases) {
    if (isFinished || state === 'pending' || state === 'unverified') continue;
    // The user has paid, so Pro does not wait for this call. After a failure, the next check repeats it.
    store.finishPurchase(id).catch(() => undefined);
  }
  return STATES_BY_PRIORITY.find((state) => proPurchases.some((purchase) => purchase.state === state)) ?? 'absent';
}

function createPurchaseResult(state: ProState): PurchaseResult {
  if (state === 'purchased') return { outcome: 'ok', entitlement: createEntitlement(true) };
  if (state === 'pending') return { outcome: 'pending' };
  return { outcome: 'error', code: 'storeError' };
}

async function buyProduct(store: StoreBillingModule, productId: string): Promise<PurchaseResult> {
  const payment = await store.requestPayment(productId);
  if (payment.status === 'cancelled' || payment.status === 'pending') return { outcome: payment.status };
  const purchases = payment.status === 'completed' ? payment.purchases : await store.listPurchases();
  return createPurchaseResult(processPurchases(store, purchases));
}

async function restorePurchase(store: StoreBillingModule): Promise<PurchaseResult> {
  await store.syncPurchases();
  const state = processPurchases(store, await store.listPurchases());
  if (state === 'absent' || state === 'revoked') return { outcome: 'ok', entitlement: createEntitlement(false) };
  return createPurchaseResult(state);
}

/** Resolves with `null` when the store's answer proves neither a purchase nor a refund. */
async function checkEntitlement(
  store: StoreBillingModule,
  isOnline: () => Promise<boolean>,
): Promise<Entitlement | null> {
  const state = processPurchases(store, await store.listPurchases());
  if (state === 'purchased' || state === 'revoked') return createEntitlement(state === 'purchased');
  if (state !== 'absent' || store.listsRevokedPurchases || !(await isOnline())) return null;
  // Google Play's list is also empty when its cache is, so absence counts as a refund only while the store responds.
  await store.getProduct(PRO_PRODUCT_ID);
  return createEntitlement(false);
}

export function createStoreBilling(getStore: () => StoreBillingModule, isOnline: () => Promise<boolean>): Billing {
  /** A check that overlaps a grant may have listed the purchases before it, so its `pro: false` is stale. */
  let grantCount = 0;

  function countGrant(result: PurchaseResult): PurchaseResult {
    if (result.outcome === 'ok' && result.entitlement.pro) grantCount += 1;
    return result;
  }

  async function reportEntitlement(listener: (entitlement: Entitlement) => void): Promise<void> {
    const initialGrantCount = grantCount;
    const entitlement = await checkEntitlement(getStore(), isOnline).catch(() => null);
    if (!entitlement) return;
    if (entitlement.pro) grantCount += 1;
    if (entitlement.pro || grantCount === initialGrantCount) listener(entitlement);
  }

  return {
    async getProduct(productId) {
      try {
        return { outcome: 'ok', product: await getStore().getProduct(productId) };
      } catch (error) {
        return createFailure(error);
      }
    },
    buy: (productId) => catchStoreErrors(() => buyProduct(getStore(), productId)).then(countGrant),
    restore: () => catchStoreErrors(() => restorePurchase(getStore())).then(countGrant),
    subscribe(listener) {
      let isSubscribed = true;
      function startCheck(): void {
        void reportEntitlement((entitlement) => {
          if (isSubscribed) listener(entitlement);
        });
      }
      const subscription = getStore().addListener('onPurchasesChange', startCheck);
      startCheck();
      return () => {
        isSubscribed = false;
        subscription.remove();
      };
    },
  };
}
