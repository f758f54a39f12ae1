import { MIGRATIONS } from './migrations';

export function getDatabaseName(memberId) {
  return `member-${memberId}.db`;
}

/**
 * Opens one member's database and applies the pending migrations, each in its own transaction.
 * @param {{openDatabase: (name: string) => Promise<import('expo-sqlite').SQLiteDatabase>}} databaseDriver
 * @param {string} memberId
 */
export async function openMemberDatabase(databaseDriver, memberId) {
  const database = await databaseDriver.openDatabase(getDatabaseName(memberId));
  await database.execAsync('pragma journal_mode = wal');
  const [{ user_version: storedVersion }] = await database.getAllAsync('pragma user_version');

  for (let version = storedVersion; version < MIGRATIONS.length; version += 1) {
    await database.withTransactionAsync(() =>
      database.execAsync(`${MIGRATIONS[version]} pragma user_version = ${version + 1};`),
    );
  }
  return database;
}
