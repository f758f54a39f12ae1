import { captureScreen } from '../support/captureScreen.js';
import { tapButton } from '../support/inspections.js';
import { test } from '../support/test.js';

test('a new property and its template editor', async ({ team, openDevice }) => {
  const page = await openDevice(team.manager);
  await tapButton(page, 'Add a property, Done');
  await tapButton(page, /^Add a property$/);
  await page.getByRole('textbox', { name: 'Property name' }).fill('The Residences at Willow Creek');
  await page.getByRole('textbox', { name: 'Address' }).fill('88 Willow Creek Drive, Austin, TX');
  await page.getByRole('textbox', { name: 'Number of units' }).fill('212');
  await captureScreen(page, 'properties/new');
  await tapButton(page, 'Checklists: Starter checklists');
  await captureScreen(page, 'properties/template-source');
  await page.getByRole('radio', { name: 'Starter checklists' }).click();
  await tapButton(page, 'Add property');
  await page.getByText('40 items').waitFor();
  await captureScreen(page, 'properties/property');

  await tapButton(page, 'Punch list');
  await captureScreen(page, 'properties/editor');
  await tapButton(page, 'Rekey the front door');
  await captureScreen(page, 'properties/edit-item');
  await tapButton(page, 'Save');
  await tapButton(page, 'Reorder');
  await captureScreen(page, 'properties/reorder');

  await tapButton(page, /^Back$/);
  await page.getByText('40 items').waitFor();
  await tapButton(page, /^Back$/);
  await captureScreen(page, 'properties/list');
});

test('an existing property', async ({ team, openDevice }) => {
  const page = await openDevice(team.manager);
  await tapButton(page, 'Add a property, Done');
  await team.createTurn();
  await tapButton(page, 'Cedar Court, 120 units · 1 active turn');
  await tapButton(page, 'Delete property');
  await captureScreen(page, 'properties/delete-blocked');
  await tapButton(page, 'Got it');

  await tapButton(page, 'Edit property');
  await captureScreen(page, 'properties/edit');
  await tapButton(page, 'Save');

  await tapButton(page, 'Inspection checklist');
  await captureScreen(page, 'properties/editor-empty');
  await tapButton(page, 'Paste a list');
  await captureScreen(page, 'properties/paste');
});
