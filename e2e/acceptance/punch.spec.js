import { completeWithPhoto, getPunchItem } from '../support/punch.js';
import { expect, test } from '../support/test.js';
import { closeSheet, pressButton } from '../support/userActions.js';

const ITEM_LABEL = 'Check under sink for leaks';

test.beforeEach(({ team }) => team.createTurn());

test('cancelling the Evidence sheet leaves a photo-required item undone', async ({
  team,
  openDevice,
}) => {
  const page = await openDevice(team.tech);
  await pressButton(page, /^Unit 204/);
  await getPunchItem(page, ITEM_LABEL).click();
  await expect(page.getByText('Proof required')).toBeVisible();

  await closeSheet(page);

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getPunchItem(page, ITEM_LABEL)).not.toBeChecked();
});

test('the reason "Not accessible" completes the item and is logged with name, role and time', async ({
  team,
  openDevice,
}) => {
  const page = await openDevice(team.tech);
  await pressButton(page, /^Unit 204/);

  await getPunchItem(page, ITEM_LABEL).click();
  await page.getByLabel('Preset reason').selectOption('Not accessible');
  await pressButton(page, 'Mark done');

  await expect(getPunchItem(page, ITEM_LABEL)).toBeChecked();
  await page.getByRole('tab', { name: 'Activity' }).click();
  const entry = page.getByText(`Done: ${ITEM_LABEL}`).locator('../..');
  await expect(entry).toContainText(/Luis Ortega · Tech · \d+:\d\d [AP]M/);
  await expect(entry).toContainText('Not accessible');
});

test('a photo taken offline uploads after reconnecting and reaches a second device', async ({
  team,
  openDevice,
}) => {
  const techPage = await openDevice(team.tech);
  await pressButton(techPage, /^Unit 204/);
  await techPage.context().setOffline(true);

  await completeWithPhoto(techPage, ITEM_LABEL);
  await expect(getPunchItem(techPage, ITEM_LABEL)).toContainText('Upload pending');
  await expect(techPage.getByRole('button', { name: 'Offline – 1 change pending' })).toBeVisible();

  await techPage.context().setOffline(false);
  await expect(getPunchItem(techPage, ITEM_LABEL)).not.toContainText('Upload');

  const managerPage = await openDevice(team.manager);
  await pressButton(managerPage, /^Unit 204/);
  await pressButton(managerPage, 'Open photo');
  await expect(managerPage.getByAltText('Full-size photo')).toHaveJSProperty('naturalWidth', 1600);
});

test('a second device reads "Upload pending", then shows the photo unprompted', async ({
  team,
  openDevice,
}) => {
  const techPage = await openDevice(team.tech);
  await techPage.route('**/evidence/*/photo', (route) => route.abort());
  await pressButton(techPage, /^Unit 204/);
  const managerPage = await openDevice(team.manager);
  await pressButton(managerPage, /^Unit 204/);
  await completeWithPhoto(techPage, ITEM_LABEL);
  await pressButton(managerPage, 'Open photo, Upload pending');
  await expect(managerPage.getByText("This photo hasn't arrived yet")).toBeVisible();

  await techPage.unrouteAll();
  await techPage.reload();

  await expect(managerPage.getByAltText('Full-size photo')).toHaveJSProperty('naturalWidth', 1600);
});

test('a second device learns that a rejected photo was discarded', async ({ team, openDevice }) => {
  const techPage = await openDevice(team.tech);
  await techPage.route('**/evidence/*/photo', (route) => route.fulfill({ status: 413 }));
  await pressButton(techPage, /^Unit 204/);
  await completeWithPhoto(techPage, ITEM_LABEL);
  await pressButton(techPage, /^1 change/);

  await pressButton(techPage, 'Discard');
  await pressButton(techPage.getByRole('dialog'), 'Discard');

  const managerPage = await openDevice(team.manager);
  await pressButton(managerPage, /^Unit 204/);
  await expect(getPunchItem(managerPage, ITEM_LABEL)).toContainText('Photo was never uploaded');
});
