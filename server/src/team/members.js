import { ApiError } from '../http/ApiError.js';
import { listFieldNames } from '../sync/tables.js';
import { resolveAccess, writeTeam } from './access.js';
import { unassignTurns } from './unassignTurns.js';

export async function isLastManager(transaction, { id, workspaceId }) {
  const managerIds = await transaction('members')
    .where({ workspaceId, role: 'PM', active: true })
    .pluck('id');
  return managerIds.length === 1 && managerIds[0] === id;
}

async function assertNotLastManager(transaction, member) {
  if (await isLastManager(transaction, member)) {
    throw new ApiError('last_manager', `Member ${member.id} is the last PM of the workspace`);
  }
}

async function getMember(transaction, condition) {
  const member = await transaction('members').where(condition).first();
  if (!member) throw new ApiError('not_found', `No member with id ${condition.id}`);
  return member;
}

/**
 * Writes `fields` to a member, unassigns the turns that they lose, and returns the Member row.
 * @param {object} services
 * @param {import('knex').Knex.Transaction} transaction Holds the workspace's lock.
 * @param {{actor: object, memberId: string, version: number}} change
 * @param {object} fields
 */
export async function saveMember(services, transaction, { actor, memberId, version }, fields) {
  const [member] = await transaction('members')
    .where({ id: memberId })
    .update({ ...fields, version })
    .returning(listFieldNames('members'));
  await unassignTurns(services, transaction, { member, actor });
  return member;
}

export function updateMember(services, actor, memberId, fields) {
  const { workspaceId } = actor;
  return writeTeam(services.database, actor, async (transaction, version) => {
    const member = await getMember(transaction, { workspaceId, id: memberId, active: true });
    const access = await resolveAccess(transaction, workspaceId, { ...member, ...fields });
    if (access.role !== 'PM') await assertNotLastManager(transaction, member);
    return saveMember(services, transaction, { actor, memberId, version }, access);
  });
}

export function removeMember(services, actor, memberId) {
  return writeTeam(services.database, actor, async (transaction, version) => {
    const member = await getMember(transaction, { workspaceId: actor.workspaceId, id: memberId });
    await assertNotLastManager(transaction, member);
    await saveMember(services, transaction, { actor, memberId, version }, { active: false });
  });
}
