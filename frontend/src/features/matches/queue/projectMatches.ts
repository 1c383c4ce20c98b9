import type { Match } from '@/api/matches';

import { replaceEnds } from '../rules/scoring';
import type { Operation } from './operations';

/** Predicts the server's answer to `operation`. An operation that the server would ignore or refuse changes nothing. */
export function applyOperation(match: Match | undefined, operation: Operation): Match | undefined {
  if (operation.type === 'createMatch') {
    const { matchId, gameId, createdAt, settings } = operation;
    const teams = settings.teams.map((team) => ({ ...team, score: 0 }));
    const initialState = { state: 'playing', winnerTeamId: null, version: 0 } as const;
    return match ?? { ...settings, ...initialState, id: matchId, gameId, createdAt, teams, ends: [] };
  }
  if (!match || match.state === 'abandoned') return match;
  if (operation.type === 'undoEnd') {
    return match.ends.at(-1)?.id === operation.endId ? replaceEnds(match, match.ends.slice(0, -1)) : match;
  }
  if (match.state === 'done') return match;
  switch (operation.type) {
    case 'addEnd': {
      const { id, teamId, points, measurementId = null } = operation.end;
      if (match.ends.some((end) => end.id === id)) return match;
      return replaceEnds(match, [
        ...match.ends,
        { id, teamId, points, measurementId, number: match.ends.length + 1 },
      ]);
    }
    case 'abandonMatch':
      return { ...match, state: 'abandoned' };
    case 'setTargetScore':
      return match.teams.every((team) => team.score < operation.targetScore)
        ? { ...match, targetScore: operation.targetScore }
        : match;
  }
}

/** Applies `operations` to the highest version of each of `serverMatches`. Abandoned matches are left out. */
export function projectMatches(serverMatches: Match[], operations: Operation[]): Match[] {
  const matchesById = new Map<string, Match>();
  for (const match of serverMatches) {
    if (match.version >= (matchesById.get(match.id)?.version ?? 0)) matchesById.set(match.id, match);
  }
  for (const operation of operations) {
    const match = applyOperation(matchesById.get(operation.matchId), operation);
    if (match) matchesById.set(match.id, match);
  }
  return [...matchesById.values()].filter((match) => match.state !== 'abandoned');
}
