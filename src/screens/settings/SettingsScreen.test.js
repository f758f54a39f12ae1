import { act, screen, waitFor } from '@testing-library/react-native';
import { createTeam } from '../../../dev/testing/createTeam';
import { renderApp } from '../../../dev/testing/renderApp';
import { listRequestBodies, stubAccount } from '../../../dev/testing/stubRoutes';
import { pressButton, selectOption } from '../../../dev/testing/userActions';

const LINK_TITLES = ['Properties', 'Vendors', 'Team', 'History', 'Pending changes'];

let team;

function renderSettings(member) {
  return renderApp({ server: team.server, member, route: ['Main', { screen: 'Settings' }] });
}

async function renderWithFiveUnsentChanges() {
  const turn = team.createTurn();
  const app = await renderSettings(team.tech);
  team.server.setOnline(false);
  const actions = Array(5).fill({
    type: 'addComment',
    args: { turnId: turn.id, text: 'Key is in the lockbox' },
  });
  await act(() => app.services.sessionManager.getSync().submitActions(actions));
  await app.syncNow();
}

beforeEach(() => {
  team = createTeam();
});

describe('SettingsScreen', () => {
  it.each([
    ['manager', ['Properties', 'Vendors', 'Team', 'History', 'Pending changes']],
    ['serviceManager', ['Properties', 'Vendors', 'History', 'Pending changes']],
    ['regionalManager', ['History', 'Pending changes']],
    ['tech', ['Pending changes']],
    ['vendorMember', ['Pending changes']],
  ])('shows the %s only the rows of that role', async (memberKey, expectedTitles) => {
    await renderSettings(team[memberKey]);

    expect(LINK_TITLES.filter((title) => screen.queryByText(title))).toEqual(expectedTitles);
  });

  it('keeps the chosen theme across a restart', async () => {
    const { restartApp } = await renderSettings(team.tech);
    await pressButton(/^Theme/);
    await selectOption('Dark');

    const { services } = await restartApp();

    expect(services.store.getState().preferences.theme).toBe('dark');
  });

  it("switches to Spanish and saves it as the account's locale after a reconnect", async () => {
    team.server.handleRoute('PATCH /account', () => ({}));
    const { syncNow } = await renderSettings(team.tech);
    team.server.setOnline(false);
    await syncNow();
    await pressButton(/^Language/);
    await selectOption('Español');
    await screen.findByRole('heading', { name: 'Ajustes' });
    team.server.setOnline(true);

    await syncNow();

    await waitFor(() =>
      expect(listRequestBodies(team.server, 'PATCH /account')).toEqual([
        { locale: 'en' },
        { locale: 'es' },
      ]),
    );
  });

  it('names the count of unsent changes before a sign-out', async () => {
    await renderWithFiveUnsentChanges();

    await pressButton('Sign out');

    expect(await screen.findByText("5 changes haven't been sent yet.")).toBeOnTheScreen();
  });

  it('keeps unsent changes when the sign-out is cancelled', async () => {
    await renderWithFiveUnsentChanges();
    await pressButton('Sign out');

    await pressButton('Cancel');

    expect(await screen.findByText('5 changes not sent')).toBeOnTheScreen();
  });

  it('says that a workspace switch needs the server', async () => {
    const account = stubAccount(team.server, team.tech);
    account.memberships.push({ memberId: 'member-2', workspaceName: 'Lakeside Homes', role: 'SM' });
    await renderSettings(team.tech);
    team.server.setOnline(false);
    await pressButton('Northgate Living, Switch workspace');

    await selectOption('Lakeside Homes, Service manager');

    expect(await screen.findByText("Can't reach server, try again")).toBeOnTheScreen();
  });
});
