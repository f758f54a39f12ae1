import { hash } from 'node:crypto';
import { writeWorkspace } from '../database/writeWorkspace.js';
import { ApiError } from '../http/ApiError.js';

/** A Google Play token has no maximum length, so the primary key is a hash. */
function getPurchaseId(platform, storeId) {
  return hash('sha256', `${platform}:${storeId}`);
}

function createInUseError() {
  return new ApiError('purchase_in_use', 'The purchase belongs to another workspace');
}

/** Binds a verified purchase to the workspace, and makes that active at least until the purchase expires. */
export function savePurchase(database, workspaceId, { platform, purchaseToken }, storePurchase) {
  const { storeId, replacedStoreId, expiresAt } = storePurchase;
  return writeWorkspace(database, workspaceId, async (transaction, version) => {
    if (replacedStoreId) {
      const replacedPurchase = await transaction('purchases')
        .where({ id: getPurchaseId(platform, replacedStoreId) })
        .first();
      if (replacedPurchase && replacedPurchase.workspaceId !== workspaceId)
        throw createInUseError();
    }

    const [purchase] = await transaction('purchases')
      .insert({
        id: getPurchaseId(platform, storeId),
        workspaceId,
        platform,
        purchaseToken,
        expiresAt,
      })
      .onConflict('id')
      .merge(['purchaseToken', 'expiresAt'])
      .returning('workspaceId');
    if (purchase.workspaceId !== workspaceId) throw createInUseError();

    await transaction('workspaces')
      .where({ id: workspaceId })
      .update({
        subscriptionState: 'active',
        paidUntil: transaction.raw('greatest(paid_until, ?)', [expiresAt]),
        version,
      });
  });
}

/**
 * @param {object} services
 * @param {string} workspaceId
 * @param {{platform: 'ios'|'android', purchaseToken: string}} receipt
 */
export async function submitPurchase({ database, clock, purchaseVerifier }, workspaceId, receipt) {
  const storePurchase = await purchaseVerifier.verifyPurchase(receipt);
  if (!storePurchase || storePurchase.expiresAt <= clock.getNow()) {
    throw new ApiError(
      'purchase_invalid',
      'The store has no active subscription for purchaseToken',
    );
  }
  await savePurchase(database, workspaceId, receipt, storePurchase);
  return { subscriptionState: 'active' };
}
