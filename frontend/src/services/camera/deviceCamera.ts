import { Camera as NativeCamera, PermissionStatus, type PermissionResponse } from 'expo-camera';
import { openSettings } from 'expo-linking';

import type { Camera, CameraPermission } from './Camera';
import { DeviceViewfinder } from './DeviceViewfinder';

function convertPermission({ status, canAskAgain }: PermissionResponse): CameraPermission {
  if (status === PermissionStatus.GRANTED) return 'granted';
  if (status === PermissionStatus.UNDETERMINED) return 'undetermined';
  return canAskAgain ? 'denied' : 'blocked';
}

export const deviceCamera: Camera = {
  getPermission: async () => convertPermission(await NativeCamera.getCameraPermissionsAsync()),
  requestPermission: async () => convertPermission(await NativeCamera.requestCameraPermissionsAsync()),
  openSettings,
  Viewfinder: DeviceViewfinder,
};
