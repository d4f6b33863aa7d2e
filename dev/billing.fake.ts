import {
  createEntitlement,
  type Billing,
  type BillingFailure,
  type Entitlement,
  type ProductResult,
  type PurchaseResult,
} from '../src/services/billing/billing';

export const FAKE_BILLING_MODES = ['ok', 'cancel', 'pending', 'offline', 'slow'] as const;
type FakeBillingMode = (typeof FAKE_BILLING_MODES)[number];

/** Longer than the Paywall's 15 s timeout, so that the `slow` mode shows both the timeout and a late result. */
const SLOW_RESPONSE_DELAY_MS = 20_000;

interface FakeBilling extends Billing {
  setMode(mode: FakeBillingMode): void;
  /** Completes a purchase outside the app, as an Ask to Buy approval or another device does. */
  approvePurchase(): void;
  refundPurchase(): void;
}

/** A store that keeps its one purchase in memory. */
export function createFakeBilling(initialMode: FakeBillingMode): FakeBilling {
  const listeners = new Set<(entitlement: Entitlement) => void>();
  let mode = initialMode;
  let isPurchased = false;

  async function sendRequest<Result>(getResult: () => Result): Promise<Result | BillingFailure> {
    if (mode === 'offline') return { outcome: 'error', code: 'unreachable' };
    if (mode === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_DELAY_MS));
    return getResult();
  }

  function completePayment(): PurchaseResult {
    if (mode === 'cancel') return { outcome: 'cancelled' };
    if (mode === 'pending') return { outcome: 'pending' };
    isPurchased = true;
    return { outcome: 'ok', entitlement: createEntitlement(true) };
  }

  function publishEntitlement(pro: boolean): void {
    isPurchased = pro;
    listeners.forEach((listener) => listener(createEntitlement(pro)));
  }

  return {
    getProduct: () =>
      sendRequest<ProductResult>(() => ({ outcome: 'ok', product: { title: 'Peelpress Pro', price: '$19.99' } })),
    buy: () => sendRequest(completePayment),
    restore: () => sendRequest<PurchaseResult>(() => ({ outcome: 'ok', entitlement: createEntitlement(isPurchased) })),
    subscribe(listener) {
      listeners.add(listener);
      if (isPurchased && mode !== 'offline') listener(createEntitlement(true));
      return () => {
        listeners.delete(listener);
      };
    },
    setMode(nextMode) {
      mode = nextMode;
    },
    approvePurchase: () => publishEntitlement(true),
    refundPurchase: () => publishEntitlement(false),
  };
}
