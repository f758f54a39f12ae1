import { createTeam } from '../../../dev/testing/createTeam';
import {
  buildCommentAction,
  buildPhotoAction,
  isUpload,
  openSyncedPhone,
} from '../../../dev/testing/openTestPhone';

const SERVER_ERROR = { status: 500, data: { error: { code: 'internal_error' } } };

let team;
let turn;
let phone;

beforeEach(async () => {
  team = createTeam();
  turn = team.createTurn();
  phone = await openSyncedPhone(team.server, team.tech);
});

/** Submits a photo, lets the server acknowledge its mutation and returns the evidence id. */
async function queuePhoto() {
  const action = buildPhotoAction(turn);
  await phone.engine.submitActions([action]);
  await phone.engine.runSyncCycle();
  return action.args.evidence.id;
}

const countUploadRequests = () => phone.requests.filter(isUpload).length;
const listStatuses = () => phone.listUploads().map(({ status }) => status);

describe('a queued photo', () => {
  it('waits for the acknowledgement of its mutation', async () => {
    await phone.engine.submitActions([buildPhotoAction(turn)], { isUndoable: true });

    await phone.engine.uploadPhotos();

    expect(countUploadRequests()).toBe(0);
  });

  it('waits for later mutations', async () => {
    await queuePhoto();
    await phone.engine.submitActions([buildCommentAction(turn)]);

    await phone.engine.uploadPhotos();

    expect(countUploadRequests()).toBe(0);
  });

  it('uploads after a reset that removed its turn, and a restart', async () => {
    await queuePhoto();
    team.server.updateMember(team.tech, { propertyIds: [] });
    await phone.engine.runSyncCycle();
    await phone.restart();

    await phone.engine.uploadPhotos();

    expect(team.server.workspace.getTurnState(turn.id).evidence).toMatchObject([
      { uploadState: 'uploaded' },
    ]);
  });

  it.each([
    ['internal_error', SERVER_ERROR],
    ['unreachable', { status: 200, data: '<h1>Accept the terms</h1>' }],
    ['subscription_lapsed', { status: 402, data: { error: { code: 'subscription_lapsed' } } }],
  ])('stays queued after the error %s', async (errorCode, response) => {
    await queuePhoto();
    phone.interceptRequests(isUpload, () => response);

    await expect(phone.engine.uploadPhotos()).rejects.toMatchObject({ code: errorCode });

    expect(phone.listUploads()).toMatchObject([{ status: 'queued', errorCode }]);
  });

  it('is not blocked by an earlier photo that keeps failing', async () => {
    const failingId = await queuePhoto();
    await queuePhoto();
    phone.interceptRequests(
      ({ url }) => url.includes(failingId),
      () => SERVER_ERROR,
    );

    await Promise.allSettled([phone.engine.uploadPhotos(), phone.engine.uploadPhotos()]);

    expect(listStatuses()).toEqual(['queued', 'uploaded']);
  });
});

describe('a photo that is refused with 413', () => {
  let evidenceId;

  beforeEach(async () => {
    evidenceId = await queuePhoto();
    phone.interceptRequests(isUpload, () => ({ status: 413, data: '<h1>Too Large</h1>' }));
    await phone.engine.uploadPhotos();
    phone.restoreNetwork();
  });

  it('is not sent again by itself', async () => {
    await phone.restart();
    await phone.engine.uploadPhotos();

    expect(phone.listUploads()).toMatchObject([
      { status: 'rejected', errorCode: 'payload_too_large' },
    ]);
  });

  it('can be retried', async () => {
    await phone.engine.retryPhotos([evidenceId]);
    await phone.engine.uploadPhotos();

    expect(listStatuses()).toEqual(['uploaded']);
  });

  it('can be discarded with its file', async () => {
    await phone.engine.discardPhotos([evidenceId]);

    expect(phone.listUploads()).toEqual([]);
    expect(phone.photoFiles.listFileNames()).toEqual([]);
  });
});

describe('an uploaded photo', () => {
  beforeEach(async () => {
    await queuePhoto();
    await phone.engine.uploadPhotos();
  });

  async function syncAndRestart() {
    await phone.engine.runSyncCycle();
    await phone.engine.uploadPhotos();
    await phone.restart();
  }

  it('stays on the phone while its turn is active, and is sent once', async () => {
    await syncAndRestart();

    expect(phone.photoFiles.listFileNames()).toHaveLength(1);
    expect(countUploadRequests()).toBe(1);
  });

  it('is deleted at the first start after its turn closed', async () => {
    team.server.applyMutation(team.manager, 'cancelTurn', { turnId: turn.id });

    await syncAndRestart();

    expect(phone.photoFiles.listFileNames()).toEqual([]);
  });

  it('is sent again when a pull shows that the server lost it', async () => {
    const { workspace } = team.server;
    const [evidence] = workspace.getTurnState(turn.id).evidence;
    workspace.writeChanges({ evidence: [{ ...evidence, uploadState: 'local' }] }, turn.id);

    await syncAndRestart();

    expect(countUploadRequests()).toBe(2);
  });
});
