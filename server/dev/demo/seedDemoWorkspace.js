import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { DAY_MS, TEMPLATE_KINDS } from '@keyturn/domain';
import { signUp } from '../../src/auth/signUp.js';
import { markEmailVerified } from '../../src/auth/users.js';
import { addMilliseconds } from '../../src/clock.js';
import { flagStallsJob } from '../../src/stalls/flagStallsJob.js';
import { insertMember } from '../insertMember.js';
import { PROPERTIES, TIME_ZONE, VENDORS } from './catalogue.js';
import { createRecorder } from './createRecorder.js';
import { buildChecklist, recordTurn } from './recordTurn.js';
import { SCENARIOS } from './scenarios.js';

const SETUP_DAY = -100;
const UNREAD_PERIOD_MS = 3 * DAY_MS;

const { password, logins } = JSON.parse(readFileSync(new URL('logins.json', import.meta.url)));

function assignIds(catalogue) {
  return Object.fromEntries(Object.keys(catalogue).map((key) => [key, randomUUID()]));
}

function listPropertyActions(propertyId, fields) {
  return [
    ['createProperty', { id: propertyId, timeZone: TIME_ZONE, ...fields }],
    ...TEMPLATE_KINDS.flatMap((kind) =>
      buildChecklist(kind).map((item) => ['createTemplateItem', { ...item, propertyId, kind }]),
    ),
  ];
}

async function createWorkspace(services) {
  const { name, email } = logins.priya;
  const { member: priya } = await signUp(services, {
    name,
    email,
    password,
    workspaceName: 'Northgate Living',
  });
  await markEmailVerified(services.database, priya.userId, services.clock.getNow());
  const propertyIds = assignIds(PROPERTIES);
  const vendorIds = assignIds(VENDORS);
  await createRecorder(services).recordActions(priya, SETUP_DAY, [
    ...Object.entries(PROPERTIES).flatMap(([key, fields]) =>
      listPropertyActions(propertyIds[key], fields),
    ),
    ...Object.entries(VENDORS).map(([trade, fields]) => [
      'createVendor',
      { id: vendorIds[trade], trade, ...fields },
    ]),
  ]);

  const { cedar, maple, harbor } = propertyIds;
  const scopesByLogin = {
    marcus: {},
    grace: { propertyIds: [cedar, maple, harbor] },
    luis: { propertyIds: [cedar, maple] },
    dana: { propertyIds: [maple, harbor] },
    sam: { vendorId: vendorIds.paint },
  };
  const members = { priya };
  for (const [key, scope] of Object.entries(scopesByLogin)) {
    members[key] = await insertMember(services, {
      workspaceId: priya.workspaceId,
      password,
      ...logins[key],
      ...scope,
    });
  }
  return { propertyIds, vendorIds, members };
}

async function markOldNotificationsRead(services, member) {
  const notificationIds = await services
    .database('notifications')
    .where({ memberId: member.id })
    .where('createdAt', '<', addMilliseconds(services.clock.getNow(), -UNREAD_PERIOD_MS))
    .pluck('id');
  await createRecorder(services).recordActions(member, -1, [
    ['markNotificationsRead', { notificationIds }],
  ]);
}

/** Creates the demo workspace with dates relative to today, unless one of its logins exists. */
export async function seedDemoWorkspace(services) {
  const emails = Object.values(logins).map(({ email }) => email);
  if (await services.database('users').whereIn('email', emails).first('id')) return;

  const workspace = await createWorkspace(services);
  for (const scenario of SCENARIOS) await recordTurn(services, workspace, scenario);
  for (const member of Object.values(workspace.members))
    await markOldNotificationsRead(services, member);
  await flagStallsJob.run(services);
}
