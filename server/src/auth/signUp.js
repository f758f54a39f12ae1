import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@keyturn/domain';
import { hash as hashPassword } from '@node-rs/argon2';
import { addMilliseconds } from '../clock.js';
import { incrementVersion } from '../database/writeWorkspace.js';
import { ApiError } from '../http/ApiError.js';
import { issueSession } from './sessions.js';

const TRIAL_DURATION_MS = 30 * DAY_MS;

/** Creates a workspace on trial with `user` as its PM, and returns that member's id. */
async function createWorkspace(transaction, { name, user, now }) {
  const workspaceId = randomUUID();
  await transaction('workspaces').insert({
    id: workspaceId,
    name,
    createdAt: now,
    trialEndsAt: addMilliseconds(now, TRIAL_DURATION_MS),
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

export async function signUp(services, { name, email, password, workspaceName }) {
  const now = services.clock.getNow();
  const passwordHash = await hashPassword(password);
  const token = await services.database.transaction(async (transaction) => {
    const [user] = await transaction('users')
      .insert({ name, email, passwordHash, createdAt: now })
      .onConflict('email')
      .ignore()
      .returning(['id', 'name', 'email']);
    if (!user)
      throw new ApiError('email_taken', 'An account with this e-mail address exists', {
        field: 'email',
      });
    return {
      userId: user.id,
      memberId: await createWorkspace(transaction, { name: workspaceName, user, now }),
    };
  });
  return issueSession(services, token);
}
