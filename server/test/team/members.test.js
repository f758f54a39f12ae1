import {
  buildPropertyArgs,
  buildTurnArgs,
  buildVendorArgs,
} from '@keyturn/domain/test/support/argumentBuilders.js';
import { beforeEach, describe, expect, it } from 'vitest';
import { getOutcome, refreshTokens, setSubscriptionState } from '../support/accounts.js';
import { useTestServer } from '../support/useTestServer.js';
import { addMember, createWorkspace } from '../support/workspaces.js';

const server = useTestServer();
let manager;
let tech;

beforeEach(async () => {
  manager = await createWorkspace(server);
  tech = await addMember(server, manager, { role: 'Tech', propertyIds: ['cedar', 'maple'] });
  for (const propertyId of tech.member.propertyIds) {
    await manager.applyMutation('createProperty', buildPropertyArgs({ id: propertyId }));
    await manager.applyMutation(
      'createTurn',
      buildTurnArgs({ id: `${propertyId}Turn`, propertyId, techId: tech.member.id }),
    );
  }
});

function updateMember({ member }, fields, actor = manager) {
  return actor.request.patch(`/members/${member.id}`).send(fields);
}

function removeMember({ member }) {
  return manager.request.delete(`/members/${member.id}`);
}

async function listAssignedTurnIds() {
  const { changes } = await manager.pullChanges();
  return changes.turns.filter(({ techId }) => techId !== null).map(({ id }) => id);
}

describe('PATCH /members/:id', () => {
  it('makes a member PM in a lapsed workspace', async () => {
    await setSubscriptionState(server, manager, 'lapsed');

    const { body } = await updateMember(tech, { role: 'PM' });

    expect(body.role).toBe('PM');
  });

  it("resets the member's next pull to the new scope", async () => {
    const { cursor } = await tech.pullChanges();

    await updateMember(tech, { propertyIds: ['maple'] }).expect(200);

    expect(await tech.pullChanges(cursor)).toMatchObject({
      requiresReset: true,
      changes: { turns: [{ id: 'mapleTurn' }] },
    });
  });

  it('applies a new role to the token that the member already has', async () => {
    await updateMember(tech, { role: 'SM' }).expect(200);

    const results = await tech.pushMutations([{ type: 'createVendor', args: buildVendorArgs() }]);

    expect(results).toMatchObject([{ status: 'applied' }]);
  });

  it('clears the properties of a member who becomes a Vendor', async () => {
    await manager.applyMutation('createVendor', buildVendorArgs({ id: 'brightline' }));

    const { body } = await updateMember(tech, { role: 'Vendor', vendorId: 'brightline' });

    expect(body).toMatchObject({ role: 'Vendor', vendorId: 'brightline', propertyIds: [] });
  });

  it.each([
    ['vendorId', { role: 'Vendor' }],
    ['vendorId', { role: 'Vendor', vendorId: 'unknown' }],
    ['propertyIds', { propertyIds: ['unknown'] }],
    ['role', { role: 'Owner' }],
  ])('names the field %s for %j', async (field, fields) => {
    const { body } = await updateMember(tech, fields);

    expect(body.error).toMatchObject({ code: 'invalid_request', details: { field } });
  });

  it('unassigns only the turns of a property that the tech loses', async () => {
    await updateMember(tech, { propertyIds: ['maple'] }).expect(200);

    expect(await listAssignedTurnIds()).toEqual(['mapleTurn']);
  });

  it('logs the unassignment as an edit by the PM', async () => {
    const { cursor } = await manager.pullChanges();

    await updateMember(tech, { propertyIds: ['maple'] }).expect(200);

    const { changes } = await manager.pullChanges(cursor);
    expect(changes.activityEntries.filter(({ type }) => type === 'turnEdited')).toMatchObject([
      {
        turnId: 'cedarTurn',
        actorName: 'Priya Shah',
        payload: { changedFields: { techId: { to: null } } },
      },
    ]);
  });

  it('unassigns every turn of a tech who gets another role', async () => {
    await updateMember(tech, { role: 'RM' }).expect(200);

    expect(await listAssignedTurnIds()).toEqual([]);
  });

  it('refuses to demote the last PM', async () => {
    expect(getOutcome(await updateMember(manager, { role: 'SM' }))).toBe('409 last_manager');
  });

  it('lets a PM take another role after promoting a successor', async () => {
    await updateMember(tech, { role: 'PM' }).expect(200);

    expect(getOutcome(await updateMember(manager, { role: 'SM' }))).toBe('200');
  });

  it('keeps one PM when two demote each other at the same time', async () => {
    const secondManager = await addMember(server, manager, { role: 'PM' });

    const responses = await Promise.all([
      updateMember(secondManager, { role: 'SM' }, manager),
      updateMember(manager, { role: 'SM' }, secondManager),
    ]);

    expect(responses.map(getOutcome).sort()).toEqual(['200', '403 forbidden']);
  });
});

describe('DELETE /members/:id', () => {
  it("tells the member's phone to wipe its data", async () => {
    await removeMember(tech).expect(204);

    expect(getOutcome(await tech.request.get('/sync'))).toBe('403 member_removed');
    expect(getOutcome(await refreshTokens(server, tech.session))).toBe('403 member_removed');
  });

  it('leaves the tech only on closed turns', async () => {
    await manager.applyMutation('cancelTurn', { turnId: 'cedarTurn' });

    await removeMember(tech).expect(204);

    expect(await listAssignedTurnIds()).toEqual(['cedarTurn']);
  });

  it('succeeds again after a lost response', async () => {
    await removeMember(tech).expect(204);

    expect(getOutcome(await removeMember(tech))).toBe('204');
  });

  it('makes the member uneditable', async () => {
    await removeMember(tech).expect(204);

    expect(getOutcome(await updateMember(tech, { role: 'PM' }))).toBe('404 not_found');
  });

  it('refuses to remove the last PM', async () => {
    expect(getOutcome(await removeMember(manager))).toBe('409 last_manager');
  });
});
