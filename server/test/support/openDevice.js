import { randomUUID } from 'node:crypto';
import { createSqlJsDriver } from '../../../dev/testing/createSqlJsDriver.js';
import { addBearerToken, createHttpClient } from '../../../src/services/api/createHttpClient.js';
import { openSyncEngine } from '../../../src/services/sync/openSyncEngine.js';
import { getTurnState, listTurnStates } from '../../../src/services/sync/projection.js';
import { SMALL_JPEG } from './photos.js';

function createPhotoFiles() {
  const filesByName = new Map();
  return {
    countFiles: () => filesByName.size,
    savePhoto: async (fileName) => filesByName.set(fileName, new File([SMALL_JPEG], 'photo.jpg')),
    getUploadPart: async (fileName) => filesByName.get(fileName),
    deletePhoto: async (fileName) => filesByName.delete(fileName),
  };
}

/**
 * Opens the app's sync engine on an empty SQLite database, as the member of `client`. A test can
 * assign `clockOffsetMs`, and `interceptRequest(config, sendRequest)` to alter the network.
 * @param {{url: string}} server
 * @param {{member: object, session: object}} client
 * @param {{createId?: () => string}} [options]
 */
export async function openDevice(server, { member, session }, { createId = randomUUID } = {}) {
  const databaseDriver = createSqlJsDriver();
  const sendPublicRequest = createHttpClient({ apiUrl: server.url, httpAdapter: 'http' });
  const sendRequest = (config) => sendPublicRequest(addBearerToken(config, session.accessToken));

  const device = {
    member,
    engine: null,
    photoFiles: createPhotoFiles(),
    clockOffsetMs: 0,
    interceptRequest: null,

    getTurnState: (turnId) => getTurnState(device.engine.getState().projection, turnId),
    listTurnStates: () => listTurnStates(device.engine.getState().projection),
    getWorkspaceState: () => device.engine.getState().projection.workspaceState,
    listOutbox: () => device.engine.getState().outbox,
    listUploads: () => [...device.engine.getState().photoUploads.values()],
    submitAction: (type, args) => device.engine.submitActions([{ type, args }]),

    /** Opens a new engine without closing the previous one, as after the app was killed. */
    async restart() {
      device.engine = await openSyncEngine({
        member,
        databaseDriver,
        createId,
        photoFiles: device.photoFiles,
        clock: { getNow: () => new Date(Date.now() + device.clockOffsetMs).toISOString() },
        sendRequest: (config) =>
          device.interceptRequest?.(config, sendRequest) ?? sendRequest(config),
      });
    },

    /** Runs one sync cycle, then the photo queue. */
    async sync() {
      await device.engine.runSyncCycle();
      await device.engine.uploadPhotos();
    },

    /** Frees the database, which the garbage collector cannot. */
    uninstall: () =>
      Promise.all(databaseDriver.listDatabaseNames().map(databaseDriver.deleteDatabase)),
  };
  await device.restart();
  return device;
}

/** Like `openDevice`, and runs the first pull. */
export async function openSyncedDevice(server, client) {
  const device = await openDevice(server, client);
  await device.sync();
  return device;
}
