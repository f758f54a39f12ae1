import { captureScreen } from '../support/captureScreen.js';
import { test } from '../support/test.js';
import { fillFields, pressButton } from '../support/userActions.js';

test('the first sync', async ({ server, team, openDevice }) => {
  // The lock blocks the server's response to the first pull.
  const transaction = await server.services.database.transaction();
  try {
    await transaction.raw('lock table properties');
    const page = await openDevice(team.manager);
    await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
    await captureScreen(page, 'common/first-sync');

    await page.context().setOffline(true);
    await page.getByText("Can't load your workspace yet").waitFor();
    await captureScreen(page, 'common/first-sync-error');
  } finally {
    await transaction.rollback();
  }
});

test('a record that another device deletes', async ({ team, openDevice }) => {
  const page = await openDevice(team.manager);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await pressButton(page, /^Properties/);
  await pressButton(page, /^Cedar Court/);
  await team.manager.applyMutation('deleteProperty', { propertyId: team.property.id });
  await page.getByText('This is no longer available').waitFor();
  await captureScreen(page, 'common/missing-record');
});

test('a form with unsaved edits', async ({ team, openDevice }) => {
  await team.createTurn();
  const page = await openDevice(team.manager);
  await pressButton(page, 'New turn');
  await fillFields(page, { Units: '305' });
  await pressButton(page, 'Back');
  await page.getByText('Discard your changes?').waitFor();
  await captureScreen(page, 'common/discard');
});
