import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';

import { gameKeys, useMyGames } from './games';
import { useSocketEvent } from './socket';
import type { Schemas } from './types';

const QUERY_KEY = gameKeys.mine('upcoming');

function isGameDetail(data: unknown): boolean {
  return typeof data === 'object' && data !== null && 'viewerRelation' in data;
}

/**
 * The next games in which the signed-in user holds a spot, kept current. Undefined until they have loaded.
 * They are the stored "My games" list, so their rosters are on the phone before the signal is lost.
 */
export function useReservedGames(): Schemas['GameCore'][] | undefined {
  const queryClient = useQueryClient();
  const { data: games } = useMyGames('upcoming');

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

  useSocketEvent('notification.new', ({ notification }) => {
    if (notification.kind === 'removed_from_game') void refetchGames();
  });

  return games;
}
