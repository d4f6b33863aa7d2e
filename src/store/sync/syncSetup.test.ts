import { createFakeDriveSync } from '../../../test/driveSync.fake';
import { buildDocument } from '../../../test/support/documents';
import { advanceTime, launchStore } from '../../../test/support/testStore';
import { DriveError } from '../../services/drive/driveSync';
import { selectSyncLocation } from './syncSettingsSlice';
import { chooseSyncLocation, setSyncEnabled } from './syncSetup';

let app;

beforeEach(async () => {
  app = await launchStore({ documents: [buildDocument({ name: 'Fig' })] });
});

it('starts at iCloud Drive where the platform has it', async () => {
  await app.dispatch(setSyncEnabled(true));
  expect(selectSyncLocation(app.getState())).toEqual({ kind: 'icloud' });
});

it('shows a label as pending until it has reached a new location', async () => {
  await app.dispatch(setSyncEnabled(true));
  await advanceTime();
  app.services.driveProvider.openDrive = () => Object.assign(createFakeDriveSync(), { refusal: 'refused' });
  await app.dispatch(chooseSyncLocation('directory'));
  await advanceTime();
  expect(app.listCards()).toEqual(['Fig: pending']);
});

describe('on a platform with directories only', () => {
  let pickDirectory;

  beforeEach(() => {
    app.services.driveProvider.locationKinds = ['directory'];
    pickDirectory = jest.spyOn(app.services.driveProvider, 'pickDirectory');
  });

  it('asks for the directory only the first time that sync is turned on', async () => {
    for (const isEnabled of [true, false, true]) await app.dispatch(setSyncEnabled(isEnabled));
    expect(pickDirectory).toHaveBeenCalledTimes(1);
    expect(selectSyncLocation(app.getState())).toMatchObject({ kind: 'directory', name: 'Labels' });
  });

  it('stays off when the picker is cancelled', async () => {
    pickDirectory.mockResolvedValue(null);
    await app.dispatch(setSyncEnabled(true));
    expect(selectSyncLocation(app.getState())).toBeNull();
  });

  it('says that a directory cannot be used', async () => {
    pickDirectory.mockRejectedValue(new DriveError('inaccessible'));
    await app.dispatch(setSyncEnabled(true));
    expect(app.getMessage()).toBe('Peelpress cannot use that folder. Choose another one.');
  });
});
