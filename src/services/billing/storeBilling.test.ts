import type { PaymentResult, StoreErrorCode, StorePurchase } from '../../../modules/store-billing';
import { PRO_PRODUCT_ID } from './billing';
import { createStoreBilling } from './storeBilling';

const PRO_RESULT = {
  outcome: 'ok',
  entitlement: { pro: true, productId: 'peelpress.pro', verifiedAt: '2027-03-04T05:06:07.000Z' },
};

function createPurchase(overrides: Partial<StorePurchase> = {}): StorePurchase {
  return { id: 'purchase-1', productId: 'peelpress.pro', state: 'purchased', isFinished: false, ...overrides };
}

function createStoreError(code: StoreErrorCode) {
  return Object.assign(new Error(code), { code });
}

function flushPromises() {
  return new Promise(setImmediate);
}

function createFixture(storeName: 'appStore' | 'googlePlay', purchases: StorePurchase[] = []) {
  const changeListeners = new Set<() => void>();
  const store = {
    listsRevokedPurchases: storeName === 'appStore',
    getProduct: jest.fn(async () => ({ title: 'Peelpress Pro', price: '19,99 €' })),
    requestPayment: jest.fn(async (): Promise<PaymentResult> => ({
      status: 'completed',
      purchases: [createPurchase()],
    })),
    listPurchases: jest.fn(async () => purchases),
    syncPurchases: jest.fn(async () => {}),
    finishPurchase: jest.fn(async (_id: string) => {}),
    addListener(_eventName: string, listener: () => void) {
      changeListeners.add(listener);
      return { remove: () => changeListeners.delete(listener) };
    },
  };
  const isOnline = jest.fn(async () => true);
  const billing = createStoreBilling(() => store, isOnline);

  /** Returns the reported `pro` values; the array grows with later reports. */
  async function collectReports() {
    const reports: boolean[] = [];
    billing.subscribe(({ pro }) => reports.push(pro));
    await flushPromises();
    return reports;
  }

  async function changePurchases(nextPurchases: StorePurchase[]) {
    store.listPurchases.mockResolvedValue(nextPurchases);
    changeListeners.forEach((listener) => listener());
    await flushPromises();
  }

  return { store, isOnline, billing, collectReports, changePurchases };
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-03-04T05:06:07Z'), doNotFake: ['setImmediate'] }));
afterEach(() => jest.useRealTimers());

it('does not look the native module up until it is used', () => {
  const getStore = jest.fn();
  createStoreBilling(getStore, async () => true);
  expect(getStore).not.toHaveBeenCalled();
});

describe('getProduct', () => {
  it("returns the store's title and formatted price", async () => {
    expect(await createFixture('appStore').billing.getProduct(PRO_PRODUCT_ID)).toEqual({
      outcome: 'ok',
      product: { title: 'Peelpress Pro', price: '19,99 €' },
    });
  });

  it.each([
    ['ERR_STORE_UNREACHABLE', 'unreachable'],
    ['ERR_STORE_NOT_ALLOWED', 'notAllowed'],
    ['ERR_STORE_FAILED', 'storeError'],
  ] as const)('reports %s as %s', async (storeCode, code) => {
    const { store, billing } = createFixture('appStore');
    store.getProduct.mockRejectedValue(createStoreError(storeCode));
    expect(await billing.getProduct(PRO_PRODUCT_ID)).toEqual({ outcome: 'error', code });
  });
});

describe('buy', () => {
  it('grants Pro and finishes the purchase', async () => {
    const { store, billing } = createFixture('appStore');
    expect(await billing.buy(PRO_PRODUCT_ID)).toEqual(PRO_RESULT);
    expect(store.finishPurchase.mock.calls).toEqual([['purchase-1']]);
  });

  it('grants Pro when the acknowledgement fails', async () => {
    const { store, billing } = createFixture('googlePlay');
    store.finishPurchase.mockRejectedValue(createStoreError('ERR_STORE_UNREACHABLE'));
    expect(await billing.buy(PRO_PRODUCT_ID)).toEqual(PRO_RESULT);
  });

  it('grants Pro when the account already owns the product', async () => {
    const { store, billing } = createFixture('googlePlay', [createPurchase({ isFinished: true })]);
    store.requestPayment.mockResolvedValue({ status: 'alreadyOwned' });
    expect(await billing.buy(PRO_PRODUCT_ID)).toEqual(PRO_RESULT);
  });

  it.each(['cancelled', 'pending'] as const)('reports a %s payment', async (status) => {
    const { store, billing } = createFixture('appStore');
    store.requestPayment.mockResolvedValue({ status });
    expect(await billing.buy(PRO_PRODUCT_ID)).toEqual({ outcome: status });
  });

  it.each([
    ['pending', { outcome: 'pending' }],
    ['unverified', { outcome: 'error', code: 'storeError' }],
  ] as const)('neither grants nor finishes a purchase that is %s', async (state, expectedResult) => {
    const { store, billing } = createFixture('googlePlay');
    store.requestPayment.mockResolvedValue({ status: 'completed', purchases: [createPurchase({ state })] });
    expect(await billing.buy(PRO_PRODUCT_ID)).toEqual(expectedResult);
    expect(store.finishPurchase).not.toHaveBeenCalled();
  });
});

describe('restore', () => {
  it('finds a purchase that appears only after the sync', async () => {
    const { store, billing, changePurchases } = createFixture('appStore');
    store.syncPurchases.mockImplementation(() => changePurchases([createPurchase()]));
    expect(await billing.restore()).toEqual(PRO_RESULT);
  });

  it.each([
    ['no purchase', []],
    ['a refunded purchase', [createPurchase({ state: 'revoked' })]],
    ['another product', [createPurchase({ productId: 'other' })]],
  ])('has nothing to restore with %s', async (_name, purchases) => {
    const { billing } = createFixture('appStore', purchases);
    expect(await billing.restore()).toMatchObject({ outcome: 'ok', entitlement: { pro: false } });
  });

  it.each([
    ['ERR_STORE_CANCELLED', { outcome: 'cancelled' }],
    ['ERR_STORE_UNREACHABLE', { outcome: 'error', code: 'unreachable' }],
  ] as const)('returns no entitlement when the sync fails with %s', async (storeCode, expectedResult) => {
    const { store, billing } = createFixture('appStore');
    store.syncPurchases.mockRejectedValue(createStoreError(storeCode));
    expect(await billing.restore()).toEqual(expectedResult);
  });
});

describe('subscribe', () => {
  it('reports an existing purchase without a sign-in prompt', async () => {
    const { store, collectReports } = createFixture('appStore', [createPurchase()]);
    expect(await collectReports()).toEqual([true]);
    expect(store.syncPurchases).not.toHaveBeenCalled();
  });

  it('finishes only the purchases that an earlier launch left unfinished', async () => {
    const purchases = [createPurchase({ isFinished: true }), createPurchase({ id: 'purchase-2' })];
    const { store, collectReports } = createFixture('googlePlay', purchases);
    await collectReports();
    expect(store.finishPurchase.mock.calls).toEqual([['purchase-2']]);
  });

  it('reports a pending purchase only when it is approved', async () => {
    const { collectReports, changePurchases } = createFixture('googlePlay', [createPurchase({ state: 'pending' })]);
    const reports = await collectReports();
    await changePurchases([createPurchase()]);
    expect(reports).toEqual([true]);
  });

  it.each([
    ['appStore', [createPurchase({ state: 'revoked' })]],
    ['googlePlay', []],
  ] as const)('reports a refund in %s', async (storeName, purchasesAfterRefund) => {
    const { collectReports, changePurchases } = createFixture(storeName, [createPurchase()]);
    const reports = await collectReports();
    await changePurchases([...purchasesAfterRefund]);
    expect(reports).toEqual([true, false]);
  });

  it('keeps Pro when one purchase is revoked and another is valid', async () => {
    const purchases = [createPurchase({ state: 'revoked' }), createPurchase({ id: 'purchase-2' })];
    expect(await createFixture('appStore', purchases).collectReports()).toEqual([true]);
  });

  it('reports nothing for an empty App Store list, which a signed-out device also has', async () => {
    expect(await createFixture('appStore').collectReports()).toEqual([]);
  });

  it('reports nothing for an empty Google Play list while offline', async () => {
    const { isOnline, collectReports } = createFixture('googlePlay');
    isOnline.mockResolvedValue(false);
    expect(await collectReports()).toEqual([]);
  });

  it.each(['listPurchases', 'getProduct'] as const)('reports nothing when %s fails', async (functionName) => {
    const { store, collectReports } = createFixture('googlePlay');
    store[functionName].mockRejectedValue(createStoreError('ERR_STORE_FAILED'));
    expect(await collectReports()).toEqual([]);
  });

  it('discards an empty list that was requested before a purchase completed', async () => {
    const { store, billing, collectReports } = createFixture('googlePlay');
    store.listPurchases.mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, 1000, [])));
    const reports = await collectReports();
    await billing.buy(PRO_PRODUCT_ID);
    await jest.runAllTimersAsync();
    expect(reports).toEqual([]);
  });

  it('reports nothing after unsubscribing', async () => {
    const listener = jest.fn();
    const unsubscribe = createFixture('appStore', [createPurchase()]).billing.subscribe(listener);
    unsubscribe();
    await flushPromises();
    expect(listener).not.toHaveBeenCalled();
  });
});
