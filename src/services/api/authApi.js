/** @typedef {import('./schema').components['schemas']['Session']} Session */

/**
 * @param {Function} sendRequest
 * @param {import('./schema').operations['signIn']['requestBody']['content']['application/json']} body
 * @returns {Promise<Session>}
 */
export function signIn(sendRequest, body) {
  return sendRequest({ method: 'post', url: '/auth/login', data: body });
}

/**
 * @param {Function} sendRequest
 * @param {import('./schema').operations['refreshSession']['requestBody']['content']['application/json']} body
 * @returns {Promise<Session>}
 */
export function refreshSession(sendRequest, body) {
  return sendRequest({ method: 'post', url: '/auth/refresh', data: body });
}

export function revokeSession(sendRequest) {
  return sendRequest({ method: 'post', url: '/auth/logout' });
}
