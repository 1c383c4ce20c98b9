import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';

import { useSocketEvent } from './socket';
import type { Schemas } from './types';
import { useApi } from './useApi';

const QUERY_KEY = ['reservedGames'] as const;
/** iOS keeps at most 64 scheduled notifications. */
const MAX_GAME_COUNT = 50;

function isGameDetail(data: unknown): boolean {
  return typeof data === 'object' && data !== null && 'viewerRelation' in data;
}

/** The next games in which the signed-in user holds a spot, kept current. Undefined until they have loaded. */
export function useReservedGames(): Schemas['GameCore'][] | undefined {
  const api = useApi();
  const queryClient = useQueryClient();
  const { data: games } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: async ({ signal }) =>
      (await api.get('/me/games', { query: { period: 'upcoming', limit: MAX_GAME_COUNT }, signal })).items,
  });

  const refetchGames = useCallback(async () => {
    // Invalidation alone would keep a first load that started before the change.
    await queryClient.cancelQueries({ queryKey: QUERY_KEY });
    await queryClient.invalidateQueries({ queryKey: QUERY_KEY });
  }, [queryClient]);

  // Every mutation that changes a game or a reservation returns the game.
  useEffect(
    () =>
      queryClient.getMutationCache().subscribe((event) => {
        if (event.type !== 'updated' || event.action.type !== 'success') return;
        if (isGameDetail(event.action.data)) void refetchGames();
      }),
    [queryClient, refetchGames],
  );

  function handleGameEvent({ game }: Schemas['GameEvent']): void {
    if (games?.some(({ id }) => id === game.id)) void refetchGames();
  }
  useSocketEvent('game.updated', handleGameEvent);
  useSocketEvent('spots.changed', handleGameEvent);
  useSocketEvent('notification.new', ({ notification }) => {
    if (notification.kind === 'removed_from_game') void refetchGames();
  });

  return games;
}
