import { insertRows } from './insertRows';

/**
 * @typedef {object} OutboxEntry
 * @property {string} id
 * @property {string} type
 * @property {object} args
 * @property {string} createdAt Device time.
 * @property {import('../sync/describeChanges').ChangeDescription} description
 * @property {'queued'|'acknowledged'|'rejected'} status An acknowledged entry stays until a pull brings its result.
 * @property {{code: string, details: object}|null} error
 */

/** @returns {Promise<OutboxEntry[]>} Oldest first. */
export async function readOutbox(database) {
  const rows = await database.getAllAsync('select * from outbox order by position');
  return rows.map((row) => ({
    id: row.id,
    type: row.type,
    args: JSON.parse(row.args_json),
    createdAt: row.created_at,
    description: JSON.parse(row.description_json),
    status: row.status,
    error: JSON.parse(row.error_json),
  }));
}

export function insertOutboxEntries(database, entries) {
  return insertRows(
    database,
    'insert into outbox (id, type, args_json, created_at, description_json, status, error_json)',
    entries.map(({ id, type, args, createdAt, description, status, error }) => [
      id,
      type,
      JSON.stringify(args),
      createdAt,
      JSON.stringify(description),
      status,
      JSON.stringify(error),
    ]),
  );
}

/** @param {object} database @param {{previousId: string, id: string, status: string, error: object|null}[]} updates */
export async function updateOutboxEntries(database, updates) {
  if (updates.length === 0) return;
  await database.runAsync(
    `update outbox
     set id = value ->> 'id', status = value ->> 'status', error_json = value -> 'error'
     from json_each(?) where outbox.id = value ->> 'previousId'`,
    [JSON.stringify(updates)],
  );
}

export async function deleteOutboxEntries(database, ids) {
  if (ids.length === 0) return;
  await database.runAsync('delete from outbox where id in (select value from json_each(?))', [
    JSON.stringify(ids),
  ]);
}
