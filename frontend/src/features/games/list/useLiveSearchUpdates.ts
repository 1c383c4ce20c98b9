import { useQueryClient } from '@tanstack/react-query';

import { listGames, mergeIntoSearches, type GamePages, type GameSearch } from '@/api/gameCache';
import { gameKeys, useGameEvents, useReloadGame } from '@/api/games';
import { useAreaSubscription, useSocketEvent } from '@/api/socket';
import type { Schemas } from '@/api/types';
import { useSession } from '@/context/SessionContext';

import { insertGame, matchesSearch } from './searchResults';

type SearchData = GamePages<Schemas['GameSummary']>;

/** Applies socket events to the results of `search` in place: a refetch would drop a game that has filled. */
export function useLiveSearchUpdates(search: GameSearch | null): void {
  const queryClient = useQueryClient();
  const reloadGame = useReloadGame();
  const { isSignedIn } = useSession();
  const queryKey = gameKeys.search(search);

  function isLoaded(gameId: string): boolean {
    return listGames(queryClient.getQueryData<SearchData>(queryKey)).some(({ id }) => id === gameId);
  }

  /** Resolves once no page is being fetched, since its response would overwrite a change made meanwhile. */
  async function waitForFetch(): Promise<void> {
    const query = queryClient.getQueryCache().find({ queryKey, fetchStatus: 'fetching' });
    await Promise.allSettled([query?.promise]);
  }

  async function applyGame(game: Schemas['GameCore']): Promise<void> {
    await waitForFetch();
    mergeIntoSearches(queryClient, game);
    if (search && matchesSearch(game, search, Date.now())) {
      queryClient.setQueryData<SearchData>(queryKey, (data) => data && insertGame(data, game));
    }
    // An event carries neither the players' names nor the viewer's relation.
    if (isSignedIn && isLoaded(game.id)) await reloadGame({ gameId: game.id });
  }

  async function verifyAccess(gameId: string): Promise<void> {
    await waitForFetch();
    if (isLoaded(gameId)) await reloadGame({ gameId });
  }

  useAreaSubscription(search);
  useGameEvents((game) => void applyGame(game));
  useSocketEvent('game.restricted', ({ gameId }) => void verifyAccess(gameId));
  useSocketEvent('friendship.changed', () => void queryClient.invalidateQueries({ queryKey: gameKeys.all }));
}
