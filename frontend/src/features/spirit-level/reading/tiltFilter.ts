import type { AccelerometerSample, Vector3 } from '@/services/accelerometer/Accelerometer';

import { computeDistance, computeMeanGravity, DEGREES_PER_RADIAN, interpolateVector } from './vector';

/** About one period of hand tremor (8 to 12 Hz), which a moving average of this length cancels. */
const AVERAGE_WINDOW_MS = 110;
const RESTING_TIME_CONSTANT_MS = 250;
/** The difference between input and output at which the time constant is halved. */
const HALVING_ERROR_DEGREES = 0.35;

/**
 * A moving average, then a low-pass filter that is slow for small differences (noise) and fast for large
 * ones (intended movement). Both stages use timestamps, so they hold at any delivery rate.
 * `samples` ends with the newest sample, at `timestampMs`, which is `intervalMs` after the previous one.
 */
export function filterGravity(
  previousGravity: Vector3,
  samples: AccelerometerSample[],
  { timestampMs, intervalMs }: { timestampMs: number; intervalMs: number },
): Vector3 {
  const average = computeMeanGravity(
    samples.filter((sample) => timestampMs - sample.timestampMs < AVERAGE_WINDOW_MS),
  );
  const errorDegrees = computeDistance(average, previousGravity) * DEGREES_PER_RADIAN;
  const timeConstantMs = RESTING_TIME_CONSTANT_MS / (1 + (errorDegrees / HALVING_ERROR_DEGREES) ** 2);
  return interpolateVector(previousGravity, average, 1 - Math.exp(-intervalMs / timeConstantMs));
}
