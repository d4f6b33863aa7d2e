import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createFakeBilling } from '../../dev/billing.fake';
import { playHaptic } from '../../src/services/haptics';
import { launchApp, launchEditor, openTab, press } from '../support/app';
import { buildDocument } from '../support/documents';

jest.mock('../../src/services/haptics', () => ({ playHaptic: jest.fn() }));

async function openPaywall(billingMode) {
  const services = await launchApp({ documents: [buildDocument()] });
  services.billing.setMode(billingMode);
  await openTab('Settings');
  await press('See what’s in Pro');
  return services;
}

describe('the Paywall', () => {
  it('leads with the feature that was tapped', async () => {
    await launchEditor(buildDocument());
    await press('Table');
    expect(screen.getByText('Add tables that stay aligned as text changes.')).toBeVisible();
    expect(screen.getAllByRole('listitem')[0]).toHaveTextContent(/Tables and rules/);
  });

  it('promises family sharing on iOS only', async () => {
    await openPaywall('ok');
    expect(screen.queryAllByText(/family/)).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
  });

  it('confirms a purchase with a haptic', async () => {
    await openPaywall('ok');
    playHaptic.mockClear();
    await press('Buy Peelpress Pro');
    expect(screen.getByText('Pro is unlocked')).toBeVisible();
    expect(playHaptic.mock.calls).toEqual([['success']]);
  });

  it('opens the feature that was tapped after a purchase', async () => {
    await launchEditor(buildDocument());
    await press('Data');
    await press('Buy Peelpress Pro');
    await press('Continue');
    expect(await screen.findByRole('button', { name: 'Import a CSV or Excel file' })).toBeVisible();
  });

  it('unlocks Pro when a pending purchase is approved', async () => {
    const { billing } = await openPaywall('pending');
    await press('Buy Peelpress Pro');
    expect(screen.getByText(/^Your purchase is waiting for approval/)).toBeVisible();

    act(() => billing.approvePurchase());
    expect(screen.getByText('Pro is unlocked')).toBeVisible();
  });

  it('forgets a cancelled purchase when it closes', async () => {
    await openPaywall('cancel');
    await press('Buy Peelpress Pro');
    expect(screen.getByText('Cancelled. You have not been charged.')).toBeVisible();

    await press('Close');
    await press('See what’s in Pro');
    expect(screen.queryByText(/^Cancelled/)).toBeNull();
  });

  it('loads the price on Try again', async () => {
    const { billing } = await openPaywall('offline');
    expect(screen.getByText(/^The store could not be reached/)).toBeVisible();

    billing.setMode('ok');
    await press('Try again');
    expect(screen.getByText('$19.99')).toBeVisible();
  });

  it('disables Buy and Restore while the device is offline', async () => {
    const { network } = await openPaywall('ok');
    act(() => network.emit(false));
    expect(screen.getByRole('button', { name: 'Buy Peelpress Pro' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Restore purchase' })).toBeDisabled();
  });
});

describe('Restore purchase in Settings', () => {
  it('unlocks Pro for an account that bought it', async () => {
    const { billing } = await launchApp();
    await billing.buy();
    await openTab('Settings');
    await press('Restore purchase');
    expect(screen.getByText('Your purchase is confirmed. Pro is unlocked.')).toBeVisible();

    await press('Unlocked');
    expect(screen.getByText('You already have Pro')).toBeVisible();
  });

  it('reports that there is nothing to restore', async () => {
    await launchApp();
    await openTab('Settings');
    await press('Restore purchase');
    expect(screen.getByText(/^Nothing to restore/)).toBeVisible();
  });
});

it('shows a Pro user no lock at launch, before the store has answered', async () => {
  const services = await launchApp({ isPro: true });
  screen.unmount();
  await launchEditor(buildDocument(), { services: { ...services, billing: createFakeBilling('offline') } });
  expect(await screen.findByRole('button', { name: 'Table' })).toBeVisible();
  expect(screen.queryAllByHintText('Needs Peelpress Pro')).toHaveLength(0);
});

it('locks Pro features again after a refund', async () => {
  const { billing } = await launchEditor(buildDocument(), { isPro: true });
  await screen.findByRole('button', { name: 'Table' });
  act(() => billing.refundPurchase());
  expect(screen.getByRole('button', { name: 'Data' })).toHaveProp('accessibilityHint', 'Needs Peelpress Pro');
});
