import { screen } from '@testing-library/react-native';
import { addFinishedTurn } from '../../../dev/testing/addFinishedTurn';
import { createTeam } from '../../../dev/testing/createTeam';
import { renderApp } from '../../../dev/testing/renderApp';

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

function listUnits() {
  return screen.queryAllByText(/^Unit \d+$/).map((element) => element.props.children);
}

it('lists closed turns, the most recent first', async () => {
  await renderHistory();

  expect(listUnits()).toEqual(['Unit 102', 'Unit 101']);
});

it.each([
  ['unit 101', ['Unit 101']],
  ['LUIS cedar', ['Unit 102']],
])('finds turns by the search "%s"', async (query, expectedUnits) => {
  const { user } = await renderHistory();

  await user.paste(screen.getByLabelText('Search unit, property or tech'), query);

  expect(listUnits()).toEqual(expectedUnits);
});

it('filters by phase', async () => {
  const { user } = await renderHistory();

  await user.press(screen.getByRole('radio', { name: 'Cancelled' }));

  expect(listUnits()).toEqual(['Unit 102']);
});

it('clears a search that matches nothing', async () => {
  const { user } = await renderHistory();
  await user.paste(screen.getByLabelText('Search unit, property or tech'), '999');

  await user.press(screen.getByRole('button', { name: 'Clear filters' }));

  expect(listUnits()).toHaveLength(2);
});

it('lets the property manager open and restore a turn', async () => {
  const { user, syncNow, team, readyTurn } = await renderHistory();

  await user.press(screen.getByRole('button', { name: /^Unit 101/ }));
  await user.press(await screen.findByRole('button', { name: 'More options' }));
  await user.press(await screen.findByRole('button', { name: 'Restore turn' }));
  await user.press(await screen.findByRole('button', { name: 'Restore turn' }));
  await syncNow();

  expect(team.server.workspace.getTurnState(readyTurn.id).turn.phase).toBe('inspection');
});

it('shares an XLSX file', async () => {
  const { user, adapters } = await renderHistory();

  await user.press(screen.getByRole('button', { name: 'Export spreadsheet' }));

  expect(adapters.fileSharing.shareFile).toHaveBeenCalledWith({
    fileName: expect.stringMatching(/^Keyturn-History-[\d-]{10}\.xlsx$/),
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    bytes: expect.any(Uint8Array),
  });
});

it('says so when sharing fails', async () => {
  const { user, adapters } = await renderHistory();
  adapters.fileSharing.shareFile.mockRejectedValue(new Error('ENOSPC'));

  await user.press(screen.getByRole('button', { name: 'Export spreadsheet' }));

  expect(
    await screen.findByText("The spreadsheet couldn't be shared. Try again."),
  ).toBeOnTheScreen();
});
