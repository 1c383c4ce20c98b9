import { randomUUID } from 'expo-crypto';

import type { Match } from '@/api/matches';

import { DEFAULT_TARGET_SCORE, getTeam, SIDES, TIEBREAKER_TARGET_SCORE, type Side } from '../rules/scoring';
import type { Operation, OperationOf } from './operations';

export interface EndInput {
  side: Side;
  points: number;
  measurementId?: string;
}

export function getMatchTarget(match: Match): Pick<Operation, 'gameId' | 'matchId'> {
  return { gameId: match.gameId, matchId: match.id };
}

/** Creates one match per pairing. A pairing holds the participant ids of side A, then of side B. */
export function createDrawOperations(
  gameId: string,
  format: Match['format'],
  pairings: string[][][],
): OperationOf<'createMatch'>[] {
  const drawId = randomUUID();
  return pairings.map((pairing) => {
    const matchId = randomUUID();
    const teams = SIDES.map((side, index) => ({
      id: randomUUID(),
      label: side,
      participantIds: pairing[index] ?? [],
    }));
    return {
      type: 'createMatch',
      gameId,
      matchId,
      createdAt: new Date().toISOString(),
      settings: {
        drawId,
        seriesId: matchId,
        format,
        kind: 'normal',
        targetScore: DEFAULT_TARGET_SCORE,
        teams,
      },
    };
  });
}

/** Creates the next match of the series of `match`, with the same players on the same sides. */
export function createReplayOperation(
  match: Match,
  kind: 'rematch' | 'tiebreaker',
): OperationOf<'createMatch'> {
  return {
    type: 'createMatch',
    gameId: match.gameId,
    matchId: randomUUID(),
    createdAt: new Date().toISOString(),
    settings: {
      drawId: match.drawId,
      seriesId: match.seriesId,
      format: match.format,
      kind,
      targetScore: kind === 'tiebreaker' ? TIEBREAKER_TARGET_SCORE : DEFAULT_TARGET_SCORE,
      teams: match.teams.map(({ label, participantIds }) => ({ id: randomUUID(), label, participantIds })),
    },
  };
}

export function createEndOperation(match: Match, { side, ...end }: EndInput): OperationOf<'addEnd'> {
  return {
    type: 'addEnd',
    ...getMatchTarget(match),
    end: { id: randomUUID(), teamId: getTeam(match, side).id, ...end },
  };
}
