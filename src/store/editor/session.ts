import type { LabelDocument } from '../../engine/document/schema';
import { summaryUpdated } from '../library/librarySlice';
import { reportStorageError } from '../storageErrors';
import type { AppThunk } from '../store';
import { saveOpenDocument } from './autosave';
import { documentOpened } from './history';

/** Makes a stored document the open one. Returns whether it opened. */
export function openDocument(documentId: string): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { repository }) => {
    await dispatch(saveOpenDocument());
    const result = await repository.loadDocument(documentId);
    if (result.status === 'ok') dispatch(documentOpened(result));
    return result.status === 'ok';
  };
}

/** Stores a new document and opens it. Returns whether it opened. */
export function openNewDocument(document: LabelDocument): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { repository }) => {
    try {
      dispatch(summaryUpdated(await repository.saveDocument(document)));
    } catch (error) {
      dispatch(reportStorageError(error));
      return false;
    }
    return dispatch(openDocument(document.id));
  };
}

/** Runs when the Editor unmounts. */
export function closeDocument(): AppThunk<Promise<void>> {
  return saveOpenDocument();
}
