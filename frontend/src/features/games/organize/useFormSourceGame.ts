import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useGame } from '@/api/games';
import type { Schemas } from '@/api/types';

interface FormSourceGame {
  game: Schemas['GameDetail'] | undefined;
  query: UseQueryResult<unknown>;
}

/** The game that a form starts from. It outlives the cache reset of an expired session, and so does the form. */
export function useFormSourceGame(gameId: string): FormSourceGame {
  const query = useGame(gameId);
  const [game, setGame] = useState(query.data);
  if (query.data && query.data !== game) setGame(query.data);
  return { game: query.data ?? game, query };
}
