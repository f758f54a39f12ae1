import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, AppState } from 'react-native';
import { createInspectionScenario } from '../../../dev/testing/createInspectionScenario';
import { renderApp } from '../../../dev/testing/renderApp';
import { pressButton, selectOption, selectTab } from '../../../dev/testing/userActions';
import { ResultSelector } from '../../components/inspections/ResultSelector';

// Every render of a checklist row renders its selector, so the spy counts row renders.
jest.mock('../../components/inspections/ResultSelector', () => ({
  ResultSelector: jest.fn(
    jest.requireActual('../../components/inspections/ResultSelector').ResultSelector,
  ),
}));

const OVEN = { area: 'Kitchen', label: 'Oven' };
const SINK = { area: 'Kitchen', label: 'Sink' };
const FAILED_OVEN = { ...OVEN, result: 'fail' };

async function renderDraft(items, { memberName = 'tech' } = {}) {
  const scenario = createInspectionScenario();
  const params = scenario.recordInspection(items, { isDraft: true });
  const app = await renderApp({
    server: scenario.server,
    member: scenario[memberName],
    route: ['Inspection', params],
  });

  async function getServerResults() {
    await app.syncNow();
    return scenario.getTurnState().inspectionResults;
  }

  return { ...scenario, ...app, params, getServerResults };
}

/** Changes the text without the blur that `userEvent` ends with. */
function typeNote(text) {
  fireEvent.changeText(screen.getByLabelText('Note: Oven'), text);
}

describe('results', () => {
  it('resumes a result that was tapped offline before a restart', async () => {
    const { server, restartApp } = await renderDraft([OVEN]);
    server.setOnline(false);
    await selectOption('N/A: Oven');
    await screen.findByText('Offline – 1 change pending');

    await restartApp();
    await selectTab('Inspections');
    await pressButton('Continue inspection');

    expect(await screen.findByRole('radio', { name: 'N/A: Oven' })).toBeChecked();
  });

  it('re-renders only the tapped row, also when the server confirms it', async () => {
    const { syncNow } = await renderDraft([OVEN, { ...SINK, photoCount: 1 }]);
    ResultSelector.mockClear();

    await selectOption('Pass: Oven');
    await syncNow();

    expect(ResultSelector.mock.calls.map(([{ item }]) => item.label)).toEqual(['Oven']);
  });

  it('passes only the open items of one area that need no photo', async () => {
    const { getServerResults } = await renderDraft([
      FAILED_OVEN,
      SINK,
      { area: 'Kitchen', label: 'Fridge', photoRequired: true },
      { area: 'Bathroom', label: 'Tub' },
    ]);

    await pressButton('Pass the rest of Kitchen');

    expect((await getServerResults()).map(({ result }) => result)).toEqual([
      'fail',
      'pass',
      'unset',
      'unset',
    ]);
  });

  it('steps through the open items and wraps around', async () => {
    await renderDraft([OVEN, { label: 'Fridge', result: 'pass' }, SINK]);
    AccessibilityInfo.announceForAccessibility.mockClear();

    for (let tapCount = 0; tapCount < 3; tapCount += 1)
      await pressButton('Next open item · 2 left');

    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
      ['Oven'],
      ['Sink'],
      ['Oven'],
    ]);
  });
});

describe('photos', () => {
  it('offers Finish once a photo-required item has its photo', async () => {
    await renderDraft([{ ...OVEN, result: 'pass', photoRequired: true }]);
    expect(screen.queryByRole('button', { name: 'Finish inspection' })).toBeNull();

    await pressButton('Take photo: Oven');

    expect(await screen.findByRole('button', { name: 'Finish inspection' })).toBeOnTheScreen();
  });

  it('adds several library photos to a passed item', async () => {
    const { adapters } = await renderDraft([{ ...OVEN, result: 'pass' }]);
    adapters.photoPicker.choosePhotos.mockResolvedValue({
      isDenied: false,
      photoUris: ['file:///a.jpg', 'file:///b.jpg'],
    });

    await pressButton('Add a photo or note: Oven');
    await pressButton('Choose from library: Oven');

    await waitFor(() =>
      expect(screen.getAllByRole('button', { name: 'Open photo' })).toHaveLength(2),
    );
  });

  it('removes the chosen photo', async () => {
    const { syncNow, getTurnState } = await renderDraft([{ ...OVEN, photoCount: 2 }]);

    await pressButton('Remove a photo: Oven');
    await selectOption('Photo 1');
    await pressButton('Remove photo');
    await syncNow();

    expect(getTurnState().evidence.map(({ deleted }) => deleted)).toEqual([true, false]);
  });

  it('links to Settings when the camera permission is denied', async () => {
    const { adapters } = await renderDraft([FAILED_OVEN]);
    adapters.photoPicker.takePhoto.mockResolvedValue({ isDenied: true, photoUris: [] });

    await pressButton('Take photo: Oven');

    expect(await screen.findByText('Allow access in Settings')).toBeOnTheScreen();
  });
});

describe('notes', () => {
  it('saves a typed note as one change', async () => {
    const { server } = await renderDraft([FAILED_OVEN]);
    server.setOnline(false);

    ['G', 'Gr', 'Grease'].forEach(typeNote);

    expect(await screen.findByText('Offline – 1 change pending')).toBeOnTheScreen();
  });

  it('keeps a trailing space in the field after a save', async () => {
    const { getTurnState } = await renderDraft([FAILED_OVEN]);

    typeNote('Grease ');
    await waitFor(() => expect(getTurnState().inspectionResults[0].note).toBe('Grease'));

    expect(screen.getByLabelText('Note: Oven')).toHaveProp('value', 'Grease ');
  });

  it('saves at once when the app leaves the foreground', async () => {
    AppState.addEventListener.mockClear();
    const { getServerResults } = await renderDraft([FAILED_OVEN]);

    typeNote('Grease');
    await act(async () => {
      for (const [, listener] of AppState.addEventListener.mock.calls) listener('inactive');
    });

    expect(await getServerResults()).toMatchObject([{ note: 'Grease' }]);
  });

  it.each(['Back', 'Finish inspection'])('saves at once on %s', async (buttonName) => {
    const { getServerResults } = await renderDraft([FAILED_OVEN]);

    typeNote('Grease');
    await pressButton(buttonName);

    expect(await getServerResults()).toMatchObject([{ note: 'Grease' }]);
  });

  it('does not finish while a note is too long to save', async () => {
    const { syncNow, getTurnState } = await renderDraft([FAILED_OVEN]);

    typeNote('x'.repeat(2001));
    expect(screen.getByText('Use 2000 characters or fewer.')).toBeOnTheScreen();
    await pressButton('Finish inspection');
    await syncNow();

    expect(getTurnState().inspections).toMatchObject([{ state: 'draft' }]);
  });
});

describe('closing a draft', () => {
  it('opens the report on Finish', async () => {
    await renderDraft([FAILED_OVEN]);

    await pressButton('Finish inspection');

    expect(await screen.findByText('1 item failed')).toBeOnTheScreen();
  });

  it('discards after a confirmation', async () => {
    const { syncNow, getTurnState } = await renderDraft([OVEN]);

    await pressButton('More options');
    await pressButton('Discard draft');
    await pressButton('Discard');
    await screen.findByRole('tab', { name: 'Board' });
    await syncNow();

    expect(getTurnState().inspections).toMatchObject([{ deleted: true }]);
  });

  it('opens the report when someone else finishes', async () => {
    const { server, serviceManager, params, syncNow } = await renderDraft([FAILED_OVEN]);

    server.applyMutation(serviceManager, 'finishInspection', params);
    await syncNow();

    expect(await screen.findByText('Marcus Bell finished this inspection')).toBeOnTheScreen();
    expect(screen.getByText('1 item failed')).toBeOnTheScreen();
  });

  it('says so when someone else discards', async () => {
    const { server, serviceManager, params, syncNow } = await renderDraft([OVEN]);

    server.applyMutation(serviceManager, 'discardInspection', params);
    await syncNow();

    expect(await screen.findByText('This draft was discarded')).toBeOnTheScreen();
  });
});

describe('read-only', () => {
  function expectReadOnlyChecklist() {
    expect(screen.getByText('Not checked')).toBeOnTheScreen();
    expect(screen.queryAllByRole('radio')).toEqual([]);
    expect(
      screen.queryAllByRole('button', { name: /Pass the rest|More options|Next open/ }),
    ).toEqual([]);
  }

  it('shows a regional manager no controls', async () => {
    await renderDraft([OVEN], { memberName: 'regionalManager' });

    expectReadOnlyChecklist();
  });

  it('marks a passed item that still lacks its photo', async () => {
    const item = { ...OVEN, result: 'pass', photoRequired: true };

    await renderDraft([item], { memberName: 'regionalManager' });

    expect(screen.getByText('Photo required')).toBeOnTheScreen();
  });

  it('removes the controls when the turn is cancelled', async () => {
    const { server, manager, turn, syncNow } = await renderDraft([OVEN]);

    server.applyMutation(manager, 'cancelTurn', { turnId: turn.id });
    await syncNow();

    expectReadOnlyChecklist();
  });

  it('removes the controls when the subscription lapses', async () => {
    const { server, syncNow } = await renderDraft([OVEN]);

    server.updateWorkspace({ subscriptionState: 'lapsed' });
    await syncNow();

    expectReadOnlyChecklist();
  });
});
