import { screen } from '@testing-library/react-native';
import { createTeam } from '../../../dev/testing/createTeam';
import { renderApp } from '../../../dev/testing/renderApp';
import {
  assignVendor,
  decideExtension,
  flagStalls,
  requestExtension,
} from '../../../dev/testing/turnFixtures';
import { pressButton, pressCheckbox } from '../../../dev/testing/userActions';

let team;
let turn;

beforeEach(() => {
  team = createTeam();
  turn = team.createTurn();
});

const openInbox = (member) => renderApp({ server: team.server, member, route: ['Inbox'] });

function listUnreadRows(member) {
  const { notifications } = team.server.workspace.getWorkspaceState();
  return notifications.filter(({ memberId, readAt }) => memberId === member.id && !readAt);
}

function createStall() {
  assignVendor(team, turn, { ageHours: 49 });
  flagStalls(team, turn);
}

describe('the Inbox', () => {
  it('counts unread notifications on the bell', async () => {
    createStall();
    requestExtension(team, turn);

    await renderApp({ server: team.server, member: team.serviceManager });

    expect(screen.getByRole('button', { name: 'Inbox, 2 unread' })).toBeOnTheScreen();
  });

  it.each([
    [/^Brightline Painting stalled on unit 204/, /^Vendors/, 'serviceManager'],
    [/^Unit 204 needs more time/, /^Extension/, 'serviceManager'],
    [/^Unit 204 was assigned to you/, /^Punch/, 'tech'],
  ])('opens %s on the tab %s', async (title, expectedTab, memberName) => {
    createStall();
    requestExtension(team, turn);
    await openInbox(team[memberName]);

    await pressButton(title);

    expect(await screen.findByRole('tab', { name: expectedTab, selected: true })).toBeOnTheScreen();
  });

  it("opens a Vendor's notification on the job", async () => {
    assignVendor(team, turn);
    await openInbox(team.vendorMember);

    await pressButton(/^New job in unit 204/);

    expect(await screen.findByRole('button', { name: "I've seen this job" })).toBeOnTheScreen();
  });

  it('quotes the note of a rejection', async () => {
    decideExtension(team, team.serviceManager, requestExtension(team, turn), {
      decision: 'reject',
      note: 'Use the spare',
    });

    await openInbox(team.tech);

    expect(screen.getByText('Marcus Bell kept the ready date. “Use the spare”')).toBeOnTheScreen();
  });

  it('describes a type that this version does not know', async () => {
    const [notification] = listUnreadRows(team.tech);
    team.server.workspace.writeChanges({
      notifications: [{ ...notification, type: 'futureType' }],
    });

    await openInbox(team.tech);

    expect(screen.getByText('Update on unit 204')).toBeOnTheScreen();
  });

  it('marks only the opened notification as read', async () => {
    createStall();
    requestExtension(team, turn);
    const { syncNow } = await openInbox(team.serviceManager);

    await pressButton(/^Unit 204 needs more time/);
    await syncNow();

    expect(listUnreadRows(team.serviceManager)).toMatchObject([{ type: 'vendorStalled' }]);
  });

  it('marks all as read while offline', async () => {
    await openInbox(team.tech);
    team.server.setOnline(false);

    await pressButton('Mark all as read');
    await screen.findByText('Offline – 1 change pending');

    expect(screen.queryByText('1 unread')).toBeNull();
  });

  it('marks more notifications as read than one mutation holds', async () => {
    const [notification] = listUnreadRows(team.tech);
    const notifications = Array.from({ length: 500 }, (_value, index) => ({
      ...notification,
      id: `copy-${index}`,
    }));
    team.server.workspace.writeChanges({ notifications });
    const { syncNow } = await openInbox(team.tech);

    await pressButton('Mark all as read');
    await syncNow();

    expect(listUnreadRows(team.tech)).toEqual([]);
  });
});

describe('notification toasts', () => {
  it('announces a notification that a sync brings', async () => {
    const { syncNow } = await renderApp({ server: team.server, member: team.serviceManager });

    createStall();
    await syncNow();

    expect(screen.getByText('Brightline Painting stalled on unit 204')).toBeOnTheScreen();
  });

  it('leaves an Undo toast in place', async () => {
    const { syncNow } = await renderApp({
      server: team.server,
      member: team.tech,
      route: ['TurnDetail', { turnId: turn.id }],
    });
    await pressCheckbox(/^Run the disposal/);
    await screen.findByText('Undo');

    team.createTurn({ unit: '310' });
    await syncNow();

    expect(screen.getByText('Undo')).toBeOnTheScreen();
  });
});
