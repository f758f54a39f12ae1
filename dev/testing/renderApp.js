import { act, render, screen, waitFor } from '@testing-library/react-native';
import { AppRoot } from '../../src/AppRoot';
import { navigationRef } from '../../src/navigation/navigationRef';
import { createServices } from '../../src/services/createServices';
import { createSessionStorage } from '../../src/services/session/createSessionStorage';
import { createTestAdapters } from './createTestAdapters';

const TRANSITION_DELAY_MS = 60;

/** Waits until the tab navigator has ended its transition, which it does on a timer. */
export function waitForTransition() {
  return act(() => new Promise((resolve) => setTimeout(resolve, TRANSITION_DELAY_MS)));
}

/**
 * Renders the whole app against an in-memory server and waits for its first sync cycle.
 * @param {object} options
 * @param {object} options.server
 * @param {object} [options.member] Signs in as this member.
 * @param {[string, object?]} [options.route] The name and params of a route to open.
 * @param {object} [options.adapters] The `adapters` of an earlier render, to simulate a restart.
 */
export async function renderApp({ server, member, route, adapters = createTestAdapters(server) }) {
  if (member)
    await createSessionStorage(adapters.secureStore).saveSession(server.createSession(member));
  const services = createServices(adapters);
  const syncNow = () => act(async () => services.sessionManager.getSync()?.syncNow());

  render(<AppRoot services={services} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  await syncNow();
  if (route) await act(async () => navigationRef.navigate(...route));
  await waitForTransition();

  async function restartApp() {
    screen.unmount();
    await services.stop();
    return renderApp({ server, adapters });
  }

  return { adapters, services, syncNow, restartApp };
}

/** Renders the app as `member` on a tab of Turn Detail. */
export function renderTurnDetail({ server }, member, turn, tab = 'punch') {
  return renderApp({ server, member, route: ['TurnDetail', { turnId: turn.id, tab }] });
}

/** Ends a running Undo timeout, as leaving the app does, and syncs. `app` is the result of `renderApp`. */
export async function sendChanges({ services, syncNow }) {
  const sync = services.sessionManager.getSync();
  await act(async () => sync.setForeground(false));
  await act(async () => sync.setForeground(true));
  await syncNow();
}
