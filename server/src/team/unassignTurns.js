import { randomUUID } from 'node:crypto';
import { updateTurn } from '@keyturn/domain';
import { runUnitOfWork } from '../sync/runUnitOfWork.js';

function unassignTurn(unitOfWork, turnId, { actor, now }) {
  const changes = updateTurn(
    unitOfWork.getTurnState(turnId),
    { fields: { techId: null } },
    { actor, turnId, occurredAt: now, receivedAt: now, workspaceState: unitOfWork.workspaceState },
  );
  const activityEntries = changes.activityEntries.map((entry) => ({ id: randomUUID(), ...entry }));
  unitOfWork.applyChanges(turnId, { ...changes, activityEntries });
}

/**
 * Clears the tech of the active turns that `member` can no longer work on, logged as edits by `actor`.
 * @param {object} services
 * @param {import('knex').Knex.Transaction} transaction Holds the workspace's lock.
 * @param {{member: object, actor: object}} change `member` is the changed row.
 */
export async function unassignTurns(services, transaction, { member, actor }) {
  const { workspaceId } = member;
  const retainedPropertyIds = member.active && member.role === 'Tech' ? member.propertyIds : [];
  const turnIds = await transaction('turns')
    .where({ workspaceId, techId: member.id, closedAt: null })
    .whereNotIn('propertyId', retainedPropertyIds)
    .pluck('id');
  if (turnIds.length === 0) return;

  const now = services.clock.getNow();
  await runUnitOfWork(
    { ...services, database: transaction },
    { workspaceId, turnIds },
    (unitOfWork) => {
      for (const turnId of turnIds) unassignTurn(unitOfWork, turnId, { actor, now });
    },
  );
}
