import { create as createAxios, isAxiosError } from 'axios';
import { ApiError, createUnreachableError } from './ApiError';

const REQUEST_TIMEOUT_MS = 20_000;

/** A response that is not in the API's format comes from a proxy or a captive portal. */
function readResponse({ status, data }) {
  if (status === 204) return null;
  if (status === 200 && typeof data === 'object' && data !== null) return data;
  if (typeof data?.error?.code === 'string') throw new ApiError(data.error, status);
  throw createUnreachableError(`Response with status ${status} is not from the API`, status);
}

/**
 * @param {{apiUrl: string, httpAdapter?: import('axios').AxiosAdapter}} options
 * @returns {(config: import('axios').AxiosRequestConfig) => Promise<object|null>} Resolves to the
 *   response body, and rejects with `ApiError`.
 */
export function createHttpClient({ apiUrl, httpAdapter }) {
  const client = createAxios({
    baseURL: apiUrl,
    adapter: httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: null,
  });

  return async function sendRequest(config) {
    try {
      return readResponse(await client.request(config));
    } catch (error) {
      throw isAxiosError(error) ? createUnreachableError(error.message) : error;
    }
  };
}

export function addBearerToken(config, accessToken) {
  return { ...config, headers: { ...config.headers, Authorization: `Bearer ${accessToken}` } };
}
