import {
  addMember,
  createEmail,
  createWorkspace,
  TEST_PASSWORD,
} from '../../server/test/support/workspaces.js';
import {
  launchWithInvite,
  openSettings,
  readInviteUrl,
  sendInvite,
  setSubscriptionState,
} from '../support/accounts.js';
import { expect, test } from '../support/test.js';
import { fillFields, pressButton } from '../support/userActions.js';

async function openRemovalSheet(page, rowName) {
  await openSettings(page, /^Team/);
  await pressButton(page, rowName);
  await pressButton(page, 'Remove from team');
}

test('an invited tech accepts the e-mailed link and sees their property', async ({
  server,
  team,
  openDevice,
}) => {
  const email = createEmail();
  await team.createTurn({ techId: null });
  const managerPage = await openDevice(team.manager);
  await openSettings(managerPage, /^Team/);
  await pressButton(managerPage, 'Invite a teammate');
  await fillFields(managerPage, { 'E-mail': email });
  await pressButton(managerPage, 'Send invite');
  const page = await openDevice();
  await launchWithInvite(page, await readInviteUrl(server, email));
  await fillFields(page, { 'Your name': 'Dana Wells', Password: TEST_PASSWORD });

  await pressButton(page, 'Accept invite');

  await page.getByRole('checkbox', { name: /^Mine/ }).click();
  await expect(page.getByRole('button', { name: /^Unit 204/ })).toBeVisible();
  await expect(managerPage.getByRole('button', { name: 'Dana Wells, Cedar Court' })).toBeVisible();
});

test('a vendor is invited for a company that is added in the form', async ({
  server,
  team,
  openDevice,
}) => {
  const email = createEmail();
  const page = await openDevice(team.manager);
  await openSettings(page, /^Team/);
  await pressButton(page, 'Invite a teammate');
  await fillFields(page, { 'E-mail': email });
  await pressButton(page, /^Role:/);
  await page.getByRole('radio', { name: /^Vendor/ }).click();
  await pressButton(page, 'Add a company');
  await fillFields(page, { 'Company name': 'Metro Pest' });
  await pressButton(page, /^Trade:/);
  await page.getByRole('radio', { name: 'Pest' }).click();
  await pressButton(page, 'Save vendor');

  await pressButton(page, 'Send invite');

  await readInviteUrl(server, email);
  const { invites, vendors } = (await team.manager.pullChanges()).changes;
  expect(vendors.find(({ id }) => id === invites[0].vendorId).name).toBe('Metro Pest');
});

test("removing a tech signs out their phone and deletes the workspace's data from it", async ({
  team,
  openDevice,
}) => {
  await team.createTurn();
  const techPage = await openDevice(team.tech);
  await expect(techPage.getByRole('button', { name: /^Unit 204/ })).toBeVisible();
  const managerPage = await openDevice(team.manager);
  await openRemovalSheet(managerPage, /^Luis Ortega/);

  await pressButton(managerPage, 'Remove');

  await expect(techPage.getByText("You're no longer a member of that workspace.")).toBeVisible();
  // The profile is deleted last, after the database and the photos.
  expect(await techPage.evaluate(() => Object.keys(localStorage))).not.toContain(
    `profile.${team.tech.member.id}`,
  );
});

test("a removed tech's turn goes to the chosen replacement", async ({
  server,
  team,
  openDevice,
}) => {
  const replacement = await addMember(server, team.manager, {
    role: 'Tech',
    name: 'Dana Wells',
    propertyIds: [team.property.id],
  });
  await team.createTurn();
  const page = await openDevice(team.manager);
  await openRemovalSheet(page, /^Luis Ortega/);
  await page.getByRole('radio', { name: 'Dana Wells' }).click();

  await pressButton(page, 'Remove');

  await expect(page.getByText('Luis Ortega was removed')).toBeVisible();
  const { turns } = (await team.manager.pullChanges()).changes;
  expect(turns).toMatchObject([{ techId: replacement.member.id }]);
});

test('a removed member continues in their other workspace', async ({
  server,
  team,
  openDevice,
}) => {
  await team.createTurn();
  const otherManager = await createWorkspace(server, { workspaceName: 'Lakeside Homes' });
  const invite = await sendInvite(server, otherManager, {
    email: team.tech.member.email,
    role: 'SM',
  });
  const { body: session } = await team.tech.request
    .post('/invites/accept')
    .send({ token: invite.url.split('/').pop() })
    .expect(200);
  const page = await openDevice({ session });

  await otherManager.request.delete(`/members/${session.member.id}`).expect(204);

  await expect(page.getByText("You're no longer in Lakeside Homes")).toBeVisible();
  await pressButton(page, 'Continue');
  await expect(page.getByRole('button', { name: /^Unit 204/ })).toBeVisible();
});

test('one login joins a second workspace by a pasted link and switches back', async ({
  server,
  team,
  openDevice,
}) => {
  await team.createTurn();
  const otherManager = await createWorkspace(server, { workspaceName: 'Lakeside Homes' });
  const invite = await sendInvite(server, otherManager, {
    email: team.tech.member.email,
    role: 'PM',
  });
  const page = await openDevice(team.tech);
  await openSettings(page, /^Northgate Living/);
  await pressButton(page, 'Join with an invite link');
  await fillFields(page, { 'Invite link': invite.url });
  await pressButton(page, 'Continue');
  await pressButton(page, 'Accept invite');
  await expect(page.getByRole('button', { name: 'Add your first property' })).toBeVisible();
  await openSettings(page, 'Lakeside Homes, Switch workspace');

  await page.getByRole('radio', { name: 'Northgate Living, Tech' }).click();

  await expect(page.getByRole('button', { name: /^Unit 204/ })).toBeVisible();
});

test('work that was queued before a lapse is sent after the renewal', async ({
  team,
  openDevice,
}) => {
  const countDoneItems = async () =>
    (await team.manager.pullChanges()).changes.punchItems.filter(({ done }) => done).length;
  await team.createTurn();
  const techPage = await openDevice(team.tech);
  await pressButton(techPage, /^Unit 204/);
  await techPage.context().setOffline(true);
  await techPage.getByRole('checkbox', { name: 'Run the disposal' }).click();
  await setSubscriptionState(team.manager, 'lapsed');
  const refusedPush = techPage.waitForResponse((response) => response.status() === 402);
  await techPage.context().setOffline(false);
  await refusedPush;
  await expect(
    techPage.getByRole('button', { name: 'Read-only – the subscription has ended' }),
  ).toBeVisible();
  const managerPage = await openDevice(team.manager);
  await pressButton(managerPage, 'Read-only – renew to keep working');

  await pressButton(managerPage, 'Renew subscription');

  await expect(managerPage.getByText("You're all set")).toBeVisible();
  await expect.poll(countDoneItems).toBe(1);
});
