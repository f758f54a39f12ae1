import { findRow } from '@keyturn/domain';
import { selectNow } from './clockSlice';
import { selectOutbox, selectPhotoUpload } from './outboxSelectors';
import { selectSession } from './sessionSlice';
import { selectIsOffline, selectUploadingEvidenceId } from './syncSlice';
import { selectTurnState } from './turnSelectors';

const INCOMPLETE_STATES_BY_SEVERITY = [
  'tooLarge',
  'rejected',
  'retrying',
  'uploading',
  'pending',
  'discarded',
];

function selectPhotoState(state, evidence) {
  const upload = selectPhotoUpload(state, evidence.id);
  if (evidence.uploadState === 'uploaded' || upload?.status === 'uploaded') return 'uploaded';
  if (evidence.uploadState === 'failed') return 'discarded';
  if (upload?.status === 'rejected')
    return upload.errorCode === 'payload_too_large' ? 'tooLarge' : 'rejected';
  if (selectUploadingEvidenceId(state) === evidence.id) return 'uploading';
  return upload?.errorCode && !selectIsOffline(state) ? 'retrying' : 'pending';
}

/**
 * Returns the most severe upload state of `photos`. A photo that is queued on another phone is `pending`.
 * @param {object} state
 * @param {{id: string, uploadState?: string}[]} photos Evidence rows of type `photo`.
 * @returns {'tooLarge'|'rejected'|'retrying'|'uploading'|'pending'|'discarded'|'uploaded'}
 */
export function selectUploadState(state, photos) {
  const photoStates = photos.map((evidence) => selectPhotoState(state, evidence));
  return INCOMPLETE_STATES_BY_SEVERITY.find((name) => photoStates.includes(name)) ?? 'uploaded';
}

/** Changes when a failed download is worth retrying: on a token refresh, a reconnect and a clock tick. */
export function selectDownloadRetryKey(state) {
  return [selectSession(state).accessToken, selectIsOffline(state), selectNow(state)].join();
}

function findTurnPhoto(turnState, evidenceId) {
  const evidence = turnState && findRow(turnState.evidence, evidenceId);
  if (!evidence) return null;
  const item = findRow([...turnState.punchItems, ...turnState.inspectionResults], evidence.itemId);
  return { ...evidence, itemLabel: item.label };
}

/** A photo has no evidence row when its mutation was rejected or its turn is no longer visible. */
function selectQueuedPhoto(state, evidenceId) {
  const upload = selectPhotoUpload(state, evidenceId);
  if (!upload) return null;
  const entry = selectOutbox(state).find(({ args }) => args.evidence?.id === evidenceId);
  return {
    id: evidenceId,
    itemLabel: upload.description.subject,
    note: entry?.args.evidence.note,
    createdBy: selectSession(state).member.id,
    createdAt: entry?.createdAt,
  };
}

/** Returns those of `evidenceIds` that still exist, each with the `itemLabel` of its punch item or result. */
export function selectViewerPhotos(state, turnId, evidenceIds) {
  const turnState = selectTurnState(state, turnId);
  return evidenceIds
    .map((id) => findTurnPhoto(turnState, id) ?? selectQueuedPhoto(state, id))
    .filter(Boolean);
}
