import { createWorkspaceState } from '@keyturn/domain';
import { createAction } from '@reduxjs/toolkit';
import { sessionEnded } from './sessionSlice';

/** @type {import('../../services/sync/openReplica').ReplicaState} */
const initialState = {
  confirmedState: {
    cursor: null,
    workspaceState: createWorkspaceState(),
    turnStatesById: new Map(),
  },
  projection: {
    workspaceState: createWorkspaceState(),
    confirmedTurnStates: new Map(),
    pendingTurnStates: new Map(),
  },
  outbox: [],
  photoUploads: new Map(),
  undoableId: null,
};

export const replicaChanged = createAction('replica/changed');

/** A plain reducer: `createSlice` would traverse and freeze every synced row. */
export function replicaReducer(state = initialState, action) {
  if (replicaChanged.match(action)) return action.payload;
  return sessionEnded.match(action) ? initialState : state;
}

/** Whether the phone holds the result of at least one pull. */
export const selectHasSynced = (state) => state.replica.confirmedState.cursor !== null;
