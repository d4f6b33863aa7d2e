import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { StorageFailure } from '../storageErrors';
import { isDocumentChange } from './editorSlice';
import { documentOpened } from './history';

interface SaveState {
  hasUnsavedEdits: boolean;
  /** Why the last save failed, or null when it succeeded. */
  failure: StorageFailure | null;
}

const initialState: SaveState = { hasUnsavedEdits: false, failure: null };

export const saveSlice = createSlice({
  name: 'save',
  initialState,
  reducers: {
    saveStarted(state) {
      state.hasUnsavedEdits = false;
    },
    saveSucceeded(state) {
      state.failure = null;
    },
    saveFailed: (_state, action: PayloadAction<StorageFailure>) => ({ hasUnsavedEdits: true, failure: action.payload }),
  },
  extraReducers(builder) {
    builder
      .addCase(documentOpened, () => initialState)
      .addMatcher(isDocumentChange, (state) => {
        state.hasUnsavedEdits = true;
      });
  },
  selectors: { selectSaveFailure: (state) => state.failure },
});

export const { saveStarted, saveSucceeded, saveFailed } = saveSlice.actions;
export const { selectSaveFailure } = saveSlice.selectors;
