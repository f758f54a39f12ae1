import { MUTATION_TYPES, ROLES } from '@keyturn/domain';
import { buildChecklistItem } from '@keyturn/domain/test/support/argumentBuilders.js';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { useTestServer } from '../support/useTestServer.js';
import { buildMutationCases } from './mutationCases.js';
import { createRoleTeam, listChangedRows } from './teams.js';

const server = useTestServer();
let team;
let otherTeam;
let casesByType;

beforeAll(async () => {
  team = await createRoleTeam(server);
  otherTeam = await createRoleTeam(server);
});

beforeEach(async () => {
  const item = buildChecklistItem();
  const turn = await team.createTurn({ punchItems: [item] });
  casesByType = buildMutationCases({ turnId: turn.id, itemId: item.id });
});

/** Pushes the mutation of a case, and returns `applied` or the code of its rejection. */
async function pushCase(client, type, overrides) {
  const { args } = casesByType[type];
  const caseArgs = typeof args === 'function' ? args(team) : args;
  const [{ status, error }] = await client.pushMutations([
    { type, args: { ...caseArgs, ...overrides } },
  ]);
  return error?.code ?? status;
}

async function applyCases(types) {
  for (const type of types) {
    const [role] = casesByType[type].roles;
    expect(await pushCase(team.clientsByRole[role], type)).toBe('applied');
  }
}

it('has a case for every mutation', () => {
  expect(Object.keys(casesByType).sort()).toEqual([...MUTATION_TYPES].sort());
});

describe.each(Object.entries(buildMutationCases()))('%s', (type, mutationCase) => {
  const { roles, requires = [], outsiderResult = 'turn_not_found' } = mutationCase;
  const roleResults = ROLES.map((role) => [roles.includes(role) ? 'applied' : 'forbidden', role]);

  beforeEach(() => applyCases(requires));

  it.each(roleResults)('is %s for role %s', async (expected, role) => {
    expect(await pushCase(team.clientsByRole[role], type)).toBe(expected);
  });

  it('changes nothing when a member of another workspace pushes it', async () => {
    const outsider = otherTeam.clientsByRole[roles[0]];

    const changedRows = await listChangedRows(team, async () => {
      expect(await pushCase(outsider, type)).toBe(outsiderResult);
    });

    expect(changedRows).toEqual([]);
  });
});

describe('decideExtension on an escalated request', () => {
  it.each([
    ['applied', 'PM'],
    ['extension_escalated', 'SM'],
    ['applied', 'RM'],
    ['forbidden', 'Tech'],
    ['forbidden', 'Vendor'],
  ])('is %s for role %s', async (expected, role) => {
    await applyCases(['requestExtension']);
    await pushCase(team.clientsByRole.SM, 'decideExtension', { decision: 'escalate' });

    expect(await pushCase(team.clientsByRole[role], 'decideExtension')).toBe(expected);
  });
});

describe('setVendorStatus one step back', () => {
  it.each([
    ['applied', 'PM'],
    ['applied', 'SM'],
    ['forbidden', 'Vendor'],
  ])('is %s for role %s', async (expected, role) => {
    await applyCases(['assignVendor', 'setVendorStatus']);
    const step = { fromStatus: 'contacted', toStatus: 'notContacted' };

    expect(await pushCase(team.clientsByRole[role], 'setVendorStatus', step)).toBe(expected);
  });
});
