/** The request field that each of these errors is about, so that a form shows it beside that field. */
const FIELDS_BY_CODE = {
  already_invited: 'email',
  already_member: 'email',
  email_taken: 'email',
  invalid_code: 'code',
  invalid_credentials: 'password',
  wrong_password: 'currentPassword',
};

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
    this.details = { field: FIELDS_BY_CODE[code], ...details };
    this.status = status;
  }
}

export function createUnreachableError(message, status) {
  return new ApiError({ code: 'unreachable', message }, status);
}
