import type { AccelerometerSample, Vector3 } from '@/services/accelerometer/Accelerometer';
import type { RotationDegrees } from '@/services/camera/Camera';

import { computeDistance, computeMeanGravity, normalizeVector } from './vector';

// Neither platform reports when the exposure happens. It follows the tap by the shutter lag.
const WINDOW_BEFORE_TAP_MS = 200;
export const WINDOW_AFTER_TAP_MS = 300;

const MAX_DEVIATION_G = 0.12;
const MAX_MAGNITUDE_ERROR_G = 0.2;
const MIN_INLIER_FRACTION = 0.6;

function computeMedianGravity(samples: AccelerometerSample[]): Vector3 {
  const computeMedian = (axis: 0 | 1 | 2): number =>
    samples.map(({ gravity }) => gravity[axis]).sort((a, b) => a - b)[Math.floor(samples.length / 2)] ?? 0;
  return [computeMedian(0), computeMedian(1), computeMedian(2)];
}

/**
 * The unit gravity vector around the tap, in the screen's frame, without outliers such as the finger's
 * impact. Null when there is no sample, or when the phone moved too much for the samples to give its tilt.
 */
export function estimateCaptureGravity(
  samples: AccelerometerSample[],
  tapTimestampMs: number,
): Vector3 | null {
  const windowSamples = samples.filter(
    ({ timestampMs }) =>
      timestampMs >= tapTimestampMs - WINDOW_BEFORE_TAP_MS &&
      timestampMs <= tapTimestampMs + WINDOW_AFTER_TAP_MS,
  );
  const median = computeMedianGravity(windowSamples);
  if (Math.abs(Math.hypot(...median) - 1) > MAX_MAGNITUDE_ERROR_G) return null;

  const inliers = windowSamples.filter(({ gravity }) => computeDistance(gravity, median) <= MAX_DEVIATION_G);
  if (inliers.length < windowSamples.length * MIN_INLIER_FRACTION) return null;
  return normalizeVector(computeMeanGravity(inliers));
}

/** Expresses a screen-frame vector in the frame of a photo that is rotated clockwise by `rotationDegrees`. */
export function rotateToPhotoFrame([x, y, z]: Vector3, rotationDegrees: RotationDegrees): Vector3 {
  switch (rotationDegrees) {
    case 0:
      return [x, y, z];
    case 90:
      return [-y, x, z];
    case 180:
      return [-x, -y, z];
    case 270:
      return [y, -x, z];
  }
}
