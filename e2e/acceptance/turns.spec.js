import { buildChecklistItem } from '@keyturn/domain/test/support/argumentBuilders.js';
import { createWorkspace } from '../../server/test/support/workspaces.js';
import { tapButton } from '../support/inspections.js';
import { expect, test } from '../support/test.js';

function fillField(page, name, text) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

test('a new turn shows the three items of its template, one with a camera badge', async ({
  server,
  openDevice,
}) => {
  const manager = await createWorkspace(server);
  const page = await openDevice(manager);

  await tapButton(page, 'Add your first property');
  await fillField(page, 'Property name', 'Cedar Court');
  await fillField(page, 'Number of units', '120');
  await tapButton(page, 'Checklists: Starter checklists');
  await page.getByRole('radio', { name: 'Empty checklists' }).click();
  await tapButton(page, 'Add property');

  await tapButton(page, 'Punch list');
  await tapButton(page, 'Paste a list');
  await fillField(page, 'Items, one per line', 'Kitchen:\nRun the disposal\nTighten hinges');
  await tapButton(page, 'Add 2 items');
  await tapButton(page, 'New item');
  await fillField(page, 'Item', 'Check under sink for leaks');
  await page.getByRole('switch', { name: 'Photo required' }).click();
  await tapButton(page, 'Add item');
  await tapButton(page, 'Back');

  await tapButton(page, 'Start a turn');
  await fillField(page, 'Units', '204');
  await tapButton(page, 'Start turn');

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
  await tapButton(managerPage, 'Start your first turn');
  await fillField(managerPage, 'Units', '204');
  await tapButton(managerPage, 'Tech: Unassigned');
  await managerPage.getByRole('radio', { name: 'Luis Ortega' }).click();
  await tapButton(managerPage, 'Start turn');

  await tapButton(managerPage, 'Start work');
  await tapButton(managerPage, 'Move to Punch');
  await tapButton(managerPage, 'Move to Inspection');
  await tapButton(managerPage, 'Mark ready');
  await tapButton(managerPage, '1 punch item is open');

  const techPage = await openDevice(team.tech);
  await tapButton(techPage, /^Unit 204/);
  await techPage.getByRole('checkbox', { name: 'Run the disposal' }).click();
  await expect(managerPage.getByRole('checkbox', { name: 'Run the disposal' })).toBeChecked();

  await tapButton(managerPage, 'Mark ready');
  await tapButton(managerPage, 'Mark ready anyway');

  await expect(managerPage.getByRole('heading', { name: 'Unit 204 is ready' })).toBeVisible();
  await tapButton(techPage, 'Back');
  await expect(techPage.getByRole('heading', { name: 'No active turns' })).toBeVisible();
});
