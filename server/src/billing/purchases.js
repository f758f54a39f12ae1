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

/** Returns the id of the workspace that the store names, or else of the one that has the purchase stored. */
async function findOwnerId(transaction, platform, { workspaceId, storeId, replacedStoreId }) {
  if (workspaceId) return workspaceId;
  const purchaseIds = [storeId, replacedStoreId]
    .filter(Boolean)
    .map((id) => getPurchaseId(platform, id));
  const purchase = await transaction('purchases').whereIn('id', purchaseIds).first('workspaceId');
  return purchase?.workspaceId;
}

async function bindPurchase(transaction, workspaceId, { platform, purchaseToken }, storePurchase) {
  const { storeId, expiresAt } = storePurchase;
  const ownerId = await findOwnerId(transaction, platform, storePurchase);
  const row = {
    id: getPurchaseId(platform, storeId),
    workspaceId,
    platform,
    purchaseToken,
    expiresAt,
  };
  if (ownerId === workspaceId) {
    await transaction('purchases').insert(row).onConflict('id').merge();
    return;
  }
  if (ownerId) throw createInUseError();

  // The purchase was made outside the app. Only its buyer has a Google Play token, but an App
  // Store transaction id can be guessed.
  if (platform === 'ios') {
    throw new ApiError('purchase_invalid', 'The App Store transaction has no appAccountToken');
  }
  const insertedRows = await transaction('purchases').insert(row, 'id').onConflict('id').ignore();
  if (insertedRows.length === 0) throw createInUseError();
}

/** Binds a verified purchase to the workspace, and makes that active at least until the purchase expires. */
export function savePurchase(database, workspaceId, receipt, storePurchase) {
  return writeWorkspace(database, workspaceId, async (transaction, version) => {
    await bindPurchase(transaction, workspaceId, receipt, storePurchase);
    await transaction('workspaces')
      .where({ id: workspaceId })
      .update({
        subscriptionState: 'active',
        paidUntil: transaction.raw('greatest(paid_until, ?)', [storePurchase.expiresAt]),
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
