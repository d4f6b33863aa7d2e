import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import undoable, { newHistory, type StateWithHistory } from 'redux-undo';
import type { LabelDocument } from '../../engine/document/schema';

const MAX_UNDO_STEP_COUNT = 100;

type DocumentHistory = StateWithHistory<LabelDocument | null>;

export const documentOpened = createAction<{ document: LabelDocument; revision: number }>('history/documentOpened');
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

/** The open document and its undo steps. Consecutive edits with the same `interactionId` are one step. */
export function historyReducer(history: DocumentHistory | undefined, action: UnknownAction): DocumentHistory {
  return documentOpened.match(action)
    ? newHistory([], action.payload.document, [])
    : reduceUndoableDocument(history, action);
}
