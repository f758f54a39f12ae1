import { assertCanWorkOnTurn } from '../access/index.js';
import { createActivityEntry } from '../core/activity.js';
import {
  assertBelowItemLimit,
  assertNewIds,
  CHECKLIST_ITEM_FIELDS,
  combineChanges,
  DomainError,
  excludeDeleted,
  getNextOrder,
  getRow,
  schema,
} from '../core/index.js';
import { changePhase } from '../turns/changePhase.js';
import { assertTurnActive, isTurnClosed } from '../turns/status.js';
import { createEvidence, EVIDENCE_FIELDS } from './evidence.js';
import { createPunchItem } from './index.js';

function logItemEvent(type, item, evidence, context) {
  const payload = {
    itemId: item.id,
    label: item.label,
    ...(evidence && {
      evidenceId: evidence.id,
      reasonCode: evidence.reasonCode,
      note: evidence.note,
    }),
  };
  return createActivityEntry(type, payload, context);
}

function addEvidence(turnState, args, context) {
  assertCanWorkOnTurn(turnState.turn, context);
  const item = getRow(turnState, 'punchItems', args.itemId);
  const evidence = createEvidence(turnState, item.id, args.evidence, context);
  return {
    evidence: [evidence],
    activityEntries: [logItemEvent('evidence', item, evidence, context)],
  };
}

/** Records that the only copy of a photo was deleted before its upload. The evidence and its note stay. */
function markUploadFailed(turnState, { evidenceId }, { actor }) {
  const evidence = getRow(turnState, 'evidence', evidenceId);
  if (evidence.createdBy !== actor.id)
    throw new DomainError('forbidden', `Member ${actor.id} did not create evidence ${evidenceId}`);
  if (evidence.uploadState !== 'local') return {};
  return { evidence: [{ ...evidence, uploadState: 'failed' }] };
}

function completePunchItem(turnState, args, context) {
  const { turn } = turnState;
  assertCanWorkOnTurn(turn, context);
  const item = getRow(turnState, 'punchItems', args.itemId);
  if (item.photoRequired && !args.evidence) {
    throw new DomainError(
      'evidence_required',
      `Punch item ${item.id} requires a photo or a reason`,
    );
  }

  // A completion that was superseded while offline changes no item, but its evidence is stored.
  const isSuperseded =
    item.done || item.deleted || item.reopenCount !== args.reopenCount || isTurnClosed(turn);
  if (isSuperseded) return args.evidence ? addEvidence(turnState, args, context) : {};

  const evidence = args.evidence && createEvidence(turnState, item.id, args.evidence, context);
  return combineChanges(
    {
      punchItems: [
        {
          ...item,
          done: true,
          doneBy: context.actor.id,
          doneAt: context.occurredAt,
          evidenceId: evidence?.id ?? item.evidenceId,
        },
      ],
      evidence: evidence ? [evidence] : [],
      activityEntries: [logItemEvent('punchDone', item, evidence, context)],
    },
    turn.phase === 'notStarted' ? changePhase(turnState, 'inProgress', context) : {},
  );
}

function reopenPunchItem(turnState, { itemId }, context) {
  const isTurnReady = turnState.turn.phase === 'ready';
  if (!isTurnReady) assertTurnActive(turnState.turn);
  const item = getRow(turnState, 'punchItems', itemId);
  if (!item.done || item.deleted) return {};
  return combineChanges(
    {
      punchItems: [
        { ...item, done: false, doneBy: null, doneAt: null, reopenCount: item.reopenCount + 1 },
      ],
      activityEntries: [logItemEvent('punchReopened', item, null, context)],
    },
    isTurnReady ? changePhase(turnState, 'punch', context) : {},
  );
}

function addPunchItem(turnState, args, context) {
  const { turn, punchItems, inspectionResults } = turnState;
  assertCanWorkOnTurn(turn, context);
  assertTurnActive(turn);
  // Evidence names its punch item or inspection result by id alone.
  assertNewIds([...punchItems, ...inspectionResults], [args]);
  assertBelowItemLimit(excludeDeleted(punchItems));
  const item = createPunchItem({ ...args, order: getNextOrder(punchItems) });
  return { punchItems: [item], activityEntries: [logItemEvent('punchAdded', item, null, context)] };
}

function removePunchItem(turnState, { itemId }, context) {
  const item = getRow(turnState, 'punchItems', itemId);
  if (item.deleted) return {};
  assertTurnActive(turnState.turn);
  return {
    punchItems: [{ ...item, deleted: true }],
    activityEntries: [logItemEvent('punchRemoved', item, null, context)],
  };
}

const { area, label, photoRequired } = CHECKLIST_ITEM_FIELDS;
const itemArgs = { turnId: schema.id, itemId: schema.id };

export const punchMutations = {
  completePunchItem: {
    scope: 'turn',
    permission: 'workOnTurn',
    args: {
      ...itemArgs,
      reopenCount: schema.integer(0, 1_000_000),
      evidence: schema.optional(schema.object(EVIDENCE_FIELDS)),
    },
    apply: completePunchItem,
  },
  addEvidence: {
    scope: 'turn',
    permission: 'workOnTurn',
    args: { ...itemArgs, evidence: schema.object(EVIDENCE_FIELDS) },
    apply: addEvidence,
  },
  markUploadFailed: {
    scope: 'turn',
    permission: 'workOnTurn',
    args: { turnId: schema.id, evidenceId: schema.id },
    apply: markUploadFailed,
  },
  addPunchItem: {
    scope: 'turn',
    permission: 'workOnTurn',
    args: { id: schema.newId, turnId: schema.id, area, label, photoRequired },
    apply: addPunchItem,
  },
  reopenPunchItem: {
    scope: 'turn',
    permission: 'reopenPunchItem',
    args: itemArgs,
    apply: reopenPunchItem,
  },
  removePunchItem: {
    scope: 'turn',
    permission: 'reopenPunchItem',
    args: itemArgs,
    apply: removePunchItem,
  },
};
