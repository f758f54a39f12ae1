import { subscribeToSelector } from '../store';

const selectConfirmedState = (state) => state.replica.confirmedState;

/**
 * Returns the phone's `PushGateway`. No push service is used: a notification is received when a
 * pull brings its row, and the server's `notify` reaches a closed app by e-mail.
 */
export function createPushGateway({ store, sendRequest }) {
  return {
    register: (token) => sendRequest({ method: 'post', url: '/push-tokens', data: { token } }),

    /** Calls `handler` with each new Notification row. Returns the unsubscribe function. */
    onReceive: (handler) =>
      subscribeToSelector(store, selectConfirmedState, ({ workspaceState }, previousState) => {
        const previousRows = previousState.workspaceState.notifications;
        if (previousState.cursor === null || workspaceState.notifications === previousRows) return;
        const knownIds = new Set(previousRows.map(({ id }) => id));
        for (const notification of workspaceState.notifications) {
          if (!knownIds.has(notification.id) && !notification.readAt) handler(notification);
        }
      }),
  };
}
