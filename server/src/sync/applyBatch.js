import { DomainError, findRow, getMutationTurnId, runMutation } from '@keyturn/domain';
import { assertActiveMember } from '../auth/authenticateRequest.js';
import { describeError } from '../http/ApiError.js';
import { idSchema } from '../http/schemas.js';
import { listOccurrenceTimes } from './listOccurrenceTimes.js';
import { runUnitOfWork } from './runUnitOfWork.js';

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
export async function applyBatch(services, { member, sentAt, receivedAt }, mutations) {
  const turnIds = mutations.map(getMutationTurnId);
  const occurrenceTimes = listOccurrenceTimes(mutations, { sentAt, receivedAt });
  const request = {
    workspaceId: member.workspaceId,
    turnIds: [...new Set(turnIds)].filter((turnId) => idSchema.safeParse(turnId).success),
    mutationIds: mutations.map(({ id }) => id),
    editorId: turnIds.includes(null) ? member.id : null,
  };

  const { getResult } = await runUnitOfWork(services, request, (unitOfWork) => {
    const actor = findRow(unitOfWork.workspaceState.members, member.id);
    assertActiveMember(actor);
    for (const [index, mutation] of mutations.entries()) {
      if (unitOfWork.getResult(mutation.id)) continue;
      const origin = { actor, occurredAt: occurrenceTimes[index], receivedAt };
      const result = applyMutation(services.logger, unitOfWork, mutation, origin);
      unitOfWork.addResult({ ...result, memberId: actor.id });
    }
  });
  return mutations.map(({ id }) => describeResult(getResult(id), member));
}

/** Stores and returns `rejection`, unless a concurrent request has stored a result for its id. */
export async function storeRejection(services, member, rejection) {
  const request = { workspaceId: member.workspaceId, mutationIds: [rejection.id] };
  const { getResult } = await runUnitOfWork(services, request, (unitOfWork) => {
    if (!unitOfWork.getResult(rejection.id))
      unitOfWork.addResult({ ...rejection, memberId: member.id });
  });
  return describeResult(getResult(rejection.id), member);
}
