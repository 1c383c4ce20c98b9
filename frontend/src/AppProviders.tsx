import type { PropsWithChildren, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ConnectionProvider } from '@/api/ConnectionContext';
import { ServicesProvider } from '@/context/ServicesContext';
import { SessionProvider } from '@/context/SessionContext';
import { ToastProvider } from '@/context/ToastContext';
import type { StoredState } from '@/context/useStoredState';
import { MatchQueueProvider } from '@/features/matches/queue/MatchQueueContext';
import type { Services } from '@/services/Services';

export function AppProviders({
  services,
  storedState,
  children,
}: PropsWithChildren<{ services: Services; storedState: StoredState }>): ReactElement {
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <ServicesProvider value={services}>
        <ToastProvider>
          <ConnectionProvider queryClient={storedState.queryClient} initialSession={storedState.session}>
            <SessionProvider>
              <MatchQueueProvider>{children}</MatchQueueProvider>
            </SessionProvider>
          </ConnectionProvider>
        </ToastProvider>
      </ServicesProvider>
    </GestureHandlerRootView>
  );
}
