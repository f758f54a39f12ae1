import pino from 'pino';
import { createDatabase } from '../src/database/createDatabase.js';
import { DEV_ENVIRONMENT } from './environment.js';

/** Returns the URL of the database `databaseName` on the development PostgreSQL server. */
export function getDatabaseUrl(databaseName) {
  const url = new URL(DEV_ENVIRONMENT.DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

/** Knex does not log here, because the caller reports a failed connection. */
async function runOnMaintenanceDatabase(operation) {
  const database = createDatabase(
    { databaseUrl: getDatabaseUrl('postgres') },
    pino({ enabled: false }),
  );
  try {
    return await operation(database);
  } finally {
    await database.destroy();
  }
}

export function createDatabaseIfMissing(databaseName) {
  return runOnMaintenanceDatabase(async (database) => {
    const existingDatabase = await database('pgDatabase')
      .where({ datname: databaseName })
      .first('datname');
    if (!existingDatabase)
      await database.raw(`create database "${databaseName}" template template0 encoding 'UTF8'`);
  });
}

export function dropDatabase(databaseName) {
  return runOnMaintenanceDatabase((database) =>
    database.raw(`drop database if exists "${databaseName}" with (force)`),
  );
}
