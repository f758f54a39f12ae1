import { afterAll, expect, it } from 'vitest';
import { getDatabaseUrl } from '../../dev/databases.js';
import { createDatabase } from '../../src/database/createDatabase.js';
import { runPrepared } from '../../src/database/runPrepared.js';

const database = createDatabase({ databaseUrl: getDatabaseUrl('postgres'), databasePoolSize: 1 });

afterAll(() => database.destroy());

it('refuses a transaction that has ended', async () => {
  const transaction = await database.transaction();
  await transaction.rollback();

  await expect(runPrepared(transaction, 'select 1', {})).rejects.toThrow('rolled back');
});

it('runs any number of distinct statements, and keeps 200 of them prepared', async () => {
  for (let index = 0; index < 250; index += 1) await runPrepared(database, `select ${index}`, {});

  expect(await runPrepared(database, 'select count(*) from pg_prepared_statements', {})).toEqual([
    { count: 200 },
  ]);
});
