import type { QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { createQueryClient } from '@/api/queryClient';
import { restoreQueryCache } from '@/api/queryPersistence';
import type { Schemas } from '@/api/types';

import { loadSession } from './sessionStorage';

export interface StoredState {
  session: Schemas['Session'] | null;
  queryClient: QueryClient;
}

export async function loadStoredState(queryClient = createQueryClient()): Promise<StoredState> {
  const session = await loadSession();
  await restoreQueryCache(queryClient, session?.profile.id ?? null);
  return { session, queryClient };
}

/** The session and the query cache of the previous run, or null while they load. */
export function useStoredState(): StoredState | null {
  const [storedState, setStoredState] = useState<StoredState | null>(null);
  useEffect(() => void loadStoredState().then(setStoredState), []);
  return storedState;
}
