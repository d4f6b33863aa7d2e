import type { LabelFileProblem } from '../../engine/document/labelFile';
import type { IndexEntry } from '../documents/documentIndex';
import { DriveError, type DriveEntry, type DriveErrorCode, type ReadableDriveEntry } from '../drive/driveSync';
import { StorageError } from '../files/storageError';
import { pullDocument, pushDocument, type SyncPassContext } from './documentTransfer';

export type SyncFailure = DriveErrorCode | 'deviceFull' | 'deviceFailure';

/** A document that cannot be synced until the user acts. */
interface SyncProblem {
  id: string;
  code: LabelFileProblem;
  /** The name of the file on the drive, or that of a local label which is too large to upload. */
  name: string;
}

export interface SyncResult {
  /** Why at least one document is still pending, or null. */
  failure: SyncFailure | null;
  problems: SyncProblem[];
  /** A later pass can get further, as when a download is in progress or the drive changed during this pass. */
  hasDeferredWork: boolean;
}

interface SyncPass {
  context: SyncPassContext;
  entries: Map<string, DriveEntry>;
  visitedIds: Set<string>;
  syncedIds: Set<string>;
  result: SyncResult;
}

/** After one of these, every other call to the drive would fail too. */
const FATAL_FAILURES: readonly SyncFailure[] = ['offline', 'signedOut', 'inaccessible'];

/** Returns null for a local document that is unreadable, which the Library already shows. */
function getFailure(error: unknown): SyncFailure | null {
  if (error instanceof DriveError) return error.code;
  if (!(error instanceof StorageError)) throw error;
  if (error.code === 'unreadableDocument') return null;
  return error.code === 'diskFull' ? 'deviceFull' : 'deviceFailure';
}

function isUnchanged({ versionId, summary }: IndexEntry, entry: DriveEntry | undefined): boolean {
  if (entry?.status !== 'ok' || entry.hasSiblings || entry.isOverQuota) return false;
  return entry.versionId === versionId && summary?.status === 'ok' && summary.syncState === 'synced';
}

/** Returns whether the document may be pushed. */
async function pullEntry(entry: ReadableDriveEntry, pass: SyncPass): Promise<boolean> {
  const pulled = await pullDocument(entry, pass.context);
  if (pulled.status !== 'merged') {
    if (pulled.status === 'deferred') pass.result.hasDeferredWork = true;
    else pass.result.problems.push({ id: entry.id, code: pulled.status, name: entry.fileName });
    return false;
  }
  // The copies go first, because pushing the original removes the siblings that they were made from.
  for (const copyId of pulled.copyIds) {
    if (!pass.visitedIds.has(copyId)) await syncDocument(copyId, pass);
  }
  return pulled.copyIds.every((copyId) => pass.syncedIds.has(copyId));
}

async function syncDocument(id: string, pass: SyncPass): Promise<void> {
  const { context, result } = pass;
  pass.visitedIds.add(id);

  const entry = pass.entries.get(id);
  if (entry && entry.status !== 'ok') {
    if (entry.status === 'unavailable') result.hasDeferredWork = true;
    else result.problems.push({ id, code: entry.status, name: entry.fileName });
    return;
  }
  if (entry?.isOverQuota) result.failure ??= 'full';
  if (entry && !(await pullEntry(entry, pass))) return;

  const pushed = await pushDocument(id, entry, context);
  if (pushed === 'ok') pass.syncedIds.add(id);
  if (pushed === 'staleBase') result.hasDeferredWork = true;
  if (pushed === 'tooLarge') {
    const { name } = await context.repository.runExclusively((storage) => storage.getSummary(id));
    result.problems.push({ id, code: pushed, name });
  }
}

async function syncLibrary(context: SyncPassContext, result: SyncResult): Promise<void> {
  const driveEntries = await context.drive.list();
  const localEntries = await context.repository.runExclusively((storage) => storage.listEntries());
  const entries = new Map(driveEntries.map((entry) => [entry.id, entry]));
  const unchangedIds = localEntries.filter((local) => isUnchanged(local, entries.get(local.id))).map(({ id }) => id);
  const pass = { context, entries, visitedIds: new Set(unchangedIds), syncedIds: new Set(unchangedIds), result };

  for (const { id } of [...localEntries, ...driveEntries]) {
    if (pass.visitedIds.has(id)) continue;
    try {
      await syncDocument(id, pass);
    } catch (error) {
      const failure = getFailure(error);
      if (failure && FATAL_FAILURES.includes(failure)) throw error;
      result.failure ??= failure;
    }
  }
}

/** Brings the repository and the drive into agreement. The user can edit meanwhile, but passes must not overlap. */
export async function runSyncPass(context: SyncPassContext): Promise<SyncResult> {
  const result: SyncResult = { failure: null, problems: [], hasDeferredWork: false };
  try {
    await syncLibrary(context, result);
  } catch (error) {
    result.failure = getFailure(error);
  }
  return result;
}
