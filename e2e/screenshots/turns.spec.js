import { captureScreen } from '../support/captureScreen.js';
import { createPortfolio } from '../support/createPortfolio.js';
import { test } from '../support/test.js';
import { pressButton } from '../support/userActions.js';

test.beforeEach(({ team, server }) => createPortfolio(team, server));

test('Turn Detail and its sheets', async ({ team, openDevice }) => {
  const page = await openDevice(team.manager);
  await pressButton(page, /^Unit 204/);
  await captureScreen(page, 'turns/detail');

  await pressButton(page, 'More options');
  await captureScreen(page, 'turns/menu');
  await pressButton(page, 'Assign a tech');
  await captureScreen(page, 'turns/assign-tech');
  await page.getByRole('radio', { name: 'Luis Ortega' }).click();

  await pressButton(page, 'More options');
  await pressButton(page, 'Mark ready');
  await captureScreen(page, 'turns/blockers');
  await pressButton(page, 'Go to punch list');

  await pressButton(page, 'More options');
  await pressButton(page, 'Cancel turn');
  await captureScreen(page, 'turns/cancel');
});

test('a turn that becomes ready', async ({ team, openDevice }) => {
  const page = await openDevice(team.manager);
  await pressButton(page, /^Unit 7/);
  await pressButton(page, 'More options');
  await pressButton(page, 'Mark ready');
  await captureScreen(page, 'turns/no-inspection');

  await pressButton(page, 'Mark ready anyway');
  await page.getByText('Unit 7 is ready').waitFor();
  await captureScreen(page, 'turns/success');
  await pressButton(page, 'Done');
  await captureScreen(page, 'turns/closed');

  await pressButton(page, 'More options');
  await pressButton(page, 'Restore turn');
  await captureScreen(page, 'turns/restore');
});

test('New and Edit Turn', async ({ team, openDevice }) => {
  const page = await openDevice(team.manager);
  await pressButton(page, 'New turn');
  await captureScreen(page, 'turns/new');

  await pressButton(page, 'Property: Choose');
  await page.getByRole('radio', { name: 'Cedar Court' }).click();
  await page.getByRole('textbox', { name: 'Units' }).fill('203, 204, 205');
  await pressButton(page, 'Start 3 turns');
  await captureScreen(page, 'turns/new-duplicate');
  await pressButton(page, 'Back');
  await pressButton(page, 'Discard');

  await pressButton(page, /^Unit 204/);
  await pressButton(page, 'More options');
  await pressButton(page, 'Edit turn');
  await page.getByRole('radio', { name: 'Ready date: +14 days' }).click();
  await pressButton(page, 'Save');
  await page.getByRole('textbox', { name: 'Access note' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'turns/edit');
});

test('a closed turn that cannot be loaded offline', async ({ team, openDevice }) => {
  const turn = await team.createTurn({ unit: '310' });
  await team.manager.applyMutation('cancelTurn', { turnId: turn.id });
  const page = await openDevice(team.manager);
  await pressButton(page, 'More options');
  await pressButton(page, 'History');
  await page.context().setOffline(true);
  await pressButton(page, /^Unit 310/);
  await page.getByText("It will load when you're back online").waitFor();
  await captureScreen(page, 'turns/not-loaded');
});

test('Board and Turn Detail in a read-only workspace', async ({ team, openDevice }) => {
  const { member, request } = team.manager;
  await request.post(`/dev/workspaces/${member.workspaceId}/subscription?state=lapsed`).expect(204);
  const page = await openDevice(team.manager);
  await page.getByText('Unit 204').waitFor();
  await captureScreen(page, 'board/read-only');

  await pressButton(page, /^Unit 204/);
  await pressButton(page, 'More options');
  await captureScreen(page, 'turns/read-only');
});
