import { getBackoffDelay } from '../getBackoffDelay';

const POLL_INTERVAL_MS = 5000;
/** A cycle that pulls nothing for this long counts as offline, while its request keeps running. */
const SLOW_CYCLE_MS = 15_000;
const UNDO_TIMEOUT_MS = 4000;

function waitAtMost(promise, timeoutMs) {
  let timeout;
  const expiry = new Promise((resolve) => {
    timeout = setTimeout(resolve, timeoutMs);
  });
  return Promise.race([promise, expiry]).finally(() => clearTimeout(timeout));
}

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
  let isCycleSlow = false;
  let syncFailureCount = 0;
  let isUploading = false;
  let uploadFailureCount = 0;
  let nextUploadTime = 0;
  let pollTimeout;
  let slowCycleTimeout;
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

  function watchCycleProgress() {
    const { cursor } = engine.getState().confirmedState;
    slowCycleTimeout = setTimeout(() => {
      isCycleSlow = cursor === engine.getState().confirmedState.cursor;
      if (isCycleSlow) onResult('unreachable');
      else watchCycleProgress();
    }, SLOW_CYCLE_MS);
  }

  async function runCycle() {
    clearTimeout(pollTimeout);
    watchCycleProgress();
    const errorCode = await engine.runSyncCycle().then(
      () => null,
      (error) => error.code ?? 'unknown',
    );
    clearTimeout(slowCycleTimeout);
    isCycleSlow = false;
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

  function syncWithoutBackoff() {
    nextUploadTime = 0;
    return requestSync();
  }

  /** Replaces a slow cycle with a new one. Resolves when that one has ended or is slow too. */
  function syncNow() {
    if (isCycleSlow) engine.abortRequests();
    return waitAtMost(syncWithoutBackoff(), SLOW_CYCLE_MS);
  }

  async function endUndoTimeout(undoableId) {
    await engine.endUndoTimeout(undoableId);
    requestSync();
  }

  async function submitActions(actions, options) {
    const undoableId = await engine.submitActions(actions, options);
    clearTimeout(undoTimeout);
    if (undoableId) undoTimeout = setTimeout(() => endUndoTimeout(undoableId), UNDO_TIMEOUT_MS);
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
      syncWithoutBackoff();
    },

    stop() {
      isStopped = true;
      clearTimeout(pollTimeout);
      clearTimeout(slowCycleTimeout);
      clearTimeout(undoTimeout);
      return engine.close();
    },
  };
}
