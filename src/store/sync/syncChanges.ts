import { randomUUID } from 'expo-crypto';
import type { SyncChange, SyncContext } from '../../services/sync/syncContext';
import { documentMoved, documentReplaced } from '../editor/history';
import { selectIsDocumentInUse, selectUnsavedDocument } from '../editor/saveSlice';
import { documentDeleted, selectSummary, summaryUpdated } from '../library/librarySlice';
import { messageShown } from '../messageSlice';
import type { AppThunk } from '../store';

type ChangeOfKind<Kind extends SyncChange['kind']> = Extract<SyncChange, { kind: Kind }>;

/** Unsaved edits keep their old base revision, so that saving them creates a conflict copy. */
function showReceivedVersion({ document, summary }: ChangeOfKind<'received'>): AppThunk {
  return (dispatch, getState, { i18n }) => {
    if (!selectIsDocumentInUse(getState(), document.id) || selectUnsavedDocument(getState())) return;
    dispatch(documentReplaced({ document, revision: summary.revision }));
    dispatch(messageShown({ tone: 'info', text: i18n.t('sync.changes.received') }));
  };
}

function followConflictCopy({ originalId, document, summary }: ChangeOfKind<'movedToCopy'>): AppThunk {
  return (dispatch, getState, { i18n }) => {
    if (!selectIsDocumentInUse(getState(), originalId)) return;
    dispatch(documentMoved({ document, revision: summary.revision }));
    dispatch(messageShown({ tone: 'info', text: i18n.t('sync.changes.conflict', { name: document.name }) }));
  };
}

/** A deletion waits until its document closes, so the label that the user has just left would vanish unexplained. */
function applyDeletion(documentId: string): AppThunk {
  return (dispatch, getState, { i18n }) => {
    const lastDocument = getState().history.present;
    if (lastDocument?.id === documentId && selectSummary(getState(), documentId)) {
      dispatch(messageShown({ tone: 'info', text: i18n.t('sync.changes.deleted', { name: lastDocument.name }) }));
    }
    dispatch(documentDeleted(documentId));
  };
}

function applySyncChange(change: SyncChange): AppThunk {
  return (dispatch) => {
    if (change.kind === 'deleted') return dispatch(applyDeletion(change.id));
    dispatch(summaryUpdated(change.summary));
    if (change.kind === 'received') dispatch(showReceivedVersion(change));
    if (change.kind === 'movedToCopy') dispatch(followConflictCopy(change));
  };
}

/** Returns the context through which the sync services report their changes to the library and the open document. */
export function createSyncContext(): AppThunk<SyncContext> {
  return (dispatch, _getState, { repository, i18n }) => ({
    repository,
    createId: randomUUID,
    getConflictName: (name) => i18n.t('sync.conflictName', { name }),
    onChange: (change) => dispatch(applySyncChange(change)),
  });
}
