import { readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { createSyncTeam } from '../support/createSyncTeam.js';
import { openSyncedDevice } from '../support/openDevice.js';
import { buildPhotoAction } from '../support/photos.js';
import { readTurnRows } from '../support/syncReads.js';
import { useTestServer } from '../support/useTestServer.js';

// A test cannot mount a file system, and file modes do not restrict the root user.
vi.mock('node:fs/promises', async (importOriginal) => {
  const original = await importOriginal();
  return { ...original, writeFile: vi.fn(original.writeFile) };
});

const { writeFile: writeRealFile } = await vi.importActual('node:fs/promises');
const server = useTestServer({ environment: { LOG_LEVEL: 'silent' } });

async function writeToFullDisk(filePath, bytes) {
  await writeRealFile(filePath, bytes.subarray(0, 10));
  throw Object.assign(new Error('No space left on device'), { code: 'ENOSPC' });
}

async function writeToReadOnlyDisk() {
  throw Object.assign(new Error('Read-only file system'), { code: 'EROFS' });
}

describe.each([
  ['full', writeToFullDisk],
  ['read-only', writeToReadOnlyDisk],
])('an upload to a %s media disk', (_state, failingWrite) => {
  let team;
  let turn;
  let device;

  beforeEach(async () => {
    team = await createSyncTeam(server);
    turn = await team.createTurn();
    device = await openSyncedDevice(server, team.tech);
    await device.engine.submitActions([buildPhotoAction(turn)]);
    await writeFile.withImplementation(failingWrite, async () => {
      await expect(device.sync()).rejects.toMatchObject({ status: 500 });
    });
  });

  it('does not show as uploaded', async () => {
    const { evidence } = await readTurnRows(team.manager, turn.id);

    expect(evidence).toMatchObject([{ uploadState: 'local', photoPath: null }]);
    expect(device.listUploads()).toMatchObject([{ status: 'queued', errorCode: 'internal_error' }]);
  });

  it('leaves no partial file', async () => {
    const directory = path.join(server.services.config.mediaDirectory, team.workspaceId);

    await expect.poll(() => readdir(directory)).toEqual([]);
  });

  it('succeeds once the disk accepts writes', async () => {
    await device.restart();
    await device.sync();

    const [{ evidenceId }] = device.listUploads();
    expect(await team.manager.request.get(`/media/${evidenceId}`)).toMatchObject({ status: 200 });
  });
});
