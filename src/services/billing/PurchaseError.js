/** A purchase that the app store did not complete. The app translates `code`. */
export class PurchaseError extends Error {
  /**
   * @param {'purchase_cancelled'|'purchase_refused'|'purchase_pending'|'purchase_owned'|'purchase_unconfirmed'|'purchase_unsupported'|'nothing_to_restore'|'store_unavailable'} code
   * @param {string} message
   */
  constructor(code, message) {
    super(message);
    this.name = 'PurchaseError';
    this.code = code;
  }
}
