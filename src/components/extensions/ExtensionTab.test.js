import { getRelativeDate } from '@keyturn/domain/test/support/argumentBuilders';
import { screen } from '@testing-library/react-native';
import { createTeam } from '../../../dev/testing/createTeam';
import { renderTurnDetail } from '../../../dev/testing/renderApp';
import { decideExtension, requestExtension } from '../../../dev/testing/turnFixtures';
import { fillField, pressButton, selectOption } from '../../../dev/testing/userActions';

let team;
let turn;

beforeEach(() => {
  team = createTeam();
  turn = team.createTurn({ readyDate: getRelativeDate(5), moveInDate: getRelativeDate(10) });
});

function openExtensionTab(member) {
  return renderTurnDetail(team, member, turn, 'extension');
}

const getTurnState = () => team.server.workspace.getTurnState(turn.id);

function listCommands() {
  const labels = ['Request more time', 'Withdraw request', 'Reject', 'Escalate', 'Approve'];
  return labels.filter((name) => screen.queryByRole('button', { name }));
}

describe('requesting', () => {
  it('saves a request with its date and reason', async () => {
    const { syncNow } = await openExtensionTab(team.tech);

    await pressButton('Request more time');
    await selectOption('New ready date: +3 days');
    await fillField('Reason', 'Waiting on parts');
    await pressButton('Send request');
    await syncNow();

    expect(getTurnState().extensionRequests).toMatchObject([
      { status: 'pending', proposedDate: getRelativeDate(8), reason: 'Waiting on parts' },
    ]);
  });

  it('saves nothing without a reason', async () => {
    const { syncNow } = await openExtensionTab(team.tech);

    await pressButton('Request more time');
    await selectOption('New ready date: +3 days');
    await fillField('Reason', '   ');
    await pressButton('Send request');
    await syncNow();

    expect(screen.getByText('This is required.')).toBeOnTheScreen();
    expect(getTurnState().extensionRequests).toEqual([]);
  });

  it('warns while the chosen date is past the move-in', async () => {
    await openExtensionTab(team.tech);

    await pressButton('Request more time');
    await selectOption('New ready date: +7 days');

    expect(screen.getByText(/moves in .*, 2 days before the proposed date/)).toBeOnTheScreen();
  });

  it('allows a new request after a withdrawal', async () => {
    requestExtension(team, turn);
    await openExtensionTab(team.tech);

    await pressButton('Withdraw request');
    await pressButton('Withdraw');

    expect(await screen.findByText('Withdrawn')).toBeOnTheScreen();
    expect(listCommands()).toEqual(['Request more time']);
  });

  it("offers no request on another tech's turn", async () => {
    await openExtensionTab(
      team.server.addMember({ role: 'Tech', propertyIds: [team.property.id] }),
    );

    expect(screen.getByText('No extension requests')).toBeOnTheScreen();
    expect(listCommands()).toEqual([]);
  });
});

describe('deciding', () => {
  it.each([
    ['tech', ['Withdraw request']],
    ['serviceManager', ['Reject', 'Escalate', 'Approve']],
    ['manager', ['Reject', 'Approve']],
    ['regionalManager', []],
  ])('offers the %s %j on a pending request', async (memberName, expectedCommands) => {
    requestExtension(team, turn);

    await openExtensionTab(team[memberName]);

    expect(listCommands()).toEqual(expectedCommands);
  });

  it.each([
    ['serviceManager', []],
    ['regionalManager', ['Reject', 'Approve']],
  ])('offers the %s %j on an escalated request', async (memberName, expectedCommands) => {
    decideExtension(team, team.serviceManager, requestExtension(team, turn), {
      decision: 'escalate',
    });

    await openExtensionTab(team[memberName]);

    expect(listCommands()).toEqual(expectedCommands);
  });

  it('offers no decision in a read-only workspace', async () => {
    requestExtension(team, turn);
    team.server.updateWorkspace({ subscriptionState: 'lapsed' });

    await openExtensionTab(team.manager);

    expect(screen.getByText('3 more days requested')).toBeOnTheScreen();
    expect(listCommands()).toEqual([]);
  });

  it('moves the ready date on approval', async () => {
    requestExtension(team, turn, { proposedDate: getRelativeDate(8) });
    const { syncNow } = await openExtensionTab(team.serviceManager);

    await pressButton('Approve');
    await pressButton('Approve request');
    await syncNow();

    expect(getTurnState().turn.readyDate).toBe(getRelativeDate(8));
  });

  it("lists a rejection's note in the history", async () => {
    requestExtension(team, turn);
    await openExtensionTab(team.serviceManager);

    await pressButton('Reject');
    await fillField('Note (optional)', 'Use the spare');
    await pressButton('Reject request');

    expect(await screen.findByText('Marcus Bell: Use the spare')).toBeOnTheScreen();
  });

  it('warns when the proposed date is the day of the move-in', async () => {
    requestExtension(team, turn, { proposedDate: getRelativeDate(10) });

    await openExtensionTab(team.serviceManager);

    expect(screen.getByText(/the same day as the proposed date/)).toBeOnTheScreen();
  });

  it('offers no approval once the ready date was edited past the proposed date', async () => {
    requestExtension(team, turn, { proposedDate: getRelativeDate(8) });
    team.server.applyMutation(team.manager, 'updateTurn', {
      turnId: turn.id,
      fields: { readyDate: getRelativeDate(9) },
      reason: 'Flood',
    });

    await openExtensionTab(team.manager);

    expect(listCommands()).toEqual(['Reject']);
  });
});

describe('an offline approval after the PM has decided', () => {
  async function approveOfflineAfter(decision) {
    const request = requestExtension(team, turn);
    const { syncNow } = await openExtensionTab(team.serviceManager);
    team.server.setOnline(false);
    decideExtension(team, team.manager, request, { decision });
    await pressButton('Approve');
    await pressButton('Approve request');
    await screen.findByText('Approved');
    team.server.setOnline(true);
    await syncNow();
  }

  it('happens once and silently when the PM also approved', async () => {
    await approveOfflineAfter('approve');

    expect(
      getTurnState().activityEntries.filter(({ type }) => type === 'dateChanged'),
    ).toHaveLength(1);
    expect(screen.queryByText('1 change needs your attention')).toBeNull();
  });

  it('is reported when the PM rejected', async () => {
    await approveOfflineAfter('reject');

    expect(screen.getByText('1 change needs your attention')).toBeOnTheScreen();
  });
});
