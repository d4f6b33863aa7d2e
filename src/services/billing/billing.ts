/** The non-consumable product in App Store Connect and in the Play Console. */
export const PRO_PRODUCT_ID = 'peelpress.pro';

export interface Entitlement {
  pro: boolean;
  productId: string;
  /** ISO 8601 time at which the store reported this state. */
  verifiedAt: string;
}

export interface Product {
  title: string;
  /** Formatted by the store, in the currency of the user's storefront. */
  price: string;
}

/**
 * - `unreachable`: the request did not reach the store.
 * - `notAllowed`: the device or the account cannot make purchases.
 * - `storeError`: any other refusal or failure.
 */
export type BillingErrorCode = 'unreachable' | 'notAllowed' | 'storeError';

export interface BillingFailure {
  outcome: 'error';
  code: BillingErrorCode;
}

export type ProductResult = { outcome: 'ok'; product: Product } | BillingFailure;

export type PurchaseResult =
  { outcome: 'ok'; entitlement: Entitlement } | { outcome: 'cancelled' } | { outcome: 'pending' } | BillingFailure;

/** The platform store. No function rejects, and none has a timeout: a late result is still valid. */
export interface Billing {
  getProduct(productId: string): Promise<ProductResult>;
  buy(productId: string): Promise<PurchaseResult>;
  /** `pro: false` means that there is nothing to restore. It is not a refund and must not remove Pro. */
  restore(): Promise<PurchaseResult>;
  /**
   * Checks the entitlement now, then reports approved purchases, purchases on other devices and refunds. The same state
   * can be reported repeatedly. `pro: false` is always confirmed by the store; a failed check reports nothing.
   */
  subscribe(listener: (entitlement: Entitlement) => void): () => void;
}

export function createEntitlement(pro: boolean): Entitlement {
  return { pro, productId: PRO_PRODUCT_ID, verifiedAt: new Date().toISOString() };
}
