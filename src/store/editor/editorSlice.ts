import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { SerialRange } from '../../engine/document/dataSourceSchema';
import { mergeSerialRanges } from '../../engine/merge/serialRanges';
import { documentEdited, documentMoved, documentOpened, documentReplaced, editRedone, editUndone } from './history';

/** The state of the open document that undo does not change. */
interface EditorState {
  selectedElementId: string | null;
  recordIndex: number;
  /** Used positions at the start of the first sheet. */
  skipCount: number;
  /** Identical labels per record. `fill` follows the number of free cells on the first sheet. */
  copyCount: number | 'fill';
  outputSerials: SerialRange[];
}

const initialState: EditorState = {
  selectedElementId: null,
  recordIndex: 0,
  skipCount: 0,
  copyCount: 1,
  outputSerials: [],
};

export const editorSlice = createSlice({
  name: 'editor',
  initialState,
  reducers: {
    elementSelected(state, action: PayloadAction<string | null>) {
      state.selectedElementId = action.payload;
    },
    recordSelected(state, action: PayloadAction<number>) {
      state.recordIndex = action.payload;
    },
    skipCountChanged(state, action: PayloadAction<number>) {
      state.skipCount = action.payload;
    },
    copyCountChanged(state, action: PayloadAction<EditorState['copyCount']>) {
      state.copyCount = action.payload;
    },
    outputSerialsChanged(state, action: PayloadAction<SerialRange[]>) {
      state.outputSerials = action.payload;
    },
  },
  extraReducers(builder) {
    builder.addCase(documentOpened, (_state, { payload }) => ({
      ...initialState,
      outputSerials: payload.document.outputSerials,
    }));
    builder.addMatcher(isAnyOf(documentReplaced, documentMoved), (state, { payload }) => {
      state.outputSerials = mergeSerialRanges(state.outputSerials, payload.document.outputSerials);
    });
  },
});

export const { elementSelected, recordSelected, skipCountChanged, copyCountChanged, outputSerialsChanged } =
  editorSlice.actions;

/** Matches every action after which the open document needs saving. */
export const isDocumentChange = isAnyOf(documentEdited, editUndone, editRedone, outputSerialsChanged);
