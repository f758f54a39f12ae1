import { randomUUID } from 'node:crypto';
import {
  buildAssignmentArgs,
  buildChecklistItem,
  buildCompletionArgs,
  buildPropertyArgs,
  buildVendorArgs,
  getRelativeDate,
} from '@keyturn/domain/test/support/argumentBuilders.js';
import { addMember } from '../../server/test/support/workspaces.js';

const PUNCH_ITEMS = [
  ['Kitchen', 'Run the disposal'],
  ['Kitchen', 'Clean the oven and replace drip pans'],
  ['Kitchen', 'Tighten cabinet hinges'],
  ['Kitchen', 'Check under sink for leaks'],
  ['Bathroom', 'Install a new toilet seat'],
  ['Bathroom', 'Re-caulk the tub and sink'],
  ['Bathroom', 'Clean and test the exhaust fan'],
];

async function createWorkedTurn(team, { daysToReady, doneCount = 0, ...fields }) {
  const turn = await team.createTurn({
    moveOutDate: getRelativeDate(daysToReady - 7),
    readyDate: getRelativeDate(daysToReady),
    punchItems: PUNCH_ITEMS.map(([area, label], order) =>
      buildChecklistItem({ area, label, order }),
    ),
    ...fields,
  });
  for (let index = 0; index < doneCount; index += 1)
    await team.serviceManager.applyMutation('completePunchItem', buildCompletionArgs(turn, index));
  return turn;
}

async function confirmVendor({ manager }, turn, vendor, dayOffset) {
  const turnId = turn.id;
  const { id: assignmentId } = await manager.applyMutation(
    'assignVendor',
    buildAssignmentArgs({
      turnId,
      vendorId: vendor.id,
      trade: vendor.trade,
      scheduledDate: getRelativeDate(dayOffset),
    }),
  );
  for (const [fromStatus, toStatus] of [
    ['notContacted', 'contacted'],
    ['contacted', 'confirmed'],
  ])
    await manager.applyMutation('setVendorStatus', { turnId, assignmentId, fromStatus, toStatus });
}

/** Adds a second property and active turns that cover every Board tag. Nothing blocks unit 7 from ready. */
export async function createPortfolio(team, server) {
  const { manager } = team;
  const { id: propertyId } = await manager.applyMutation(
    'createProperty',
    buildPropertyArgs({ name: 'Maple Row', unitCount: 64 }),
  );
  await manager.applyMutation('updateProperty', {
    propertyId: team.property.id,
    fields: { address: '1420 Cedar Avenue, Austin, TX' },
  });
  const cleaner = await manager.applyMutation(
    'createVendor',
    buildVendorArgs({ name: 'Fresh Start Cleaning', trade: 'cleaning' }),
  );
  const secondTech = await addMember(server, manager, {
    role: 'Tech',
    name: 'Dana Wells-Montgomery',
    propertyIds: [propertyId, team.property.id],
  });
  const techId = secondTech.member.id;

  await createWorkedTurn(team, {
    propertyId,
    techId,
    unit: '118',
    daysToReady: -2,
    doneCount: 6,
    moveInDate: getRelativeDate(2),
  });
  const stalledTurn = await createWorkedTurn(team, {
    unit: '204',
    daysToReady: 2,
    doneCount: 3,
    moveInDate: getRelativeDate(6),
    accessNote: 'Key at the office, lockbox 4417',
  });
  await confirmVendor(team, stalledTurn, team.vendor, -1);
  await team.tech.applyMutation('requestExtension', {
    id: randomUUID(),
    turnId: stalledTurn.id,
    proposedDate: getRelativeDate(5),
    reason: 'The countertop arrives on Friday.',
  });
  await confirmVendor(
    team,
    await createWorkedTurn(team, { unit: '12B', daysToReady: 6, doneCount: 1 }),
    cleaner,
    0,
  );
  await createWorkedTurn(team, { propertyId, techId, unit: '7', daysToReady: 3, doneCount: 7 });
  await createWorkedTurn(team, {
    unit: 'Building 14 Penthouse West',
    techId: null,
    daysToReady: 12,
  });
  await createWorkedTurn(team, {
    unit: 'Building 14 Penthouse West',
    techId: null,
    daysToReady: 13,
  });
}
