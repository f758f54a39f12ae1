import { readFile } from 'node:fs/promises';
import { readWorkbook } from '../../server/src/imports/readWorkbook.js';
import { chooseBoardMenuItem, chooseImportFile, getImportFixturePath } from '../support/office.js';
import { expect, test } from '../support/test.js';

async function previewFile(page, path) {
  await chooseBoardMenuItem(page, 'Import');
  await chooseImportFile(page, path);
}

async function exportBoard(page) {
  const download = page.waitForEvent('download');
  await chooseBoardMenuItem(page, 'Export spreadsheet');
  return (await download).path();
}

async function listTurnDates(client) {
  const { changes } = await client.pullChanges();
  return (changes.turns ?? [])
    .map((turn) => [turn.unit, turn.moveOutDate, turn.readyDate, turn.moveInDate])
    .sort();
}

test('move-outs, then move-ins and ready dates, are imported into the same turns', async ({
  team,
  openDevice,
}) => {
  const page = await openDevice(team.serviceManager);

  await previewFile(page, getImportFixturePath('pending-move-outs.csv'));
  await page.getByRole('button', { name: 'Import 3 turns' }).click();
  await previewFile(page, getImportFixturePath('pending-move-ins.csv'));
  await page.getByRole('button', { name: 'Import 1 turn' }).click();
  await previewFile(page, getImportFixturePath('available-units.csv'));
  await page.getByRole('button', { name: 'Import 2 turns' }).click();

  await expect
    .poll(() => listTurnDates(team.manager))
    .toEqual([
      ['1-09-0102', '2027-02-03', '2027-02-16', null],
      ['2-14-0230', '2027-01-15', '2027-01-22', '2027-01-23'],
      ['6-01-2007', '2027-01-31', '2027-02-13', null],
    ]);
});

test('an exported Board has text, date and number cells', async ({ team, openDevice }) => {
  await team.createTurn({ unit: '04', moveOutDate: '2027-01-31', readyDate: '2027-02-07' });
  const page = await openDevice(team.regionalManager, { timezoneId: 'Asia/Tokyo' });
  await expect(page.getByText('Unit 04')).toBeVisible();

  const [{ rows }] = await readWorkbook(await readFile(await exportBoard(page)));

  expect(rows[1]).toEqual([
    'Cedar Court',
    '04',
    'Not started',
    new Date('2027-01-31'),
    new Date('2027-02-07'),
    null,
    'Luis Ortega',
    0,
    2,
    null,
  ]);
});

test('an exported Board imports again as unchanged, with 04 and =1+1 intact', async ({
  team,
  openDevice,
}) => {
  await team.createTurn({ unit: '04' });
  await team.createTurn({ unit: '=1+1' });
  const page = await openDevice(team.manager, { timezoneId: 'Pacific/Honolulu' });
  await expect(page.getByText('Unit 04')).toBeVisible();

  await previewFile(page, await exportBoard(page));

  await expect(page.getByLabel('Unit 04, Unchanged')).toBeVisible();
  await expect(page.getByLabel('Unit =1+1, Unchanged')).toBeVisible();
});

test('the make-ready sheet prints a unit label as text', async ({ team, openDevice }) => {
  await team.createTurn({ unit: '<b>04</b>' });
  const page = await openDevice(team.manager);
  await expect(page.getByText('Unit <b>04</b>')).toBeVisible();

  const popup = page.waitForEvent('popup');
  await chooseBoardMenuItem(page, 'Print make-ready sheet');

  await expect((await popup).getByRole('row', { name: '<b>04</b>' })).toContainText('Punch 0 of 2');
});
