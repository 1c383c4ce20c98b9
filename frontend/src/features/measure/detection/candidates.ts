import type { Circle } from '../geometry/types';
import type { Candidate, Refinement } from './types';

const DUPLICATE_CENTER_GAP_RATIO = 0.5;
const DUPLICATE_RADIUS_RATIO = 0.55;

export function computeSphereProbability(refinement: Refinement): number {
  return refinement.bouleProbability + refinement.jackProbability;
}

export function computeCenterGap(a: Circle, b: Circle): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}

/** Circles of very different sizes are distinct, since a jack can lie in front of a boule. */
function isSameSphere(a: Circle, b: Circle): boolean {
  const largerRadius = Math.max(a.r, b.r);
  return (
    computeCenterGap(a, b) < DUPLICATE_CENTER_GAP_RATIO * largerRadius &&
    Math.min(a.r, b.r) > DUPLICATE_RADIUS_RATIO * largerRadius
  );
}

/** Keeps the most precise candidate of each sphere, with the best score among its duplicates. */
export function mergeDuplicates(candidates: readonly Candidate[]): Candidate[] {
  const merged: Candidate[] = [];
  const computeRank = (candidate: Candidate): number =>
    candidate.errorRatio / computeSphereProbability(candidate);
  for (const candidate of [...candidates].sort((a, b) => computeRank(a) - computeRank(b))) {
    const original = merged.find((other) => isSameSphere(candidate, other));
    if (original) original.score = Math.max(original.score, candidate.score);
    else merged.push({ ...candidate });
  }
  return merged;
}
