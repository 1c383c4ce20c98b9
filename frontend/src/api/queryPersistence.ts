import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import orderBy from 'lodash/orderBy';
import { z } from 'zod';

import { CACHE_MAX_AGE_MS } from './queryClient';

export const QUERY_CACHE_KEY = 'pitchoun.queryCache';
/** Increment when the data of a persisted query changes shape. */
const FORMAT_VERSION = 1;
/** Android cannot read an AsyncStorage value of more than 2 MB. */
const MAX_CACHE_LENGTH = 900_000;

const storedCacheSchema = z.object({
  buster: z.string(),
  timestamp: z.number(),
  queries: z.array(
    z.looseObject({
      queryKey: z.array(z.unknown()),
      queryHash: z.string(),
      state: z.looseObject({ data: z.unknown(), dataUpdatedAt: z.number() }),
    }),
  ),
});

/** Keeps the most recently updated queries that fit, without their fetch state and errors. */
function serializeCache({ buster, timestamp, clientState }: PersistedClient): string {
  let totalLength = 0;
  const queries = orderBy(clientState.queries, ({ state }) => state.dataUpdatedAt, 'desc')
    .map((query) => ({
      ...query,
      promise: undefined,
      state: {
        ...query.state,
        status: 'success',
        error: null,
        fetchFailureReason: null,
        isInvalidated: true,
      },
    }))
    .filter((query) => {
      const length = JSON.stringify(query).length;
      if (totalLength + length > MAX_CACHE_LENGTH) return false;
      totalLength += length;
      return true;
    });
  return JSON.stringify({ buster, timestamp, queries });
}

function deserializeCache(text: string): PersistedClient {
  const { queries, ...header } = storedCacheSchema.parse(JSON.parse(text));
  return { ...header, clientState: { queries, mutations: [] } } as unknown as PersistedClient;
}

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: QUERY_CACHE_KEY,
  serialize: serializeCache,
  deserialize: deserializeCache,
});

function getBuster(accountId: string | null): string {
  return `${FORMAT_VERSION}:${accountId ?? 'anonymous'}`;
}

/** Loads the cache of `accountId`. A cache that is invalid, expired or another account's is erased. */
export async function restoreQueryCache(queryClient: QueryClient, accountId: string | null): Promise<void> {
  try {
    const buster = getBuster(accountId);
    await persistQueryClientRestore({ queryClient, persister, buster, maxAge: CACHE_MAX_AGE_MS });
  } catch (error) {
    console.warn(`Discarded the unreadable value of ${QUERY_CACHE_KEY}`, error);
  }
}

/** Saves the persisted queries on each change. Returns the unsubscribe function. */
export function persistQueryCache(queryClient: QueryClient, accountId: string | null): () => void {
  return persistQueryClientSubscribe({
    queryClient,
    persister,
    buster: getBuster(accountId),
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) => meta?.isPersisted === true && state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
  });
}

export async function removeQueryCache(): Promise<void> {
  await persister.removeClient();
}
