import { useQuery, useQueryClient, skipToken } from '@tanstack/react-query';
import xor from 'lodash/xor';

/**
 * The ids of the players unticked for a game, and `togglePlayer`. They live in the persisted query cache,
 * so the next draw remembers them and signing out erases them.
 */
export function useAbsentPlayers(gameId: string): [string[], (playerId: string) => void] {
  const queryClient = useQueryClient();
  const queryKey = ['absentPlayers', gameId];
  const { data: absentIds = [] } = useQuery<string[]>({
    queryKey,
    queryFn: skipToken,
    meta: { isPersisted: true },
  });
  return [
    absentIds,
    (playerId) => queryClient.setQueryData<string[]>(queryKey, (ids) => xor(ids, [playerId])),
  ];
}
