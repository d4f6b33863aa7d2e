import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { SyncResult } from '../../services/sync/syncPass';
import { syncLocationChanged, syncToggled } from './syncSettingsSlice';

/** `failure` and `problems` are those of the last pass. */
interface SyncStatus extends Pick<SyncResult, 'failure' | 'problems'> {
  isSyncing: boolean;
  /** The user asked for a pass and is waiting for its result. */
  isRefreshing: boolean;
}

const initialState: SyncStatus = { isSyncing: false, isRefreshing: false, failure: null, problems: [] };

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    refreshRequested(state) {
      state.isRefreshing = true;
    },
    passStarted(state) {
      state.isSyncing = true;
    },
    passFinished: (_state, { payload: { failure, problems } }: PayloadAction<SyncResult>) => ({
      ...initialState,
      failure,
      problems,
    }),
  },
  extraReducers(builder) {
    builder.addMatcher(isAnyOf(syncToggled, syncLocationChanged), () => initialState);
  },
});

export const { refreshRequested, passStarted, passFinished } = syncSlice.actions;
