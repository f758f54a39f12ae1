import { createPushGateway } from '../src/adapters/createPushGateway';

/** A `PushGateway` that records its calls in memory. `notify` and synced notifications both fire `onReceive`. */
export function createFakePushGateway(dependencies) {
  const syncGateway = createPushGateway(dependencies);
  const handlers = new Set();
  const tokens = [];
  const notifications = [];

  return {
    tokens,
    notifications,

    async register(token) {
      tokens.push(token);
    },

    async notify(memberId, payload) {
      notifications.push({ memberId, payload });
      for (const handler of handlers) handler(payload);
    },

    onReceive(handler) {
      handlers.add(handler);
      const unsubscribeFromSync = syncGateway.onReceive(handler);
      return () => {
        handlers.delete(handler);
        unsubscribeFromSync();
      };
    },
  };
}
