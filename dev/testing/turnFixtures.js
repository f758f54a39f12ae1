import { buildFinishedTurnMutations } from '@keyturn/domain/test/support/buildFinishedTurnMutations';
import { randomUUID } from 'node:crypto';
import { HOUR_MS, updateStallFlags, VENDOR_STATUSES } from '@keyturn/domain';
import {
  buildAssignmentArgs,
  getRelativeDate,
} from '@keyturn/domain/test/support/argumentBuilders';

// Each export changes the in-memory server of its first parameter, a result of `createTeam`.

function getRelativeInstant(hourCount) {
  return new Date(Date.now() + hourCount * HOUR_MS).toISOString();
}

/** Assigns the team's vendor to `turn` as the PM and steps it up to `status`, all `ageHours` ago. */
export function assignVendor(
  team,
  turn,
  { status = 'notContacted', ageHours = 0, ...overrides } = {},
) {
  const applyMutation = (type, args) =>
    team.server.applyMutation(
      team.manager,
      type,
      { turnId: turn.id, ...args },
      getRelativeInstant(-ageHours),
    );

  const assignment = applyMutation(
    'assignVendor',
    buildAssignmentArgs({ vendorId: team.vendor.id, ...overrides }),
  );
  VENDOR_STATUSES.slice(1, VENDOR_STATUSES.indexOf(status) + 1).forEach((toStatus, index) =>
    applyMutation('setVendorStatus', {
      assignmentId: assignment.id,
      fromStatus: VENDOR_STATUSES[index],
      toStatus,
    }),
  );
  return assignment;
}

/** Does for `turn` what the server's hourly job does, with the server's clock `hourCount` hours ahead. */
export function flagStalls({ server: { workspace } }, turn, hourCount = 0) {
  const changes = updateStallFlags(
    workspace.getTurnState(turn.id),
    workspace.getWorkspaceState(),
    getRelativeInstant(hourCount),
  );
  workspace.writeChanges(changes, turn.id);
}

/** Requests an extension of `turn` as the Tech. */
export function requestExtension({ server, tech }, turn, overrides) {
  const defaults = { proposedDate: getRelativeDate(8), reason: 'Waiting on parts' };
  return server.applyMutation(tech, 'requestExtension', {
    id: randomUUID(),
    turnId: turn.id,
    ...defaults,
    ...overrides,
  });
}

export function decideExtension({ server }, member, request, fields) {
  server.applyMutation(member, 'decideExtension', {
    turnId: request.turnId,
    requestId: request.id,
    ...fields,
  });
}

/** Adds a ready turn and returns its arguments. */
export function addFinishedTurn({ server, manager, property }, fields) {
  const mutations = buildFinishedTurnMutations({ propertyId: property.id, ...fields });
  for (const { type, args, createdAt } of mutations) {
    server.applyMutation(manager, type, args, createdAt);
  }
  return mutations[0].args;
}
