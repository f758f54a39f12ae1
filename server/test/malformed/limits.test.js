import { gzipSync } from 'node:zlib';
import { LIMITS } from '@keyturn/domain';
import {
  buildChecklistItem,
  buildTurnArgs,
} from '@keyturn/domain/test/support/argumentBuilders.js';
import { afterAll, afterEach, beforeAll, describe, expect, it } from 'vitest';
import { createSyncTeam } from '../support/createSyncTeam.js';
import { buildPhotoAction, createImage, uploadPhoto } from '../support/photos.js';
import { startServerProcess } from '../support/startServerProcess.js';

const HEAP_LIMIT_MB = 128;

let server;
let manager;
let turn;
let evidenceId;

beforeAll(async () => {
  server = await startServerProcess({ nodeOptions: [`--max-old-space-size=${HEAP_LIMIT_MB}`] });
  const team = await createSyncTeam(server);
  ({ manager } = team);
  turn = await team.createTurn();
  const { type, args } = buildPhotoAction(turn);
  await manager.applyMutation(type, args);
  evidenceId = args.evidence.id;
});

afterEach(() => manager.request.get('/health').expect(200));
afterAll(() => server.stop());

function expectRefusal({ status, body }, limit) {
  expect({ status, limit: body.error?.details.limit }).toEqual({ status: 413, limit });
}

describe('a push', () => {
  const postMutations = (mutations) =>
    manager.request.post('/sync').send({ sentAt: new Date().toISOString(), mutations });

  it.each([501, 650_000])('of %i mutations is refused', async (mutationCount) => {
    expectRefusal(await postMutations(Array(mutationCount).fill({})), 500);
  });

  it('of more than 2 MB is refused', async () => {
    expectRefusal(await postMutations(['a'.repeat(LIMITS.pushBytes)]), 2_097_152);
  });

  it('that decompresses to 500 MB is refused', async () => {
    const megabyte = gzipSync(Buffer.alloc(1024 * 1024, ' '));
    const response = await fetch(`${server.url}/sync`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', 'Content-Encoding': 'gzip' },
      body: Buffer.concat(Array(500).fill(megabyte)),
    });

    expectRefusal({ status: response.status, body: await response.json() }, 2_097_152);
  });

  it('of nearly 2 MB of new rows is applied', async () => {
    const buildTurn = () =>
      buildTurnArgs({
        propertyId: turn.propertyId,
        punchItems: Array.from({ length: 500 }, buildChecklistItem),
      });

    const results = await manager.pushMutations(
      Array.from({ length: 30 }, () => ({ type: 'createTurn', args: buildTurn() })),
    );

    expect(results.filter(({ status }) => status === 'applied')).toHaveLength(30);
  });
});

describe('a turn', () => {
  it.each([
    ['501 items', { punchItems: Array.from({ length: 501 }, buildChecklistItem) }, 500],
    ['a unit label of 201 characters', { unit: 'a'.repeat(201) }, 200],
    ['a note of 2,001 characters', { accessNote: 'a'.repeat(2001) }, 2000],
  ])('with %s is rejected', async (_description, fields, limit) => {
    const args = buildTurnArgs({ propertyId: turn.propertyId, ...fields });

    const results = await manager.pushMutations([{ type: 'createTurn', args }]);

    expect(results).toMatchObject([{ status: 'rejected', error: { details: { limit } } }]);
  });
});

describe('a photo', () => {
  it('of more than 10 MB is refused', async () => {
    expectRefusal(
      await uploadPhoto(manager, evidenceId, Buffer.alloc(LIMITS.photoBytes + 1)),
      10_485_760,
    );
  });

  it('of more than 50 megapixels is refused', async () => {
    const bytes = await createImage(10_000, 5001).jpeg({ optimiseCoding: false }).toBuffer();

    expectRefusal(await uploadPhoto(manager, evidenceId, bytes), 50_000_000);
  });
});

describe('an import', () => {
  const postFile = (bytes) =>
    manager.request.post('/imports/preview').attach('file', bytes, 'units.csv');

  it('of more than 10 MB is refused', async () => {
    expectRefusal(await postFile(Buffer.alloc(LIMITS.importBytes + 1, 'a')), 10_485_760);
  });

  it.each([20_001, 650_000])('of %i rows is refused', async (rowCount) => {
    const { body } = await postFile(
      Buffer.from(`Unit,Move-out\n${'204,2027-03-01\n'.repeat(rowCount)}`),
    );

    expect(body.error.details.limit).toBe(20_000);
  });

  it.each([',', '\n'])('that is 10 MB of %j is refused', async (character) => {
    const { clientError } = await postFile(Buffer.alloc(LIMITS.importBytes - 1, character));

    expect(clientError).toBe(true);
  });
});
