import { createSelector } from '@reduxjs/toolkit';
import { selectOutbox, selectPhotoUploads } from './outboxSelectors';

/**
 * @typedef {object} PendingChange An outbox entry, or a photo whose mutation the server has accepted.
 * @property {string} id The id of the entry, or the evidence id of the photo.
 * @property {'mutation'|'photo'} kind A `mutation` also has the fields of its `OutboxEntry`.
 * @property {'queued'|'rejected'} status
 * @property {import('../../services/sync/describeChanges').ChangeDescription} description
 */

function listPendingChanges(outbox, photoUploads) {
  return [
    ...outbox.map((entry) => ({ ...entry, kind: 'mutation' })),
    ...[...photoUploads.values()].map((upload) => ({
      ...upload,
      id: upload.evidenceId,
      kind: 'photo',
    })),
  ].filter(({ status }) => status === 'queued' || status === 'rejected');
}

function groupByTurn(changes) {
  const groupsByTurnId = new Map();
  for (const change of changes) {
    const { turnId, unit, propertyName } = change.description;
    if (!groupsByTurnId.has(turnId))
      groupsByTurnId.set(turnId, { turnId, unit, propertyName, rejected: [], queued: [] });
    groupsByTurnId.get(turnId)[change.status].push(change);
  }
  return [...groupsByTurnId.values()];
}

/**
 * Unsent changes by turn, starting with the turn that has the most rejections. Changes to
 * properties, templates and vendors form the group whose `turnId` is `null`.
 * @returns {{turnId: string|null, unit: string|null, propertyName: string|null, rejected: PendingChange[], queued: PendingChange[]}[]}
 */
export const selectPendingGroups = createSelector(
  [selectOutbox, selectPhotoUploads],
  (outbox, photoUploads) =>
    groupByTurn(listPendingChanges(outbox, photoUploads)).sort(
      (a, b) => b.rejected.length - a.rejected.length,
    ),
);
