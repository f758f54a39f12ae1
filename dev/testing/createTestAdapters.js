import { DatePicker } from '../../src/adapters/DatePicker';
import { createFakeBilling } from '../createFakeBilling';
import { createFakePushGateway } from '../createFakePushGateway';
import { createMemoryPhotoFiles } from './createMemoryPhotoFiles';
import { createSqlJsDriver } from './createSqlJsDriver';

function createMemorySecureStore() {
  const valuesByKey = new Map();
  return {
    getItem: async (key) => valuesByKey.get(key) ?? null,
    setItem: async (key, value) => valuesByKey.set(key, value),
    deleteItem: async (key) => valuesByKey.delete(key),
  };
}

/** Returns the adapters of one phone that talks to an in-memory `server`. Reuse them to simulate a restart. */
export function createTestAdapters(server) {
  return {
    apiUrl: 'https://api.keyturn.test',
    httpAdapter: server.httpAdapter,
    createBilling: createFakeBilling,
    createPushGateway: createFakePushGateway,
    databaseDriver: createSqlJsDriver(),
    DatePicker,
    filePicker: { pickFile: jest.fn(async () => null) },
    fileSharing: { shareFile: jest.fn(async () => {}) },
    photoFiles: createMemoryPhotoFiles(),
    photoPicker: {
      takePhoto: jest.fn(async () => ({
        isDenied: false,
        photoUris: ['file:///cache/camera.jpg'],
      })),
      choosePhotos: jest.fn(async () => ({
        isDenied: false,
        photoUris: ['file:///cache/library.jpg'],
      })),
      recoverPhotos: jest.fn(async () => ({ isDenied: false, photoUris: [] })),
    },
    printer: {
      printHtml: jest.fn(async () => {}),
      sharePdf: jest.fn(async () => {}),
      findCachedPhoto: jest.fn(async () => null),
      encodePhoto: jest.fn(async ({ uri }) => `data:image/jpeg;base64,${btoa(uri)}`),
    },
    secureStore: createMemorySecureStore(),
    setSystemTheme: jest.fn(),
  };
}
