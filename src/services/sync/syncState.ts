import type { SyncState } from '../../engine/document/schema';
import type { DocumentRecord } from '../documents/documentRecord';

/** A conflict copy keeps its state until the user edits it. */
export function canChangeSyncState(syncState: SyncState, newState: 'pending' | 'synced'): boolean {
  return syncState !== newState && syncState !== 'conflict';
}

export function applySyncState(record: DocumentRecord, syncState: 'pending' | 'synced'): DocumentRecord {
  const { document } = record;
  if (!document || !canChangeSyncState(document.syncState, syncState)) return record;
  return { ...record, document: { ...document, syncState } };
}

/**
 * Returns the state for a document's badge. The stored state refers to whichever drive was used last, so `synced`
 * counts only once a pass has completed on the drive that is selected now.
 */
export function getDisplayedSyncState(
  storedState: SyncState,
  { isSyncEnabled, hasCompletedPass }: { isSyncEnabled: boolean; hasCompletedPass: boolean },
): SyncState {
  if (!isSyncEnabled) return 'local';
  if (storedState === 'conflict') return 'conflict';
  return storedState === 'synced' && hasCompletedPass ? 'synced' : 'pending';
}
