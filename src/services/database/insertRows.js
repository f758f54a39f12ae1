const ROWS_PER_STATEMENT = 100;

/**
 * Inserts `rows` with few statements, because each one is a call into the native module.
 * @param {import('expo-sqlite').SQLiteDatabase} database
 * @param {string} insertClause For example `insert into turns (id, state_json)`.
 * @param {unknown[][]} rows The values of each row, in column order.
 */
export async function insertRows(database, insertClause, rows) {
  for (let startIndex = 0; startIndex < rows.length; startIndex += ROWS_PER_STATEMENT) {
    const batch = rows.slice(startIndex, startIndex + ROWS_PER_STATEMENT);
    const placeholders = batch.map((values) => `(${values.map(() => '?')})`);
    await database.runAsync(`${insertClause} values ${placeholders}`, batch.flat());
  }
}
