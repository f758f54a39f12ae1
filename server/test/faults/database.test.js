import { afterAll, beforeAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { dropDatabase, getDatabaseUrl } from '../../dev/databases.js';
import { createDatabase } from '../../src/database/createDatabase.js';
import { writeWorkspace } from '../../src/database/writeWorkspace.js';
import { createSyncTeam } from '../support/createSyncTeam.js';
import { expectConverged } from '../support/expectConverged.js';
import { openSyncedDevice } from '../support/openDevice.js';
import { buildPhotoAction } from '../support/photos.js';
import { startServerProcess } from '../support/startServerProcess.js';
import { listEntries, readTurnRows } from '../support/syncReads.js';
import { startTcpProxy } from './startTcpProxy.js';

// The API reaches PostgreSQL through this proxy, so an outage affects no other database.
let proxy;
let server;
let team;
let turn;
let device;

beforeAll(async () => {
  const { hostname, port } = new URL(getDatabaseUrl('postgres'));
  proxy = await startTcpProxy({ host: hostname, port: port || 5432 });
  server = await startServerProcess({ databaseHost: `127.0.0.1:${proxy.port}` });
});

afterAll(async () => {
  await server.stop();
  await proxy.stop();
  await dropDatabase(`${server.databaseName}_backup`);
});

beforeEach(async () => {
  proxy.resume();
  team = await createSyncTeam(server);
  turn = await team.createTurn();
  device = await openSyncedDevice(server, team.serviceManager);
});

function submitComment(text) {
  return device.submitAction('addComment', { turnId: turn.id, text });
}

async function listComments() {
  const entries = await listEntries(team.manager, turn.id, 'commentAdded');
  return entries.map(({ payload }) => payload.text).sort();
}

describe('a restart of PostgreSQL', () => {
  it('keeps work queued during the outage, and the API recovers by itself', async () => {
    await submitComment('During the outage');
    proxy.interrupt();
    await expect(device.sync()).rejects.toSatisfy(({ status }) => status >= 500);
    expect(device.listOutbox()).toMatchObject([{ status: 'queued' }]);

    proxy.resume();
    await device.sync();

    expect(await listComments()).toEqual(['During the outage']);
  });

  it('applies a mutation once whose transaction it interrupted', async () => {
    const database = createDatabase({ databaseUrl: getDatabaseUrl(server.databaseName) });
    onTestFinished(() => database.destroy());
    const listLockWaiters = () =>
      database('pgStatActivity')
        .where({ datname: server.databaseName, waitEventType: 'Lock' })
        .pluck('pid');
    await submitComment('Interrupted');
    await writeWorkspace(database, team.workspaceId, async () => {
      const blockedSync = device.sync();
      await expect.poll(listLockWaiters, { timeout: 10_000 }).not.toEqual([]);
      proxy.interrupt();
      await expect(blockedSync).rejects.toSatisfy(({ status }) => status >= 500);
    });

    proxy.resume();
    await device.sync();

    expect(await listComments()).toEqual(['Interrupted']);
  });
});

describe('a restore from an older backup', () => {
  async function runDuringOutage(statements) {
    proxy.interrupt();
    const database = createDatabase({ databaseUrl: getDatabaseUrl('postgres') });
    for (const statement of statements) await database.raw(statement);
    await database.destroy();
    proxy.resume();
  }

  const createBackup = () =>
    runDuringOutage([
      `create database ${server.databaseName}_backup template ${server.databaseName}`,
    ]);
  const restoreBackup = () =>
    runDuringOutage([
      `drop database ${server.databaseName} with (force)`,
      `alter database ${server.databaseName}_backup rename to ${server.databaseName}`,
    ]);

  it('resets a phone, which converges and keeps its outbox', async () => {
    await createBackup();
    await team.createTurn({ unit: 'Lost in the restore' });
    await device.sync();
    await submitComment('Queued');
    await restoreBackup();
    await team.createTurn({ unit: 'Same version, other history' });

    await device.sync();
    await device.sync();

    await expectConverged(device, team.serviceManager);
    expect(await listComments()).toEqual(['Queued']);
  });

  it('makes a phone send acknowledged work again that it has not pulled yet', async () => {
    await createBackup();
    await team.createTurn();
    await device.sync();
    await submitComment('Acknowledged');
    device.interceptRequest = (config, sendRequest) =>
      config.method === 'post' ? sendRequest(config) : Promise.reject(new Error('Pull lost'));
    await expect(device.sync()).rejects.toThrow('Pull lost');
    device.interceptRequest = null;
    await restoreBackup();

    await device.sync();
    await device.sync();

    expect(await listComments()).toEqual(['Acknowledged']);
  });

  it('makes a phone upload a photo again that the backup lacks', async () => {
    await device.engine.submitActions([buildPhotoAction(turn)]);
    await device.engine.runSyncCycle();
    await createBackup();
    await device.engine.uploadPhotos();
    await restoreBackup();

    await device.sync();

    const { evidence } = await readTurnRows(team.manager, turn.id);
    expect(evidence).toMatchObject([{ uploadState: 'uploaded' }]);
  });

  it('makes a phone list and keep a photo whose evidence row the backup lacks', async () => {
    await createBackup();
    await device.engine.submitActions([buildPhotoAction(turn)]);
    await device.sync();
    await restoreBackup();

    await device.sync();

    expect(device.listUploads()).toMatchObject([{ status: 'rejected', errorCode: 'not_found' }]);
    expect(device.photoFiles.countFiles()).toBe(1);
  });
});
