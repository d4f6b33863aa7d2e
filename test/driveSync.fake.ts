import type { DriveProvider } from '../src/services/drive/driveProvider';
import {
  DriveError,
  isBaseCurrent,
  type DriveEntry,
  type DriveErrorCode,
  type DriveSync,
} from '../src/services/drive/driveSync';
import { parseVersionHeader } from '../src/services/drive/versionFile';

export interface FakeDriveSync extends DriveSync {
  /** JSON by document id. */
  files: Map<string, string>;
  isOffline: boolean;
  /** The code with which the drive refuses calls. `full` refuses only writes. */
  refusal: Exclude<DriveErrorCode, 'offline'> | null;
}

function createEntry(id: string, json: string): DriveEntry {
  const header = parseVersionHeader(json);
  const fileName = `${id}.peelpress`;
  if (header.status !== 'ok') return { status: header.status, id, fileName };
  const { updatedAt, versionId } = header;
  return { status: 'ok', id, fileName, updatedAt, versionId, hasSiblings: false, isOverQuota: false };
}

export function createFakeDriveSync(): FakeDriveSync {
  function assertReachable(): void {
    if (drive.isOffline) throw new DriveError('offline');
    if (drive.refusal !== null && drive.refusal !== 'full') throw new DriveError(drive.refusal);
  }

  const drive: FakeDriveSync = {
    files: new Map(),
    isOffline: false,
    refusal: null,
    async list() {
      assertReachable();
      return [...drive.files].map(([id, json]) => createEntry(id, json));
    },
    async read(id) {
      assertReachable();
      const json = drive.files.get(id);
      return json === undefined ? [] : [json];
    },
    async write(id, json, baseUpdatedAt) {
      assertReachable();
      if (drive.refusal === 'full') throw new DriveError('full');

      const storedJson = drive.files.get(id);
      const entry = storedJson === undefined ? undefined : createEntry(id, storedJson);
      if (!isBaseCurrent(entry, baseUpdatedAt)) return 'staleBase';
      drive.files.set(id, json);
      return 'ok';
    },
  };
  return drive;
}

/** Every location opens `drive`. */
export function createFakeDriveProvider(drive: DriveSync): DriveProvider {
  return {
    locationKinds: ['icloud', 'directory'],
    pickDirectory: async () => ({ kind: 'directory', name: 'Labels', bookmark: 'fake-bookmark' }),
    openDrive: () => drive,
  };
}
