import type { Network } from '../src/services/network/network';
import type { Services } from '../src/services/services';
import { createFakeDriveProvider, createFakeDriveSync } from '../test/driveSync.fake';
import { createFakeBilling, FAKE_BILLING_MODES } from './billing.fake';

/** The entries of the dev menu, by title. */
export type DevCommands = Record<string, () => void>;

const DRIVE_REFUSALS = [null, 'signedOut', 'full', 'inaccessible', 'refused'] as const;

/** A platform store and a cloud drive that live in memory. The drive is offline whenever `network` is. */
export function createFakeServices(
  network: Network,
): Pick<Services, 'billing' | 'driveProvider'> & { commands: DevCommands } {
  const billing = createFakeBilling('ok');
  const drive = createFakeDriveSync();
  network.subscribe((isOnline) => (drive.isOffline = !isOnline));

  const commands: DevCommands = {
    'Store: grant Pro': billing.approvePurchase,
    'Store: refund Pro': billing.refundPurchase,
  };
  for (const mode of FAKE_BILLING_MODES) commands[`Store mode: ${mode}`] = () => billing.setMode(mode);
  for (const refusal of DRIVE_REFUSALS) commands[`Drive: ${refusal ?? 'ok'}`] = () => (drive.refusal = refusal);

  return { billing, driveProvider: createFakeDriveProvider(drive), commands };
}
