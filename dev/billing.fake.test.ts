import { PRO_PRODUCT_ID } from '../src/services/billing/billing';
import { createFakeBilling } from './billing.fake';

afterEach(() => jest.useRealTimers());

it.each([
  ['ok', { outcome: 'ok', entitlement: { pro: true } }],
  ['cancel', { outcome: 'cancelled' }],
  ['pending', { outcome: 'pending' }],
  ['offline', { outcome: 'error', code: 'unreachable' }],
] as const)('answers a purchase in the %s mode', async (mode, expectedResult) => {
  expect(await createFakeBilling(mode).buy(PRO_PRODUCT_ID)).toMatchObject(expectedResult);
});

it('answers only after the 15 s timeout in the slow mode', async () => {
  jest.useFakeTimers();
  const onResult = jest.fn();
  void createFakeBilling('slow').getProduct(PRO_PRODUCT_ID).then(onResult);
  await jest.advanceTimersByTimeAsync(15_000);
  expect(onResult).not.toHaveBeenCalled();
  await jest.runAllTimersAsync();
  expect(onResult).toHaveBeenCalledWith({ outcome: 'ok', product: { title: 'Peelpress Pro', price: '$19.99' } });
});

it('has nothing to restore after a purchase that failed offline', async () => {
  const billing = createFakeBilling('offline');
  await billing.buy(PRO_PRODUCT_ID);
  billing.setMode('ok');
  expect(await billing.restore()).toMatchObject({ outcome: 'ok', entitlement: { pro: false } });
});

it('restores an earlier purchase', async () => {
  const billing = createFakeBilling('ok');
  await billing.buy(PRO_PRODUCT_ID);
  expect(await billing.restore()).toMatchObject({ outcome: 'ok', entitlement: { pro: true } });
});

it.each([
  ['approvePurchase', true],
  ['refundPurchase', false],
] as const)('reports %s to subscribers', (methodName, expectedPro) => {
  const billing = createFakeBilling('pending');
  const reports: boolean[] = [];
  billing.subscribe(({ pro }) => reports.push(pro));
  billing[methodName]();
  expect(reports).toEqual([expectedPro]);
});
