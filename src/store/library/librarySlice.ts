import { createEntityAdapter, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { DocumentSummary } from '../../services/documents/documentSummary';

type LoadStatus = 'loading' | 'loaded' | 'failed';

/** An unreadable document has no known time, and sorts last. */
function getEditTimestamp(summary: DocumentSummary): number {
  return summary.status === 'ok' ? Date.parse(summary.updatedAt) : 0;
}

const summaryAdapter = createEntityAdapter<DocumentSummary>({
  sortComparer: (first, second) => getEditTimestamp(second) - getEditTimestamp(first),
});
const { selectAll } = summaryAdapter.getSelectors();

export const librarySlice = createSlice({
  name: 'library',
  initialState: summaryAdapter.getInitialState<{ status: LoadStatus }>({ status: 'loading' }),
  reducers: {
    libraryLoaded(state, action: PayloadAction<DocumentSummary[]>) {
      state.status = 'loaded';
      summaryAdapter.setAll(state, action.payload);
    },
    libraryLoadFailed(state) {
      state.status = 'failed';
    },
    summaryUpdated: summaryAdapter.setOne,
    documentDeleted: summaryAdapter.removeOne,
  },
  selectors: {
    /** The last edited first. Null until the library has loaded. */
    selectSummaries: (state) => (state.status === 'loaded' ? selectAll(state) : null),
    selectSummary: (state, documentId: string): DocumentSummary | undefined => state.entities[documentId],
    selectHasLoadFailed: (state) => state.status === 'failed',
  },
});

export const { libraryLoaded, libraryLoadFailed, summaryUpdated, documentDeleted } = librarySlice.actions;
export const { selectSummaries, selectSummary, selectHasLoadFailed } = librarySlice.selectors;
