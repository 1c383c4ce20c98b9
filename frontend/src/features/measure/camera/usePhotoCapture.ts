import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';

import { rotateToPhotoFrame } from '@/features/spirit-level/reading/captureGravity';
import type { SpiritLevel } from '@/features/spirit-level/useSpiritLevel';
import type { ViewfinderHandle } from '@/services/camera/Camera';

import type { Capture } from '../routeParams';

/** Android's takePictureAsync never settles when the camera has been unbound. */
export const CAPTURE_TIMEOUT_MS = 10_000;

/** `starting` lasts until the viewfinder is ready. A capture can start from `ready` and from `failed`. */
export type CaptureStatus = 'starting' | 'ready' | 'capturing' | 'failed';

interface PhotoCaptureOptions {
  /** Whether the viewfinder is mounted. A capture that is in progress when it unmounts is dropped. */
  isActive: boolean;
  startGravityCapture: SpiritLevel['startGravityCapture'];
  onCaptured: (capture: Capture) => void;
}

interface PhotoCapture {
  viewfinderRef: RefObject<ViewfinderHandle | null>;
  status: CaptureStatus;
  canCapture: boolean;
  handleViewfinderReady: () => void;
  startCapture: () => void;
}

export function usePhotoCapture({
  isActive,
  startGravityCapture,
  onCaptured,
}: PhotoCaptureOptions): PhotoCapture {
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [status, setStatus] = useState<CaptureStatus>('starting');
  if (!isActive && status !== 'starting') setStatus('starting');
  const canCapture = status === 'ready' || status === 'failed';

  const handleCaptured = useEffectEvent(onCaptured);
  useEffect(() => {
    if (status !== 'capturing') return;
    let isCancelled = false;
    const timeout = setTimeout(() => setStatus('failed'), CAPTURE_TIMEOUT_MS);
    const getScreenGravity = startGravityCapture();

    viewfinderRef.current?.takePhoto().then(
      ({ uri, rotationDegrees, focalLength35mm }) => {
        if (isCancelled) return;
        const screenGravity = getScreenGravity();
        const gravity =
          screenGravity && rotationDegrees !== null
            ? rotateToPhotoFrame(screenGravity, rotationDegrees)
            : null;
        // After the exposure: a vibration during it would blur the photo.
        void impactAsync(ImpactFeedbackStyle.Medium);
        handleCaptured({ photoUri: uri, pose: { gravity, focalLength35mm } });
      },
      (error: unknown) => {
        if (isCancelled) return;
        console.warn('takePhoto failed', error);
        setStatus('failed');
      },
    );
    return () => {
      isCancelled = true;
      clearTimeout(timeout);
    };
  }, [startGravityCapture, status]);

  return {
    viewfinderRef,
    status,
    canCapture,
    // Android reports readiness again each time that the camera reopens.
    handleViewfinderReady: () => setStatus((current) => (current === 'starting' ? 'ready' : current)),
    startCapture: () => setStatus((current) => (current === 'starting' ? current : 'capturing')),
  };
}
