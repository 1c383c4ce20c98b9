import * as ExpoLocation from 'expo-location';
import { Linking } from 'react-native';

import { convertPermission } from '../permission';
import type { LocationService, Position } from './LocationService';

const WATCH_DISTANCE_INTERVAL_METERS = 50;
const MAX_CACHED_POSITION_AGE_MS = 15 * 60_000;

function convertPosition({ coords }: ExpoLocation.LocationObject): Position {
  return { lat: coords.latitude, lng: coords.longitude };
}

export const deviceLocation: LocationService = {
  getPermission: async () => convertPermission(await ExpoLocation.getForegroundPermissionsAsync()),
  requestPermission: async () => convertPermission(await ExpoLocation.requestForegroundPermissionsAsync()),
  openSettings: () => Linking.openSettings(),

  watchPosition(onPosition, onError) {
    let isActive = true;
    let subscription: ExpoLocation.LocationSubscription | undefined;

    async function startWatch(): Promise<void> {
      // With location services off, an Android watch reports neither a position nor an error.
      if (!(await ExpoLocation.hasServicesEnabledAsync())) throw new Error('Location services are disabled');
      const cachedLocation = await ExpoLocation.getLastKnownPositionAsync({
        maxAge: MAX_CACHED_POSITION_AGE_MS,
      });
      if (!isActive) return;
      if (cachedLocation) onPosition(convertPosition(cachedLocation));
      subscription = await ExpoLocation.watchPositionAsync(
        {
          accuracy: ExpoLocation.Accuracy.Balanced,
          distanceInterval: WATCH_DISTANCE_INTERVAL_METERS,
          mayShowUserSettingsDialog: false,
        },
        (location) => onPosition(convertPosition(location)),
        onError,
      );
      if (!isActive) subscription.remove();
    }

    startWatch().catch((error: unknown) => {
      if (isActive) onError(error);
    });
    return () => {
      isActive = false;
      subscription?.remove();
    };
  },

  async getPrecisePosition() {
    const location = await ExpoLocation.getCurrentPositionAsync({ accuracy: ExpoLocation.Accuracy.High });
    return { ...convertPosition(location), accuracyMeters: location.coords.accuracy };
  },
};
