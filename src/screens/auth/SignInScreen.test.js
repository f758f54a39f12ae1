import { screen } from '@testing-library/react-native';
import { createTeam } from '../../../dev/testing/createTeam';
import { renderApp, waitForTransition } from '../../../dev/testing/renderApp';
import { listRequestBodies, stubRouteError } from '../../../dev/testing/stubRoutes';
import { fillFields, pressButton } from '../../../dev/testing/userActions';

const CREDENTIALS = { 'E-mail': ' priya@example.com ', Password: 'correct horse' };
const SIGN_UP_NAMES = { 'Your name': 'Priya Shah', 'Workspace name': 'Northgate Living' };

let server;

async function findBoardTab() {
  await screen.findByRole('tab', { name: 'Board' });
  await waitForTransition();
  return screen.getByRole('tab', { name: 'Board' });
}

async function requestCode(buttonName) {
  await fillFields({ 'E-mail': 'priya@example.com' });
  await pressButton(buttonName);
  await pressButton('Send code');
}

beforeEach(async () => {
  const team = createTeam();
  ({ server } = team);
  server.handleRoute('POST /auth/code/request', () => undefined);
  for (const path of ['login', 'signup', 'code/verify'])
    server.handleRoute(`POST /auth/${path}`, () => server.createSession(team.manager));
  await renderApp({ server });
});

describe('sign-in with a password', () => {
  it('trims the address and opens the Board', async () => {
    await fillFields(CREDENTIALS);

    await pressButton('Sign in');

    expect(await findBoardTab()).toBeSelected();
    expect(listRequestBodies(server, 'POST /auth/login')).toEqual([
      { email: 'priya@example.com', password: 'correct horse' },
    ]);
  });

  it('shows a 401 at the password field until the password is edited', async () => {
    stubRouteError(server, 'POST /auth/login', { status: 401, code: 'invalid_credentials' });
    await fillFields(CREDENTIALS);
    await pressButton('Sign in');
    await screen.findByText("That e-mail and password don't match.");

    await fillFields({ Password: 'another guess' });

    expect(screen.queryByText("That e-mail and password don't match.")).toBeNull();
  });

  it('keeps what was typed when the server is unreachable', async () => {
    server.setOnline(false);
    await fillFields(CREDENTIALS);

    await pressButton('Sign in');

    expect(await screen.findByText("Can't reach server, try again")).toBeOnTheScreen();
    expect(screen.getByLabelText('Password')).toHaveDisplayValue('correct horse');
  });

  it('names each invalid field', async () => {
    await fillFields({ 'E-mail': 'priya' });

    await pressButton('Sign in');

    expect(
      await screen.findByText('Enter an e-mail address like name@example.com.'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
  });
});

describe('sign-in with a code', () => {
  it('accepts a code that was pasted with a space', async () => {
    await requestCode('E-mail me a code');
    await fillFields({ '6-digit code': '123 456' });

    await pressButton('Sign in');

    expect(await findBoardTab()).toBeSelected();
    expect(listRequestBodies(server, 'POST /auth/code/verify')).toEqual([
      { email: 'priya@example.com', code: '123456' },
    ]);
  });

  it('reports a wrong code', async () => {
    stubRouteError(server, 'POST /auth/code/verify', { status: 401, code: 'invalid_code' });
    await requestCode('E-mail me a code');
    await fillFields({ '6-digit code': '000000' });

    await pressButton('Sign in');

    expect(await screen.findByText(/^That code is wrong or has expired/)).toBeOnTheScreen();
  });

  it('sends a new code on request', async () => {
    await requestCode('E-mail me a code');

    await pressButton('Send a new code');

    await screen.findByText('A new code is on its way.');
    expect(listRequestBodies(server, 'POST /auth/code/request')).toHaveLength(2);
  });

  it('reuses the code for a sign-up when the address has no account', async () => {
    stubRouteError(server, 'POST /auth/code/verify', { status: 404, code: 'account_not_found' });
    await requestCode('E-mail me a code');
    await fillFields({ '6-digit code': '123456' });
    await pressButton('Sign in');
    await fillFields(SIGN_UP_NAMES);

    await pressButton('Start free trial');

    await findBoardTab();
    expect(listRequestBodies(server, 'POST /auth/signup')).toMatchObject([
      { email: 'priya@example.com', code: '123456' },
    ]);
  });

  it('sends the new password with the code of a reset', async () => {
    await requestCode('Forgot password');
    await fillFields({ '6-digit code': '123456', 'New password': 'a new password' });

    await pressButton('Save and sign in');

    await findBoardTab();
    expect(listRequestBodies(server, 'POST /auth/code/verify')).toEqual([
      { email: 'priya@example.com', code: '123456', password: 'a new password' },
    ]);
  });
});

describe('sign-up', () => {
  beforeEach(async () => {
    await pressButton('Create a workspace');
    await fillFields({ ...SIGN_UP_NAMES, ...CREDENTIALS });
  });

  it('refuses a password of 7 characters', async () => {
    await fillFields({ Password: '1234567' });

    await pressButton('Start free trial');

    expect(await screen.findByText('Use at least 8 characters.')).toBeOnTheScreen();
  });

  it('reports an address that has an account', async () => {
    stubRouteError(server, 'POST /auth/signup', { status: 409, code: 'email_taken' });

    await pressButton('Start free trial');

    expect(await screen.findByText(/^This address already has an account/)).toBeOnTheScreen();
  });

  it('omits a typed password once the user chooses a code', async () => {
    await pressButton('E-mail me a code instead');
    await fillFields({ '6-digit code': '123456' });

    await pressButton('Start free trial');

    await findBoardTab();
    expect(listRequestBodies(server, 'POST /auth/signup')).toEqual([
      {
        name: 'Priya Shah',
        workspaceName: 'Northgate Living',
        email: 'priya@example.com',
        code: '123456',
        locale: 'en',
      },
    ]);
  });

  it('names a corrected address only once a code was sent to it', async () => {
    await pressButton('E-mail me a code instead');
    await screen.findByText('Send a new code');
    await fillFields({ 'E-mail': 'priya@example.org' });
    expect(screen.getByText(/^Sent to priya@example\.com/)).toBeOnTheScreen();

    await pressButton('Send a new code');

    expect(await screen.findByText(/^Sent to priya@example\.org/)).toBeOnTheScreen();
  });

  it('asks before it discards the form', async () => {
    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});
