import { execFile } from 'node:child_process';
import { on } from 'node:events';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { buildPropertyArgs } from '@keyturn/domain/test/support/argumentBuilders.js';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } from '../../dev/databases.js';
import { incrementVersion } from '../../src/database/writeWorkspace.js';
import { getOutcome } from '../support/accounts.js';
import { createApiClient } from '../support/createApiClient.js';
import { useTestServer } from '../support/useTestServer.js';
import { createWorkspace, refreshClient } from '../support/workspaces.js';

const server = useTestServer();

/** Runs a file of the server in a process of its own, on the test server's database. */
function runNode(commandArguments, environment) {
  const { config } = server.services;
  return promisify(execFile)(process.execPath, commandArguments, {
    cwd: new URL('../..', import.meta.url),
    env: {
      DATABASE_URL: config.databaseUrl,
      PORT: '0',
      PUBLIC_URL: config.publicUrl,
      TOKEN_SECRET: config.tokenSecret,
      SMTP_URL: config.smtpUrl,
      MAIL_FROM: config.mailFrom,
      MEDIA_DIRECTORY: config.mediaDirectory,
      ...environment,
    },
  });
}

async function startProductionServer() {
  const completion = runNode(['src/index.js']);
  const { child } = completion;
  onTestFinished(async () => {
    child.kill();
    await completion;
  });
  const lines = createInterface({ input: child.stdout });

  async function waitForLogEntry(message) {
    for await (const [line] of on(lines, 'line')) {
      const entry = JSON.parse(line);
      if (entry.msg === message) return entry;
    }
  }

  const { port } = await waitForLogEntry('Server started');
  const { session } = await createWorkspace(server);
  const manager = createApiClient({ ...server, url: `http://127.0.0.1:${port}` }, session);
  return { manager, child, completion, waitForLogEntry };
}

function waitForBlockedQuery() {
  const findBlockedQuery = async () =>
    server.services
      .database('pgStatActivity')
      .where({ datname: server.databaseName, waitEventType: 'Lock' })
      .first();
  return vi.waitUntil(findBlockedQuery, { timeout: 30_000 });
}

describe('src/index.js', () => {
  it('serves the API without the development stand-ins', async () => {
    const { request } = (await startProductionServer()).manager;

    const responses = [
      await request.get('/health'),
      await request.get('/dev/inbox'),
      await request.post('/billing/purchases').send({ platform: 'ios', purchaseToken: 'fake-1' }),
    ];

    expect(responses.map(getOutcome)).toEqual(['200', '404 not_found', '503 billing_unavailable']);
  });

  it.each(['SIGTERM', 'SIGINT'])(
    'finishes a running request before it exits on %s',
    async (signal) => {
      const { manager, child, completion, waitForLogEntry } = await startProductionServer();
      const blockingTransaction = await server.services.database.transaction();
      await incrementVersion(blockingTransaction, manager.member.workspaceId);
      const push = manager.pushMutations([{ type: 'createProperty', args: buildPropertyArgs() }]);
      await waitForBlockedQuery();

      child.kill(signal);
      await waitForLogEntry('Server stopping');
      await blockingTransaction.commit();

      expect(await push).toMatchObject([{ status: 'applied' }]);
      await completion;
      expect(child.exitCode).toBe(0);
    },
  );

  it.each([
    [{ TOKEN_SECRET: undefined, SMTP_URL: 'mail' }, /TOKEN_SECRET.*SMTP_URL/s],
    [
      { APP_STORE_KEY_ID: 'KEY', APP_STORE_PRIVATE_KEY: 'text' },
      /APP_STORE_ISSUER_ID.*APP_STORE_PRIVATE_KEY/s,
    ],
  ])('exits with the names of the invalid variables for %j', async (environment, pattern) => {
    await expect(runNode(['src/index.js'], environment)).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringMatching(pattern),
    });
  });

  it('exits with the command to run when the database is not migrated', async () => {
    const databaseName = `${server.databaseName}_empty`;
    await createDatabaseIfMissing(databaseName);
    onTestFinished(() => dropDatabase(databaseName));

    await expect(
      runNode(['src/index.js'], { DATABASE_URL: getDatabaseUrl(databaseName) }),
    ).rejects.toMatchObject({ code: 1, stderr: expect.stringContaining('npm run migrate') });
  });
});

describe('scripts/setSubscription.js', () => {
  const runScript = (...commandArguments) =>
    runNode(['scripts/setSubscription.js', ...commandArguments]);

  async function pullStateAt(client, instant) {
    server.services.clock.setNow(instant);
    const { changes } = await (await refreshClient(server, client)).pullChanges();
    return changes.workspaces[0].subscriptionState;
  }

  it("makes a PM's workspace active through the given day", async () => {
    server.services.clock.setNow('2027-03-01T09:00:00Z');
    const manager = await createWorkspace(server);

    await runScript(manager.member.email, 'active', '2027-04-15');

    expect(await pullStateAt(manager, '2027-04-15T23:00:00Z')).toBe('active');
    expect(await pullStateAt(manager, '2027-04-16T00:00:00Z')).toBe('lapsed');
  });

  it('sets the state of a workspace by its id', async () => {
    const manager = await createWorkspace(server);

    await runScript(manager.member.workspaceId, 'lapsed');

    expect(await pullStateAt(manager, server.services.clock.getNow())).toBe('lapsed');
  });

  it.each([
    [['nobody@example.com', 'active'], 'Expected 1 workspace for nobody@example.com, found 0'],
    [['nobody@example.com', 'paid'], 'Usage:'],
  ])('fails for the arguments %j', async (commandArguments, message) => {
    await expect(runScript(...commandArguments)).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining(message),
    });
  });
});
