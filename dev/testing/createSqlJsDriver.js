import initSqlJs from 'sql.js';

/** Gives a sql.js database the part of expo-sqlite's interface that the app uses. */
function adaptDatabase(database) {
  return {
    execAsync: async (sql) => database.exec(sql),
    runAsync: async (sql, parameters) => database.run(sql, parameters),
    closeAsync: async () => {},

    async getAllAsync(sql, parameters) {
      const statement = database.prepare(sql, parameters);
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      statement.free();
      return rows;
    },

    async withTransactionAsync(task) {
      database.run('begin');
      try {
        await task();
        database.run('commit');
      } catch (error) {
        database.run('rollback');
        throw error;
      }
    },
  };
}

/** Real SQLite in memory. A database keeps its content when it is closed and opened again. */
export function createSqlJsDriver() {
  const databasesByName = new Map();
  return {
    listDatabaseNames: () => [...databasesByName.keys()],

    async openDatabase(name) {
      const { Database } = await initSqlJs();
      if (!databasesByName.has(name)) databasesByName.set(name, new Database());
      return adaptDatabase(databasesByName.get(name));
    },

    async deleteDatabase(name) {
      databasesByName.get(name)?.close();
      databasesByName.delete(name);
    },
  };
}
