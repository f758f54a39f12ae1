import { createUnreachableError } from './ApiError';

/** Long enough for a full page, push or photo on a 100 kbit/s link. */
const TRANSFER_TIMEOUT_MS = 120_000;

/**
 * @template {keyof import('./schema').operations} OperationId
 * @typedef {Promise<import('./schema').operations[OperationId]['responses'][200]['content']['application/json']>} ResponseOf
 */

/** @param {(config: object) => Promise<object>} sendRequest Sends a request as one member. */
export function createSyncApi(sendRequest) {
  /** `expectedField` tells the API's response from other JSON, so nothing is acknowledged by mistake. */
  async function sendTransfer(config, expectedField) {
    const body = await sendRequest({ timeout: TRANSFER_TIMEOUT_MS, ...config });
    if (!body?.[expectedField])
      throw createUnreachableError(`Response of ${config.url} lacks ${expectedField}`);
    return body;
  }

  return {
    /** @returns {ResponseOf<'pullChanges'>} */
    pullChanges: (cursor, signal) =>
      sendTransfer({ url: '/sync', params: { since: cursor }, signal }, 'cursor'),

    /** @returns {ResponseOf<'pushMutations'>} */
    pushMutations: (body, signal) =>
      sendTransfer({ method: 'post', url: '/sync', data: body, signal }, 'results'),

    /** @returns {ResponseOf<'getTurn'>} */
    getTurn: (turnId, signal) => sendTransfer({ url: `/turns/${turnId}`, signal }, 'changes'),

    /** @returns {ResponseOf<'uploadPhoto'>} */
    uploadPhoto(evidenceId, filePart, signal) {
      const data = new FormData();
      data.append('photo', filePart);
      const headers = { 'Content-Type': 'multipart/form-data' };
      return sendTransfer(
        { method: 'post', url: `/evidence/${evidenceId}/photo`, data, headers, signal },
        'uploadState',
      );
    },
  };
}
