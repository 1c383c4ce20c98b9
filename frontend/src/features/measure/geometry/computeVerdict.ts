import { APPROXIMATE_TAPE_MARGIN_RATIO, TAPE_MARGIN_MM, TIE_MARGIN_MM } from './constants';
import type { TeamId } from './types';

export interface VerdictBoule {
  distanceMm: number;
  team?: TeamId | null;
  isUncertain?: boolean;
}

export interface VerdictInput {
  boules: readonly VerdictBoule[];
  isApproximate: boolean;
  isJackUncertain?: boolean;
}

export interface TeamPoints {
  team: TeamId;
  /** Includes the doubtful points. */
  count: number;
  /** The counted boules that are within 5 mm of the opponents' best. */
  doubtfulIndices: number[];
  /** True when no opposing boule ends the count: there is none, or an unassigned boule comes first. */
  isAtLeast: boolean;
}

export interface Verdict {
  /** Indices of the boules, closest first. */
  ranking: number[];
  /** The closest boule, also in a tie. Null with no boule. */
  scoringIndex: number | null;
  tie: boolean;
  /** How much further the second boule is. Null with fewer than two boules. */
  marginMm: number | null;
  isTapeSuggested: boolean;
  /** Null when the closest boule has no team, or is tied with a boule that is not a team-mate's. */
  points: TeamPoints | null;
  /** The uncertain circles on which the verdict depends. */
  circlesToCheck: { jack: boolean; bouleIndices: number[] };
}

interface RankedBoule extends VerdictBoule {
  index: number;
}

function computePoints(ranked: RankedBoule[]): TeamPoints | null {
  'worklet';
  const closest = ranked[0];
  const team = closest?.team;
  if (!closest || !team) return null;
  const firstOther = ranked.find((boule) => boule.team !== team);
  if (firstOther && firstOther.distanceMm - closest.distanceMm < TIE_MARGIN_MM) return null;

  const counted = firstOther ? ranked.slice(0, ranked.indexOf(firstOther)) : ranked;
  const opposingDistanceMm =
    ranked.find((boule) => boule.team && boule.team !== team)?.distanceMm ?? Infinity;
  const doubtful = counted.filter((boule) => opposingDistanceMm - boule.distanceMm < TIE_MARGIN_MM);
  return {
    team,
    count: counted.length,
    doubtfulIndices: doubtful.map((boule) => boule.index),
    isAtLeast: !firstOther?.team,
  };
}

export function computeVerdict({ boules, isApproximate, isJackUncertain = false }: VerdictInput): Verdict {
  'worklet';
  const ranked = boules
    .map((boule, index) => ({ ...boule, index }))
    .sort((a, b) => a.distanceMm - b.distanceMm || a.index - b.index);
  const [closest, second] = ranked;
  const marginMm = closest && second ? second.distanceMm - closest.distanceMm : null;
  const approximateMarginMm = isApproximate ? (closest?.distanceMm ?? 0) * APPROXIMATE_TAPE_MARGIN_RATIO : 0;
  const points = computePoints(ranked);
  // The scoring boules decide, and so does the first boule behind them.
  const deciding = ranked.slice(0, (points?.count ?? 1) + 1);

  return {
    ranking: ranked.map((boule) => boule.index),
    scoringIndex: closest?.index ?? null,
    tie: marginMm !== null && marginMm < TIE_MARGIN_MM,
    marginMm,
    isTapeSuggested: marginMm !== null && marginMm < Math.max(TAPE_MARGIN_MM, approximateMarginMm),
    points,
    circlesToCheck: {
      jack: isJackUncertain,
      bouleIndices: deciding.filter((boule) => boule.isUncertain).map((boule) => boule.index),
    },
  };
}
