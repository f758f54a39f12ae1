/** A failed request. `code` is the server's error code, or `unreachable` when the server did not answer. */
export class ApiError extends Error {
  /**
   * @param {import('./schema').components['schemas']['Error']} error
   * @param {number} [status] The HTTP status, when there was a response.
   */
  constructor({ code, message, details = {} }, status) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.details = details;
    this.status = status;
  }
}

export function createUnreachableError(message, status) {
  return new ApiError({ code: 'unreachable', message }, status);
}
