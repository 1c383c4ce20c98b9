import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import maxBy from 'lodash/maxBy';
import { useMemo } from 'react';

import { listGames, type GamePages, type GameSearch } from '@/api/gameCache';
import { gameKeys, useGameSearch, useMyGames } from '@/api/games';
import type { Schemas } from '@/api/types';
import { useNowMs } from '@/hooks/useNowMs';

import { matchesSearch, selectListedGames } from './searchResults';

type GameSummary = Schemas['GameSummary'];

export interface GameResults {
  /** Undefined while there is nothing to show: the search is loading, or has failed with no cached match. */
  games: GameSummary[] | undefined;
  query: ReturnType<typeof useGameSearch>;
}

/** Returns the matches of `search` in the latest cached search that has any. */
function findCachedGames(
  queryClient: QueryClient,
  search: GameSearch,
  nowMs: number,
): GameSummary[] | undefined {
  const candidates = queryClient
    .getQueryCache()
    .findAll({ queryKey: gameKeys.searches })
    .map(({ state }) => ({
      updatedAt: state.dataUpdatedAt,
      games: listGames(state.data as GamePages<GameSummary> | undefined).filter((game) =>
        matchesSearch(game, search, nowMs),
      ),
    }))
    .filter(({ games }) => games.length > 0);
  return maxBy(candidates, 'updatedAt')?.games;
}

/** The games to show for `search`. Until the server answers, they come from earlier searches. */
export function useGameResults(search: GameSearch | null): GameResults {
  const queryClient = useQueryClient();
  const nowMs = useNowMs();
  const query = useGameSearch(search);
  const { data } = query;
  const { data: myGames } = useMyGames('upcoming');

  const games = useMemo(() => {
    if (!search) return undefined;
    const loadedGames = data ? listGames(data) : findCachedGames(queryClient, search, nowMs);
    // The server omits full games, so the viewer's game would leave the list when its last spot is taken.
    const myFullGames = search.minFree ? [] : (myGames ?? []).filter(({ state }) => state === 'full');
    return loadedGames && selectListedGames([...loadedGames, ...myFullGames], search, nowMs);
  }, [data, myGames, search, nowMs, queryClient]);

  return { games, query };
}
