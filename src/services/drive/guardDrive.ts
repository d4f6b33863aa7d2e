import { DriveError, type DriveSync } from './driveSync';

/**
 * While `isAllowed` is false, a call fails as `offline` without reaching `drive`, which ends a sync pass. A drive is a
 * local replica: it would accept a write without a connection, and the document would be shown as synced.
 */
export function guardDrive(drive: DriveSync, isAllowed: () => boolean): DriveSync {
  async function runIfAllowed<Result>(operation: () => Promise<Result>): Promise<Result> {
    if (!isAllowed()) throw new DriveError('offline');
    return operation();
  }
  return {
    list: () => runIfAllowed(() => drive.list()),
    read: (id) => runIfAllowed(() => drive.read(id)),
    write: (id, json, baseUpdatedAt) => runIfAllowed(() => drive.write(id, json, baseUpdatedAt)),
  };
}
