import { captureScreen } from '../support/captureScreen.js';
import { test } from '../support/test.js';
import { pressButton } from '../support/userActions.js';

test('a new property and its template editor', async ({ team, openDevice }) => {
  const page = await openDevice(team.manager);
  await pressButton(page, 'Add a property, Done');
  await pressButton(page, /^Add a property$/);
  await page.getByRole('textbox', { name: 'Property name' }).fill('The Residences at Willow Creek');
  await page.getByRole('textbox', { name: 'Address' }).fill('88 Willow Creek Drive, Austin, TX');
  await page.getByRole('textbox', { name: 'Number of units' }).fill('212');
  await captureScreen(page, 'properties/new');
  await pressButton(page, 'Checklists: Starter checklists');
  await captureScreen(page, 'properties/template-source');
  await page.getByRole('radio', { name: 'Starter checklists' }).click();
  await pressButton(page, 'Add property');
  await page.getByText('40 items').waitFor();
  await captureScreen(page, 'properties/property');

  await pressButton(page, /^Punch list/);
  await captureScreen(page, 'properties/editor');
  await pressButton(page, /^Rekey the front door/);
  await captureScreen(page, 'properties/edit-item');
  await pressButton(page, 'Save');
  await pressButton(page, 'Reorder');
  await captureScreen(page, 'properties/reorder');

  await pressButton(page, /^Back$/);
  await page.getByText('40 items').waitFor();
  await pressButton(page, /^Back$/);
  await captureScreen(page, 'properties/list');
});

test('an existing property', async ({ team, openDevice }) => {
  const page = await openDevice(team.manager);
  await pressButton(page, 'Add a property, Done');
  await team.createTurn();
  await pressButton(page, 'Cedar Court, 120 units · 1 active turn');
  await pressButton(page, 'Delete property');
  await captureScreen(page, 'properties/delete-blocked');
  await pressButton(page, 'Got it');

  await pressButton(page, 'Edit property');
  await captureScreen(page, 'properties/edit');
  await pressButton(page, 'Save');

  await pressButton(page, /^Inspection checklist/);
  await captureScreen(page, 'properties/editor-empty');
  await pressButton(page, 'Paste a list');
  await captureScreen(page, 'properties/paste');
});
