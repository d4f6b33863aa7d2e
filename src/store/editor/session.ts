import type { LabelDocument } from '../../engine/document/schema';
import { summaryUpdated } from '../library/librarySlice';
import { loadStoredDocument } from '../library/loading';
import { reportStorageError } from '../storageErrors';
import type { AppThunk } from '../store';
import { ensureEditsSaved, saveOpenDocument } from './autosave';
import { documentOpened } from './history';
import {
  documentClosed,
  documentShown,
  editsDiscarded,
  selectIsDocumentInUse,
  selectIsDocumentOpen,
  selectUnsavedDocument,
} from './saveSlice';
import { selectDocument } from './selectors';

/** Makes a stored document the open one. Returns false, with a message, if it did not open. */
export function openDocument(documentId: string): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    if (selectUnsavedDocument(getState())?.id === documentId) {
      dispatch(documentShown());
      return true;
    }
    if (!(await dispatch(ensureEditsSaved()))) return false;

    const storedDocument = await dispatch(loadStoredDocument(documentId));
    if (storedDocument) dispatch(documentOpened(storedDocument));
    return storedDocument !== null;
  };
}

/** Stores a new document and opens it. Returns false, with a message, if it did not open. */
export function openNewDocument(document: LabelDocument): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { repository }) => {
    if (!(await dispatch(ensureEditsSaved()))) return false;
    try {
      dispatch(summaryUpdated(await repository.saveDocument(document)));
    } catch (error) {
      dispatch(reportStorageError(error));
      return false;
    }
    return dispatch(openDocument(document.id));
  };
}

/** Saves the open document, and deletes the images that only its undo steps referenced. */
export function closeDocument(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { repository }) => {
    if (!selectIsDocumentOpen(getState())) return;
    const { id } = selectDocument(getState());
    dispatch(documentClosed());
    await dispatch(saveOpenDocument());
    if (selectIsDocumentInUse(getState(), id)) return;
    // A failure only costs space until the document next closes.
    await repository.removeUnreferencedAssets(id).catch(() => undefined);
  };
}

/** Waits for a save that is in progress, which may still store the edits. */
export function discardUnsavedEdits(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { repository }) => {
    await repository.runExclusively(() => dispatch(editsDiscarded()));
  };
}
