import { randomUUID } from 'node:crypto';
import {
  buildPropertyArgs,
  getRelativeDate,
} from '@keyturn/domain/test/support/argumentBuilders.js';
import { buildFinishedTurnMutations } from '@keyturn/domain/test/support/buildFinishedTurnMutations.js';
import { captureScreen } from '../support/captureScreen.js';
import { buildCsvFile, chooseBoardMenuItem, chooseImportFile } from '../support/office.js';
import { expect, test } from '../support/test.js';
import { pressButton } from '../support/userActions.js';

const WEEKLY_DAY_COUNTS = [5, 5, 6, 7, 6, 7, 8, 7, 9, 8, 10, 9];
const MIXED_FILE = buildCsvFile([
  'Property,Unit,Resident,Move-out,Ready date,Move-in',
  'Cedar Court,04,Ann Lee,02/01/2027,02/08/2027,02/10/2027',
  'Cedar Court,202B,Bo Diaz,02/03/2027,,',
  `Cedar Court,204,Cy Park,,,${getRelativeDate(12)}`,
  'Cedar Court,310,Di Khan,TBD,,',
  'Cedar Court,311,Ed Ross,,,',
  'The Residences at Peñasco Flats,39-06,Flo Wu,02/04/2027,,',
]);

async function addExtendedTurn({ manager, tech, property }) {
  const [creation, ...phaseChanges] = buildFinishedTurnMutations({
    propertyId: property.id,
    unit: '15 Elm, Carriage House',
    dayCount: 6,
    daysLate: 3,
  });
  const request = { id: randomUUID(), turnId: creation.args.id };
  await manager.pushMutations([creation]);
  await tech.applyMutation('requestExtension', {
    ...request,
    proposedDate: getRelativeDate(-1),
    reason: 'Subfloor repair',
  });
  await manager.applyMutation('decideExtension', {
    turnId: request.turnId,
    requestId: request.id,
    decision: 'approve',
  });
  await manager.pushMutations(phaseChanges);
}

async function addHistory(team) {
  const mapleRow = await team.manager.applyMutation(
    'createProperty',
    buildPropertyArgs({ name: 'Maple Row' }),
  );
  const mutations = WEEKLY_DAY_COUNTS.flatMap((dayCount, index) =>
    buildFinishedTurnMutations({
      propertyId: index % 3 === 2 ? mapleRow.id : team.property.id,
      vendorId: team.vendor.id,
      unit: String(101 + 7 * index),
      daysAgo: 1 + 7 * index,
      dayCount,
      daysLate: Math.max(0, dayCount - 8),
    }),
  );
  await team.manager.pushMutations(mutations);
  await addExtendedTurn(team);
}

test('Import', async ({ team, openDevice }) => {
  await team.createTurn();
  const page = await openDevice(team.manager);
  await chooseBoardMenuItem(page, 'Import');
  await captureScreen(page, 'imports/start');

  await chooseImportFile(page, buildCsvFile(['%PDF-1.7']));
  await expect(page.getByText("This isn't a CSV or Excel")).toBeVisible();
  await captureScreen(page, 'imports/error');

  await chooseImportFile(page, MIXED_FILE);
  await expect(page.getByRole('button', { name: 'Import 3 turns' })).toBeVisible();
  await captureScreen(page, 'imports/preview');

  await pressButton(page, /^Columns/);
  await captureScreen(page, 'imports/columns');
  await pressButton(page, 'Apply');
  await pressButton(page, /^Properties/);
  await captureScreen(page, 'imports/properties');
  await pressButton(page, 'Done');
  await pressButton(page, /^Day and month/);
  await captureScreen(page, 'imports/date-order');
  await page.getByRole('radio', { name: 'Month first' }).click();

  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, 480);
  await captureScreen(page, 'imports/rows');
});

test('Import offline', async ({ team, openDevice }) => {
  const page = await openDevice(team.manager);
  await chooseBoardMenuItem(page, 'Import');
  await page.context().setOffline(true);
  await expect(page.getByText('Reading a file needs a connection')).toBeVisible();
  await captureScreen(page, 'imports/offline');
});

test('History and Insights without turns', async ({ team, openDevice }) => {
  const page = await openDevice(team.manager);
  await chooseBoardMenuItem(page, 'History');
  await captureScreen(page, 'history/empty');
  await pressButton(page, 'Go to the Board');
  await chooseBoardMenuItem(page, 'Insights');
  await captureScreen(page, 'insights/empty');
});

test('History and Insights', async ({ team, openDevice }) => {
  await addHistory(team);
  await team.manager.applyMutation('cancelTurn', { turnId: (await team.createTurn()).id });
  const page = await openDevice(team.manager);
  await chooseBoardMenuItem(page, 'History');
  await captureScreen(page, 'history/filled');
  await page.getByRole('textbox').fill('999');
  await captureScreen(page, 'history/no-match');
  await pressButton(page, 'Back');

  await chooseBoardMenuItem(page, 'Insights');
  await captureScreen(page, 'insights/filled');
  await pressButton(page, /Ready on time/);
  await captureScreen(page, 'insights/on-time-turns');
  await pressButton(page, 'Back');
  await pressButton(page, 'Days to ready, by week');
  await captureScreen(page, 'insights/weekly-turns');
  await pressButton(page, 'Back');
  await pressButton(page, 'Period and property');
  await captureScreen(page, 'insights/filters');
});

test('Import and Insights in Spanish', async ({ team, openDevice }) => {
  await addHistory(team);
  const page = await openDevice(team.manager, { locale: 'es-US' });
  await chooseBoardMenuItem(page, 'Resultados', 'Más opciones');
  await captureScreen(page, 'insights/spanish');
  await page.reload();
  await chooseBoardMenuItem(page, 'Importar', 'Más opciones');
  await chooseImportFile(page, MIXED_FILE, 'Elegir un archivo');
  await expect(page.getByRole('button', { name: 'Importar 2 preparaciones' })).toBeVisible();
  await captureScreen(page, 'imports/spanish');
});
