import { randomUUID } from 'expo-crypto';
import type { Network } from '../src/services/network/network';
import type { Services } from '../src/services/services';
import { createFakeDriveProvider, createFakeDriveSync, type FakeDriveSync } from '../test/driveSync.fake';
import { createFakeBilling, FAKE_BILLING_MODES } from './billing.fake';

/** The entries of the dev menu, by title. */
export type DevCommands = Record<string, () => void>;

const DRIVE_REFUSALS = [null, 'signedOut', 'full', 'inaccessible', 'refused'] as const;

/** Replaces each file with a successor version, as an edit on another device does. */
function editDriveFiles({ files }: FakeDriveSync): void {
  for (const [id, json] of files) {
    const version = JSON.parse(json);
    const ancestors = [version.versionId, ...version.ancestors];
    files.set(
      id,
      JSON.stringify({ ...version, updatedAt: new Date().toISOString(), versionId: randomUUID(), ancestors }),
    );
  }
}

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
    'Drive: edit on another device': () => editDriveFiles(drive),
    'Drive: add a damaged file': () => drive.files.set('Elderflower', JSON.stringify({ ancestors: [] })),
  };
  for (const mode of FAKE_BILLING_MODES) commands[`Store mode: ${mode}`] = () => billing.setMode(mode);
  for (const refusal of DRIVE_REFUSALS) commands[`Drive: ${refusal ?? 'ok'}`] = () => (drive.refusal = refusal);

  return { billing, driveProvider: createFakeDriveProvider(drive), commands };
}
