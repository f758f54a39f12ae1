import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createStore, subscribeToSelector } from '../store';
import { clockTicked } from '../store/slices/clockSlice';
import { preferencesChanged, selectPreferences } from '../store/slices/preferencesSlice';
import { inviteTokenChanged } from '../store/slices/sessionSlice';
import { createHttpClient } from './api/createHttpClient';
import { createId } from './createId';
import { loadPreferences, savePreferences } from './preferenceStorage';
import { createSessionManager } from './session/createSessionManager';
import { watchInviteLinks } from './session/inviteLinks';
import { createTeamService } from './team/createTeamService';

const CLOCK_INTERVAL_MS = 60_000;

const clock = { getNow: () => new Date().toISOString() };

function watchDevice({ store, sessionManager }) {
  const updateClock = () => store.dispatch(clockTicked(clock.getNow()));
  // The store outlives a restart, which Android does when it recreates the activity.
  updateClock();
  const clockInterval = setInterval(updateClock, CLOCK_INTERVAL_MS);

  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    // iOS reports `inactive` while a system prompt or Control Center covers the running app.
    if (appState === 'inactive') return;
    updateClock();
    sessionManager.getSync()?.setForeground(appState === 'active');
  });

  // Turns off NetInfo's probe of a third party's address: the sync cycle measures reachability.
  // `configure` removes every listener, so it comes first.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribeFromNetwork = NetInfo.addEventListener(({ isConnected }) => {
    sessionManager.getSync()?.setConnected(isConnected !== false);
  });

  return function stopWatching() {
    clearInterval(clockInterval);
    appStateSubscription.remove();
    unsubscribeFromNetwork();
  };
}

/** Builds the app's long-lived objects from the adapters of `createApp`. Screens get them from `useServices`. */
export function createServices(adapters) {
  const { secureStore, databaseDriver, photoFiles } = adapters;
  const store = createStore();
  const sendPublicRequest = createHttpClient(adapters);
  const sessionManager = createSessionManager({
    store,
    sendPublicRequest,
    secureStore,
    databaseDriver,
    photoFiles,
    clock,
    createId,
  });
  const pushGateway = adapters.createPushGateway({
    store,
    sendRequest: sessionManager.sendRequest,
  });
  const billing = adapters.createBilling({ store, sessionManager });
  const teamService = createTeamService({ store, sessionManager });
  let cleanupFunctions = [];

  async function startServices() {
    store.dispatch(preferencesChanged(await loadPreferences()));
    cleanupFunctions = [
      subscribeToSelector(store, selectPreferences, savePreferences),
      watchDevice({ store, sessionManager }),
      watchInviteLinks((token) => store.dispatch(inviteTokenChanged(token))),
    ];
    await sessionManager.restoreSession();
  }

  function stopServices() {
    for (const cleanUp of cleanupFunctions.splice(0)) cleanUp();
    return sessionManager.close();
  }

  return {
    ...adapters,
    store,
    clock,
    sendPublicRequest,
    sessionManager,
    pushGateway,
    billing,
    teamService,
    start: startServices,
    stop: stopServices,
  };
}
