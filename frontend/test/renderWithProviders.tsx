import { NavigationContainer } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createQueryClient } from '@/api/queryClient';
import type { Schemas } from '@/api/types';
import { AppProviders } from '@/AppProviders';
import { navigationRef } from '@/context/navigationRef';
import type { Services } from '@/services/Services';

import { createFakeServer } from '../../dev/src/fakeServer/createFakeServer';
import { FakePush } from '../../dev/src/standIns/FakePush';
import { createFakeCamera } from './fakeCamera';
import { createFakeLocation } from './fakeLocation';
import { FakeNetwork } from './FakeNetwork';
import { FakeSocket } from './FakeSocket';

export { createFakeServer, FakePush };
export { FakeApiError } from '../../dev/src/fakeServer/FakeServer';

export const TEST_TOKEN = 'test-token';

const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

const DEFAULT_SERVICES: Partial<Services> = {
  apiUrl: 'http://api.test',
  camera: createFakeCamera({ permission: 'undetermined' }),
  location: createFakeLocation(),
  mapTiles: { hasTile: () => false, readTile: jest.fn() },
};

export interface RenderOptions {
  /** Signs in as this profile. */
  profile?: Schemas['Profile'];
  server?: ReturnType<typeof createFakeServer>;
  isOnline?: boolean;
  queryClient?: ReturnType<typeof createQueryClient>;
}

/** Renders `element` inside the app's providers. `services` holds the stand-ins that the test needs. */
export function renderWithProviders(
  element: ReactElement,
  services: Partial<Services> = {},
  // An infinite gcTime starts no timer that would outlive the test.
  {
    profile,
    server = createFakeServer(),
    isOnline = true,
    queryClient = createQueryClient(Infinity),
  }: RenderOptions = {},
) {
  const socket = new FakeSocket();
  const network = new FakeNetwork(isOnline);
  const transport: Services['transport'] = {
    httpAdapter: (config) =>
      network.isOnline
        ? server.httpAdapter(config)
        : Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config)),
    openSocket: socket.open,
  };
  const allServices = {
    ...DEFAULT_SERVICES,
    network,
    transport,
    push: new FakePush(),
    ...services,
  } as Services;
  const storedState = { queryClient, session: profile ? { token: TEST_TOKEN, profile } : null };
  server.data.profile ??= profile ?? null;
  const view = render(element, {
    wrapper: ({ children }) => (
      <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
        <AppProviders services={allServices} storedState={storedState}>
          <NavigationContainer ref={navigationRef}>{children}</NavigationContainer>
        </AppProviders>
      </SafeAreaProvider>
    ),
  });
  return { ...view, server, socket, network, queryClient };
}
