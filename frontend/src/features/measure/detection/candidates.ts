import type { Circle } from '../geometry/types';
import type { Candidate } from './types';

const DUPLICATE_CENTER_GAP_RATIO = 0.5;
const DUPLICATE_RADIUS_RATIO = 0.55;

export function computeSphereProbability(candidate: Candidate): number {
  return candidate.bouleProbability + candidate.jackProbability;
}

export function computeCenterGap(a: Circle, b: Circle): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}

/** Circles of very different sizes are distinct, since a jack can lie in front of a boule. */
export function isSameSphere(a: Circle, b: Circle): boolean {
  const largerRadius = Math.max(a.r, b.r);
  return (
    computeCenterGap(a, b) < DUPLICATE_CENTER_GAP_RATIO * largerRadius &&
    Math.min(a.r, b.r) > DUPLICATE_RADIUS_RATIO * largerRadius
  );
}

/** Keeps the likeliest candidate of each sphere, likeliest first. */
export function removeDuplicates(candidates: readonly Candidate[]): Candidate[] {
  const kept: Candidate[] = [];
  for (const candidate of [...candidates].sort(
    (a, b) => computeSphereProbability(b) - computeSphereProbability(a),
  )) {
    if (!kept.some((other) => isSameSphere(candidate, other))) kept.push(candidate);
  }
  return kept;
}
