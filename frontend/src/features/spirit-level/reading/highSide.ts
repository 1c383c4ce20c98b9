import type { Vector3 } from '@/services/accelerometer/Accelerometer';

import { DEGREES_PER_RADIAN } from './vector';

/** Directions on the screen, clockwise from the right edge. */
const SIDE_DIRECTIONS_DEGREES = {
  right: 0,
  bottomRight: 45,
  bottom: 90,
  bottomLeft: 135,
  left: 180,
  topLeft: 225,
  top: 270,
  topRight: 315,
} as const;

export type Side = keyof typeof SIDE_DIRECTIONS_DEGREES;

const SIDES = Object.keys(SIDE_DIRECTIONS_DEGREES) as Side[];

/** How much closer another side must be to replace the current one. */
const HYSTERESIS_DEGREES = 16;

/** The highest edge or corner of the screen, which is the one to lower. */
export function findHighSide([x, y]: Vector3, currentSide: Side): Side {
  const directionDegrees = Math.atan2(-y, -x) * DEGREES_PER_RADIAN;
  const computeGapDegrees = (side: Side): number =>
    Math.abs(((SIDE_DIRECTIONS_DEGREES[side] - directionDegrees + 540) % 360) - 180);
  const closestSide = SIDES.reduce((best, side) =>
    computeGapDegrees(side) < computeGapDegrees(best) ? side : best,
  );
  const gainDegrees = computeGapDegrees(currentSide) - computeGapDegrees(closestSide);
  return gainDegrees > HYSTERESIS_DEGREES ? closestSide : currentSide;
}
