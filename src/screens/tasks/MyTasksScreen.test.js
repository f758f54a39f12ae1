import { buildChecklistItem, getRelativeDate } from '@keyturn/domain/test/support/argumentBuilders';
import { fireEvent, screen } from '@testing-library/react-native';
import { createTeam } from '../../../dev/testing/createTeam';
import { renderApp, waitForTransition } from '../../../dev/testing/renderApp';
import { listTexts } from '../../../dev/testing/screenQueries';
import { assignVendor, decideExtension, requestExtension } from '../../../dev/testing/turnFixtures';
import {
  pressButton,
  pressCheckbox,
  selectOption,
  selectTab,
} from '../../../dev/testing/userActions';

let team;

beforeEach(() => {
  team = createTeam();
});

const openMyTasks = (member) =>
  renderApp({ server: team.server, member, route: ['Main', { screen: 'MyTasks' }] });

describe('for a Tech', () => {
  it('lists own vacant units, most urgent first', async () => {
    team.createTurn({ unit: '204', readyDate: getRelativeDate(5) });
    team.createTurn({ unit: '310', readyDate: getRelativeDate(1) });
    team.createTurn({ unit: '412', moveOutDate: getRelativeDate(1) });
    team.createTurn({ unit: '515', techId: null });

    await openMyTasks(team.tech);

    expect(listTexts(/^Unit /)).toEqual(['Unit 310', 'Unit 204']);
  });

  it('lowers the count on the tab when an item is completed', async () => {
    team.createTurn();
    await openMyTasks(team.tech);

    await pressCheckbox(/^Run the disposal/);

    expect(await screen.findByRole('tab', { name: 'My Tasks, 1' })).toBeOnTheScreen();
  });

  it('keeps the row of a completed item until the Tech leaves the screen', async () => {
    team.createTurn();
    await openMyTasks(team.tech);

    await pressCheckbox(/^Run the disposal/);
    expect(
      await screen.findByRole('checkbox', { name: /^Run the disposal/, checked: true }),
    ).toBeOnTheScreen();

    await selectTab('Board');
    await selectTab(/^My Tasks/);
    await waitForTransition();
    expect(screen.queryByText('Run the disposal')).toBeNull();
  });

  it('does not open the turn on the second tap of a double tap', async () => {
    team.createTurn();
    await openMyTasks(team.tech);

    fireEvent.press(screen.getByText('Run the disposal'), { timeStamp: 1000 });
    fireEvent.press(await screen.findByRole('checkbox', { checked: true }), { timeStamp: 1200 });

    await screen.findByText('Run the disposal: done');
    expect(screen.queryByRole('tab', { name: 'Punch' })).toBeNull();
  });

  it('opens the turn on a later tap of a completed item', async () => {
    team.createTurn();
    await openMyTasks(team.tech);

    fireEvent.press(screen.getByText('Run the disposal'), { timeStamp: 1000 });
    fireEvent.press(await screen.findByRole('checkbox', { checked: true }), { timeStamp: 2000 });

    expect(await screen.findByRole('tab', { name: 'Punch' })).toBeSelected();
  });

  it('asks for proof of a photo-required item', async () => {
    team.createTurn();
    await openMyTasks(team.tech);

    await pressCheckbox(/^Check under sink/);

    expect(await screen.findByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
  });

  it('shows the items after the third on request', async () => {
    team.createTurn({ punchItems: [0, 1, 2, 3, 4].map((order) => buildChecklistItem({ order })) });
    await openMyTasks(team.tech);

    await pressButton('Show 2 more');

    expect(screen.getAllByRole('checkbox')).toHaveLength(5);
  });
});

describe('for a Vendor', () => {
  it('groups open jobs under Overdue, Today and Upcoming', async () => {
    assignVendor(team, team.createTurn({ unit: '1' }), { scheduledDate: getRelativeDate(2) });
    assignVendor(team, team.createTurn({ unit: '2' }), { scheduledDate: getRelativeDate(0) });
    assignVendor(team, team.createTurn({ unit: '3' }), { scheduledDate: getRelativeDate(-1) });
    assignVendor(team, team.createTurn({ unit: '4' }), { status: 'completed' });

    await openMyTasks(team.vendorMember);

    const headings = screen.getAllByRole('heading').map(({ props }) => props.children);
    expect(headings).toEqual(['My Tasks', 'Overdue', 'Today', 'Upcoming']);
    expect(listTexts(/^Unit /)).toEqual(['Unit 3', 'Unit 2', 'Unit 1']);
  });
});

describe('for a manager', () => {
  function createOneTurnPerTask() {
    requestExtension(team, team.createTurn({ unit: '1-pending' }));
    const request = requestExtension(team, team.createTurn({ unit: '2-escalated' }));
    decideExtension(team, team.serviceManager, request, { decision: 'escalate' });
    assignVendor(team, team.createTurn({ unit: 'stalled' }), { ageHours: 49 });
    team.createTurn({ unit: 'unassigned', techId: null });
    team.createTurn({ unit: 'unblocked', punchItems: [] });
    team.createTurn({ unit: 'occupied', punchItems: [], moveOutDate: getRelativeDate(1) });
  }

  it.each([
    ['serviceManager', ['Unit 1-pending', 'Unit stalled', 'Unit unassigned', 'Unit unblocked']],
    [
      'manager',
      ['Unit 1-pending', 'Unit 2-escalated', 'Unit stalled', 'Unit unassigned', 'Unit unblocked'],
    ],
    ['regionalManager', ['Unit 2-escalated']],
  ])('lists what the %s can act on', async (memberName, expectedUnits) => {
    createOneTurnPerTask();

    await openMyTasks(team[memberName]);

    expect(listTexts(/^Unit /)).toEqual(expectedUnits);
  });

  it('counts the tasks on the tab', async () => {
    createOneTurnPerTask();

    await openMyTasks(team.serviceManager);

    expect(screen.getByRole('tab', { name: 'My Tasks, 4' })).toBeOnTheScreen();
  });

  it('opens the Vendors tab for a stall', async () => {
    assignVendor(team, team.createTurn(), { ageHours: 49 });
    await openMyTasks(team.serviceManager);

    await pressButton(/Brightline Painting\sNo update for 2 days/);

    expect(await screen.findByRole('tab', { name: /^Vendors/, selected: true })).toBeOnTheScreen();
  });

  it('lists a turn whose tech was removed from the team', async () => {
    team.createTurn();
    team.server.updateMember(team.tech, { active: false });

    await openMyTasks(team.serviceManager);

    expect(screen.getByText('Needs a tech')).toBeOnTheScreen();
  });

  it('marks an unblocked unit ready from the list', async () => {
    const turn = team.createTurn({ punchItems: [] });
    const { syncNow } = await openMyTasks(team.serviceManager);

    await pressButton(/^Unit 204/);
    await pressButton('Mark ready');
    await pressButton('Mark ready anyway');
    await screen.findByText('Unit 204 is ready');
    await syncNow();

    expect(team.server.workspace.getTurnState(turn.id).turn.phase).toBe('ready');
  });

  it('assigns a tech from the list', async () => {
    team.createTurn({ techId: null });
    await openMyTasks(team.serviceManager);

    await pressButton(/^Unit 204/);
    await selectOption(/^Luis Ortega/);

    expect(await screen.findByText('Nothing is waiting on you')).toBeOnTheScreen();
  });
});
