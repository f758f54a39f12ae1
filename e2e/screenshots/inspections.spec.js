import {
  buildCompletionArgs,
  getRelativeDate,
} from '@keyturn/domain/test/support/argumentBuilders.js';
import { captureScreen } from '../support/captureScreen.js';
import {
  openInspectionsTab,
  recordInspection,
  scrollDownTo,
  shareReport,
} from '../support/inspections.js';
import { expect, test } from '../support/test.js';
import { pressButton } from '../support/userActions.js';

const TOILET = { area: 'Bathroom', label: 'Toilet flushes and refills' };
const CAULK = { area: 'Bathroom', label: 'Tub caulk is clean and sealed' };
const FAN = { area: 'Bathroom', label: 'Exhaust fan runs quietly' };
const OVEN = {
  area: 'Kitchen',
  label: 'Oven, drip pans and range hood filter are clean, and every burner lights',
  photoRequired: true,
};
const FAILED_CAULK = { ...CAULK, result: 'fail', note: 'Gap along the back wall', photoCount: 2 };

async function createDraftTurn(team, page) {
  const turn = await team.createTurn({ unit: '118', readyDate: getRelativeDate(-2) });
  const items = [{ ...TOILET, result: 'pass' }, FAILED_CAULK, FAN, { ...OVEN, result: 'pass' }];
  await recordInspection({ client: team.tech, page, turnId: turn.id, items, isDraft: true });
}

async function createInspectedTurn(team, page) {
  const turn = await team.createTurn({ unit: '204', techId: null, readyDate: getRelativeDate(2) });
  const inspection = { client: team.tech, page, turnId: turn.id };
  const evidence = {
    id: turn.id,
    type: 'reason',
    reasonCode: 'notAccessible',
    note: 'The cabinet is sealed until Friday',
  };
  await team.manager.applyMutation('updateProperty', {
    propertyId: team.property.id,
    fields: { address: '4100 Cedar Springs Rd, Dallas, TX' },
  });
  await team.tech.applyMutation('completePunchItem', buildCompletionArgs(turn, 1, { evidence }));
  await recordInspection({
    ...inspection,
    kind: 'moveOut',
    items: [{ ...OVEN, result: 'fail', photoCount: 2 }],
  });
  await recordInspection({
    ...inspection,
    items: [
      { ...TOILET, result: 'pass' },
      FAILED_CAULK,
      { ...FAN, result: 'na' },
      { ...OVEN, result: 'pass', note: 'New drip pans', photoCount: 1 },
    ],
  });
}

test('empty states', async ({ team, openDevice }) => {
  const page = await openDevice(team.manager);
  await openInspectionsTab(page);
  await expect(page.getByText('No units to inspect')).toBeVisible();
  await captureScreen(page, 'inspections/tab-empty');
  await team.createTurn();
  await pressButton(page, /^Inspections of Unit 204/);
  await captureScreen(page, 'inspections/turn-empty');
  await pressButton(page, 'Start inspection');
  await captureScreen(page, 'inspections/empty-template');
});

test('lists and report', async ({ team, openDevice }) => {
  const page = await openDevice(team.tech);
  await createInspectedTurn(team, page);
  await team.createTurn({ unit: '310', techId: null, punchItems: [] });
  await team.createTurn({ unit: 'Building 12 – Penthouse B with roof terrace', techId: null });
  await openInspectionsTab(page);
  await expect(page.getByRole('button', { name: 'Start inspection' })).toBeVisible();
  await captureScreen(page, 'inspections/tab');
  await pressButton(page, 'Search');
  await page.getByRole('textbox').fill('999');
  await captureScreen(page, 'inspections/tab-no-match');
  await page.getByRole('textbox').fill('pent');
  await captureScreen(page, 'inspections/tab-long-text');
  await pressButton(page, 'Close search');
  await pressButton(page, /^Inspections of Unit 204/);
  await captureScreen(page, 'inspections/turn');
  await pressButton(page, /^Final inspection/);
  await captureScreen(page, 'inspections/report');

  const reportPage = await shareReport(page);
  await reportPage.pdf({ format: 'Letter', path: test.info().outputPath('report.pdf') });
  await reportPage.close();
  await scrollDownTo(page, page.getByText('The cabinet is sealed'));
  await captureScreen(page, 'inspections/report-comparison');
  await pressButton(page, 'Re-check failed items');
  await captureScreen(page, 'inspections/recheck');
});

test('checklist', async ({ team, openDevice }) => {
  const page = await openDevice(team.tech);
  await createDraftTurn(team, page);
  await openInspectionsTab(page);
  await pressButton(page, 'Continue inspection');
  await expect(page.getByRole('button', { name: 'Open photo', exact: true })).toHaveCount(2);
  await captureScreen(page, 'inspections/checklist');
  await pressButton(page, /^Remove a photo/);
  await captureScreen(page, 'inspections/remove-photo');
  await pressButton(page, 'Cancel');
  await page.context().setOffline(true);
  await pressButton(page, /^Next open item/);
  await captureScreen(page, 'inspections/checklist-offline');
  await pressButton(page, 'More options');
  await captureScreen(page, 'inspections/menu');
  await pressButton(page, 'Discard draft');
  await captureScreen(page, 'inspections/discard');
});

test('read-only and discarded draft', async ({ team, openDevice }) => {
  const page = await openDevice(team.regionalManager);
  await createDraftTurn(team, page);
  await openInspectionsTab(page);
  await pressButton(page, /^Final inspection/);
  await captureScreen(page, 'inspections/checklist-read-only');
  const [{ id: inspectionId, turnId }] = (await team.tech.pullChanges()).changes.inspections;
  await team.tech.applyMutation('discardInspection', { turnId, inspectionId });
  await expect(page.getByText('This draft was discarded')).toBeVisible();
  await captureScreen(page, 'inspections/discarded');
});

test('Spanish', async ({ team, openDevice }) => {
  const page = await openDevice(team.tech, { locale: 'es-US' });
  await createInspectedTurn(team, page);
  await page.getByRole('tab', { name: 'Inspecciones' }).click();
  await pressButton(page, /^Inspección final/);
  await captureScreen(page, 'inspections/report-spanish');
  await pressButton(page, 'Revisar las fallas');
  await captureScreen(page, 'inspections/checklist-spanish');
});
