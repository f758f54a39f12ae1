import { screen } from '@testing-library/react-native';
import { createTeam } from '../../../dev/testing/createTeam';
import { renderApp } from '../../../dev/testing/renderApp';
import { listUnitTitles } from '../../../dev/testing/screenQueries';
import { addFinishedTurn } from '../../../dev/testing/turnFixtures';
import { fillField, pressButton, selectOption } from '../../../dev/testing/userActions';

/** Unit 101 is ready, 102 is cancelled and 103 is active. */
async function renderHistory() {
  const team = createTeam();
  const readyTurn = addFinishedTurn(team, { unit: '101' });
  team.server.applyMutation(team.manager, 'cancelTurn', {
    turnId: team.createTurn({ unit: '102' }).id,
  });
  team.createTurn({ unit: '103' });
  const app = await renderApp({ server: team.server, member: team.manager, route: ['History'] });
  return { ...app, team, readyTurn };
}

it('lists closed turns, the most recent first', async () => {
  await renderHistory();

  expect(listUnitTitles()).toEqual(['Unit 102', 'Unit 101']);
});

it.each([
  ['unit 101', ['Unit 101']],
  ['LUIS cedar', ['Unit 102']],
])('finds turns by the search "%s"', async (query, expectedUnits) => {
  await renderHistory();

  await fillField('Search unit, property or tech', query);

  expect(listUnitTitles()).toEqual(expectedUnits);
});

it('filters by phase', async () => {
  await renderHistory();

  await selectOption('Cancelled');

  expect(listUnitTitles()).toEqual(['Unit 102']);
});

it('clears a search that matches nothing', async () => {
  await renderHistory();
  await fillField('Search unit, property or tech', '999');

  await pressButton('Clear filters');

  expect(listUnitTitles()).toHaveLength(2);
});

it('lets the property manager open and restore a turn', async () => {
  const { syncNow, team, readyTurn } = await renderHistory();

  await pressButton(/^Unit 101/);
  await pressButton('More options');
  await pressButton('Restore turn');
  await pressButton('Restore turn');
  await syncNow();

  expect(team.server.workspace.getTurnState(readyTurn.id).turn.phase).toBe('inspection');
});

it('shares an XLSX file', async () => {
  const { adapters } = await renderHistory();

  await pressButton('Export spreadsheet');

  expect(adapters.fileSharing.shareFile).toHaveBeenCalledWith({
    fileName: expect.stringMatching(/^Keyturn-History-[\d-]{10}\.xlsx$/),
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    bytes: expect.any(Uint8Array),
  });
});

it('says so when sharing fails', async () => {
  const { adapters } = await renderHistory();
  adapters.fileSharing.shareFile.mockRejectedValue(new Error('ENOSPC'));

  await pressButton('Export spreadsheet');

  expect(
    await screen.findByText("The spreadsheet couldn't be shared. Try again."),
  ).toBeOnTheScreen();
});
