import { groupChangesByTurn, WORKSPACE_COLLECTIONS } from '@keyturn/domain';
import { expect } from 'vitest';
import { pullAllPages, readTurnRows } from './syncReads.js';

function sortRows(rows) {
  return rows.toSorted((a, b) => (a.id < b.id ? -1 : 1));
}

function sortCollections(state, collections) {
  return Object.fromEntries(collections.map((name) => [name, sortRows(state[name])]));
}

async function expectEqualTurn({ turn, ...childRows }, freshState, client) {
  const { isSummary, ...turnFields } = turn;
  const { isSummary: isFreshSummary, ...freshFields } = freshState.turn;
  expect(turnFields).toEqual(freshFields);
  if (isSummary) {
    expect(isFreshSummary, `turn ${turn.id} is a summary`).toBe(true);
    return;
  }
  const expectedRows = isFreshSummary ? await readTurnRows(client, turn.id) : freshState;
  const collections = Object.keys(childRows);
  expect(sortCollections(childRows, collections)).toEqual(
    sortCollections(expectedRows, collections),
  );
}

/**
 * Asserts that `device` shows what a first pull of its member returns. A closed turn can be a
 * summary on either side.
 */
export async function expectConverged(device, client) {
  const { changes } = await pullAllPages(client);
  expect(sortCollections(device.getWorkspaceState(), WORKSPACE_COLLECTIONS)).toEqual(
    sortCollections(changes, WORKSPACE_COLLECTIONS),
  );

  const turnIds = device.listTurnStates().map(({ turn }) => turn.id);
  expect(turnIds.sort()).toEqual(changes.turns.map(({ id }) => id).sort());
  for (const freshState of groupChangesByTurn(changes)) {
    await expectEqualTurn(device.getTurnState(freshState.turn.id), freshState, client);
  }
}
