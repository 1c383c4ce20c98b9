import mapValues from 'lodash/mapValues';

import type { AccelerometerSample, Vector3 } from '@/services/accelerometer/Accelerometer';

import { findHighSide, type Side } from './highSide';
import { computeMotionG } from './motion';
import { createThresholdState, updateThreshold, type Threshold, type ThresholdState } from './threshold';
import { filterGravity } from './tiltFilter';
import { computeTiltDegrees } from './vector';

export const LEVEL_LIMIT_DEGREES = 3;
export const DISTORTION_LIMIT_DEGREES = 10;
const HISTORY_WINDOW_MS = 450;
/** A shorter history cannot show that the phone is still. */
const STARTUP_DURATION_MS = 200;

const THRESHOLDS = {
  level: { input: 'tiltDegrees', limit: LEVEL_LIMIT_DEGREES, margin: 0.5 },
  undistorted: { input: 'tiltDegrees', limit: DISTORTION_LIMIT_DEGREES, margin: 1 },
  facingGround: { input: 'tiltDegrees', limit: 50, margin: 3 },
  screenUp: { input: 'tiltDegrees', limit: 120, margin: 3 },
  still: { input: 'motionG', limit: 0.06, margin: 0.01 },
  unshaken: { input: 'motionG', limit: 0.25, margin: 0.05 },
} as const satisfies Record<string, Threshold & { input: string }>;

type ThresholdName = keyof typeof THRESHOLDS;

export type LevelStatus = 'starting' | 'level' | 'tilted' | 'distorted' | 'upright' | 'screenDown' | 'moving';

export interface LevelState {
  /** The last HISTORY_WINDOW_MS of samples, oldest first. */
  samples: AccelerometerSample[];
  startedAtMs: number;
  timestampMs: number;
  /** Filtered. */
  gravity: Vector3;
  tiltDegrees: number;
  highSide: Side;
  thresholds: Record<ThresholdName, ThresholdState>;
}

function createLevelState({ gravity, timestampMs }: AccelerometerSample): LevelState {
  return {
    samples: [],
    startedAtMs: timestampMs,
    timestampMs,
    gravity,
    tiltDegrees: computeTiltDegrees(gravity),
    highSide: 'top',
    thresholds: mapValues(THRESHOLDS, () => createThresholdState(true, timestampMs)),
  };
}

/** Advances the level by one sample. `previousState` is null for the first sample. */
export function updateLevelState(previousState: LevelState | null, sample: AccelerometerSample): LevelState {
  const { timestampMs } = sample;
  const isContinuous = previousState && timestampMs - previousState.timestampMs <= HISTORY_WINDOW_MS;
  const state = isContinuous ? previousState : createLevelState(sample);

  const samples = [...state.samples, sample].filter(
    (candidate) => timestampMs - candidate.timestampMs <= HISTORY_WINDOW_MS,
  );
  const intervalMs = timestampMs - state.timestampMs;
  const gravity = filterGravity(state.gravity, samples, { timestampMs, intervalMs });
  const inputs = { tiltDegrees: computeTiltDegrees(gravity), motionG: computeMotionG(samples) };

  return {
    samples,
    startedAtMs: state.startedAtMs,
    timestampMs,
    gravity,
    tiltDegrees: inputs.tiltDegrees,
    highSide: findHighSide(gravity, state.highSide),
    thresholds: mapValues(THRESHOLDS, (threshold, name) =>
      updateThreshold(
        state.thresholds[name as ThresholdName],
        threshold,
        inputs[threshold.input],
        timestampMs,
      ),
    ),
  };
}

export function getLevelStatus({ thresholds, startedAtMs, timestampMs }: LevelState): LevelStatus {
  if (timestampMs - startedAtMs < STARTUP_DURATION_MS) return 'starting';
  if (!thresholds.unshaken.isWithin) return 'moving';
  if (!thresholds.screenUp.isWithin) return 'screenDown';
  if (!thresholds.facingGround.isWithin) return 'upright';
  if (!thresholds.undistorted.isWithin) return 'distorted';
  if (!thresholds.level.isWithin) return 'tilted';
  return thresholds.still.isWithin ? 'level' : 'moving';
}
