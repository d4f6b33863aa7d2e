import type { LabelFileProblem } from '../../engine/document/labelFile';

export interface ReadableDriveEntry {
  status: 'ok';
  id: string;
  fileName: string;
  updatedAt: string;
  versionId: string;
  /** The drive holds more than one file for `id`, as when its provider kept both sides of a conflict. */
  hasSiblings: boolean;
  /** The provider accepted the write, but cannot upload the file because the account is full. */
  isOverQuota: boolean;
}

interface UnreadableDriveEntry {
  /** `unavailable` is temporary: the content is not on this device yet. */
  status: LabelFileProblem | 'unavailable';
  id: string;
  fileName: string;
}

export type DriveEntry = ReadableDriveEntry | UnreadableDriveEntry;
export type WriteOutcome = 'ok' | 'staleBase';

/** The user's cloud drive. A failed call rejects with a `DriveError`. */
export interface DriveSync {
  /** Returns one entry for each document id, tombstones included. */
  list(): Promise<DriveEntry[]>;
  /** Returns the JSON of the current version, then that of each sibling. Empty when the files have gone since `list`. */
  read(id: string): Promise<string[]>;
  /** Replaces the current version and its siblings. Writes nothing and returns `staleBase` unless `isBaseCurrent`. */
  write(id: string, json: string, baseUpdatedAt: string | null): Promise<WriteOutcome>;
}

/** A null `baseUpdatedAt` expects no entry. Device clocks differ, so the values are compared only for equality. */
export function isBaseCurrent(entry: DriveEntry | undefined, baseUpdatedAt: string | null): boolean {
  return entry ? entry.status === 'ok' && entry.updatedAt === baseUpdatedAt : baseUpdatedAt === null;
}

export type DriveErrorCode = 'offline' | 'signedOut' | 'full' | 'inaccessible' | 'refused';

export class DriveError extends Error {
  override readonly name = 'DriveError';
  readonly code: DriveErrorCode;

  constructor(code: DriveErrorCode, options?: ErrorOptions) {
    super(`Drive operation failed with code ${code}`, options);
    this.code = code;
  }
}
