import { useEffect, useEffectEvent, useImperativeHandle, type ReactElement } from 'react';

import type { Camera, Photo, ViewfinderProps } from '@/services/camera/Camera';
import { getFocalLength35mm, getTaggedRotation, type Exif } from '@/services/camera/photoMetadata';

import { usePreviewSettings } from '../previewSettings';
import { findSamplePhoto } from '../samplePhotos';

const STARTUP_DURATION_MS = 250;
const PORTRAIT_ORIENTATION = 6;

async function takePhoto(): Promise<Photo> {
  const { cameraCondition, photo, tilt } = usePreviewSettings.getState();
  if (cameraCondition === 'captureFails') throw new Error('cameraCondition is "captureFails"');
  if (cameraCondition === 'captureHangs') return new Promise(() => undefined);

  const sample = findSamplePhoto(photo);
  // A simulated tilt is not the pose of the photo. Without an orientation, the app stores no gravity.
  const exif: Exif = {
    Orientation: sample && !tilt ? PORTRAIT_ORIENTATION : undefined,
    FocalLenIn35mmFilm: sample?.focalLength35mm,
  };
  return {
    uri: sample?.uri ?? photo,
    rotationDegrees: getTaggedRotation(exif),
    focalLength35mm: getFocalLength35mm(exif),
  };
}

function StandInViewfinder({ ref, isTorchOn, onReady, onUnavailable }: ViewfinderProps): ReactElement {
  const photo = usePreviewSettings((settings) => settings.photo);
  const isMissing = usePreviewSettings((settings) => settings.cameraCondition === 'missing');
  useImperativeHandle(ref, () => ({ takePhoto }));

  const reportStartup = useEffectEvent(() => (isMissing ? onUnavailable() : onReady()));
  useEffect(() => {
    const timer = setTimeout(reportStartup, STARTUP_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isMissing]);

  return (
    <img
      data-testid="viewfinder"
      alt=""
      src={findSamplePhoto(photo)?.uri ?? photo}
      style={{
        width: '100%',
        height: '100%',
        objectFit: 'cover',
        filter: isTorchOn ? 'brightness(1.3)' : '',
      }}
    />
  );
}

// On a phone, the permission changes in the system settings, after which the app returns to the foreground.
usePreviewSettings.subscribe(({ cameraPermission }, previous) => {
  if (cameraPermission !== previous.cameraPermission) document.dispatchEvent(new Event('visibilitychange'));
});

export const standInCamera: Camera = {
  getPermission: async () => usePreviewSettings.getState().cameraPermission,
  async requestPermission() {
    const cameraPermission =
      usePreviewSettings.getState().cameraPermission === 'blocked' ? 'blocked' : 'granted';
    usePreviewSettings.setState({ cameraPermission });
    return cameraPermission;
  },
  openSettings: async () => usePreviewSettings.setState({ cameraPermission: 'granted' }),
  Viewfinder: StandInViewfinder,
};
