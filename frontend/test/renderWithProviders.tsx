import { NavigationContainer } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppProviders } from '@/AppProviders';
import type { Services } from '@/services/Services';

import { createFakeLocation } from './fakeLocation';

const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

const DEFAULT_SERVICES: Partial<Services> = {
  apiUrl: 'http://api.test',
  location: createFakeLocation(),
  mapTiles: { hasTile: () => false, readTile: jest.fn() },
  network: { subscribe: () => () => undefined },
};

/** Renders `element` inside the app's providers. `services` holds the stand-ins that the test needs. */
export function renderWithProviders(element: ReactElement, services: Partial<Services> = {}) {
  const allServices = { ...DEFAULT_SERVICES, ...services } as Services;
  return render(element, {
    wrapper: ({ children }) => (
      <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
        <AppProviders services={allServices}>
          <NavigationContainer>{children}</NavigationContainer>
        </AppProviders>
      </SafeAreaProvider>
    ),
  });
}
