import { once } from 'node:events';
import { JOBS } from './jobs/index.js';

const SHUTDOWN_TIMEOUT_MS = 10_000;
// Longer than the phones' poll interval and the idle timeout of common proxies.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

/**
 * Starts the job workers and serves `app`.
 * @returns {Promise<{port: number, stop: () => Promise<void>}>} `stop` lets running requests and jobs finish.
 */
export async function startServer(app, services) {
  const { config, database, jobQueue } = services;
  await jobQueue.start(JOBS, services);
  const httpServer = app.listen(config.port);
  httpServer.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  await once(httpServer, 'listening');

  async function closeHttpServer() {
    const idleInterval = setInterval(() => httpServer.closeIdleConnections(), 50);
    const shutdownTimeout = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
    await once(httpServer.close(), 'close');
    clearInterval(idleInterval);
    clearTimeout(shutdownTimeout);
  }

  async function stop() {
    await closeHttpServer();
    await jobQueue.stop();
    await database.destroy();
  }

  return { port: httpServer.address().port, stop };
}
