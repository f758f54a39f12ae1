import { getMutationTurnId, getOccurredAt, MUTATION_TYPES, runMutation } from '../src/index.js';
import { buildSampleMutations } from './support/buildSampleMutations.js';
import { createTestWorkspace, NOW } from './support/createTestWorkspace.js';

const TYPES_BY_ALLOWED_MEMBERS = {
  // `markUploadFailed` is limited to the creator of the evidence, who is the PM in the sample.
  pm: ['createProperty', 'deleteProperty', 'cancelTurn', 'restoreTurn', 'markUploadFailed'],
  'pm sm': [
    ...['updateProperty', 'createVendor', 'updateVendor', 'deleteVendor'],
    ...['createTemplateItem', 'updateTemplateItem', 'reorderTemplateItems', 'deleteTemplateItem'],
    ...['createTurn', 'updateTurn', 'importTurnDates', 'setTurnPhase', 'decideExtension'],
    ...['reopenPunchItem', 'removePunchItem'],
    ...['assignVendor', 'updateVendorAssignment', 'removeVendorAssignment'],
  ],
  'pm sm tech': [
    ...['addComment', 'completePunchItem', 'addEvidence', 'addPunchItem'],
    ...['startInspection', 'recheckInspection', 'finishInspection', 'discardInspection'],
    ...['updateInspectionResult', 'passInspectionResults'],
    ...['addInspectionPhoto', 'removeInspectionPhoto'],
  ],
  'pm sm vendor': ['setVendorStatus'],
  tech: ['requestExtension', 'withdrawExtension'],
  'pm sm rm tech vendor': ['markNotificationsRead'],
};

function createSample() {
  const workspace = createTestWorkspace();
  const { setupMutations, techSetupMutation, argsByType } = buildSampleMutations({
    propertyId: 'cedar',
    vendorId: 'painter',
  });
  for (const { type, args } of setupMutations) workspace.applyMutation('pm', type, args);
  workspace.applyMutation('tech', techSetupMutation.type, techSetupMutation.args);
  return { workspace, argsByType };
}

describe.each(MUTATION_TYPES)('%s', (type) => {
  const [allowedMembers] = Object.entries(TYPES_BY_ALLOWED_MEMBERS).find(([, types]) =>
    types.includes(type),
  );

  it(`is accepted only from: ${allowedMembers}`, () => {
    const acceptedIds = ['pm', 'sm', 'rm', 'tech', 'vendor'].filter((memberId) => {
      const { workspace, argsByType } = createSample();
      return workspace.getRejectionCode(memberId, type, argsByType[type]) === null;
    });

    expect(acceptedIds.join(' ')).toBe(allowedMembers);
  });

  it('is a pure function of its input', () => {
    const { workspace, argsByType } = createSample();
    const mutation = { id: 'mutation', type, args: argsByType[type] };
    const origin = {
      actor: workspace.getRow('members', allowedMembers.split(' ')[0]),
      occurredAt: NOW,
    };
    const input = [
      mutation,
      workspace.workspaceState,
      workspace.getTurnState(mutation.args.turnId),
    ];
    const inputJson = JSON.stringify(input);

    expect(runMutation(mutation, workspace, origin)).toEqual(
      runMutation(mutation, workspace, origin),
    );
    expect(JSON.stringify(input)).toBe(inputJson);
  });
});

describe('runMutation', () => {
  it('rejects an unknown type', () => {
    expect(createTestWorkspace().getRejectionCode('pm', 'toString')).toBe('unknown_mutation');
  });

  it("reports a turn outside the member's properties as missing", () => {
    const workspace = createTestWorkspace();
    workspace.updateMember('tech', { propertyIds: ['maple'] });

    expect(workspace.getRejectionCode('tech', 'addComment', { text: 'Hi' })).toBe('turn_not_found');
  });

  it('derives the ids of activity entries from the mutation id', () => {
    const workspace = createTestWorkspace();
    const args = { turnId: 'turn', itemId: 'plainItem', reopenCount: 0 };
    const origin = { actor: workspace.getRow('members', 'tech'), occurredAt: NOW };

    const { activityEntries } = runMutation(
      { id: 'abc', type: 'completePunchItem', args },
      workspace,
      origin,
    );

    expect(activityEntries.map(({ id }) => id)).toEqual(['abc:0', 'abc:1']);
  });
});

it.each([
  [{ type: 'createTurn', args: { id: 'a' } }, 'a'],
  [{ type: 'addPunchItem', args: { id: 'a', turnId: 'b' } }, 'b'],
  [{ type: 'createVendor', args: { id: 'a', turnId: 'b' } }, null],
  [{ type: 'addComment', args: { turnId: 7 } }, null],
  [{ type: 'addComment', args: null }, null],
])('getMutationTurnId maps %j to %p', (mutation, expectedId) => {
  expect(getMutationTurnId(mutation)).toBe(expectedId);
});

describe('getOccurredAt', () => {
  it('subtracts the time in the queue from the server time', () => {
    const deviceTimes = { createdAt: '2020-01-01T08:00:00Z', sentAt: '2020-01-01T10:30:00Z' };

    expect(getOccurredAt({ ...deviceTimes, receivedAt: NOW })).toBe('2027-03-01T12:30:00.000Z');
  });

  it('returns the server time when the device clock was set back', () => {
    const deviceTimes = { createdAt: '2020-01-02T08:00:00Z', sentAt: '2020-01-01T08:00:00Z' };

    expect(getOccurredAt({ ...deviceTimes, receivedAt: NOW })).toBe('2027-03-01T15:00:00.000Z');
  });
});
