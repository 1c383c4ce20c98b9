import NetInfo from '@react-native-community/netinfo';

import { deviceNetwork } from './deviceNetwork';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));

it.each([
  { isConnected: true, expected: true },
  { isConnected: false, expected: false },
  { isConnected: null, expected: true },
])('reports isOnline=$expected when isConnected=$isConnected', ({ isConnected, expected }) => {
  jest.mocked(NetInfo.addEventListener).mockImplementation((emit) => emit({ isConnected }));
  const listener = jest.fn();

  deviceNetwork.subscribe(listener);

  expect(listener).toHaveBeenCalledWith(expected);
});
