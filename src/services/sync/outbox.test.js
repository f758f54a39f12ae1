import { buildCompletionArgs } from '@keyturn/domain/test/support/argumentBuilders';
import { createTeam } from '../../../dev/testing/createTeam';
import {
  buildCommentAction,
  buildCompletionAction,
  buildPhotoAction,
  isPush,
  openSyncedPhone,
} from '../../../dev/testing/openTestPhone';
import { getDatabaseName } from '../database/openMemberDatabase';

let team;
let turn;
let phone;

beforeEach(async () => {
  team = createTeam();
  turn = team.createTurn();
  phone = await openSyncedPhone(team.server, team.tech);
});

const isItemDone = () => phone.getTurnState(turn).punchItems[0].done;
const listOutboxIds = () => phone.listOutbox().map(({ id }) => id);
const failPushes = () =>
  phone.interceptRequests(isPush, () => ({ status: 502, data: 'Bad Gateway' }));

function listServerComments() {
  const { activityEntries } = team.server.workspace.getTurnState(turn.id);
  return activityEntries.map(({ payload }) => payload.text).filter(Boolean);
}

describe('an action', () => {
  it('shows at once, without a request', async () => {
    await phone.engine.submitActions([buildCompletionAction(turn)]);

    expect(isItemDone()).toBe(true);
    expect(phone.requests).toEqual([]);
  });

  it('still shows after a restart', async () => {
    await phone.engine.submitActions([buildCompletionAction(turn)]);

    await phone.restart();

    expect(isItemDone()).toBe(true);
  });

  it('is not saved when another action of its group is invalid', async () => {
    const invalidAction = { type: 'completePunchItem', args: buildCompletionArgs(turn, 1) };

    const submission = phone.engine.submitActions([buildCompletionAction(turn), invalidAction]);

    await expect(submission).rejects.toMatchObject({ code: 'evidence_required' });
    expect(isItemDone()).toBe(false);
    expect(phone.listOutbox()).toEqual([]);
  });

  it('does not show when SQLite fails to save it', async () => {
    const database = await phone.databaseDriver.openDatabase(getDatabaseName(team.tech.id));
    await database.execAsync('pragma query_only = on');

    await expect(phone.engine.submitActions([buildCompletionAction(turn)])).rejects.toThrow(
      'readonly',
    );

    expect(isItemDone()).toBe(false);
  });

  it('keeps the identity of other turns and rows', async () => {
    const otherTurn = team.createTurn();
    await phone.engine.runSyncCycle();
    const otherTurnState = phone.getTurnState(otherTurn);
    const otherItem = phone.getTurnState(turn).punchItems[1];

    await phone.engine.submitActions([buildCompletionAction(turn)]);

    expect(phone.getTurnState(otherTurn)).toBe(otherTurnState);
    expect(phone.getTurnState(turn).punchItems[1]).toBe(otherItem);
  });
});

describe('notifications', () => {
  const listNotifications = ({ engine }) =>
    engine.getState().projection.workspaceState.notifications;

  it('show as read at once', async () => {
    const notificationIds = listNotifications(phone).map(({ id }) => id);

    await phone.engine.submitActions([
      { type: 'markNotificationsRead', args: { notificationIds } },
    ]);

    expect(listNotifications(phone)).toMatchObject([{ readAt: expect.any(String) }]);
  });

  it("for other members do not show on the actor's phone", async () => {
    const managerPhone = await openSyncedPhone(team.server, team.manager);

    await managerPhone.engine.submitActions([
      { type: 'createTurn', args: { ...turn, id: 'newTurn', punchItems: [] } },
    ]);

    expect(listNotifications(managerPhone)).toEqual([]);
  });
});

describe('replay', () => {
  it('skips an action that no longer applies, and keeps it queued', async () => {
    await phone.engine.submitActions([buildCompletionAction(turn)]);
    team.server.updateMember(team.tech, { role: 'RM' });
    failPushes();

    await expect(phone.engine.runSyncCycle()).rejects.toMatchObject({ code: 'unreachable' });

    expect(isItemDone()).toBe(false);
    expect(phone.listOutbox()).toMatchObject([{ status: 'queued' }]);
  });

  it('skips an action that throws an unexpected error, so the app still starts', async () => {
    await phone.engine.submitActions([buildPhotoAction(turn), buildCompletionAction(turn)]);
    const database = await phone.databaseDriver.openDatabase(getDatabaseName(team.tech.id));
    await database.execAsync(
      "update turns set state_json = json_set(state_json, '$.evidence', null)",
    );

    await phone.restart();

    expect(isItemDone()).toBe(true);
    expect(phone.listOutbox()).toMatchObject([{ status: 'queued' }, { status: 'queued' }]);
  });
});

describe('a push', () => {
  const listBatchSizes = () =>
    phone.requests.filter(isPush).map(({ data }) => JSON.parse(data).mutations.length);
  const submitComments = (texts) =>
    phone.engine.submitActions(texts.map((text) => buildCommentAction(turn, text)));
  const limitBodyLength = (maxLength) =>
    phone.interceptRequests(
      ({ data }) => data?.length > maxLength,
      () => ({ status: 413, data: '<h1>Too Large</h1>' }),
    );

  it('sends a long queue in order, 500 mutations at a time', async () => {
    const texts = Array.from({ length: 1100 }, (_value, index) => `Comment ${index}`);
    await submitComments(texts);

    await phone.engine.runSyncCycle();

    expect(listBatchSizes()).toEqual([500, 500, 100]);
    expect(listServerComments()).toEqual(texts);
  });

  it('stays under 2 MB with multi-byte text', async () => {
    await submitComments(Array(400).fill('€'.repeat(2000)));

    await phone.engine.runSyncCycle();

    const byteCounts = phone.requests.filter(isPush).map(({ data }) => Buffer.byteLength(data));
    expect(Math.max(...byteCounts)).toBeLessThan(2_097_152);
    expect(listServerComments()).toHaveLength(400);
  });

  it("splits a batch that exceeds a proxy's body limit", async () => {
    limitBodyLength(500);
    await submitComments(['1', '2', '3', '4', '5']);

    await phone.engine.runSyncCycle();

    expect(listServerComments()).toEqual(['1', '2', '3', '4', '5']);
  });

  it("lists a single mutation over a proxy's body limit as rejected, and sends the next", async () => {
    limitBodyLength(500);
    await submitComments(['a'.repeat(1000), 'Short']);

    await phone.engine.runSyncCycle();

    expect(phone.listOutbox()).toMatchObject([
      { status: 'rejected', error: { code: 'mutation_too_large' } },
    ]);
    expect(listServerComments()).toEqual(['Short']);
  });

  it.each([
    ['an expired token', 401, { error: { code: 'invalid_token' } }],
    ['a lapsed subscription', 402, { error: { code: 'subscription_lapsed' } }],
    ["a proxy's 403", 403, '<h1>Forbidden</h1>'],
    ['a server error', 500, { error: { code: 'internal_error' } }],
    ['a captive portal', 200, '<h1>Accept the terms</h1>'],
  ])('keeps the outbox after %s', async (_description, status, data) => {
    await submitComments(['Kept']);
    phone.interceptRequests(isPush, () => ({ status, data }));
    await expect(phone.engine.runSyncCycle()).rejects.toMatchObject({ status });
    phone.restoreNetwork();

    await phone.restart();
    await phone.engine.runSyncCycle();

    expect(listServerComments()).toEqual(['Kept']);
  });
});

describe('Undo', () => {
  it('removes the action and its photo', async () => {
    const undoableId = await phone.engine.submitActions([buildPhotoAction(turn)], {
      isUndoable: true,
    });

    expect(await phone.engine.undoActions(undoableId)).toBe(true);

    expect(phone.getTurnState(turn).evidence).toEqual([]);
    expect(phone.listUploads()).toEqual([]);
    expect(phone.photoFiles.listFileNames()).toEqual([]);
  });

  it('holds back its action but not earlier ones', async () => {
    await phone.engine.submitActions([buildCommentAction(turn, 'Earlier')]);
    await phone.engine.submitActions([buildCommentAction(turn, 'Undoable')], { isUndoable: true });

    await phone.engine.runSyncCycle();

    expect(listServerComments()).toEqual(['Earlier']);
  });

  it('is refused after the next action', async () => {
    const undoableId = await phone.engine.submitActions([buildCompletionAction(turn)], {
      isUndoable: true,
    });
    await phone.engine.submitActions([buildCommentAction(turn)]);

    expect(await phone.engine.undoActions(undoableId)).toBe(false);
    expect(isItemDone()).toBe(true);
  });
});

describe('rejected actions', () => {
  beforeEach(async () => {
    await phone.engine.submitActions([
      buildPhotoAction(turn),
      buildCommentAction(turn, 'First'),
      buildCommentAction(turn, 'Second'),
    ]);
    team.server.updateMember(team.tech, { propertyIds: [] });
    await phone.engine.runSyncCycle();
  });

  it('keep their reason, description and photo after a restart', async () => {
    await phone.restart();

    expect(phone.listOutbox()[0]).toMatchObject({
      status: 'rejected',
      error: { code: 'turn_not_found' },
      description: {
        unit: '204',
        propertyName: 'Cedar Court',
        subject: 'Check under sink for leaks',
      },
    });
    expect(phone.photoFiles.listFileNames()).toHaveLength(1);
  });

  it('are retried in their original order', async () => {
    team.server.updateMember(team.tech, { propertyIds: [team.property.id] });

    await phone.engine.retryRejected(listOutboxIds().reverse());
    await phone.restart();
    await phone.engine.runSyncCycle();

    expect(listServerComments()).toEqual(['First', 'Second']);
  });

  it('are discarded with their photos', async () => {
    await phone.engine.discardRejected(listOutboxIds());
    await phone.restart();

    expect([...phone.listOutbox(), ...phone.listUploads()]).toEqual([]);
    expect(phone.photoFiles.listFileNames()).toEqual([]);
  });
});
