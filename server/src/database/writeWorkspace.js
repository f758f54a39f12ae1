import { ApiError } from '../http/ApiError.js';
import { runPrepared } from './runPrepared.js';

const INCREMENT_VERSION_SQL = `
  with head as (
    update workspace_versions set version = version + 1, commit_id = gen_random_uuid()
    where workspace_id = $workspaceId
    returning workspace_id, version, commit_id
  )
  insert into workspace_commits (workspace_id, version, commit_id)
  select workspace_id, version, commit_id from head
  returning version`;

/**
 * Increments the workspace's version and returns it. The row lock lasts until `transaction` ends,
 * so versions commit in order and a pull cursor never skips a row.
 */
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
