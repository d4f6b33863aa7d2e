import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface Message {
  tone: 'success' | 'info' | 'error';
  /** Already translated. */
  text: string;
}

/** The transient message that the snackbar shows. */
export const messageSlice = createSlice({
  name: 'message',
  initialState: null as Message | null,
  reducers: {
    messageShown: (_state, action: PayloadAction<Message>) => action.payload,
    messageDismissed: () => null,
  },
});

export const { messageShown, messageDismissed } = messageSlice.actions;
