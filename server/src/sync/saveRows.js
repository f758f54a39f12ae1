import { groupBy, TURN_CHILD_COLLECTIONS } from '@keyturn/domain';
import { toSnakeCase } from '../database/identifiers.js';
import { runPrepared } from '../database/runPrepared.js';
import { COLLECTIONS, listColumns } from './tables.js';

function buildWriteStatements(collection) {
  const tableName = toSnakeCase(collection);
  const columns = listColumns(collection, { includesFieldWrites: true }).filter(
    ({ field }) => field !== 'workspaceId',
  );
  const recordType = columns.map(({ field, type }) => `"${field}" ${type}`).join(', ');
  const targets = columns.map(({ columnName }) => columnName);
  const values = columns.map(({ field }) => `input."${field}"`);
  if (!TURN_CHILD_COLLECTIONS.includes(collection)) {
    targets.push('version');
    values.push('$version');
  }
  return {
    insert: `
      insert into ${tableName} (workspace_id, ${targets}) select $workspaceId, ${values}
      from json_to_recordset($insert_${collection}) as input(${recordType})`,
    update: `
      update ${tableName} set (${targets}) = (${values})
      from json_to_recordset($update_${collection}) as input(${recordType})
      where workspace_id = $workspaceId and ${tableName}.id = input.id
        and ${tableName}.id = any($update_${collection}_ids)`,
  };
}

const STATEMENTS_BY_COLLECTION = Object.fromEntries(
  COLLECTIONS.map((collection) => [collection, buildWriteStatements(collection)]),
);

/**
 * Writes rows of several collections in one statement. A new row is never upserted, so an id that
 * is in use elsewhere in the workspace fails with a unique violation instead of overwriting a row.
 * @param {import('knex').Knex.Transaction} transaction
 * @param {{workspaceId: string, version: number}} commit
 * @param {{collection: string, operation: 'insert'|'update', row: object}[]} writes
 */
export async function saveRows(transaction, { workspaceId, version }, writes) {
  const clauses = [];
  const parameters = { workspaceId, version };
  for (const [name, group] of groupBy(
    writes,
    (write) => `${write.operation}_${write.collection}`,
  )) {
    const [{ collection, operation }] = group;
    const rows = group.map((write) => write.row);
    clauses.push(`${name} as (${STATEMENTS_BY_COLLECTION[collection][operation]})`);
    parameters[name] = JSON.stringify(rows);
    parameters[`${name}_ids`] = rows.map((row) => row.id);
  }
  if (clauses.length > 0)
    await runPrepared(transaction, `with ${clauses.sort()} select`, parameters);
}
