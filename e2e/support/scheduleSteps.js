import { randomUUID } from 'node:crypto';
import { VENDOR_STATUSES } from '@keyturn/domain';
import {
  buildAssignmentArgs,
  getRelativeDate,
} from '@keyturn/domain/test/support/argumentBuilders.js';

/** Assigns the team's vendor to `turn` as the PM, and steps the assignment up to `status`. */
export async function assignVendor(team, turn, { status = 'notContacted', ...overrides } = {}) {
  const args = buildAssignmentArgs({ turnId: turn.id, vendorId: team.vendor.id, ...overrides });
  await team.manager.applyMutation('assignVendor', args);
  for (let index = 0; index < VENDOR_STATUSES.indexOf(status); index += 1) {
    await team.manager.applyMutation('setVendorStatus', {
      turnId: turn.id,
      assignmentId: args.id,
      fromStatus: VENDOR_STATUSES[index],
      toStatus: VENDOR_STATUSES[index + 1],
    });
  }
  return args;
}

/** Requests an extension of `turn` as the Tech. */
export function requestExtension(team, turn, overrides) {
  return team.tech.applyMutation('requestExtension', {
    id: randomUUID(),
    turnId: turn.id,
    proposedDate: getRelativeDate(8),
    reason: 'Replacement countertop arrives Friday.',
    ...overrides,
  });
}

/** Opens a tab of a turn from the Board. */
export async function openTurnTab(page, unit, tabName) {
  await page.getByRole('button', { name: `Unit ${unit},` }).click();
  await page.getByRole('tab', { name: tabName }).click();
}
