import { assertCanWorkOnTurn } from '../access/index.js';
import { createActivityEntry } from '../core/activity.js';
import {
  assertNewIds,
  combineChanges,
  DomainError,
  EXTENSION_DECISIONS,
  getRow,
  schema,
} from '../core/index.js';
import {
  createNotifications,
  listServiceManagerIds,
  listStaffIds,
} from '../notifications/recipients.js';
import { assertTurnActive } from '../turns/status.js';
import {
  assertLaterThanReadyDate,
  DECISION_FIELDS,
  EXTENSION_FIELDS,
  findOpenRequest,
  listAllowedDecisions,
} from './index.js';
import { setRequestStatus } from './setRequestStatus.js';

const STATUS_BY_DECISION = { approve: 'approved', reject: 'rejected', escalate: 'escalated' };

function assertRequestOpen(turnState, request) {
  if (request !== findOpenRequest(turnState)) {
    throw new DomainError(
      'extension_already_decided',
      `Extension request ${request.id} is already ${request.status}`,
      { status: request.status },
    );
  }
}

function requestExtension(turnState, args, context) {
  const { turn } = turnState;
  assertCanWorkOnTurn(turn, context);
  assertTurnActive(turn);
  assertNewIds(turnState.extensionRequests, [args]);
  assertLaterThanReadyDate(turn, args.proposedDate);
  if (findOpenRequest(turnState)) {
    throw new DomainError(
      'extension_already_open',
      `Turn ${turn.id} already has an open extension request`,
    );
  }

  const request = {
    ...args,
    previousDate: turn.readyDate,
    status: 'pending',
    requestedBy: context.actor.id,
    requestedAt: context.occurredAt,
    escalatedBy: null,
    decidedBy: null,
    decidedAt: null,
    decisionNote: '',
  };
  const payload = {
    requestId: args.id,
    previousDate: turn.readyDate,
    proposedDate: args.proposedDate,
    reason: args.reason,
  };
  const memberIds = listServiceManagerIds(context.workspaceState, turn);
  return {
    extensionRequests: [request],
    activityEntries: [createActivityEntry('extensionRequested', payload, context)],
    notifications: createNotifications(
      { type: 'extensionRequested', turn, memberIds, payload },
      context,
    ),
  };
}

function withdrawExtension(turnState, { requestId }, context) {
  assertCanWorkOnTurn(turnState.turn, context);
  const request = getRow(turnState, 'extensionRequests', requestId);
  if (request.status === 'withdrawn') return {};
  assertRequestOpen(turnState, request);
  return setRequestStatus(request, { status: 'withdrawn' }, context);
}

/** An approval always sets the date, and an edit made before it can no longer overwrite it. */
function extendReadyDate(turn, { proposedDate, reason }, context) {
  assertLaterThanReadyDate(turn, proposedDate);
  const fieldWrites = {
    ...turn.fieldWrites,
    readyDate: { at: context.occurredAt, memberId: context.actor.id },
  };
  return {
    turns: [{ ...turn, readyDate: proposedDate, fieldWrites, updatedAt: context.occurredAt }],
    activityEntries: [
      createActivityEntry(
        'dateChanged',
        { fromDate: turn.readyDate, toDate: proposedDate, reason },
        context,
      ),
    ],
  };
}

function notifyOfDecision(turn, request, { status, note }, context) {
  const payload = {
    requestId: request.id,
    proposedDate: request.proposedDate,
    reason: request.reason,
    status,
    note,
  };
  const audience =
    status === 'escalated'
      ? {
          type: 'extensionEscalated',
          memberIds: listStaffIds(context.workspaceState, turn, ['PM', 'RM']),
        }
      : { type: 'extensionDecided', memberIds: [request.requestedBy, request.escalatedBy] };
  return createNotifications({ ...audience, turn, payload }, context);
}

function decideExtension(turnState, { requestId, decision, note }, context) {
  const { turn } = turnState;
  const request = getRow(turnState, 'extensionRequests', requestId);
  const status = STATUS_BY_DECISION[decision];
  const repeatsEarlierDecision =
    decision === 'escalate'
      ? request.escalatedBy !== null && context.actor.role === 'SM'
      : request.status === status;
  if (repeatsEarlierDecision) return {};

  assertRequestOpen(turnState, request);
  if (!listAllowedDecisions(context.actor, request).includes(decision)) {
    const code = request.status === 'escalated' ? 'extension_escalated' : 'forbidden';
    throw new DomainError(
      code,
      `Role ${context.actor.role} cannot ${decision} a request that is ${request.status}`,
    );
  }
  return combineChanges(
    setRequestStatus({ ...request, previousDate: turn.readyDate }, { status, note }, context),
    decision === 'approve' ? extendReadyDate(turn, request, context) : {},
    { notifications: notifyOfDecision(turn, request, { status, note }, context) },
  );
}

export const extensionMutations = {
  requestExtension: {
    scope: 'turn',
    permission: 'requestExtension',
    args: { id: schema.newId, turnId: schema.id, ...EXTENSION_FIELDS },
    apply: requestExtension,
  },
  withdrawExtension: {
    scope: 'turn',
    permission: 'requestExtension',
    args: { turnId: schema.id, requestId: schema.id },
    apply: withdrawExtension,
  },
  decideExtension: {
    scope: 'turn',
    permission: 'decideExtension',
    args: {
      turnId: schema.id,
      requestId: schema.id,
      decision: schema.oneOf(EXTENSION_DECISIONS),
      ...DECISION_FIELDS,
    },
    apply: decideExtension,
  },
};
