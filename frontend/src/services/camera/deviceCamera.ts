import { Camera as NativeCamera } from 'expo-camera';
import { openSettings } from 'expo-linking';

import { convertPermission } from '../permission';
import type { Camera } from './Camera';
import { DeviceViewfinder } from './DeviceViewfinder';

export const deviceCamera: Camera = {
  getPermission: async () => convertPermission(await NativeCamera.getCameraPermissionsAsync()),
  requestPermission: async () => convertPermission(await NativeCamera.requestCameraPermissionsAsync()),
  openSettings,
  Viewfinder: DeviceViewfinder,
};
