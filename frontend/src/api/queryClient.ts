import { QueryClient } from '@tanstack/react-query';

declare module '@tanstack/react-query' {
  interface Register {
    /** `isPersisted` keeps a query's data on the phone for offline use. */
    queryMeta: { isPersisted?: boolean };
  }
}

export const CACHE_MAX_AGE_MS = 14 * 24 * 60 * 60 * 1000;
const STALE_TIME_MS = 30_000;

/** `gcTimeMs` overrides how long unused queries and mutations stay in memory. */
export function createQueryClient(gcTimeMs?: number): QueryClient {
  // With `always` and no retry, an offline call fails at once, and the screen offers the retry.
  const options = { networkMode: 'always', retry: false } as const;
  const gcTime = gcTimeMs ?? CACHE_MAX_AGE_MS;
  return new QueryClient({
    defaultOptions: {
      queries: { ...options, refetchOnReconnect: 'always', staleTime: STALE_TIME_MS, gcTime },
      mutations: { ...options, gcTime: gcTimeMs },
      hydrate: { queries: { gcTime } },
    },
  });
}
