import isEqual from 'lodash/isEqual';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { useServices } from '@/context/ServicesContext';
import type { AccelerometerSample, Vector3 } from '@/services/accelerometer/Accelerometer';

import { computeBubbleOffset, type BubbleOffset } from './bubbleGeometry';
import { applyCalibration, type Calibration } from './calibration/calibration';
import { loadCalibration } from './calibration/calibrationStorage';
import { estimateCaptureGravity, WINDOW_AFTER_TAP_MS } from './reading/captureGravity';
import type { Side } from './reading/highSide';
import { getLevelStatus, updateLevelState, type LevelState, type LevelStatus } from './reading/levelState';
import { watchAccelerometer } from './watchAccelerometer';

/** Samples further apart than this are animated between, so that 5 Hz delivery does not look stepped. */
const MAX_UNANIMATED_INTERVAL_MS = 50;
const BUBBLE_ANIMATION_MS = 120;

/** The discrete part of the reading: the only part that causes React renders. */
export type LevelIndication =
  | { status: 'tilted' | 'distorted'; highSide: Side }
  | { status: Exclude<LevelStatus, 'tilted' | 'distorted'> | 'unavailable' };

export interface SpiritLevel {
  indication: LevelIndication;
  bubbleOffset: SharedValue<BubbleOffset>;
  getTiltDegrees: () => number;
  /** Call at the tap. The returned function gives gravity around that instant, in the screen's frame. */
  startGravityCapture: () => () => Vector3 | null;
}

const STARTING_INDICATION: LevelIndication = { status: 'starting' };

function getIndication(state: LevelState): LevelIndication {
  const status = getLevelStatus(state);
  return status === 'tilted' || status === 'distorted' ? { status, highSide: state.highSide } : { status };
}

/** Runs the sensor while `isActive`. The stored calibration is read again on each activation. */
export function useSpiritLevel(isActive: boolean): SpiritLevel {
  const { accelerometer } = useServices();
  const [indication, setIndication] = useState<LevelIndication>(STARTING_INDICATION);
  const bubbleOffset = useSharedValue<BubbleOffset>({ x: 0, y: 0 });
  const stateRef = useRef<LevelState | null>(null);
  const captureRef = useRef<{ samples: AccelerometerSample[]; endTimestampMs: number }>(null);

  useEffect(() => {
    if (!isActive) return;
    let calibration: Calibration | null | undefined;
    let publishedIndication = STARTING_INDICATION;
    void loadCalibration().then((storedCalibration) => (calibration = storedCalibration));

    function publishIndication(nextIndication: LevelIndication): void {
      if (isEqual(nextIndication, publishedIndication)) return;
      publishedIndication = nextIndication;
      setIndication(nextIndication);
    }

    function handleSample(rawSample: AccelerometerSample): void {
      if (calibration === undefined) return;
      const sample = calibration ? applyCalibration(rawSample, calibration) : rawSample;
      const intervalMs = sample.timestampMs - (stateRef.current ?? sample).timestampMs;
      const state = updateLevelState(stateRef.current, sample);
      stateRef.current = state;

      const capture = captureRef.current;
      if (capture && sample.timestampMs <= capture.endTimestampMs) capture.samples.push(sample);

      const offset = computeBubbleOffset(state);
      const isAnimated = intervalMs > MAX_UNANIMATED_INTERVAL_MS;
      bubbleOffset.set(isAnimated ? withTiming(offset, { duration: BUBBLE_ANIMATION_MS }) : offset);
      publishIndication(getIndication(state));
    }

    function discardReading(nextIndication: LevelIndication): void {
      stateRef.current = null;
      publishIndication(nextIndication);
    }

    const unsubscribe = watchAccelerometer(accelerometer, {
      onSample: handleSample,
      onTimeout: () => discardReading({ status: 'unavailable' }),
    });
    return () => {
      unsubscribe();
      discardReading(STARTING_INDICATION);
    };
  }, [accelerometer, bubbleOffset, isActive]);

  const getTiltDegrees = useCallback(() => stateRef.current?.tiltDegrees ?? 0, []);

  const startGravityCapture = useCallback(() => {
    const state = stateRef.current;
    if (!state) return () => null;
    const samples = [...state.samples];
    captureRef.current = { samples, endTimestampMs: state.timestampMs + WINDOW_AFTER_TAP_MS };
    return () => estimateCaptureGravity(samples, state.timestampMs);
  }, []);

  return { indication, bubbleOffset, getTiltDegrees, startGravityCapture };
}
