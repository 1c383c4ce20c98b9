import NetInfo from '@react-native-community/netinfo';

import type { Network } from './Network';

// NetInfo's reachability check sends requests to a third-party host.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const deviceNetwork: Network = {
  // `isConnected` is null while the state is unknown, which must not block requests.
  subscribe: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
