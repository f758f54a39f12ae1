import { DAY_MS } from '@keyturn/domain';
import { addMilliseconds } from '../clock.js';
import { writeWorkspace } from '../database/writeWorkspace.js';

const TRIAL_DURATION_MS = 30 * DAY_MS;

export function getTrialEnd(now) {
  return addMilliseconds(now, TRIAL_DURATION_MS);
}

/**
 * Sets a workspace's subscription state without a purchase.
 * @param {{database: import('knex').Knex, clock: object}} services
 * @param {string} workspaceId
 * @param {{state: 'trial'|'active'|'lapsed', endsAt?: string}} subscription Without `endsAt`, a trial
 *   lasts 30 days and an active subscription does not end.
 */
export function setSubscription({ database, clock }, workspaceId, { state, endsAt = null }) {
  const now = clock.getNow();
  const fieldsByState = {
    trial: { paidUntil: null, trialEndsAt: endsAt ?? getTrialEnd(now) },
    active: { paidUntil: endsAt },
    lapsed: { paidUntil: null },
  };
  return writeWorkspace(database, workspaceId, async (transaction, version) => {
    await transaction('workspaces')
      .where({ id: workspaceId })
      .update({ subscriptionState: state, ...fieldsByState[state], version });
  });
}
