import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/context/ServicesContext';
import type { DevicePermission } from '@/services/permission';

interface CameraPermissionState {
  /** Null until the first check completes. */
  permission: DevicePermission | null;
  requestPermission: () => void;
}

/** Checks on each focus and each return to the foreground, since the system settings can change it. */
export function useCameraPermission(isFocused: boolean): CameraPermissionState {
  const { camera } = useServices();
  const [permission, setPermission] = useState<DevicePermission | null>(null);

  useEffect(() => {
    if (!isFocused) return;
    const checkPermission = (): void => void camera.getPermission().then(setPermission);
    checkPermission();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') checkPermission();
    });
    return () => subscription.remove();
  }, [camera, isFocused]);

  return { permission, requestPermission: () => void camera.requestPermission().then(setPermission) };
}
