import { createSelector } from '@reduxjs/toolkit';

export const selectOutbox = (state) => state.replica.outbox;
export const selectPhotoUploads = (state) => state.replica.photoUploads;

/** @returns {import('../../services/database/photoUploadTable').PhotoUpload|undefined} Defined for a photo that is stored on this phone. */
export const selectPhotoUpload = (state, evidenceId) => state.replica.photoUploads.get(evidenceId);

// A photo counts separately only after its mutation has left the queue.
function createStatusCounter(status) {
  return createSelector(
    [selectOutbox, selectPhotoUploads],
    (outbox, photoUploads) =>
      [...outbox, ...photoUploads.values()].filter((change) => change.status === status).length,
  );
}

export const selectPendingCount = createStatusCounter('queued');
export const selectRejectedCount = createStatusCounter('rejected');
export const selectUnsentCount = (state) => selectPendingCount(state) + selectRejectedCount(state);
