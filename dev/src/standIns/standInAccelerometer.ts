import type { Accelerometer, Vector3 } from '@/services/accelerometer/Accelerometer';

import { usePreviewSettings, type PreviewSettings } from '../previewSettings';
import { findSamplePhoto } from '../samplePhotos';
import { addTremor, computeGravity } from '../simulatedMotion';

/** A gap in the timestamps separates two photos, so that no pose is averaged with the previous one. */
const PHOTO_CHANGE_GAP_MS = 1000;
const MAX_QUEUED_DURATION_MS = 2000;

/** Returns undefined for a photo from disk, whose pose is unknown, unless `tilt` overrides it. */
function readSensor(settings: PreviewSettings, timestampMs: number): Vector3 | undefined {
  const { tilt, photo, tremor, sensorOffsetG } = settings;
  const gravity = tilt ? computeGravity(tilt) : findSamplePhoto(photo)?.gravity;
  return gravity && addTremor([gravity[0] + sensorOffsetG, gravity[1], gravity[2]], tremor, timestampMs);
}

/** Samples on a regular clock. Like a phone's sensor, it queues samples while the JS thread is blocked. */
export const standInAccelerometer: Accelerometer = {
  subscribe(listener) {
    let sampledAtMs = performance.now();
    let clockOffsetMs = 0;

    function emitDueSamples(settings: PreviewSettings): void {
      const nowMs = performance.now();
      const intervalMs = 1000 / settings.sensorRateHz;
      sampledAtMs = Math.max(sampledAtMs, nowMs - MAX_QUEUED_DURATION_MS);
      while (sampledAtMs + intervalMs <= nowMs) {
        sampledAtMs += intervalMs;
        const gravity = readSensor(settings, sampledAtMs);
        if (gravity) listener({ gravity, timestampMs: sampledAtMs + clockOffsetMs });
      }
    }

    const timer = setInterval(() => emitDueSamples(usePreviewSettings.getState()), 16);
    const unsubscribe = usePreviewSettings.subscribe((settings, previousSettings) => {
      emitDueSamples(previousSettings);
      if (settings.photo !== previousSettings.photo) clockOffsetMs += PHOTO_CHANGE_GAP_MS;
    });
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  },
};
