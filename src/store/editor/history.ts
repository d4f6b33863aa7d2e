import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import undoable, { newHistory, type StateWithHistory } from 'redux-undo';
import type { LabelDocument } from '../../engine/document/schema';

const MAX_UNDO_STEP_COUNT = 100;

type DocumentHistory = StateWithHistory<LabelDocument | null>;

export interface StoredDocument {
  document: LabelDocument;
  revision: number;
}

export const documentOpened = createAction<StoredDocument>('history/documentOpened');
/** Sync stored a newer version of the open document. Its undo steps go, because they would revert that version. */
export const documentReplaced = createAction<StoredDocument>('history/documentReplaced');
/** The open document lost a sync conflict and continues, with its edits and undo steps, as this conflict copy. */
export const documentMoved = createAction<StoredDocument>('history/documentMoved');
export const documentEdited = createAction<{ document: LabelDocument; interactionId?: number }>(
  'history/documentEdited',
);
export const editUndone = createAction('history/editUndone');
export const editRedone = createAction('history/editRedone');

function reduceDocument(document: LabelDocument | null = null, action: UnknownAction): LabelDocument | null {
  return documentEdited.match(action) ? action.payload.document : document;
}

const reduceUndoableDocument = undoable(reduceDocument, {
  // The limit counts the present state too.
  limit: MAX_UNDO_STEP_COUNT + 1,
  undoType: editUndone.type,
  redoType: editRedone.type,
  groupBy: (action) => (documentEdited.match(action) ? action.payload.interactionId : null),
});

function applyIdentity(history: DocumentHistory, { id, name }: LabelDocument): DocumentHistory {
  const updateStep = (step: LabelDocument | null): LabelDocument | null => step && { ...step, id, name };
  return newHistory(history.past.map(updateStep), updateStep(history.present), history.future.map(updateStep));
}

/** The open document and its undo steps. Consecutive edits with the same `interactionId` are one step. */
export function historyReducer(history: DocumentHistory | undefined, action: UnknownAction): DocumentHistory {
  if (documentOpened.match(action) || documentReplaced.match(action))
    return newHistory([], action.payload.document, []);
  if (history && documentMoved.match(action)) return applyIdentity(history, action.payload.document);
  return reduceUndoableDocument(history, action);
}
