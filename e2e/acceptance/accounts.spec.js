import { HOUR_MS } from '@keyturn/domain';
import {
  createEmail,
  createWorkspace,
  TEST_PASSWORD,
} from '../../server/test/support/workspaces.js';
import { openSettings, readCode, startSignUp } from '../support/accounts.js';
import { createInspectionTemplate, selectResult } from '../support/inspections.js';
import { expect, test } from '../support/test.js';
import { fillFields, pressButton, selectTab } from '../support/userActions.js';

const NEW_PASSWORD = 'a new password';

async function resetPassword(page, server, email) {
  await fillFields(page, { 'E-mail': email });
  await pressButton(page, 'Forgot password');
  await pressButton(page, 'Send code');
  await fillFields(page, {
    '6-digit code': await readCode(server, email),
    'New password': NEW_PASSWORD,
  });
  await pressButton(page, 'Save and sign in');
  await expect(page.getByRole('tab', { name: 'Board' })).toBeVisible();
}

test('a new user signs up as property manager and is asked for a first property', async ({
  openDevice,
}) => {
  const page = await openDevice();
  await startSignUp(page, createEmail());
  await fillFields(page, { Password: TEST_PASSWORD });

  await pressButton(page, 'Start free trial');

  await expect(page.getByRole('button', { name: 'Add your first property' })).toBeVisible();
  await openSettings(page);
  await expect(
    page.getByRole('button', { name: 'Account, Priya Shah, Property manager' }),
  ).toBeVisible();
});

test('a new user signs up with an e-mailed code', async ({ server, openDevice }) => {
  const email = createEmail();
  const page = await openDevice();
  await startSignUp(page, email);
  await pressButton(page, 'E-mail me a code instead');
  await fillFields(page, { '6-digit code': await readCode(server, email) });

  await pressButton(page, 'Start free trial');

  await expect(page.getByRole('button', { name: 'Add your first property' })).toBeVisible();
});

test('a tech signs in with an e-mailed code', async ({ server, team, openDevice }) => {
  const { email } = team.tech.member;
  await team.createTurn();
  const page = await openDevice();
  await fillFields(page, { 'E-mail': email.toUpperCase() });
  await pressButton(page, 'E-mail me a code');
  await pressButton(page, 'Send code');
  await fillFields(page, { '6-digit code': await readCode(server, email) });

  await pressButton(page, 'Sign in');

  await expect(page.getByRole('button', { name: /^Unit 204/ })).toBeVisible();
});

test('a password reset signs out the other phone, which accepts the new password', async ({
  server,
  team,
  openDevice,
}) => {
  const otherPage = await openDevice(team.tech);

  await resetPassword(await openDevice(), server, team.tech.member.email);

  await expect(otherPage.getByText('Please sign in again.')).toBeVisible();
  await fillFields(otherPage, { Password: NEW_PASSWORD });
  await pressButton(otherPage, 'Sign in');
  await expect(otherPage.getByRole('tab', { name: 'Board' })).toBeVisible();
});

test('a draft inspection and its unsent result survive a password reset', async ({
  server,
  team,
  openDevice,
}) => {
  await createInspectionTemplate(team, [{ label: 'Oven is clean' }]);
  await team.createTurn();
  const page = await openDevice(team.tech);
  await pressButton(page, /^Unit 204/);
  await page.context().setOffline(true);
  await pressButton(page, 'Start inspection');
  await selectResult(page, 'Fail', 'Oven is clean');

  await resetPassword(await openDevice(), server, team.tech.member.email);
  await page.context().setOffline(false);
  await fillFields(page, { Password: NEW_PASSWORD });
  await pressButton(page, 'Sign in');

  await selectTab(page, 'Inspections');
  await pressButton(page, 'Continue inspection');
  await expect(page.getByRole('radio', { name: 'Fail: Oven is clean' })).toBeChecked();
  await expect
    .poll(async () => (await team.manager.pullChanges()).changes.inspectionResults)
    .toMatchObject([{ result: 'fail' }]);
});

test('a user stays signed in when the response to a token refresh is lost', async ({
  server,
  team,
  openDevice,
}) => {
  const page = await openDevice(team.tech);
  await expect(page.getByRole('tab', { name: 'Board' })).toBeVisible();
  await page.goto('about:blank');
  await team.createTurn();
  server.services.clock.advance(2 * HOUR_MS);
  await page.route('**/auth/refresh', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  const lostResponse = page.waitForEvent('requestfailed', (request) =>
    request.url().endsWith('/auth/refresh'),
  );

  await page.goto('/');

  await lostResponse;
  await expect(page.getByRole('button', { name: /^Unit 204/ })).toBeVisible();
});

test('the last property manager deletes the workspace with the account', async ({
  server,
  openDevice,
}) => {
  const manager = await createWorkspace(server);
  const page = await openDevice(manager);
  await openSettings(page, /^Account/);
  await pressButton(page, 'Delete account');
  await pressButton(page.getByRole('dialog'), 'Delete account');
  await fillFields(page, { 'Or type DELETE to delete everything': 'DELETE' });

  await pressButton(page, 'Delete workspace and account');

  await expect(page.getByText('Your account was deleted')).toBeVisible();
  expect(
    await server.services.database('workspaces').where({ id: manager.member.workspaceId }),
  ).toEqual([]);
});
