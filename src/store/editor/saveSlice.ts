import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { LabelDocument } from '../../engine/document/schema';
import type { StorageFailure } from '../storageErrors';
import type { RootState } from '../store';
import { isDocumentChange } from './editorSlice';
import { documentMoved, documentOpened, documentReplaced } from './history';
import { selectDocument } from './selectors';

/** How the document in memory relates to the stored one. */
interface SaveState {
  /** Whether a screen shows the document. A closed document still has unsaved edits after a failed save. */
  isOpen: boolean;
  /** The stored revision to which the unsaved edits apply. */
  baseRevision: number;
  /** Includes the edits of a save that is in progress. */
  unsavedEditCount: number;
  /** Why the last save failed, or null when it succeeded. */
  failure: StorageFailure | null;
}

const initialState: SaveState = { isOpen: false, baseRevision: 0, unsavedEditCount: 0, failure: null };

export const saveSlice = createSlice({
  name: 'save',
  initialState,
  reducers: {
    documentShown(state) {
      state.isOpen = true;
    },
    documentClosed(state) {
      state.isOpen = false;
    },
    saveSucceeded(state, { payload }: PayloadAction<{ revision: number; editCount: number }>) {
      state.baseRevision = payload.revision;
      state.unsavedEditCount -= payload.editCount;
      state.failure = null;
    },
    saveFailed(state, action: PayloadAction<StorageFailure>) {
      state.failure = action.payload;
    },
    editsDiscarded: () => initialState,
  },
  extraReducers(builder) {
    builder
      .addCase(documentOpened, () => ({ ...initialState, isOpen: true }))
      .addMatcher(isAnyOf(documentOpened, documentReplaced, documentMoved), (state, { payload }) => {
        state.baseRevision = payload.revision;
      })
      .addMatcher(isDocumentChange, (state) => {
        state.unsavedEditCount += 1;
      });
  },
  selectors: {
    selectIsDocumentOpen: (state) => state.isOpen,
    selectSaveFailure: (state) => state.failure,
  },
});

export const { documentShown, documentClosed, saveSucceeded, saveFailed, editsDiscarded } = saveSlice.actions;
export const { selectIsDocumentOpen, selectSaveFailure } = saveSlice.selectors;

/** Returns the document in memory if it has edits that are not stored yet. */
export function selectUnsavedDocument(state: RootState): LabelDocument | null {
  return state.save.unsavedEditCount > 0 ? selectDocument(state) : null;
}

/** Whether a screen shows the document, or it has unsaved edits. */
export function selectIsDocumentInUse(state: RootState, documentId: string): boolean {
  return state.history.present?.id === documentId && (state.save.isOpen || state.save.unsavedEditCount > 0);
}
