import { interpolate } from 'react-native-reanimated';

import { DISTORTION_LIMIT_DEGREES, LEVEL_LIMIT_DEGREES, type LevelState } from './reading/levelState';

/** Lengths are in dial units; the dial's view box is DIAL_SIZE units wide. */
export const DIAL_SIZE = 260;
export const BUBBLE_RADIUS = 26;
/** The bubble is entirely inside this ring up to LEVEL_LIMIT_DEGREES. */
export const LEVEL_RING_RADIUS = 46;
/** The bubble is entirely inside this ring up to DISTORTION_LIMIT_DEGREES. */
export const DISTORTION_RING_RADIUS = 88;
export const RIM_RADIUS = 116;

const RIM_TILT_DEGREES = 25;
const RING_TILTS_DEGREES = [0, LEVEL_LIMIT_DEGREES, DISTORTION_LIMIT_DEGREES, RIM_TILT_DEGREES];
const RING_OFFSETS = [BUBBLE_RADIUS, LEVEL_RING_RADIUS, DISTORTION_RING_RADIUS, RIM_RADIUS].map(
  (radius) => radius - BUBBLE_RADIUS,
);

/** From the dial's centre, x right and y down. */
export type BubbleOffset = { x: number; y: number };

/** The bubble moves against gravity, toward the high side. */
export function computeBubbleOffset({
  gravity: [x, y],
  tiltDegrees,
}: Pick<LevelState, 'gravity' | 'tiltDegrees'>): BubbleOffset {
  const distance = interpolate(tiltDegrees, RING_TILTS_DEGREES, RING_OFFSETS, 'clamp');
  const directionRadians = Math.atan2(-y, -x);
  return { x: distance * Math.cos(directionRadians), y: distance * Math.sin(directionRadians) };
}
