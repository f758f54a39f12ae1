import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } from '../../dev/databases.js';
import { DEV_ENVIRONMENT } from '../../dev/environment.js';
import { startInbox } from '../../dev/startInbox.js';
import { systemClock } from '../../src/clock.js';
import { loadConfig } from '../../src/config.js';
import { createServices } from '../../src/createServices.js';
import { migrateDatabase } from '../../src/database/migrateDatabase.js';
import { createLogger } from '../../src/logger.js';

const ENTRY_PATH = fileURLToPath(new URL('../../src/index.js', import.meta.url));

function waitForPort(childProcess) {
  return new Promise((resolve, reject) => {
    childProcess.once('exit', (exitCode) =>
      reject(new Error(`The server exited with code ${exitCode}`)),
    );
    createInterface(childProcess.stdout).on('line', (line) => {
      if (line.includes('Server started')) resolve(JSON.parse(line).port);
    });
  });
}

/**
 * Starts the production entry in a child process, with a database of its own, so that a test
 * notices when the process dies. `services` belong to the test process and serve to insert fixtures.
 * @param {{databaseHost?: string, nodeOptions?: string[]}} [options] `databaseHost` is the
 *   `host:port` of a proxy in front of PostgreSQL.
 */
export async function startServerProcess({ databaseHost, nodeOptions = [] } = {}) {
  const databaseName = `keyturn_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = new URL(getDatabaseUrl(databaseName));
  await createDatabaseIfMissing(databaseName);
  await migrateDatabase(databaseUrl.href);
  if (databaseHost) databaseUrl.host = databaseHost;

  const inbox = await startInbox();
  const environment = {
    ...DEV_ENVIRONMENT,
    DATABASE_URL: databaseUrl.href,
    DATABASE_POOL_SIZE: '2',
    MEDIA_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'keyturn-media-')),
    SMTP_URL: inbox.url,
    PORT: '0',
    LOG_LEVEL: 'info',
  };
  const services = {
    ...createServices(loadConfig(environment), createLogger('silent')),
    clock: systemClock,
  };
  const childProcess = spawn(process.execPath, [...nodeOptions, ENTRY_PATH], {
    env: environment,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(childProcess, 'exit');

  async function stop() {
    childProcess.kill('SIGKILL');
    await exit;
    await Promise.all([services.database.destroy(), inbox.stop()]);
    await dropDatabase(databaseName);
    await rm(environment.MEDIA_DIRECTORY, { recursive: true });
  }

  return {
    url: `http://127.0.0.1:${await waitForPort(childProcess)}`,
    databaseName,
    services,
    stop,
  };
}
