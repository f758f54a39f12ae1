import { describe, expect, it } from 'vitest';
import { getOutcome, postAnonymously, receiveCode, signIn } from '../support/accounts.js';
import { useTestServer } from '../support/useTestServer.js';
import { createEmail, createWorkspace } from '../support/workspaces.js';

async function repeatRequest(count, sendRequest) {
  for (let index = 0; index < count; index += 1) await sendRequest();
}

describe('the default rate limiter', () => {
  const server = useTestServer({ environment: { REQUEST_LIMIT_PER_IP: undefined } });

  it('refuses even the right password after 10 wrong ones, and says for how long', async () => {
    const { email } = (await createWorkspace(server)).member;
    await repeatRequest(10, () => signIn(server, email, 'wrong password').expect(401));

    const response = await signIn(server, email);

    expect(getOutcome(response)).toBe('429 rate_limited');
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  });

  it('resets the count of wrong passwords at a successful sign-in', async () => {
    const { email } = (await createWorkspace(server)).member;
    await repeatRequest(9, () => signIn(server, email, 'wrong password').expect(401));
    await signIn(server, email).expect(200);

    expect(getOutcome(await signIn(server, email))).toBe('200');
  });

  it('accepts the new password at once after a reset', async () => {
    const { email } = (await createWorkspace(server)).member;
    await repeatRequest(10, () => signIn(server, email, 'wrong password').expect(401));
    const body = { email, code: await receiveCode(server, email), password: 'a new password' };
    await postAnonymously(server, '/auth/code/verify', body).expect(200);

    expect(getOutcome(await signIn(server, email, 'a new password'))).toBe('200');
  });

  it('sends 10 codes an hour to one address', async () => {
    const email = createEmail();
    const requestCode = () => postAnonymously(server, '/auth/code/request', { email });
    await repeatRequest(10, () => requestCode().expect(204));

    expect(getOutcome(await requestCode())).toBe('429 rate_limited');
  });

  it('sends 20 codes a day to one address', async () => {
    const email = createEmail();
    const requestCode = () => postAnonymously(server, '/auth/code/request', { email });
    await repeatRequest(20, async () => {
      await requestCode().expect(204);
      await server.services.rateLimiter.resetAttempts('hourlyCodesByEmail', email);
    });

    expect(getOutcome(await requestCode())).toBe('429 rate_limited');
  });

  it('sends 100 invites an hour for one user', async () => {
    const manager = await createWorkspace(server);
    const createInvite = () =>
      manager.request.post('/invites').send({ email: createEmail(), role: 'SM' });
    await repeatRequest(100, () => createInvite().expect(200));

    expect(getOutcome(await createInvite())).toBe('429 rate_limited');
  });

  it('lets 30 people behind one IP address try 10 codes each', async () => {
    const outcomes = new Set();

    await repeatRequest(300, async () => {
      const body = { email: createEmail(), code: '123456' };
      outcomes.add(getOutcome(await postAnonymously(server, '/auth/code/verify', body)));
    });

    expect([...outcomes]).toEqual(['401 invalid_code']);
  });
});

describe.each([
  {
    proxyCount: '1',
    behaviour: 'counts each forwarded address separately',
    expected: '404 invite_not_found',
  },
  { proxyCount: '0', behaviour: 'ignores the forwarded address', expected: '429 rate_limited' },
])(
  'the limit of one IP address with $proxyCount trusted proxies',
  ({ proxyCount, behaviour, expected }) => {
    const server = useTestServer({
      environment: { REQUEST_LIMIT_PER_IP: '2', TRUSTED_PROXY_COUNT: proxyCount },
    });

    function previewInviteFrom(ipAddress) {
      return postAnonymously(server, '/invites/preview', { token: 'unknown' }).set(
        'X-Forwarded-For',
        ipAddress,
      );
    }

    it(behaviour, async () => {
      await repeatRequest(2, () => previewInviteFrom('192.0.2.1').expect(404));
      await previewInviteFrom('192.0.2.1').expect(429);

      expect(getOutcome(await previewInviteFrom('192.0.2.2'))).toBe(expected);
    });
  },
);
