import { groupBy } from '@keyturn/domain';
import { toSnakeCase } from '../database/identifiers.js';
import { runPrepared } from '../database/runPrepared.js';
import { buildIncrementClauses } from '../database/writeWorkspace.js';
import { COLLECTIONS, listColumns } from './tables.js';

// Every statement joins `head`, so it runs after the version increment and never without it.

function buildWriteStatements(collection) {
  const tableName = toSnakeCase(collection);
  const columns = listColumns(collection, { includesFieldWrites: true }).filter(
    ({ field }) => field !== 'workspaceId',
  );
  const recordType = columns.map(({ field, type }) => `"${field}" ${type}`).join(', ');
  const targets = [...columns.map(({ columnName }) => columnName), 'version'];
  const values = [...columns.map(({ field }) => `input."${field}"`), 'head.version'];
  return {
    insert: `
      insert into ${tableName} (workspace_id, ${targets}) select $workspaceId, ${values}
      from head, jsonb_to_recordset($insert_${collection}) as input(${recordType})`,
    update: `
      update ${tableName} set (${targets}) = (${values})
      from head, jsonb_to_recordset($update_${collection}) as input(${recordType})
      where workspace_id = $workspaceId and ${tableName}.id = input.id
        and ${tableName}.id = any($update_${collection}_ids)`,
  };
}

const STATEMENTS_BY_COLLECTION = {
  ...Object.fromEntries(
    COLLECTIONS.map((collection) => [collection, buildWriteStatements(collection)]),
  ),
  mutationResults: {
    insert: `
      insert into mutation_results (workspace_id, id, member_id, status, error)
      select $workspaceId, input.*
      from head, jsonb_to_recordset($insert_mutationResults)
        as input(id text, "memberId" uuid, status text, error jsonb)`,
  },
};

/**
 * Increments the workspace's version and writes rows of several collections, in one statement. A new
 * row is never upserted, so an id that is in use elsewhere in the workspace fails with a unique
 * violation instead of overwriting a row.
 * @param {import('knex').Knex} database A Knex instance or transaction.
 * @param {{workspaceId: string, commitId: string}} base The commit that `writes` were computed from.
 * @param {{collection: string, operation: 'insert'|'update', row: object}[]} writes
 * @returns {Promise<string|null>} The revision of the written turns, or `null` when `base` is no
 *   longer the workspace's latest commit. Nothing is written then.
 */
export async function saveRows(database, { workspaceId, commitId }, writes) {
  const clauses = [];
  const parameters = { workspaceId, commitId };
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
  const sql = `
    with ${[buildIncrementClauses('commit_id = $commitId'), ...clauses.sort()]}
    select concat(version, '/', commit_id) as revision from head`;
  const [head] = await runPrepared(database, sql, parameters);
  return head?.revision ?? null;
}
