import meanBy from 'lodash/meanBy';

import type { AccelerometerSample, Vector3 } from '@/services/accelerometer/Accelerometer';

export const DEGREES_PER_RADIAN = 180 / Math.PI;

export function computeDistance(a: Vector3, b: Vector3): number {
  return Math.hypot(a[0] - b[0], a[1] - b[1], a[2] - b[2]);
}

export function normalizeVector([x, y, z]: Vector3): Vector3 {
  const magnitude = Math.hypot(x, y, z);
  return [x / magnitude, y / magnitude, z / magnitude];
}

export function interpolateVector(from: Vector3, to: Vector3, fraction: number): Vector3 {
  return [
    from[0] + (to[0] - from[0]) * fraction,
    from[1] + (to[1] - from[1]) * fraction,
    from[2] + (to[2] - from[2]) * fraction,
  ];
}

/** `samples` must not be empty. */
export function computeMeanGravity(samples: AccelerometerSample[]): Vector3 {
  return [
    meanBy(samples, ({ gravity }) => gravity[0]),
    meanBy(samples, ({ gravity }) => gravity[1]),
    meanBy(samples, ({ gravity }) => gravity[2]),
  ];
}

/** The angle from flat and screen up: 0 when level, 90 when upright, 180 when screen down. */
export function computeTiltDegrees([x, y, z]: Vector3): number {
  return Math.atan2(Math.hypot(x, y), z) * DEGREES_PER_RADIAN;
}
