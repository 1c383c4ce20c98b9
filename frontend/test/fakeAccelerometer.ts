import { act } from '@testing-library/react-native';

import type { AccelerometerSample } from '@/services/accelerometer/Accelerometer';

import { createSamples, type Segment } from './sampleSequences';

export function createFakeAccelerometer() {
  const listeners = new Set<(sample: AccelerometerSample) => void>();
  let clockMs = 0;
  return {
    subscribe(listener: (sample: AccelerometerSample) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    isRunning: () => listeners.size > 0,
    /** Delivers the samples one by one, and advances Jest's fake timers in step with them. */
    async play(...segments: Segment[]) {
      for (const sample of createSamples(segments, clockMs)) {
        await act(async () => {
          jest.advanceTimersByTime(Math.round(sample.timestampMs) - Math.round(clockMs));
          listeners.forEach((listener) => listener(sample));
        });
        clockMs = sample.timestampMs;
      }
    },
  };
}
