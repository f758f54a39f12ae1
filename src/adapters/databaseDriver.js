import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

export const databaseDriver = {
  openDatabase: (name) => openDatabaseAsync(name),

  /** Opens the database first, because `deleteDatabaseAsync` rejects a name that does not exist. */
  async deleteDatabase(name) {
    const database = await openDatabaseAsync(name);
    await database.closeAsync();
    await deleteDatabaseAsync(name);
  },
};
