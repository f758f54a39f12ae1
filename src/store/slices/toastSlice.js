import { createSlice } from '@reduxjs/toolkit';
import { sessionOpening } from './sessionSlice';

const toastSlice = createSlice({
  name: 'toast',
  initialState: null,
  reducers: {
    // payload: {message, undoableId?}
    toastShown: (_state, { payload }) => payload,
    toastHidden: () => null,
  },
  extraReducers: (builder) => builder.addCase(sessionOpening, () => null),
});

export const toastReducer = toastSlice.reducer;
export const { toastShown, toastHidden } = toastSlice.actions;

/** A toast that offers Undo is visible only while its action can be undone. */
export function selectToast({ toast, replica }) {
  return toast?.undoableId && toast.undoableId !== replica.undoableId ? null : toast;
}
