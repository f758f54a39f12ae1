import { createUnreachableError } from './ApiError';

/** @typedef {import('./schema').components['schemas']['Session']} Session */

/**
 * @template {keyof import('./schema').operations} OperationId
 * @typedef {import('./schema').operations[OperationId]['requestBody']['content']['application/json']} BodyOf
 */

/**
 * Rejects other JSON, such as a captive portal's, which would otherwise replace the stored tokens.
 * @returns {Promise<Session>}
 */
async function requestSession(sendRequest, url, body) {
  const session = await sendRequest({ method: 'post', url, data: body });
  if (!session?.refreshToken) throw createUnreachableError(`Response of ${url} lacks refreshToken`);
  return session;
}

/** @param {Function} sendRequest @param {BodyOf<'signUp'>} body */
export function signUp(sendRequest, body) {
  return requestSession(sendRequest, '/auth/signup', body);
}

/** @param {Function} sendRequest @param {BodyOf<'signIn'>} body */
export function signIn(sendRequest, body) {
  return requestSession(sendRequest, '/auth/login', body);
}

/** @param {Function} sendRequest @param {BodyOf<'requestCode'>} body */
export function requestCode(sendRequest, body) {
  return sendRequest({ method: 'post', url: '/auth/code/request', data: body });
}

/** @param {Function} sendRequest @param {BodyOf<'verifyCode'>} body `password` replaces the account's password. */
export function verifyCode(sendRequest, body) {
  return requestSession(sendRequest, '/auth/code/verify', body);
}

/** @param {Function} sendRequest @param {BodyOf<'refreshSession'>} body */
export function refreshSession(sendRequest, body) {
  return requestSession(sendRequest, '/auth/refresh', body);
}

export function revokeSession(sendRequest) {
  return sendRequest({ method: 'post', url: '/auth/logout' });
}

/** @param {Function} sendRequest @param {BodyOf<'previewInvite'>} body */
export function previewInvite(sendRequest, body) {
  return sendRequest({ method: 'post', url: '/invites/preview', data: body });
}

/** @param {Function} sendRequest @param {BodyOf<'acceptInvite'>} body */
export function acceptInvite(sendRequest, body) {
  return requestSession(sendRequest, '/invites/accept', body);
}
