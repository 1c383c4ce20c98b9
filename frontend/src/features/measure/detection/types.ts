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

export interface Outline extends Circle {
  /** Expected error of the centre and radius, as a fraction of the radius. */
  errorRatio: number;
}

/** The refiner's estimate for one circle. What the two probabilities leave is the background's. */
export interface Refinement extends Outline {
  bouleProbability: number;
  jackProbability: number;
}

/** A refined proposal. */
export type Candidate = Refinement & Pick<Proposal, 'score'>;
