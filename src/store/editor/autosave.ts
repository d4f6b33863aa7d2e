import type { DocumentStorage } from '../../services/documents/documentStorage';
import { saveEdit } from '../../services/sync/saveEdit';
import { summaryUpdated } from '../library/librarySlice';
import { messageShown } from '../messageSlice';
import { getStorageFailure } from '../storageErrors';
import type { AppThunk, StartListening } from '../store';
import { createSyncContext } from '../sync/syncChanges';
import { isDocumentChange } from './editorSlice';
import { saveFailed, saveSucceeded, selectUnsavedDocument } from './saveSlice';

/** The edits of this period share one write. */
const AUTOSAVE_DELAY_MS = 500;
const RETRY_DELAY_MS = 10_000;

/** Reads the state only once it has exclusive access, because an earlier save or a sync pass changes the base. */
function writeUnsavedEdits(storage: DocumentStorage): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const unsavedDocument = selectUnsavedDocument(getState());
    if (!unsavedDocument) return;

    const { baseRevision, unsavedEditCount } = getState().save;
    const document = { ...unsavedDocument, updatedAt: new Date().toISOString() };
    const summary = await saveEdit(storage, document, baseRevision, dispatch(createSyncContext()));
    dispatch(summaryUpdated(summary));
    dispatch(saveSucceeded({ revision: summary.revision, editCount: unsavedEditCount }));
  };
}

/** Stores the unsaved edits, if there are any. After a failure they stay in memory, and `selectSaveFailure` is set. */
export function saveOpenDocument(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { repository }) => {
    if (!selectUnsavedDocument(getState())) return;
    try {
      await repository.runExclusively((storage) => dispatch(writeUnsavedEdits(storage)));
    } catch (error) {
      dispatch(saveFailed(getStorageFailure(error)));
    }
  };
}

/** Guards an action that would lose or bypass unsaved edits. Returns false, with a message, if they cannot be saved. */
export function ensureEditsSaved(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { i18n }) => {
    await dispatch(saveOpenDocument());
    const document = selectUnsavedDocument(getState());
    if (!document) return true;
    dispatch(messageShown({ tone: 'error', text: i18n.t('library.unsaved.blocked', { name: document.name }) }));
    return false;
  };
}

/** Saves after each edit, and retries a failed save. Returns the function that stops it. */
export function startAutosave(startListening: StartListening): () => void {
  let isSaveScheduled = false;
  const stopSaving = startListening({
    matcher: isDocumentChange,
    async effect(_action, { delay, dispatch }) {
      if (isSaveScheduled) return;
      isSaveScheduled = true;
      await delay(AUTOSAVE_DELAY_MS);
      isSaveScheduled = false;
      await dispatch(saveOpenDocument());
    },
  });
  const stopRetrying = startListening({
    actionCreator: saveFailed,
    async effect(_action, { cancelActiveListeners, delay, dispatch }) {
      cancelActiveListeners();
      await delay(RETRY_DELAY_MS);
      await dispatch(saveOpenDocument());
    },
  });

  return () => {
    stopSaving({ cancelActive: true });
    stopRetrying({ cancelActive: true });
  };
}
