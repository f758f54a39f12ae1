import { DomainError, LIMITS } from '@keyturn/domain';
import { ApiError } from '../http/ApiError.js';
import { applyBatch, createRejection } from './applyBatch.js';
import { mutationSchema } from './schemas.js';

const UNIQUE_VIOLATION = '23505';

function rejectMalformedMutation(input, [issue]) {
  const id = typeof input?.id === 'string' ? input.id : null;
  const field = issue.path.join('.');
  const code = field === 'type' ? 'unknown_mutation' : 'invalid_mutation';
  return createRejection(
    id,
    new DomainError(code, `The mutation has an invalid ${field || 'format'}`, { field }),
  );
}

/** Only PostgreSQL detects an id that another turn uses. The batch is then halved to isolate it. */
async function applyIsolatingConflicts(services, origin, mutations) {
  if (mutations.length === 0) return [];
  try {
    return await applyBatch(services, origin, mutations);
  } catch (error) {
    if (error.code !== UNIQUE_VIOLATION) throw error;
  }

  if (mutations.length === 1) {
    const [{ id }] = mutations;
    return [
      createRejection(
        id,
        new DomainError('duplicate_id', `Mutation ${id} creates a row whose id is in use`),
      ),
    ];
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
