import { useQuery } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';

import { createGame } from '@test/factories';
import { renderWithProviders } from '@test/renderWithProviders';

import { useAreaSubscription, useGameSubscription, useSocketEvent } from './socket';
import { useApi } from './useApi';

const AREA = { lat: 43.3, lng: 5.4, radius: 10 };

function AreaListener({ onGameCreated = jest.fn() }) {
  const api = useApi();
  useQuery({ queryKey: ['games'], queryFn: () => api.get('/games', { query: AREA }) });
  useAreaSubscription(AREA);
  useSocketEvent('game.created', onGameCreated);
  return null;
}

function GameListener() {
  useGameSubscription('game-1');
  return null;
}

function GameListeners({ count }) {
  useSocketEvent('game.updated', jest.fn());
  return Array.from({ length: count }, (_, index) => <GameListener key={index} />);
}

it('opens no socket while nothing listens', () => {
  const { socket } = renderWithProviders(<></>);

  expect(socket.openedTokens).toEqual([]);
});

it('passes an event to the listener of that event only', async () => {
  const onGameCreated = jest.fn();
  const { socket } = renderWithProviders(<AreaListener onGameCreated={onGameCreated} />);
  const game = createGame();

  await socket.simulateEvent('game.updated', { game: createGame() });
  await socket.simulateEvent('game.created', { game });

  expect(onGameCreated.mock.calls).toEqual([[{ game }]]);
});

it('subscribes again after a drop', async () => {
  const { socket } = renderWithProviders(<AreaListener />);
  await socket.simulateConnect();

  await socket.simulateDrop();
  await socket.simulateConnect();

  const expectedMessage = { event: 'area.subscribe', payload: AREA };
  expect(socket.emitted).toEqual([expectedMessage, expectedMessage]);
});

it('refetches active queries on connect', async () => {
  const { socket, server, queryClient } = renderWithProviders(<AreaListener />);
  await waitFor(() => expect(queryClient.getQueryData(['games'])).toBeDefined());

  await socket.simulateConnect();

  await waitFor(() => expect(server.findRequests('get', '/games')).toHaveLength(2));
});

it.each([
  { remainingCount: 1, isUnsubscribed: false },
  { remainingCount: 0, isUnsubscribed: true },
])(
  'with $remainingCount subscribers left, isUnsubscribed=$isUnsubscribed',
  async ({ remainingCount, isUnsubscribed }) => {
    const { socket, rerender } = renderWithProviders(<GameListeners count={2} />);
    await socket.simulateConnect();

    rerender(<GameListeners count={remainingCount} />);

    expect(socket.emitted.some(({ event }) => event === 'game.unsubscribe')).toBe(isUnsubscribed);
  },
);

it('closes the socket when the phone goes offline', async () => {
  const { socket, network } = renderWithProviders(<GameListener />);

  await network.setIsOnline(false);

  expect(socket.active).toBe(false);
});

it('opens the socket only once the phone is online', async () => {
  const { socket, network } = renderWithProviders(<GameListener />, {}, { isOnline: false });
  expect(socket.openedTokens).toEqual([]);

  await network.setIsOnline(true);

  expect(socket.openedTokens).toEqual([null]);
});

it('closes the socket when the last listener unmounts', () => {
  const { socket, rerender } = renderWithProviders(<GameListener />);

  rerender(<></>);

  expect(socket.active).toBe(false);
});
