import { redeemCode } from '../auth/codes.js';
import { replacePassword, runWithPassword } from '../auth/credentials.js';
import { listMemberships, lockSession } from '../auth/sessions.js';
import { markEmailVerified } from '../auth/users.js';
import { ApiError } from '../http/ApiError.js';
import { renameUser } from './renameUser.js';

export async function getAccount(database, userId) {
  const user = await database('users').where({ id: userId }).first();
  if (!user) throw new ApiError('member_removed', `User ${userId} was deleted`);
  return {
    name: user.name,
    email: user.email,
    locale: user.locale,
    emailVerifiedAt: user.emailVerifiedAt,
    hasPassword: user.passwordHash !== null,
    memberships: await listMemberships(database, userId),
  };
}

export function updateAccount({ database }, userId, { name, locale }) {
  return database.transaction(async (transaction) => {
    if (locale) await transaction('users').where({ id: userId }).update({ locale });
    if (name) await renameUser(transaction, userId, name);
    return getAccount(transaction, userId);
  });
}

/** The session's owner proves the address, so the password and the other sessions stay valid. */
export function verifyEmail(services, { userId, member }, code) {
  return redeemCode(services, { email: member.email, code }, async (transaction) => {
    await markEmailVerified(transaction, userId, services.clock.getNow());
    return getAccount(transaction, userId);
  });
}

function createWrongPasswordError() {
  return new ApiError('wrong_password', 'currentPassword is missing or wrong', {
    field: 'currentPassword',
  });
}

export async function changePassword(services, auth, { currentPassword = '', password }) {
  async function savePassword(transaction) {
    // A sign-in by code may have removed the password and revoked this session since it was authenticated.
    await lockSession(transaction, { sessionId: auth.sessionId }, services.clock.getNow());
    await replacePassword(transaction, auth, password);
  }

  const { email, hasPassword } = await getAccount(services.database, auth.userId);
  if (!hasPassword) return services.database.transaction(savePassword);
  const credentials = { email, password: currentPassword, createError: createWrongPasswordError };
  return runWithPassword(services, credentials, savePassword);
}
