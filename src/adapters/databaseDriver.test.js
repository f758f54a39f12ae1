import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { databaseDriver } from './databaseDriver';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(), deleteDatabaseAsync: jest.fn() }));

let statusesByName;

// Like the native module, the mock deletes only a database that exists and is closed.
beforeEach(() => {
  statusesByName = {};
  openDatabaseAsync.mockImplementation(async (name) => {
    statusesByName[name] = 'open';
    return {
      async closeAsync() {
        statusesByName[name] = 'closed';
      },
    };
  });
  deleteDatabaseAsync.mockImplementation(async (name) => {
    if (statusesByName[name] !== 'closed') throw new Error(`Database ${name} is open or missing`);
    delete statusesByName[name];
  });
});

it('opens a database by name', async () => {
  await databaseDriver.openDatabase('member.db');

  expect(statusesByName).toEqual({ 'member.db': 'open' });
});

it('deletes a closed database', async () => {
  statusesByName['member.db'] = 'closed';

  await databaseDriver.deleteDatabase('member.db');

  expect(statusesByName).toEqual({});
});

it('resolves when the database to delete does not exist', async () => {
  await expect(databaseDriver.deleteDatabase('member.db')).resolves.toBeUndefined();
});
