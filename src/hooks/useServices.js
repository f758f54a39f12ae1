import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

/** Returns the adapters of `createApp` and the objects that `createServices` builds from them. */
export function useServices() {
  return useContext(ServicesContext);
}

/** Returns the signed-in member's sync interface. See `startSyncScheduler`. */
export function useSync() {
  return useServices().sessionManager.getSync();
}
