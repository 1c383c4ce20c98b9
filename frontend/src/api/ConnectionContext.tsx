import { focusManager, onlineManager, QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import {
  createContext,
  use,
  useEffect,
  useLayoutEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/context/ServicesContext';

import { createConnection, type Connection } from './connection';
import type { Schemas } from './types';

const ConnectionContext = createContext<Connection | null>(null);

interface ConnectionProviderProps extends PropsWithChildren {
  queryClient: QueryClient;
  initialSession: Schemas['Session'] | null;
}

export function ConnectionProvider({
  queryClient,
  initialSession,
  children,
}: ConnectionProviderProps): ReactElement {
  const services = useServices();
  const [connection] = useState(() => createConnection(services, queryClient, initialSession));

  // A layout effect runs before the effects of `children`, which may open the socket.
  useLayoutEffect(() => {
    onlineManager.setEventListener((setIsOnline) =>
      services.network.subscribe((isOnline) => {
        if (isOnline) connection.isServerReachable.set(true);
        setIsOnline(isOnline);
        connection.realtime.setIsOnline(isOnline);
      }),
    );
  }, [services.network, connection]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return (
    <QueryClientProvider client={queryClient}>
      <ConnectionContext value={connection}>{children}</ConnectionContext>
    </QueryClientProvider>
  );
}

export function useConnection(): Connection {
  const connection = use(ConnectionContext);
  if (!connection) throw new Error('useConnection was called outside ConnectionProvider');
  return connection;
}
