import AsyncStorage from '@react-native-async-storage/async-storage';

import { createQueryClient } from './queryClient';
import { persistQueryCache, QUERY_CACHE_KEY, restoreQueryCache } from './queryPersistence';

const PERSISTED = { meta: { isPersisted: true } };

/** Runs `fillCache` on a persisted client, then returns the client of the next launch. */
async function simulateRestart(fillCache, nextAccountId = 'account-1') {
  const queryClient = createQueryClient(Infinity);
  const unsubscribe = persistQueryCache(queryClient, 'account-1');
  await fillCache(queryClient);
  await jest.runAllTimersAsync();
  unsubscribe();
  const nextClient = createQueryClient(Infinity);
  await restoreQueryCache(nextClient, nextAccountId);
  return nextClient;
}

function fetchGames(queryClient, options = {}) {
  return queryClient.prefetchQuery({
    queryKey: ['games'],
    queryFn: () => ['game-1'],
    staleTime: 0,
    ...options,
  });
}

beforeAll(() => jest.useFakeTimers());
beforeEach(() => AsyncStorage.clear());

it('restores a persisted query, as stale', async () => {
  const queryClient = await simulateRestart((client) => fetchGames(client, PERSISTED));

  expect(queryClient.getQueryState(['games'])).toMatchObject({ data: ['game-1'], isInvalidated: true });
});

it('stores no other query', async () => {
  const queryClient = await simulateRestart(fetchGames);

  expect(queryClient.getQueryData(['games'])).toBeUndefined();
});

it('keeps the data of a query whose refetch failed, without the error', async () => {
  const queryClient = await simulateRestart(async (client) => {
    await fetchGames(client, PERSISTED);
    await fetchGames(client, { ...PERSISTED, queryFn: () => Promise.reject(new Error('timeout')) });
  });

  expect(queryClient.getQueryState(['games'])).toMatchObject({
    data: ['game-1'],
    status: 'success',
    error: null,
  });
});

it('leaves out a query that exceeds the size limit', async () => {
  const queryClient = await simulateRestart(async (client) => {
    await fetchGames(client, PERSISTED);
    await fetchGames(client, { ...PERSISTED, queryKey: ['large'], queryFn: () => 'x'.repeat(1_000_000) });
  });

  expect(
    queryClient
      .getQueryCache()
      .getAll()
      .map(({ queryKey }) => queryKey),
  ).toEqual([['games']]);
});

it.each(['account-2', null])('does not restore the cache for accountId=%s', async (accountId) => {
  const queryClient = await simulateRestart((client) => fetchGames(client, PERSISTED), accountId);

  expect(queryClient.getQueryData(['games'])).toBeUndefined();
});

it.each(['{"buster":', '{"buster":"1:anonymous","timestamp":1,"queries":[7]}'])(
  'erases the corrupt value %s',
  async (text) => {
    const consoleSpies = ['warn', 'error'].map((method) => jest.spyOn(console, method).mockImplementation());
    await AsyncStorage.setItem(QUERY_CACHE_KEY, text);

    await restoreQueryCache(createQueryClient(Infinity), null);

    expect(await AsyncStorage.getItem(QUERY_CACHE_KEY)).toBeNull();
    consoleSpies.forEach((spy) => spy.mockRestore());
  },
);
