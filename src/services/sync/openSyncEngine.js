import { createSyncApi } from '../api/createSyncApi';
import { createSerialQueue } from '../createSerialQueue';
import { openMemberDatabase } from '../database/openMemberDatabase';
import { createPhotoUploader } from '../photos/createPhotoUploader';
import { createOutbox } from './createOutbox';
import { openReplica } from './openReplica';
import { pullChanges, pullTurn } from './pullChanges';
import { pushOutbox } from './pushOutbox';

/**
 * Opens one member's local data. The engine has no timers: `startSyncScheduler` decides when it
 * uses the network.
 * @param {object} options
 * @param {object} options.member
 * @param {object} options.databaseDriver
 * @param {object} options.photoFiles
 * @param {(config: object) => Promise<object>} options.sendRequest Sends a request as `member`.
 * @param {{getNow: () => string}} options.clock
 * @param {() => string} options.createId
 * @param {(state: import('./openReplica').ReplicaState) => void} [options.onChange]
 * @param {(evidenceId: string|null) => void} [options.onUploadingChange]
 */
export async function openSyncEngine({
  member,
  databaseDriver,
  photoFiles,
  sendRequest,
  clock,
  createId,
  onChange = () => {},
  onUploadingChange = () => {},
}) {
  const database = await openMemberDatabase(databaseDriver, member.id);
  const replica = await openReplica({ database, member, onChange });
  const api = createSyncApi(sendRequest);
  const uploader = createPhotoUploader({ replica, api, photoFiles, onUploadingChange });
  const enqueueTask = createSerialQueue();
  let abortController = new AbortController();
  await uploader.pruneUploadedPhotos();

  async function runCycle() {
    const { signal } = abortController;
    try {
      await pushOutbox({ replica, api, clock }, signal);
    } finally {
      await pullChanges({ replica, api }, signal);
    }
  }

  return {
    ...createOutbox({ replica, photoFiles, clock, createId }),
    getState: replica.getState,
    retryPhotos: uploader.retryPhotos,
    discardPhotos: uploader.discardPhotos,

    /** Pushes, then pulls even after a failed push. Cycles run one at a time. */
    runSyncCycle: () => enqueueTask(runCycle),
    loadTurn: (turnId) =>
      enqueueTask(() => pullTurn({ replica, api }, turnId, abortController.signal)),
    uploadPhotos: () => uploader.uploadPhotos(abortController.signal),

    /** Fails the running requests, which would otherwise hang on a network that is gone. */
    abortRequests() {
      abortController.abort();
      abortController = new AbortController();
    },

    async close() {
      abortController.abort();
      await Promise.all([enqueueTask(() => {}), uploader.waitUntilIdle()]);
      await replica.close();
    },
  };
}
