import { buildFinishedTurnMutations } from '@keyturn/domain/test/support/buildFinishedTurnMutations.js';
import { openSettings, setSubscriptionState } from '../support/accounts.js';
import { captureScreen } from '../support/captureScreen.js';
import { createScheduleScene } from '../support/createScheduleScene.js';
import { chooseBoardMenuItem } from '../support/office.js';
import { expect, test } from '../support/test.js';
import { pressButton } from '../support/userActions.js';

/** Captures each screen as `<feature>/<stateName>`, and asserts that it shows the banner `bannerName`. */
async function captureManagerScreens(page, stateName, bannerName) {
  async function captureWithBanner(name) {
    await captureScreen(page, name);
    await expect(page.getByRole('button', { name: bannerName })).toBeVisible();
  }

  for (const itemName of ['History', 'Insights', 'Schedule']) {
    await chooseBoardMenuItem(page, itemName);
    await captureWithBanner(`${itemName.toLowerCase()}/${stateName}`);
    await pressButton(page, 'Back');
  }
  await pressButton(page, /^Inbox/);
  await captureWithBanner(`inbox/${stateName}`);
  await pressButton(page, 'Back');

  await openSettings(page, /^Properties/);
  await captureWithBanner(`properties/list-${stateName}`);
  await pressButton(page, /^Cedar Court/);
  await captureWithBanner(`properties/property-${stateName}`);
}

test.beforeEach(async ({ team }) => {
  await createScheduleScene(team);
  const ids = { propertyId: team.property.id, vendorId: team.vendor.id };
  await team.serviceManager.pushMutations([
    ...buildFinishedTurnMutations({ ...ids, unit: '101', daysAgo: 16, dayCount: 9, daysLate: 2 }),
    ...buildFinishedTurnMutations({ ...ids, unit: '215', daysAgo: 9, dayCount: 7 }),
    ...buildFinishedTurnMutations({ ...ids, unit: '32A', daysAgo: 2 }),
  ]);
});

test("a manager's screens offline", async ({ team, openDevice }) => {
  const page = await openDevice(team.manager);
  await expect(page.getByRole('button', { name: /^Unit 204/ })).toBeVisible();
  await page.context().setOffline(true);

  await captureManagerScreens(page, 'offline', /^Offline/);
});

test("a manager's screens in a read-only workspace", async ({ team, openDevice }) => {
  await setSubscriptionState(team.manager, 'lapsed');
  const page = await openDevice(team.manager);
  await expect(page.getByRole('button', { name: /^Unit 204/ })).toBeVisible();

  await captureManagerScreens(page, 'read-only', /^Read-only/);
});
