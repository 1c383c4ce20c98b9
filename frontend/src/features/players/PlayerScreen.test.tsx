import { screen, waitFor } from '@testing-library/react-native';

import {
  createGame,
  createParticipant,
  createPermissions,
  createPlayer,
  createProfile,
} from '@test/factories';
import { pressButton } from '@test/interactions';
import { createFakeServer, renderWithProviders } from '@test/renderWithProviders';

import { PlayerScreen } from './PlayerScreen';

function renderPlayer(player, data = {}) {
  const server = createFakeServer({ players: [player], ...data });
  renderWithProviders(
    <PlayerScreen route={{ params: { playerId: player.id } }} />,
    {},
    { profile: createProfile(), server },
  );
  return server;
}

it('shows a sent friend request', async () => {
  const player = createPlayer();
  const server = renderPlayer(player);
  server.handle(
    'put',
    '/friends/{playerId}',
    () => (server.data.players[0] = { ...player, friendshipStatus: 'request_sent' }),
  );

  await pressButton('Add as a friend');

  expect(await screen.findByText('Friend request sent.')).toBeOnTheScreen();
});

it('removes a friend after a confirmation', async () => {
  const player = createPlayer({ friendshipStatus: 'friends' });
  const server = renderPlayer(player);
  server.handle('delete', '/friends/{playerId}', () => undefined);

  await pressButton('Remove from my friends');
  await pressButton('Remove');

  await waitFor(() => expect(server.findRequests('delete', `/friends/${player.id}`)).toHaveLength(1));
});

it('explains a profile that the server hides', async () => {
  renderPlayer(createPlayer(), { players: [] });

  expect(await screen.findByText('Profile unavailable')).toBeOnTheScreen();
});

it('offers no game to which the viewer cannot invite', async () => {
  renderPlayer(createPlayer(), { myGames: { upcoming: [createGame()], past: [] } });

  await pressButton('Invite to a game');

  expect(await screen.findByText('No game coming up')).toBeOnTheScreen();
});

it('marks a game in which the player already holds a spot', async () => {
  const player = createPlayer();
  const game = createGame({
    permissions: createPermissions({ canInvite: true }),
    participants: [createParticipant({ profileId: player.id })],
  });
  renderPlayer(player, { myGames: { upcoming: [game], past: [] } });

  await pressButton('Invite to a game');

  expect(await screen.findByText('Playing')).toBeOnTheScreen();
});
