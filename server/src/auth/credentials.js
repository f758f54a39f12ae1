import { hash as hashPassword, verify as verifyPassword } from '@node-rs/argon2';
import { ApiError } from '../http/ApiError.js';
import { redeemCode } from './codes.js';
import { revokeOtherSessions } from './sessions.js';
import { lockUser, markEmailVerified } from './users.js';

/**
 * @callback UserOperation
 * @param {import('knex').Knex.Transaction} transaction Holds the user's lock.
 * @param {object|undefined} user
 */

function createCredentialsError() {
  return new ApiError('invalid_credentials', 'The e-mail address and password do not match');
}

async function isPasswordCorrect(user, password) {
  if (user?.passwordHash) return verifyPassword(user.passwordHash, password);
  // Hashing takes as long as verifying, so the response time does not reveal whether the user exists.
  await hashPassword(password);
  return false;
}

/**
 * Sets the password, or removes it when `password` is absent, and revokes every session of the
 * user except `sessionId`.
 */
export async function replacePassword(transaction, { userId, sessionId }, password) {
  const passwordHash = password ? await hashPassword(password) : null;
  await transaction('users').where({ id: userId }).update({ passwordHash });
  await revokeOtherSessions(transaction, { userId, sessionId });
}

/**
 * Checks a password, then returns the result of `operation`.
 * @param {object} services
 * @param {{email: string, password: string, createError?: () => Error}} credentials `createError`
 *   returns the error for a wrong password.
 * @param {UserOperation} operation
 */
export async function runWithPassword(
  { database, rateLimiter },
  { email, password, createError = createCredentialsError },
  operation,
) {
  await rateLimiter.countAttempt('passwordAttemptsByEmail', email);
  const user = await database('users').where({ email }).first();
  if (!(await isPasswordCorrect(user, password))) throw createError();
  await rateLimiter.resetAttempts('passwordAttemptsByEmail', email);

  return database.transaction(async (transaction) => {
    // The password may have been replaced while it was being verified.
    const lockedUser = await lockUser(transaction, {
      id: user.id,
      passwordHash: user.passwordHash,
    });
    if (!lockedUser) throw createError();
    return operation(transaction, lockedUser);
  });
}

/**
 * Redeems a code from outside a session, then returns the result of `operation`, whose `user` is
 * `undefined` when the address has no account.
 * @param {object} services
 * @param {{email: string, code: string, password?: string}} credentials `password` becomes the
 *   password of an existing account.
 * @param {UserOperation} operation
 */
export async function runWithCode(services, { email, code, password }, operation) {
  const result = await redeemCode(services, { email, code }, async (transaction) => {
    const user = await lockUser(transaction, { email });
    // Anyone could have created an unverified account, so its password and sessions are not trusted.
    if (user && (password || !user.emailVerifiedAt)) {
      await replacePassword(transaction, { userId: user.id }, password);
      await markEmailVerified(transaction, user.id, services.clock.getNow());
    }
    return operation(transaction, user);
  });
  // Wrong guesses usually precede a reset, and must not lock the new password out.
  await services.rateLimiter.resetAttempts('passwordAttemptsByEmail', email);
  return result;
}
