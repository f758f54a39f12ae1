import { beforeEach, expect, it, vi } from 'vitest';
import { createLogger } from '../../src/logger.js';
import { useTestServer } from '../support/useTestServer.js';
import { createWorkspace } from '../support/workspaces.js';

const logEntries = [];
const server = useTestServer({
  adapters: {
    logger: createLogger('info', { write: (line) => logEntries.push(JSON.parse(line)) }),
  },
});
let manager;

beforeEach(async () => {
  manager = await createWorkspace(server);
  logEntries.length = 0;
});

it('logs a request by method, route pattern, status and duration', async () => {
  await manager.request.get('/turns/unknown').expect(404);

  await expect
    .poll(() => logEntries)
    .toMatchObject([
      { method: 'GET', route: '/turns/:id', statusCode: 404, durationMs: expect.any(Number) },
    ]);
});

it('omits a successful poll at level info', async () => {
  await manager.pullChanges();
  await manager.request.get('/account').expect(200);

  await expect.poll(() => logEntries).toMatchObject([{ route: '/account' }]);
});

it('logs the error of a failed request', async () => {
  vi.spyOn(server.services.turnCache, 'loadTurns').mockRejectedValueOnce(new Error('Read failed'));

  await manager.request.get('/sync').expect(500);

  await expect
    .poll(() => logEntries)
    .toMatchObject([{ route: '/sync', err: { message: 'Read failed' } }, { statusCode: 500 }]);
});

it('logs an error that occurs after the client has disconnected', async () => {
  const request = manager.request.get('/sync');
  vi.spyOn(server.services.turnCache, 'loadTurns').mockImplementationOnce(async () => {
    request.abort();
    await vi.waitUntil(() => logEntries.length > 0, { timeout: 10_000 });
    throw new Error('Read failed');
  });

  await expect(request).rejects.toThrow('Aborted');

  await expect
    .poll(() => logEntries, { timeout: 10_000 })
    .toMatchObject([{ msg: 'Request aborted' }, { err: { message: 'Read failed' } }]);
});
