import {
  buildCompletionArgs,
  buildPhotoEvidence,
} from '@keyturn/domain/test/support/argumentBuilders';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createErrorResponse } from '../../../dev/memoryServer/createMemoryServer';
import { createTeam } from '../../../dev/testing/createTeam';
import { renderApp, renderTurnDetail, sendChanges } from '../../../dev/testing/renderApp';
import { completeWithPhoto, pressButton, pressCheckbox } from '../../../dev/testing/userActions';
import { selectSession, sessionStarted } from '../../store/slices/sessionSlice';

const UPLOAD_ROUTE = 'POST /evidence/:id/photo';

let team;
let turn;

beforeEach(() => {
  team = createTeam();
  turn = team.createTurn();
});

/** Adds photo evidence whose bytes are still on the tech's phone. */
function addPhoto(id, note) {
  const evidence = buildPhotoEvidence({ id, note });
  team.server.applyMutation(
    team.tech,
    'completePunchItem',
    buildCompletionArgs(turn, 1, { evidence }),
  );
}

function markPhotosUploaded() {
  const { workspace } = team.server;
  const evidence = workspace
    .getTurnState(turn.id)
    .evidence.map((row) => ({ ...row, uploadState: 'uploaded' }));
  workspace.writeChanges({ evidence }, turn.id);
}

function renderViewer(evidenceIds) {
  const route = ['PhotoViewer', { turnId: turn.id, evidenceIds, initialIndex: 0 }];
  return renderApp({ server: team.server, member: team.manager, route });
}

function renderUploadedPhoto() {
  addPhoto('photo-1');
  markPhotosUploaded();
  return renderViewer(['photo-1']);
}

async function findPhotoSource() {
  const image = await screen.findByLabelText('Full-size photo');
  return image.props.source[0];
}

async function failDownload() {
  fireEvent(await screen.findByLabelText('Full-size photo'), 'error', {
    nativeEvent: { error: 'Request failed' },
  });
  await screen.findByText("Can't load this photo");
}

function replaceAccessToken({ store }, accessToken) {
  return act(async () =>
    store.dispatch(sessionStarted({ ...selectSession(store.getState()), accessToken })),
  );
}

describe('the viewer', () => {
  it('names the item, who took the photo and when', async () => {
    await renderUploadedPhoto();

    expect(screen.getByRole('heading', { name: 'Check under sink for leaks' })).toBeOnTheScreen();
    expect(screen.getByText(/^Luis Ortega · \d+:\d\d [AP]M$/)).toBeOnTheScreen();
  });

  it('pages to the next photo', async () => {
    addPhoto('photo-1', 'Before');
    addPhoto('photo-2', 'After');
    await renderViewer(['photo-1', 'photo-2']);

    await pressButton('Next photo');

    expect(await screen.findByText('Photo 2 of 2')).toBeOnTheScreen();
    expect(screen.getByText('After')).toBeOnTheScreen();
  });

  it('says so when the photo no longer exists', async () => {
    await renderViewer(['missing-photo']);

    expect(screen.getByText('This is no longer available')).toBeOnTheScreen();
  });

  it('is not covered by the item sheet that opens it', async () => {
    addPhoto('photo-1');
    await renderTurnDetail(team, team.manager, turn);
    await pressCheckbox(/Check under sink/);
    await screen.findByRole('button', { name: 'Add photos' });

    await pressButton(/^Open photo/);

    expect(await screen.findByText('Photo 1 of 1')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add photos' })).toBeNull();
  });
});

describe('a second device that opens evidence before its photo arrives', () => {
  it('reads "Upload pending", then shows the photo unprompted', async () => {
    addPhoto('photo-1');
    await renderViewer(['photo-1']);
    expect(screen.getByText('Upload pending')).toBeOnTheScreen();

    markPhotosUploaded();

    expect((await findPhotoSource()).uri).toBe('https://api.keyturn.test/media/photo-1?size=full');
    expect(screen.queryByText('Upload pending')).toBeNull();
  });
});

describe('a download', () => {
  it('is not repeated after a token refresh', async () => {
    const { services } = await renderUploadedPhoto();

    await replaceAccessToken(services, 'new-token');

    expect((await findPhotoSource()).headers).toEqual({
      Authorization: `Bearer ${team.manager.id}`,
    });
  });

  it('that failed is retried with the new token and the same cache key', async () => {
    const { services } = await renderUploadedPhoto();
    const { cacheKey } = await findPhotoSource();
    await failDownload();

    await replaceAccessToken(services, 'new-token');

    expect(cacheKey).toBe(`${team.manager.id}.photo-1.full`);
    expect(await findPhotoSource()).toMatchObject({
      cacheKey,
      headers: { Authorization: 'Bearer new-token' },
    });
  });

  it('that failed offline is retried after reconnecting', async () => {
    addPhoto('photo-1');
    markPhotosUploaded();
    const { syncNow } = await renderTurnDetail(team, team.manager, turn);
    team.server.setOnline(false);
    await syncNow();
    await pressButton('Open photo');
    await failDownload();

    team.server.setOnline(true);
    await syncNow();

    expect(await screen.findByLabelText('Full-size photo')).toBeOnTheScreen();
  });
});

describe('on the phone that took the photo', () => {
  async function sendPhoto() {
    const app = await renderTurnDetail(team, team.tech, turn);
    await completeWithPhoto();
    await sendChanges(app);
    return app;
  }

  it('shows the local file after the upload too', async () => {
    await sendPhoto();

    await pressButton('Open photo');

    expect((await findPhotoSource()).uri).toBe('file:///cache/camera.jpg');
  });

  it('reads "Upload pending" until it reconnects', async () => {
    const app = await renderTurnDetail(team, team.tech, turn);
    team.server.setOnline(false);
    await completeWithPhoto();
    await sendChanges(app);
    expect(screen.getByText('Upload pending')).toBeOnTheScreen();

    team.server.setOnline(true);
    await app.syncNow();

    await waitFor(() => expect(screen.queryByText(/^Upload/)).toBeNull());
  });

  it('shows a running upload', async () => {
    let finishUpload;
    const response = new Promise((resolve) => {
      finishUpload = resolve;
    });
    team.server.handleRoute(UPLOAD_ROUTE, () => response);

    await sendPhoto();

    expect(await screen.findByText('Uploading…')).toBeOnTheScreen();
    await act(async () => finishUpload({ uploadState: 'uploaded' }));
  });

  it.each([
    [500, 'internal_error', 'Upload failed, retrying'],
    [413, 'payload_too_large', 'Photo is too large to upload'],
    [422, 'invalid_photo', "Photo couldn't be uploaded"],
  ])('explains an upload that fails with status %i', async (status, code, expectedMessage) => {
    team.server.handleRoute(UPLOAD_ROUTE, () => {
      throw createErrorResponse(status, code);
    });

    await sendPhoto();

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });
});
