import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';

import { findMyGame } from '@/api/gameCache';
import { useInbox } from '@/api/inbox';
import { createQueryClient } from '@/api/queryClient';
import { OfflineBanner } from '@/components/OfflineBanner';
import { Text } from '@/components/Text';
import { createGame, createInvitation, createProfile } from '@test/factories';
import { pressButton } from '@test/interactions';
import { getCurrentRoute, renderAccountScreens } from '@test/renderAccountScreens';
import { createFakeServer, FakeApiError } from '@test/renderWithProviders';

import { useAccountData } from './accountData';
import { useSession } from './SessionContext';
import { loadSession, saveSession } from './sessionStorage';
import { loadStoredState } from './useStoredState';

/** The persister writes at most once a second. */
const CACHE_WRITE_TIMEOUT_MS = 5000;

const profile = createProfile();

async function renderSignedIn(options = {}) {
  const accountData = { clear: jest.fn() };
  const result = { session: null };
  function Home() {
    const session = useSession();
    Object.assign(result, { session });
    useAccountData(accountData);
    return (
      <>
        <OfflineBanner />
        <Text>{useInbox().data?.invitations[0]?.senderName}</Text>
      </>
    );
  }
  const server = createFakeServer();
  server.data.inbox.invitations = [createInvitation({ senderName: 'Marius' })];
  await saveSession({ token: 'test-token', profile });
  const view = renderAccountScreens(Home, { profile, server, ...options });
  await screen.findByText('Marius');
  await waitFor(() => expect(view.queryClient.isFetching()).toBe(0));
  return { ...view, result, accountData, refetchAll: () => act(() => view.queryClient.invalidateQueries()) };
}

beforeEach(() => AsyncStorage.clear());

it('makes no request and opens no socket when signed out', async () => {
  const { server, socket } = renderAccountScreens();

  await act(async () => undefined);

  expect({ requests: server.requests, sockets: socket.openedTokens }).toEqual({ requests: [], sockets: [] });
});

it('stores an upcoming game for offline scoring, although no screen has shown it', async () => {
  const game = createGame({ viewerRelation: 'organizer' });
  await saveSession({ token: 'test-token', profile });

  renderAccountScreens(undefined, {
    profile,
    server: createFakeServer({ myGames: { upcoming: [game], past: [] } }),
  });

  await waitFor(
    async () => {
      const { queryClient } = await loadStoredState(createQueryClient(Infinity));
      expect(findMyGame(queryClient, game.id)).toEqual(game);
    },
    { timeout: CACHE_WRITE_TIMEOUT_MS },
  );
});

describe.each(['timeout', 'network', 503])('during the outage %s', (outage) => {
  it('stays signed in, with the cached data under the banner', async () => {
    const { server, result, refetchAll } = await renderSignedIn();
    server.outage = outage;

    await refetchAll();

    expect(await screen.findByText('Pitchoun can’t be reached right now.')).toBeOnTheScreen();
    expect(screen.getByText('Marius')).toBeOnTheScreen();
    expect(result.session.isSignedIn).toBe(true);
  });
});

it('reloads the failed queries when the banner’s retry succeeds', async () => {
  const { server, refetchAll } = await renderSignedIn();
  server.outage = 503;
  await refetchAll();
  server.outage = null;
  server.data.inbox.invitations = [createInvitation({ senderName: 'Fanny' })];

  await pressButton('Try again');

  expect(await screen.findByText('Fanny')).toBeOnTheScreen();
  expect(screen.queryByText('Pitchoun can’t be reached right now.')).toBeNull();
});

describe('a 401', () => {
  async function expireSession(options) {
    const view = await renderSignedIn(options);
    view.server.refuse('get', '/me', 401, 'unauthorized');
    await view.socket.simulateRevocation();
    await waitFor(() => expect(view.result.session.isSignedIn).toBe(false));
    return view;
  }

  it('erases the stored session', async () => {
    await expireSession();

    expect(await loadSession()).toBeNull();
  });

  it('opens sign-in and says why', async () => {
    await expireSession();

    expect(await screen.findByText('You’ve been signed out. Please sign in again.')).toBeOnTheScreen();
  });

  it('does not interrupt the measurer', async () => {
    await expireSession({ homeName: 'Measure' });

    expect(getCurrentRoute().name).toBe('Measure');
  });

  it('keeps the data that features hold for the account', async () => {
    const { accountData } = await expireSession();

    expect(accountData.clear).not.toHaveBeenCalled();
  });
});

describe('signOut', () => {
  it('revokes the token on the server', async () => {
    const { result, server } = await renderSignedIn();

    await act(result.session.signOut);

    expect(server.findRequests('post', '/auth/logout')).toMatchObject([{ token: 'test-token' }]);
  });

  it('clears the account’s data and cached queries', async () => {
    const { result, accountData } = await renderSignedIn();

    await act(result.session.signOut);

    await waitFor(() => expect(screen.queryByText('Marius')).not.toBeOnTheScreen());
    expect(accountData.clear).toHaveBeenCalledWith(profile.id);
  });

  it('works offline', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const { result, network } = await renderSignedIn();
    await network.setIsOnline(false);

    await act(result.session.signOut);

    expect(await loadSession()).toBeNull();
  });
});

describe('deleteAccount', () => {
  it('clears the account’s data even if another request gets its 401 first', async () => {
    const { result, server, queryClient, accountData } = await renderSignedIn();
    server.handle('delete', '/me', async () => {
      server.refuse('get', '/inbox', 401, 'unauthorized');
      await queryClient.invalidateQueries();
    });

    await act(result.session.deleteAccount);

    expect(accountData.clear).toHaveBeenCalledWith(profile.id);
    expect(getCurrentRoute().name).toBe('Home');
  });

  it('asks for a sign-in when the deletion itself gets a 401', async () => {
    const { result, server } = await renderSignedIn();
    server.handle('delete', '/me', () => Promise.reject(new FakeApiError(401, 'unauthorized')));

    await act(() => expect(result.session.deleteAccount()).rejects.toThrow());

    expect(getCurrentRoute().name).toBe('SignIn');
  });
});
