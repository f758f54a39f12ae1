import { filterTurnState, filterWorkspaceState, getScopeKey } from '../src/index.js';
import { buildChecklistItem } from './support/argumentBuilders.js';
import { createTestWorkspace, EARLIER, LATER } from './support/createTestWorkspace.js';

let workspace;

beforeEach(() => {
  workspace = createTestWorkspace();
});

const getMember = (id) => workspace.getRow('members', id);

describe("a Tech's work", () => {
  const assignTech = (techId) =>
    workspace.applyMutation('sm', 'updateTurn', { fields: { techId } });
  const getWorkRejection = (memberId, occurredAt) =>
    workspace.getRejectionCode(memberId, 'addPunchItem', buildChecklistItem(), occurredAt);

  it("is rejected on another tech's turn", () => {
    expect(getWorkRejection('otherTech')).toBe('not_assigned');
  });

  it('is accepted on an unassigned turn', () => {
    assignTech(null);

    expect(getWorkRejection('otherTech', LATER)).toBeNull();
  });

  it('is accepted when it was recorded before the reassignment', () => {
    assignTech('otherTech');

    expect(getWorkRejection('tech', EARLIER)).toBeNull();
  });

  it('is accepted when it was recorded before several reassignments', () => {
    workspace.updateMember('rm', { role: 'Tech' });
    assignTech('otherTech');
    assignTech('rm');

    expect(getWorkRejection('tech', EARLIER)).toBeNull();
  });

  it('is rejected when it was recorded after the reassignment', () => {
    assignTech('otherTech');

    expect(getWorkRejection('tech', LATER)).toBe('not_assigned');
  });
});

describe('filterTurnState', () => {
  const filterTurn = (memberId) => filterTurnState(getMember(memberId), workspace.getTurnState());
  const assignVendor = (id, vendorId) =>
    workspace.applyMutation('sm', 'assignVendor', { id, vendorId, trade: 'paint' });

  it.each(['pm', 'sm', 'rm', 'otherTech'])('gives %s the whole turn', (memberId) => {
    expect(filterTurn(memberId)).toEqual(workspace.getTurnState());
  });

  it.each(['rm', 'tech'])('hides the turn from %s at another property', (memberId) => {
    workspace.updateMember(memberId, { propertyIds: ['maple'] });

    expect(filterTurn(memberId)).toBeNull();
  });

  it('hides the turn from a Vendor whose assignment was removed', () => {
    assignVendor('ownJob', 'painter');
    workspace.applyMutation('sm', 'removeVendorAssignment', { assignmentId: 'ownJob' });

    expect(filterTurn('vendor')).toBeNull();
  });

  it('gives a Vendor only their own rows', () => {
    assignVendor('ownJob', 'painter');
    assignVendor('otherJob', 'cleaner');

    expect(filterTurn('vendor')).toMatchObject({
      punchItems: [],
      vendorAssignments: [{ id: 'ownJob' }],
      activityEntries: [{ payload: { assignmentId: 'ownJob' } }],
    });
  });

  it('gives a Vendor only the fields that their job needs', () => {
    assignVendor('ownJob', 'painter');

    expect(filterTurn('vendor').turn).toEqual({
      id: 'turn',
      workspaceId: 'workspace',
      propertyId: 'cedar',
      unit: '204',
      phase: 'notStarted',
      moveOutDate: '2027-02-28',
      readyDate: '2027-03-07',
      accessNote: '',
    });
  });
});

describe('filterWorkspaceState', () => {
  const filterWorkspace = (memberId) =>
    filterWorkspaceState(getMember(memberId), workspace.workspaceState, ['maple']);

  beforeEach(() => {
    workspace.applyChanges({ invites: [{ id: 'invite' }] });
    workspace.applyMutation(
      'sm',
      'createTemplateItem',
      buildChecklistItem({ propertyId: 'maple', kind: 'punch' }),
    );
  });

  it.each([
    ['pm', { inviteCount: 1, emailCount: 6 }],
    ['sm', { inviteCount: 0, emailCount: 1 }],
  ])('gives %s %j', (memberId, expectedCounts) => {
    const { invites, members } = filterWorkspace(memberId);

    const emailCount = members.filter(({ email }) => email).length;
    expect({ inviteCount: invites.length, emailCount }).toEqual(expectedCounts);
  });

  it('gives a Tech only their properties and templates', () => {
    expect(filterWorkspace('tech')).toMatchObject({
      properties: [{ id: 'cedar' }],
      templateItems: [],
    });
  });

  it('gives a Vendor only their own rows and the properties of their turns', () => {
    expect(filterWorkspace('vendor')).toMatchObject({
      members: [{ id: 'vendor' }],
      vendors: [{ id: 'painter' }],
      properties: [{ id: 'maple' }],
      templateItems: [],
      invites: [],
    });
  });

  it('gives a Vendor no notification of their former role', () => {
    workspace.updateMember('tech', { role: 'Vendor', vendorId: 'painter' });

    expect(filterWorkspace('tech').notifications).toEqual([]);
  });
});

describe('getScopeKey', () => {
  const scope = { role: 'Tech', propertyIds: ['a', 'b'], vendorId: null };

  it('ignores the order of properties', () => {
    expect(getScopeKey({ ...scope, propertyIds: ['b', 'a'] })).toBe(getScopeKey(scope));
  });

  it.each([{ role: 'RM' }, { propertyIds: ['a'] }, { vendorId: 'painter' }])(
    'changes with %j',
    (fields) => {
      expect(getScopeKey({ ...scope, ...fields })).not.toBe(getScopeKey(scope));
    },
  );
});
