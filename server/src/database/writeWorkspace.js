import { ApiError } from '../http/ApiError.js';
import { runPrepared } from './runPrepared.js';

/**
 * Returns the `with` clauses that increment the version of the workspace `$workspaceId`. The row
 * lock lasts until the transaction ends, so versions commit in order and a cursor never skips a row.
 * @param {string} condition SQL on the version row. The clause `head` holds the new commit, or no
 *   row when `condition` is false.
 */
export function buildIncrementClauses(condition) {
  return `
    head as (
      update workspace_versions set version = version + 1, commit_id = gen_random_uuid()
      where workspace_id = $workspaceId and ${condition}
      returning version, commit_id
    ), insert_commit as (
      insert into workspace_commits (workspace_id, version, commit_id)
      select $workspaceId, version, commit_id from head
    )`;
}

const INCREMENT_VERSION_SQL = `with ${buildIncrementClauses('true')} select version from head`;

/** Locks the workspace until `transaction` ends, and returns its new version. */
export async function incrementVersion(transaction, workspaceId) {
  const [commit] = await runPrepared(transaction, INCREMENT_VERSION_SQL, { workspaceId });
  if (!commit) throw new ApiError('member_removed', `Workspace ${workspaceId} does not exist`);
  return commit.version;
}

/**
 * Runs `write` in a transaction that holds the workspace's lock. `write` must store `version` on
 * every synced row that it changes, and must do no SMTP or file I/O.
 * @template T
 * @param {import('knex').Knex} database
 * @param {string} workspaceId
 * @param {(transaction: import('knex').Knex.Transaction, version: number) => Promise<T>} write
 * @returns {Promise<T>}
 */
export function writeWorkspace(database, workspaceId, write) {
  return database.transaction(async (transaction) =>
    write(transaction, await incrementVersion(transaction, workspaceId)),
  );
}
