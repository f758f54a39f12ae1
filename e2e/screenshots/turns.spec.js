import { captureScreen } from '../support/captureScreen.js';
import { createPortfolio } from '../support/createPortfolio.js';
import { tapButton } from '../support/inspections.js';
import { test } from '../support/test.js';

test.beforeEach(({ team, server }) => createPortfolio(team, server));

test('Turn Detail and its sheets', async ({ team, openDevice }) => {
  const page = await openDevice(team.manager);
  await tapButton(page, /^Unit 204/);
  await captureScreen(page, 'turns/detail');

  await tapButton(page, 'More options');
  await captureScreen(page, 'turns/menu');
  await tapButton(page, 'Assign a tech');
  await captureScreen(page, 'turns/assign-tech');
  await page.getByRole('radio', { name: 'Luis Ortega' }).click();

  await tapButton(page, 'More options');
  await tapButton(page, 'Mark ready');
  await captureScreen(page, 'turns/blockers');
  await tapButton(page, 'Go to punch list');

  await tapButton(page, 'More options');
  await tapButton(page, 'Cancel turn');
  await captureScreen(page, 'turns/cancel');
});

test('a turn that becomes ready', async ({ team, openDevice }) => {
  const page = await openDevice(team.manager);
  await tapButton(page, /^Unit 7/);
  await tapButton(page, 'More options');
  await tapButton(page, 'Mark ready');
  await captureScreen(page, 'turns/no-inspection');

  await tapButton(page, 'Mark ready anyway');
  await page.getByText('Unit 7 is ready').waitFor();
  await captureScreen(page, 'turns/success');
  await tapButton(page, 'Done');
  await captureScreen(page, 'turns/closed');

  await tapButton(page, 'More options');
  await tapButton(page, 'Restore turn');
  await captureScreen(page, 'turns/restore');
});

test('New and Edit Turn', async ({ team, openDevice }) => {
  const page = await openDevice(team.manager);
  await tapButton(page, 'New turn');
  await captureScreen(page, 'turns/new');

  await tapButton(page, 'Property: Choose');
  await page.getByRole('radio', { name: 'Cedar Court' }).click();
  await page.getByRole('textbox', { name: 'Units' }).fill('203, 204, 205');
  await tapButton(page, 'Start 3 turns');
  await captureScreen(page, 'turns/new-duplicate');
  await tapButton(page, 'Back');
  await tapButton(page, 'Discard');

  await tapButton(page, /^Unit 204/);
  await tapButton(page, 'More options');
  await tapButton(page, 'Edit turn');
  await page.getByRole('radio', { name: 'Ready date: +14 days' }).click();
  await tapButton(page, 'Save');
  await page.getByRole('textbox', { name: 'Access note' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'turns/edit');
});

test('a closed turn that cannot be loaded offline', async ({ team, openDevice }) => {
  const turn = await team.createTurn({ unit: '310' });
  await team.manager.applyMutation('cancelTurn', { turnId: turn.id });
  const page = await openDevice(team.manager);
  await tapButton(page, 'More options');
  await tapButton(page, 'History');
  await page.context().setOffline(true);
  await tapButton(page, /^Unit 310/);
  await page.getByText("It will load when you're back online").waitFor();
  await captureScreen(page, 'turns/not-loaded');
});

test('Board and Turn Detail in a read-only workspace', async ({ team, openDevice }) => {
  const { member, request } = team.manager;
  await request.post(`/dev/workspaces/${member.workspaceId}/subscription?state=lapsed`).expect(204);
  const page = await openDevice(team.manager);
  await page.getByText('Unit 204').waitFor();
  await captureScreen(page, 'board/read-only');

  await tapButton(page, /^Unit 204/);
  await tapButton(page, 'More options');
  await captureScreen(page, 'turns/read-only');
});
