import { migrateJobQueue } from '../jobs/createJobQueue.js';
import { JOBS } from '../jobs/index.js';
import { createDatabase } from './createDatabase.js';

/** Applies pending migrations and creates the job queues. Returns the names of the applied migrations. */
export async function migrateDatabase(databaseUrl) {
  const database = createDatabase({ databaseUrl });
  try {
    const [, migrationNames] = await database.migrate.latest();
    await migrateJobQueue(databaseUrl, JOBS);
    return migrationNames;
  } finally {
    await database.destroy();
  }
}

export async function assertMigrated(database) {
  const [, pendingMigrations] = await database.migrate.list();
  if (pendingMigrations.length > 0) {
    throw new Error(
      `The database lacks ${pendingMigrations.length} migrations: run npm run migrate`,
    );
  }
}
