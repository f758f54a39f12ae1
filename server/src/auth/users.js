import { hash as hashPassword } from '@node-rs/argon2';
import { ApiError } from '../http/ApiError.js';

export function createEmailTakenError() {
  return new ApiError('email_taken', 'An account with this e-mail address exists', {
    field: 'email',
  });
}

/**
 * Locks and returns the user who matches `condition`, if any. Issuing and revoking sessions both hold
 * this lock, so no session escapes a revocation. Take it before any workspace's lock.
 */
export function lockUser(transaction, condition) {
  return transaction('users').where(condition).forUpdate().first();
}

/**
 * @param {import('knex').Knex.Transaction} transaction
 * @param {{name: string, email: string, password?: string, locale?: string, isVerified: boolean}} fields
 * @param {string} now
 */
export async function insertUser(transaction, { name, email, password, locale, isVerified }, now) {
  const [user] = await transaction('users')
    .insert({
      name,
      email,
      locale,
      passwordHash: password ? await hashPassword(password) : null,
      emailVerifiedAt: isVerified ? now : null,
      createdAt: now,
    })
    .onConflict('email')
    .ignore()
    .returning('*');
  if (!user) throw createEmailTakenError();
  return user;
}

export async function markEmailVerified(transaction, userId, now) {
  await transaction('users')
    .where({ id: userId, emailVerifiedAt: null })
    .update({ emailVerifiedAt: now });
}
