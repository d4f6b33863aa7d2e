import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';
import type { DocumentSummary } from '../../services/documents/documentSummary';

interface LibraryState {
  status: 'loading' | 'loaded' | 'failed';
  /** The last edited first. */
  summaries: DocumentSummary[];
}

const initialState: LibraryState = { status: 'loading', summaries: [] };

/** An unreadable document has no known time, and sorts last. */
function getEditTimestamp(summary: DocumentSummary): number {
  return summary.status === 'ok' ? Date.parse(summary.updatedAt) : 0;
}

/** The id breaks a tie, so that a card keeps its position when only its badge or thumbnail changes. */
function compareSummaries(first: DocumentSummary, second: DocumentSummary): number {
  return getEditTimestamp(second) - getEditTimestamp(first) || (first.id < second.id ? -1 : 1);
}

export const librarySlice = createSlice({
  name: 'library',
  initialState,
  reducers: {
    libraryLoaded(state, action: PayloadAction<DocumentSummary[]>) {
      state.status = 'loaded';
      state.summaries = [...action.payload].sort(compareSummaries);
    },
    /** Runs on each autosave, so it neither sorts the library nor creates a draft of each summary. */
    summaryUpdated(state, { payload }: PayloadAction<DocumentSummary>) {
      const summaries = current(state).summaries.filter(({ id }) => id !== payload.id);
      const nextIndex = summaries.findIndex((summary) => compareSummaries(payload, summary) < 0);
      summaries.splice(nextIndex === -1 ? summaries.length : nextIndex, 0, payload);
      state.summaries = summaries;
    },
    documentDeleted(state, action: PayloadAction<string>) {
      state.summaries = state.summaries.filter(({ id }) => id !== action.payload);
    },
    libraryLoadFailed(state) {
      state.status = 'failed';
    },
  },
  selectors: {
    /** Null until the library has loaded. */
    selectSummaries: (state) => (state.status === 'loaded' ? state.summaries : null),
    selectSummary: (state, documentId: string) => state.summaries.find(({ id }) => id === documentId),
    selectHasLoadFailed: (state) => state.status === 'failed',
  },
});

export const { libraryLoaded, libraryLoadFailed, summaryUpdated, documentDeleted } = librarySlice.actions;
export const { selectSummaries, selectSummary, selectHasLoadFailed } = librarySlice.selectors;
