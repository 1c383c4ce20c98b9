import AsyncStorage from '@react-native-async-storage/async-storage';
import { useMutation } from '@tanstack/react-query';
import { act, waitFor } from '@testing-library/react-native';

import { useUpdateNotificationPreferences } from '@/api/profile';
import { Button } from '@/components/Button';
import { useSession } from '@/context/SessionContext';
import { createGame, createNotification, createProfile } from '@test/factories';
import { pressButton } from '@test/interactions';
import { getCurrentRoute, renderAccountScreens } from '@test/renderAccountScreens';
import { createFakeServer, FakePush } from '@test/renderWithProviders';

/** Converts a time of 13 June 2037 in Paris. */
const parseParisTimeMs = (localTime) => Date.parse(`2037-06-13T${localTime}:00+02:00`);
const createStart = (localTime) => ({
  localTime,
  startsAt: new Date(parseParisTimeMs(localTime)).toISOString(),
});

const game = createGame({ ...createStart('18:00'), viewerRelation: 'participant' });

async function renderSync({ games = [game], preferences = {}, outage = null, ...options } = {}) {
  const profile = createProfile();
  Object.assign(profile.notificationPreferences, preferences);
  const server = createFakeServer({ myGames: { upcoming: games, past: [] } });
  server.outage = outage;
  server.handle('patch', '/me/notification-preferences', ({ body }) => ({
    ...profile,
    notificationPreferences: { ...profile.notificationPreferences, ...body },
  }));
  function Home() {
    const { signOut } = useSession();
    const { mutate: updatePreferences } = useUpdateNotificationPreferences();
    const { mutate: reserveSpot } = useMutation({
      mutationFn: async () => {
        server.data.myGames.upcoming = [game];
        return game;
      },
    });
    return (
      <>
        <Button label="Reserve" onPress={() => reserveSpot()} />
        <Button label="Turn off" onPress={() => updatePreferences({ reminders: false })} />
        <Button label="Shorten" onPress={() => updatePreferences({ reminderLeadMin: 15 })} />
        <Button label="Sign out" onPress={signOut} />
      </>
    );
  }
  const view = renderAccountScreens(Home, { profile, server, ...options });
  await waitUntilIdle(view.queryClient);
  return view;
}

async function waitUntilIdle(queryClient) {
  await waitFor(() => expect(queryClient.isFetching() + queryClient.isMutating()).toBe(0));
  await act(() => jest.runOnlyPendingTimersAsync());
}

function expectReminders(push, localTimes) {
  return waitFor(() =>
    expect(push.state.scheduled.map(({ fireAtMs }) => fireAtMs)).toEqual(localTimes.map(parseParisTimeMs)),
  );
}

beforeEach(async () => {
  jest.useFakeTimers({ now: parseParisTimeMs('16:30') });
  await AsyncStorage.clear();
});

describe('reminders', () => {
  it('schedules one at the lead time, naming the start and the field', async () => {
    const { push } = await renderSync();

    expect(push.state.scheduled).toMatchObject([
      {
        fireAtMs: parseParisTimeMs('17:00'),
        gameId: game.id,
        body: expect.stringMatching(/^Today, (18:00|6:00\sPM) · Boulodrome du Pharo$/),
      },
    ]);
  });

  it('schedules one after a reservation', async () => {
    const { push } = await renderSync({ games: [] });

    await pressButton('Reserve');

    await expectReminders(push, ['17:00']);
  });

  it('schedules none when the toggle is off', async () => {
    const { push } = await renderSync({ preferences: { reminders: false } });

    expect(push.state.scheduled).toEqual([]);
  });

  it.each([
    { change: { state: 'cancelled' }, expected: [] },
    { change: createStart('19:00'), expected: ['18:00'] },
  ])('follows the change $change to $expected', async ({ change, expected }) => {
    const { push, server, socket } = await renderSync();
    const changedGame = { ...game, ...change };
    server.data.myGames.upcoming = [changedGame];

    await socket.simulateEvent('game.updated', { game: changedGame });

    await expectReminders(push, expected);
  });

  it('cancels it when the organizer removes the player', async () => {
    const { push, server, socket } = await renderSync();
    server.data.myGames.upcoming = [];

    await socket.simulateEvent('notification.new', {
      notification: createNotification({ kind: 'removed_from_game' }),
    });

    await expectReminders(push, []);
  });

  it.each([
    { button: 'Turn off', expected: [] },
    { button: 'Shorten', expected: ['17:45'] },
    { button: 'Sign out', expected: [] },
  ])('follows "$button" to $expected', async ({ button, expected }) => {
    const { push } = await renderSync();

    await pressButton(button);

    await expectReminders(push, expected);
  });

  it('keeps exactly one through a restart', async () => {
    const { push, unmount } = await renderSync();
    unmount();

    await renderSync({ push });

    await expectReminders(push, ['17:00']);
  });

  it('keeps it through a restart without network', async () => {
    const { push, unmount } = await renderSync();
    unmount();

    await renderSync({ push, outage: 'network' });

    await expectReminders(push, ['17:00']);
  });

  it('does not repeat one that has fired', async () => {
    const { push, unmount } = await renderSync();
    unmount();
    jest.setSystemTime(parseParisTimeMs('17:10'));
    push.deliverDueReminders(Date.now());

    await renderSync({ push });

    expect(push.state.scheduled).toEqual([]);
  });
});

describe('the permission', () => {
  it('is not requested before the first reservation', async () => {
    const { push } = await renderSync({ games: [], push: new FakePush() });

    expect(push.state.promptCount).toBe(0);
  });

  it('is requested after the first reservation, whose reminder is then scheduled', async () => {
    const { push } = await renderSync({ games: [], push: new FakePush() });

    await pressButton('Reserve');

    await expectReminders(push, ['17:00']);
    expect(push.state.promptCount).toBe(1);
  });

  it('is not requested again after a refusal that Android would let the app repeat', async () => {
    const { push, unmount } = await renderSync({ push: new FakePush({ promptAnswer: 'requestable' }) });
    unmount();

    await renderSync({ push });

    expect(push.state.promptCount).toBe(1);
  });
});

describe('alerts', () => {
  it.each([
    { kind: 'invitation', expected: [{ channel: 'invitations', title: 'Marius invites you to play' }] },
    { kind: 'game_cancelled', expected: [{ channel: 'updates', title: 'Your game was cancelled' }] },
    { kind: 'reminder', expected: [] },
  ])('shows $expected.length for a live $kind', async ({ kind, expected }) => {
    const { push, socket } = await renderSync();

    await socket.simulateEvent('notification.new', { notification: createNotification({ kind }) });

    expect(push.state.delivered).toMatchObject(expected);
  });

  it.each([
    { gameId: game.id, expected: { name: 'GameDetail', params: { gameId: game.id } } },
    { gameId: null, expected: { name: 'Inbox' } },
  ])('opens $expected.name on a tap', async ({ gameId, expected }) => {
    const { push } = await renderSync();

    await act(async () => push.openAlert({ gameId }));

    expect(getCurrentRoute()).toMatchObject(expected);
  });

  it('opens the game of the tap that launched the app', async () => {
    const push = new FakePush({ permission: 'granted' });
    push.openAlert({ gameId: game.id });

    await renderSync({ push });

    expect(getCurrentRoute()).toMatchObject({ name: 'GameDetail', params: { gameId: game.id } });
  });
});
