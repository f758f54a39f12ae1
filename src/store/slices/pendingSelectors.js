import { groupBy } from '@keyturn/domain';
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
  const changesByTurnId = groupBy(changes, ({ description }) => description.turnId);
  return [...changesByTurnId].map(([turnId, turnChanges]) => ({
    turnId,
    unit: turnChanges[0].description.unit,
    propertyName: turnChanges[0].description.propertyName,
    rejected: turnChanges.filter(({ status }) => status === 'rejected'),
    queued: turnChanges.filter(({ status }) => status === 'queued'),
  }));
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
