import { randomUUID } from 'node:crypto';
import { renameUser } from '../account/renameUser.js';
import { getTrialEnd } from '../billing/setSubscription.js';
import { incrementVersion } from '../database/writeWorkspace.js';
import { runWithCode, runWithPassword } from './credentials.js';
import { issueSession, listMemberships } from './sessions.js';
import { createEmailTakenError, insertUser } from './users.js';

/** Creates a workspace on trial with `user` as its PM, and returns that member's id. */
async function createWorkspace(transaction, { name, user, now }) {
  const workspaceId = randomUUID();
  await transaction('workspaces').insert({
    id: workspaceId,
    name,
    createdAt: now,
    trialEndsAt: getTrialEnd(now),
    version: 1,
  });
  await transaction('workspaceVersions').insert({
    workspaceId,
    version: 0,
    commitId: randomUUID(),
  });
  const version = await incrementVersion(transaction, workspaceId);
  const [member] = await transaction('members')
    .insert({
      workspaceId,
      userId: user.id,
      name: user.name,
      email: user.email,
      role: 'PM',
      version,
    })
    .returning('id');
  return member.id;
}

/** An account whose every membership has ended can start over with a workspace of its own. */
async function reuseUser(transaction, user, name) {
  const memberships = await listMemberships(transaction, user.id);
  if (memberships.length > 0) throw createEmailTakenError();
  await renameUser(transaction, user.id, name);
  return { ...user, name };
}

/**
 * Creates a workspace and returns the session of its PM.
 * @param {object} services
 * @param {{name: string, email: string, workspaceName: string, password?: string, code?: string, locale?: string}} body
 */
export async function signUp(services, { workspaceName, code, ...userFields }) {
  const { database, clock } = services;
  const { name, email, password } = userFields;
  const now = clock.getNow();

  async function completeSignUp(transaction, existingUser) {
    const user = existingUser
      ? await reuseUser(transaction, existingUser, name)
      : await insertUser(transaction, { ...userFields, isVerified: Boolean(code) }, now);
    const memberId = await createWorkspace(transaction, { name: workspaceName, user, now });
    return issueSession(services, { userId: user.id, memberId }, transaction);
  }

  if (code) return runWithCode(services, { email, code, password }, completeSignUp);
  if (await database('users').where({ email }).first('id')) {
    const credentials = { email, password, createError: createEmailTakenError };
    return runWithPassword(services, credentials, completeSignUp);
  }
  return database.transaction((transaction) => completeSignUp(transaction));
}
