import { DAY_MS } from '@keyturn/domain';
import { addMilliseconds } from '../src/clock.js';

/** Returns a verifier for which every token that starts with `fake-` is a subscription that renews monthly. */
export function createFakePurchaseVerifier(clock) {
  return {
    async verifyPurchase({ purchaseToken }) {
      if (!purchaseToken.startsWith('fake-')) return null;
      return { storeId: purchaseToken, expiresAt: addMilliseconds(clock.getNow(), 30 * DAY_MS) };
    },
  };
}
