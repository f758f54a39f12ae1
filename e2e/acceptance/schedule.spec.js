import { HOUR_MS } from '@keyturn/domain';
import { buildVendorArgs, getRelativeDate } from '@keyturn/domain/test/support/argumentBuilders.js';
import dayjs from 'dayjs';
import { assignVendor, openTurnTab, requestExtension } from '../support/scheduleSteps.js';
import { expect, test } from '../support/test.js';
import { pressButton } from '../support/userActions.js';

function formatRelativeDate(dayCount) {
  const date = dayjs(getRelativeDate(dayCount));
  return date.format(date.isSame(getRelativeDate(0), 'year') ? 'MMM D' : 'MMM D, YYYY');
}

/** Creates unit 204 with the team's vendor and a second one, and unit 118 with only the second one. */
async function createVendorTurns(team) {
  const otherVendor = await team.manager.applyMutation(
    'createVendor',
    buildVendorArgs({ name: 'Metro Pest', trade: 'pest' }),
  );
  const otherJob = { vendorId: otherVendor.id, trade: 'pest' };
  const assignedTurn = await team.createTurn({ unit: '204' });
  await assignVendor(team, assignedTurn, { note: 'Two coats, ceilings included' });
  await assignVendor(team, assignedTurn, otherJob);
  await assignVendor(team, await team.createTurn({ unit: '118' }), otherJob);
  await requestExtension(team, assignedTurn);
}

test('a vendor contacted 49 hours ago shows as stalled, and the SM receives one push', async ({
  server,
  team,
  openDevice,
  request,
}) => {
  await assignVendor(team, await team.createTurn(), { status: 'contacted' });
  const page = await openDevice(team.serviceManager);
  await openTurnTab(page, '204', 'Vendors');
  await expect(
    page.getByRole('button', { name: /^Brightline Painting.*Contacted$/ }),
  ).toBeVisible();

  server.services.clock.advance(49 * HOUR_MS);
  await expect(await request.post(`${server.url}/dev/jobs/flag-stalls`)).toBeOK();
  server.services.clock.advance(HOUR_MS);
  await expect(await request.post(`${server.url}/dev/jobs/flag-stalls`)).toBeOK();

  await expect(page.getByText('Stalled', { exact: true })).toBeVisible();
  await expect(page.getByText('No update for 2 days')).toBeVisible();
  expect(server.services.pushGateway.listPushes(team.serviceManager.member.id)).toMatchObject([
    { payload: { type: 'vendorStalled' } },
  ]);
});

test('an extension to an earlier date is a field error, and nothing is saved', async ({
  team,
  openDevice,
}) => {
  await team.createTurn({ readyDate: getRelativeDate(5) });
  const page = await openDevice(team.tech);
  await openTurnTab(page, '204', 'Extension');

  await pressButton(page, 'Request more time');
  await pressButton(page, 'New ready date: Choose a date');
  await page.getByRole('textbox', { name: 'New ready date' }).fill(getRelativeDate(3));
  await pressButton(page, 'Done');
  await page.getByRole('textbox', { name: 'Reason' }).fill('Waiting on parts');
  await pressButton(page, 'Send request');

  await expect(page.getByText('Choose a date after the current ready date.')).toBeVisible();
  await page.waitForResponse(/\/sync/);
  expect((await team.manager.pullChanges()).changes.extensionRequests).toEqual([]);
});

test('an escalated and approved extension moves the ready date on the Board and in the feed', async ({
  team,
  openDevice,
}) => {
  const turn = await team.createTurn({ readyDate: getRelativeDate(5) });
  await requestExtension(team, turn, {
    proposedDate: getRelativeDate(8),
    reason: 'Waiting on parts',
  });

  const serviceManagerPage = await openDevice(team.serviceManager);
  await openTurnTab(serviceManagerPage, '204', 'Extension');
  await pressButton(serviceManagerPage, 'Escalate');
  await pressButton(serviceManagerPage, 'Escalate request');
  await pressButton(serviceManagerPage, 'Back');

  const managerPage = await openDevice(team.manager);
  await pressButton(managerPage, 'Inbox, 1 unread');
  await pressButton(managerPage, /^Extension escalated for unit 204/);
  await pressButton(managerPage, 'Approve');
  await pressButton(managerPage, 'Approve request');
  await managerPage.getByRole('tab', { name: 'Activity' }).click();

  await expect(
    serviceManagerPage.getByRole('button', { name: /^Unit 204.*8 days left/ }),
  ).toBeVisible();
  const dateChange = managerPage.getByText(
    `Ready date: ${formatRelativeDate(5)} → ${formatRelativeDate(8)}`,
  );
  await expect(dateChange).toBeVisible();
  // The reason appears under the request and under the date change.
  await expect(managerPage.getByText('Waiting on parts', { exact: true })).toHaveCount(2);
});

test('a Vendor sees only assigned turns, with no Punch or Team', async ({ team, openDevice }) => {
  await createVendorTurns(team);
  const page = await openDevice(team.vendorMember);

  await expect(page.getByRole('button', { name: /^Unit / })).toHaveText([/^Unit 204/]);

  await pressButton(page, /^Unit 204/);
  await expect(page.getByRole('button', { name: "I've seen this job" })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Punch' })).toHaveCount(0);

  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Team/ })).toHaveCount(0);
});

test("a Vendor's sync response holds only their own job", async ({ team }) => {
  await createVendorTurns(team);

  const { changes } = await team.vendorMember.pullChanges();

  expect(changes).toMatchObject({
    turns: [{ unit: '204' }],
    vendorAssignments: [{ note: 'Two coats, ceilings included' }],
    vendors: [{ name: 'Brightline Painting' }],
    members: [{ name: 'Sam Reyes' }],
    activityEntries: [{ type: 'vendorAssigned', payload: { vendorName: 'Brightline Painting' } }],
    notifications: [{ type: 'jobAssigned' }],
    punchItems: [],
    extensionRequests: [],
  });
  expect(JSON.stringify(changes)).not.toMatch(/Metro Pest|Luis Ortega|Run the disposal|countertop/);
});
