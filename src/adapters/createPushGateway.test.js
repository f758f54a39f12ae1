import { createStore } from '../store';
import { replicaChanged } from '../store/slices/replicaSlice';
import { createPushGateway } from './createPushGateway';

function createGateway() {
  const store = createStore();
  const sendRequest = jest.fn();
  const gateway = createPushGateway({ store, sendRequest });
  const receivedIds = [];
  gateway.onReceive(({ id }) => receivedIds.push(id));

  function pullNotifications(notifications) {
    const confirmedState = { cursor: 'cursor', workspaceState: { notifications } };
    store.dispatch(replicaChanged({ ...store.getState().replica, confirmedState }));
  }

  return { gateway, sendRequest, receivedIds, pullNotifications };
}

it('receives only the notification that a pull adds', () => {
  const { receivedIds, pullNotifications } = createGateway();
  pullNotifications([{ id: 'old' }]);

  pullNotifications([{ id: 'old' }, { id: 'new' }]);

  expect(receivedIds).toEqual(['new']);
});

it('ignores the notifications of the first pull', () => {
  const { receivedIds, pullNotifications } = createGateway();

  pullNotifications([{ id: 'old' }]);

  expect(receivedIds).toEqual([]);
});

it('ignores a notification that was read on another device', () => {
  const { receivedIds, pullNotifications } = createGateway();
  pullNotifications([]);

  pullNotifications([{ id: 'new', readAt: '2027-03-01T15:00:00.000Z' }]);

  expect(receivedIds).toEqual([]);
});

it('registers a push token with the server', async () => {
  const { gateway, sendRequest } = createGateway();

  await gateway.register('token');

  expect(sendRequest).toHaveBeenCalledWith({
    method: 'post',
    url: '/push-tokens',
    data: { token: 'token' },
  });
});
