import NetInfo from '@react-native-community/netinfo';
import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createTeam } from '../dev/testing/createTeam';
import { renderApp, waitForTransition } from '../dev/testing/renderApp';
import { pressButton } from '../dev/testing/userActions';
import { createId } from './services/createId';
import { clockTicked } from './store/slices/clockSlice';
import { selectPendingCount } from './store/slices/outboxSelectors';
import { preferencesChanged } from './store/slices/preferencesSlice';
import { selectTodayByPropertyId } from './store/slices/workspaceSelectors';

async function renderBoard() {
  const team = createTeam();
  const turn = team.createTurn();
  const app = await renderApp({ server: team.server, member: team.tech });
  const { store, sessionManager } = app.services;

  function addComment() {
    const action = { type: 'addComment', args: { id: createId(), turnId: turn.id, text: 'Keys' } };
    return act(() => sessionManager.getSync().submitActions([action]));
  }

  return { ...team, ...app, store, sync: sessionManager.getSync(), addComment };
}

function changeAppState(appState) {
  return act(async () => {
    for (const [, listener] of AppState.addEventListener.mock.calls) listener(appState);
  });
}

beforeEach(() => AppState.addEventListener.mockClear());

describe('after a render error', () => {
  let consoleError;
  beforeEach(() => {
    consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  });
  afterEach(() => consoleError.mockRestore());

  it('restarts with the unsent changes in the outbox', async () => {
    const { server, store, addComment } = await renderBoard();
    server.setOnline(false);
    await addComment();
    await act(async () => store.dispatch(clockTicked('invalid instant')));

    await pressButton('Restart');

    await screen.findByRole('tab', { name: 'Board' });
    await waitForTransition();
    expect(selectPendingCount(store.getState())).toBe(1);
  });
});

it('advances the date when the app returns to the foreground after midnight', async () => {
  const { services, store, property } = await renderBoard();
  jest.spyOn(services.clock, 'getNow').mockReturnValueOnce('2040-03-02T06:01:00.000Z');

  await changeAppState('active');

  expect(selectTodayByPropertyId(store.getState())[property.id]).toBe('2040-03-02');
});

it.each([
  ['background', [[false]]],
  ['inactive', []],
])(
  'passes the app state %s to sync as the foreground calls %j',
  async (appState, expectedCalls) => {
    const { sync } = await renderBoard();
    const setForeground = jest.spyOn(sync, 'setForeground');

    await changeAppState(appState);

    expect(setForeground.mock.calls).toEqual(expectedCalls);
  },
);

it('sends the outbox when the connection returns', async () => {
  const { server, store, addComment, syncNow } = await renderBoard();
  server.setOnline(false);
  await changeAppState('background');
  await addComment();
  await syncNow();

  server.setOnline(true);
  await act(async () => NetInfo.addEventListener.mock.lastCall[0]({ isConnected: true }));

  await waitFor(() => expect(selectPendingCount(store.getState())).toBe(0));
});

it("applies the selected theme to the system's dialogs", async () => {
  const { adapters, store } = await renderBoard();

  await act(async () => store.dispatch(preferencesChanged({ theme: 'dark' })));

  expect(adapters.setSystemTheme).toHaveBeenLastCalledWith('dark');
});
