import type { AccelerometerSample, Vector3 } from '@/services/accelerometer/Accelerometer';

import { computeDistance, computeMeanGravity, DEGREES_PER_RADIAN, interpolateVector } from './vector';

/** About one period of hand tremor (8 to 12 Hz), which a moving average of this length cancels. */
const AVERAGE_WINDOW_MS = 110;
/** Fewer samples than this in the window cannot resolve the tremor. */
const MIN_AVERAGED_SAMPLE_COUNT = 3;

// The time constant is halved when the input and the output differ by `halvingErrorDegrees`.
const DENSE_TUNING = { restingTimeConstantMs: 250, halvingErrorDegrees: 0.25 };
/** At 5 Hz the whole tremor reaches the second stage, which then trades speed for stability. */
const SPARSE_TUNING = { restingTimeConstantMs: 900, halvingErrorDegrees: 2 };

/**
 * A moving average, then a low-pass filter that is slow for small differences (noise) and fast for large
 * ones (intended movement). Both stages use timestamps, so they tolerate irregular delivery.
 * `samples` ends with the newest sample, at `timestampMs`, which is `intervalMs` after the previous one.
 */
export function filterGravity(
  previousGravity: Vector3,
  samples: AccelerometerSample[],
  { timestampMs, intervalMs }: { timestampMs: number; intervalMs: number },
): Vector3 {
  const windowSamples = samples.filter((sample) => timestampMs - sample.timestampMs < AVERAGE_WINDOW_MS);
  const average = computeMeanGravity(windowSamples);
  // The low-pass stage would retain the noise of the first sample.
  if (samples.length === windowSamples.length) return average;

  const { restingTimeConstantMs, halvingErrorDegrees } =
    windowSamples.length < MIN_AVERAGED_SAMPLE_COUNT ? SPARSE_TUNING : DENSE_TUNING;
  const errorDegrees = computeDistance(average, previousGravity) * DEGREES_PER_RADIAN;
  const timeConstantMs = restingTimeConstantMs / (1 + (errorDegrees / halvingErrorDegrees) ** 2);
  return interpolateVector(previousGravity, average, 1 - Math.exp(-intervalMs / timeConstantMs));
}
