import { buildAssignmentArgs } from '@keyturn/domain/test/support/argumentBuilders';
import { createTeam } from '../../../dev/testing/createTeam';
import {
  buildCompletionAction,
  isPull,
  isPush,
  openSyncedPhone,
  openTestPhone,
} from '../../../dev/testing/openTestPhone';
import { getDatabaseName } from '../database/openMemberDatabase';
import { getTurnState, listTurnStates } from './projection';

const FAILED_RESPONSE = { status: 502, data: 'Bad Gateway' };

let team;
let turn;
let phone;

beforeEach(async () => {
  team = createTeam();
  turn = team.createTurn();
  phone = await openSyncedPhone(team.server, team.tech);
});

function listUnits() {
  return listTurnStates(phone.engine.getState().projection)
    .map((state) => state.turn.unit)
    .sort();
}

/** Responds to the next pulls with one page for each of `pages`, and fails the pulls after those. */
function respondWithPages(...pages) {
  const responses = pages.map(({ unit, hasMore = false, requiresReset = false }) => ({
    status: 200,
    data: {
      cursor: `after-${unit}`,
      hasMore,
      requiresReset,
      changes: { turns: [{ id: unit, unit }] },
      removedTurnIds: [],
    },
  }));
  phone.interceptRequests(isPull, () => responses.shift() ?? FAILED_RESPONSE);
}

async function runFailingCycle() {
  await expect(phone.engine.runSyncCycle()).rejects.toMatchObject({ code: 'unreachable' });
}

describe('a sync cycle', () => {
  it('pulls after a failed push', async () => {
    await phone.engine.submitActions([buildCompletionAction(turn)]);
    team.createTurn({ unit: '310' });
    phone.interceptRequests(isPush, () => FAILED_RESPONSE);

    await runFailingCycle();

    expect(listUnits()).toEqual(['204', '310']);
  });

  it('overlaps neither another cycle nor the loading of a turn', async () => {
    const events = [];
    phone.handleRequest = async (config) => {
      events.push('request');
      await new Promise(setImmediate);
      events.push('response');
      return team.server.httpAdapter(config);
    };

    await Promise.all([
      phone.engine.runSyncCycle(),
      phone.engine.loadTurn(turn.id),
      phone.engine.runSyncCycle(),
    ]);

    expect(events).toEqual(['request', 'response', 'request', 'response', 'request', 'response']);
  });

  it('shows the work in every state from the action to its confirmation', async () => {
    await phone.engine.submitActions([buildCompletionAction(turn)]);

    await phone.engine.runSyncCycle();

    const doneValues = phone.states.map(
      ({ projection }) => getTurnState(projection, turn.id).punchItems[0].done,
    );
    expect(new Set(doneValues)).toEqual(new Set([true]));
    expect(phone.listOutbox()).toEqual([]);
  });

  it('keeps showing acknowledged work after a failed pull and a restart', async () => {
    await phone.engine.submitActions([buildCompletionAction(turn)]);
    respondWithPages();
    await runFailingCycle();

    await phone.restart();

    expect(phone.getTurnState(turn).punchItems[0].done).toBe(true);
  });

  it('keeps an action that is submitted while the pull runs', async () => {
    team.createTurn();
    phone.interceptRequests(isPull, async (config) => {
      await phone.engine.submitActions([buildCompletionAction(turn)]);
      return team.server.httpAdapter(config);
    });

    await phone.engine.runSyncCycle();

    expect(phone.getTurnState(turn).punchItems[0].done).toBe(true);
  });

  it('publishes no state when nothing changed', async () => {
    await phone.engine.runSyncCycle();

    expect(phone.states).toEqual([]);
  });
});

describe('the pages of a pull', () => {
  it('are published together', async () => {
    respondWithPages({ unit: '1', hasMore: true }, { unit: '2' });

    await phone.engine.runSyncCycle();

    expect(phone.states).toHaveLength(1);
    expect(listUnits()).toEqual(['1', '2', '204']);
  });

  it('are dropped when a later page fails', async () => {
    respondWithPages({ unit: '1', hasMore: true, requiresReset: true });
    await runFailingCycle();

    await phone.restart();

    expect(listUnits()).toEqual(['204']);
  });

  it('roll back with the cursor when the acknowledged work cannot be removed', async () => {
    const { confirmedState } = phone.engine.getState();
    await phone.engine.submitActions([buildCompletionAction(turn)]);
    const database = await phone.databaseDriver.openDatabase(getDatabaseName(team.tech.id));
    await database.execAsync(
      "create trigger reject_delete before delete on outbox begin select raise(abort, 'disk full'); end",
    );
    await expect(phone.engine.runSyncCycle()).rejects.toThrow('disk full');

    await phone.restart();

    expect(phone.engine.getState().confirmedState).toEqual(confirmedState);
  });

  it('commit one by one in a first pull, which resumes after a restart', async () => {
    phone = await openTestPhone(team.server, team.tech);
    respondWithPages({ unit: '1', hasMore: true });
    await runFailingCycle();
    await phone.restart();
    respondWithPages({ unit: '2' });

    await phone.engine.runSyncCycle();

    expect(phone.requests.at(-1).params).toEqual({ since: 'after-1' });
    expect(listUnits()).toEqual(['1', '2']);
  });
});

describe('a reset', () => {
  it('replaces all rows, those of earlier pages included', async () => {
    respondWithPages({ unit: '1', hasMore: true }, { unit: '2', requiresReset: true });

    await phone.engine.runSyncCycle();
    await phone.restart();

    expect(listUnits()).toEqual(['2']);
    expect(phone.engine.getState().projection.workspaceState.properties).toEqual([]);
  });

  it('queues acknowledged work again', async () => {
    await phone.engine.submitActions([buildCompletionAction(turn)]);
    respondWithPages({ unit: '1', requiresReset: true });

    await phone.engine.runSyncCycle();

    expect(phone.listOutbox()).toMatchObject([{ status: 'queued' }]);
  });
});

it("removes a turn and its property from a Vendor's phone with their assignment", async () => {
  const { server, manager, vendor } = team;
  const { id } = server.applyMutation(
    manager,
    'assignVendor',
    buildAssignmentArgs({ turnId: turn.id, vendorId: vendor.id }),
  );
  phone = await openSyncedPhone(server, team.vendorMember);
  server.applyMutation(manager, 'removeVendorAssignment', { turnId: turn.id, assignmentId: id });

  await phone.engine.runSyncCycle();
  await phone.restart();

  expect(listUnits()).toEqual([]);
  expect(phone.engine.getState().projection.workspaceState.properties).toEqual([]);
});
