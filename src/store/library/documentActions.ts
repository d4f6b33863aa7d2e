import { randomUUID } from 'expo-crypto';
import type { LabelDocument } from '../../engine/document/schema';
import { requireReadableRecord } from '../../services/documents/documentStorage';
import { ensureEditsSaved, saveOpenDocument } from '../editor/autosave';
import { editsDiscarded, selectIsDocumentInUse } from '../editor/saveSlice';
import { messageShown } from '../messageSlice';
import { reportStorageError } from '../storageErrors';
import type { AppThunk } from '../store';
import { syncRequested } from '../sync/syncScheduler';
import { selectSyncLocation } from '../sync/syncSettingsSlice';
import { refreshRequested } from '../sync/syncSlice';
import { documentDeleted, selectSummaries, selectSummary, summaryUpdated } from './librarySlice';
import { loadLatestDocument, loadLibrary } from './loading';

/** Returns the first of "`baseName`", "`baseName` 2", … that no document has. */
export function createDistinctName(baseName: string): AppThunk<string> {
  return (_dispatch, getState) => {
    const usedNames = new Set(selectSummaries(getState())?.map((summary) => summary.name));
    let name = baseName;
    for (let suffixNumber = 2; usedNames.has(name); suffixNumber++) name = `${baseName} ${suffixNumber}`;
    return name;
  };
}

export function createCopyName(name: string): AppThunk<string> {
  return (dispatch, _getState, { i18n }) => dispatch(createDistinctName(i18n.t('library.copyName', { name })));
}

/** Syncs after `change`, or reports its failure. */
function changeLibrary(change: AppThunk<Promise<void>>): AppThunk<Promise<void>> {
  return async (dispatch) => {
    try {
      await dispatch(change);
      dispatch(syncRequested());
    } catch (error) {
      dispatch(reportStorageError(error));
    }
  };
}

/** Reads and writes in one operation, so that it cannot overwrite a version that sync stores meanwhile. */
function updateStoredDocument(documentId: string, changes: Partial<LabelDocument>): AppThunk<Promise<void>> {
  return changeLibrary(async (dispatch, _getState, { repository }) => {
    if (!(await dispatch(ensureEditsSaved()))) return;
    await repository.runExclusively(async (storage) => {
      const { document } = requireReadableRecord(documentId, await storage.readRecord(documentId));
      if (!document) return;
      const updatedAt = new Date().toISOString();
      dispatch(summaryUpdated(await storage.saveDocument({ ...document, ...changes, updatedAt })));
    });
  });
}

export function renameDocument(documentId: string, name: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { i18n }) => {
    await dispatch(updateStoredDocument(documentId, { name }));
    if (selectSummary(getState(), documentId)?.name !== name) return;
    // The card moves to the top, which can be out of view.
    dispatch(messageShown({ tone: 'success', text: i18n.t('library.renamed', { name }) }));
  };
}

/** Any save turns a conflict copy into an ordinary document. */
export function acknowledgeConflict(documentId: string): AppThunk<Promise<void>> {
  return updateStoredDocument(documentId, {});
}

/** The copy keeps `outputSerials`, because it would print the same serials again. */
export function duplicateDocument(documentId: string): AppThunk<Promise<void>> {
  return changeLibrary(async (dispatch, _getState, { repository, i18n }) => {
    const document = await dispatch(loadLatestDocument(documentId));
    if (!document) return;
    const createdAt = new Date().toISOString();
    const name = dispatch(createCopyName(document.name));
    const copy = { ...document, id: randomUUID(), name, createdAt, updatedAt: createdAt };
    await repository.copyAssets(documentId, copy.id);
    dispatch(summaryUpdated(await repository.saveDocument(copy)));
    dispatch(messageShown({ tone: 'success', text: i18n.t('library.duplicated', { name }) }));
  });
}

export function deleteDocument(documentId: string): AppThunk<Promise<void>> {
  return changeLibrary(async (dispatch, getState, { repository }) => {
    // In one operation, so that a queued save of this document cannot restore it.
    await repository.runExclusively(async (storage) => {
      await storage.deleteDocument(documentId);
      if (selectIsDocumentInUse(getState(), documentId)) dispatch(editsDiscarded());
      dispatch(documentDeleted(documentId));
    });
    // The freed space may be enough for a save that failed.
    await dispatch(saveOpenDocument());
  });
}

export function refreshLibrary(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectSyncLocation(getState())) dispatch(refreshRequested());
    await dispatch(saveOpenDocument());
    await dispatch(loadLibrary());
  };
}
