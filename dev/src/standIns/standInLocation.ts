import type { LocationService } from '@/services/location/LocationService';

import type { DevicePermission } from '../../../frontend/src/services/permission';
import { usePreviewSettings } from '../previewSettings';

const PRECISE_ACCURACY_METERS = 8;

function getPermission(): DevicePermission {
  return usePreviewSettings.getState().locationPermission;
}

// A phone's permission changes in the system settings, after which the app returns to the foreground.
usePreviewSettings.subscribe(({ locationPermission }, previous) => {
  if (locationPermission !== previous.locationPermission)
    document.dispatchEvent(new Event('visibilitychange'));
});

/** The simulated user accepts the first prompt, refuses later ones, and grants access in the settings. */
export const standInLocation: LocationService = {
  getPermission: async () => getPermission(),

  async requestPermission() {
    if (getPermission() === 'undetermined') usePreviewSettings.setState({ locationPermission: 'granted' });
    if (getPermission() === 'denied') usePreviewSettings.setState({ locationPermission: 'blocked' });
    return getPermission();
  },

  openSettings: async () => usePreviewSettings.setState({ locationPermission: 'granted' }),

  watchPosition(onPosition, onError) {
    function reportPosition(): void {
      const { position } = usePreviewSettings.getState();
      if (position) onPosition(position);
      else onError(new Error('Location services are disabled'));
    }
    reportPosition();
    return usePreviewSettings.subscribe(({ position }, previous) => {
      if (position !== previous.position) reportPosition();
    });
  },

  async getPrecisePosition() {
    const { position } = usePreviewSettings.getState();
    if (getPermission() !== 'granted') throw new Error('Location permission is not granted');
    if (!position) throw new Error('Location services are disabled');
    return { ...position, accuracyMeters: PRECISE_ACCURACY_METERS };
  },
};
