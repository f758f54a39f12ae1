import { seedDemoWorkspace } from '../../server/dev/demo/seedDemoWorkspace.js';
import { openSettings } from '../support/accounts.js';
import { captureScreen } from '../support/captureScreen.js';
import { chooseBoardMenuItem } from '../support/office.js';
import { openTurnTab } from '../support/scheduleSteps.js';
import { expect, test } from '../support/test.js';
import { pressButton, selectTab } from '../support/userActions.js';

/** Signs in through "Demo logins", and waits until the Board shows the first sync. */
async function openDemoDevice(openDevice, memberName) {
  const page = await openDevice();
  await pressButton(page, 'Demo logins');
  await pressButton(page, new RegExp(`^${memberName}`));
  await expect(page.getByRole('button', { name: /^Unit 204/ })).toBeVisible();
  return page;
}

test.beforeAll(({ workerServer }) => seedDemoWorkspace(workerServer.services));

test('property manager', async ({ openDevice }) => {
  const page = await openDemoDevice(openDevice, 'Priya Shah');
  await captureScreen(page, 'demo/pm-board');
  await chooseBoardMenuItem(page, 'Insights');
  await captureScreen(page, 'demo/pm-insights');
  await pressButton(page, 'Back');
  await openSettings(page, /^Team/);
  await captureScreen(page, 'demo/pm-team');
});

test('service manager', async ({ openDevice }) => {
  const page = await openDemoDevice(openDevice, 'Marcus Bell');
  await openTurnTab(page, '204', 'Vendors');
  await captureScreen(page, 'demo/sm-vendors');
  await selectTab(page, 'Activity');
  await captureScreen(page, 'demo/sm-activity');
  await pressButton(page, 'Back');
  await chooseBoardMenuItem(page, 'Schedule');
  await captureScreen(page, 'demo/sm-schedule');
  await pressButton(page, 'Back');
  await selectTab(page, 'My Tasks');
  await captureScreen(page, 'demo/sm-tasks');
});

test('regional manager', async ({ openDevice }) => {
  const page = await openDemoDevice(openDevice, 'Grace Kim');
  await chooseBoardMenuItem(page, 'History');
  await captureScreen(page, 'demo/rm-history');
  await pressButton(page, 'Back');
  await pressButton(page, /^Inbox/);
  await captureScreen(page, 'demo/rm-inbox');
  await pressButton(page, /^Extension escalated for unit 22/);
  await captureScreen(page, 'demo/rm-extension');
});

test('tech', async ({ openDevice }) => {
  const page = await openDemoDevice(openDevice, 'Luis Ortega');
  await captureScreen(page, 'demo/tech-board');
  await pressButton(page, /^Unit 204/);
  await captureScreen(page, 'demo/tech-punch');
  await pressButton(page, 'Back');
  await selectTab(page, 'My Tasks');
  await captureScreen(page, 'demo/tech-tasks');
  await selectTab(page, 'Inspections');
  await captureScreen(page, 'demo/tech-inspections');
});

test('vendor', async ({ openDevice }) => {
  const page = await openDemoDevice(openDevice, 'Sam Reyes');
  await captureScreen(page, 'demo/vendor-board');
  await pressButton(page, /^Unit 204/);
  await captureScreen(page, 'demo/vendor-job');
});
