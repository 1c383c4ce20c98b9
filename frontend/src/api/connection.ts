import type { QueryClient } from '@tanstack/react-query';

import type { Services } from '@/services/Services';
import { Store } from '@/utils/Store';

import { createApiClient, type ApiClient } from './client';
import { RealtimeClient } from './RealtimeClient';
import type { Schemas } from './types';

export interface Connection {
  api: ApiClient;
  realtime: RealtimeClient;
  session: Store<Schemas['Session'] | null>;
  /** The last token that the server answered with a 401. */
  rejectedToken: Store<string | null>;
  /** False from a request that no working server answered until the next answer. */
  isServerReachable: Store<boolean>;
}

export const PROFILE_QUERY_KEY = ['profile'] as const;

export function createConnection(
  { apiUrl, transport }: Services,
  queryClient: QueryClient,
  initialSession: Schemas['Session'] | null,
): Connection {
  const session = new Store(initialSession);
  const rejectedToken = new Store<string | null>(null);
  const isServerReachable = new Store(true);
  const getToken = (): string | null => session.get()?.token ?? null;

  const api = createApiClient({
    apiUrl,
    adapter: transport.httpAdapter,
    getToken,
    onUnauthorized: rejectedToken.set,
    onReachabilityChange: isServerReachable.set,
  });

  const realtime = new RealtimeClient({
    openSocket: (token) => transport.openSocket(apiUrl, token),
    // Events sent while the socket was closed are lost.
    onConnect: () => void queryClient.invalidateQueries(),
    // Only a 401 discards the session, so an HTTP request decides whether it was revoked.
    onRefusal: () => void queryClient.invalidateQueries({ queryKey: PROFILE_QUERY_KEY }),
  });
  realtime.setToken(getToken());

  return { api, realtime, session, rejectedToken, isServerReachable };
}
