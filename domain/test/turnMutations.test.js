import { listReadyBlockers } from '../src/index.js';
import { buildChecklistItem } from './support/argumentBuilders.js';
import {
  createTestWorkspace,
  EARLIER,
  LATER,
  listRecipients,
  NOW,
  TURN_ARGS,
} from './support/createTestWorkspace.js';
import { buildInspection } from './support/inspectionBuilders.js';

const EXTENSION_ARGS = { id: 'request', proposedDate: '2027-03-10', reason: 'Late parts' };

let workspace;

beforeEach(() => {
  workspace = createTestWorkspace();
});

describe('createTurn', () => {
  const buildArgs = (fields) => ({ ...TURN_ARGS, id: 'newTurn', punchItems: [], ...fields });

  it('creates a turn that is not started, with open items and a log entry', () => {
    expect(workspace.getTurnState()).toMatchObject({
      turn: { phase: 'notStarted', originalReadyDate: '2027-03-07', createdBy: 'pm' },
      punchItems: [{ done: false }, { done: false }],
      activityEntries: [{ type: 'turnCreated', actorName: 'Priya Shah', actorRole: 'PM', at: NOW }],
    });
  });

  it('notifies the tech', () => {
    expect(workspace.workspaceState.notifications).toMatchObject([
      {
        memberId: 'tech',
        type: 'turnAssigned',
        payload: { unit: '204', propertyName: 'Cedar Court' },
      },
    ]);
  });

  it('accepts a second active turn for a unit', () => {
    expect(workspace.getRejectionCode('sm', 'createTurn', buildArgs())).toBeNull();
  });

  it('leaves the turn unassigned when its tech was removed meanwhile', () => {
    workspace.updateMember('tech', { active: false });

    const changes = workspace.applyMutation('sm', 'createTurn', buildArgs());

    expect(changes).toMatchObject({ turns: [{ techId: null }], notifications: [] });
  });

  it.each([
    ['a ready date before the move-out', { readyDate: '2027-02-27' }, 'ready_before_move_out'],
    ['the id of another turn', { id: 'turn' }, 'duplicate_id'],
    ['two items with one id', { punchItems: Array(2).fill(buildChecklistItem()) }, 'duplicate_id'],
    [
      '501 items',
      { punchItems: Array.from({ length: 501 }, buildChecklistItem) },
      'invalid_argument',
    ],
    ['an unknown property', { propertyId: 'unknown' }, 'not_found'],
  ])('rejects %s', (_description, fields, code) => {
    expect(workspace.getRejectionCode('sm', 'createTurn', buildArgs(fields))).toBe(code);
  });
});

describe('updateTurn', () => {
  it('logs a new ready date with its reason, and keeps the original date', () => {
    const changes = workspace.applyMutation('sm', 'updateTurn', {
      fields: { readyDate: '2027-03-09' },
      reason: 'Carpet',
    });

    expect(changes).toMatchObject({
      turns: [{ readyDate: '2027-03-09', originalReadyDate: '2027-03-07' }],
      activityEntries: [
        {
          type: 'dateChanged',
          payload: { fromDate: '2027-03-07', toDate: '2027-03-09', reason: 'Carpet' },
        },
      ],
    });
  });

  it('notifies and logs a new tech', () => {
    const changes = workspace.applyMutation('sm', 'updateTurn', {
      fields: { techId: 'otherTech' },
    });

    expect(listRecipients(changes)).toEqual(['otherTech']);
    expect(changes.activityEntries).toMatchObject([
      { type: 'turnEdited', payload: { techName: 'Dana Whitfield' } },
    ]);
  });

  it('logs nothing for an edit that a later one has overwritten', () => {
    workspace.applyMutation('pm', 'updateTurn', { fields: { unit: 'Later' } }, LATER);

    const changes = workspace.applyMutation(
      'sm',
      'updateTurn',
      { fields: { unit: 'Earlier' } },
      EARLIER,
    );

    expect(changes).toMatchObject({ turns: [{ unit: 'Later' }], activityEntries: [] });
  });

  it('changes neither the property nor the phase', () => {
    workspace.applyMutation('pm', 'updateTurn', {
      fields: { propertyId: 'maple', phase: 'ready' },
    });

    expect(workspace.getTurn()).toMatchObject({ propertyId: 'cedar', phase: 'notStarted' });
  });

  it.each([
    ['a new ready date without a reason', { readyDate: '2027-03-09' }, 'invalid_argument'],
    ['a move-out after the ready date', { moveOutDate: '2027-03-08' }, 'ready_before_move_out'],
    ['a tech who has another role', { techId: 'rm' }, 'tech_not_assignable'],
  ])('rejects %s', (_description, fields, code) => {
    expect(workspace.getRejectionCode('sm', 'updateTurn', { fields })).toBe(code);
  });
});

describe('setTurnPhase', () => {
  const setPhase = (fromPhase, toPhase) =>
    workspace.applyMutation('sm', 'setTurnPhase', { fromPhase, toPhase });

  it('steps back and logs the step', () => {
    setPhase('notStarted', 'inProgress');

    expect(setPhase('inProgress', 'notStarted')).toMatchObject({
      turns: [{ phase: 'notStarted' }],
      activityEntries: [{ payload: { fromPhase: 'inProgress', toPhase: 'notStarted' } }],
    });
  });

  it('ignores a step that someone else already made', () => {
    setPhase('notStarted', 'inProgress');

    expect(setPhase('notStarted', 'inProgress')).toEqual({});
  });

  it.each([
    ['notStarted', 'punch', 'invalid_step'],
    ['inProgress', 'punch', 'stale_phase'],
  ])('rejects %s to %s with %s', (fromPhase, toPhase, code) => {
    expect(workspace.getRejectionCode('sm', 'setTurnPhase', { fromPhase, toPhase })).toBe(code);
  });
});

describe('the ready gate', () => {
  beforeEach(() => workspace.finishPunchWork());

  function inspectTurn(result, options) {
    const { mutations, resultIds } = buildInspection('turn', [{ result }], options);
    for (const { type, args } of mutations) workspace.applyMutation('tech', type, args);
    if (result === 'fail')
      workspace.applyMutation('sm', 'removePunchItem', { itemId: `${resultIds[0]}:rework` });
  }

  const assignVendor = () =>
    workspace.applyMutation('sm', 'assignVendor', {
      id: 'job',
      vendorId: 'painter',
      trade: 'paint',
      scheduledDate: '2027-02-27',
    });

  it.each([
    [
      'openPunchItems',
      () => workspace.applyMutation('sm', 'reopenPunchItem', { itemId: 'plainItem' }),
    ],
    ['incompleteVendors', assignVendor],
    ['failedResults', () => inspectTurn('fail')],
    ['draftInspections', () => inspectTurn('pass', { isDraft: true })],
  ])('is blocked by %s', (blockerType, createBlocker) => {
    createBlocker();

    expect(workspace.markReady).toThrow(
      expect.objectContaining({ code: 'turn_not_ready', details: { blockerTypes: [blockerType] } }),
    );
  });

  it('is not blocked by a failure that a later inspection passed', () => {
    inspectTurn('fail');
    inspectTurn('pass');

    expect(listReadyBlockers(workspace.getTurnState())).toEqual([]);
  });

  it('is not blocked by a failed move-out inspection', () => {
    inspectTurn('fail', { kind: 'moveOut' });

    expect(listReadyBlockers(workspace.getTurnState())).toEqual([]);
  });

  it('is not blocked by a removed vendor', () => {
    assignVendor();
    workspace.applyMutation('sm', 'removeVendorAssignment', { assignmentId: 'job' });

    expect(listReadyBlockers(workspace.getTurnState())).toEqual([]);
  });

  it('records a turn that became ready without an inspection', () => {
    expect(workspace.markReady()).toMatchObject({
      turns: [{ phase: 'ready', readyAt: NOW }],
      activityEntries: [{ payload: { withoutInspection: true } }],
    });
  });

  it('notifies the managers and the tech, except the actor', () => {
    expect(listRecipients(workspace.markReady())).toEqual(['pm', 'rm', 'tech']);
  });

  it('stores the extension days and vendor delays of the turn', () => {
    workspace.applyMutation('tech', 'requestExtension', EXTENSION_ARGS);
    workspace.applyMutation('sm', 'decideExtension', { requestId: 'request', decision: 'approve' });
    const [assignment] = assignVendor().vendorAssignments;
    workspace.applyChanges({ vendorAssignments: [{ ...assignment, status: 'completed' }] }, 'turn');

    workspace.markReady();

    expect(workspace.getTurn().outcome).toEqual({
      extensionDayCount: 3,
      vendorJobs: [{ vendorId: 'painter', trade: 'paint', daysLate: 2 }],
    });
  });
});

describe('a cancelled turn', () => {
  beforeEach(() => {
    workspace.finishPunchWork();
    workspace.applyMutation('tech', 'requestExtension', EXTENSION_ARGS);
    workspace.applyMutation('pm', 'cancelTurn');
  });

  it('has its open extension request withdrawn', () => {
    expect(workspace.getRow('extensionRequests', 'request').status).toBe('withdrawn');
  });

  it.each([
    ['updateTurn', { fields: { unit: '9' } }],
    ['setTurnPhase', { fromPhase: 'inspection', toPhase: 'ready' }],
    ['addPunchItem', buildChecklistItem()],
    ['reopenPunchItem', { itemId: 'plainItem' }],
    ['removePunchItem', { itemId: 'plainItem' }],
    ['assignVendor', { id: 'job', vendorId: 'painter', trade: 'paint' }],
  ])('rejects %s', (type, args) => {
    expect(workspace.getRejectionCode('pm', type, args)).toBe('turn_closed');
  });

  it('logs a late comment', () => {
    const { activityEntries } = workspace.applyMutation('tech', 'addComment', {
      text: 'Keys returned',
    });

    expect(activityEntries).toMatchObject([
      { type: 'commentAdded', payload: { text: 'Keys returned' } },
    ]);
  });

  it('ignores a second cancellation', () => {
    expect(workspace.applyMutation('pm', 'cancelTurn')).toEqual({});
  });

  it('is restored to its last phase', () => {
    workspace.applyMutation('pm', 'restoreTurn');

    expect(workspace.getTurn()).toMatchObject({
      phase: 'inspection',
      closedAt: null,
      outcome: null,
    });
  });
});
