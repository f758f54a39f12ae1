import { readFileSync } from 'node:fs';
import { buildPropertyArgs } from '@keyturn/domain/test/support/argumentBuilders.js';
import { beforeAll, describe, expect, it } from 'vitest';
import { useTestServer } from '../support/useTestServer.js';
import { addMember, createWorkspace } from '../support/workspaces.js';

const server = useTestServer();
let manager;

function readFixture(name) {
  return readFileSync(new URL(`fixtures/${name}`, import.meta.url));
}

function postPreview(bytes, fields = {}, client = manager) {
  return client.request.post('/imports/preview').field(fields).attach('file', bytes, 'report');
}

beforeAll(async () => {
  manager = await createWorkspace(server);
});

describe('POST /imports/preview', () => {
  it.each(Object.entries(JSON.parse(readFixture('expected.json'))))(
    'returns the unit rows of %s',
    async (name, expectedRows) => {
      const { body } = await postPreview(readFixture(name)).expect(200);

      expect(body).toMatchObject({ rows: expectedRows, skippedRows: [] });
    },
  );

  it.each(['pending-move-outs.csv', 'pending-move-ins.csv', 'rent-roll.csv'])(
    'returns no resident name from %s',
    async (name) => {
      const { text } = await postPreview(readFixture(name)).expect(200);

      expect(text).not.toMatch(/Surname|Given|Resident 1/);
    },
  );

  it("matches a section title to one of the workspace's properties", async () => {
    await manager.applyMutation('createProperty', buildPropertyArgs({ name: 'Maple Row' }));

    const { body } = await postPreview(Buffer.from('Unit,Move-out\nMAPLE ROW\n7,1/31/27'));

    expect(body.rows).toMatchObject([{ property: 'Maple Row' }]);
  });

  it('stores nothing', async () => {
    const { cursor } = await manager.pullChanges();

    await postPreview(readFixture('clean.csv')).expect(200);

    const { changes } = await manager.pullChanges(cursor);
    expect(Object.values(changes).flat()).toEqual([]);
  });

  it('reads the columns of a corrected mapping', async () => {
    const mapping = JSON.stringify({ unit: 2, moveOutDate: 4 });

    const { body } = await postPreview(readFixture('pending-move-outs.csv'), { mapping }).expect(
      200,
    );

    expect(body.rows.map((row) => row.moveOutDate)).toEqual([
      '2027-01-15',
      '2027-12-20',
      '2027-01-31',
    ]);
  });

  it.each([
    ['{unit', 400, 'invalid_request'],
    ['{"unit":-1}', 400, 'invalid_request'],
    ['{"resident":0}', 400, 'invalid_request'],
    ['{"unit":5}', 422, 'import_invalid_mapping'],
  ])('rejects the mapping %s with status %i', async (mapping, status, code) => {
    const { body } = await postPreview(readFixture('clean.csv'), { mapping }).expect(status);

    expect(body.error.code).toBe(code);
  });

  it('rejects a file of more than 10 MB', async () => {
    const { body } = await postPreview(Buffer.alloc(10 * 1024 * 1024 + 1, 'a')).expect(413);

    expect(body.error.code).toBe('payload_too_large');
  });

  it('rejects a regional manager', async () => {
    const regionalManager = await addMember(server, manager, { role: 'RM' });

    const { body } = await postPreview(readFixture('clean.csv'), {}, regionalManager).expect(403);

    expect(body.error.code).toBe('forbidden');
  });
});
