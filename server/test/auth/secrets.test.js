import supertest from 'supertest';
import { beforeAll, describe, expect, it } from 'vitest';
import { createLogger } from '../../src/logger.js';
import {
  postAnonymously,
  receiveCode,
  refreshTokens,
  sendInvite,
  signIn,
} from '../support/accounts.js';
import { useTestServer } from '../support/useTestServer.js';
import { createEmail, createWorkspace, TEST_PASSWORD } from '../support/workspaces.js';

const logLines = [];
const server = useTestServer({
  adapters: { logger: createLogger('debug', { write: (line) => logLines.push(line) }) },
});

describe('tokens, codes and passwords', () => {
  let manager;
  let secrets;

  /** Whole words only, because a timestamp or an id can contain the digits of a code. */
  function listSecretsIn(text) {
    return secrets.filter((secret) => new RegExp(`(?<![\\w.])${secret}(?!\\w)`).test(text));
  }

  beforeAll(async () => {
    manager = await createWorkspace(server);
    const pendingInvite = await sendInvite(server, manager);
    const pendingCode = await receiveCode(server, createEmail());
    const { email, token } = await sendInvite(server, manager);
    await supertest(server.url).get(`/invites/${token}`).expect(200);
    await supertest(server.url).get(`/invites/${token}/unknown`).expect(404);
    const accepted = await postAnonymously(server, '/invites/accept', {
      token,
      name: 'Marcus Bell',
      password: 'first password',
    }).expect(200);
    const code = await receiveCode(server, email);
    const reset = await postAnonymously(server, '/auth/code/verify', {
      email,
      code,
      password: 'second password',
    }).expect(200);
    const refreshed = await refreshTokens(server, reset.body).expect(200);
    await signIn(server, email, 'mistyped password').expect(401);
    await supertest(server.url)
      .post('/auth/login')
      .type('json')
      .send('{"password": second password')
      .expect(400);

    const sessions = [manager.session, accepted.body, reset.body, refreshed.body];
    secrets = [
      ...sessions.flatMap(({ accessToken, refreshToken }) => [accessToken, refreshToken]),
      token,
      pendingInvite.token,
      code,
      pendingCode,
      TEST_PASSWORD,
      'first password',
      'second password',
      'mistyped password',
    ];
  });

  it('appear in no log line', () => {
    const log = logLines.join('');

    expect(log).toContain('/invites/accept');
    expect(listSecretsIn(log)).toEqual([]);
  });

  it('appear in no sync response, not even as a hash', async () => {
    const { text, body } = await manager.request.get('/sync');

    expect(body.changes.invites).toHaveLength(2);
    expect(listSecretsIn(text)).toEqual([]);
    expect(JSON.stringify(body.changes)).not.toMatch(/token|hash|password/i);
  });

  it.each(['users', 'invites', 'oneTimeCodes', 'sessionTokens', 'rateLimits', 'pgboss.job'])(
    'appear in no row of %s',
    async (tableName) => {
      const rows = await server.services.database(tableName);

      expect(rows).not.toEqual([]);
      expect(listSecretsIn(JSON.stringify(rows))).toEqual([]);
    },
  );
});
