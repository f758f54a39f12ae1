import { combineChanges } from '@keyturn/domain';

function keepLatestRows(changes) {
  return Object.fromEntries(
    Object.entries(changes).map(([collection, rows]) => [
      collection,
      [...new Map(rows.map((row) => [row.id, row])).values()],
    ]),
  );
}

/** Pulls until `hasMore` is false, and returns the pages, their rows together and the last cursor. */
export async function pullAllPages(client, since) {
  const pages = [await client.pullChanges(since)];
  while (pages.at(-1).hasMore) pages.push(await client.pullChanges(pages.at(-1).cursor));
  return {
    pages,
    changes: keepLatestRows(combineChanges(...pages.map((page) => page.changes))),
    cursor: pages.at(-1).cursor,
  };
}

/** Returns the `changes` of `GET /turns/:id`. */
export async function readTurnRows(client, turnId) {
  const response = await client.request.get(`/turns/${turnId}`).expect(200);
  return response.body.changes;
}

/** Returns a turn's activity entries of one type, oldest first. */
export async function listEntries(client, turnId, type) {
  const { activityEntries } = await readTurnRows(client, turnId);
  return activityEntries
    .filter((entry) => entry.type === type)
    .sort((a, b) => a.at.localeCompare(b.at) || a.id.localeCompare(b.id));
}
