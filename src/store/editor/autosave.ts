import { summaryUpdated } from '../library/librarySlice';
import { getStorageFailure } from '../storageErrors';
import type { AppThunk, StartListening } from '../store';
import { isDocumentChange } from './editorSlice';
import { saveFailed, saveStarted, saveSucceeded } from './saveSlice';
import { selectDocument } from './selectors';

/** The edits of this period share one write. */
const AUTOSAVE_DELAY_MS = 500;

/** Writes the open document if it has unsaved edits. After a failure the edits stay in memory. */
export function saveOpenDocument(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { repository }) => {
    if (!getState().save.hasUnsavedEdits) return;
    dispatch(saveStarted());
    try {
      const document = { ...selectDocument(getState()), updatedAt: new Date().toISOString() };
      dispatch(summaryUpdated(await repository.saveDocument(document)));
      dispatch(saveSucceeded());
    } catch (error) {
      dispatch(saveFailed(getStorageFailure(error)));
    }
  };
}

export function startAutosave(startListening: StartListening): void {
  startListening({
    matcher: isDocumentChange,
    async effect(_action, listener) {
      listener.unsubscribe();
      await listener.delay(AUTOSAVE_DELAY_MS);
      listener.subscribe();
      await listener.dispatch(saveOpenDocument());
    },
  });
}
