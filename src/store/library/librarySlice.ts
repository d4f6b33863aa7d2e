import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { DocumentSummary } from '../../services/documents/documentSummary';

interface LibraryState {
  /** Null until the library has loaded. */
  summaries: DocumentSummary[] | null;
}

const initialState: LibraryState = { summaries: null };

export const librarySlice = createSlice({
  name: 'library',
  initialState,
  reducers: {
    libraryLoaded(state, action: PayloadAction<DocumentSummary[]>) {
      state.summaries = action.payload;
    },
    summaryUpdated(state, { payload }: PayloadAction<DocumentSummary>) {
      state.summaries = [payload, ...(state.summaries ?? []).filter(({ id }) => id !== payload.id)];
    },
  },
  selectors: { selectSummaries: (state) => state.summaries },
});

export const { libraryLoaded, summaryUpdated } = librarySlice.actions;
export const { selectSummaries } = librarySlice.selectors;
