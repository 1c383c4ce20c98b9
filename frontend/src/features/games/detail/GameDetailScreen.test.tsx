import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { gameKeys } from '@/api/games';
import { createQueryClient } from '@/api/queryClient';
import { createGame, createParticipant, createPermissions, createProfile } from '@test/factories';
import { createFakeServer, renderWithProviders } from '@test/renderWithProviders';

import { GameDetailScreen } from './GameDetailScreen';

const Stack = createNativeStackNavigator();
const GUEST = createParticipant({ name: 'Maël', isGuest: true, profileId: null });
const ORGANIZED_GAME = createGame({
  viewerRelation: 'organizer',
  participants: [GUEST],
  permissions: createPermissions({ canEdit: true, canAddGuest: true, canCancel: true }),
});

async function renderDetail(game, { inviteToken, ...options } = {}) {
  const view = renderWithProviders(
    <Stack.Navigator>
      <Stack.Screen
        name="GameDetail"
        component={GameDetailScreen}
        initialParams={{ gameId: game.id, inviteToken }}
      />
    </Stack.Navigator>,
    {},
    { server: createFakeServer({ games: [game] }), profile: createProfile(), ...options },
  );
  await screen.findByText(game.field.name);
  return view;
}

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

it('reserves with the invite token', async () => {
  const game = createGame({ visibility: 'friends' });
  const { server } = await renderDetail(game, { inviteToken: 'token' });
  server.handle('post', '/games/{gameId}/reserve', () => game);

  pressButton('Reserve my spot');

  await screen.findByText(/You’re in/);
  expect(server.findRequests('post', `/games/${game.id}/reserve`)[0].query).toEqual({ inviteToken: 'token' });
});

it('offers no reservation after the start', async () => {
  await renderDetail(createGame({ startsAt: new Date(Date.now() - 120_000).toISOString() }));

  expect(screen.getByText('Started')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Reserve my spot' })).toBeNull();
});

it('shows a player none of the organizer’s actions', async () => {
  await renderDetail(createGame({ participants: [GUEST] }));

  expect(screen.queryAllByRole('button', { name: /Edit|Remove|Cancel game|Add a guest|Repeat/ })).toEqual([]);
});

it('opens offline from the cached "My games"', async () => {
  const queryClient = createQueryClient(Infinity);
  queryClient.setQueryData(gameKeys.mine('upcoming'), {
    pages: [{ items: [ORGANIZED_GAME], nextCursor: null }],
    pageParams: [null],
  });

  await renderDetail(ORGANIZED_GAME, { queryClient, isOnline: false });

  expect(screen.getByText('Maël')).toBeOnTheScreen();
});

it.each([
  { name: '   ', expected: 'Enter your guest’s name.' },
  { name: 'a'.repeat(41), expected: 'Use 40 characters at most.' },
])('refuses the guest name "$name"', async ({ name, expected }) => {
  await renderDetail(ORGANIZED_GAME);
  pressButton(/^Add a guest/);
  fireEvent.changeText(screen.getByLabelText('Name'), name);

  pressButton('Add to the game');

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('keeps the guest’s name when the game has filled', async () => {
  const { server } = await renderDetail(ORGANIZED_GAME);
  server.refuse('post', '/games/{gameId}/guests', 409, 'game_full');
  pressButton(/^Add a guest/);
  fireEvent.changeText(screen.getByLabelText('Name'), 'Odile');

  pressButton('Add to the game');

  await screen.findByText('This game is full.');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Odile');
});

it('edits a guest', async () => {
  const { server } = await renderDetail(ORGANIZED_GAME);
  server.handle('patch', '/games/{gameId}/guests/{participantId}', ({ body }) => ({
    ...ORGANIZED_GAME,
    participants: [{ ...GUEST, ...body }],
  }));
  pressButton('Edit Maël');
  fireEvent.changeText(screen.getByLabelText('Name'), ' Maëlle ');

  pressButton('Save');

  await waitFor(() => expect(screen.getByRole('button', { name: 'Edit Maëlle' })).toBeOnTheScreen());
});
