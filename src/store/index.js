import { configureStore } from '@reduxjs/toolkit';
import { clockReducer } from './slices/clockSlice';
import { preferencesReducer } from './slices/preferencesSlice';
import { replicaReducer } from './slices/replicaSlice';
import { sessionReducer } from './slices/sessionSlice';
import { syncReducer } from './slices/syncSlice';
import { toastReducer } from './slices/toastSlice';

export function createStore() {
  return configureStore({
    reducer: {
      clock: clockReducer,
      preferences: preferencesReducer,
      replica: replicaReducer,
      session: sessionReducer,
      sync: syncReducer,
      toast: toastReducer,
    },
    // Both checks would traverse every synced row on each action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }),
  });
}

/** Calls `listener(value, previousValue)` when the selected value changes. Returns the unsubscribe function. */
export function subscribeToSelector(store, selector, listener) {
  let value = selector(store.getState());
  return store.subscribe(() => {
    const previousValue = value;
    value = selector(store.getState());
    if (value !== previousValue) listener(value, previousValue);
  });
}
