import { randomUUID } from 'node:crypto';

import type { Match } from '@/api/matches';
import { createEndOperation } from '@/features/matches/queue/createOperations';
import { applyOperation } from '@/features/matches/queue/projectMatches';
import type { Side } from '@/features/matches/rules/scoring';

import { createGame, createParticipant, createPermissions } from './factories';

type EndEntry = [side: Side, points: number];

/** A singles match between the participants `lea` and `karim`, after `ends`. */
export function createMatch(ends: EndEntry[] = [], overrides: Partial<Match> = {}): Match {
  const id = randomUUID();
  const emptyMatch: Match = {
    id,
    gameId: 'game-id',
    drawId: 'draw-id',
    seriesId: id,
    format: 'singles',
    kind: 'normal',
    targetScore: 13,
    state: 'playing',
    winnerTeamId: null,
    teams: [
      { id: randomUUID(), label: 'A', participantIds: ['lea'], score: 0 },
      { id: randomUUID(), label: 'B', participantIds: ['karim'], score: 0 },
    ],
    ends: [],
    version: 1,
    createdAt: '2037-06-13T16:05:00Z',
    ...overrides,
  };
  return ends.reduce(
    (match, [side, points]) => applyOperation(match, createEndOperation(match, { side, points })),
    emptyMatch,
  );
}

const PLAYER_NAMES = ['Lea', 'Karim', 'Tom', 'Odile', 'Mael', 'Ines', 'Paulo'];

/** A game as its organizer sees it. A participant's id is the name in lower case. */
export function createOrganizedGame(playerCount: number, matches: Match[] = []) {
  return createGame({
    id: 'game-id',
    matches,
    participants: PLAYER_NAMES.slice(0, playerCount).map((name, index) =>
      createParticipant({ id: name.toLowerCase(), name, isOrganizer: index === 0 }),
    ),
    permissions: createPermissions({ canScore: true }),
  });
}
