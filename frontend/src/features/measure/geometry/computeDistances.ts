import { BOULE_DIAMETER_MM, CENTER_HEIGHT_GAP_MM, JACK_DIAMETER_MM, TOUCHING_DISTANCE_MM } from './constants';
import { computeMeanDiameter, correctForPose, type SceneCircles } from './correctForPose';
import type { CameraPose, PhotoSize } from './types';

export interface DistanceInput extends SceneCircles {
  photoSize: PhotoSize;
  pose: CameraPose;
}

export interface Distances {
  /** Edge-to-edge gap from the jack to each boule, in the order of `boules`. Never negative. */
  distancesMm: number[];
  mmPerPx: number;
  /** True when the pose was missing or unusable, so the circles were measured as they are. */
  isApproximate: boolean;
}

export function isTouching(distanceMm: number): boolean {
  'worklet';
  return distanceMm < TOUCHING_DISTANCE_MM;
}

export function computeDistances(input: DistanceInput): Distances {
  'worklet';
  if (input.boules.length === 0) {
    const mmPerPx = JACK_DIAMETER_MM / (2 * input.jack.r);
    return { distancesMm: [], mmPerPx, isApproximate: input.pose.gravity === null };
  }
  const corrected = correctForPose(input, input.photoSize, input.pose);
  const { jack, boules } = corrected ?? input;
  const mmPerPx = BOULE_DIAMETER_MM / computeMeanDiameter(boules);
  const heightGapPx = corrected === null ? 0 : CENTER_HEIGHT_GAP_MM / mmPerPx;
  const distancesMm = boules.map((boule) => {
    const centerGapPx = Math.hypot(boule.x - jack.x, boule.y - jack.y, heightGapPx);
    return Math.max(0, (centerGapPx - jack.r - boule.r) * mmPerPx);
  });
  return { distancesMm, mmPerPx, isApproximate: corrected === null };
}
