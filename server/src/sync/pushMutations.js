import { DomainError, LIMITS } from '@keyturn/domain';
import { ApiError } from '../http/ApiError.js';
import { applyBatch, createRejection, reportDefect, storeRejection } from './applyBatch.js';
import { mutationSchema } from './schemas.js';

const UNIQUE_VIOLATION = '23505';
/** The SQLSTATE classes of invalid data and violated constraints, which no retry resolves. */
const PERMANENT_ERROR_PATTERN = /^2[23]\w{3}$/;

function rejectMalformedMutation(input, [issue]) {
  const id = typeof input?.id === 'string' ? input.id : null;
  const field = issue.path.join('.');
  const code = field === 'type' ? 'unknown_mutation' : 'invalid_mutation';
  return createRejection(
    id,
    new DomainError(code, `The mutation has an invalid ${field || 'format'}`, { field }),
  );
}

function getRejectionReason({ logger }, mutation, databaseError) {
  return databaseError.code === UNIQUE_VIOLATION
    ? new DomainError('duplicate_id', `Mutation ${mutation.id} creates a row whose id is in use`)
    : reportDefect(logger, mutation, databaseError);
}

/**
 * Only PostgreSQL detects some invalid rows, such as one with an id that another turn uses. The
 * batch is then halved until the mutation at fault is alone.
 */
async function applyIsolatingConflicts(services, origin, mutations) {
  if (mutations.length === 0) return [];
  try {
    return await applyBatch(services, origin, mutations);
  } catch (error) {
    if (!PERMANENT_ERROR_PATTERN.test(error.code)) throw error;
    if (mutations.length === 1) {
      const [mutation] = mutations;
      const rejection = createRejection(mutation.id, getRejectionReason(services, mutation, error));
      return [await storeRejection(services, origin.member, rejection)];
    }
  }

  const middleIndex = Math.ceil(mutations.length / 2);
  return [
    ...(await applyIsolatingConflicts(services, origin, mutations.slice(0, middleIndex))),
    ...(await applyIsolatingConflicts(services, origin, mutations.slice(middleIndex))),
  ];
}

/** Applies a phone's queued mutations in order, and returns one result for each. */
export async function pushMutations(services, member, { sentAt, mutations }) {
  const limit = LIMITS.pushMutationCount;
  if (mutations.length > limit) {
    throw new ApiError(
      'payload_too_large',
      `A push holds at most ${limit} mutations, found ${mutations.length}`,
      { limit },
    );
  }

  const origin = { member, sentAt, receivedAt: services.clock.getNow() };
  const parseResults = mutations.map((input) => mutationSchema.safeParse(input));
  const wellFormedMutations = parseResults.filter(({ success }) => success).map(({ data }) => data);
  const results = await applyIsolatingConflicts(services, origin, wellFormedMutations);

  return parseResults.map(({ error }, index) =>
    error ? rejectMalformedMutation(mutations[index], error.issues) : results.shift(),
  );
}
