import { createWorkspace, TEST_PASSWORD } from '../../server/test/support/workspaces.js';
import { captureScreen } from '../support/captureScreen.js';
import { createPortfolio } from '../support/createPortfolio.js';
import { test } from '../support/test.js';
import { closeSheet, fillFields, pressButton } from '../support/userActions.js';

test('Board of a manager', async ({ server, team, openDevice }) => {
  await createPortfolio(team, server);
  const page = await openDevice(team.manager);
  await page.getByText('Unit 204').waitFor();
  await captureScreen(page, 'board/filled');

  await pressButton(page, 'More options');
  await captureScreen(page, 'board/menu');
  await closeSheet(page);

  await pressButton(page, 'Board, All properties');
  await captureScreen(page, 'board/property-filter');
  await page.getByRole('radio', { name: 'Cedar Court' }).click();
  await page.getByRole('checkbox', { name: 'Due or late' }).click();
  await captureScreen(page, 'board/no-match');

  await pressButton(page, 'Search');
  await page.getByRole('textbox', { name: 'Search by unit' }).fill('pent');
  await captureScreen(page, 'board/search');
});

test('Board of a tech, offline', async ({ server, team, openDevice }) => {
  await createPortfolio(team, server);
  const page = await openDevice(team.tech);
  await page.getByText('Unit 204').waitFor();
  await page.context().setOffline(true);
  await page.getByText('Offline').waitFor();
  await captureScreen(page, 'board/tech-offline');
});

test('Board in Spanish', async ({ server, team, openDevice }) => {
  await createPortfolio(team, server);
  const page = await openDevice(team.manager, { locale: 'es-US' });
  await page.getByText('Unidad 204').waitFor();
  await captureScreen(page, 'board/spanish');

  await pressButton(page, /^Unidad 204/);
  await captureScreen(page, 'turns/detail-spanish');
});

test('Board without turns', async ({ server, team, openDevice }) => {
  const page = await openDevice(await createWorkspace(server));
  await page.getByText('Add your first property').waitFor();
  await captureScreen(page, 'board/first-run');
  await pressButton(page, /^Start a turn/);
  await captureScreen(page, 'turns/no-property');

  const managerPage = await openDevice(team.manager);
  await managerPage.getByText('Start your first turn').waitFor();
  await captureScreen(managerPage, 'board/first-turn');

  const techPage = await openDevice(team.tech);
  await techPage.getByText('No active turns').waitFor();
  await captureScreen(techPage, 'board/empty');
});

test('Board before its first sync', async ({ server, team, openDevice }) => {
  const page = await openDevice();
  const syncUrl = `${server.url}/sync*`;
  // A handler that does nothing leaves the request pending.
  await page.route(syncUrl, () => {});
  await fillFields(page, { 'E-mail': team.tech.member.email, Password: TEST_PASSWORD });
  await pressButton(page, 'Sign in');
  await page.getByRole('tab', { name: 'Board' }).waitFor();
  await captureScreen(page, 'board/loading');

  await page.route(syncUrl, (route) => route.abort());
  await page.context().setOffline(true);
  await page.getByText("Can't load your workspace yet").waitFor();
  await captureScreen(page, 'board/error');
});
