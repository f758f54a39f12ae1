import { hash as hashPassword, verify as verifyPassword } from '@node-rs/argon2';
import { ApiError } from '../http/ApiError.js';
import { issueSession, listMemberships } from './sessions.js';

async function isPasswordCorrect(user, password) {
  if (user?.passwordHash) return verifyPassword(user.passwordHash, password);
  // Hashing takes as long as verifying, so the response time does not reveal whether the user exists.
  await hashPassword(password);
  return false;
}

export async function signInWithPassword(services, { email, password }) {
  const user = await services.database('users').where({ email }).first();
  if (!(await isPasswordCorrect(user, password))) {
    throw new ApiError('invalid_credentials', 'The e-mail address and password do not match');
  }
  const [membership] = await listMemberships(services.database, user.id);
  if (!membership)
    throw new ApiError('no_workspace', `User ${user.id} is not a member of any workspace`);
  return issueSession(services, { userId: user.id, memberId: membership.memberId });
}
