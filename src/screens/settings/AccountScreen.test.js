import { screen } from '@testing-library/react-native';
import { createTeam } from '../../../dev/testing/createTeam';
import { renderApp } from '../../../dev/testing/renderApp';
import { listRequestBodies, stubAccount, stubRouteError } from '../../../dev/testing/stubRoutes';
import { fillFields, pressButton } from '../../../dev/testing/userActions';

let server, manager;

async function renderAccount(accountFields) {
  const account = stubAccount(server, manager, accountFields);
  await renderApp({ server, member: manager, route: ['Account'] });
  return account;
}

beforeEach(() => {
  ({ server, manager } = createTeam());
});

describe('AccountScreen', () => {
  it('shows a changed name', async () => {
    server.handleRoute('PATCH /account', ({ body }) => server.updateMember(manager, body));
    await renderAccount();
    await pressButton('Your name, Priya Shah');
    await fillFields({ 'Your name': 'Priya Patel' });

    await pressButton('Save');

    expect(await screen.findByRole('button', { name: 'Your name, Priya Patel' })).toBeOnTheScreen();
  });

  it('reports a wrong current password', async () => {
    stubRouteError(server, 'POST /account/password', { status: 422, code: 'wrong_password' });
    await renderAccount();
    await pressButton('Change password');
    await fillFields({ 'Current password': 'a guess', 'New password': 'a new password' });

    await pressButton('Save');

    expect(await screen.findByText("That isn't your current password.")).toBeOnTheScreen();
  });

  it('sets a first password without a current one', async () => {
    server.handleRoute('POST /account/password', () => undefined);
    await renderAccount({ hasPassword: false });
    await pressButton('Set a password');
    await fillFields({ 'New password': 'a new password' });

    await pressButton('Save');

    await screen.findByText('Password saved');
    expect(listRequestBodies(server, 'POST /account/password')).toEqual([
      { password: 'a new password' },
    ]);
  });

  it('confirms the address with a code', async () => {
    const account = await renderAccount({ emailVerifiedAt: null });
    server.handleRoute('POST /auth/code/request', () => undefined);
    server.handleRoute('POST /account/email/verify', () =>
      Object.assign(account, { emailVerifiedAt: '2027-01-09T09:00:00.000Z' }),
    );
    await pressButton('E-mail me a code');
    await fillFields({ '6-digit code': '123456' });

    await pressButton('Confirm address');

    expect(await screen.findByText('Confirmed e-mail')).toBeOnTheScreen();
  });

  it('warns that deleting the account does not cancel the subscription', async () => {
    server.updateWorkspace({ subscriptionState: 'active' });
    await renderAccount();

    await pressButton('Delete account');

    expect(await screen.findByText(/^This doesn't cancel the subscription/)).toBeOnTheScreen();
  });

  it('says that changes need a connection', async () => {
    server.setOnline(false);

    await renderAccount();

    expect(await screen.findByText(/Changes to your account need a connection/)).toBeOnTheScreen();
  });
});

describe('account deletion by the last property manager', () => {
  beforeEach(async () => {
    stubRouteError(server, 'DELETE /account', {
      status: 409,
      code: 'last_manager',
      details: { workspaceNames: ['Northgate Living'] },
    });
    await renderAccount();
    await pressButton('Delete account');
    await screen.findByText('Delete your account?');
    await pressButton('Delete account');
    await screen.findByText(/^Make a teammate property manager of Northgate Living first/);
    server.handleRoute('DELETE /account', () => undefined);
  });

  it('offers to hand the workspace over', async () => {
    await pressButton('Hand over to a teammate');

    expect(await screen.findByRole('heading', { name: 'Team' })).toBeOnTheScreen();
  });

  it('deletes no workspace without the typed confirmation', async () => {
    await pressButton('Delete workspace and account');

    await screen.findByText('Type DELETE to confirm.');
    expect(listRequestBodies(server, 'DELETE /account')).toEqual([{ deletesWorkspaces: false }]);
  });

  it('deletes the workspace after the typed confirmation', async () => {
    await fillFields({ 'Or type DELETE to delete everything': 'delete' });

    await pressButton('Delete workspace and account');

    await screen.findByText(/^Your account was deleted/);
    expect(listRequestBodies(server, 'DELETE /account')[1]).toEqual({ deletesWorkspaces: true });
  });
});
