import type { PropsWithChildren, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ServicesProvider } from '@/context/ServicesContext';
import { ToastProvider } from '@/context/ToastContext';
import type { Services } from '@/services/Services';

export function AppProviders({
  services,
  children,
}: PropsWithChildren<{ services: Services }>): ReactElement {
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <ServicesProvider value={services}>
        <ToastProvider>{children}</ToastProvider>
      </ServicesProvider>
    </GestureHandlerRootView>
  );
}
