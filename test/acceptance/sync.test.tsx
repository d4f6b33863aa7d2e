import { act, screen, within } from '@testing-library/react-native';
import { launchApp, openTab, press } from '../support/app';
import { buildDocument } from '../support/documents';
import { findEditorTitle, listCardNames, pullToRefresh, renameInEditor } from '../support/library';
import { createSyncDevice } from '../support/syncDevice';

function getCard(name) {
  return within(screen.getByRole('button', { name }));
}

/** Returns the app's services, and a second device that has the same label. */
async function launchSyncedApp() {
  const services = await launchApp({ documents: [buildDocument({ name: 'Fig' })] });
  await openTab('Settings');
  await press('Sync with cloud drive');
  await screen.findByText('1 label, up to date');
  await openTab('Library');
  const tablet = createSyncDevice('tablet', services.drive);
  await tablet.runPass();
  return { ...services, tablet };
}

it('acceptance check 11: an offline edit is pending, and synced after reconnecting', async () => {
  const { network, drive } = await launchSyncedApp();
  act(() => network.emit(false));
  await press('Fig');
  await renameInEditor('Plum');
  await press('Back');
  expect(getCard('Plum').getByText('Pending')).toBeVisible();

  act(() => network.emit(true));
  expect(await getCard('Plum').findByLabelText('Synced')).toBeVisible();
  expect(JSON.parse(drive.files.get('document-1')).name).toBe('Plum');
});

it('shows the change of another device after a pull to refresh', async () => {
  const { tablet } = await launchSyncedApp();
  await tablet.updateDocument('document-1', { name: 'Pear' });
  await tablet.runPass();
  await pullToRefresh();
  expect(listCardNames()).toEqual(['Pear']);
});

describe('a conflict with the label in the Editor', () => {
  beforeEach(async () => {
    const { network, tablet } = await launchSyncedApp();
    act(() => network.emit(false));
    await press('Fig');
    await renameInEditor('Plum');
    await tablet.updateDocument('document-1', { name: 'Pear' });
    await tablet.runPass();
    act(() => network.emit(true));
    await findEditorTitle('Plum (conflict)');
    await press('Back');
  });

  it('keeps both versions', () => {
    expect(listCardNames()).toEqual(['Pear', 'Plum (conflict)']);
  });

  it('has a badge until the user keeps the copy', async () => {
    expect(getCard('Plum (conflict)').getByText('Conflict')).toBeVisible();
    await press('More actions for Plum (conflict)');
    await press(/^Keep this copy/);
    expect(await getCard('Plum (conflict)').findByLabelText('Synced')).toBeVisible();
  });
});

it('resumes sync in a newly picked directory after the drive became inaccessible', async () => {
  const { drive } = await launchSyncedApp();
  drive.refusal = 'inaccessible';
  await pullToRefresh();
  await openTab('Settings');
  drive.refusal = null;
  await press('Choose');
  expect(await screen.findByText('1 label, up to date')).toBeVisible();
  expect(screen.getByText('Labels')).toBeVisible();
});

it('names a damaged file on the drive in Settings', async () => {
  const { drive } = await launchSyncedApp();
  drive.files.set('quince', '{');
  await openTab('Settings');
  await press(/^Sync now/);
  expect(await screen.findByText(/^“quince.peelpress” on your cloud drive is damaged/)).toBeVisible();
});

it('keeps every label when sync is turned off', async () => {
  await launchSyncedApp();
  await openTab('Settings');
  await press('Sync with cloud drive');
  await openTab('Library');
  expect(getCard('Fig').getByLabelText('On this device only')).toBeVisible();
});
