/** A broken business rule. The app translates `code`; `message` is for logs. */
export class DomainError extends Error {
  /**
   * @param {string} code Stable snake_case identifier.
   * @param {string} message
   * @param {object} [details] JSON values for the user-facing text, such as `field` or `limit`.
   */
  constructor(code, message, details = {}) {
    super(message);
    this.name = 'DomainError';
    this.code = code;
    this.details = details;
  }
}
