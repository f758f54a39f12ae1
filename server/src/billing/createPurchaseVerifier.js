import { SUBSCRIPTION_PRODUCT_IDS } from '@keyturn/domain';
import { ApiError } from '../http/ApiError.js';
import { fetchAppStorePurchase } from './fetchAppStorePurchase.js';
import { fetchGooglePlayPurchase } from './fetchGooglePlayPurchase.js';

/**
 * @typedef {object} StorePurchase
 * @property {string} storeId Stays the same across renewals.
 * @property {string} [replacedStoreId] The purchase that this one continues after a change of plan.
 * @property {string} [workspaceId] What the app gave the store as the account id of the purchase.
 * @property {string} productId
 * @property {boolean} isTest Whether it was made in a sandbox, without payment.
 * @property {string|null} expiresAt `null` when it grants no access, for example after a refund.
 */

export function createPurchaseVerifier(config, logger) {
  const storesByPlatform = {
    ios: { settings: config.appStore, fetchPurchase: fetchAppStorePurchase },
    android: { settings: config.googlePlay, fetchPurchase: fetchGooglePlayPurchase },
  };

  function grantsAccess({ productId, isTest, expiresAt }) {
    const isOwnProduct = Object.values(SUBSCRIPTION_PRODUCT_IDS).includes(productId);
    return isOwnProduct && expiresAt !== null && (!isTest || config.acceptsTestPurchases);
  }

  return {
    /** Returns the platforms whose store credentials are configured. */
    listPlatforms: () =>
      Object.keys(storesByPlatform).filter((platform) => storesByPlatform[platform].settings),

    /**
     * Asks the store about a purchase. Throws `billing_unavailable` when it gets no answer.
     * @param {{platform: 'ios'|'android', purchaseToken: string}} receipt
     * @returns {Promise<StorePurchase|null>} `null` when the purchase is unknown or grants no access.
     */
    async verifyPurchase({ platform, purchaseToken }) {
      const { settings, fetchPurchase } = storesByPlatform[platform];
      if (!settings) {
        throw new ApiError('billing_unavailable', `No store credentials for platform ${platform}`);
      }
      try {
        const purchase = await fetchPurchase(settings, purchaseToken);
        return purchase && grantsAccess(purchase) ? purchase : null;
      } catch (error) {
        logger.error({ err: error, platform }, 'Store request failed');
        throw new ApiError('billing_unavailable', `The store of platform ${platform} failed`);
      }
    },
  };
}
