import { CameraView } from 'expo-camera';
import { useEffect, useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { deviceAccelerometer } from '../accelerometer/deviceAccelerometer';
import type { RotationDegrees, ViewfinderProps } from './Camera';
import {
  getAndroidRotation,
  getFocalLength35mm,
  getTaggedRotation,
  trackAndroidRotation,
  type Exif,
} from './photoMetadata';

/** Android selects the closest 4:3 size. iOS keeps its default, since its larger named sizes are 16:9. */
const ANDROID_PICTURE_SIZE = '3264x2448';

// With these options, neither platform rotates the pixels after capture. Only iOS re-encodes the photo.
const PICTURE_OPTIONS = { exif: true, skipProcessing: true, quality: 0.9 };

export function DeviceViewfinder({ ref, isTorchOn, onReady, onUnavailable }: ViewfinderProps): ReactElement {
  const isAndroid = Platform.OS === 'android';
  const cameraRef = useRef<CameraView>(null);
  const trackedRotationRef = useRef<RotationDegrees>(0);
  const [isReady, setIsReady] = useState(false);

  // The native target rotation starts at 0 when the camera opens, so earlier samples must not count.
  useEffect(() => {
    if (!isAndroid || !isReady) return;
    return deviceAccelerometer.subscribe(({ gravity }) => {
      trackedRotationRef.current = trackAndroidRotation(trackedRotationRef.current, gravity);
    });
  }, [isAndroid, isReady]);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const trackedRotation = trackedRotationRef.current;
      const picture = await cameraRef.current?.takePictureAsync(PICTURE_OPTIONS);
      // iOS resolves without a uri when it cannot write the file.
      if (!picture?.uri) throw new Error('takePictureAsync returned no uri');
      const exif: Exif = picture.exif ?? {};
      return {
        uri: picture.uri,
        rotationDegrees: isAndroid
          ? getAndroidRotation({ ...picture, exif }, trackedRotation)
          : getTaggedRotation(exif),
        focalLength35mm: getFocalLength35mm(exif),
      };
    },
  }));

  async function handleCameraReady(): Promise<void> {
    // iOS reports a missing camera as ready, with no lens. Android reports a mount error.
    const lenses = isAndroid ? null : await cameraRef.current?.getAvailableLensesAsync();
    if (lenses?.length === 0) return onUnavailable();
    setIsReady(true);
    onReady();
  }

  return (
    <CameraView
      ref={cameraRef}
      style={{ flex: 1 }}
      facing="back"
      ratio="4:3"
      pictureSize={isAndroid ? ANDROID_PICTURE_SIZE : undefined}
      // iOS applies the initial value before its session runs, and does not apply it again.
      enableTorch={isReady && isTorchOn}
      onCameraReady={() => void handleCameraReady().catch(onUnavailable)}
      onMountError={onUnavailable}
    />
  );
}
