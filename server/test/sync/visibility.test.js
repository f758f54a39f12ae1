import {
  buildChecklistItem,
  getRelativeDate,
} from '@keyturn/domain/test/support/argumentBuilders.js';
import { beforeEach, describe, expect, it } from 'vitest';
import { createSyncTeam } from '../support/createSyncTeam.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();
let team;
let manager;
let turn;

beforeEach(async () => {
  team = await createSyncTeam(server);
  ({ manager } = team);
  turn = await team.createTurn({ moveInDate: '2199-12-31' });
});

describe('a Vendor', () => {
  it.each(['/sync', '/turns/:id'])(
    'finds no data of others in the raw response of %s',
    async (path) => {
      await team.assignVendor(turn);
      await team.assignVendor(turn, { vendorId: team.otherVendor.id });
      await team.createTurn({ unit: 'Unassigned unit', propertyId: team.otherProperty.id });
      await manager.applyMutation('addComment', { turnId: turn.id, text: 'Internal comment' });
      const templateItem = { propertyId: turn.propertyId, kind: 'punch', label: 'Template label' };
      await manager.applyMutation('createTemplateItem', buildChecklistItem(templateItem));

      const { text } = await team.vendorMember.request
        .get(path.replace(':id', turn.id))
        .expect(200);

      const secrets = [
        ...['Spotless', 'Unassigned unit', 'Maple Ridge', 'Internal comment', 'Template label'],
        ...['Run the disposal', 'Luis Ortega', '2199-12-31', 'unitCount', 'fieldWrites'],
        ...[team.otherVendor.id, team.tech.member.id, manager.member.email],
      ];
      expect(text).toContain('Brightline Painting');
      expect(secrets.filter((secret) => text.includes(secret))).toEqual([]);
    },
  );

  it('receives date changes and the entries about their own assignment', async () => {
    await team.assignVendor(turn);
    const fields = { readyDate: getRelativeDate(9), unit: '205' };
    await manager.applyMutation('updateTurn', { turnId: turn.id, fields, reason: 'Late carpet' });

    const { changes } = await team.vendorMember.pullChanges();

    expect(changes.activityEntries.map(({ type }) => type).sort()).toEqual([
      'dateChanged',
      'vendorAssigned',
    ]);
  });

  it('receives an unchanged property with their first job there', async () => {
    const { cursor } = await team.vendorMember.pullChanges();
    await team.assignVendor(turn);

    const { changes } = await team.vendorMember.pullChanges(cursor);

    expect(changes.properties).toMatchObject([{ name: 'Cedar Court' }]);
  });

  it('is told to remove a turn and its property after their assignment is removed', async () => {
    const assignment = await team.assignVendor(turn);
    const { cursor } = await team.vendorMember.pullChanges();
    await manager.applyMutation('removeVendorAssignment', assignment);

    const page = await team.vendorMember.pullChanges(cursor);

    expect(page).toMatchObject({
      removedTurnIds: [turn.id],
      changes: { turns: [], properties: [] },
    });
  });

  it('keeps a turn in which they have another assignment', async () => {
    const assignment = await team.assignVendor(turn);
    await team.assignVendor(turn, { trade: 'other' });
    await manager.applyMutation('removeVendorAssignment', assignment);

    const page = await team.vendorMember.pullChanges();

    expect(page).toMatchObject({
      removedTurnIds: [],
      changes: { vendorAssignments: [{ trade: 'other' }] },
    });
  });

  it('receives a closed turn of theirs as a summary with only their own assignment', async () => {
    const { assignmentId } = await team.assignVendor(turn);
    await team.assignVendor(turn, { vendorId: team.otherVendor.id });
    await manager.applyMutation('cancelTurn', { turnId: turn.id });

    const { changes } = await team.vendorMember.pullChanges();

    expect(changes).toMatchObject({
      turns: [{ isSummary: true }],
      vendorAssignments: [{ id: assignmentId }],
      activityEntries: [],
    });
  });

  it('does not learn the id of a turn that they were never assigned to', async () => {
    const { text } = await team.vendorMember.request.get('/sync').expect(200);

    expect(text).not.toContain(turn.id);
  });

  it('receives no notification of their former company', async () => {
    await team.assignVendor(turn);
    await team.updateMember(team.vendorMember, { vendorId: team.otherVendor.id });

    const { changes } = await team.vendorMember.pullChanges();

    expect(changes.notifications).toEqual([]);
  });
});

describe.each(['tech', 'regionalManager'])('a property-scoped member (%s)', (clientName) => {
  it('pulls only the rows of their properties', async () => {
    await team.createTurn({ propertyId: team.otherProperty.id });

    const { changes } = await team[clientName].pullChanges();

    expect(changes).toMatchObject({
      turns: [{ id: turn.id }],
      properties: [{ name: 'Cedar Court' }],
    });
  });

  it('cannot read a turn of another property', async () => {
    const otherTurn = await team.createTurn({ propertyId: team.otherProperty.id });

    const response = await team[clientName].request.get(`/turns/${otherTurn.id}`);

    expect(response.status).toBe(404);
  });
});

describe('notifications', () => {
  it('reach their recipient only', async () => {
    const techPage = await team.tech.pullChanges();
    const managerPage = await manager.pullChanges();

    expect(techPage.changes.notifications).toMatchObject([{ type: 'turnAssigned' }]);
    expect(managerPage.changes.notifications).toEqual([]);
  });

  it('are withheld once their property is out of scope', async () => {
    await team.updateMember(team.tech, { propertyIds: [team.otherProperty.id] });

    const { changes } = await team.tech.pullChanges();

    expect(changes.notifications).toEqual([]);
  });
});

it("sends an SM no other member's e-mail address", async () => {
  const { changes } = await team.serviceManager.pullChanges();

  expect(changes.members.filter(({ email }) => email)).toMatchObject([{ name: 'Marcus Bell' }]);
});

it('reports a turn of another workspace as missing', async () => {
  const otherTeam = await createSyncTeam(server);

  const response = await otherTeam.manager.request.get(`/turns/${turn.id}`);

  expect(response.status).toBe(404);
});
