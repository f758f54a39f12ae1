import { createSlice } from '@reduxjs/toolkit';

const initialState = {
  // opening, signedIn or signedOut.
  status: 'opening',
  member: null,
  memberships: [],
  accessToken: null,
  // The unsent changes that this phone holds for the user's other workspaces.
  unsentCountsByMemberId: {},
  // The code of what ended the last session, unless the user signed out.
  endReason: null,
  lastEmail: '',
  // Set when a removal moved the user to another of their workspaces.
  removedWorkspaceName: null,
  // The token of an invite link that no screen has shown yet.
  inviteToken: null,
};

const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionOpening(state) {
      state.status = 'opening';
      state.removedWorkspaceName = null;
    },
    sessionStarted: (state, { payload }) => ({
      ...state,
      ...payload,
      status: 'signedIn',
      endReason: null,
    }),
    sessionUpdated: (state, { payload }) => ({ ...state, ...payload }),
    sessionEnded: (state, { payload }) => ({
      ...state,
      status: 'signedOut',
      accessToken: null,
      endReason: payload.reason,
      lastEmail: payload.email,
    }),
    removalNoticeChanged(state, { payload: workspaceName }) {
      state.removedWorkspaceName = workspaceName;
    },
    inviteTokenChanged(state, { payload: inviteToken }) {
      state.inviteToken = inviteToken;
    },
  },
});

export const sessionReducer = sessionSlice.reducer;
export const {
  sessionOpening,
  sessionStarted,
  sessionUpdated,
  sessionEnded,
  removalNoticeChanged,
  inviteTokenChanged,
} = sessionSlice.actions;

export const selectSession = (state) => state.session;
export const selectIsSignedIn = (state) => state.session.status === 'signedIn';

/** The name of the open workspace, which is known before the first pull. */
export const selectWorkspaceName = ({ session }) =>
  session.memberships.find(({ memberId }) => memberId === session.member.id)?.workspaceName;
