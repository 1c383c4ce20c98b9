import {
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Position } from '@/services/location/LocationService';

import { gameKeys } from './gameCache';
import { roundPosition } from './roundPosition';
import { useSocketEvent } from './socket';
import type { Player, Schemas } from './types';
import { useApi } from './useApi';

export const PLAYER_SEARCH_RADIUS_KM = 50;

export interface PlayerFilters {
  level?: Schemas['Level'];
  role?: Schemas['Role'];
}

/** A friendship decides which friends-only games are visible, so it also outdates the games. */
async function invalidateFriendships(queryClient: QueryClient): Promise<void> {
  const queryKeys = [['friends'], ['players'], ['inbox'], gameKeys.all];
  await Promise.all(queryKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}

function useFriendshipEvents(): void {
  const queryClient = useQueryClient();
  useSocketEvent('friendship.changed', () => void invalidateFriendships(queryClient));
}

export function usePlayerSearch(center: Position | null, filters: PlayerFilters): UseQueryResult<Player[]> {
  const api = useApi();
  const query = center && { ...roundPosition(center), radius: PLAYER_SEARCH_RADIUS_KM, ...filters };
  return useQuery({
    queryKey: ['players', 'search', query],
    queryFn: query ? async ({ signal }) => (await api.get('/players', { query, signal })).items : skipToken,
  });
}

export function usePlayer(playerId: string): UseQueryResult<Player> {
  const api = useApi();
  useFriendshipEvents();
  return useQuery({
    queryKey: ['players', 'detail', playerId],
    queryFn: ({ signal }) => api.get('/players/{playerId}', { path: { playerId }, signal }),
    refetchOnMount: 'always',
  });
}

export function useFriends(): UseQueryResult<Player[]> {
  const api = useApi();
  useFriendshipEvents();
  return useQuery({
    queryKey: ['friends'],
    queryFn: async ({ signal }) => (await api.get('/friends', { signal })).items,
    refetchOnMount: 'always',
    meta: { isPersisted: true },
  });
}

/** With true, sends or accepts a friend request. With false, withdraws, declines or ends the friendship. */
export function useSetFriendship(playerId: string): UseMutationResult<void, Error, boolean> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (isFriend) => {
      const path = { playerId };
      await (isFriend
        ? api.put('/friends/{playerId}', { path })
        : api.delete('/friends/{playerId}', { path }));
    },
    onSuccess: () => invalidateFriendships(queryClient),
  });
}
