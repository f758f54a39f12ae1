import { incrementVersion } from '../database/writeWorkspace.js';

/** Sets the name of the user and of their active members. Past activity entries keep the old name. */
export async function renameUser(transaction, userId, name) {
  await transaction('users').where({ id: userId }).update({ name });
  const members = await transaction('members')
    .where({ userId, active: true })
    .whereNot({ name })
    .orderBy('workspaceId');
  for (const { id, workspaceId } of members) {
    const version = await incrementVersion(transaction, workspaceId);
    await transaction('members').where({ id }).update({ name, version });
  }
}
