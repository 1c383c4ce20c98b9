import sumBy from 'lodash/sumBy';

import type { End, Match, Team } from '@/api/matches';

export const DEFAULT_TARGET_SCORE = 13;
export const TIEBREAKER_TARGET_SCORE = 7;

export const SIDES = ['A', 'B'] as const;
export type Side = (typeof SIDES)[number];

export function getTeam(match: Match, side: Side): Team {
  const team = match.teams[SIDES.indexOf(side)];
  if (!team) throw new RangeError(`match.teams.length must be 2, got ${match.teams.length}`);
  return team;
}

export function getSide(match: Match, teamId: string): Side {
  return getTeam(match, 'A').id === teamId ? 'A' : 'B';
}

export function getScores(match: Match): Record<Side, number> {
  return { A: getTeam(match, 'A').score, B: getTeam(match, 'B').score };
}

export function getWinnerSide(match: Match): Side | null {
  return match.winnerTeamId ? getSide(match, match.winnerTeamId) : null;
}

/** Returns `match` with `ends`, and the scores, state and winner that follow from them. */
export function replaceEnds(match: Match, ends: End[]): Match {
  const teams = match.teams.map((team) => {
    const total = sumBy(ends, (end) => (end.teamId === team.id ? end.points : 0));
    return { ...team, score: Math.min(total, match.targetScore) };
  });
  const winner = teams.find((team) => team.score === match.targetScore);
  return { ...match, ends, teams, state: winner ? 'done' : 'playing', winnerTeamId: winner?.id ?? null };
}

/** True for a 13–0 result. */
export function isFanny(match: Match): boolean {
  const scores = match.teams.map((team) => team.score);
  return scores.includes(DEFAULT_TARGET_SCORE) && scores.includes(0);
}

export interface EndHistoryEntry {
  end: End;
  side: Side;
  /** The scores after `end`. */
  scores: Record<Side, number>;
}

/** Lists the ends with their running scores, newest first. */
export function listEndHistory(match: Match): EndHistoryEntry[] {
  return match.ends
    .map((end, index) => ({
      end,
      side: getSide(match, end.teamId),
      scores: getScores(replaceEnds(match, match.ends.slice(0, index + 1))),
    }))
    .reverse();
}
