import { afterAll, afterEach, beforeAll } from 'vitest';
import { startTestServer } from './startTestServer.js';

/** Runs one server for the current test file. The returned object is filled before the first test. */
export function useTestServer(options) {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await startTestServer(options));
  });
  afterEach(() => server.services.clock.reset());
  afterAll(() => server.stop());
  return server;
}
