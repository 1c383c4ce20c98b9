import { BOULE_DIAMETER_MM, JACK_DIAMETER_MM, MAX_BOULE_COUNT } from '../geometry/constants';
import { computeCenterGap, computeSphereProbability } from './candidates';
import type { Candidate, DetectedCircle, Detection } from './types';

const MIN_BOULE_PROBABILITY = 0.5;
/** Low, because a photo nearly always has a jack, and a doubtful one is shown for checking. */
const MIN_JACK_PROBABILITY = 0.3;
const MIN_CERTAIN_PROBABILITY = 0.9;

/** Standard deviations of the logarithm of a radius about its expected value. */
const BOULE_SIZE_DEVIATION = 0.12;
const JACK_SIZE_DEVIATION = 0.2;
/** Perspective adds deviation for each radius of distance from the reference boule, up to a limit. */
const DEVIATION_PER_RADIUS = 0.02;
const MAX_PERSPECTIVE_DEVIATION = 0.25;
/** A false candidate has any size, so the expected size is evidence of a true one. */
const BACKGROUND_SIZE_LIKELIHOOD = 0.15;
const MIN_SIZE_LIKELIHOOD = 0.002;

/** A logistic regression, fitted on rendered validation photos. */
const EVIDENCE_WEIGHTS = { refinerLogit: 1.2, locatorLogit: 0.9, bias: -2.7 };

function computeLogit(probability: number): number {
  const clamped = Math.min(0.9999, Math.max(0.0001, probability));
  return Math.log(clamped / (1 - clamped));
}

/** Rescales the probabilities: a true sphere also has a high heatmap score. */
function combineEvidence(candidate: Candidate): Candidate {
  const sphereProbability = computeSphereProbability(candidate);
  const logit =
    EVIDENCE_WEIGHTS.refinerLogit * computeLogit(sphereProbability) +
    EVIDENCE_WEIGHTS.locatorLogit * computeLogit(candidate.score) +
    EVIDENCE_WEIGHTS.bias;
  const factor = 1 / (1 + Math.exp(-logit)) / sphereProbability;
  return {
    ...candidate,
    bouleProbability: candidate.bouleProbability * factor,
    jackProbability: candidate.jackProbability * factor,
  };
}

/** Returns how well the candidate's size fits `sizeRatio` times that of the boules near it, from 0 to 1. */
function computeSizeLikelihood(
  candidate: Candidate,
  references: Candidate[],
  sizeRatio: number,
  baseDeviation: number,
): number {
  let weightedSum = 0;
  let totalWeight = 0;
  for (const reference of references) {
    const gapInRadii = computeCenterGap(candidate, reference) / reference.r;
    const perspectiveDeviation = Math.min(MAX_PERSPECTIVE_DEVIATION, DEVIATION_PER_RADIUS * gapInRadii);
    const deviation = Math.hypot(baseDeviation, perspectiveDeviation);
    const weight = reference.bouleProbability / (2 + gapInRadii);
    weightedSum +=
      weight * Math.exp(-0.5 * (Math.log(candidate.r / (sizeRatio * reference.r)) / deviation) ** 2);
    totalWeight += weight;
  }
  return Math.max(MIN_SIZE_LIKELIHOOD, weightedSum / totalWeight);
}

/** Updates the candidate's probabilities with what the sizes of the other boules imply. */
function applySizeEvidence(candidate: Candidate, candidates: readonly Candidate[]): Candidate {
  const references = candidates.filter(
    (other) => other !== candidate && other.bouleProbability >= MIN_BOULE_PROBABILITY,
  );
  if (references.length === 0) return candidate;
  const jackSizeRatio = JACK_DIAMETER_MM / BOULE_DIAMETER_MM;
  const boule =
    candidate.bouleProbability * computeSizeLikelihood(candidate, references, 1, BOULE_SIZE_DEVIATION);
  const jack =
    candidate.jackProbability *
    computeSizeLikelihood(candidate, references, jackSizeRatio, JACK_SIZE_DEVIATION);
  const background =
    (1 - candidate.bouleProbability - candidate.jackProbability) * BACKGROUND_SIZE_LIKELIHOOD;
  const total = boule + jack + background;
  return { ...candidate, bouleProbability: boule / total, jackProbability: jack / total };
}

function toDetectedCircle({ x, y, r }: Candidate, probability: number): DetectedCircle {
  return {
    x,
    y,
    r,
    isUncertain: probability < MIN_CERTAIN_PROBABILITY,
  };
}

function selectJack(candidates: Candidate[]): DetectedCircle | null {
  const [best, rival] = candidates
    .filter((candidate) => candidate.jackProbability > MIN_JACK_PROBABILITY)
    .sort((a, b) => b.jackProbability - a.jackProbability);
  if (!best) return null;
  // There is one jack: `best` is it only if `rival` is not.
  const bestOnly = best.jackProbability * (1 - (rival?.jackProbability ?? 0));
  const rivalOnly = (rival?.jackProbability ?? 0) * (1 - best.jackProbability);
  return toDetectedCircle(best, Math.min(best.jackProbability, bestOnly / (bestOnly + rivalOnly)));
}

/** Applies what every scene guarantees: one jack, at most 12 boules, and known relative sizes. */
export function selectCircles(candidates: readonly Candidate[]): Pick<Detection, 'jack' | 'boules'> {
  const combined = candidates.map(combineEvidence);
  const weighed = combined.map((candidate) => applySizeEvidence(candidate, combined));
  const boules = weighed
    .filter((candidate) => candidate.bouleProbability > MIN_BOULE_PROBABILITY)
    .sort((a, b) => b.bouleProbability - a.bouleProbability)
    .slice(0, MAX_BOULE_COUNT)
    .map((candidate) => toDetectedCircle(candidate, candidate.bouleProbability));
  return {
    jack: selectJack(weighed.filter((candidate) => candidate.bouleProbability <= MIN_BOULE_PROBABILITY)),
    boules,
  };
}
