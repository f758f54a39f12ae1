import { getStallCause, updateStallFlags } from '../src/index.js';
import { createTestWorkspace, LATER, listRecipients, NOW } from './support/createTestWorkspace.js';

const AFTER_49_HOURS = '2027-03-03T16:00:00.000Z';
const JOB_ARGS = { id: 'job', vendorId: 'painter', trade: 'paint', scheduledDate: '2027-03-01' };

let workspace;

beforeEach(() => {
  workspace = createTestWorkspace();
  workspace.applyMutation('sm', 'assignVendor', JOB_ARGS);
});

function setStatus(memberId, fromStatus, toStatus, occurredAt) {
  return workspace.applyMutation(
    memberId,
    'setVendorStatus',
    { assignmentId: 'job', fromStatus, toStatus },
    occurredAt,
  );
}

function editJob(fields, occurredAt) {
  return workspace.applyMutation(
    'sm',
    'updateVendorAssignment',
    { assignmentId: 'job', fields },
    occurredAt,
  );
}

describe('an assignment', () => {
  it("can be the second of its trade, and notifies the vendor's members", () => {
    expect(
      workspace.applyMutation('sm', 'assignVendor', { ...JOB_ARGS, id: 'touchUp' }),
    ).toMatchObject({
      vendorAssignments: [{ status: 'notContacted', statusChangedAt: NOW }],
      notifications: [{ memberId: 'vendor', type: 'jobAssigned' }],
    });
  });

  it.each([
    [{}, 'duplicate_id'],
    [{ id: 'newJob', vendorId: 'unknown' }, 'not_found'],
  ])('with %j is rejected as %s', (fields, code) => {
    expect(workspace.getRejectionCode('sm', 'assignVendor', { ...JOB_ARGS, ...fields })).toBe(code);
  });

  it('logs only the fields that an edit changes', () => {
    const [entry] = editJob({ scheduledDate: '2027-03-01', note: 'Two coats' }).activityEntries;

    expect(entry.payload.changedFields).toEqual({ note: { from: '', to: 'Two coats' } });
  });

  it('cannot be edited once removed', () => {
    workspace.applyMutation('sm', 'removeVendorAssignment', { assignmentId: 'job' });

    expect(() => editJob({ note: 'Two coats' })).toThrow(
      expect.objectContaining({ code: 'not_found' }),
    );
  });
});

describe('setVendorStatus', () => {
  it('lets a Vendor step their own status forward', () => {
    expect(setStatus('vendor', 'notContacted', 'contacted', LATER)).toMatchObject({
      vendorAssignments: [{ status: 'contacted', statusChangedAt: LATER }],
      activityEntries: [{ type: 'vendorStatus', actorRole: 'Vendor' }],
    });
  });

  it('lets an SM step back', () => {
    setStatus('vendor', 'notContacted', 'contacted');

    expect(setStatus('sm', 'contacted', 'notContacted').vendorAssignments).toMatchObject([
      { status: 'notContacted' },
    ]);
  });

  it('ignores a step that someone else has already passed', () => {
    setStatus('vendor', 'notContacted', 'contacted');
    setStatus('vendor', 'contacted', 'confirmed');

    expect(setStatus('sm', 'notContacted', 'contacted')).toEqual({});
  });

  it.each([
    ['sm', 'notContacted', 'confirmed', 'invalid_step'],
    ['sm', 'confirmed', 'completed', 'stale_vendor_status'],
    ['vendor', 'contacted', 'notContacted', 'forbidden'],
  ])('rejects the step of %s from %s to %s with %s', (memberId, fromStatus, toStatus, code) => {
    expect(() => setStatus(memberId, fromStatus, toStatus)).toThrow(
      expect.objectContaining({ code }),
    );
  });

  it("reports another vendor's assignment as missing", () => {
    workspace.applyMutation('sm', 'assignVendor', {
      id: 'otherJob',
      vendorId: 'cleaner',
      trade: 'cleaning',
    });
    const args = { assignmentId: 'otherJob', fromStatus: 'notContacted', toStatus: 'contacted' };

    expect(workspace.getRejectionCode('vendor', 'setVendorStatus', args)).toBe('not_found');
  });
});

describe('getStallCause', () => {
  function getCause(fields, now, skipsStallForFutureBookings = false) {
    const assignment = {
      status: 'contacted',
      statusChangedAt: NOW,
      scheduledDate: null,
      ...fields,
    };
    return getStallCause(
      assignment,
      { timeZone: 'America/Los_Angeles', skipsStallForFutureBookings },
      now,
    );
  }

  it.each([
    [{}, '2027-03-03T14:59:59.999Z', null],
    [{}, '2027-03-03T15:00:00.000Z', 'statusUnchanged'],
    [{ status: 'completed' }, AFTER_49_HOURS, null],
    [{ deleted: true }, AFTER_49_HOURS, null],
    [{ scheduledDate: '2027-02-01' }, LATER, null],
    [{ status: 'confirmed', scheduledDate: '2027-03-01' }, '2027-03-01T23:59:00-08:00', null],
    [
      { status: 'confirmed', scheduledDate: '2027-03-01' },
      '2027-03-02T00:00:00-08:00',
      'missedDate',
    ],
    [{ status: 'confirmed', scheduledDate: '2027-03-09' }, AFTER_49_HOURS, 'statusUnchanged'],
  ])('of %j at %s is %p', (fields, now, cause) => {
    expect(getCause(fields, now)).toBe(cause);
  });

  it.each([
    ['confirmed', null],
    ['contacted', 'statusUnchanged'],
  ])('of a %s future booking at a property that skips them is %p', (status, cause) => {
    expect(getCause({ status, scheduledDate: '2027-03-09' }, AFTER_49_HOURS, true)).toBe(cause);
  });
});

describe('the stalled flag', () => {
  const flagStalls = (now) =>
    workspace.applyChanges(
      updateStallFlags(workspace.getTurnState(), workspace.workspaceState, now),
      'turn',
    );
  const isStalled = () => workspace.getRow('vendorAssignments', 'job').stalled;

  it('notifies the SM once', () => {
    expect(listRecipients(flagStalls(AFTER_49_HOURS))).toEqual(['sm']);
    expect(listRecipients(flagStalls(AFTER_49_HOURS))).toEqual([]);
  });

  it.each([
    ['a status change', () => setStatus('sm', 'notContacted', 'contacted', AFTER_49_HOURS), false],
    ['closing the turn', () => workspace.applyMutation('pm', 'cancelTurn'), false],
    ['a new note', () => editJob({ note: 'Called twice' }, AFTER_49_HOURS), true],
  ])('is up to date after %s', (_description, applyChange, expectedFlag) => {
    flagStalls(AFTER_49_HOURS);

    applyChange();

    expect(isStalled()).toBe(expectedFlag);
  });

  it('clears when a missed date is rescheduled', () => {
    setStatus('sm', 'notContacted', 'contacted');
    setStatus('sm', 'contacted', 'confirmed');
    flagStalls('2027-03-02T15:00:00.000Z');
    expect(isStalled()).toBe(true);

    editJob({ scheduledDate: '2027-03-04' }, '2027-03-02T16:00:00.000Z');

    expect(isStalled()).toBe(false);
  });
});
