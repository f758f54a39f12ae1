import { runPrepared } from '../database/runPrepared.js';

const LIST_RESULTS_SQL = `
  select id, member_id as "memberId", status, error from mutation_results
  where workspace_id = $workspaceId and id = any($mutationIds)`;

const INSERT_RESULTS_SQL = `
  insert into mutation_results (workspace_id, member_id, id, status, error)
  select $workspaceId, $memberId, id, status, error
  from json_to_recordset($results) as input(id text, status text, error jsonb)`;

/** Returns the stored results of `mutationIds`, keyed by mutation id. */
export async function loadStoredResults(transaction, workspaceId, mutationIds) {
  const rows = await runPrepared(transaction, LIST_RESULTS_SQL, { workspaceId, mutationIds });
  return new Map(rows.map((row) => [row.id, row]));
}

export async function storeResults(transaction, member, results) {
  await runPrepared(transaction, INSERT_RESULTS_SQL, {
    workspaceId: member.workspaceId,
    memberId: member.id,
    results: JSON.stringify(results),
  });
}
