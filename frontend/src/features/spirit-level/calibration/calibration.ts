import meanBy from 'lodash/meanBy';

import type { AccelerometerSample, Vector3 } from '@/services/accelerometer/Accelerometer';

import {
  computeDistance,
  computeMeanGravity,
  computeTiltDegrees,
  DEGREES_PER_RADIAN,
} from '../reading/vector';

/** What the sensor reports on its x and y axes when the phone is truly level. */
export interface Calibration {
  offsetXG: number;
  offsetYG: number;
}

export type CalibrationError = 'moved' | 'notFlat' | 'notTurned' | 'implausible';

const MAX_OFFSET_DEGREES = 4;
const MAX_READING_TILT_DEGREES = 10;
const MAX_MAGNITUDE_ERROR_G = 0.2;
const MAX_NOISE_RMS_G = 0.02;
/** Between the two halves of a reading. A hand-held phone drifts even when its tremor is low. */
const MAX_DRIFT_G = 0.006;

export function applyCalibration(
  { gravity: [x, y, z], timestampMs }: AccelerometerSample,
  { offsetXG, offsetYG }: Calibration,
): AccelerometerSample {
  return { gravity: [x - offsetXG, y - offsetYG, z], timestampMs };
}

export function computeOffsetDegrees({ offsetXG, offsetYG }: Calibration): number {
  return Math.atan(Math.hypot(offsetXG, offsetYG)) * DEGREES_PER_RADIAN;
}

/** Why `samples` cannot serve as a reading of a phone at rest on a table, or null if they can. */
export function findReadingError(samples: AccelerometerSample[]): CalibrationError | null {
  if (samples.length < 2) return 'moved';
  const mean = computeMeanGravity(samples);
  const noiseRmsG = Math.sqrt(meanBy(samples, ({ gravity }) => computeDistance(gravity, mean) ** 2));
  const middleIndex = Math.floor(samples.length / 2);
  const driftG = computeDistance(
    computeMeanGravity(samples.slice(0, middleIndex)),
    computeMeanGravity(samples.slice(middleIndex)),
  );
  if (noiseRmsG > MAX_NOISE_RMS_G || driftG > MAX_DRIFT_G) return 'moved';
  if (Math.abs(Math.hypot(...mean) - 1) > MAX_MAGNITUDE_ERROR_G) return 'implausible';
  return computeTiltDegrees(mean) > MAX_READING_TILT_DEGREES ? 'notFlat' : null;
}

/** A 180° turn on the table negates the table's slope and keeps the sensor's offset, so the mean is the offset. */
export function computeCalibration(firstGravity: Vector3, secondGravity: Vector3): Calibration {
  return {
    offsetXG: (firstGravity[0] + secondGravity[0]) / 2,
    offsetYG: (firstGravity[1] + secondGravity[1]) / 2,
  };
}

export function isPlausibleCalibration(calibration: Calibration): boolean {
  return computeOffsetDegrees(calibration) <= MAX_OFFSET_DEGREES;
}
