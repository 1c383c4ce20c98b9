import type { AccelerometerSample, Vector3 } from '@/services/accelerometer/Accelerometer';

import { computeDistance, computeMeanGravity } from '../reading/vector';
import {
  computeCalibration,
  findReadingError,
  isPlausibleCalibration,
  type Calibration,
  type CalibrationError,
} from './calibration';

/** Samples are discarded for this long, while the vibration from the tap decays. */
const SETTLE_DURATION_MS = 800;
/** Includes SETTLE_DURATION_MS. */
export const READING_DURATION_MS = 2400;

// An accelerometer cannot measure a turn on a table, but it shows a phone that was never handled.
// Two readings in the same direction would store the table's slope as the offset.
const MIN_HANDLING_DEVIATION_G = 0.035;
const MIN_HANDLING_DURATION_MS = 150;

export interface CalibrationSession {
  /** Null until the first reading has succeeded. */
  firstGravity: Vector3 | null;
  /** How long the sensor has deviated from `firstGravity`. */
  handlingDurationMs: number;
  lastTimestampMs: number;
  /** The samples of the reading in progress; null between readings. */
  readingSamples: AccelerometerSample[] | null;
  error: CalibrationError | null;
  result: Calibration | null;
}

export const INITIAL_SESSION: CalibrationSession = {
  firstGravity: null,
  handlingDurationMs: 0,
  lastTimestampMs: 0,
  readingSamples: null,
  error: null,
  result: null,
};

export function startReading(session: CalibrationSession): CalibrationSession {
  const isUnturned = session.firstGravity && session.handlingDurationMs < MIN_HANDLING_DURATION_MS;
  return isUnturned ? { ...session, error: 'notTurned' } : { ...session, readingSamples: [], error: null };
}

function finishReading(session: CalibrationSession, samples: AccelerometerSample[]): CalibrationSession {
  const idleSession = { ...session, readingSamples: null };
  const error = findReadingError(samples);
  if (error) return { ...idleSession, error };

  const gravity = computeMeanGravity(samples);
  if (!session.firstGravity) return { ...idleSession, firstGravity: gravity };

  const result = computeCalibration(session.firstGravity, gravity);
  return isPlausibleCalibration(result)
    ? { ...idleSession, result }
    : { ...INITIAL_SESSION, error: 'implausible' };
}

/** Advances the session by one uncalibrated sample. */
export function addSample(
  previousSession: CalibrationSession,
  sample: AccelerometerSample,
): CalibrationSession {
  const { firstGravity, handlingDurationMs, lastTimestampMs, readingSamples } = previousSession;
  const isHandled = firstGravity && computeDistance(sample.gravity, firstGravity) > MIN_HANDLING_DEVIATION_G;
  const session = {
    ...previousSession,
    lastTimestampMs: sample.timestampMs,
    handlingDurationMs: handlingDurationMs + (isHandled ? sample.timestampMs - lastTimestampMs : 0),
  };
  if (!readingSamples) return session;

  const samples = [...readingSamples, sample];
  const startTimestampMs = (readingSamples[0] ?? sample).timestampMs;
  if (sample.timestampMs - startTimestampMs < READING_DURATION_MS)
    return { ...session, readingSamples: samples };
  return finishReading(
    session,
    samples.filter(({ timestampMs }) => timestampMs - startTimestampMs >= SETTLE_DURATION_MS),
  );
}
