import { buildDocument } from '../../../test/support/documents';
import { advanceTime, launchStore } from '../../../test/support/testStore';
import { closeDocument, openDocument } from '../editor/session';
import { refreshLibrary, renameDocument } from '../library/documentActions';
import { setSyncEnabled } from './syncSetup';

const HOUR_MS = 3_600_000;

let app;
let drive;

async function restartApp() {
  app.unsubscribe();
  app = await launchStore({ services: app.services });
}

/** Makes the next pass wait in `list`, and returns the function that lets it go on. */
function blockNextPass() {
  let resolveList;
  drive.list.mockReturnValueOnce(new Promise((resolve) => (resolveList = resolve)));
  return () => resolveList([]);
}

const TRIGGERS = [
  ['launch', restartApp],
  ['foreground', () => app.changeAppState('active')],
  ['background', () => app.changeAppState('background')],
  ['reconnection', () => [false, true].forEach((isOnline) => app.services.network.emit(isOnline))],
  ['pull to refresh', () => app.dispatch(refreshLibrary())],
  ['a Library action', () => app.dispatch(renameDocument('document-1', 'Plum'))],
  ['closing a document', () => app.dispatch(openDocument('document-1')).then(() => app.dispatch(closeDocument()))],
];

beforeEach(async () => {
  app = await launchStore({ documents: [buildDocument({ name: 'Fig' })] });
  drive = app.services.drive;
  jest.spyOn(drive, 'list');
});

describe('with sync off', () => {
  it.each(TRIGGERS)('does not open the drive on %s', async (_name, trigger) => {
    const openDrive = jest.spyOn(app.services.driveProvider, 'openDrive');
    await trigger();
    await advanceTime(HOUR_MS);
    expect(openDrive).not.toHaveBeenCalled();
  });
});

it.each([
  ['sync is turned off', () => app.dispatch(setSyncEnabled(false))],
  ['the app unsubscribes', () => app.unsubscribe()],
])('ends a running pass when %s', async (_event, stopSync) => {
  const unblockPass = blockNextPass();
  await app.dispatch(setSyncEnabled(true));
  await advanceTime();
  stopSync();
  unblockPass();
  await advanceTime(HOUR_MS);
  expect(drive.files.size).toBe(0);
});

describe('with sync on', () => {
  beforeEach(async () => {
    await app.dispatch(setSyncEnabled(true));
    await advanceTime();
    drive.list.mockClear();
  });

  it.each(TRIGGERS)('runs one pass on %s', async (_name, trigger) => {
    await trigger();
    await advanceTime(HOUR_MS);
    expect(drive.list).toHaveBeenCalledTimes(1);
  });

  it('runs no pass while the edits continue', async () => {
    await app.dispatch(openDocument('document-1'));
    for (const name of ['Plum', 'Pear', 'Quince']) {
      app.renameOpenDocument(name);
      await advanceTime(9000);
    }
    expect(drive.list).not.toHaveBeenCalled();
  });

  it('uploads an edit after a pause of 10 s', async () => {
    await app.dispatch(openDocument('document-1'));
    app.renameOpenDocument('Plum');
    await advanceTime(10_500);
    expect(JSON.parse(drive.files.get('document-1')).name).toBe('Plum');
  });

  it('runs one more pass, afterwards, for all the triggers during a pass', async () => {
    const unblockPass = blockNextPass();
    for (let triggerCount = 0; triggerCount < 4; triggerCount++) {
      app.changeAppState('active');
      await advanceTime();
    }
    expect(drive.list).toHaveBeenCalledTimes(1);
    unblockPass();
    await advanceTime(HOUR_MS);
    expect(drive.list).toHaveBeenCalledTimes(2);
  });

  it('does not call the drive without a connection', async () => {
    app.services.network.emit(false);
    await app.dispatch(renameDocument('document-1', 'Plum'));
    await advanceTime();
    expect(drive.list).not.toHaveBeenCalled();
  });

  it('does not retry without a connection', async () => {
    app.services.network.emit(false);
    await app.dispatch(renameDocument('document-1', 'Plum'));
    await advanceTime();
    expect(jest.getTimerCount()).toBe(0);
  });

  it('ends a pull to refresh without a connection with a message', async () => {
    app.services.network.emit(false);
    await app.dispatch(refreshLibrary());
    await advanceTime();
    expect(app.getState().sync.isRefreshing).toBe(false);
    expect(app.getMessage()).toBe('You are offline. Changes are saved on this device and sync when you reconnect.');
  });

  it('retries after an unexpected error', async () => {
    drive.list.mockRejectedValueOnce(new TypeError('Unexpected'));
    await app.dispatch(renameDocument('document-1', 'Plum'));
    await advanceTime(5000);
    expect(app.listCards()).toEqual(['Plum: synced']);
  });

  describe('and a drive that refuses', () => {
    beforeEach(async () => {
      drive.refusal = 'refused';
      await app.dispatch(renameDocument('document-1', 'Plum'));
      await advanceTime();
    });

    it('doubles the retry delay from 5 s up to 5 min', async () => {
      const delaySeconds = [];
      while (delaySeconds.length < 8) {
        const startTime = Date.now();
        await jest.advanceTimersToNextTimerAsync();
        delaySeconds.push((Date.now() - startTime) / 1000);
      }
      expect(delaySeconds).toEqual([5, 10, 20, 40, 80, 160, 300, 300]);
    });

    it('uploads the pending change once the drive accepts it', async () => {
      drive.refusal = null;
      await advanceTime(5000);
      expect(app.listCards()).toEqual(['Plum: synced']);
    });

    it('keeps the change pending across a restart', async () => {
      await restartApp();
      expect(app.listCards()).toEqual(['Plum: pending']);
    });

    it.each([
      ['sync is turned off', () => app.dispatch(setSyncEnabled(false))],
      ['the app unsubscribes', () => app.unsubscribe()],
    ])('leaves no timer when %s', async (_event, stopSync) => {
      stopSync();
      await advanceTime();
      expect(jest.getTimerCount()).toBe(0);
    });
  });
});
