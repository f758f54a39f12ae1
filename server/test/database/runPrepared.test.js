import { expect, it, onTestFinished } from 'vitest';
import { getDatabaseUrl } from '../../dev/databases.js';
import { createDatabase } from '../../src/database/createDatabase.js';
import { runPrepared } from '../../src/database/runPrepared.js';

it('runs any number of distinct statements, and keeps 200 of them prepared', async () => {
  const database = createDatabase({ databaseUrl: getDatabaseUrl('postgres'), databasePoolSize: 1 });
  onTestFinished(() => database.destroy());

  for (let index = 0; index < 250; index += 1) await runPrepared(database, `select ${index}`, {});

  expect(await runPrepared(database, 'select count(*) from pg_prepared_statements', {})).toEqual([
    { count: 200 },
  ]);
});
