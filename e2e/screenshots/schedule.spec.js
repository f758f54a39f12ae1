import { captureScreen } from '../support/captureScreen.js';
import { createScheduleScene } from '../support/createScheduleScene.js';
import { expect, test } from '../support/test.js';
import { closeSheet, pressButton } from '../support/userActions.js';

test("a manager's tasks, Inbox and extension decisions", async ({ team, openDevice }) => {
  await createScheduleScene(team);
  const page = await openDevice(team.serviceManager);
  await pressButton(page, /^Inbox, \d+ unread/);
  await captureScreen(page, 'inbox/unread');
  await pressButton(page, 'Mark all as read');
  await captureScreen(page, 'inbox/read');

  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: 'My Tasks' }).click();
  await captureScreen(page, 'tasks/manager');

  await pressButton(page, /more days requested/);
  await captureScreen(page, 'extensions/pending');
  await pressButton(page, 'Approve');
  await captureScreen(page, 'extensions/approve');
  await closeSheet(page);
  await pressButton(page, 'Escalate');
  await page.getByRole('textbox', { name: 'Note (optional)' }).fill('This runs into the move-in.');
  await pressButton(page, 'Escalate request');
  await captureScreen(page, 'extensions/escalated');
});

test("a Tech's tasks, Schedule and extension request", async ({ team, openDevice }) => {
  await createScheduleScene(team);
  const page = await openDevice(team.tech);
  await pressButton(page, 'Schedule');
  await captureScreen(page, 'schedule/agenda');
  await page.getByRole('checkbox', { name: 'Filter by vendor' }).click();
  await page.getByRole('radio', { name: 'Metro Pest' }).click();
  await captureScreen(page, 'schedule/no-match');
  await pressButton(page, 'Back');

  await page.getByRole('tab', { name: 'My Tasks' }).click();
  await captureScreen(page, 'tasks/tech');
  await page.context().setOffline(true);
  await page.getByRole('checkbox', { name: 'Tighten cabinet hinges' }).first().click();
  await captureScreen(page, 'tasks/tech-offline');
  await page.context().setOffline(false);

  await pressButton(page, /^Unit 118/);
  await page.getByRole('tab', { name: 'Vendors' }).click();
  await captureScreen(page, 'vendors/tab-read-only');
  await page.getByRole('tab', { name: 'Extension' }).click();
  await captureScreen(page, 'extensions/empty');
  await pressButton(page, 'Request more time');
  await page.getByRole('radio', { name: 'New ready date: +3 days' }).click();
  await pressButton(page, 'Send request');
  await captureScreen(page, 'extensions/request-error');
});

test('empty tasks, Inbox and Schedule', async ({ team, openDevice }) => {
  const page = await openDevice(team.tech);
  await pressButton(page, 'Inbox');
  await captureScreen(page, 'inbox/empty');
  await pressButton(page, 'Back');
  await pressButton(page, 'Schedule');
  await captureScreen(page, 'schedule/empty');
  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: 'My Tasks' }).click();
  await captureScreen(page, 'tasks/empty');
});

test('tasks and an extension request in Spanish', async ({ team, openDevice }) => {
  await createScheduleScene(team);
  const page = await openDevice(team.serviceManager, { locale: 'es-US' });
  await page.getByRole('tab', { name: 'Mis tareas' }).click();
  await expect(page.getByText('Prórrogas por decidir')).toBeVisible();
  await captureScreen(page, 'tasks/manager-spanish');
  await pressButton(page, /Pide 3 días más/);
  await captureScreen(page, 'extensions/pending-spanish');
});
