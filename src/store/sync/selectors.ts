import { createSelector } from '@reduxjs/toolkit';
import type { SyncState } from '../../engine/document/schema';
import type { ReadableSummary } from '../../services/documents/documentSummary';
import type { SyncFailure } from '../../services/sync/syncPass';
import { getDisplayedSyncState } from '../../services/sync/syncState';
import { selectSummaries } from '../library/librarySlice';
import { selectIsOnline } from '../networkSlice';
import type { RootState } from '../store';
import { selectSyncLocation } from './syncSettingsSlice';

function getSyncState(
  { syncState }: ReadableSummary,
  { isEnabled, lastSyncedAt }: RootState['syncSettings'],
): SyncState {
  return getDisplayedSyncState(syncState, { isSyncEnabled: isEnabled, hasCompletedPass: lastSyncedAt !== null });
}

export function selectSyncState(state: RootState, summary: ReadableSummary): SyncState {
  return getSyncState(summary, state.syncSettings);
}

export const selectPendingCount: (state: RootState) => number = createSelector(
  [selectSummaries, (state: RootState) => state.syncSettings],
  (summaries, settings) =>
    summaries?.filter((summary) => summary.status === 'ok' && getSyncState(summary, settings) === 'pending').length ??
    0,
);

/** Null while sync is off. */
export function selectSyncFailure(state: RootState): SyncFailure | null {
  return selectSyncLocation(state) && !selectIsOnline(state) ? 'offline' : state.sync.failure;
}
