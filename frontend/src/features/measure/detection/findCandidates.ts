import type { DecodedPhoto } from '@/services/imageDecoder/ImageDecoder';
import type { Model } from '@/services/modelRuntime/ModelRuntime';

import type { Circle } from '../geometry/types';
import { computeCenterGap, computeSphereProbability, mergeDuplicates } from './candidates';
import { refineCircle } from './refineCircle';
import type { Candidate, Proposal } from './types';

const MIN_SCREENING_PROBABILITY = 0.15;
/** A proposal with this score gets its second run even if the first one rejects it. */
const MIN_TRUSTED_SCORE = 0.8;
const MIN_SNAP_PROBABILITY = 0.5;
/** A hand-placed circle can be much smaller or larger than the sphere under it. */
const SNAP_RADIUS_FACTORS = [1, 0.7, 1.4];

function isInsidePhoto({ x, y }: Circle, photo: DecodedPhoto): boolean {
  return x >= 0 && y >= 0 && x <= photo.width && y <= photo.height;
}

/** Screens every proposal with one run of the refiner, and spends another on each distinct survivor. */
export async function findCandidates(
  photo: DecodedPhoto,
  refiner: Model,
  proposals: Proposal[],
): Promise<Candidate[]> {
  const screened: Candidate[] = [];
  for (const proposal of proposals) {
    const candidate = { ...proposal, ...(await refineCircle(photo, refiner, proposal, false)) };
    const isTrusted = proposal.score >= MIN_TRUSTED_SCORE;
    if (isTrusted || computeSphereProbability(candidate) >= MIN_SCREENING_PROBABILITY)
      screened.push(candidate);
  }
  const confirmed: Candidate[] = [];
  for (const candidate of mergeDuplicates(screened)) {
    const second = await refineCircle(photo, refiner, candidate, true);
    confirmed.push({
      ...second,
      score: candidate.score,
      bouleProbability: (candidate.bouleProbability + second.bouleProbability) / 2,
      jackProbability: (candidate.jackProbability + second.jackProbability) / 2,
    });
  }
  return mergeDuplicates(confirmed).filter((candidate) => isInsidePhoto(candidate, photo));
}

/** Returns the outline of the sphere under `approximate`, or null when there is none. */
export async function findSphereUnder(
  photo: DecodedPhoto,
  refiner: Model,
  approximate: Circle,
): Promise<Circle | null> {
  const proposals = SNAP_RADIUS_FACTORS.map((factor) => ({
    ...approximate,
    r: approximate.r * factor,
    score: 0,
  }));
  const sphere = (await findCandidates(photo, refiner, proposals)).find(
    (candidate) =>
      computeSphereProbability(candidate) >= MIN_SNAP_PROBABILITY &&
      computeCenterGap(candidate, approximate) <= candidate.r,
  );
  return sphere ? { x: sphere.x, y: sphere.y, r: sphere.r } : null;
}
