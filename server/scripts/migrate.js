import { loadDatabaseUrl } from '../src/config.js';
import { migrateDatabase } from '../src/database/migrateDatabase.js';

const migrationNames = await migrateDatabase(loadDatabaseUrl(process.env));
console.log(
  migrationNames.length > 0 ? `Applied ${migrationNames.join(', ')}` : 'The database is up to date',
);
