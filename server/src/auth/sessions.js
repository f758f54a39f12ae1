import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '@keyturn/domain';
import { addMilliseconds } from '../clock.js';
import { ApiError } from '../http/ApiError.js';
import { listFieldNames } from '../sync/tables.js';
import { assertActiveMember } from './authenticateRequest.js';
import { generateToken, hashSecret } from './tokens.js';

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
 */
export async function issueSession({ config, database, clock }, token) {
  const { userId, memberId } = token;
  const member = await database('members')
    .where({ id: memberId, userId })
    .first(listFieldNames('members'));
  assertActiveMember(member);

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

/**
 * Exchanges a refresh token for a new pair. The token stays valid until its successor is first
 * used, so a lost response never signs the user out.
 * @param {object} services
 * @param {{refreshToken: string, memberId?: string}} body `memberId` switches the workspace.
 */
export async function refreshSession(services, { refreshToken, memberId }) {
  const { config, database, clock } = services;
  const token = await database('sessionTokens')
    .where({ refreshTokenHash: hashSecret(refreshToken, config) })
    .where('refreshExpiresAt', '>', clock.getNow())
    .first();
  if (!token) throw new ApiError('invalid_token', 'The refresh token is unknown or expired');

  const { id, userId, sessionId, predecessorId } = token;
  const session = await issueSession(services, {
    userId,
    sessionId,
    memberId: memberId ?? token.memberId,
    predecessorId: id,
  });
  if (predecessorId) {
    await database('sessionTokens')
      .where({ sessionId })
      .where((query) => query.where({ id: predecessorId }).orWhere({ predecessorId }))
      .whereNot({ id })
      .delete();
  }
  return session;
}

export async function revokeSession({ database }, sessionId) {
  await database('sessionTokens').where({ sessionId }).delete();
}
