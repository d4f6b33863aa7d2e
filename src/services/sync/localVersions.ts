import { copyAssets, readReferencedAssets, writeAssets } from '../documents/assetFiles';
import { EMPTY_RECORD, type DocumentRecord } from '../documents/documentRecord';
import { requireReadableRecord, type DocumentStorage } from '../documents/documentStorage';
import type { Version } from '../drive/versionFile';
import { applyOutputSerials, writeConflictCopy } from './conflictCopy';
import { resolveVersions, type Resolution } from './resolveVersions';
import type { SyncContext } from './syncContext';
import { applySyncState, canChangeSyncState } from './syncState';

export interface MergeContext extends SyncContext {
  /** A deletion waits while its document is open, since an unsaved edit would win over it and needs the images. */
  isDocumentOpen(id: string): boolean;
}

export type MergeResult = { status: 'merged'; copyIds: string[] } | { status: 'deferred' };

/** Stores new content under `id` and reports it. */
export async function replaceRecord(
  storage: DocumentStorage,
  id: string,
  record: DocumentRecord,
  { onChange }: SyncContext,
): Promise<void> {
  await storage.writeRecord(id, record);
  const { document } = record;
  onChange(document ? { kind: 'received', summary: storage.getSummary(id), document } : { kind: 'deleted', id });
}

/** Stores a record whose content and `revision` are unchanged. */
async function updateSyncFields(
  storage: DocumentStorage,
  id: string,
  record: DocumentRecord,
  { onChange }: SyncContext,
): Promise<void> {
  await storage.writeRecord(id, record);
  if (record.document) onChange({ kind: 'stateChanged', summary: storage.getSummary(id) });
}

/**
 * Returns the stored version, or null when there is none. An edit gets its `versionId` here, before it can leave the
 * device, so that an interrupted pass recognises its own upload and its own conflict copy.
 */
export async function prepareLocalVersion(
  storage: DocumentStorage,
  id: string,
  context: SyncContext,
): Promise<(Version & DocumentRecord) | null> {
  const record = requireReadableRecord(id, await storage.readRecord(id));
  if (record === EMPTY_RECORD) return null;

  const versionId = record.versionId ?? context.createId();
  if (record.versionId === null) {
    await updateSyncFields(storage, id, applySyncState({ ...record, versionId }, 'pending'), context);
  }
  const assets = record.document ? await readReferencedAssets(storage.files, record.document) : {};
  return { ...record, id, versionId, assets };
}

/** Does nothing when the document has been edited since `versionId`. */
export async function setSyncState(
  { id, versionId }: Pick<Version, 'id' | 'versionId'>,
  syncState: 'pending' | 'synced',
  context: SyncContext,
): Promise<void> {
  await context.repository.runExclusively(async (storage) => {
    const entry = storage.getEntry(id);
    if (entry?.versionId !== versionId || entry.summary?.status !== 'ok') return;
    if (!canChangeSyncState(entry.summary.syncState, syncState)) return;
    const record = requireReadableRecord(id, await storage.readRecord(id));
    await updateSyncFields(storage, id, applySyncState(record, syncState), context);
  });
}

/** A copy takes the loser's `versionId` as its id, so every device and every retry creates the same document. */
async function writeConflictCopies(
  storage: DocumentStorage,
  { losers, outputSerials }: Resolution,
  localVersionId: string | undefined,
  context: SyncContext,
): Promise<void> {
  for (const loser of losers) {
    const id = loser.versionId;
    if (requireReadableRecord(id, await storage.readRecordWithoutRows(id)) !== EMPTY_RECORD) continue;

    const isLocal = loser.versionId === localVersionId;
    // An open editor can hold images that the stored version does not reference.
    await (isLocal ? copyAssets(storage.files, loser.id, id) : writeAssets(storage.files, id, loser.assets));
    const copy = await writeConflictCopy(storage, loser.document, { id, outputSerials }, context);
    context.onChange(isLocal ? { kind: 'movedToCopy', originalId: loser.id, ...copy } : { kind: 'received', ...copy });
  }
}

/** Reconciles the stored version with the drive's current version and its siblings. */
export async function mergeDriveVersions(
  storage: DocumentStorage,
  [current, ...siblings]: Version[],
  context: MergeContext,
): Promise<MergeResult> {
  const { id } = current;
  const local = await prepareLocalVersion(storage, id, context);
  const resolution = resolveVersions(local ? [current, local, ...siblings] : [current, ...siblings]);
  const { document, assets, versionId, ancestors } = resolution.winner;
  if (!document && local?.document && context.isDocumentOpen(id)) return { status: 'deferred' };

  // The copies are committed first, so that an interruption cannot lose a version that is being replaced.
  await writeConflictCopies(storage, resolution, local?.versionId, context);

  const revision = (local?.revision ?? 0) + 1;
  const winnerRecord =
    local?.versionId === versionId ? local : applySyncState({ document, versionId, ancestors, revision }, 'synced');
  const record = applyOutputSerials(winnerRecord, resolution.outputSerials);
  if (record !== local) {
    await writeAssets(storage.files, id, assets);
    await replaceRecord(storage, id, record, context);
  }
  return { status: 'merged', copyIds: resolution.losers.map((loser) => loser.versionId) };
}
