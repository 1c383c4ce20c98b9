import type { AccelerometerSample } from '@/services/accelerometer/Accelerometer';

import { computeDistance, computeMeanGravity } from './vector';

/** A single sample this far from the mean is a jolt. */
const JOLT_DEVIATION_G = 0.35;
/** A mean magnitude this far from 1 g is a sustained acceleration, or a faulty sensor. */
const MAX_MAGNITUDE_ERROR_G = 0.2;
/** Ignores the largest quarter of the deviations, so that the phone's own haptic tick is not motion. */
const DEVIATION_QUANTILE = 0.75;

/** How far `samples` deviate from rest, in g. Infinity after a jolt or when they do not measure gravity. */
export function computeMotionG(samples: AccelerometerSample[]): number {
  const meanGravity = computeMeanGravity(samples);
  const deviations = samples.map(({ gravity }) => computeDistance(gravity, meanGravity));
  const hasJolt = Math.max(...deviations) > JOLT_DEVIATION_G;
  if (hasJolt || Math.abs(Math.hypot(...meanGravity) - 1) > MAX_MAGNITUDE_ERROR_G) return Infinity;
  return deviations.sort((a, b) => a - b)[Math.floor(deviations.length * DEVIATION_QUANTILE)] ?? 0;
}
