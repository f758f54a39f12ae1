import { createEmail, TEST_PASSWORD } from '../../server/test/support/workspaces.js';
import { launchWithInvite, openSettings, readInviteUrl, startSignUp } from '../support/accounts.js';
import { chooseBoardMenuItem } from '../support/office.js';
import { completeWithPhoto, getPunchItem } from '../support/punch.js';
import { expect, test } from '../support/test.js';
import { fillFields, pressButton, selectOption, selectTab } from '../support/userActions.js';

const PLAIN_ITEM = 'Run the disposal';
const PHOTO_ITEM = 'Check under sink for leaks';

async function addProperty(page) {
  await pressButton(page, 'Add your first property');
  await fillFields(page, { 'Property name': 'Cedar Court', 'Number of units': '120' });
  await pressButton(page, 'Checklists: Starter checklists');
  await selectOption(page, 'Empty checklists');
  await pressButton(page, 'Add property');
}

async function pasteKitchenItem(page, label) {
  await pressButton(page, 'Paste a list');
  await fillFields(page, { 'Items, one per line': `Kitchen:\n${label}` });
  await pressButton(page, 'Add 1 item');
}

async function fillTemplates(page) {
  await pressButton(page, /^Punch list/);
  await pasteKitchenItem(page, PLAIN_ITEM);
  await pressButton(page, 'New item');
  await fillFields(page, { Item: PHOTO_ITEM });
  await page.getByRole('switch', { name: 'Photo required' }).click();
  await pressButton(page, 'Add item');
  await pressButton(page, 'Back');

  await pressButton(page, /^Inspection checklist/);
  await pasteKitchenItem(page, 'Oven is clean');
  await pressButton(page, 'Back');
}

async function addPaintCompany(page) {
  await pressButton(page, 'Add a company');
  await fillFields(page, { 'Company name': 'Brightline Painting' });
  await pressButton(page, /^Trade:/);
  await selectOption(page, 'Paint');
  await pressButton(page, 'Save vendor');
}

/** Sends an invite from the Team screen, and returns the address that it went to. */
async function inviteTeammate(page, roleName) {
  const email = createEmail();
  await pressButton(page, 'Invite a teammate');
  await fillFields(page, { 'E-mail': email });
  await pressButton(page, /^Role:/);
  await selectOption(page, new RegExp(`^${roleName}`));
  if (roleName === 'Vendor') await addPaintCompany(page);
  await pressButton(page, 'Send invite');
  return email;
}

async function acceptInvite(page, inviteUrl, name) {
  await launchWithInvite(page, inviteUrl);
  await fillFields(page, { 'Your name': name, Password: TEST_PASSWORD });
  await pressButton(page, 'Accept invite');
  await expect(page.getByRole('tab', { name: 'Board' })).toBeVisible();
}

async function openNotification(page, title) {
  await pressButton(page, /^Inbox/);
  await pressButton(page, title);
}

test('five roles take a unit from a new sign-up to ready, each on their own device', async ({
  server,
  openDevice,
}) => {
  test.setTimeout(600_000);
  const managerPage = await openDevice();

  function addTeammate(roleName, name) {
    return test.step(`${name} accepts an e-mailed invite as ${roleName}`, async () => {
      const email = await inviteTeammate(managerPage, roleName);
      const page = await openDevice();
      await acceptInvite(page, await readInviteUrl(server, email), name);
      return page;
    });
  }

  await test.step('the PM signs up and adds a property', async () => {
    await startSignUp(managerPage, createEmail());
    await fillFields(managerPage, { Password: TEST_PASSWORD });
    await pressButton(managerPage, 'Start free trial');
    await addProperty(managerPage);
    await fillTemplates(managerPage);
    await pressButton(managerPage, 'Back');
    await openSettings(managerPage, /^Team/);
  });

  const serviceManagerPage = await addTeammate('Service manager', 'Marcus Bell');
  const regionalManagerPage = await addTeammate('Regional manager', 'Grace Kim');
  const techPage = await addTeammate('Tech', 'Luis Ortega');
  const vendorPage = await addTeammate('Vendor', 'Sam Reyes');

  await test.step('the SM starts a turn and assigns the vendor', async () => {
    await pressButton(serviceManagerPage, 'Start your first turn');
    await fillFields(serviceManagerPage, { Units: '204' });
    await pressButton(serviceManagerPage, 'Tech: Unassigned');
    await selectOption(serviceManagerPage, 'Luis Ortega');
    await pressButton(serviceManagerPage, 'Start turn');
    await selectTab(serviceManagerPage, 'Vendors');
    await pressButton(serviceManagerPage, 'Assign Paint');
    await pressButton(serviceManagerPage, 'Vendor: Choose');
    await selectOption(serviceManagerPage, 'Brightline Painting');
    await pressButton(serviceManagerPage, 'Assign');
    await pressButton(serviceManagerPage, 'Back');
  });

  await test.step('the Tech works the punch list and requests an extension', async () => {
    await pressButton(techPage, /^Unit 204,/);
    await getPunchItem(techPage, PLAIN_ITEM).click();
    await completeWithPhoto(techPage, PHOTO_ITEM);
    await selectTab(techPage, 'Extension');
    await pressButton(techPage, 'Request more time');
    await selectOption(techPage, 'New ready date: +3 days');
    await fillFields(techPage, { Reason: 'Waiting on parts' });
    await pressButton(techPage, 'Send request');
  });

  await test.step('the SM escalates the request', async () => {
    await openNotification(serviceManagerPage, /^Unit 204 needs more time/);
    await pressButton(serviceManagerPage, 'Escalate');
    await pressButton(serviceManagerPage, 'Escalate request');
  });

  await test.step('the RM approves the request', async () => {
    await selectTab(regionalManagerPage, 'My Tasks');
    await pressButton(regionalManagerPage, /3 more days requested/);
    await pressButton(regionalManagerPage, 'Approve');
    await pressButton(regionalManagerPage, 'Approve request');
    await pressButton(regionalManagerPage, 'Back');

    await expect(techPage.getByText('Approved', { exact: true })).toBeVisible();
  });

  await test.step('the Vendor finishes the job', async () => {
    await pressButton(vendorPage, /^Unit 204/);
    await expect(vendorPage.getByText('Waiting on parts')).toBeVisible();
    await pressButton(vendorPage, "I've seen this job");
    await pressButton(vendorPage, "Confirm I'll be there");
    await pressButton(vendorPage, 'Mark job done');
    await pressButton(vendorPage, "Yes, it's done");
  });

  await test.step('the Tech inspects the unit', async () => {
    await selectTab(techPage, 'Punch');
    await pressButton(techPage, 'Start inspection');
    await selectOption(techPage, 'Pass: Oven is clean');
    await pressButton(techPage, 'Finish inspection');

    await expect(techPage.getByRole('heading', { name: 'Passed inspection' })).toBeVisible();
  });

  await test.step('the PM marks the unit ready', async () => {
    await pressButton(managerPage, 'Back');
    await selectTab(managerPage, 'My Tasks');
    await pressButton(managerPage, /^Unit 204.*No open work · Inspection/);
    await pressButton(managerPage, 'Mark ready');

    await expect(managerPage.getByRole('heading', { name: 'Unit 204 is ready' })).toBeVisible();
  });

  await test.step("the RM finds the turn in History, with the Tech's photo", async () => {
    await selectTab(regionalManagerPage, 'Board');
    await chooseBoardMenuItem(regionalManagerPage, 'History');
    await pressButton(regionalManagerPage, /^Unit 204, Cedar Court, Ready/);
    await pressButton(regionalManagerPage, 'Open photo');

    const photo = regionalManagerPage.getByAltText('Full-size photo');
    await expect(photo).toHaveJSProperty('naturalWidth', 1600);
  });

  await test.step('the RM finds the turn in Insights', async () => {
    await regionalManagerPage.goto('/');
    await chooseBoardMenuItem(regionalManagerPage, 'Insights');

    await expect(regionalManagerPage.getByLabel('Ready on time: 100%')).toBeVisible();
    await expect(regionalManagerPage.getByText('3 days added to 1 turn')).toBeVisible();
  });
});
