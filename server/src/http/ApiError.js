const STATUS_BY_CODE = {
  invalid_request: 400,
  invalid_code: 401,
  invalid_credentials: 401,
  invalid_token: 401,
  sign_in_required: 401,
  subscription_lapsed: 402,
  forbidden: 403,
  invite_email_mismatch: 403,
  member_removed: 403,
  no_workspace: 403,
  account_not_found: 404,
  invite_not_found: 404,
  not_found: 404,
  photo_not_uploaded: 404,
  already_invited: 409,
  already_member: 409,
  email_taken: 409,
  last_manager: 409,
  purchase_in_use: 409,
  invite_expired: 410,
  invite_revoked: 410,
  invite_used: 410,
  payload_too_large: 413,
  invalid_photo: 422,
  purchase_invalid: 422,
  wrong_password: 422,
  rate_limited: 429,
  internal_error: 500,
  billing_unavailable: 503,
  service_unavailable: 503,
};

/** An error response. `code` selects the HTTP status and the text that the app shows. */
export class ApiError extends Error {
  /**
   * @param {keyof typeof STATUS_BY_CODE} code
   * @param {string} message
   * @param {object} [details]
   */
  constructor(code, message, details = {}) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.details = details;
  }
}

/** Returns the HTTP status of an error code. The codes of business rules map to 422. */
export function getHttpStatus(code) {
  return STATUS_BY_CODE[code] ?? 422;
}

/** Returns the wire format of an `ApiError` or a `DomainError`. */
export function describeError({ code, message, details }) {
  return { code, message, details };
}
