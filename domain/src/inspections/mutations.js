import { assertCanWorkOnTurn } from '../access/index.js';
import { createActivityEntry } from '../core/activity.js';
import {
  assertNewIds,
  CHECKLIST_ITEM_FIELDS,
  combineChanges,
  DomainError,
  getNextOrder,
  getRow,
  INSPECTION_KINDS,
  schema,
} from '../core/index.js';
import { createNotifications, listServiceManagerIds } from '../notifications/recipients.js';
import { createPunchItem } from '../punch/index.js';
import { changePhase } from '../turns/changePhase.js';
import { isTurnClosed } from '../turns/status.js';
import { getEditableDraft } from './drafts.js';
import { getMissingInput, listFailedResults, listResults } from './index.js';

function startInspection(turnState, { id, kind, results }, context) {
  const { turn, inspections, inspectionResults, punchItems } = turnState;
  assertCanWorkOnTurn(turn, context);
  assertNewIds(inspections, [{ id }]);
  // `Evidence.itemId` names a result or a punch item, so they share one id space.
  assertNewIds([...inspectionResults, ...punchItems], results);
  if (results.length === 0)
    throw new DomainError('inspection_empty', `Inspection ${id} has no items`);

  const advancesPhase = kind === 'final' && turn.phase !== 'inspection' && !isTurnClosed(turn);
  return combineChanges(
    {
      inspections: [
        {
          id,
          turnId: turn.id,
          kind,
          order: getNextOrder(inspections),
          state: 'draft',
          startedBy: context.actor.id,
          startedAt: context.occurredAt,
          finishedBy: null,
          finishedAt: null,
          deleted: false,
        },
      ],
      inspectionResults: results.map((fields) => ({
        turnId: turn.id,
        inspectionId: id,
        result: 'unset',
        note: '',
        carriedFromResultId: null,
        ...fields,
      })),
      activityEntries: [
        createActivityEntry('inspectionStarted', { inspectionId: id, kind }, context),
      ],
    },
    advancesPhase ? changePhase(turnState, 'inspection', context) : {},
  );
}

/** Starts a copy of a finished inspection in which only the failed items are open. */
function recheckInspection(turnState, { id, sourceInspectionId }, context) {
  const sourceInspection = getRow(turnState, 'inspections', sourceInspectionId);
  if (sourceInspection.state !== 'finished') {
    throw new DomainError(
      'inspection_incomplete',
      `Inspection ${sourceInspectionId} is not finished`,
    );
  }
  const results = listResults(turnState, sourceInspectionId).map((sourceResult, index) => {
    const { area, label, photoRequired, order, result, note } = sourceResult;
    const carriedFields =
      result === 'fail' ? {} : { result, note, carriedFromResultId: sourceResult.id };
    return { id: `${id}:${index}`, area, label, photoRequired, order, ...carriedFields };
  });
  return startInspection(turnState, { id, kind: sourceInspection.kind, results }, context);
}

function addReworkItems({ turn, punchItems }, failedResults) {
  const firstOrder = getNextOrder(punchItems);
  return {
    punchItems: failedResults.map(({ id, area, label, photoRequired }, index) =>
      createPunchItem({
        id: `${id}:rework`,
        turnId: turn.id,
        area,
        label,
        photoRequired,
        order: firstOrder + index,
        sourceResultId: id,
      }),
    ),
  };
}

function notifyOfLateFailures(turn, payload, context) {
  if (payload.failCount === 0) return {};
  const memberIds = listServiceManagerIds(context.workspaceState, turn);
  return {
    notifications: createNotifications(
      { type: 'lateInspectionFailed', turn, memberIds, payload },
      context,
    ),
  };
}

function finishInspection(turnState, { inspectionId }, context) {
  const inspection = getEditableDraft(turnState, inspectionId, context);
  const results = listResults(turnState, inspectionId);
  const incompleteCount = results.filter((result) => getMissingInput(turnState, result)).length;
  if (incompleteCount > 0) {
    throw new DomainError(
      'inspection_incomplete',
      `Inspection ${inspectionId} has ${incompleteCount} items without a result or a required photo`,
    );
  }

  const failedResults = listFailedResults(turnState, inspectionId);
  const payload = {
    inspectionId,
    kind: inspection.kind,
    itemCount: results.length,
    failCount: failedResults.length,
  };
  return combineChanges(
    {
      inspections: [
        {
          ...inspection,
          state: 'finished',
          finishedBy: context.actor.id,
          finishedAt: context.occurredAt,
        },
      ],
      activityEntries: [createActivityEntry('inspectionFinished', payload, context)],
    },
    isTurnClosed(turnState.turn)
      ? notifyOfLateFailures(turnState.turn, payload, context)
      : addReworkItems(turnState, failedResults),
  );
}

function discardInspection(turnState, { inspectionId }, context) {
  const inspection = getEditableDraft(turnState, inspectionId, context);
  return {
    inspections: [{ ...inspection, deleted: true }],
    activityEntries: [
      createActivityEntry('inspectionDiscarded', { inspectionId, kind: inspection.kind }, context),
    ],
  };
}

const inspectionArgs = { turnId: schema.id, inspectionId: schema.id };

export const inspectionMutations = {
  startInspection: {
    scope: 'turn',
    permission: 'workOnTurn',
    args: {
      id: schema.newId,
      turnId: schema.id,
      kind: schema.optional(schema.oneOf(INSPECTION_KINDS), 'final'),
      results: schema.array(schema.object({ id: schema.newId, ...CHECKLIST_ITEM_FIELDS })),
    },
    apply: startInspection,
  },
  recheckInspection: {
    scope: 'turn',
    permission: 'workOnTurn',
    args: { id: schema.newId, turnId: schema.id, sourceInspectionId: schema.id },
    apply: recheckInspection,
  },
  finishInspection: {
    scope: 'turn',
    permission: 'workOnTurn',
    args: inspectionArgs,
    apply: finishInspection,
  },
  discardInspection: {
    scope: 'turn',
    permission: 'workOnTurn',
    args: inspectionArgs,
    apply: discardInspection,
  },
};
