import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { getDocumentStock } from '../../catalog/stocks';
import type { LabelElement } from '../../engine/document/elementSchema';
import type { LabelDocument, Stock } from '../../engine/document/schema';
import type { RootState } from '../store';

/** The document that was opened last. It stays in the store while the Editor animates away. */
export const selectDocument: (state: RootState) => LabelDocument = createSelector(
  [(state: RootState) => state.history.present, (state: RootState) => state.editor.outputSerials],
  (document, outputSerials) => {
    if (!document) throw new Error('selectDocument was called before any documentOpened action');
    return { ...document, outputSerials };
  },
  { memoize: lruMemoize },
);

export const selectStock: (state: RootState) => Stock = createSelector([selectDocument], getDocumentStock);

export function selectSelectedElement(state: RootState): LabelElement | undefined {
  return selectDocument(state).elements.find((element) => element.id === state.editor.selectedElementId);
}

export function selectIsLabelBlank(state: RootState): boolean {
  return selectDocument(state).elements.every((element) => element.hidden);
}

export function selectCanUndo(state: RootState): boolean {
  return state.history.past.length > 0;
}

export function selectCanRedo(state: RootState): boolean {
  return state.history.future.length > 0;
}
