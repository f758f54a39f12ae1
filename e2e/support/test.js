import {
  buildPropertyArgs,
  buildTurnArgs,
  buildVendorArgs,
} from '@keyturn/domain/test/support/argumentBuilders.js';
import { test as baseTest, expect } from '@playwright/test';
import { startTestServer } from '../../server/test/support/startTestServer.js';
import { addMember, createWorkspace } from '../../server/test/support/workspaces.js';

/** Returns the browser storage of a phone that is signed in with `session`. */
function createStorageState(origin, { accessToken, refreshToken, member, memberships }) {
  const localStorage = [
    {
      name: 'secureStore.credentials',
      value: JSON.stringify({ accessToken, refreshToken, memberId: member.id }),
    },
    { name: `profile.${member.id}`, value: JSON.stringify({ member, memberships }) },
  ];
  return { cookies: [], origins: [{ origin, localStorage }] };
}

async function createTeam(server) {
  const manager = await createWorkspace(server);
  const property = await manager.applyMutation('createProperty', buildPropertyArgs());
  const vendor = await manager.applyMutation('createVendor', buildVendorArgs());
  const [serviceManager, regionalManager, tech, vendorMember] = await Promise.all([
    addMember(server, manager, { role: 'SM', name: 'Marcus Bell' }),
    addMember(server, manager, { role: 'RM', name: 'Grace Kim', propertyIds: [property.id] }),
    addMember(server, manager, { role: 'Tech', name: 'Luis Ortega', propertyIds: [property.id] }),
    addMember(server, manager, { role: 'Vendor', name: 'Sam Reyes', vendorId: vendor.id }),
  ]);
  const createTurn = (overrides) =>
    manager.applyMutation(
      'createTurn',
      buildTurnArgs({ propertyId: property.id, techId: tech.member.id, ...overrides }),
    );
  return {
    property,
    vendor,
    manager,
    serviceManager,
    regionalManager,
    tech,
    vendorMember,
    createTurn,
  };
}

export const test = baseTest.extend({
  workerServer: [
    async ({}, provide) => {
      const server = await startTestServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  /** The real API on a PostgreSQL database of its own. */
  async server({ workerServer }, provide) {
    await provide(workerServer);
    workerServer.services.clock.reset();
  },

  /** A new workspace with one property, one vendor and an API client for each role. */
  async team({ server }, provide) {
    await provide(await createTeam(server));
  },

  /**
   * `openDevice(client?, contextOptions?)` opens the app in a browser context of its own, signed in
   * as the member of `client`, and returns the page. An uncaught error in the app fails the test.
   */
  async openDevice({ browser, baseURL, server }, provide) {
    const contexts = [];
    const pageErrors = [];
    await provide(async (client, contextOptions) => {
      const storageState = client ? createStorageState(baseURL, client.session) : undefined;
      const context = await browser.newContext({
        storageState,
        reducedMotion: 'reduce',
        ...contextOptions,
      });
      contexts.push(context);
      await context.addInitScript((apiUrl) => {
        globalThis.keyturnApiUrl = apiUrl;
      }, server.url);
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error.stack));
      await page.goto('/');
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
