import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import range from 'lodash/range';

import { createField, createGame, createProfile, createTown } from '@test/factories';
import { createFakeLocation, MARSEILLE } from '@test/fakeLocation';
import { createFakeServer, FakeApiError, renderWithProviders } from '@test/renderWithProviders';

import { GamesScreen } from './GamesScreen';

const HIDDEN = { includeHiddenElements: true };

// React Query and VirtualizedList update on timers, which would otherwise fire outside `act`.
beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
});
afterEach(() => jest.useRealTimers());

async function renderList(games = [createGame()], options = {}) {
  const location = createFakeLocation();
  const view = renderWithProviders(
    <GamesScreen />,
    { location },
    { server: createFakeServer({ games }), ...options },
  );
  await (games.length > 0 ? screen.findAllByTestId('game-card') : screen.findByText('No games here yet'));
  return { ...view, location, game: games[0] };
}

const getLastSearch = (server) => server.findRequests('get', '/games').at(-1).query;
const press = (role, name) => fireEvent.press(screen.getByRole(role, { name }));

describe('search', () => {
  it('covers 10 km around a rounded position', async () => {
    const { server } = await renderList();

    expect(getLastSearch(server)).toMatchObject({ lat: 43.297, lng: 5.37, radius: 10 });
  });

  it.each([
    [/^Distance/, 'Within 50 km', { radius: 50 }],
    ['Level', 'Expert', { level: 'expert' }],
    ['Spots', 'At least 3 spots', { minFree: 3 }],
  ])('sends the filter %s', async (chipName, optionName, expected) => {
    const { server } = await renderList();

    press('button', chipName);
    press('radio', optionName);

    await waitFor(() => expect(getLastSearch(server)).toMatchObject(expected));
  });

  it('filters by a field that has a game', async () => {
    const { server, game } = await renderList();

    press('button', 'Field');
    press('radio', /^Boulodrome du Pharo, 1 game/);

    await waitFor(() => expect(getLastSearch(server).fieldId).toBe(game.field.id));
  });

  it('is not repeated after a move of 100 m', async () => {
    const { server, location } = await renderList();

    await act(async () => location.moveTo({ ...MARSEILLE, lat: MARSEILLE.lat + 0.001 }));

    expect(server.findRequests('get', '/games')).toHaveLength(1);
  });

  it('widens from the empty state', async () => {
    const { server } = await renderList([]);

    press('button', 'Look within 25 km');

    await waitFor(() => expect(getLastSearch(server).radius).toBe(25));
  });

  it('uses the selected town when location is refused', async () => {
    const server = createFakeServer({ towns: [createTown({ name: 'Orléans', lat: 47.9, lng: 1.9 })] });
    renderWithProviders(
      <GamesScreen />,
      { location: createFakeLocation({ permission: 'blocked' }) },
      { server },
    );
    fireEvent.press(await screen.findByRole('button', { name: 'Choose a town. Change the place' }));
    fireEvent.changeText(screen.getByLabelText('Town'), 'orleans');

    fireEvent.press(await screen.findByRole('button', { name: /^Orléans/ }));

    await screen.findByText('No games here yet');
    expect(getLastSearch(server)).toMatchObject({ lat: 47.9, lng: 1.9 });
  });

  it('includes a full game in which the viewer has a spot', async () => {
    const server = createFakeServer({ games: [] });
    server.data.myGames.upcoming = [
      createGame({ state: 'full', spotsLeft: 0, viewerRelation: 'participant' }),
    ];

    await renderList(undefined, { server, profile: createProfile() });

    expect(screen.getByText('You’re in')).toBeOnTheScreen();
  });

  it('mounts only the first cards of 500 games', async () => {
    await renderList(range(500).map(() => createGame()));

    expect(screen.getAllByTestId('game-card').length).toBeLessThan(20);
  });
});

describe('live updates', () => {
  it('adds a new game', async () => {
    const { socket } = await renderList([]);

    await socket.simulateEvent('game.created', { game: createGame() });

    expect(await screen.findByTestId('game-card')).toBeOnTheScreen();
  });

  it('adds a game that was announced while the list was loading', async () => {
    const server = createFakeServer();
    let answerSearch;
    server.handle('get', '/games', () => new Promise((resolve) => (answerSearch = resolve)));
    const { socket } = renderWithProviders(<GamesScreen />, { location: createFakeLocation() }, { server });
    await waitFor(() => expect(answerSearch).toBeDefined());

    await socket.simulateEvent('game.created', { game: createGame() });
    await act(async () => answerSearch({ items: [], nextCursor: null }));

    expect(await screen.findByTestId('game-card')).toBeOnTheScreen();
  });

  it('ignores a game beyond the radius', async () => {
    const { socket } = await renderList([]);

    await socket.simulateEvent('game.created', { game: createGame({ field: createField({ lat: 43.45 }) }) });
    await socket.simulateEvent('game.created', { game: createGame() });

    expect(await screen.findAllByTestId('game-card')).toHaveLength(1);
  });

  it('keeps a game that fills, with its button disabled', async () => {
    const { socket, game } = await renderList();

    await socket.simulateEvent('spots.changed', {
      game: { ...game, state: 'full', spotsLeft: 0, version: 2 },
    });

    expect(await screen.findByRole('button', { name: /^Full/ })).toBeDisabled();
  });

  it('ignores an event with an older version', async () => {
    const { socket, game } = await renderList();

    await socket.simulateEvent('spots.changed', { game: { ...game, spotsLeft: 1, version: 3 } });
    await socket.simulateEvent('spots.changed', { game: { ...game, spotsLeft: 2, version: 2 } });

    expect(await screen.findByText('1 spot left', HIDDEN)).toBeOnTheScreen();
  });

  it('removes a game that has become friends-only', async () => {
    const { socket, server, game } = await renderList();
    server.data.games = [];

    await socket.simulateEvent('game.restricted', { gameId: game.id });

    expect(await screen.findByText('No games here yet')).toBeOnTheScreen();
  });
});

describe('Reserve', () => {
  it('takes one tap', async () => {
    const { server, game } = await renderList(undefined, { profile: createProfile() });
    server.handle('post', '/games/{gameId}/reserve', () => ({
      ...game,
      viewerRelation: 'participant',
      version: 2,
    }));

    press('button', /^Reserve/);

    expect(await screen.findByText('You’re in')).toBeOnTheScreen();
  });

  it('shows Full after a 409', async () => {
    const { server, game } = await renderList(undefined, { profile: createProfile() });
    server.handle('post', '/games/{gameId}/reserve', () => {
      server.data.games = [{ ...game, state: 'full', spotsLeft: 0, version: 2 }];
      throw new FakeApiError(409, 'game_full');
    });

    press('button', /^Reserve/);

    expect(await screen.findByRole('button', { name: /^Full/ })).toBeDisabled();
    expect(screen.getByText('This game is full.')).toBeOnTheScreen();
  });

  it.each(['timeout', 503])('keeps the list under a banner after a %s', async (outage) => {
    const { server } = await renderList(undefined, { profile: createProfile() });
    server.outage = outage;

    press('button', /^Reserve/);

    expect(await screen.findByText('Pitchoun can’t be reached right now.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Reserve/ })).toBeDisabled();
  });
});

it('filters the cached games offline', async () => {
  const { network } = await renderList([createGame({ level: 'expert' }), createGame({ level: 'beginner' })]);
  await network.setIsOnline(false);

  press('button', 'Level');
  press('radio', 'Expert');

  expect(await screen.findByRole('button', { name: /^Boulodrome du Pharo.*Expert/ })).toBeOnTheScreen();
  expect(screen.getAllByTestId('game-card')).toHaveLength(1);
});
