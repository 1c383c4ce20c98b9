import { useEffect, useMemo } from 'react';

import type { Match } from '@/api/matches';
import type { Schemas } from '@/api/types';

import { useMatchQueue, useQueueState } from './queue/MatchQueueContext';
import { projectMatches } from './queue/projectMatches';

export type Game = Schemas['GameDetail'];

/** The matches of `game`, oldest first, as they will be once the queue has been sent. */
export function useGameMatches(game: Game): Match[] {
  const queue = useMatchQueue();
  const { confirmedMatches, operations, isLoaded } = useQueueState();

  useEffect(() => {
    if (isLoaded) queue?.reconcile(game.id, game.matches);
  }, [queue, isLoaded, game]);

  return useMemo(() => {
    const isInGame = ({ gameId }: { gameId: string }): boolean => gameId === game.id;
    return projectMatches(
      [...game.matches, ...confirmedMatches.filter(isInGame)],
      operations.filter(isInGame),
    );
  }, [game, confirmedMatches, operations]);
}

export function getOrganizerParticipantId(game: Game): string | undefined {
  return game.participants.find((participant) => participant.isOrganizer)?.id;
}
