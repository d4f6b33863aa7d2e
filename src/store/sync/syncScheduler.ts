import { createAction, isAnyOf, type UnknownAction } from '@reduxjs/toolkit';
import { documentClosed, saveSucceeded, selectIsDocumentOpen } from '../editor/saveSlice';
import { selectIsOnline } from '../networkSlice';
import type { RootState, StartListening } from '../store';
import { syncLibrary } from './syncLibrary';
import { selectSyncLocation, syncLocationChanged, syncToggled } from './syncSettingsSlice';
import { refreshRequested } from './syncSlice';

/** An upload serialises the whole document with its images, so it waits until the user has stopped editing. */
const EDITING_PAUSE_MS = 10_000;
const FIRST_RETRY_DELAY_MS = 5_000;
const MAX_RETRY_DELAY_MS = 300_000;

/** Starts a pass, if sync is on. */
export const syncRequested = createAction('sync/syncRequested');

const isSyncTrigger = isAnyOf(
  syncRequested,
  refreshRequested,
  syncToggled,
  syncLocationChanged,
  saveSucceeded,
  documentClosed,
);

function shouldReschedule(action: UnknownAction, state: RootState, previousState: RootState): boolean {
  return isSyncTrigger(action) || (selectIsOnline(state) && !selectIsOnline(previousState));
}

/** Runs one pass at a time. A trigger replaces the scheduled pass or retry. Returns the function that stops it. */
export function startSyncScheduler(startListening: StartListening): () => void {
  let lastPass = Promise.resolve(false);
  let isStopped = false;

  const stopListening = startListening({
    predicate: shouldReschedule,
    async effect(action, { cancelActiveListeners, delay, pause, signal, dispatch, getState }) {
      cancelActiveListeners();
      if (!selectSyncLocation(getState())) return;
      if (saveSucceeded.match(action) && selectIsDocumentOpen(getState())) await delay(EDITING_PAUSE_MS);

      for (let retryCount = 0; ; retryCount++) {
        lastPass = lastPass.then(() => !signal.aborted && dispatch(syncLibrary(() => isStopped)));
        const shouldRetry = await pause(lastPass);
        if (!shouldRetry) return;
        await delay(Math.min(FIRST_RETRY_DELAY_MS * 2 ** retryCount, MAX_RETRY_DELAY_MS));
      }
    },
  });

  return () => {
    isStopped = true;
    stopListening({ cancelActive: true });
  };
}
