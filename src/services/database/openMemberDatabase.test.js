import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createSqlJsDriver } from '../../../dev/testing/createSqlJsDriver';
import { createTeam } from '../../../dev/testing/createTeam';
import {
  buildCommentAction,
  openSyncedPhone,
  openTestPhone,
} from '../../../dev/testing/openTestPhone';
import { MIGRATIONS } from './migrations';
import { openMemberDatabase } from './openMemberDatabase';

const VERSION_1_DUMP = readFileSync(
  path.join(__dirname, '../../../dev/testing/databaseVersion1.sql'),
  'utf8',
);

describe('a database stored at format version 1', () => {
  let databaseDriver;
  let database;

  beforeEach(async () => {
    databaseDriver = createSqlJsDriver();
    database = await databaseDriver.openDatabase('member-tech.db');
    await database.execAsync(VERSION_1_DUMP);
  });

  const openPhone = () => openTestPhone(createTeam().server, { id: 'tech' }, databaseDriver);

  async function openWithMigration(sql) {
    MIGRATIONS.push(sql);
    try {
      await openMemberDatabase(databaseDriver, 'tech');
    } finally {
      MIGRATIONS.pop();
    }
  }

  it('opens with its cursor, and its outbox replayed over its rows', async () => {
    const phone = await openPhone();

    expect(phone.engine.getState().confirmedState.cursor).toBe('stored-cursor');
    expect(phone.getTurnState({ id: 'turn' })).toMatchObject({
      turn: { unit: '204' },
      punchItems: [{ done: true, evidenceId: 'photo' }],
    });
  });

  it('opens with its outbox in order', async () => {
    expect((await openPhone()).listOutbox()).toMatchObject([
      { type: 'completePunchItem', status: 'acknowledged', createdAt: '2027-03-01T15:00:00.000Z' },
      { args: { text: 'Refused' }, status: 'rejected', error: { code: 'turn_not_found' } },
      { args: { text: 'Unsent' }, status: 'queued', error: null },
    ]);
  });

  it('opens with its photo queue', async () => {
    expect((await openPhone()).listUploads()).toMatchObject([
      {
        evidenceId: 'photo',
        fileName: 'tech/photo.jpg',
        status: 'queued',
        errorCode: 'unreachable',
      },
    ]);
  });

  it('gets a later migration once, and keeps its outbox', async () => {
    const migration = 'alter table outbox add column attempt_count integer default 0;';

    await openWithMigration(migration);
    await openWithMigration(migration);

    expect(await database.getAllAsync('select attempt_count from outbox')).toHaveLength(3);
  });

  it('is unchanged by a migration that fails halfway', async () => {
    await expect(openWithMigration('delete from outbox; drop table missing;')).rejects.toThrow(
      'no such table',
    );

    expect((await openPhone()).listOutbox()).toHaveLength(3);
  });
});

it("keeps one member's rows and outbox from another member on the same phone", async () => {
  const team = createTeam();
  const turn = team.createTurn();
  const phone = await openSyncedPhone(team.server, team.tech);
  await phone.engine.submitActions([buildCommentAction(turn)]);

  const otherSession = await openTestPhone(team.server, team.manager, phone.databaseDriver);

  expect(otherSession.listOutbox()).toEqual([]);
  expect(otherSession.getTurnState(turn)).toBeUndefined();
});
