import { buildChecklistItem } from '@keyturn/domain/test/support/argumentBuilders.js';
import { createWorkspace } from '../../server/test/support/workspaces.js';
import { expect, test } from '../support/test.js';
import { fillFields, pressButton } from '../support/userActions.js';

test('a new turn shows the three items of its template, one with a camera badge', async ({
  server,
  openDevice,
}) => {
  const manager = await createWorkspace(server);
  const page = await openDevice(manager);

  await pressButton(page, 'Add your first property');
  await fillFields(page, { 'Property name': 'Cedar Court' });
  await fillFields(page, { 'Number of units': '120' });
  await pressButton(page, 'Checklists: Starter checklists');
  await page.getByRole('radio', { name: 'Empty checklists' }).click();
  await pressButton(page, 'Add property');

  await pressButton(page, /^Punch list/);
  await pressButton(page, 'Paste a list');
  await fillFields(page, { 'Items, one per line': 'Kitchen:\nRun the disposal\nTighten hinges' });
  await pressButton(page, 'Add 2 items');
  await pressButton(page, 'New item');
  await fillFields(page, { Item: 'Check under sink for leaks' });
  await page.getByRole('switch', { name: 'Photo required' }).click();
  await pressButton(page, 'Add item');
  await pressButton(page, 'Back');

  await pressButton(page, /^Start a turn/);
  await fillFields(page, { Units: '204' });
  await pressButton(page, 'Start turn');

  await expect(page.getByRole('checkbox')).toContainText([
    'Run the disposal',
    'Tighten hinges',
    'Check under sink for leaks',
  ]);
  await expect(page.getByRole('checkbox')).toHaveCount(3);
  await expect(page.getByRole('checkbox').filter({ hasText: 'Photo' })).toHaveAccessibleName(
    'Check under sink for leaks, Photo required',
  );
  await expect.poll(async () => (await manager.pullChanges()).changes.punchItems).toHaveLength(3);
});

test('a turn goes from creation to ready across two devices', async ({ team, openDevice }) => {
  await team.manager.applyMutation(
    'createTemplateItem',
    buildChecklistItem({ propertyId: team.property.id, kind: 'punch' }),
  );
  const managerPage = await openDevice(team.manager);
  await pressButton(managerPage, 'Start your first turn');
  await fillFields(managerPage, { Units: '204' });
  await pressButton(managerPage, 'Tech: Unassigned');
  await managerPage.getByRole('radio', { name: 'Luis Ortega' }).click();
  await pressButton(managerPage, 'Start turn');

  await pressButton(managerPage, 'Start work');
  await pressButton(managerPage, 'More options');
  await pressButton(managerPage, 'Mark ready');
  await pressButton(managerPage, /^1 punch item is open/);

  const techPage = await openDevice(team.tech);
  await pressButton(techPage, /^Unit 204/);
  await techPage.getByRole('checkbox', { name: 'Run the disposal' }).click();
  await expect(managerPage.getByRole('checkbox', { name: 'Run the disposal' })).toBeChecked();

  await pressButton(managerPage, 'More options');
  await pressButton(managerPage, 'Mark ready');
  await pressButton(managerPage, 'Mark ready anyway');

  await expect(managerPage.getByRole('heading', { name: 'Unit 204 is ready' })).toBeVisible();
  await pressButton(techPage, 'Back');
  await expect(techPage.getByRole('heading', { name: 'No active turns' })).toBeVisible();
});
