import { DAY_MS, HOUR_MS } from '@keyturn/domain';
import {
  buildChecklistItem,
  buildCompletionArgs,
  buildTurnArgs,
} from '@keyturn/domain/test/support/argumentBuilders.js';
import { beforeEach, describe, expect, it } from 'vitest';
import { createSyncTeam } from '../support/createSyncTeam.js';
import { expectConverged } from '../support/expectConverged.js';
import { openSyncedDevice } from '../support/openDevice.js';
import { buildPhotoAction } from '../support/photos.js';
import { listEntries, readTurnRows } from '../support/syncReads.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();
let team;
let manager;
let turn;
let device;

beforeEach(async () => {
  team = await createSyncTeam(server);
  ({ manager } = team);
  turn = await team.createTurn();
  device = await openSyncedDevice(server, team.tech);
});

describe('a tech whose properties changed while they were offline', () => {
  beforeEach(async () => {
    await device.engine.submitActions([buildPhotoAction(turn)]);
    await team.updateMember(team.tech, { propertyIds: [team.otherProperty.id] });
    await device.sync();
  });

  it('keeps the refused work, with its unit and photo', () => {
    expect(device.listTurnStates()).toEqual([]);
    expect(device.listOutbox()).toMatchObject([
      { status: 'rejected', error: { code: 'turn_not_found' }, description: { unit: '204' } },
    ]);
    expect(device.photoFiles.countFiles()).toBe(1);
  });

  it('can retry the work once the property is theirs again', async () => {
    await team.updateMember(team.tech, { propertyIds: [team.property.id] });

    await device.engine.retryRejected(device.listOutbox().map(({ id }) => id));
    await device.sync();
    await device.sync();

    const { evidence } = await readTurnRows(manager, turn.id);
    expect(evidence).toMatchObject([{ uploadState: 'uploaded' }]);
    expect(device.listOutbox()).toEqual([]);
  });
});

it('keeps both turns and their work when two managers create the same unit offline', async () => {
  const managerDevices = [
    await openSyncedDevice(server, manager),
    await openSyncedDevice(server, team.serviceManager),
  ];
  for (const managerDevice of managerDevices) {
    const duplicateTurn = buildTurnArgs({ propertyId: team.property.id, unit: '310' });
    await managerDevice.submitAction('createTurn', duplicateTurn);
    await managerDevice.engine.submitActions([buildPhotoAction(duplicateTurn)]);
  }

  for (const managerDevice of managerDevices) await managerDevice.sync();
  await device.sync();

  expect(
    device.listTurnStates().filter((turnState) => turnState.turn.unit === '310'),
  ).toMatchObject([
    { evidence: [{ createdBy: manager.member.id, uploadState: 'uploaded' }] },
    { evidence: [{ createdBy: team.serviceManager.member.id, uploadState: 'uploaded' }] },
  ]);
});

it('stores and logs a photo that arrives after the turn was marked ready', async () => {
  const action = buildPhotoAction(turn);
  await device.engine.submitActions([action]);
  await manager.pushMutations([
    { type: 'completePunchItem', args: buildCompletionArgs(turn, 0) },
    { type: 'removePunchItem', args: { turnId: turn.id, itemId: turn.punchItems[1].id } },
    { type: 'setTurnPhase', args: { turnId: turn.id, fromPhase: 'inProgress', toPhase: 'punch' } },
    { type: 'setTurnPhase', args: { turnId: turn.id, fromPhase: 'punch', toPhase: 'inspection' } },
    { type: 'setTurnPhase', args: { turnId: turn.id, fromPhase: 'inspection', toPhase: 'ready' } },
  ]);

  await device.sync();

  const evidenceId = action.args.evidence.id;
  expect(device.getTurnState(turn.id).turn.phase).toBe('ready');
  expect(await listEntries(manager, turn.id, 'evidence')).toMatchObject([
    { payload: { evidenceId } },
  ]);
  await manager.request.get(`/media/${evidenceId}`).expect(200);
});

it('accepts work that was recorded before the turn was reassigned', async () => {
  device.clockOffsetMs = -HOUR_MS;
  await device.submitAction('completePunchItem', buildCompletionArgs(turn, 0));
  device.clockOffsetMs = 0;
  await manager.applyMutation('updateTurn', {
    turnId: turn.id,
    fields: { techId: team.otherTech.member.id },
  });

  await device.sync();

  expect(await listEntries(manager, turn.id, 'punchDone')).toMatchObject([
    { actorName: 'Luis Ortega' },
  ]);
});

it.each([
  ['fast', DAY_MS],
  ['slow', -DAY_MS],
])(
  'shows the server time in the feed of a device whose clock is a day %s',
  async (_direction, offsetMs) => {
    device.clockOffsetMs = offsetMs;
    const startTime = Date.now();
    await device.submitAction('addComment', { turnId: turn.id, text: 'Key is at the office' });

    await device.sync();

    const { at } = device
      .getTurnState(turn.id)
      .activityEntries.find(({ type }) => type === 'commentAdded');
    expect(Date.parse(at)).toBeGreaterThanOrEqual(startTime);
    expect(Date.parse(at)).toBeLessThanOrEqual(Date.now());
  },
);

it('sends a queue of 3,000 mutations after a restart', async () => {
  const comment = { type: 'addComment', args: { turnId: turn.id, text: 'Key is at the office' } };
  await device.engine.submitActions(Array(3000).fill(comment));
  await device.restart();

  await device.sync();

  expect(await listEntries(manager, turn.id, 'commentAdded')).toHaveLength(3000);
  await expectConverged(device, team.tech);
});

describe('a label', () => {
  it.each(['<script>', '=1+1', "'; --", '🚿 $workspaceId ? \\u0000'])(
    'stays the text %s',
    async (label) => {
      await manager.applyMutation('addPunchItem', buildChecklistItem({ turnId: turn.id, label }));

      await device.sync();
      await device.restart();

      expect(device.getTurnState(turn.id).punchItems.map((item) => item.label)).toContain(label);
    },
  );

  it.each([
    ['a NUL', 'Sink\0'],
    ['half an emoji', 'Sink \ud83d'],
  ])('with %s rejects only its mutation', async (_description, label) => {
    const results = await manager.pushMutations([
      { type: 'addPunchItem', args: buildChecklistItem({ turnId: turn.id, label }) },
      { type: 'addPunchItem', args: buildChecklistItem({ turnId: turn.id }) },
    ]);

    expect(results).toMatchObject([
      { error: { details: { rule: 'characters' } } },
      { status: 'applied' },
    ]);
  });
});
