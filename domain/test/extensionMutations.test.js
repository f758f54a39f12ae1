import { createTestWorkspace, EARLIER, listRecipients } from './support/createTestWorkspace.js';

const REQUEST_ARGS = { id: 'request', proposedDate: '2027-03-10', reason: 'Late parts' };

let workspace;
let requestChanges;

beforeEach(() => {
  workspace = createTestWorkspace();
  requestChanges = workspace.applyMutation('tech', 'requestExtension', REQUEST_ARGS);
});

const decideRequest = (memberId, decision) =>
  workspace.applyMutation(memberId, 'decideExtension', { requestId: 'request', decision });
const getDecisionRejection = (memberId, decision) =>
  workspace.getRejectionCode(memberId, 'decideExtension', { requestId: 'request', decision });
const getRequestRejection = (fields) =>
  workspace.getRejectionCode('tech', 'requestExtension', {
    ...REQUEST_ARGS,
    id: 'second',
    ...fields,
  });

describe('requestExtension', () => {
  it('creates a pending request, logs it and notifies the SM', () => {
    expect(requestChanges).toMatchObject({
      extensionRequests: [{ status: 'pending', requestedBy: 'tech', previousDate: '2027-03-07' }],
      activityEntries: [{ type: 'extensionRequested' }],
      notifications: [{ memberId: 'sm' }],
    });
  });

  it.each([
    [{}, 'extension_already_open'],
    [{ proposedDate: '2027-03-07' }, 'extension_date_not_later'],
    [{ reason: ' ' }, 'invalid_argument'],
  ])('rejects a second request with %j as %s', (fields, code) => {
    expect(getRequestRejection(fields)).toBe(code);
  });
});

describe('withdrawExtension', () => {
  it('allows a new request', () => {
    workspace.applyMutation('tech', 'withdrawExtension', { requestId: 'request' });

    expect(getRequestRejection()).toBeNull();
  });

  it('is rejected after a decision', () => {
    decideRequest('sm', 'approve');

    expect(workspace.getRejectionCode('tech', 'withdrawExtension', { requestId: 'request' })).toBe(
      'extension_already_decided',
    );
  });
});

describe('an approval', () => {
  it('sets the ready date and logs both dates with the reason', () => {
    const { turns, activityEntries } = decideRequest('sm', 'approve');

    expect(turns).toMatchObject([{ readyDate: '2027-03-10', originalReadyDate: '2027-03-07' }]);
    expect(activityEntries[1].payload).toEqual({
      fromDate: '2027-03-07',
      toDate: '2027-03-10',
      reason: 'Late parts',
    });
  });

  it('is not overwritten by an earlier edit that arrives later', () => {
    decideRequest('sm', 'approve');

    workspace.applyMutation(
      'pm',
      'updateTurn',
      { fields: { readyDate: '2027-03-08' }, reason: 'Carpet' },
      EARLIER,
    );

    expect(workspace.getTurn().readyDate).toBe('2027-03-10');
  });

  it('never moves the ready date back', () => {
    workspace.applyMutation('pm', 'updateTurn', {
      fields: { readyDate: '2027-03-12' },
      reason: 'Carpet',
    });

    expect(getDecisionRejection('sm', 'approve')).toBe('extension_date_not_later');
  });

  it('is ignored when someone else already approved', () => {
    decideRequest('sm', 'approve');

    expect(decideRequest('pm', 'approve')).toEqual({});
  });

  it('is rejected when someone else already rejected the request', () => {
    decideRequest('sm', 'reject');

    expect(getDecisionRejection('pm', 'approve')).toBe('extension_already_decided');
  });
});

it('keeps the date and notifies the tech on a rejection', () => {
  expect(listRecipients(decideRequest('sm', 'reject'))).toEqual(['tech']);
  expect(workspace.getTurn().readyDate).toBe('2027-03-07');
});

describe('an escalation', () => {
  it('notifies the PM and the RM', () => {
    expect(listRecipients(decideRequest('sm', 'escalate'))).toEqual(['pm', 'rm']);
  });

  it('is not open to a PM', () => {
    expect(getDecisionRejection('pm', 'escalate')).toBe('forbidden');
  });

  it.each(['pm', 'rm'])('is decided by %s, which notifies the SM and the tech', (memberId) => {
    decideRequest('sm', 'escalate');

    expect(listRecipients(decideRequest(memberId, 'approve'))).toEqual(['sm', 'tech']);
  });

  it('takes the decision away from the SM', () => {
    decideRequest('sm', 'escalate');

    expect(getDecisionRejection('sm', 'approve')).toBe('extension_escalated');
  });
});
