import groupBy from 'lodash/groupBy';
import intersection from 'lodash/intersection';
import last from 'lodash/last';
import uniq from 'lodash/uniq';

import type { Match } from '@/api/matches';

import { getWinnerSide, type Side } from './scoring';

// In this module, `matches` are those of one game, oldest first, without abandoned matches.

function listParticipantIds(match: Match): string[] {
  return match.teams.flatMap((team) => team.participantIds);
}

/** Groups `matches` by draw, oldest draw first. */
export function groupByDraw(matches: Match[]): Match[][] {
  return Object.values(groupBy(matches, 'drawId'));
}

export function groupBySeries(matches: Match[]): Match[][] {
  return Object.values(groupBy(matches, 'seriesId'));
}

/** Lists the ids of the participants who played in each draw, oldest draw first. */
export function listDrawHistory(matches: Match[]): string[][] {
  return groupByDraw(matches).map((drawMatches) => uniq(drawMatches.flatMap(listParticipantIds)));
}

/** Lists the latest match of each series in the draw `drawId`. */
export function listParallelMatches(matches: Match[], drawId: string): Match[] {
  return groupBySeries(matches.filter((match) => match.drawId === drawId)).flatMap(
    (series) => last(series) ?? [],
  );
}

export function listSeries(matches: Match[], seriesId: string): Match[] {
  return matches.filter((match) => match.seriesId === seriesId);
}

/** Counts wins by side. Every match of a series keeps the teams on the same sides. */
export function countWins(series: Match[]): Record<Side, number> {
  const countSideWins = (side: Side): number =>
    series.filter((match) => getWinnerSide(match) === side).length;
  return { A: countSideWins('A'), B: countSideWins('B') };
}

export function isSeriesTied(series: Match[]): boolean {
  const wins = countWins(series);
  return wins.A > 0 && wins.A === wins.B;
}

/** Finds the match that forbids reopening or replaying `match`: a later one in its series, or one that its players are in. */
export function findSuccessor(matches: Match[], match: Match): Match | undefined {
  const latestMatch = last(listSeries(matches, match.seriesId));
  if (latestMatch && latestMatch.id !== match.id) return latestMatch;
  return matches.find(
    (other) =>
      other.id !== match.id &&
      other.state === 'playing' &&
      intersection(listParticipantIds(other), listParticipantIds(match)).length > 0,
  );
}

/** Finds the playing match that includes `participantId`, else the first playing match. */
export function findMatchToResume(matches: Match[], participantId: string | undefined): Match | undefined {
  const playingMatches = matches.filter((match) => match.state === 'playing');
  const ownMatch = playingMatches.find((match) =>
    listParticipantIds(match).some((id) => id === participantId),
  );
  return ownMatch ?? playingMatches[0];
}
