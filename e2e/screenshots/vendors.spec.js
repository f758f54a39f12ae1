import { setSubscriptionState } from '../support/accounts.js';
import { captureScreen } from '../support/captureScreen.js';
import { createScheduleScene } from '../support/createScheduleScene.js';
import { assignVendor, openTurnTab } from '../support/scheduleSteps.js';
import { expect, test } from '../support/test.js';
import { pressButton } from '../support/userActions.js';

test('Vendors tab', async ({ team, openDevice }) => {
  await createScheduleScene(team);
  const page = await openDevice(team.serviceManager);
  await openTurnTab(page, '204', 'Vendors');
  await captureScreen(page, 'vendors/tab');

  await pressButton(page, /^Fresh Start Cleaning/);
  await captureScreen(page, 'vendors/assignment-menu');
  await pressButton(page, 'Remove from this unit');
  await captureScreen(page, 'vendors/assignment-remove');
  await pressButton(page, 'Cancel');

  await pressButton(page, /^Brightline Painting/);
  await pressButton(page, 'Change date or scope');
  await page.getByRole('radio', { name: 'Scheduled date: +3 days' }).click();
  await captureScreen(page, 'vendors/assignment-edit');
  await page.context().setOffline(true);
  await pressButton(page, 'Save');
  await expect(page.getByRole('button', { name: 'Offline – 1 change pending' })).toBeVisible();
  await captureScreen(page, 'vendors/tab-offline');

  await pressButton(page, 'Back');
  await openTurnTab(page, '310', 'Vendors');
  await captureScreen(page, 'vendors/tab-unassigned');
  await pressButton(page, 'Assign Carpet');
  await pressButton(page, 'Assign');
  await captureScreen(page, 'vendors/assign-error');
  await pressButton(page, 'Vendor: Choose');
  await captureScreen(page, 'vendors/assign-options');
});

test('Vendors tab in Spanish', async ({ team, openDevice }) => {
  await createScheduleScene(team);
  const page = await openDevice(team.serviceManager, { locale: 'es-US' });
  await pressButton(page, /^Unidad 118/);
  await page.getByRole('tab', { name: 'Proveedores' }).click();
  await captureScreen(page, 'vendors/tab-spanish');
});

test('vendor directory', async ({ team, openDevice }) => {
  await createScheduleScene(team);
  const page = await openDevice(team.serviceManager);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await pressButton(page, /^Vendors/);
  await expect(page.getByRole('button', { name: /^Brightline Painting/ })).toBeVisible();
  await captureScreen(page, 'vendors/directory');
  await pressButton(page, /^Brightline Painting/);
  await captureScreen(page, 'vendors/directory-menu');
  await pressButton(page, 'Edit vendor');
  await page.getByRole('textbox', { name: 'Phone (optional)' }).fill('555');
  await pressButton(page, 'Save vendor');
  await captureScreen(page, 'vendors/form-error');
});

test("a Vendor's own screens", async ({ team, openDevice }) => {
  const page = await openDevice(team.vendorMember);
  await expect(page.getByText('No open jobs')).toBeVisible();
  await captureScreen(page, 'vendors/board-empty');

  await createScheduleScene(team);
  await expect(page.getByRole('radio', { name: 'Open 3' })).toBeVisible();
  await expect(page.getByRole('status')).toBeHidden();
  await captureScreen(page, 'vendors/board');
  await page.getByRole('tab', { name: 'My Tasks' }).click();
  await captureScreen(page, 'tasks/vendor');

  await pressButton(page, /^Unit 204/);
  await captureScreen(page, 'vendors/job');
  await pressButton(page, 'Back');
  await pressButton(page, /^Unit 118/);
  await pressButton(page, 'Mark job done');
  await captureScreen(page, 'vendors/job-finish');
});

test('empty vendor directory', async ({ team, openDevice }) => {
  await team.manager.applyMutation('deleteVendor', { vendorId: team.vendor.id });
  const page = await openDevice(team.serviceManager);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await pressButton(page, /^Vendors/);
  await expect(page.getByRole('heading', { name: 'No vendors yet' })).toBeVisible();
  await captureScreen(page, 'vendors/directory-empty');
});

test('a cancelled job in a read-only workspace', async ({ team, openDevice }) => {
  const turn = await team.createTurn({ unit: 'Building 14, garden level, 39-06B' });
  await assignVendor(team, turn, { status: 'confirmed' });
  await assignVendor(team, turn, { trade: 'other', status: 'completed' });
  const page = await openDevice(team.vendorMember);
  await pressButton(page, /^Unit Building 14/);

  await team.manager.applyMutation('cancelTurn', { turnId: turn.id });
  await setSubscriptionState(team.manager, 'lapsed');
  await expect(page.getByRole('button', { name: /^Read-only/ })).toBeVisible();
  await captureScreen(page, 'vendors/job-cancelled-read-only');
});
