import type { Circle, PhotoSize } from '../geometry/types';

export type DetectedCircle = Circle & { isUncertain: boolean };

export interface Detection {
  photoSize: PhotoSize;
  jack: DetectedCircle | null;
  boules: DetectedCircle[];
}

/** A local maximum of the locator's heatmap. */
export interface Proposal extends Circle {
  /** The heatmap's value, from 0 to 1. */
  score: number;
}

/** The refiner's estimate for one circle. What the two probabilities leave is the background's. */
export interface Refinement extends Circle {
  bouleProbability: number;
  jackProbability: number;
  /** Expected error of the centre and radius, as a fraction of the radius. */
  errorRatio: number;
}

/** A refined proposal. */
export type Candidate = Refinement & Pick<Proposal, 'score'>;
