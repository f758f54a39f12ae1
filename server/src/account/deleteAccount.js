import { lockUser } from '../auth/users.js';
import { incrementVersion } from '../database/writeWorkspace.js';
import { ApiError } from '../http/ApiError.js';
import { isLastManager, saveMember } from '../team/members.js';

export const deletePhotosJob = {
  name: 'delete-photos',
  retryOptions: { retryLimit: 10, retryDelay: 60, retryBackoff: true },
  run: ({ mediaStore }, { workspaceId }) => mediaStore.deleteWorkspacePhotos(workspaceId),
};

/** Locks the workspaces in id order, which rules out a deadlock between two deletions. */
async function lockMemberships(transaction, userId) {
  const members = await transaction('members').where({ userId }).orderBy('workspaceId');
  const memberships = [];
  for (const member of members) {
    const version = await incrementVersion(transaction, member.workspaceId);
    memberships.push({ member, version, isLastManager: await isLastManager(transaction, member) });
  }
  return memberships;
}

async function assertNotLastManager(transaction, memberships) {
  const workspaceIds = memberships
    .filter((membership) => membership.isLastManager)
    .map(({ member }) => member.workspaceId);
  if (workspaceIds.length === 0) return;
  throw new ApiError('last_manager', `The user is the last PM of workspaces ${workspaceIds}`, {
    workspaceNames: await transaction('workspaces')
      .whereIn('id', workspaceIds)
      .orderBy('name')
      .pluck('name'),
  });
}

async function deleteWorkspace({ jobQueue }, transaction, workspaceId) {
  await transaction('workspaces').where({ id: workspaceId }).delete();
  await jobQueue.enqueueJob(deletePhotosJob.name, { workspaceId }, transaction);
}

async function eraseMember(services, transaction, { member, version }) {
  const change = { actor: member, memberId: member.id, version };
  await saveMember(services, transaction, change, { active: false, email: null, userId: null });
  await transaction('invites')
    .where({ workspaceId: member.workspaceId, email: member.email })
    .update({ email: '', status: 'revoked', version });
}

/**
 * Erases the user's address and credentials. The session tokens stay until they expire, so that
 * the user's other phones get `member_removed` and wipe their data.
 */
export function deleteAccount(services, userId, { deletesWorkspaces }) {
  return services.database.transaction(async (transaction) => {
    await lockUser(transaction, { id: userId });
    const memberships = await lockMemberships(transaction, userId);
    if (!deletesWorkspaces) await assertNotLastManager(transaction, memberships);

    for (const membership of memberships) {
      if (membership.isLastManager) {
        await deleteWorkspace(services, transaction, membership.member.workspaceId);
      } else {
        await eraseMember(services, transaction, membership);
      }
    }
    await transaction('users').where({ id: userId }).delete();
  });
}
