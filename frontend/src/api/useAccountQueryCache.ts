import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { persistQueryCache, removeQueryCache } from './queryPersistence';

/** Persists the query cache for `accountId`, and empties it when the account changes. */
export function useAccountQueryCache(accountId: string | null): void {
  const queryClient = useQueryClient();
  const cacheOwnerId = useRef(accountId);

  useEffect(() => {
    if (cacheOwnerId.current !== accountId) {
      cacheOwnerId.current = accountId;
      void removeQueryCache();
      void queryClient.resetQueries();
    }
    return persistQueryCache(queryClient, accountId);
  }, [queryClient, accountId]);
}
