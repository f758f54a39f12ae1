import { HOUR_MS } from '@keyturn/domain';
import {
  buildAssignmentArgs,
  buildChecklistItem,
  buildVendorArgs,
  getRelativeDate,
} from '@keyturn/domain/test/support/argumentBuilders.js';
import { assignVendor, requestExtension } from './scheduleSteps.js';

const PUNCH_ITEMS = [
  { area: 'Kitchen', label: 'Check under sink for leaks', photoRequired: true },
  { area: 'Kitchen', label: 'Tighten cabinet hinges' },
  { area: 'Bathroom', label: 'Re-caulk the tub', photoRequired: true },
  { area: 'Entry', label: 'Rekey front door' },
  { area: 'Safety', label: 'Test smoke and CO alarms', photoRequired: true },
];

function createTurn(team, unit, readyOffset, overrides) {
  const punchItems = PUNCH_ITEMS.map((item, order) => buildChecklistItem({ ...item, order }));
  return team.createTurn({
    unit,
    moveOutDate: getRelativeDate(-5),
    readyDate: getRelativeDate(readyOffset),
    punchItems,
    ...overrides,
  });
}

async function createVendors({ manager, vendor }) {
  const fields = { phone: '(312) 555-0142', contactEmail: 'jobs@brightline.example' };
  await manager.applyMutation('updateVendor', { vendorId: vendor.id, fields });

  async function createVendor(overrides) {
    const { id, trade } = await manager.applyMutation('createVendor', buildVendorArgs(overrides));
    return { vendorId: id, trade };
  }

  return {
    cleaner: await createVendor({
      name: 'Fresh Start Cleaning',
      trade: 'cleaning',
      phone: '(312) 555-0177',
    }),
    exterminator: await createVendor({
      name: 'Metro Pest',
      trade: 'pest',
      contactEmail: 'office@metropest.example',
    }),
    carpetLayer: await createVendor({
      name: 'Greater Lakeshore Carpet, Tile and Flooring Restoration',
      trade: 'carpet',
    }),
  };
}

function assignStalledVendor(team, turn) {
  const args = buildAssignmentArgs({
    turnId: turn.id,
    vendorId: team.vendor.id,
    scheduledDate: getRelativeDate(1),
    note: 'Two coats throughout, ceilings included.',
  });
  const createdAt = new Date(Date.now() - 50 * HOUR_MS).toISOString();
  return team.manager.pushMutations([{ type: 'assignVendor', args, createdAt }]);
}

async function createExtensionRequests(team, turn) {
  const { id: requestId } = await requestExtension(team, turn, {
    proposedDate: getRelativeDate(2),
    reason: 'Subfloor under the dishwasher is still wet.',
  });
  await team.manager.applyMutation('decideExtension', {
    turnId: turn.id,
    requestId,
    decision: 'approve',
    note: 'Keep the fans running.',
  });
  await requestExtension(team, turn, {
    proposedDate: getRelativeDate(5),
    reason: 'Replacement countertop arrives Friday. I can set it Saturday.',
  });
}

/** Fills the workspace with a week of turns, vendor jobs, a stall and extension requests. */
export async function createScheduleScene(team) {
  const { manager, property } = team;
  await manager.applyMutation('updateProperty', {
    propertyId: property.id,
    fields: { address: '4100 N Cedar Ave, Chicago, IL' },
  });
  const { cleaner, exterminator, carpetLayer } = await createVendors(team);

  const turn = await createTurn(team, '204', 0, {
    moveInDate: getRelativeDate(4),
    accessNote: 'Key at the office',
  });
  await createExtensionRequests(team, turn);
  await assignStalledVendor(team, turn);
  await assignVendor(team, turn, {
    ...cleaner,
    status: 'confirmed',
    scheduledDate: getRelativeDate(2),
  });
  await assignVendor(team, turn, {
    ...exterminator,
    status: 'completed',
    scheduledDate: getRelativeDate(-1),
  });

  const lateTurn = await createTurn(team, '118', -2, { moveInDate: getRelativeDate(1) });
  await assignVendor(team, lateTurn, { status: 'confirmed', scheduledDate: getRelativeDate(-3) });
  await assignVendor(team, lateTurn, { ...carpetLayer, scheduledDate: getRelativeDate(0) });

  const paintedTurn = await createTurn(team, '12B', 6);
  await assignVendor(team, paintedTurn, { status: 'contacted', scheduledDate: getRelativeDate(0) });

  await createTurn(team, '310', 9, { moveOutDate: getRelativeDate(2), techId: null });
  await createTurn(team, '07', 3, { punchItems: [] });
  await manager.request.post('/dev/jobs/flag-stalls').expect(204);
}
