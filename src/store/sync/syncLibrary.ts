import { guardDrive } from '../../services/drive/guardDrive';
import { runSyncPass, type SyncResult } from '../../services/sync/syncPass';
import { saveOpenDocument } from '../editor/autosave';
import { selectIsDocumentInUse } from '../editor/saveSlice';
import { loadPreview } from '../library/thumbnails';
import { messageShown } from '../messageSlice';
import { selectIsOnline } from '../networkSlice';
import type { AppThunk } from '../store';
import { createSyncContext } from './syncChanges';
import { librarySynced, selectSyncLocation } from './syncSettingsSlice';
import { passFinished, passStarted } from './syncSlice';

const UNEXPECTED_ERROR_RESULT: SyncResult = { failure: 'deviceFailure', problems: [], hasDeferredWork: false };

function reportResult(result: SyncResult): AppThunk {
  return (dispatch, getState, { i18n }) => {
    const { failure } = result;
    if (failure === null) {
      dispatch(librarySynced(new Date().toISOString()));
    } else if (getState().sync.isRefreshing) {
      const tone = failure === 'offline' ? 'info' : 'error';
      dispatch(messageShown({ tone, text: i18n.t(`sync.failures.${failure}`) }));
    }
    dispatch(passFinished(result));
  };
}

/**
 * Runs one sync pass, which ends early once `isStopped` is true, sync is off or the location has changed.
 * Returns whether to retry. Only the scheduler calls it, because passes must not overlap.
 */
export function syncLibrary(isStopped: () => boolean): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { services }) => {
    const location = selectSyncLocation(getState());
    if (!location) return false;
    const isCanceled = (): boolean => isStopped() || selectSyncLocation(getState()) !== location;

    dispatch(passStarted());
    await dispatch(saveOpenDocument());
    const result = await runSyncPass({
      ...dispatch(createSyncContext()),
      drive: guardDrive(services.driveProvider.openDrive(location), () => !isCanceled() && selectIsOnline(getState())),
      isDocumentOpen: (documentId) => selectIsDocumentInUse(getState(), documentId),
      createPreview: (document) => dispatch(loadPreview(document)),
    }).catch(() => UNEXPECTED_ERROR_RESULT);
    if (isCanceled()) return false;

    dispatch(reportResult(result));
    // Without a connection, the reconnection starts the next pass.
    return selectIsOnline(getState()) && (result.failure !== null || result.hasDeferredWork);
  };
}
