import { DAY_MS } from '@keyturn/domain';
import { addMilliseconds } from '../src/clock.js';

/** Returns a verifier for which a token `fake-<text>@<workspace id>` is a subscription that renews monthly. */
export function createFakePurchaseVerifier(clock) {
  return {
    listPlatforms: () => ['ios', 'android'],

    async verifyPurchase({ purchaseToken }) {
      if (!purchaseToken.startsWith('fake-')) return null;
      const [, workspaceId] = purchaseToken.split('@');
      return {
        storeId: purchaseToken,
        workspaceId,
        expiresAt: addMilliseconds(clock.getNow(), 30 * DAY_MS),
      };
    },
  };
}
