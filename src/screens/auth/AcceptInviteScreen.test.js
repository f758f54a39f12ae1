import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createTeam } from '../../../dev/testing/createTeam';
import { renderApp, waitForTransition } from '../../../dev/testing/renderApp';
import { listRequestBodies, stubRouteError } from '../../../dev/testing/stubRoutes';
import { fillFields, pressButton } from '../../../dev/testing/userActions';

const INVITE_URL = 'keyturn://invites/a1-B2_c3';

let server, tech, manager;

function stubInvite(fields) {
  server.handleRoute('POST /invites/preview', () => ({
    workspaceName: 'Lakeside Homes',
    email: tech.email,
    role: 'Tech',
    hasAccount: true,
    ...fields,
  }));
}

function openLink(url) {
  const [, handleUrl] = Linking.addEventListener.mock.calls[0];
  return act(async () => handleUrl({ url }));
}

async function acceptInvite() {
  await pressButton('Accept invite');
  await screen.findByRole('tab', { name: 'Board' });
  await waitForTransition();
  return server.requests.find(({ route }) => route === 'POST /invites/accept');
}

beforeEach(() => {
  Linking.addEventListener.mockClear();
  ({ server, tech, manager } = createTeam());
  stubInvite();
  server.handleRoute('POST /invites/accept', () =>
    server.createSession(server.addMember({ role: 'Tech' })),
  );
});

describe('AcceptInviteScreen', () => {
  it('opens the link that launched the app', async () => {
    Linking.getInitialURL.mockResolvedValueOnce(INVITE_URL);

    await renderApp({ server });

    expect(await screen.findByRole('heading', { name: 'Lakeside Homes' })).toBeOnTheScreen();
  });

  it('reads the token of a pasted https link', async () => {
    await renderApp({ server });
    await pressButton('Join with an invite link');
    await fillFields({ 'Invite link': ' <https://keyturn.example/invites/a1-B2_c3?source=mail> ' });

    await pressButton('Continue');

    await screen.findByText('Lakeside Homes');
    expect(listRequestBodies(server, 'POST /invites/preview')).toEqual([{ token: 'a1-B2_c3' }]);
  });

  it('refuses pasted text that is not an invite link', async () => {
    await renderApp({ server });
    await pressButton('Join with an invite link');
    await fillFields({ 'Invite link': 'https://keyturn.example/' });

    await pressButton('Continue');

    expect(await screen.findByText(/^That isn't an invite link/)).toBeOnTheScreen();
  });

  it('creates an account for a new user', async () => {
    stubInvite({ hasAccount: false });
    await renderApp({ server });
    await openLink(INVITE_URL);
    await fillFields({ 'Your name': 'Luis Ortega', Password: 'correct horse' });

    const { body } = await acceptInvite();

    expect(body).toEqual({
      token: 'a1-B2_c3',
      name: 'Luis Ortega',
      password: 'correct horse',
      locale: 'en',
    });
  });

  it('accepts with a one-time code for an existing account', async () => {
    server.handleRoute('POST /auth/code/request', () => undefined);
    await renderApp({ server });
    await openLink(INVITE_URL);
    await pressButton('E-mail me a code instead');
    await fillFields({ '6-digit code': '123456' });

    const { body } = await acceptInvite();

    expect(body).toEqual({ token: 'a1-B2_c3', code: '123456', locale: 'en' });
  });

  it("accepts with the signed-in invitee's token", async () => {
    await renderApp({ server, member: tech });
    await openLink(INVITE_URL);

    const request = await acceptInvite();

    expect(request.memberId).toBe(tech.id);
  });

  it('reopens the invite after another user signs out', async () => {
    await renderApp({ server, member: manager });
    await openLink(INVITE_URL);
    await pressButton('Sign out to accept');

    await pressButton('Sign out');

    expect(await screen.findByText(/^You already have a Keyturn account/)).toBeOnTheScreen();
  });

  it.each([
    ['invite_expired', 410, 'This invite has expired'],
    ['invite_used', 410, 'This invite was already used'],
    ['invite_revoked', 410, 'This invite was revoked'],
    ['invite_not_found', 404, "We can't find this invite"],
  ])('explains %s', async (code, status, expectedTitle) => {
    stubRouteError(server, 'POST /invites/preview', { status, code });
    await renderApp({ server });

    await openLink(INVITE_URL);

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  it('retries a link that was opened offline', async () => {
    server.setOnline(false);
    await renderApp({ server });
    await openLink(INVITE_URL);
    await screen.findByText("Can't reach server, try again");
    server.setOnline(true);

    await pressButton('Try again');

    expect(await screen.findByText('Lakeside Homes')).toBeOnTheScreen();
  });
});
