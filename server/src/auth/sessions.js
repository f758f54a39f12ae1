import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '@keyturn/domain';
import { addMilliseconds } from '../clock.js';
import { ApiError } from '../http/ApiError.js';
import { listFieldNames } from '../sync/tables.js';
import { assertActiveMember } from './authenticateRequest.js';
import { generateToken, hashSecret } from './tokens.js';
import { lockUser } from './users.js';

const ACCESS_TOKEN_LIFETIME_MS = HOUR_MS;
const REFRESH_TOKEN_LIFETIME_MS = 90 * DAY_MS;

export function listMemberships(database, userId) {
  return database('members')
    .join('workspaces', 'workspaces.id', 'members.workspaceId')
    .where({ userId, active: true })
    .orderBy('workspaces.createdAt')
    .select('members.id as memberId', 'workspaceId', 'workspaces.name as workspaceName', 'role');
}

/**
 * Issues a token pair for one of the user's members and returns the body of a sign-in response.
 * @param {object} services
 * @param {{userId: string, memberId: string, sessionId?: string, predecessorId?: string}} token
 *   `sessionId` and `predecessorId` continue an existing session.
 * @param {import('knex').Knex} [database] The transaction that holds the user's lock.
 */
export async function issueSession(services, token, database = services.database) {
  const { config, clock } = services;
  const { userId, memberId } = token;
  const member = await database('members')
    .where({ id: memberId, userId })
    .first(listFieldNames('members'));
  assertActiveMember(member);
  await database('users').where({ id: userId }).update({ lastMemberId: memberId });

  const [accessToken, refreshToken] = [generateToken(), generateToken()];
  await database('sessionTokens').insert({
    sessionId: randomUUID(),
    ...token,
    accessTokenHash: hashSecret(accessToken, config),
    accessExpiresAt: addMilliseconds(clock.getNow(), ACCESS_TOKEN_LIFETIME_MS),
    refreshTokenHash: hashSecret(refreshToken, config),
    refreshExpiresAt: addMilliseconds(clock.getNow(), REFRESH_TOKEN_LIFETIME_MS),
  });
  return {
    accessToken,
    refreshToken,
    member,
    memberships: await listMemberships(database, userId),
  };
}

/** Returns an unexpired token that matches `condition` and its locked user. Throws `invalid_token` for none. */
export async function lockSession(transaction, condition, now) {
  const selectToken = (columnName) =>
    transaction('sessionTokens')
      .where(condition)
      .where('refreshExpiresAt', '>', now)
      .first(columnName);
  const user = await lockUser(transaction, { id: selectToken('userId') });
  const token = await selectToken('*');
  if (!token) throw new ApiError('invalid_token', 'The token is unknown or expired');
  if (!user) throw new ApiError('member_removed', 'The account was deleted');
  return { user, token };
}

/**
 * Exchanges a refresh token for a new pair. The token stays valid until its successor is first
 * used, so a lost response never signs the user out.
 * @param {object} services
 * @param {{refreshToken: string, memberId?: string}} body `memberId` switches the workspace.
 */
export function refreshSession(services, { refreshToken, memberId }) {
  const { config, database, clock } = services;
  const refreshTokenHash = hashSecret(refreshToken, config);
  return database.transaction(async (transaction) => {
    const { token } = await lockSession(transaction, { refreshTokenHash }, clock.getNow());
    const { id, userId, sessionId, predecessorId } = token;
    if (predecessorId) {
      await transaction('sessionTokens')
        .where({ sessionId })
        .where((query) => query.where({ id: predecessorId }).orWhere({ predecessorId }))
        .whereNot({ id })
        .delete();
    }
    const successor = {
      userId,
      sessionId,
      memberId: memberId ?? token.memberId,
      predecessorId: id,
    };
    return issueSession(services, successor, transaction);
  });
}

async function deleteSessions(transaction, userId, condition) {
  await lockUser(transaction, { id: userId });
  await transaction('sessionTokens').where({ userId }).where(condition).delete();
  await transaction('pushTokens').where({ userId }).where(condition).delete();
}

export function revokeSession({ database }, { userId, sessionId }) {
  return database.transaction((transaction) => deleteSessions(transaction, userId, { sessionId }));
}

/** Revokes every session of the user except `sessionId`, or all of them when that is absent. */
export function revokeOtherSessions(transaction, { userId, sessionId = null }) {
  return deleteSessions(transaction, userId, (query) => query.whereNot({ sessionId }));
}
