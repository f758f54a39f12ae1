import { once } from 'node:events';
import { createServer } from 'node:http';
import { randomUUID } from 'node:crypto';
import {
  buildCompletionArgs,
  getRelativeDate,
} from '@keyturn/domain/test/support/argumentBuilders.js';
import { beforeEach, expect, it, onTestFinished } from 'vitest';
import { createSyncTeam } from '../support/createSyncTeam.js';
import { openSyncedDevice } from '../support/openDevice.js';
import { buildPhotoAction } from '../support/photos.js';
import { listEntries, readTurnRows } from '../support/syncReads.js';
import { useTestServer } from '../support/useTestServer.js';
import { startTcpProxy } from './startTcpProxy.js';

const server = useTestServer();
let team;
let turn;
let device;

beforeEach(async () => {
  team = await createSyncTeam(server);
  turn = await team.createTurn();
  device = await openSyncedDevice(server, team.tech);
});

async function countUploadedPhotos() {
  const { evidence } = await readTurnRows(team.manager, turn.id);
  return evidence.filter(({ uploadState }) => uploadState === 'uploaded').length;
}

it('stores each of 200 photos once when the app is killed while they upload', async () => {
  await device.engine.submitActions(
    Array.from({ length: 200 }, () => buildPhotoAction(turn, 'addEvidence')),
  );
  let uploadCount = 0;
  await new Promise((onKilled) => {
    device.interceptRequest = async (config, sendRequest) => {
      const body = await sendRequest(config);
      if (!body.uploadState) return body;
      uploadCount += 1;
      // The killed engine never receives the response to its 80th upload.
      return uploadCount === 80 ? new Promise(() => onKilled()) : body;
    };
    device.sync();
  });

  await device.restart();
  await device.sync();

  expect(await countUploadedPhotos()).toBe(200);
  expect(await listEntries(team.manager, turn.id, 'evidence')).toHaveLength(200);
  expect(uploadCount).toBe(201);
});

it('adds no second entry or notification when the response is lost after the commit', async () => {
  const request = { id: randomUUID(), proposedDate: getRelativeDate(9), reason: 'Late parts' };
  await device.submitAction('requestExtension', { ...request, turnId: turn.id });
  device.interceptRequest = async (config, sendRequest) => {
    await sendRequest(config);
    throw new Error('Response lost');
  };
  await expect(device.sync()).rejects.toThrow('Response lost');
  device.interceptRequest = null;

  await device.sync();

  expect(device.listOutbox()).toEqual([]);
  expect(await listEntries(team.manager, turn.id, 'extensionRequested')).toHaveLength(1);
  expect(server.services.pushGateway.listPushes(team.serviceManager.member.id)).toHaveLength(1);
});

it('sends check-offs first and photos later over a 100 kbit/s link that drops', async () => {
  const { hostname, port } = new URL(server.url);
  const link = await startTcpProxy({ host: hostname, port }, { bitsPerSecond: 100_000 });
  onTestFinished(link.stop);
  await device.engine.submitActions([
    buildPhotoAction(turn),
    buildPhotoAction(turn, 'addEvidence'),
  ]);
  await device.submitAction('completePunchItem', buildCompletionArgs(turn, 0));
  let requestCount = 0;
  device.interceptRequest = (config, sendRequest) => {
    requestCount += 1;
    if (requestCount === 2) link.interrupt();
    return sendRequest({ ...config, baseURL: `http://127.0.0.1:${link.port}` });
  };

  await expect(device.sync()).rejects.toMatchObject({ code: 'unreachable' });
  expect(await listEntries(team.manager, turn.id, 'punchDone')).toHaveLength(2);
  expect(await countUploadedPhotos()).toBe(0);

  link.resume();
  await device.sync();
  expect(await countUploadedPhotos()).toBe(2);
});

it('acknowledges nothing behind a captive portal that responds with 200 and HTML', async () => {
  const portal = createServer((_request, response) => {
    response.writeHead(200, { 'Content-Type': 'text/html' }).end('<h1>Accept the terms</h1>');
  });
  await once(portal.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => once(portal.close(), 'close'));
  device.interceptRequest = (config, sendRequest) =>
    sendRequest({ ...config, baseURL: `http://127.0.0.1:${portal.address().port}` });
  await device.engine.submitActions([buildPhotoAction(turn)]);

  await expect(device.sync()).rejects.toMatchObject({ code: 'unreachable' });

  expect(device.listOutbox()).toMatchObject([{ status: 'queued' }]);
  expect(device.listUploads()).toMatchObject([{ status: 'blocked' }]);
});
