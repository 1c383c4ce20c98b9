import range from 'lodash/range';

import type { AccelerometerSample, Vector3 } from '@/services/accelerometer/Accelerometer';

import { addTremor, computeGravity, type Tremor } from '../../dev/src/simulatedMotion';

/** A stretch of time during which the phone is held in one way. */
export interface Segment {
  durationMs?: number;
  degrees?: number;
  /** Sweeps linearly from `degrees` to this tilt. */
  endDegrees?: number;
  /** Clockwise from the top edge. */
  highSideDegrees?: number;
  /** Replaces the tilt with a literal sensor value. */
  gravity?: Vector3;
  /** Added to the sensor's x and y axes. */
  offsetG?: [number, number];
  tremor?: Tremor;
  rateHz?: number;
}

export function createSamples(segments: Segment[], startMs = 0): AccelerometerSample[] {
  let timestampMs = startMs;
  return segments.flatMap((segment) => {
    const {
      durationMs = 1000,
      degrees = 0,
      endDegrees = degrees,
      highSideDegrees = 0,
      rateHz = 60,
    } = segment;
    const [offsetX, offsetY] = segment.offsetG ?? [0, 0];
    const sampleCount = Math.round((durationMs * rateHz) / 1000);
    return range(1, sampleCount + 1).map((index) => {
      timestampMs += 1000 / rateHz;
      const tilt = { degrees: degrees + ((endDegrees - degrees) * index) / sampleCount, highSideDegrees };
      const [x, y, z] = segment.gravity ?? computeGravity(tilt);
      return {
        gravity: addTremor([x + offsetX, y + offsetY, z], segment.tremor ?? 'none', timestampMs),
        timestampMs,
      };
    });
  });
}
