import { createBilling } from '../src/services/billing/createBilling';
import { PurchaseError } from '../src/services/billing/PurchaseError';
import { createId } from '../src/services/createId';
import { selectMember } from '../src/store/slices/workspaceSelectors';

const PLANS = [
  { plan: 'monthly', displayPrice: '$79.00' },
  { plan: 'yearly', displayPrice: '$790.00' },
];

/** A `Billing` on an app store in memory. The dev server accepts its `fake-` purchase tokens. */
export function createFakeBilling({ store, sessionManager }) {
  const purchases = [];
  let purchaseOutcome = 'approved';

  const storefront = {
    platform: 'ios',
    listPlans: async () => PLANS,
    listPurchases: async () => purchases,
    refreshPurchases: async () => {},
    finishRenewals: async () => {},
    openManagement: async () => {},

    async requestPurchase(plan, workspaceId) {
      if (purchaseOutcome !== 'approved')
        throw new PurchaseError(
          `purchase_${purchaseOutcome}`,
          `Purchase of plan ${plan} is ${purchaseOutcome}`,
        );
      purchases.unshift({
        purchaseToken: `fake-${plan}-${createId()}@${workspaceId}`,
        isFinished: false,
      });
      return purchases[0];
    },

    async finishPurchase(purchase) {
      purchase.isFinished = true;
    },
  };
  const billing = createBilling(storefront, { store, sessionManager });

  return {
    ...billing,
    purchases,

    /** @param {'approved'|'refused'|'cancelled'|'pending'} outcome The store's response to later purchases. */
    setPurchaseOutcome(outcome) {
      purchaseOutcome = outcome;
    },

    /** @param {'trial'|'active'|'lapsed'} state Set through the dev server, which holds the state. */
    async setStatus(state) {
      const url = `/dev/workspaces/${selectMember(store.getState()).workspaceId}/subscription`;
      await sessionManager.sendRequest({ method: 'post', url, params: { state } });
      return billing.getStatus();
    },
  };
}
