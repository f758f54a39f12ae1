import { assertPermission, canSeeTurn } from './access/index.js';
import { DomainError, schema } from './core/index.js';
import { extensionMutations } from './extensions/mutations.js';
import { importMutations } from './imports/mutations.js';
import { inspectionMutations } from './inspections/mutations.js';
import { inspectionResultMutations } from './inspections/resultMutations.js';
import { notificationMutations } from './notifications/mutations.js';
import { propertyMutations } from './properties/mutations.js';
import { punchMutations } from './punch/mutations.js';
import { turnMutations } from './turns/mutations.js';
import { phaseMutations } from './turns/phaseMutations.js';
import { assignmentMutations } from './vendors/assignmentMutations.js';
import { vendorDirectoryMutations } from './vendors/directoryMutations.js';

/**
 * A definition has the `permission` that the actor's role needs, the parsers of its `args`, and
 * `apply(state, args, context)`, which returns the changed rows. `scope` selects `state`: the
 * workspace state, the state of the turn `args.turnId`, or none for the new turn `args.id`.
 */
const DEFINITIONS_BY_TYPE = new Map(
  Object.entries({
    ...propertyMutations,
    ...vendorDirectoryMutations,
    ...notificationMutations,
    ...turnMutations,
    ...importMutations,
    ...phaseMutations,
    ...punchMutations,
    ...assignmentMutations,
    ...extensionMutations,
    ...inspectionMutations,
    ...inspectionResultMutations,
  }),
);

export const MUTATION_TYPES = [...DEFINITIONS_BY_TYPE.keys()];

/** Returns the id of the turn that `mutation` changes, or `null`. Accepts unvalidated input. */
export function getMutationTurnId({ type, args }) {
  const scope = DEFINITIONS_BY_TYPE.get(type)?.scope;
  const turnId = { turn: args?.turnId, newTurn: args?.id }[scope];
  return typeof turnId === 'string' ? turnId : null;
}

function selectState(scope, turnId, reader, actor) {
  if (scope === 'workspace') return reader.workspaceState;
  const turnState = reader.getTurnState(turnId);
  if (scope === 'newTurn') {
    if (turnState) throw new DomainError('duplicate_id', `Id ${turnId} is already in use`);
    return undefined;
  }
  if (!turnState || !canSeeTurn(actor, turnState)) {
    throw new DomainError(
      'turn_not_found',
      `No turn with id ${turnId} is visible to member ${actor.id}`,
    );
  }
  return turnState;
}

/**
 * Validates a mutation and returns the rows that it changes. Throws `DomainError` to reject it.
 * @param {{id: string, type: string, args: unknown}} mutation
 * @param {object} reader Read access to the current state.
 * @param {import('./core/state.js').WorkspaceState} reader.workspaceState
 * @param {(turnId: string) => import('./core/state.js').TurnState|undefined} reader.getTurnState
 * @param {(propertyId: string) => boolean} reader.hasActiveTurns
 * @param {object} origin
 * @param {object} origin.actor The acting Member row.
 * @param {string} origin.occurredAt In the format of `Date.prototype.toISOString`.
 * @param {string|null} [origin.receivedAt] Server time; `null` on the phone.
 * @returns {import('./core/state.js').Changes}
 */
export function runMutation(mutation, reader, { actor, occurredAt, receivedAt = null }) {
  const definition = DEFINITIONS_BY_TYPE.get(mutation.type);
  if (!definition)
    throw new DomainError('unknown_mutation', `Mutation ${mutation.id} has an unknown type`);
  assertPermission(actor, definition.permission);

  const args = schema.object(definition.args)(mutation.args, 'args');
  const turnId = getMutationTurnId(mutation);
  const { workspaceState, hasActiveTurns } = reader;
  const context = {
    actor,
    occurredAt,
    receivedAt,
    mutationId: mutation.id,
    turnId,
    workspaceState,
    hasActiveTurns,
  };
  const changes = definition.apply(
    selectState(definition.scope, turnId, reader, actor),
    args,
    context,
  );

  if (!changes.activityEntries) return changes;
  const activityEntries = changes.activityEntries.map((entry, index) => ({
    id: `${mutation.id}:${index}`,
    ...entry,
  }));
  return { ...changes, activityEntries };
}

/**
 * Converts a mutation's creation time from the device's clock to the server's.
 * @param {{createdAt: string, sentAt: string, receivedAt: string}} instants `createdAt` and
 *   `sentAt` are device time; `receivedAt` is server time.
 */
export function getOccurredAt({ createdAt, sentAt, receivedAt }) {
  const queuedMs = Math.max(0, Date.parse(sentAt) - Date.parse(createdAt));
  return new Date(Math.max(0, Date.parse(receivedAt) - queuedMs)).toISOString();
}
