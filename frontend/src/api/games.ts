import {
  skipToken,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useLayoutEffect } from 'react';

import { useSession } from '@/context/SessionContext';

import type { ApiClient } from './client';
import { classifyError } from './errors';
import {
  findMyGame,
  gameKeys,
  listGames,
  mergeIntoSearches,
  removeFromSearches,
  seedGameDetail,
  type GamePages,
  type GameSearch,
} from './gameCache';
import { useGameSubscription, useSocketEvent } from './socket';
import type { Schemas } from './types';
import { useApi } from './useApi';

export { gameKeys, storeGame } from './gameCache';

const SEARCH_PAGE_SIZE = 100;

const PAGINATION_OPTIONS = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: { nextCursor: string | null }) => page.nextCursor,
};

export interface GameReference {
  gameId: string;
  /** Grants access to a friends-only game. */
  inviteToken?: string;
}

function createDetailOptions(
  api: ApiClient,
  { gameId, inviteToken }: GameReference,
): UseQueryOptions<Schemas['GameDetail']> {
  return {
    queryKey: gameKeys.detail(gameId),
    queryFn: async ({ client, signal }) => {
      try {
        const game = await api.get('/games/{gameId}', { path: { gameId }, query: { inviteToken }, signal });
        mergeIntoSearches(client, game);
        return game;
      } catch (error) {
        if (classifyError(error).code === 'not_found') removeFromSearches(client, gameId);
        throw error;
      }
    },
    meta: { isPersisted: true },
  };
}

/** Calls `handler` for each event that carries a game's new state. */
export function useGameEvents(handler: (game: Schemas['GameCore']) => void): void {
  useSocketEvent('game.created', ({ game }) => handler(game));
  useSocketEvent('game.updated', ({ game }) => handler(game));
  useSocketEvent('spots.changed', ({ game }) => handler(game));
}

/** Calls `handler` with the id of each game whose detail has changed. */
function useGameChanges(handler: (gameId: string) => void): void {
  useGameEvents(({ id }) => handler(id));
  useSocketEvent('game.restricted', ({ gameId }) => handler(gameId));
  useSocketEvent('match.end', ({ match }) => handler(match.gameId));
  useSocketEvent('match.updated', ({ match }) => handler(match.gameId));
}

/** One game, live and available offline. */
export function useGame(gameId: string, inviteToken?: string): UseQueryResult<Schemas['GameDetail']> {
  const api = useApi();
  const queryClient = useQueryClient();

  useGameSubscription(gameId, inviteToken);
  useGameChanges((changedId) => {
    if (changedId === gameId) void queryClient.invalidateQueries({ queryKey: gameKeys.detail(gameId) });
  });

  // `initialData` is not used: a cache reset would restore it for the next account.
  useLayoutEffect(() => seedGameDetail(queryClient, gameId), [queryClient, gameId]);

  return useQuery({
    ...createDetailOptions(api, { gameId, inviteToken }),
    // Events are only received while the game is on screen.
    refetchOnMount: 'always',
  });
}

/** Returns `reloadGame`, which fetches a game and updates it in the search results too. It never rejects. */
export function useReloadGame(): (reference: GameReference) => Promise<void> {
  const api = useApi();
  const queryClient = useQueryClient();
  return async (reference) => {
    const options = createDetailOptions(api, reference);
    // A request that is already in flight may have been answered before the change.
    await queryClient.cancelQueries({ queryKey: options.queryKey });
    await queryClient.prefetchQuery({ ...options, staleTime: 0 });
  };
}

export function useGameByInviteToken(inviteToken: string): UseQueryResult<Schemas['GameDetail']> {
  const api = useApi();
  return useQuery({
    queryKey: gameKeys.invite(inviteToken),
    queryFn: ({ signal }) => api.get('/invite-links/{inviteToken}', { path: { inviteToken }, signal }),
    gcTime: 0,
  });
}

/** The signed-in user's games, live and available offline. `data` is the flat list. */
export function useMyGames(period: Schemas['GamePeriod']): UseInfiniteQueryResult<Schemas['GameDetail'][]> {
  const api = useApi();
  const queryClient = useQueryClient();
  const { isSignedIn } = useSession();

  useGameChanges((gameId) => {
    if (findMyGame(queryClient, gameId)) void queryClient.invalidateQueries({ queryKey: gameKeys.myLists });
  });

  return useInfiniteQuery({
    ...PAGINATION_OPTIONS,
    queryKey: gameKeys.mine(period),
    queryFn: ({ pageParam, signal }) =>
      api.get('/me/games', { query: { period, cursor: pageParam }, signal }),
    select: listGames<Schemas['GameDetail']>,
    enabled: isSignedIn,
    refetchOnMount: 'always',
    meta: { isPersisted: true },
  });
}

/** The open games that match `search`, by pages. It is idle while `search` is null. */
export function useGameSearch(
  search: GameSearch | null,
): UseInfiniteQueryResult<GamePages<Schemas['GameSummary']>> {
  const api = useApi();
  return useInfiniteQuery({
    ...PAGINATION_OPTIONS,
    queryKey: gameKeys.search(search),
    queryFn: search
      ? ({ pageParam, signal }) =>
          api.get('/games', { query: { ...search, limit: SEARCH_PAGE_SIZE, cursor: pageParam }, signal })
      : skipToken,
    // Only the search on screen receives new games, so returning to an earlier one refetches it.
    staleTime: 0,
    meta: { isPersisted: true },
  });
}
