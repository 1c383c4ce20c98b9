import { computeDistances } from '../geometry/computeDistances';
import { computeVerdict, type Verdict } from '../geometry/computeVerdict';
import type { Boule, CircleId, PhotoGeometry, Scene } from './types';

export interface MeasuredBoule extends Boule {
  /** Index in `Scene.boules`. */
  index: number;
  /** 1 for the closest boule. */
  rank: number;
  distanceMm: number;
  /** Null for every boule while a circle is to be checked. */
  status: 'scoring' | 'tied' | null;
  point: 'certain' | 'doubtful' | null;
}

export interface SceneResult {
  /** Closest first. */
  boules: MeasuredBoule[];
  verdict: Verdict;
  mmPerPx: number;
  isApproximate: boolean;
  /** The first uncertain circle on which the verdict depends. While it is set, no verdict is shown. */
  circleToCheck: CircleId | null;
}

function getStatus({ tie, points }: Verdict, rank: number): MeasuredBoule['status'] {
  if (tie && !points) return rank <= 2 ? 'tied' : null;
  return rank === 1 ? 'scoring' : null;
}

function getPoint({ points }: Verdict, rank: number, index: number): MeasuredBoule['point'] {
  if (!points || rank > points.count) return null;
  return points.doubtfulIndices.includes(index) ? 'doubtful' : 'certain';
}

/** Returns null when the scene lacks a jack or a boule. */
export function measureScene(
  { jack, boules }: Scene,
  { photoSize, pose }: PhotoGeometry,
): SceneResult | null {
  if (!jack || boules.length === 0) return null;
  const { distancesMm, mmPerPx, isApproximate } = computeDistances({ jack, boules, photoSize, pose });
  const boulesWithDistance = boules.map((boule, index) => ({
    ...boule,
    index,
    distanceMm: distancesMm[index] ?? 0,
  }));
  const verdict = computeVerdict({
    boules: boulesWithDistance,
    isApproximate,
    isJackUncertain: jack.isUncertain,
  });
  const circleToCheck = verdict.circlesToCheck.jack
    ? 'jack'
    : (verdict.circlesToCheck.bouleIndices[0] ?? null);

  const measuredBoules = boulesWithDistance.map((boule) => {
    const rank = verdict.ranking.indexOf(boule.index) + 1;
    const status = circleToCheck === null ? getStatus(verdict, rank) : null;
    const point = circleToCheck === null ? getPoint(verdict, rank, boule.index) : null;
    return { ...boule, rank, status, point };
  });
  measuredBoules.sort((first, second) => first.rank - second.rank);
  return { boules: measuredBoules, verdict, mmPerPx, isApproximate, circleToCheck };
}

export function findMeasuredBoule(
  result: SceneResult | null,
  id: CircleId | null,
): MeasuredBoule | undefined {
  return result?.boules.find(({ index }) => index === id);
}
