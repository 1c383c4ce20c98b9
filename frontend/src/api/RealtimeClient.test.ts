import { FakeSocket } from '@test/FakeSocket';

import { RealtimeClient } from './RealtimeClient';

function createListeningClient() {
  const socket = new FakeSocket();
  const onRefusal = jest.fn();
  const client = new RealtimeClient({
    openSocket: (token) => socket.open('', token),
    onConnect: jest.fn(),
    onRefusal,
  });
  client.addListener('game.created', jest.fn());
  return { client, socket, onRefusal };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('reopens the socket with a new token', () => {
  const { client, socket } = createListeningClient();

  client.setToken('token-1');

  expect(socket.openedTokens).toEqual([null, 'token-1']);
});

it('does not report a drop or its own disconnection as a refusal', async () => {
  const { client, socket, onRefusal } = createListeningClient();

  await socket.simulateDrop();
  client.setIsOnline(false);

  expect(onRefusal).not.toHaveBeenCalled();
});

it('connects again later when the server has closed the socket', async () => {
  const { socket } = createListeningClient();
  await socket.simulateRevocation();

  jest.runOnlyPendingTimers();

  expect(socket.active).toBe(true);
});
