import { randomUUID } from 'node:crypto';
import { addDays, getLocalDate } from '../../src/index.js';

// Builders of valid mutation arguments, shared by the domain, app, server and end-to-end tests.

const TEST_TIME_ZONE = 'America/Chicago';

/** Returns the date `dayCount` days from today at a property in `TEST_TIME_ZONE`. */
export function getRelativeDate(dayCount) {
  return addDays(getLocalDate(Date.now(), TEST_TIME_ZONE), dayCount);
}

export function buildPropertyArgs(overrides) {
  return {
    id: randomUUID(),
    name: 'Cedar Court',
    unitCount: 120,
    timeZone: TEST_TIME_ZONE,
    ...overrides,
  };
}

export function buildChecklistItem(overrides) {
  return {
    id: randomUUID(),
    area: 'Kitchen',
    label: 'Run the disposal',
    photoRequired: false,
    order: 0,
    ...overrides,
  };
}

/** By default `punchItems[0]` is a plain item and `punchItems[1]` requires a photo. */
export function buildTurnArgs(overrides) {
  return {
    id: randomUUID(),
    unit: '204',
    moveOutDate: getRelativeDate(-2),
    readyDate: getRelativeDate(5),
    punchItems: [
      buildChecklistItem(),
      buildChecklistItem({ label: 'Check under sink for leaks', photoRequired: true, order: 1 }),
    ],
    ...overrides,
  };
}

export function buildVendorArgs(overrides) {
  return { id: randomUUID(), name: 'Brightline Painting', trade: 'paint', ...overrides };
}

export function buildAssignmentArgs(overrides) {
  return { id: randomUUID(), trade: 'paint', ...overrides };
}

/** Returns the arguments that complete `turn.punchItems[itemIndex]`. */
export function buildCompletionArgs(turn, itemIndex, overrides) {
  return { turnId: turn.id, itemId: turn.punchItems[itemIndex].id, reopenCount: 0, ...overrides };
}

export function buildPhotoEvidence(overrides) {
  return { id: randomUUID(), type: 'photo', ...overrides };
}
