import { DomainError, findRow, getMutationTurnId, runMutation } from '@keyturn/domain';
import { assertActiveMember } from '../auth/authenticateRequest.js';
import { writeWorkspace } from '../database/writeWorkspace.js';
import { describeError } from '../http/ApiError.js';
import { idSchema } from '../http/schemas.js';
import { beginUnitOfWork } from './beginUnitOfWork.js';
import { listOccurrenceTimes } from './listOccurrenceTimes.js';
import { loadStoredResults, storeResults } from './mutationResults.js';

export function createRejection(id, error) {
  return { id, status: 'rejected', error: describeError(error) };
}

/** Returns the rejection reason for a mutation that fails on a defect rather than on a rule. */
export function reportDefect(logger, { id, type }, error) {
  logger.error({ err: error, mutationId: id, mutationType: type }, 'Mutation failed');
  return new DomainError('internal_error', `The server failed to apply mutation ${id}`);
}

/** Domain functions are pure, so any error would recur on each retry and block the phone's queue. */
function applyMutation(logger, unitOfWork, mutation, origin) {
  try {
    const changes = runMutation(mutation, unitOfWork, origin);
    unitOfWork.applyChanges(getMutationTurnId(mutation), changes);
    return { id: mutation.id, status: 'applied' };
  } catch (error) {
    const reason = error instanceof DomainError ? error : reportDefect(logger, mutation, error);
    return createRejection(mutation.id, reason);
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
export function applyBatch(services, { member, sentAt, receivedAt }, mutations) {
  const { database, logger } = services;
  const { workspaceId } = member;
  const turnIds = mutations.map(getMutationTurnId);
  const occurrenceTimes = listOccurrenceTimes(mutations, { sentAt, receivedAt });

  return writeWorkspace(database, workspaceId, async (transaction, version) => {
    const resultsById = await loadStoredResults(
      transaction,
      workspaceId,
      mutations.map(({ id }) => id),
    );
    const unitOfWork = await beginUnitOfWork(services, transaction, {
      workspaceId,
      version,
      turnIds: [...new Set(turnIds)].filter((turnId) => idSchema.safeParse(turnId).success),
      editorId: turnIds.includes(null) ? member.id : null,
    });
    const actor = findRow(unitOfWork.workspaceState.members, member.id);
    assertActiveMember(actor);

    const newResults = [];
    for (const [index, mutation] of mutations.entries()) {
      if (resultsById.has(mutation.id)) continue;
      const origin = { actor, occurredAt: occurrenceTimes[index], receivedAt };
      const result = applyMutation(logger, unitOfWork, mutation, origin);
      resultsById.set(mutation.id, { ...result, memberId: actor.id });
      newResults.push(result);
    }

    await storeResults(transaction, actor, newResults);
    await unitOfWork.saveChanges();
    return mutations.map(({ id }) => describeResult(resultsById.get(id), actor));
  });
}

/** Stores and returns `rejection`, unless a concurrent request has stored a result for its id. */
export function storeRejection({ database }, member, rejection) {
  return writeWorkspace(database, member.workspaceId, async (transaction) => {
    const resultsById = await loadStoredResults(transaction, member.workspaceId, [rejection.id]);
    if (resultsById.has(rejection.id)) return describeResult(resultsById.get(rejection.id), member);
    await storeResults(transaction, member, [rejection]);
    return rejection;
  });
}
