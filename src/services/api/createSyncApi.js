import { createUnreachableError } from './ApiError';

/** Long enough for a full page, push or photo on a 100 kbit/s link. */
const TRANSFER_TIMEOUT_MS = 120_000;
const RESULT_STATUSES = ['applied', 'rejected'];

/**
 * @template {keyof import('./schema').operations} OperationId
 * @typedef {Promise<import('./schema').operations[OperationId]['responses'][200]['content']['application/json']>} ResponseOf
 */

function hasResultForEach(mutations, { results }) {
  return (
    results?.length === mutations.length &&
    mutations.every(
      ({ id }, index) =>
        results[index]?.id === id && RESULT_STATUSES.includes(results[index].status),
    )
  );
}

/** @param {(config: object) => Promise<object>} sendRequest Sends a request as one member. */
export function createSyncApi(sendRequest) {
  /** `isExpected` tells this request's response from other JSON, so nothing is acknowledged by mistake. */
  async function sendTransfer(config, isExpected) {
    const body = await sendRequest({ timeout: TRANSFER_TIMEOUT_MS, ...config });
    if (!body || !isExpected(body))
      throw createUnreachableError(`Response of ${config.url} does not match the request`);
    return body;
  }

  return {
    /** @returns {ResponseOf<'pullChanges'>} */
    pullChanges: (cursor, signal) =>
      sendTransfer({ url: '/sync', params: { since: cursor }, signal }, (page) =>
        Boolean(page.cursor && page.changes),
      ),

    /** @returns {ResponseOf<'pushMutations'>} */
    pushMutations: (body, signal) =>
      sendTransfer({ method: 'post', url: '/sync', data: body, signal }, (response) =>
        hasResultForEach(body.mutations, response),
      ),

    /** @returns {ResponseOf<'getTurn'>} */
    getTurn: (turnId, signal) =>
      sendTransfer(
        { url: `/turns/${turnId}`, signal },
        ({ changes }) => changes?.turns?.[0]?.id === turnId,
      ),

    /** @returns {ResponseOf<'uploadPhoto'>} */
    uploadPhoto(evidenceId, filePart, signal) {
      const data = new FormData();
      data.append('photo', filePart);
      const headers = { 'Content-Type': 'multipart/form-data' };
      return sendTransfer(
        { method: 'post', url: `/evidence/${evidenceId}/photo`, data, headers, signal },
        ({ uploadState }) => uploadState === 'uploaded',
      );
    },
  };
}
