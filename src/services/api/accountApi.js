import { createUnreachableError } from './ApiError';

/** @typedef {import('./schema').components['schemas']['Account']} Account */

/** @returns {Promise<Account>} */
export async function getAccount(sendRequest) {
  const account = await sendRequest({ url: '/account' });
  if (!account?.memberships) throw createUnreachableError('Response of /account lacks memberships');
  return account;
}

/**
 * @param {Function} sendRequest
 * @param {import('./authApi').BodyOf<'updateAccount'>} body
 * @returns {Promise<Account>}
 */
export function updateAccount(sendRequest, body) {
  return sendRequest({ method: 'patch', url: '/account', data: body });
}

/**
 * @param {Function} sendRequest
 * @param {import('./authApi').BodyOf<'verifyEmail'>} body
 * @returns {Promise<Account>}
 */
export function verifyEmail(sendRequest, body) {
  return sendRequest({ method: 'post', url: '/account/email/verify', data: body });
}

/** @param {Function} sendRequest @param {import('./authApi').BodyOf<'changePassword'>} body */
export function changePassword(sendRequest, body) {
  return sendRequest({ method: 'post', url: '/account/password', data: body });
}

/** @param {Function} sendRequest @param {import('./authApi').BodyOf<'deleteAccount'>} body */
export function deleteAccount(sendRequest, body) {
  return sendRequest({ method: 'delete', url: '/account', data: body });
}
