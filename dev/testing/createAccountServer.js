import { randomUUID } from 'node:crypto';
import { createErrorResponse } from '../memoryServer/createMemoryServer';

/**
 * Puts expiring tokens and accounts in front of several in-memory workspace servers. Members with
 * the same `userId` are one account. Hand `httpAdapter` to `createTestAdapters`.
 */
export function createAccountServer(workspaceServers) {
  const memberIdsByAccessToken = new Map();
  const memberIdsByRefreshToken = new Map();

  function listEntries() {
    return workspaceServers.flatMap((server) =>
      server.workspace.getWorkspaceState().members.map((member) => ({ server, member })),
    );
  }

  function getActiveEntry(memberId) {
    if (!memberId) throw createErrorResponse(401, 'invalid_token');
    const entry = listEntries().find(({ member }) => member.id === memberId);
    if (!entry.member.active) throw createErrorResponse(403, 'member_removed');
    return entry;
  }

  function listMemberships(userId) {
    return listEntries()
      .filter(({ member }) => member.userId === userId && member.active)
      .flatMap(({ server, member }) => server.createSession(member).memberships);
  }

  function createSession({ id }) {
    const { member } = getActiveEntry(id);
    const [accessToken, refreshToken] = [randomUUID(), randomUUID()];
    memberIdsByAccessToken.set(accessToken, id);
    memberIdsByRefreshToken.set(refreshToken, id);
    return { accessToken, refreshToken, member, memberships: listMemberships(member.userId) };
  }

  function refreshSession({ refreshToken, memberId }) {
    const tokenMemberId = memberIdsByRefreshToken.get(refreshToken);
    if (!tokenMemberId) throw createErrorResponse(401, 'invalid_token');
    return createSession({ id: memberId ?? tokenMemberId });
  }

  function dispatchRequest(config) {
    const requestLine = `${config.method.toUpperCase()} ${config.url}`;
    if (requestLine === 'POST /auth/refresh')
      return { status: 200, data: refreshSession(JSON.parse(config.data)) };

    const accessToken = config.headers.Authorization.replace('Bearer ', '');
    const { server, member } = getActiveEntry(memberIdsByAccessToken.get(accessToken));
    if (requestLine === 'GET /account')
      return { status: 200, data: { memberships: listMemberships(member.userId) } };
    return server.httpAdapter({ ...config, headers: { Authorization: `Bearer ${member.id}` } });
  }

  return {
    createSession,
    expireAccessTokens: () => memberIdsByAccessToken.clear(),

    /** Has the effect of a password reset. */
    revokeAllTokens() {
      memberIdsByAccessToken.clear();
      memberIdsByRefreshToken.clear();
    },

    async httpAdapter(config) {
      try {
        return await dispatchRequest(config);
      } catch (error) {
        if (error.response) return error.response;
        throw error;
      }
    },
  };
}
