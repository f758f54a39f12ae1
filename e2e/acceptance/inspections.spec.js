import { createRequire } from 'node:module';
import { buildChecklistItem } from '@keyturn/domain/test/support/argumentBuilders.js';
import {
  createInspectionTemplate,
  openInspectionsTab,
  pickPhotos,
  recordInspection,
  scrollDownTo,
  selectResult,
} from '../support/inspections.js';
import { expect, test } from '../support/test.js';
import { pressButton } from '../support/userActions.js';

// Playwright compiles the app's modules to CommonJS.
const require = createRequire(import.meta.url);
const { listStarterItems } = require('../../src/services/properties/starterTemplates.js');

const CAULK = 'Tub caulk is sealed';
const NOTE = 'Gap along the back wall';
const TEMPLATE = [
  { area: 'Bathroom', label: CAULK },
  { area: 'Bathroom', label: 'Exhaust fan runs' },
];

function getNoteField(page) {
  return page.getByRole('textbox', { name: `Note: ${CAULK}` });
}

async function finishWithOneFailure(page) {
  await pressButton(page, 'Start inspection');
  await selectResult(page, 'Fail', CAULK);
  await pickPhotos(page, `Take photo: ${CAULK}`, [1]);
  await expect(page.getByRole('button', { name: `Remove a photo: ${CAULK}` })).toBeVisible();
  await pressButton(page, 'Pass the rest of Bathroom');
  await getNoteField(page).fill(NOTE);
  await pressButton(page, 'Finish inspection');
  await expect(page.getByRole('heading', { name: '1 item failed' })).toBeVisible();
}

async function openTurn(page) {
  await page.getByRole('tab', { name: 'Board' }).click();
  await pressButton(page, /^Unit 204/);
}

async function expectPhotoLoaded(page) {
  const image = page.getByRole('button', { name: 'Open photo' }).first().locator('img');
  await expect.poll(() => image.evaluate((element) => element.naturalWidth)).toBeGreaterThan(0);
}

test('a failure is reported with its photo and blocks ready', async ({ team, openDevice }) => {
  await createInspectionTemplate(team, TEMPLATE);
  await team.createTurn({ punchItems: [] });
  const page = await openDevice(team.serviceManager);
  await openInspectionsTab(page);

  await finishWithOneFailure(page);

  await expect(page.getByRole('heading', { name: 'Failed items' })).toBeVisible();
  await expect(page.getByText(NOTE)).toBeVisible();
  await expectPhotoLoaded(page);
  await pressButton(page, 'Open punch list');
  await pressButton(page, 'Mark ready');
  await expect(page.getByRole('dialog', { name: "Unit 204 isn't ready yet" })).toContainText(
    '1 inspection item failed',
  );
});

test('a unit becomes ready after its failure is fixed and re-checked', async ({
  team,
  openDevice,
}) => {
  await createInspectionTemplate(team, TEMPLATE);
  await team.createTurn({ punchItems: [] });
  const techPage = await openDevice(team.tech);
  await openTurn(techPage);
  await finishWithOneFailure(techPage);

  await pressButton(techPage, 'Open punch list');
  await techPage.getByRole('checkbox', { name: CAULK }).click();
  await pressButton(techPage, 'Re-check failed items');
  await selectResult(techPage, 'Pass', CAULK);
  await pressButton(techPage, 'Finish inspection');
  const managerPage = await openDevice(team.manager);
  await openInspectionsTab(managerPage);
  await pressButton(managerPage, /^Final inspection, Passed/);
  await pressButton(managerPage, 'Open this turn');
  await pressButton(managerPage, 'Mark ready');

  await expect
    .poll(async () => (await team.manager.pullChanges()).changes.turns[0].phase)
    .toBe('ready');
});

test('the 25-item starter inspection with one failure takes 11 taps, apart from photos', async ({
  team,
  openDevice,
}) => {
  const items = listStarterItems((key) => key, 'inspection');
  await createInspectionTemplate(team, items);
  await team.createTurn();
  const page = await openDevice(team.tech);
  await openTurn(page);
  await page.evaluate(() => {
    globalThis.tappedLabels = [];
    document.addEventListener(
      'pointerdown',
      ({ target }) => globalThis.tappedLabels.push(target.closest('[aria-label]').ariaLabel),
      { capture: true },
    );
  });

  await pressButton(page, 'Start inspection');
  await selectResult(page, 'Fail', items[0].label);
  for (const area of new Set(items.map((item) => item.area))) {
    for (const { label } of items.filter((item) => item.area === area && item.photoRequired)) {
      await scrollDownTo(page, page.getByRole('radiogroup', { name: label }));
      await selectResult(page, 'Pass', label);
      await pickPhotos(page, `Take photo: ${label}`, [1]);
    }
    await scrollDownTo(page, page.getByRole('button', { name: `Pass the rest of ${area}` }));
    await pressButton(page, `Pass the rest of ${area}`);
  }
  await pressButton(page, 'Finish inspection');

  await expect(page.getByLabel('Passed: 24')).toBeVisible();
  const tappedLabels = await page.evaluate(() => globalThis.tappedLabels);
  expect(tappedLabels.filter((label) => !label.startsWith('Take photo'))).toHaveLength(11);
});

test('a draft opens at its first open item, and the next one is a tap away', async ({
  team,
  openDevice,
}) => {
  const turn = await team.createTurn();
  const items = Array.from({ length: 40 }, (_value, index) => ({
    label: `Item ${index}`,
    result: [17, 33].includes(index) ? 'unset' : 'pass',
  }));
  await recordInspection({ client: team.tech, turnId: turn.id, items, isDraft: true });
  const page = await openDevice(team.tech);
  await openInspectionsTab(page);

  await pressButton(page, 'Continue inspection');
  await expect(page.getByRole('radio', { name: 'Pass: Item 17' })).toBeInViewport();

  await selectResult(page, 'Pass', 'Item 17');
  await pressButton(page, 'Next open item · 1 left');
  await expect(page.getByRole('radio', { name: 'Pass: Item 33' })).toBeInViewport();
});

test('a draft keeps its result and its note across a restart while the server is unreachable', async ({
  team,
  server,
  openDevice,
}) => {
  await createInspectionTemplate(team, TEMPLATE);
  await team.createTurn();
  const page = await openDevice(team.tech);
  await openTurn(page);
  await page.route(`${server.url}/**`, (route) => route.abort());
  await pressButton(page, 'Start inspection');
  await selectResult(page, 'Fail', CAULK);
  await getNoteField(page).fill(NOTE);
  await expect(page.getByRole('button', { name: 'Offline – 3 changes pending' })).toBeVisible();

  await page.reload();
  await openInspectionsTab(page);
  await pressButton(page, 'Continue inspection');

  await expect(page.getByRole('radio', { name: `Fail: ${CAULK}` })).toBeChecked();
  await expect(getNoteField(page)).toHaveValue(NOTE);
});

test('a turn, its punch work and an inspection that were all created offline reach a fresh install', async ({
  team,
  openDevice,
}) => {
  await createInspectionTemplate(team, TEMPLATE);
  await team.manager.applyMutation(
    'createTemplateItem',
    buildChecklistItem({ propertyId: team.property.id, kind: 'punch', photoRequired: true }),
  );
  const page = await openDevice(team.serviceManager);
  await pressButton(page, /^(Turn|Start your first turn)$/);
  await page.context().setOffline(true);
  await page.getByRole('textbox', { name: 'Units' }).fill('204');
  await page.getByRole('textbox', { name: 'Access note' }).fill('Lockbox 4417');
  await pressButton(page, 'Start turn');
  await page.getByRole('checkbox', { name: 'Run the disposal' }).click();
  await pickPhotos(page, 'Take photo', [2]);
  await expect(page.getByRole('button', { name: 'Remove photo 1' })).toBeVisible();
  await pressButton(page, 'Mark done');
  await pressButton(page, 'More options');
  await pressButton(page, 'Inspections');
  await finishWithOneFailure(page);

  await page.context().setOffline(false);
  await expect
    .poll(async () => (await team.manager.pullChanges()).changes.evidence, { timeout: 60_000 })
    .toMatchObject([{ uploadState: 'uploaded' }, { uploadState: 'uploaded' }]);
  const freshPage = await openDevice(team.manager);

  await openInspectionsTab(freshPage);
  await pressButton(freshPage, /^Final inspection, 1 fail, Marcus Bell/);
  await expect(freshPage.getByLabel('Passed: 1')).toBeVisible();
  await expect(freshPage.getByText(NOTE)).toBeVisible();
  await expectPhotoLoaded(freshPage);
  await pressButton(freshPage, 'Open punch list');
  await expect(freshPage.getByText('Access: Lockbox 4417')).toBeVisible();
  await expect(freshPage.getByRole('checkbox', { name: 'Run the disposal' })).toBeChecked();
  await expect(freshPage.getByRole('checkbox', { name: CAULK })).not.toBeChecked();
  await expectPhotoLoaded(freshPage);
});
