import supertest from 'supertest';
import { beforeAll, describe, expect, it } from 'vitest';
import { seedDemoWorkspace } from '../../dev/demo/seedDemoWorkspace.js';
import { createApiClient } from '../support/createApiClient.js';
import { useTestServer } from '../support/useTestServer.js';

const SEED_TIMEOUT_MS = 180_000;

const server = useTestServer();

async function pullAsManager() {
  const credentials = { email: 'priya@example.com', password: 'keyturn-demo' };
  const { body: session } = await supertest(server.url)
    .post('/auth/login')
    .send(credentials)
    .expect(200);
  const { changes } = await createApiClient(server, session).pullChanges();
  return changes;
}

describe('seedDemoWorkspace', () => {
  beforeAll(() => seedDemoWorkspace(server.services), SEED_TIMEOUT_MS);

  it('creates a turn in every phase', async () => {
    const { turns } = await pullAsManager();

    expect(new Set(turns.map(({ phase }) => phase))).toEqual(
      new Set(['notStarted', 'inProgress', 'punch', 'inspection', 'ready', 'cancelled']),
    );
  });

  it('creates a member of every role', async () => {
    const { members } = await pullAsManager();

    expect(new Set(members.map(({ role }) => role))).toEqual(
      new Set(['PM', 'SM', 'RM', 'Tech', 'Vendor']),
    );
  });

  it('adds nothing when it runs again', async () => {
    await seedDemoWorkspace(server.services);

    const { turns } = await pullAsManager();
    expect(turns).toHaveLength(60);
  });
});
