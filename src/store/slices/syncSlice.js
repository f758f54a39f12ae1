import { createSlice } from '@reduxjs/toolkit';
import { sessionOpening } from './sessionSlice';

const initialState = { errorCode: null, uploadingEvidenceId: null };

const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncFinished(state, { payload: errorCode }) {
      state.errorCode = errorCode;
    },
    uploadingPhotoChanged(state, { payload: evidenceId }) {
      state.uploadingEvidenceId = evidenceId;
    },
  },
  extraReducers: (builder) => builder.addCase(sessionOpening, () => initialState),
});

export const syncReducer = syncSlice.reducer;
export const { syncFinished, uploadingPhotoChanged } = syncSlice.actions;

/** Whether the last sync cycle failed, for any reason other than a lapsed subscription. */
export const selectIsOffline = ({ sync }) =>
  sync.errorCode !== null && sync.errorCode !== 'subscription_lapsed';
export const selectUploadingEvidenceId = (state) => state.sync.uploadingEvidenceId;
