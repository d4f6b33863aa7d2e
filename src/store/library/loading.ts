import type { LabelDocument } from '../../engine/document/schema';
import type { StoredDocument } from '../editor/history';
import { selectUnsavedDocument } from '../editor/saveSlice';
import { messageShown } from '../messageSlice';
import { reportStorageError } from '../storageErrors';
import type { AppThunk } from '../store';
import { libraryLoaded, libraryLoadFailed, selectSummary } from './librarySlice';

export function loadLibrary(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { repository }) => {
    try {
      dispatch(libraryLoaded(await repository.listSummaries()));
    } catch {
      dispatch(libraryLoadFailed());
    }
  };
}

/** Returns null, with a message, for a document that is missing or cannot be read. */
export function loadStoredDocument(documentId: string): AppThunk<Promise<StoredDocument | null>> {
  return async (dispatch, getState, { repository, i18n }) => {
    try {
      const result = await repository.loadDocument(documentId);
      // Only a full read detects damaged data rows, or that a fault was transient.
      if (result.status !== selectSummary(getState(), documentId)?.status) void dispatch(loadLibrary());
      if (result.status === 'ok') return result;
      dispatch(messageShown({ tone: 'error', text: i18n.t(`library.openErrors.${result.status}`) }));
    } catch (error) {
      dispatch(reportStorageError(error));
    }
    return null;
  };
}

/** Like `loadStoredDocument`, but includes edits that could not be saved. */
export function loadLatestDocument(documentId: string): AppThunk<Promise<LabelDocument | null>> {
  return async (dispatch, getState) => {
    const unsavedDocument = selectUnsavedDocument(getState());
    if (unsavedDocument?.id === documentId) return { ...unsavedDocument, updatedAt: new Date().toISOString() };
    return (await dispatch(loadStoredDocument(documentId)))?.document ?? null;
  };
}
