import { advanceTime, launchStore } from '../../../test/support/testStore';
import { selectIsPro } from '../entitlementSlice';
import { buyPro, loadPrice, restorePurchase } from './purchaseActions';
import {
  outcomeDismissed,
  selectPrice,
  selectPriceFailure,
  selectRunningTransaction,
  selectTransactionOutcome,
} from './purchaseSlice';

/** In `slow` mode the fake store answers after 20 s. */
async function launchWithBillingMode(mode) {
  const { dispatch, getState, services } = await launchStore();
  services.billing.setMode(mode);
  return {
    dispatch,
    billing: services.billing,
    getPriceState: () => ({ price: selectPrice(getState()), failure: selectPriceFailure(getState()) }),
    getPurchaseState: () => ({
      isPro: selectIsPro(getState()),
      running: selectRunningTransaction(getState()),
      outcome: selectTransactionOutcome(getState()),
    }),
  };
}

describe('loadPrice', () => {
  it('stores the price that the store formatted', async () => {
    const { dispatch, getPriceState } = await launchWithBillingMode('ok');
    await dispatch(loadPrice());
    expect(getPriceState()).toEqual({ price: '$19.99', failure: null });
  });

  it('reports the error code of a failed query', async () => {
    const { dispatch, getPriceState } = await launchWithBillingMode('offline');
    await dispatch(loadPrice());
    expect(getPriceState()).toEqual({ price: null, failure: 'unreachable' });
  });

  it('keeps the known price when a later query fails', async () => {
    const { dispatch, billing, getPriceState } = await launchWithBillingMode('ok');
    await dispatch(loadPrice());
    billing.setMode('offline');
    await dispatch(loadPrice());
    expect(getPriceState()).toEqual({ price: '$19.99', failure: null });
  });

  it.each([
    ['is still waiting', 14_999, { price: null, failure: null }],
    ['times out', 15_000, { price: null, failure: 'timeout' }],
    ['applies the late price', 20_000, { price: '$19.99', failure: null }],
  ])('%s after %d ms of a slow query', async (_behavior, elapsedMs, expectedState) => {
    const { dispatch, getPriceState } = await launchWithBillingMode('slow');
    dispatch(loadPrice());
    await advanceTime(elapsedMs);
    expect(getPriceState()).toEqual(expectedState);
  });

  it('ignores the timeout of a superseded query', async () => {
    const { dispatch, getPriceState } = await launchWithBillingMode('slow');
    dispatch(loadPrice());
    await advanceTime(10_000);
    dispatch(loadPrice());
    await advanceTime(5000);
    expect(getPriceState()).toEqual({ price: null, failure: null });
  });
});

describe('buyPro', () => {
  it.each([
    ['ok', 'granted', true],
    ['cancel', 'cancelled', false],
    ['pending', 'pending', false],
    ['offline', 'unreachable', false],
  ])('in store mode %s has the outcome %s', async (mode, outcome, isPro) => {
    const { dispatch, getPurchaseState } = await launchWithBillingMode(mode);
    await dispatch(buyPro());
    expect(getPurchaseState()).toEqual({ isPro, running: null, outcome });
  });

  it('does not time out while the payment sheet is open', async () => {
    const { dispatch, getPurchaseState } = await launchWithBillingMode('slow');
    dispatch(buyPro());
    await advanceTime(19_999);
    expect(getPurchaseState()).toEqual({ isPro: false, running: 'buy', outcome: null });
  });

  it('sends one request for a double tap', async () => {
    const { dispatch, billing } = await launchWithBillingMode('ok');
    jest.spyOn(billing, 'buy');
    await Promise.all([dispatch(buyPro()), dispatch(buyPro())]);
    expect(billing.buy.mock.calls).toEqual([['peelpress.pro']]);
  });

  it.each([
    ['cancel', null],
    ['pending', 'pending'],
  ])('in store mode %s leaves the outcome %s after a dismissal', async (mode, expectedOutcome) => {
    const { dispatch, getPurchaseState } = await launchWithBillingMode(mode);
    await dispatch(buyPro());
    dispatch(outcomeDismissed());
    expect(getPurchaseState().outcome).toBe(expectedOutcome);
  });

  it('grants Pro when a pending purchase is approved', async () => {
    const { dispatch, billing, getPurchaseState } = await launchWithBillingMode('pending');
    await dispatch(buyPro());
    billing.approvePurchase();
    expect(getPurchaseState()).toEqual({ isPro: true, running: null, outcome: null });
  });

  it('removes Pro when the store confirms a refund', async () => {
    const { dispatch, billing, getPurchaseState } = await launchWithBillingMode('ok');
    await dispatch(buyPro());
    billing.refundPurchase();
    expect(getPurchaseState()).toEqual({ isPro: false, running: null, outcome: null });
  });
});

describe('restorePurchase', () => {
  it.each([
    ['nothingToRestore', { outcome: 'ok', entitlement: { pro: false } }],
    ['cancelled', { outcome: 'cancelled' }],
    ['storeError', { outcome: 'error', code: 'storeError' }],
  ])('keeps Pro after the outcome %s', async (outcome, result) => {
    const { dispatch, billing, getPurchaseState } = await launchWithBillingMode('ok');
    billing.approvePurchase();
    jest.spyOn(billing, 'restore').mockResolvedValue(result);
    await dispatch(restorePurchase());
    expect(getPurchaseState()).toEqual({ isPro: true, running: null, outcome });
  });

  it('does not time out after it has finished', async () => {
    const { dispatch, getPurchaseState } = await launchWithBillingMode('ok');
    await dispatch(restorePurchase());
    await advanceTime(15_000);
    expect(getPurchaseState().outcome).toBe('nothingToRestore');
  });

  describe('after 15 s without an answer', () => {
    let store;
    let resolveRestore;

    beforeEach(async () => {
      store = await launchWithBillingMode('slow');
      jest.spyOn(store.billing, 'restore').mockReturnValueOnce(new Promise((resolve) => (resolveRestore = resolve)));
      store.dispatch(restorePurchase());
      await advanceTime(15_000);
    });

    it('times out', () => {
      expect(store.getPurchaseState()).toEqual({ isPro: false, running: null, outcome: 'timeout' });
    });

    it('grants Pro for a late result', async () => {
      resolveRestore({ outcome: 'ok', entitlement: { pro: true } });
      await advanceTime();
      expect(store.getPurchaseState()).toEqual({ isPro: true, running: null, outcome: 'granted' });
    });

    it('grants Pro for a late result during a retry', async () => {
      store.dispatch(restorePurchase());
      resolveRestore({ outcome: 'ok', entitlement: { pro: true } });
      await advanceTime();
      expect(store.getPurchaseState().isPro).toBe(true);
    });

    it('does not let a late failure end a purchase in progress', async () => {
      store.dispatch(buyPro());
      resolveRestore({ outcome: 'error', code: 'storeError' });
      await advanceTime();
      expect(store.getPurchaseState()).toEqual({ isPro: false, running: 'buy', outcome: null });
    });
  });
});
