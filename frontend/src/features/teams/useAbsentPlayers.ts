import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import xor from 'lodash/xor';
import { useState } from 'react';

/**
 * The ids of the players unticked for a game, and `togglePlayer`. A copy goes to the persisted query cache,
 * so the next draw remembers them and signing out erases them.
 */
export function useAbsentPlayers(gameId: string): [string[], (playerId: string) => void] {
  const queryClient = useQueryClient();
  const queryKey = ['absentPlayers', gameId];
  const { data: storedIds } = useQuery<string[]>({
    queryKey,
    queryFn: skipToken,
    meta: { isPersisted: true },
  });
  // The cache notifies asynchronously, and a draw must see the tick that precedes it.
  const [absentIds, setAbsentIds] = useState(storedIds ?? []);

  function togglePlayer(playerId: string): void {
    const newIds = xor(absentIds, [playerId]);
    setAbsentIds(newIds);
    queryClient.setQueryData(queryKey, newIds);
  }

  return [absentIds, togglePlayer];
}
