import { writeWorkspace } from '../database/writeWorkspace.js';
import { createUnitOfWork } from './createUnitOfWork.js';
import { loadState } from './loadState.js';
import { saveRows } from './saveRows.js';

/** Like `saveRows`, but also hands each new notification to `pushGateway`, in the same transaction. */
function saveAndNotify({ database, pushGateway }, state, writes) {
  const notificationWrites = writes.filter(
    ({ collection, operation }) => collection === 'notifications' && operation === 'insert',
  );
  if (notificationWrites.length === 0) return saveRows(database, state, writes);

  async function saveInTransaction(transaction) {
    const revision = await saveRows(transaction, state, writes);
    if (!revision) return null;
    for (const { row } of notificationWrites)
      await pushGateway.notify(row.memberId, row, transaction);
    return revision;
  }
  return database.isTransaction
    ? saveInTransaction(database)
    : database.transaction(saveInTransaction);
}

/** Returns the saved unit of work, or `null` when a concurrent write to the workspace came first. */
async function attemptUnitOfWork(services, request, collectChanges) {
  const state = await loadState(services, request);
  if (!state) return null;

  const unitOfWork = createUnitOfWork(state);
  collectChanges(unitOfWork);
  const writes = unitOfWork.listWrites();
  if (writes.length === 0) return unitOfWork;

  const revision = await saveAndNotify(services, state, writes);
  if (!revision) return null;
  for (const { row } of writes.filter(({ collection }) => collection === 'turns'))
    services.turnCache.storeTurn(unitOfWork.getTurnState(row.id), revision);
  return unitOfWork;
}

/**
 * Loads part of a workspace, lets `collectChanges` change it in memory and saves the changes
 * together. The first attempt needs no `begin` or `commit`, and locks the workspace only for its
 * write statement. After a concurrent write, a second attempt holds the lock throughout.
 * @param {object} services `services.database` can be a transaction that holds the workspace's lock.
 * @param {import('./loadState.js').StateRequest} request
 * @param {(unitOfWork: object) => void} collectChanges Runs once per attempt, so it must change
 *   nothing but `unitOfWork`.
 * @returns {Promise<object>} The unit of work that was saved.
 */
export async function runUnitOfWork(services, request, collectChanges) {
  const unitOfWork = await attemptUnitOfWork(services, request, collectChanges);
  if (unitOfWork) return unitOfWork;

  // Taking the lock increments the version, and so does the write. A version may have no rows.
  return writeWorkspace(services.database, request.workspaceId, async (database) => {
    const lockedUnitOfWork = await attemptUnitOfWork(
      { ...services, database },
      request,
      collectChanges,
    );
    if (lockedUnitOfWork) return lockedUnitOfWork;
    throw new Error(`A commit of workspace ${request.workspaceId} was deleted while it was read`);
  });
}
