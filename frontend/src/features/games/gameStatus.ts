import type { Schemas } from '@/api/types';

/** `started`: the start time has passed, but no match has begun. `expired`: none ever did. */
export type GameStatus = Schemas['GameState'] | 'started' | 'expired';

/** The server lists a game as past this long after its start. */
const MAX_GAME_DURATION_MS = 12 * 60 * 60_000;

export function getGameStatus({ state, startsAt }: Schemas['GameCore'], nowMs: number): GameStatus {
  if (state !== 'open' && state !== 'full') return state;
  const elapsedMs = nowMs - Date.parse(startsAt);
  if (elapsedMs >= MAX_GAME_DURATION_MS) return 'expired';
  return elapsedMs >= 0 ? 'started' : state;
}

export function getReservedCount({ maxPlayers, spotsLeft }: Schemas['GameCore']): number {
  return maxPlayers - spotsLeft;
}

export function getSpotsColor(spotsLeft: number): 'textMuted' | 'warning' | 'success' {
  if (spotsLeft === 0) return 'textMuted';
  return spotsLeft === 1 ? 'warning' : 'success';
}
