import { PHASE_SEQUENCE } from '@keyturn/domain';
import { buildPropertyArgs, getRelativeDate } from '@keyturn/domain/test/support/argumentBuilders';
import { screen } from '@testing-library/react-native';
import { createTeam } from '../../../dev/testing/createTeam';
import { renderApp } from '../../../dev/testing/renderApp';
import { listTexts } from '../../../dev/testing/screenQueries';
import { assignVendor } from '../../../dev/testing/turnFixtures';
import { pressButton, pressCheckbox, selectOption } from '../../../dev/testing/userActions';

let team;

beforeEach(() => {
  team = createTeam();
});

const openSchedule = () =>
  renderApp({ server: team.server, member: team.serviceManager, route: ['Schedule'] });
const listEventTitles = () => listTexts(/^Unit /);

async function selectFilter(filterName, optionName) {
  await pressCheckbox(filterName);
  await selectOption(optionName);
}

function markReady(turn) {
  PHASE_SEQUENCE.slice(1).forEach((toPhase, index) =>
    team.server.applyMutation(team.manager, 'setTurnPhase', {
      turnId: turn.id,
      fromPhase: PHASE_SEQUENCE[index],
      toPhase,
    }),
  );
}

it('lists move-outs, vendor visits, ready dates and move-ins by date', async () => {
  const turn = team.createTurn({
    moveOutDate: getRelativeDate(0),
    readyDate: getRelativeDate(5),
    moveInDate: getRelativeDate(7),
  });
  assignVendor(team, turn, { scheduledDate: getRelativeDate(5) });
  team.createTurn({ unit: '310', readyDate: getRelativeDate(2) });

  await openSchedule();

  expect(listEventTitles()).toEqual([
    'Unit 204 · Move-out',
    'Unit 310 · Ready date',
    'Unit 204 · Paint',
    'Unit 204 · Ready date',
    'Unit 204 · Move-in',
  ]);
});

it('lists the events of one day in the natural order of their units', async () => {
  team.createTurn({ unit: '10' });
  team.createTurn({ unit: '2' });

  await openSchedule();

  expect(listEventTitles()).toEqual(['Unit 2 · Ready date', 'Unit 10 · Ready date']);
});

it('keeps only unfinished work from earlier days, under Overdue', async () => {
  const turn = team.createTurn({ readyDate: getRelativeDate(-1) });
  assignVendor(team, turn, { scheduledDate: getRelativeDate(-2) });
  assignVendor(team, turn, {
    scheduledDate: getRelativeDate(-2),
    trade: 'pest',
    status: 'completed',
  });

  await openSchedule();

  expect(screen.getByRole('heading', { name: 'Overdue' })).toBeOnTheScreen();
  expect(listEventTitles()).toEqual(['Unit 204 · Paint', 'Unit 204 · Ready date']);
});

it('keeps only the move-in of a ready turn', async () => {
  markReady(team.createTurn({ punchItems: [], moveInDate: getRelativeDate(7) }));

  await openSchedule();

  expect(listEventTitles()).toEqual(['Unit 204 · Move-in']);
});

it('omits a cancelled turn', async () => {
  const turn = team.createTurn({ moveInDate: getRelativeDate(7) });
  team.server.applyMutation(team.manager, 'cancelTurn', { turnId: turn.id });

  await openSchedule();

  expect(screen.getByText('Nothing scheduled')).toBeOnTheScreen();
});

it("filters to one vendor's visits", async () => {
  assignVendor(team, team.createTurn(), { scheduledDate: getRelativeDate(1) });
  await openSchedule();

  await selectFilter(/^Filter by vendor/, 'Brightline Painting');

  expect(listEventTitles()).toEqual(['Unit 204 · Paint']);
});

it("filters to one tech's turns", async () => {
  team.createTurn();
  team.createTurn({ unit: '310', techId: null });
  await openSchedule();

  await selectFilter(/^Filter by tech/, 'Luis Ortega');

  expect(listEventTitles()).toEqual(['Unit 204 · Ready date']);
});

it("filters to one property's turns", async () => {
  const args = buildPropertyArgs({ name: 'Maple Row' });
  team.server.applyMutation(team.manager, 'createProperty', args);
  team.createTurn();
  team.createTurn({ unit: '310', propertyId: args.id, techId: null });
  await openSchedule();

  await pressButton(/All properties/);
  await selectOption('Maple Row');

  expect(listEventTitles()).toEqual(['Unit 310 · Ready date']);
});

it('clears a filter that matches nothing', async () => {
  team.createTurn();
  await openSchedule();
  await selectFilter(/^Filter by vendor/, 'Brightline Painting');

  await pressButton('Clear filters');

  expect(listEventTitles()).toEqual(['Unit 204 · Ready date']);
});

it('opens a visit on the Vendors tab', async () => {
  assignVendor(team, team.createTurn(), { scheduledDate: getRelativeDate(1) });
  await openSchedule();

  await pressButton(/^Unit 204 · Paint/);

  expect(await screen.findByRole('tab', { name: 'Vendors', selected: true })).toBeOnTheScreen();
});
