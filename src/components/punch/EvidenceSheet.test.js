import { buildCompletionArgs } from '@keyturn/domain/test/support/argumentBuilders';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createTeam } from '../../../dev/testing/createTeam';
import { renderTurnDetail, sendChanges } from '../../../dev/testing/renderApp';
import {
  completeWithPhoto,
  fillField,
  pressButton,
  pressCheckbox,
  pressControl,
  selectReason,
} from '../../../dev/testing/userActions';

const TWO_PHOTOS = { isDenied: false, photoUris: ['file:///cache/1.jpg', 'file:///cache/2.jpg'] };
const DENIED = { isDenied: true, photoUris: [] };

let team;
let turn;

beforeEach(() => {
  team = createTeam();
  turn = team.createTurn();
});

async function openEvidenceSheet() {
  const app = await renderTurnDetail(team, team.tech, turn);
  await pressCheckbox(/Check under sink/);
  await screen.findByText('Proof required');
  return { ...app, photoPicker: app.adapters.photoPicker };
}

/** Submits the sheet, syncs, and returns the server's rows of the turn. */
async function markDone(app) {
  await pressButton('Mark done');
  await screen.findByRole('checkbox', { checked: true });
  await sendChanges(app);
  return team.server.workspace.getTurnState(turn.id);
}

describe('without proof', () => {
  it('leaves the item open when the sheet is closed', async () => {
    await openEvidenceSheet();

    await pressButton('Close');

    expect(await screen.findByRole('checkbox', { name: /Check under sink/ })).not.toBeChecked();
  });

  it('asks for a photo or a reason', async () => {
    await openEvidenceSheet();

    await pressButton('Mark done');

    expect(await screen.findByText('Add a photo or choose a reason.')).toBeOnTheScreen();
  });
});

describe('a preset reason', () => {
  it('is saved with the note', async () => {
    const app = await openEvidenceSheet();
    await selectReason('notAccessible');
    await fillField('Note', 'Cabinet is screwed shut');

    const { evidence } = await markDone(app);

    expect(evidence).toMatchObject([
      { type: 'reason', reasonCode: 'notAccessible', note: 'Cabinet is screwed shut' },
    ]);
  });

  it('refuses "Other" with a note of 4 characters', async () => {
    await openEvidenceSheet();
    await selectReason('other');
    await fillField('Note', ' gone ');

    await pressButton('Mark done');

    expect(await screen.findByText('Explain in at least 5 characters.')).toBeOnTheScreen();
  });

  it('accepts "Other" with a note of 5 characters', async () => {
    const app = await openEvidenceSheet();
    await selectReason('other');
    await fillField('Note', 'Stuck');

    const { evidence } = await markDone(app);

    expect(evidence).toMatchObject([{ reasonCode: 'other', note: 'Stuck' }]);
  });
});

describe('photos', () => {
  it('completes the item with the first photo and adds the others in the same push', async () => {
    const app = await openEvidenceSheet();
    app.photoPicker.choosePhotos.mockResolvedValue(TWO_PHOTOS);
    await pressButton('Choose from library');

    await markDone(app);

    const pushes = team.server.requests.filter(({ route }) => route === 'POST /sync');
    expect(pushes.map(({ body }) => body.mutations.map(({ type }) => type))).toEqual([
      ['completePunchItem', 'addEvidence'],
    ]);
  });

  it('does not save a removed preview', async () => {
    const app = await openEvidenceSheet();
    const { photoFiles } = app.adapters;
    app.photoPicker.choosePhotos.mockResolvedValue(TWO_PHOTOS);
    await pressButton('Choose from library');

    await pressButton('Remove photo 1');
    await markDone(app);

    const savedUris = await Promise.all(photoFiles.listFileNames().map(photoFiles.getPhotoUri));
    expect(savedUris).toEqual(['file:///cache/2.jpg']);
  });

  it('asks before closing discards a photo', async () => {
    await openEvidenceSheet();
    await pressButton('Take photo');

    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('deletes the stored photo on Undo', async () => {
    const { adapters } = await renderTurnDetail(team, team.tech, turn);
    await completeWithPhoto();

    await pressButton('Undo');

    await screen.findByRole('checkbox', { name: /Check under sink/, checked: false });
    expect(adapters.photoFiles.listFileNames()).toEqual([]);
  });

  it('adds a photo to a done item', async () => {
    team.server.applyMutation(team.tech, 'completePunchItem', buildCompletionArgs(turn, 0));
    const app = await renderTurnDetail(team, team.tech, turn);

    await pressCheckbox(/Run the disposal/);
    await pressButton('Add photos');
    await pressButton('Take photo');
    await pressButton('Save');
    await screen.findByText('Photo added');
    await sendChanges(app);

    expect(team.server.workspace.getTurnState(turn.id).evidence).toMatchObject([
      { itemId: turn.punchItems[0].id, type: 'photo' },
    ]);
  });
});

describe('a denied permission', () => {
  it('links to the system settings', async () => {
    const { photoPicker } = await openEvidenceSheet();
    photoPicker.takePhoto.mockResolvedValue(DENIED);
    await pressButton('Take photo');

    await pressControl('link', /^Allow access in Settings/);

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  it('leaves the preset reason available', async () => {
    const app = await openEvidenceSheet();
    app.photoPicker.takePhoto.mockResolvedValue(DENIED);
    await pressButton('Take photo');

    await selectReason('doneBeforeTurn');
    const { evidence } = await markDone(app);

    expect(evidence).toMatchObject([{ reasonCode: 'doneBeforeTurn' }]);
  });
});

describe('a failure', () => {
  it('of the camera is shown, and keeps the earlier photo and the note', async () => {
    const { photoPicker } = await openEvidenceSheet();
    photoPicker.takePhoto.mockRejectedValue(new Error('Camera is unavailable'));
    await pressButton('Choose from library');
    await fillField('Note', 'Trap replaced');

    await pressButton('Take photo');

    expect(await screen.findByText(/^The camera didn't work/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Remove photo 1' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Trap replaced');
  });

  it('to store the photo is shown, and a second attempt succeeds', async () => {
    const app = await openEvidenceSheet();
    jest
      .spyOn(app.adapters.photoFiles, 'savePhoto')
      .mockRejectedValueOnce(new Error('Disk is full'));
    await pressButton('Take photo');
    await pressButton('Mark done');
    await screen.findByText("That didn't work. Please try again.");

    const { evidence } = await markDone(app);

    expect(evidence).toMatchObject([{ type: 'photo' }]);
  });
});

it('says that only the proof was saved when the turn is cancelled while the sheet is open', async () => {
  const { syncNow } = await openEvidenceSheet();
  await selectReason('notAccessible');
  team.server.applyMutation(team.manager, 'cancelTurn', { turnId: turn.id });
  await syncNow();

  await pressButton('Mark done');

  expect(await screen.findByText(/^Proof saved.*wasn't checked off/)).toBeOnTheScreen();
});
