import { DAY_MS } from '@keyturn/domain';
import { addMilliseconds } from '../clock.js';
import { writeWorkspace } from '../database/writeWorkspace.js';
import { savePurchase } from './purchases.js';

const STORE_RETRY_DELAY_MS = 15 * 60_000;
/** How long after its expiry a purchase still counts while its store gives no answer. */
const STORE_OUTAGE_GRACE_MS = 3 * DAY_MS;
/** Both stores retry a failed payment for up to 60 days. */
const PAYMENT_RECOVERY_MS = 60 * DAY_MS;

/** Returns whether the workspace's trial or paid period has ended while its state says otherwise. */
export function isReviewDue({ subscriptionState, trialEndsAt, paidUntil }, now) {
  const endsAt = { trial: trialEndsAt, active: paidUntil }[subscriptionState];
  return Boolean(endsAt) && Date.parse(endsAt) <= Date.parse(now);
}

function selectRecoverablePurchases(database, now) {
  return database('purchases').where('expiresAt', '>', addMilliseconds(now, -PAYMENT_RECOVERY_MS));
}

/** Asks the store again and saves a renewal. Returns whether the purchase still grants access. */
async function recheckPurchase({ database, clock, purchaseVerifier }, purchase) {
  const now = clock.getNow();
  try {
    const storePurchase = await purchaseVerifier.verifyPurchase(purchase);
    if (!storePurchase || storePurchase.expiresAt <= now) return false;
    await savePurchase(database, purchase.workspaceId, purchase, storePurchase);
    return true;
  } catch (error) {
    if (error.code === 'purchase_in_use') return false;
    if (error.code !== 'billing_unavailable') throw error;
    return now < addMilliseconds(purchase.expiresAt, STORE_OUTAGE_GRACE_MS);
  }
}

/** Changes nothing when the row no longer equals `workspace`, as after a concurrent purchase. */
function endPeriod(database, { id, subscriptionState, trialEndsAt, paidUntil }, now) {
  return writeWorkspace(database, id, async (transaction, version) => {
    await transaction('workspaces')
      .where({ id, subscriptionState, paidUntil })
      .update({
        subscriptionState: trialEndsAt > now ? 'trial' : 'lapsed',
        paidUntil: null,
        version,
      });
  });
}

async function reviewPaidPeriod(services, workspace, now) {
  const { database } = services;
  // Postponing the end lets one caller ask the stores, and schedules the retry in case they fail.
  const paidUntil = addMilliseconds(now, STORE_RETRY_DELAY_MS);
  const postponedCount = await database('workspaces')
    .where({ id: workspace.id })
    .where('paidUntil', '<=', now)
    .update({ paidUntil });
  if (postponedCount === 0) return;

  const purchases = await selectRecoverablePurchases(database, now).where({
    workspaceId: workspace.id,
  });
  const results = await Promise.all(
    purchases.map((purchase) => recheckPurchase(services, purchase)),
  );
  if (!results.includes(true)) await endPeriod(database, { ...workspace, paidUntil }, now);
}

/** Renews or ends the subscription of a workspace for which `isReviewDue` is true. */
export function reviewSubscription(services, workspace) {
  const now = services.clock.getNow();
  return workspace.subscriptionState === 'trial'
    ? endPeriod(services.database, workspace, now)
    : reviewPaidPeriod(services, workspace, now);
}

async function reviewSubscriptions(services) {
  const { database, clock } = services;
  const now = clock.getNow();
  const lapsedWorkspaceIds = database('workspaces')
    .where({ subscriptionState: 'lapsed' })
    .select('id');
  const expiredPurchases = await selectRecoverablePurchases(database, now)
    .where('expiresAt', '<=', now)
    .whereIn('workspaceId', lapsedWorkspaceIds);
  for (const purchase of expiredPurchases) await recheckPurchase(services, purchase);

  const workspaces = await database('workspaces').whereNot({ subscriptionState: 'lapsed' });
  for (const workspace of workspaces) {
    if (isReviewDue(workspace, now)) await reviewSubscription(services, workspace);
  }
}

export const reviewSubscriptionsJob = {
  name: 'review-subscriptions',
  cron: '30 * * * *',
  run: reviewSubscriptions,
};
