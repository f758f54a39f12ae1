const STORE_TIMEOUT_MS = 7000;

/**
 * Returns the JSON body of a store's response, or `null` for one of `notFoundStatuses`. The error
 * for any other failure omits the URL's path, which can hold a purchase token.
 * @param {string} url
 * @param {RequestInit & {notFoundStatuses?: number[]}} options
 */
export async function requestStore(url, { notFoundStatuses = [], ...options }) {
  const response = await fetch(url, { ...options, signal: AbortSignal.timeout(STORE_TIMEOUT_MS) });
  if (response.ok) return response.json();
  await response.body?.cancel();
  if (notFoundStatuses.includes(response.status)) return null;
  throw new Error(`${new URL(url).host} responded with status ${response.status}`);
}
