import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';

import type { ViewfinderProps } from '@/services/camera/Camera';
import type { DevicePermission } from '@/services/permission';

export const FAKE_PHOTO = { uri: 'file:///cache/Camera/photo.jpg', rotationDegrees: 0, focalLength35mm: 24 };

export function createFakeCamera({ permission = 'granted' as DevicePermission, isMissing = false } = {}) {
  const camera = {
    permission,
    isMissing,
    getPermission: async () => camera.permission,
    requestPermission: jest.fn(async () => (camera.permission = 'granted')),
    openSettings: jest.fn(async () => undefined),
    takePhoto: jest.fn(async () => FAKE_PHOTO),
    Viewfinder({ ref, isTorchOn, onReady, onUnavailable }: ViewfinderProps) {
      useImperativeHandle(ref, () => ({ takePhoto: camera.takePhoto }));
      const reportStartup = useEffectEvent(() => (camera.isMissing ? onUnavailable() : onReady()));
      useEffect(() => reportStartup(), []);
      return <View testID={isTorchOn ? 'viewfinder-with-torch' : 'viewfinder'} />;
    },
  };
  return camera;
}
