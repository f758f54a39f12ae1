import { isTurnClosed } from '@keyturn/domain';
import { createSerialQueue } from '../createSerialQueue';
import { getTurnState } from '../sync/projection';
import { listSendableEntries } from '../sync/pushOutbox';

const REJECTION_CODES = ['payload_too_large', 'invalid_photo', 'not_found'];

function getErrorCode(error) {
  // A proxy's 413 has no API error code, and repeating the request cannot help either.
  return error.status === 413 ? 'payload_too_large' : (error.code ?? 'unknown');
}

/**
 * Returns the operations on the photo queue.
 * @param {{replica: object, api: object, photoFiles: object, onUploadingChange: (evidenceId: string|null) => void}} options
 */
export function createPhotoUploader({ replica, api, photoFiles, onUploadingChange }) {
  const enqueueTask = createSerialQueue();
  const failureCountsById = new Map();

  function listUploads(status) {
    return [...replica.getState().photoUploads.values()].filter(
      (upload) => upload.status === status,
    );
  }

  /** An upload that was discarded while its request ran stays discarded. */
  function setStatus(upload, status, errorCode = null) {
    return replica.commitUpdate(({ photoUploads }) =>
      photoUploads.has(upload.evidenceId)
        ? { upsertedUploads: [{ ...upload, status, errorCode }] }
        : null,
    );
  }

  /** Mutations go first. Among photos, the least-tried goes first, so a failing one blocks no other. */
  function findNextUpload() {
    if (listSendableEntries(replica.getState()).length > 0) return undefined;
    const getFailureCount = (upload) => failureCountsById.get(upload.evidenceId) ?? 0;
    return listUploads('queued').sort((a, b) => getFailureCount(a) - getFailureCount(b))[0];
  }

  async function uploadPhoto(upload, signal) {
    const { evidenceId, fileName } = upload;
    onUploadingChange(evidenceId);
    try {
      await api.uploadPhoto(evidenceId, await photoFiles.getUploadPart(fileName), signal);
      await setStatus(upload, 'uploaded');
    } catch (error) {
      const errorCode = getErrorCode(error);
      const isRejected = REJECTION_CODES.includes(errorCode);
      failureCountsById.set(evidenceId, (failureCountsById.get(evidenceId) ?? 0) + 1);
      await setStatus(upload, isRejected ? 'rejected' : 'queued', errorCode);
      if (!isRejected) throw error;
    } finally {
      onUploadingChange(null);
    }
  }

  async function deleteUploads(uploads) {
    if (uploads.length === 0) return;
    await replica.commitUpdate(() => ({ deletedUploads: uploads }));
    await Promise.all(uploads.map(({ fileName }) => photoFiles.deletePhoto(fileName)));
  }

  function listRejectedUploads(evidenceIds) {
    return listUploads('rejected').filter(({ evidenceId }) => evidenceIds.includes(evidenceId));
  }

  function isOfActiveTurn({ description }) {
    const turnState = getTurnState(replica.getState().projection, description.turnId);
    return Boolean(turnState) && !isTurnClosed(turnState.turn);
  }

  return {
    /** Uploads the queued photos one at a time, and rejects at the first transient failure. */
    uploadPhotos: (signal) =>
      enqueueTask(async () => {
        for (let upload = findNextUpload(); upload; upload = findNextUpload())
          await uploadPhoto(upload, signal);
      }),
    waitUntilIdle: () => enqueueTask(() => {}),
    retryPhotos: (evidenceIds) =>
      Promise.all(listRejectedUploads(evidenceIds).map((upload) => setStatus(upload, 'queued'))),
    discardPhotos: (evidenceIds) => deleteUploads(listRejectedUploads(evidenceIds)),
    /** An uploaded photo stays on the phone while its turn is active, so that reports build offline. */
    pruneUploadedPhotos: () =>
      deleteUploads(listUploads('uploaded').filter((upload) => !isOfActiveTurn(upload))),
  };
}
