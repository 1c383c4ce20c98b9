import { waitFor } from '@testing-library/react-native';
import * as ExpoLocation from 'expo-location';

import { deviceLocation } from './deviceLocation';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3, High: 4 },
  getForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const nativeModule = jest.mocked(ExpoLocation);
const LOCATION = { coords: { latitude: 43.3, longitude: 5.4, accuracy: 12 } };

beforeEach(() => {
  jest.resetAllMocks();
  nativeModule.hasServicesEnabledAsync.mockResolvedValue(true);
  nativeModule.getLastKnownPositionAsync.mockResolvedValue(null);
  nativeModule.watchPositionAsync.mockResolvedValue({ remove: jest.fn() });
});

it.each([
  { status: 'undetermined', canAskAgain: true, expected: 'undetermined' },
  { status: 'granted', canAskAgain: true, expected: 'granted' },
  { status: 'denied', canAskAgain: true, expected: 'denied' },
  { status: 'denied', canAskAgain: false, expected: 'blocked' },
])('maps status=$status, canAskAgain=$canAskAgain to $expected', async ({ expected, ...response }) => {
  nativeModule.getForegroundPermissionsAsync.mockResolvedValue(response);

  expect(await deviceLocation.getPermission()).toBe(expected);
});

it('reports the cached position before the first fix', async () => {
  nativeModule.getLastKnownPositionAsync.mockResolvedValue(LOCATION);
  const onPosition = jest.fn();

  deviceLocation.watchPosition(onPosition, jest.fn());

  await waitFor(() => expect(onPosition).toHaveBeenCalledWith({ lat: 43.3, lng: 5.4 }));
});

it('reports each position of the native watch', async () => {
  nativeModule.watchPositionAsync.mockImplementation(async (_options, emit) => {
    emit(LOCATION);
    return { remove: jest.fn() };
  });
  const onPosition = jest.fn();

  deviceLocation.watchPosition(onPosition, jest.fn());

  await waitFor(() => expect(onPosition).toHaveBeenCalledWith({ lat: 43.3, lng: 5.4 }));
});

it('disables the Android settings dialog', async () => {
  deviceLocation.watchPosition(jest.fn(), jest.fn());

  await waitFor(() => expect(nativeModule.watchPositionAsync).toHaveBeenCalled());
  expect(nativeModule.watchPositionAsync.mock.calls[0][0].mayShowUserSettingsDialog).toBe(false);
});

it('reports an error when location services are disabled', async () => {
  nativeModule.hasServicesEnabledAsync.mockResolvedValue(false);
  const onError = jest.fn();

  deviceLocation.watchPosition(jest.fn(), onError);

  await waitFor(() => expect(onError).toHaveBeenCalled());
});

it('removes a native watch that starts after the caller unsubscribed', async () => {
  const remove = jest.fn();
  nativeModule.watchPositionAsync.mockImplementation(async () => {
    unsubscribe();
    return { remove };
  });

  const unsubscribe = deviceLocation.watchPosition(jest.fn(), jest.fn());

  await waitFor(() => expect(remove).toHaveBeenCalledTimes(1));
});

it('returns a precise position with its accuracy', async () => {
  nativeModule.getCurrentPositionAsync.mockResolvedValue(LOCATION);

  expect(await deviceLocation.getPrecisePosition()).toEqual({ lat: 43.3, lng: 5.4, accuracyMeters: 12 });
});
