import { beforeEach, describe, expect, it } from 'vitest';
import {
  getOutcome,
  postAnonymously,
  receiveCode,
  refreshTokens,
  signIn,
} from '../support/accounts.js';
import { useTestServer } from '../support/useTestServer.js';
import { addMember, createEmail, createWorkspace } from '../support/workspaces.js';

const MINUTE_MS = 60_000;

const server = useTestServer();
let unverifiedClient;
let verifiedClient;
let email;

beforeEach(async () => {
  unverifiedClient = await createWorkspace(server);
  verifiedClient = await addMember(server, unverifiedClient, { role: 'SM' });
  email = verifiedClient.member.email;
});

function verifyCode(body) {
  return postAnonymously(server, '/auth/code/verify', body);
}

async function receiveCredentials(address) {
  return { email: address, code: await receiveCode(server, address) };
}

function sendWrongCodes(count) {
  return Promise.all(
    Array.from({ length: count }, () => verifyCode({ email, code: 'wrong' }).expect(401)),
  );
}

function signUp(credentials) {
  return postAnonymously(server, '/auth/signup', {
    name: 'Dana Cole',
    workspaceName: 'Lakeside Homes',
    ...credentials,
  });
}

describe('POST /auth/code/request', () => {
  it('gives one response for a known and an unknown address', async () => {
    const known = await postAnonymously(server, '/auth/code/request', { email });
    const unknown = await postAnonymously(server, '/auth/code/request', { email: createEmail() });

    expect([known, unknown].map(getOutcome)).toEqual(['204', '204']);
  });

  it('writes the e-mail in the requested language', async () => {
    await postAnonymously(server, '/auth/code/request', { email, locale: 'es' });

    const { subject } = await server.inbox.waitForMessage({ to: email });

    expect(subject).toBe('Tu código de Keyturn');
  });

  it('gives a new code its own attempts', async () => {
    await receiveCode(server, email);
    await sendWrongCodes(5);

    expect(getOutcome(await verifyCode(await receiveCredentials(email)))).toBe('200');
  });
});

describe('POST /auth/code/verify', () => {
  it('signs the user in', async () => {
    const { body } = await verifyCode(await receiveCredentials(email));

    expect(body.member).toEqual(verifiedClient.member);
  });

  it('accepts a code once, also from concurrent requests', async () => {
    const credentials = await receiveCredentials(email);

    const responses = await Promise.all([verifyCode(credentials), verifyCode(credentials)]);

    expect(responses.map(getOutcome).sort()).toEqual(['200', '401 invalid_code']);
  });

  it.each([
    [9, '200'],
    [10, '401 invalid_code'],
  ])('responds after %i minutes with %s', async (minuteCount, expected) => {
    const credentials = await receiveCredentials(email);

    server.services.clock.advance(minuteCount * MINUTE_MS);

    expect(getOutcome(await verifyCode(credentials))).toBe(expected);
  });

  it.each([
    [4, '200'],
    [5, '401 invalid_code'],
  ])('responds after %i wrong attempts with %s', async (attemptCount, expected) => {
    const credentials = await receiveCredentials(email);

    await sendWrongCodes(attemptCount);

    expect(getOutcome(await verifyCode(credentials))).toBe(expected);
  });

  it('rejects the code of another address', async () => {
    const code = await receiveCode(server, createEmail());

    expect(getOutcome(await verifyCode({ email, code }))).toBe('401 invalid_code');
  });

  it('leaves the code of an unknown address usable for sign-up', async () => {
    const credentials = await receiveCredentials(createEmail());

    expect(getOutcome(await verifyCode(credentials))).toBe('404 account_not_found');
    expect(getOutcome(await signUp(credentials))).toBe('200');
  });

  it('leaves the code of a user without a workspace usable for sign-up', async () => {
    await unverifiedClient.request.delete(`/members/${verifiedClient.member.id}`).expect(204);
    const credentials = await receiveCredentials(email);

    expect(getOutcome(await verifyCode(credentials))).toBe('403 no_workspace');
    expect(getOutcome(await signUp(credentials))).toBe('200');
  });

  it('keeps the password and sessions of a verified account', async () => {
    await verifyCode(await receiveCredentials(email)).expect(200);

    expect(getOutcome(await signIn(server, email))).toBe('200');
    expect(getOutcome(await verifiedClient.request.get('/sync'))).toBe('200');
  });

  it('revokes the password and sessions of an unverified account', async () => {
    const credentials = await receiveCredentials(unverifiedClient.member.email);

    await verifyCode(credentials).expect(200);

    expect(getOutcome(await signIn(server, credentials.email))).toBe('401 invalid_credentials');
    expect(getOutcome(await unverifiedClient.request.get('/sync'))).toBe('401 invalid_token');
  });
});

describe('a password reset', () => {
  let body;

  beforeEach(async () => {
    body = { ...(await receiveCredentials(email)), password: 'a new password' };
  });

  it('replaces the password', async () => {
    await verifyCode(body).expect(200);

    expect(getOutcome(await signIn(server, email, 'a new password'))).toBe('200');
    expect(getOutcome(await signIn(server, email))).toBe('401 invalid_credentials');
  });

  it('leaves only its own session, even while other phones refresh and sign in', async () => {
    const concurrentRequests = Array.from({ length: 5 }).flatMap(() => [
      refreshTokens(server, verifiedClient.session),
      signIn(server, email),
    ]);

    await Promise.all([verifyCode(body).expect(200), ...concurrentRequests]);

    const tokens = await server.services
      .database('sessionTokens')
      .where({ userId: verifiedClient.member.userId });
    expect(tokens).toHaveLength(1);
  });

  it('keeps the code when the new password is too short', async () => {
    await verifyCode({ ...body, password: 'short' }).expect(400);

    expect(getOutcome(await verifyCode(body))).toBe('200');
  });
});
