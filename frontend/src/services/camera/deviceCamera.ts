import { Camera as NativeCamera } from 'expo-camera';
import { openSettings } from 'expo-linking';

import type { Camera } from './Camera';
import { DeviceViewfinder } from './DeviceViewfinder';
import { convertPermission } from '../permission';

export const deviceCamera: Camera = {
  getPermission: async () => convertPermission(await NativeCamera.getCameraPermissionsAsync()),
  requestPermission: async () => convertPermission(await NativeCamera.requestCameraPermissionsAsync()),
  openSettings,
  Viewfinder: DeviceViewfinder,
};
