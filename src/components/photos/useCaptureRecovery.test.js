import { buildChecklistItem } from '@keyturn/domain/test/support/argumentBuilders';
import { screen, waitFor } from '@testing-library/react-native';
import { createTeam } from '../../../dev/testing/createTeam';
import { renderApp, renderTurnDetail, sendChanges } from '../../../dev/testing/renderApp';
import { fillField, pressButton, pressCheckbox } from '../../../dev/testing/userActions';
import { navigationRef } from '../../navigation/navigationRef';
import { saveCaptureTarget } from '../../services/photos/captureTargetStorage';

const RECOVERED_PHOTO = { isDenied: false, photoUris: ['file:///cache/recovered.jpg'] };

let team;
let turn;

beforeEach(() => {
  team = createTeam();
  turn = team.createTurn();
});

/** Types a note in the Evidence sheet and opens a camera that never returns. */
async function openCamera() {
  const app = await renderTurnDetail(team, team.tech, turn);
  const { photoPicker } = app.adapters;
  photoPicker.takePhoto.mockReturnValue(new Promise(() => {}));
  await pressCheckbox(/Check under sink/);
  await fillField('Note', 'Trap replaced');
  await pressButton('Take photo');
  await waitFor(() => expect(photoPicker.takePhoto).toHaveBeenCalled());
  return { ...app, photoPicker };
}

describe('when the OS kills the app while the camera is open', () => {
  it('resumes the same punch item with the photo and the typed note', async () => {
    const { photoPicker, restartApp } = await openCamera();
    photoPicker.recoverPhotos.mockResolvedValue(RECOVERED_PHOTO);

    const app = await restartApp();
    await pressButton('Mark done');
    await screen.findByRole('checkbox', { checked: true });
    await sendChanges(app);

    expect(team.server.workspace.getTurnState(turn.id).evidence).toMatchObject([
      { itemId: turn.punchItems[1].id, type: 'photo', note: 'Trap replaced' },
    ]);
  });

  it('resumes the same punch item when no photo was taken', async () => {
    const { restartApp } = await openCamera();

    await restartApp();

    expect(
      await screen.findByRole('heading', { name: 'Check under sink for leaks' }),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Remove photo 1' })).toBeNull();
  });

  it('says so when the photo cannot be read', async () => {
    const { photoPicker, restartApp } = await openCamera();
    photoPicker.recoverPhotos.mockRejectedValue(new Error('File is truncated'));

    await restartApp();

    expect(await screen.findByText(/couldn't get your last photo back/)).toBeOnTheScreen();
  });

  it('asks before closing discards the recovered photo', async () => {
    const { photoPicker, restartApp } = await openCamera();
    photoPicker.recoverPhotos.mockResolvedValue(RECOVERED_PHOTO);
    await restartApp();

    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('resumes only once', async () => {
    const { restartApp } = await openCamera();
    const resumedApp = await restartApp();

    await resumedApp.restartApp();

    expect(navigationRef.getCurrentRoute().name).toBe('Board');
  });

  it('does not resume for another member', async () => {
    const { adapters, restartApp } = await renderApp({ server: team.server, member: team.manager });
    await saveCaptureTarget(team.tech.id, { turnId: turn.id, itemId: turn.punchItems[1].id });

    await restartApp();

    expect(navigationRef.getCurrentRoute().name).toBe('Board');
    expect(adapters.photoPicker.recoverPhotos).not.toHaveBeenCalled();
  });

  it('adds the photo to the same inspection result and opens its inspection', async () => {
    const result = buildChecklistItem();
    team.server.applyMutation(team.tech, 'startInspection', {
      id: 'inspection-1',
      turnId: turn.id,
      results: [result],
    });
    const { adapters, restartApp } = await renderApp({ server: team.server, member: team.tech });
    await saveCaptureTarget(team.tech.id, { turnId: turn.id, itemId: result.id });
    adapters.photoPicker.recoverPhotos.mockResolvedValue(RECOVERED_PHOTO);

    await sendChanges(await restartApp());

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'Inspection',
      params: { inspectionId: 'inspection-1' },
    });
    expect(team.server.workspace.getTurnState(turn.id).evidence).toMatchObject([
      { itemId: result.id, type: 'photo' },
    ]);
  });
});

it('does not resume a capture that ended normally', async () => {
  const { restartApp } = await renderTurnDetail(team, team.tech, turn);
  await pressCheckbox(/Check under sink/);
  await pressButton('Take photo');
  await screen.findByRole('button', { name: 'Remove photo 1' });

  await restartApp();

  expect(navigationRef.getCurrentRoute().name).toBe('Board');
});
