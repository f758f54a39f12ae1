import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { dropDatabase } from '../../dev/databases.js';
import { startDevServer } from '../../dev/startDevServer.js';

/**
 * Starts the API on a free port, with a database and a media directory of its own. `stop` removes both.
 * @param {{environment?: object, adapters?: object}} [options] See `startDevServer`.
 */
export async function startTestServer({ environment, adapters } = {}) {
  const databaseName = `keyturn_test_${randomBytes(6).toString('hex')}`;
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'keyturn-media-'));
  const server = await startDevServer({
    databaseName,
    environment: {
      PORT: '0',
      MEDIA_DIRECTORY: mediaDirectory,
      DATABASE_POOL_SIZE: '4',
      LOG_LEVEL: 'error',
      // Every client of a test has the loopback address.
      REQUEST_LIMIT_PER_IP: '1000000',
      ...environment,
    },
    adapters,
  });
  // The port is known only now, and links in e-mails must lead to it.
  server.services.config.publicUrl = server.url;

  async function stop() {
    await server.stop();
    await dropDatabase(databaseName);
    await rm(mediaDirectory, { recursive: true, force: true });
  }

  return { ...server, databaseName, stop };
}
