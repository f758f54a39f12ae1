import { refreshSession } from '../api/authApi';
import { addBearerToken } from '../api/createHttpClient';

/**
 * Returns a client that sends requests with one member's tokens and refreshes them on demand.
 * @param {object} options
 * @param {import('../api/authApi').Session} options.session
 * @param {(config: object) => Promise<object>} options.sendPublicRequest
 * @param {(session: object) => Promise<void>} options.onChange Stores the changed session.
 * @param {(code: 'invalid_token'|'member_removed') => void} options.onSessionEnd
 */
export function createMemberClient({
  session: initialSession,
  sendPublicRequest,
  onChange,
  onSessionEnd,
}) {
  let session = initialSession;
  let runningRefresh = null;

  function setSession(nextSession) {
    session = nextSession;
    return onChange(nextSession);
  }

  async function runRefresh() {
    try {
      const nextSession = await refreshSession(sendPublicRequest, {
        refreshToken: session.refreshToken,
      });
      await setSession(nextSession);
    } finally {
      runningRefresh = null;
    }
  }

  async function sendWithRefresh(config) {
    const { accessToken } = session;
    try {
      return await sendPublicRequest(addBearerToken(config, accessToken));
    } catch (error) {
      if (error.code !== 'invalid_token') throw error;
    }
    if (accessToken === session.accessToken) await (runningRefresh ??= runRefresh());
    return sendPublicRequest(addBearerToken(config, session.accessToken));
  }

  async function sendRequest(config) {
    try {
      return await sendWithRefresh(config);
    } catch (error) {
      if (error.code === 'invalid_token' || error.code === 'member_removed')
        onSessionEnd(error.code);
      throw error;
    }
  }

  return {
    sendRequest,
    getSession: () => session,
    setMemberships: (memberships) => setSession({ ...session, memberships }),
  };
}
