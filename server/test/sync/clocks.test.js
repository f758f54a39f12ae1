import { HOUR_MS } from '@keyturn/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import { addMilliseconds } from '../../src/clock.js';
import { createSyncTeam } from '../support/createSyncTeam.js';
import { listEntries, readTurnRows } from '../support/syncReads.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();
let team;
let turn;

beforeEach(async () => {
  team = await createSyncTeam(server);
  turn = await team.createTurn();
});

/** Pushes a mutation that waited `queuedHours` on a device whose clock is `skewHours` ahead. */
function pushQueued(client, mutation, { queuedHours = 0, skewHours = 0 } = {}) {
  const sentAt = addMilliseconds(server.services.clock.getNow(), skewHours * HOUR_MS);
  const createdAt = addMilliseconds(sentAt, -queuedHours * HOUR_MS);
  return client.pushMutations([{ ...mutation, createdAt }], sentAt);
}

function buildComment(text = 'Key is at the office') {
  return { type: 'addComment', args: { turnId: turn.id, text } };
}

function buildEdit(fields) {
  return { type: 'updateTurn', args: { turnId: turn.id, fields } };
}

async function readTurn() {
  const { turns } = await readTurnRows(team.manager, turn.id);
  return turns[0];
}

describe('the time of an activity entry', () => {
  async function readCommentAgeHours() {
    const [{ at, receivedAt }] = await listEntries(team.manager, turn.id, 'commentAdded');
    return (Date.parse(receivedAt) - Date.parse(at)) / HOUR_MS;
  }

  it.each([0, 24, -24])(
    'is the server time of the action when the device is %i hours ahead',
    async (skewHours) => {
      await pushQueued(team.tech, buildComment(), { queuedHours: 2, skewHours });

      expect(await readCommentAgeHours()).toBe(2);
    },
  );

  it('is never later than its arrival', async () => {
    await pushQueued(team.tech, buildComment(), { queuedHours: -5 });

    expect(await readCommentAgeHours()).toBe(0);
  });

  it('keeps the order of mutations with the same creation time', async () => {
    await team.tech.pushMutations([
      { ...buildComment('First'), id: 'c' },
      { ...buildComment('Second'), id: 'b' },
      { ...buildComment('Third'), id: 'a' },
    ]);

    const entries = await listEntries(team.manager, turn.id, 'commentAdded');
    expect(entries.map(({ payload }) => payload.text)).toEqual(['First', 'Second', 'Third']);
  });
});

describe('concurrent edits', () => {
  it('keep the later value when the earlier edit arrives last', async () => {
    await pushQueued(team.manager, buildEdit({ unit: 'Later' }), { queuedHours: 1 });

    const results = await pushQueued(team.serviceManager, buildEdit({ unit: 'Earlier' }), {
      queuedHours: 2,
    });

    expect(results).toMatchObject([{ status: 'applied' }]);
    expect(await readTurn()).toMatchObject({ unit: 'Later' });
  });

  it('merge field by field', async () => {
    await pushQueued(team.manager, buildEdit({ unit: 'Later' }));

    const earlierEdit = buildEdit({ unit: 'Earlier', accessNote: 'Lockbox 4471' });
    await pushQueued(team.serviceManager, earlierEdit, { queuedHours: 2 });

    expect(await readTurn()).toMatchObject({ unit: 'Later', accessNote: 'Lockbox 4471' });
  });

  it('let a member overwrite their own value whatever the times', async () => {
    await pushQueued(team.manager, buildEdit({ unit: 'First' }));

    await pushQueued(team.manager, buildEdit({ unit: 'Second' }), { queuedHours: 2 });

    expect(await readTurn()).toMatchObject({ unit: 'Second' });
  });

  it('overwrite the value of a device whose clock is a day fast', async () => {
    await pushQueued(team.manager, buildEdit({ unit: 'Fast clock' }), { skewHours: 24 });

    await pushQueued(team.serviceManager, buildEdit({ unit: 'Later' }));

    expect(await readTurn()).toMatchObject({ unit: 'Later' });
  });

  it('validate a phase change against the current phase', async () => {
    const args = { turnId: turn.id, fromPhase: 'inProgress', toPhase: 'punch' };

    const results = await pushQueued(team.manager, { type: 'setTurnPhase', args });

    expect(results).toMatchObject([{ error: { code: 'stale_phase' } }]);
  });
});
