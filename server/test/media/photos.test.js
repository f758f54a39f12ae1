import { rm } from 'node:fs/promises';
import path from 'node:path';
import { LIMITS } from '@keyturn/domain';
import sharp from 'sharp';
import { beforeEach, describe, expect, it } from 'vitest';
import { createSyncTeam } from '../support/createSyncTeam.js';
import { buildPhotoAction, createImage, uploadPhoto } from '../support/photos.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer({ environment: { LOG_LEVEL: 'silent' } });
let team;
let turn;
let evidenceId;

beforeEach(async () => {
  team = await createSyncTeam(server);
  turn = await team.createTurn();
  const { type, args } = buildPhotoAction(turn);
  await team.tech.applyMutation(type, args);
  evidenceId = args.evidence.id;
});

async function readServedMetadata(query = {}) {
  const response = await team.manager.request.get(`/media/${evidenceId}`).query(query).expect(200);
  return sharp(response.body).metadata();
}

describe('POST /evidence/:id/photo', () => {
  it('marks the evidence as uploaded in the next pull', async () => {
    const { cursor } = await team.manager.pullChanges();

    await uploadPhoto(team.tech, evidenceId).expect(200);

    const { changes } = await team.manager.pullChanges(cursor);
    expect(changes.evidence).toMatchObject([{ id: evidenceId, uploadState: 'uploaded' }]);
  });

  it('keeps the first photo when the upload is repeated', async () => {
    await uploadPhoto(team.tech, evidenceId, await createImage(30, 20).jpeg().toBuffer());

    await uploadPhoto(team.tech, evidenceId, await createImage(99, 99).jpeg().toBuffer()).expect(
      200,
    );

    expect(await readServedMetadata()).toMatchObject({ width: 30, height: 20 });
  });

  it("accepts the photo after the turn closed and left its author's scope", async () => {
    await team.manager.applyMutation('cancelTurn', { turnId: turn.id });
    await team.updateMember(team.tech, { propertyIds: [] });

    const response = await uploadPhoto(team.tech, evidenceId);

    expect(response.body).toEqual({ id: evidenceId, uploadState: 'uploaded' });
  });

  it('refuses a member who is not the author', async () => {
    expect(await uploadPhoto(team.manager, evidenceId)).toMatchObject({ status: 404 });
  });

  it('refuses an unknown evidence id', async () => {
    expect(await uploadPhoto(team.tech, 'unknown')).toMatchObject({ status: 404 });
  });

  it('responds with 402 in a lapsed workspace', async () => {
    await team.updateWorkspace({ subscriptionState: 'lapsed' });

    expect(await uploadPhoto(team.tech, evidenceId)).toMatchObject({ status: 402 });
  });

  it.each([
    ['an empty file', async () => Buffer.alloc(0)],
    ['HTML', async () => Buffer.from('<script>alert(1)</script>')],
    ['SVG', async () => Buffer.from('<svg width="8" height="8"></svg>')],
    [
      'a truncated JPEG',
      async () => (await createImage(800, 800).jpeg().toBuffer()).subarray(0, 900),
    ],
  ])('refuses %s', async (_description, createBytes) => {
    const response = await uploadPhoto(team.tech, evidenceId, await createBytes());

    expect(response).toMatchObject({ status: 422, body: { error: { code: 'invalid_photo' } } });
  });

  it('refuses a file of one byte over the limit, and names the limit', async () => {
    const response = await uploadPhoto(team.tech, evidenceId, Buffer.alloc(LIMITS.photoBytes + 1));

    expect(response).toMatchObject({
      status: 413,
      body: { error: { details: { limit: 10_485_760 } } },
    });
  });
});

describe('GET /media/:id', () => {
  it.each([
    ['full', { format: 'jpeg', width: 1600, height: 800 }],
    ['thumbnail', { format: 'jpeg', width: 320, height: 160 }],
  ])('serves the %s size of a large PNG as a JPEG', async (size, expectedMetadata) => {
    await uploadPhoto(team.tech, evidenceId, await createImage(2000, 1000).png().toBuffer());

    expect(await readServedMetadata({ size })).toMatchObject(expectedMetadata);
  });

  it.each(['full', 'thumbnail'])(
    'serves the %s size upright and without its GPS position',
    async (size) => {
      const portraitBytes = await createImage(200, 100)
        .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '41/1 52/1 5500/100' } })
        .withMetadata({ orientation: 6 })
        .jpeg()
        .toBuffer();
      expect(await sharp(portraitBytes).metadata()).toMatchObject({
        orientation: 6,
        exif: expect.any(Buffer),
      });

      await uploadPhoto(team.tech, evidenceId, portraitBytes);

      const { width, height, exif } = await readServedMetadata({ size });
      expect({ width, height, exif }).toEqual({ width: 100, height: 200, exif: undefined });
    },
  );

  it('responds with photo_not_uploaded before the upload', async () => {
    const response = await team.manager.request.get(`/media/${evidenceId}`);

    expect(response).toMatchObject({
      status: 404,
      body: { error: { code: 'photo_not_uploaded' } },
    });
  });

  it('responds with not_found when the media directory lacks the file', async () => {
    await uploadPhoto(team.tech, evidenceId);
    await rm(path.join(server.services.config.mediaDirectory, team.workspaceId), {
      recursive: true,
    });

    const response = await team.manager.request.get(`/media/${evidenceId}`);

    expect(response).toMatchObject({ status: 404, body: { error: { code: 'not_found' } } });
  });

  describe('access', () => {
    beforeEach(async () => {
      await uploadPhoto(team.tech, evidenceId).expect(200);
    });

    async function getStatus(client) {
      return (await client.request.get(`/media/${evidenceId}`)).status;
    }

    it("is granted to an RM of the turn's property", async () => {
      expect(await getStatus(team.regionalManager)).toBe(200);
    });

    it('is denied to a Tech of another property', async () => {
      await team.updateMember(team.otherTech, { propertyIds: [team.otherProperty.id] });

      expect(await getStatus(team.otherTech)).toBe(404);
    });

    it('is denied to a Vendor who is assigned to the turn', async () => {
      await team.assignVendor(turn);

      expect(await getStatus(team.vendorMember)).toBe(404);
    });

    it('is denied to the PM of another workspace', async () => {
      const otherTeam = await createSyncTeam(server);

      expect(await getStatus(otherTeam.manager)).toBe(404);
    });

    it('is denied without a token', async () => {
      const response = await fetch(`${server.url}/media/${evidenceId}`);

      expect(response.status).toBe(401);
    });
  });
});
