import { createActivityEntry } from '../core/activity.js';
import { applyFieldEdits } from '../core/fieldEdits.js';
import {
  assertNewIds,
  CHECKLIST_ITEM_FIELDS,
  DomainError,
  findRow,
  getRow,
  schema,
} from '../core/index.js';
import { createNotifications } from '../notifications/recipients.js';
import { getActiveProperty } from '../properties/index.js';
import { createPunchItem } from '../punch/index.js';
import { assertDateOrder, listAssignableTechs, TURN_FIELDS } from './fields.js';
import { assertTurnActive } from './status.js';

function isAssignable(workspaceState, { techId, propertyId }) {
  if (techId === null) return true;
  return listAssignableTechs(workspaceState, propertyId).includes(
    getRow(workspaceState, 'members', techId),
  );
}

function notifyTech(turn, context) {
  return createNotifications(
    {
      type: 'turnAssigned',
      turn,
      memberIds: [turn.techId],
      payload: { readyDate: turn.readyDate },
    },
    context,
  );
}

function createTurn(_turnState, { punchItems, ...fields }, context) {
  const { workspaceState, actor, occurredAt } = context;
  const property = getActiveProperty(workspaceState, fields.propertyId);
  assertDateOrder(fields);
  assertNewIds([], punchItems);

  const turn = {
    ...fields,
    // Rejecting the turn because its tech lost access meanwhile would also reject all work on it.
    techId: isAssignable(workspaceState, fields) ? fields.techId : null,
    workspaceId: property.workspaceId,
    originalReadyDate: fields.readyDate,
    phase: 'notStarted',
    previousTechId: null,
    earlierTechIds: [],
    techAssignedAt: null,
    lastActivePhase: null,
    closedAt: null,
    readyAt: null,
    outcome: null,
    createdBy: actor.id,
    updatedAt: occurredAt,
  };
  const payload = {
    moveOutDate: turn.moveOutDate,
    readyDate: turn.readyDate,
    itemCount: punchItems.length,
  };
  return {
    turns: [turn],
    punchItems: punchItems.map((item) => createPunchItem({ ...item, turnId: turn.id })),
    activityEntries: [createActivityEntry('turnCreated', payload, context)],
    notifications: notifyTech(turn, context),
  };
}

/** Returns the fields that let `canWorkOnTurn` accept work recorded before this reassignment. */
function getReassignmentFields(turn, occurredAt) {
  if (!turn.techAssignedAt) return { previousTechId: turn.techId, techAssignedAt: occurredAt };
  return {
    previousTechId: turn.techId,
    earlierTechIds: [...new Set([...turn.earlierTechIds, turn.previousTechId])],
    techAssignedAt: occurredAt,
  };
}

/** Vendors receive `dateChanged` entries, so the other fields are logged separately. */
function logTurnEdits({ readyDate, ...otherFields }, reason, context) {
  const entries = [];
  if (readyDate) {
    entries.push(
      createActivityEntry(
        'dateChanged',
        { fromDate: readyDate.from, toDate: readyDate.to, reason },
        context,
      ),
    );
  }
  if (Object.keys(otherFields).length > 0) {
    const techName = findRow(context.workspaceState.members, otherFields.techId?.to)?.name ?? null;
    entries.push(
      createActivityEntry('turnEdited', { changedFields: otherFields, techName }, context),
    );
  }
  return entries;
}

export function updateTurn({ turn }, { fields, reason }, context) {
  assertTurnActive(turn);
  const { row: editedTurn, changedFields } = applyFieldEdits(turn, fields, context);
  assertDateOrder(editedTurn);
  if (changedFields.readyDate) schema.note(reason, 'reason');
  if (changedFields.techId && !isAssignable(context.workspaceState, editedTurn)) {
    throw new DomainError(
      'tech_not_assignable',
      `Member ${editedTurn.techId} is not a Tech of property ${turn.propertyId}`,
      { field: 'techId' },
    );
  }

  // A reassignment takes effect when the server receives it: no tech can know of it earlier.
  const reassignedAt = context.receivedAt ?? context.occurredAt;
  const reassignmentFields = changedFields.techId ? getReassignmentFields(turn, reassignedAt) : {};
  return {
    turns: [{ ...editedTurn, ...reassignmentFields, updatedAt: context.occurredAt }],
    activityEntries: logTurnEdits(changedFields, reason, context),
    notifications: changedFields.techId ? notifyTech(editedTurn, context) : [],
  };
}

function addComment(_turnState, { text }, context) {
  return { activityEntries: [createActivityEntry('commentAdded', { text }, context)] };
}

export const turnMutations = {
  createTurn: {
    scope: 'newTurn',
    permission: 'editTurn',
    args: {
      id: schema.newId,
      propertyId: schema.id,
      ...TURN_FIELDS,
      punchItems: schema.array(schema.object({ id: schema.newId, ...CHECKLIST_ITEM_FIELDS })),
    },
    apply: createTurn,
  },
  updateTurn: {
    scope: 'turn',
    permission: 'editTurn',
    args: { turnId: schema.id, fields: schema.partial(TURN_FIELDS), reason: schema.optionalNote },
    apply: updateTurn,
  },
  addComment: {
    scope: 'turn',
    permission: 'addComment',
    args: { turnId: schema.id, text: schema.note },
    apply: addComment,
  },
};
