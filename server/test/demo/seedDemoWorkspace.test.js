import { beforeAll, describe, expect, it } from 'vitest';
import { seedDemoWorkspace } from '../../dev/demo/seedDemoWorkspace.js';
import { getOutcome, postAnonymously, receiveCode, signIn } from '../support/accounts.js';
import { createApiClient } from '../support/createApiClient.js';
import { useTestServer } from '../support/useTestServer.js';

const SEED_TIMEOUT_MS = 180_000;
const MANAGER_EMAIL = 'priya@example.com';
const DEMO_PASSWORD = 'keyturn-demo';

const server = useTestServer();

async function pullAsManager() {
  const { body: session } = await signIn(server, MANAGER_EMAIL, DEMO_PASSWORD).expect(200);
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

  it("keeps the PM's password after a sign-in by code", async () => {
    const code = await receiveCode(server, MANAGER_EMAIL);

    await postAnonymously(server, '/auth/code/verify', { email: MANAGER_EMAIL, code }).expect(200);

    expect(getOutcome(await signIn(server, MANAGER_EMAIL, DEMO_PASSWORD))).toBe('200');
  });

  it('adds nothing when it runs again', async () => {
    await seedDemoWorkspace(server.services);

    const { turns } = await pullAsManager();
    expect(turns).toHaveLength(60);
  });
});
