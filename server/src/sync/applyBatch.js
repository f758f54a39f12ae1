import {
  DomainError,
  findRow,
  getMutationTurnId,
  getOccurredAt,
  runMutation,
} from '@keyturn/domain';
import { assertActiveMember } from '../auth/authenticateRequest.js';
import { writeWorkspace } from '../database/writeWorkspace.js';
import { describeError } from '../http/ApiError.js';
import { idSchema } from '../http/schemas.js';
import { beginUnitOfWork } from './beginUnitOfWork.js';
import { loadStoredResults, storeResults } from './mutationResults.js';

export function createRejection(id, error) {
  return { id, status: 'rejected', error: describeError(error) };
}

function applyMutation(unitOfWork, mutation, { actor, sentAt, receivedAt }) {
  try {
    const occurredAt = getOccurredAt({ createdAt: mutation.createdAt, sentAt, receivedAt });
    const changes = runMutation(mutation, unitOfWork, { actor, occurredAt, receivedAt });
    unitOfWork.applyChanges(getMutationTurnId(mutation), changes);
    return { id: mutation.id, status: 'applied' };
  } catch (error) {
    if (error instanceof DomainError) return createRejection(mutation.id, error);
    throw error;
  }
}

/** A result is revealed only to the member whose mutation produced it. */
function describeResult({ id, memberId, status, error }, actor) {
  if (memberId !== actor.id)
    return createRejection(id, new DomainError('duplicate_id', `Id ${id} is already in use`));
  return error ? { id, status, error } : { id, status };
}

/**
 * Applies well-formed mutations in one transaction, each at most once, and returns their results.
 * @param {object} services
 * @param {{member: object, sentAt: string, receivedAt: string}} origin
 * @param {object[]} mutations
 */
export function applyBatch({ database, pushGateway }, { member, sentAt, receivedAt }, mutations) {
  const { workspaceId } = member;
  const turnIds = mutations.map(getMutationTurnId);

  return writeWorkspace(database, workspaceId, async (transaction, version) => {
    const resultsById = await loadStoredResults(
      transaction,
      workspaceId,
      mutations.map(({ id }) => id),
    );
    const unitOfWork = await beginUnitOfWork(transaction, {
      workspaceId,
      version,
      turnIds: [...new Set(turnIds)].filter((turnId) => idSchema.safeParse(turnId).success),
      editorId: turnIds.includes(null) ? member.id : null,
    });
    const actor = findRow(unitOfWork.workspaceState.members, member.id);
    assertActiveMember(actor);

    const newResults = [];
    for (const mutation of mutations) {
      if (resultsById.has(mutation.id)) continue;
      const result = applyMutation(unitOfWork, mutation, { actor, sentAt, receivedAt });
      resultsById.set(mutation.id, { ...result, memberId: actor.id });
      newResults.push(result);
    }

    await storeResults(transaction, actor, newResults);
    await unitOfWork.save(pushGateway);
    return mutations.map(({ id }) => describeResult(resultsById.get(id), actor));
  });
}
