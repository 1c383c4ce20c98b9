import { screen, waitFor } from '@testing-library/react-native';

import {
  createGame,
  createInvitation,
  createNotification,
  createPlayer,
  createProfile,
} from '@test/factories';
import { pressButton } from '@test/interactions';
import { getCurrentRoute, renderAccountScreens } from '@test/renderAccountScreens';
import { createFakeServer } from '@test/renderWithProviders';

import { InboxButton } from './InboxButton';
import { InboxScreen } from './InboxScreen';

function renderInbox(content = {}, Home = InboxScreen) {
  const server = createFakeServer();
  const emptyInbox = server.data.inbox;
  server.data.inbox = { ...emptyInbox, ...content };
  server.handle('post', '/inbox/read', () => {
    const { inbox } = server.data;
    inbox.notifications = inbox.notifications.map((notification) => ({ ...notification, isRead: true }));
    return inbox;
  });
  const clearInbox = () => void (server.data.inbox = emptyInbox);
  return { ...renderAccountScreens(Home, { profile: createProfile(), server }), clearInbox };
}

it('offers a retry when the inbox cannot load', async () => {
  const server = createFakeServer();
  server.outage = 'timeout';
  renderAccountScreens(InboxScreen, { profile: createProfile(), server });
  await screen.findByText('No connection');

  server.outage = null;
  await pressButton('Try again');

  expect(await screen.findByText('All quiet on the square')).toBeOnTheScreen();
});

it('counts a live invitation on the badge', async () => {
  const { server, socket, queryClient } = renderInbox({}, InboxButton);
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  server.data.inbox.unreadCount = 1;

  await socket.simulateEvent('invitation.new', { invitation: createInvitation() });

  expect(await screen.findByRole('button', { name: 'Inbox, 1 new' })).toBeOnTheScreen();
});

describe('an invitation', () => {
  it('is confirmed once accepted', async () => {
    const { server, clearInbox } = renderInbox({ invitations: [createInvitation()] });
    server.handle('post', '/invitations/{invitationId}/accept', clearInbox);

    await pressButton(/^Accept/);

    expect(await screen.findByText('Your spot is reserved.')).toBeOnTheScreen();
  });

  it('leaves the list once declined', async () => {
    const { server, clearInbox } = renderInbox({ invitations: [createInvitation()] });
    server.handle('post', '/invitations/{invitationId}/decline', clearInbox);

    await pressButton(/^Decline/);

    expect(await screen.findByText('All quiet on the square')).toBeOnTheScreen();
  });

  it('reports a game that filled in the meantime', async () => {
    const { server } = renderInbox({ invitations: [createInvitation()] });
    server.refuse('post', '/invitations/{invitationId}/accept', 409, 'game_full');

    await pressButton(/^Accept/);

    expect(await screen.findByText('This game is full.')).toBeOnTheScreen();
  });

  it('cannot be accepted for a full game', async () => {
    renderInbox({ invitations: [createInvitation({ game: createGame({ spotsLeft: 0, state: 'full' }) })] });

    expect(await screen.findByRole('button', { name: /^Full/ })).toBeDisabled();
  });
});

it.each([
  { name: 'Accept, Marius', method: 'put' },
  { name: 'Decline, Marius', method: 'delete' },
])('answers a friend request with $method', async ({ name, method }) => {
  const { server, clearInbox } = renderInbox({ friendRequests: [createPlayer()] });
  server.handle(method, '/friends/{playerId}', clearInbox);

  await pressButton(name);

  expect(await screen.findByText('All quiet on the square')).toBeOnTheScreen();
});

describe('a notification', () => {
  it('is marked as read once, and stays highlighted', async () => {
    const notification = createNotification();
    const { server, queryClient } = renderInbox({
      notifications: [notification, createNotification({ isRead: true })],
    });

    await waitFor(() => expect(queryClient.getQueryData(['inbox']).notifications[0].isRead).toBe(true));

    expect(server.findRequests('post', '/inbox/read')).toMatchObject([
      { body: { notificationIds: [notification.id] } },
    ]);
    expect(screen.getAllByRole('button', { name: /^New, / })).toHaveLength(1);
  });

  it('opens its game', async () => {
    const notification = createNotification({ isRead: true });
    renderInbox({ notifications: [notification] });

    await pressButton(/Marius joined your game/);

    expect(getCurrentRoute()).toMatchObject({ name: 'GameDetail', params: { gameId: notification.game.id } });
  });

  it('shows the results of a recap, with a placeholder for a deleted account', async () => {
    const winner = { label: 'A', playerNames: ['Léa', null], score: 13 };
    const loser = { label: 'B', playerNames: ['Tom', 'Inès'], score: 9 };
    const recap = { playerCount: 4, results: [{ winner, loser }] };

    renderInbox({ notifications: [createNotification({ kind: 'recap', recap, isRead: true })] });

    expect(await screen.findByText('Léa, Former player beat Tom, Inès, 13–9')).toBeOnTheScreen();
  });
});
