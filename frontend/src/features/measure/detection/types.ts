import type { Circle, PhotoSize } from '../geometry/types';

export type DetectedCircle = Circle & { isUncertain: boolean };

export interface Detection {
  photoSize: PhotoSize;
  jack: DetectedCircle | null;
  boules: DetectedCircle[];
}

/** A local maximum of the locator's heatmap, with a `score` from 0 to 1. */
export type Proposal = Circle & { score: number };

/** The refiner's estimate for one circle. What the two probabilities leave is the background's. */
export interface Candidate extends Circle {
  bouleProbability: number;
  jackProbability: number;
  /** Expected error of the centre and radius, as a fraction of the radius. */
  errorRatio: number;
}
