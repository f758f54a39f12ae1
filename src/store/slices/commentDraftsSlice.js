import { createSlice } from '@reduxjs/toolkit';
import { sessionOpening } from './sessionSlice';

// Unsent comments by turn id, so that a draft survives a visit to another tab or screen.
const commentDraftsSlice = createSlice({
  name: 'commentDrafts',
  initialState: {},
  reducers: {
    commentDraftChanged(state, { payload: { turnId, text } }) {
      state[turnId] = text;
    },
  },
  extraReducers: (builder) => builder.addCase(sessionOpening, () => ({})),
});

export const commentDraftsReducer = commentDraftsSlice.reducer;
export const { commentDraftChanged } = commentDraftsSlice.actions;

export const selectCommentDraft = (state, turnId) => state.commentDrafts[turnId] ?? '';
