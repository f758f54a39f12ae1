import { createSlice } from '@reduxjs/toolkit';

const initialState = {
  // opening, signedIn or signedOut.
  status: 'opening',
  member: null,
  memberships: [],
  accessToken: null,
  // The error code that ended the last session, if the user did not end it.
  endReason: null,
  lastEmail: '',
};

const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionOpening(state) {
      state.status = 'opening';
    },
    sessionStarted: (_state, { payload }) => ({ ...initialState, ...payload, status: 'signedIn' }),
    sessionEnded: (state, { payload }) => ({
      ...state,
      status: 'signedOut',
      accessToken: null,
      endReason: payload.reason,
      lastEmail: payload.email,
    }),
  },
});

export const sessionReducer = sessionSlice.reducer;
export const { sessionOpening, sessionStarted, sessionEnded } = sessionSlice.actions;

export const selectSession = (state) => state.session;
export const selectIsSignedIn = (state) => state.session.status === 'signedIn';
