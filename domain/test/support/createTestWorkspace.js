import {
  createWorkspaceState,
  DomainError,
  findRow,
  getMutationTurnId,
  isTurnClosed,
  mergeTurnChanges,
  mergeWorkspaceChanges,
  runMutation,
} from '../../src/index.js';
import { buildChecklistItem, buildPropertyArgs, buildVendorArgs } from './argumentBuilders.js';

export const NOW = '2027-03-01T15:00:00.000Z';
export const EARLIER = '2027-03-01T14:00:00.000Z';
export const LATER = '2027-03-01T16:00:00.000Z';

const MEMBERS = [
  { id: 'pm', role: 'PM', name: 'Priya Shah' },
  { id: 'sm', role: 'SM', name: 'Marcus Bell' },
  { id: 'rm', role: 'RM', name: 'Grace Kim', propertyIds: ['cedar'] },
  { id: 'tech', role: 'Tech', name: 'Luis Ortega', propertyIds: ['cedar'] },
  { id: 'otherTech', role: 'Tech', name: 'Dana Whitfield', propertyIds: ['cedar'] },
  { id: 'vendor', role: 'Vendor', name: 'Sam Reyes', vendorId: 'painter' },
].map((fields) => ({
  workspaceId: 'workspace',
  email: `${fields.id}@example.com`,
  propertyIds: [],
  vendorId: null,
  active: true,
  ...fields,
}));

export const TURN_ARGS = {
  id: 'turn',
  propertyId: 'cedar',
  unit: '204',
  moveOutDate: '2027-02-28',
  readyDate: '2027-03-07',
  techId: 'tech',
  punchItems: [
    buildChecklistItem({ id: 'plainItem' }),
    buildChecklistItem({
      id: 'photoItem',
      label: 'Check for leaks',
      photoRequired: true,
      order: 1,
    }),
  ],
};

/** Returns the `DomainError` that `operation` throws, or `null` when it succeeds. */
export function catchDomainError(operation) {
  try {
    operation();
    return null;
  } catch (error) {
    if (error instanceof DomainError) return error;
    throw error;
  }
}

/**
 * Returns an in-memory workspace with `MEMBERS`, the properties `cedar` and `maple`, the vendors
 * `painter` and `cleaner`, and the turn `TURN_ARGS`.
 */
export function createTestWorkspace() {
  const turnStates = {};
  let mutationCount = 0;

  const workspace = {
    workspaceState: { ...createWorkspaceState(), members: MEMBERS },
    getTurnState: (turnId = 'turn') => turnStates[turnId],
    getTurn: (turnId) => workspace.getTurnState(turnId).turn,
    getRow: (collection, id) =>
      findRow(workspace.workspaceState[collection] ?? turnStates.turn[collection], id),
    hasActiveTurns: (propertyId) =>
      Object.values(turnStates).some(
        ({ turn }) => turn.propertyId === propertyId && !isTurnClosed(turn),
      ),

    applyChanges(changes, turnId) {
      workspace.workspaceState = mergeWorkspaceChanges(workspace.workspaceState, changes);
      if (turnId) turnStates[turnId] = mergeTurnChanges(turnStates[turnId], changes);
      return changes;
    },

    updateMember: (id, fields) =>
      workspace.applyChanges({ members: [{ ...workspace.getRow('members', id), ...fields }] }),

    /** Applies a mutation and returns its changes. `args.turnId` defaults to the id of `TURN_ARGS`. */
    applyMutation(memberId, type, args = {}, occurredAt = NOW) {
      mutationCount += 1;
      const mutation = { id: `mutation${mutationCount}`, type, args: { turnId: 'turn', ...args } };
      const actor = workspace.getRow('members', memberId);
      const changes = runMutation(mutation, workspace, { actor, occurredAt });
      return workspace.applyChanges(changes, getMutationTurnId(mutation));
    },

    /** Like `applyMutation`, but returns the code of the rejection, or `null`. */
    getRejectionCode: (...parameters) =>
      catchDomainError(() => workspace.applyMutation(...parameters))?.code ?? null,

    /** Completes both punch items and steps the turn to the phase `inspection`. */
    finishPunchWork() {
      const evidence = { id: 'firstPhoto', type: 'photo' };
      workspace.applyMutation('tech', 'completePunchItem', { itemId: 'plainItem', reopenCount: 0 });
      workspace.applyMutation('tech', 'completePunchItem', {
        itemId: 'photoItem',
        reopenCount: 0,
        evidence,
      });
      workspace.applyMutation('sm', 'setTurnPhase', { fromPhase: 'inProgress', toPhase: 'punch' });
      workspace.applyMutation('sm', 'setTurnPhase', { fromPhase: 'punch', toPhase: 'inspection' });
    },

    markReady: () =>
      workspace.applyMutation('sm', 'setTurnPhase', { fromPhase: 'inspection', toPhase: 'ready' }),
  };

  workspace.applyMutation('pm', 'createProperty', buildPropertyArgs({ id: 'cedar' }));
  workspace.applyMutation(
    'pm',
    'createProperty',
    buildPropertyArgs({ id: 'maple', name: 'Maple Ridge' }),
  );
  workspace.applyMutation('pm', 'createVendor', buildVendorArgs({ id: 'painter' }));
  workspace.applyMutation(
    'pm',
    'createVendor',
    buildVendorArgs({ id: 'cleaner', name: 'Spotless' }),
  );
  workspace.applyMutation('pm', 'createTurn', TURN_ARGS);
  return workspace;
}

export function listRecipients({ notifications }) {
  return notifications.map(({ memberId }) => memberId);
}
