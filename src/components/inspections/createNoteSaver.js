const IDLE_DELAY_MS = 700;
const MAX_DELAY_MS = 3000;

/**
 * Batches keystrokes: a note is saved once typing pauses, and at an interval while it does not.
 * @param {(resultId: string, note: string) => Promise<boolean>} saveNote Resolves to whether it succeeded.
 */
export function createNoteSaver(saveNote) {
  const editsByResultId = new Map();
  let idleTimeout;
  let maxDelayTimeout = null;

  async function saveEdit([resultId, edit]) {
    edit.runningSave ??= saveNote(resultId, edit.note);
    const isSaved = await edit.runningSave;
    edit.runningSave = null;
    if (isSaved && editsByResultId.get(resultId) === edit) editsByResultId.delete(resultId);
    return isSaved;
  }

  /** Saves now, and resolves to whether every note is saved. A note that fails is kept for the next call. */
  async function flushNotes() {
    clearTimeout(idleTimeout);
    clearTimeout(maxDelayTimeout);
    maxDelayTimeout = null;
    const outcomes = await Promise.all([...editsByResultId].map(saveEdit));
    return outcomes.every(Boolean);
  }

  function queueNote(resultId, note) {
    editsByResultId.set(resultId, { note, runningSave: null });
    clearTimeout(idleTimeout);
    idleTimeout = setTimeout(flushNotes, IDLE_DELAY_MS);
    maxDelayTimeout ??= setTimeout(flushNotes, MAX_DELAY_MS);
  }

  return {
    queueNote,
    flushNotes,
    getUnsavedNote: (resultId) => editsByResultId.get(resultId)?.note,
  };
}
