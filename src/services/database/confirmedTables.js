import { createWorkspaceState } from '@keyturn/domain';
import { insertRows } from './insertRows';

/** Reads the rows that the server has confirmed. `cursor` is `null` before the first pull. */
export async function readConfirmedState(database) {
  const [cursorRow] = await database.getAllAsync('select cursor from sync_cursor');

  const workspaceState = createWorkspaceState();
  for (const row of await database.getAllAsync(
    'select name, rows_json from workspace_collections',
  )) {
    workspaceState[row.name] = JSON.parse(row.rows_json);
  }

  const turnStatesById = new Map();
  for (const row of await database.getAllAsync('select id, state_json from turns')) {
    turnStatesById.set(row.id, JSON.parse(row.state_json));
  }
  return { cursor: cursorRow?.cursor ?? null, workspaceState, turnStatesById };
}

/** Writes the difference between two confirmed states. Unchanged parts are identical objects. */
export async function writeConfirmedState(database, previousState, nextState) {
  await database.runAsync('replace into sync_cursor (id, cursor) values (1, ?)', [
    nextState.cursor,
  ]);

  const changedCollections = Object.entries(nextState.workspaceState)
    .filter(([name, rows]) => rows !== previousState.workspaceState[name])
    .map(([name, rows]) => [name, JSON.stringify(rows)]);
  await insertRows(
    database,
    'replace into workspace_collections (name, rows_json)',
    changedCollections,
  );

  const changedTurns = [...nextState.turnStatesById]
    .filter(([id, turnState]) => turnState !== previousState.turnStatesById.get(id))
    .map(([id, turnState]) => [id, JSON.stringify(turnState)]);
  await insertRows(database, 'replace into turns (id, state_json)', changedTurns);

  const removedIds = [...previousState.turnStatesById.keys()].filter(
    (id) => !nextState.turnStatesById.has(id),
  );
  if (removedIds.length > 0) {
    await database.runAsync('delete from turns where id in (select value from json_each(?))', [
      JSON.stringify(removedIds),
    ]);
  }
}
