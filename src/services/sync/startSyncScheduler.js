import { getBackoffDelay } from '../getBackoffDelay';

const POLL_INTERVAL_MS = 5000;
export const UNDO_TIMEOUT_MS = 4000;

/**
 * Runs `engine` after each action, on reconnect, on foreground and on an interval, with backoff
 * after failures. Returns the interface that screens use.
 * @param {object} engine
 * @param {(errorCode: string|null) => void} onResult Receives the outcome of each sync cycle.
 */
export function startSyncScheduler(engine, onResult) {
  let isStopped = false;
  let isForeground = true;
  let runningCycle = null;
  let nextCycle = null;
  let syncFailureCount = 0;
  let isUploading = false;
  let uploadFailureCount = 0;
  let nextUploadTime = 0;
  let pollTimeout;
  let undoTimeout;

  async function uploadPhotos() {
    if (isUploading || performance.now() < nextUploadTime) return;
    isUploading = true;
    try {
      await engine.uploadPhotos();
      uploadFailureCount = 0;
    } catch {
      // The engine has stored the error code on the upload.
      uploadFailureCount += 1;
      nextUploadTime = performance.now() + getBackoffDelay(uploadFailureCount);
    }
    isUploading = false;
  }

  async function runCycle() {
    clearTimeout(pollTimeout);
    const errorCode = await engine.runSyncCycle().then(
      () => null,
      (error) => error.code ?? 'unknown',
    );
    runningCycle = null;
    if (isStopped) return;

    onResult(errorCode);
    // A lapsed workspace still pulls, which is how it learns of the renewal.
    syncFailureCount = errorCode && errorCode !== 'subscription_lapsed' ? syncFailureCount + 1 : 0;
    if (!errorCode) uploadPhotos();
    if (isForeground)
      pollTimeout = setTimeout(
        requestSync,
        syncFailureCount > 0 ? getBackoffDelay(syncFailureCount) : POLL_INTERVAL_MS,
      );
  }

  /** Resolves after a cycle that started after this call. Concurrent calls share one cycle. Never rejects. */
  async function requestSync() {
    if (isStopped) return undefined;
    if (!runningCycle) {
      runningCycle = runCycle();
      return runningCycle;
    }
    nextCycle ??= runningCycle.then(() => {
      nextCycle = null;
      return requestSync();
    });
    return nextCycle;
  }

  function syncNow() {
    nextUploadTime = 0;
    return requestSync();
  }

  async function endUndoTimeout() {
    clearTimeout(undoTimeout);
    await engine.endUndoTimeout();
    requestSync();
  }

  async function submitActions(actions, options) {
    const undoableId = await engine.submitActions(actions, options);
    clearTimeout(undoTimeout);
    if (undoableId) undoTimeout = setTimeout(endUndoTimeout, UNDO_TIMEOUT_MS);
    requestSync();
    return undoableId;
  }

  requestSync();

  return {
    submitActions,
    syncNow,
    undoActions: engine.undoActions,
    loadTurn: engine.loadTurn,
    discardRejected: engine.discardRejected,
    discardPhotos: engine.discardPhotos,

    async retryRejected(ids) {
      await engine.retryRejected(ids);
      syncNow();
    },

    async retryPhotos(evidenceIds) {
      await engine.retryPhotos(evidenceIds);
      syncNow();
    },

    setForeground(isActive) {
      isForeground = isActive;
      if (isActive) syncNow();
      else endUndoTimeout();
    },

    setConnected(isConnected) {
      if (!isConnected) engine.abortRequests();
      syncNow();
    },

    stop() {
      isStopped = true;
      clearTimeout(pollTimeout);
      clearTimeout(undoTimeout);
      return engine.close();
    },
  };
}
