import { randomUUID } from 'node:crypto';
import {
  buildCompletionArgs,
  buildPropertyArgs,
  buildTurnArgs,
} from '@keyturn/domain/test/support/argumentBuilders.js';
import { beforeEach, describe, expect, it } from 'vitest';
import { useTestServer } from '../support/useTestServer.js';
import { createWorkspace } from '../support/workspaces.js';

const server = useTestServer();

describe('POST /sync', () => {
  let manager;
  let turn;

  beforeEach(async () => {
    manager = await createWorkspace(server);
    const property = await manager.applyMutation('createProperty', buildPropertyArgs());
    turn = await manager.applyMutation('createTurn', buildTurnArgs({ propertyId: property.id }));
  });

  it('applies a repeated mutation once', async () => {
    const mutation = {
      id: randomUUID(),
      type: 'addComment',
      args: { turnId: turn.id, text: 'Key is at the office' },
    };
    await manager.pushMutations([mutation]);

    const results = await manager.pushMutations([mutation]);

    const { changes } = await manager.pullChanges();
    expect(results).toEqual([{ id: mutation.id, status: 'applied' }]);
    expect(changes.activityEntries.filter(({ type }) => type === 'commentAdded')).toHaveLength(1);
  });

  it('rejects an invalid mutation without blocking the next one', async () => {
    const results = await manager.pushMutations([
      { type: 'completePunchItem', args: buildCompletionArgs(turn, 1) },
      { type: 'completePunchItem', args: buildCompletionArgs(turn, 0) },
    ]);

    expect(results).toMatchObject([
      { status: 'rejected', error: { code: 'evidence_required' } },
      { status: 'applied' },
    ]);
  });

  it('rejects only the mutation that reuses the id of an item of another turn', async () => {
    const results = await manager.pushMutations([
      {
        type: 'createTurn',
        args: buildTurnArgs({ propertyId: turn.propertyId, punchItems: turn.punchItems }),
      },
      { type: 'updateTurn', args: { turnId: turn.id, fields: { unit: '205' } } },
    ]);

    expect(results).toMatchObject([
      { status: 'rejected', error: { code: 'duplicate_id' } },
      { status: 'applied' },
    ]);
  });

  it('sets the version of a turn whose child row changed', async () => {
    const { cursor } = await manager.pullChanges();

    await manager.applyMutation('addComment', { turnId: turn.id, text: 'Key is at the office' });

    const { changes } = await manager.pullChanges(cursor);
    expect(changes.turns).toMatchObject([{ id: turn.id }]);
  });
});
