import type { Schemas } from '@/api/types';
import type { Level } from '@/constants/players';
import { DAYS_PER_WEEK, MINUTE_MS } from '@/constants/time';
import { addDays, getWallClock, isBefore, type WallClock } from '@/features/schedule/wallClock';

export const MIN_PLAYER_COUNT = 2;
export const MAX_PLAYER_COUNT = 24;
export const DEFAULT_PLAYER_COUNT = 6;
export const MAX_DAYS_AHEAD = 365;

const DEFAULT_START_TIME = '18:00';
const LATEST_DEFAULT_START_TIME = '20:00';
const DEFAULT_LEAD_MS = 45 * MINUTE_MS;
const START_STEP_MS = 30 * MINUTE_MS;
/** The server accepts a start that is this far in the past, for a game that begins now. */
const PAST_START_TOLERANCE_MS = 5 * MINUTE_MS;

export interface GameDraft extends WallClock {
  field: Schemas['Field'] | null;
  level: Level;
  maxPlayers: number;
  visibility: Schemas['Visibility'];
  guests: Schemas['GuestInput'][];
}

export type CompleteGameDraft = GameDraft & { field: Schemas['Field'] };

/** Messages by form section. `request` is a failure that concerns no input. */
export type DraftErrors = Partial<Record<'start' | 'field' | 'maxPlayers' | 'request', string>>;

/** Returns 18:00 today, the next half hour with some notice on an evening, or 18:00 tomorrow. */
export function getDefaultStart(nowMs: number, timeZone?: string): WallClock {
  const today = getWallClock(nowMs, timeZone).localDate;
  const earliest = getWallClock(
    Math.ceil((nowMs + DEFAULT_LEAD_MS) / START_STEP_MS) * START_STEP_MS,
    timeZone,
  );
  const defaultStart = { localDate: today, localTime: DEFAULT_START_TIME };
  if (isBefore(earliest, defaultStart)) return defaultStart;
  if (isBefore({ localDate: today, localTime: LATEST_DEFAULT_START_TIME }, earliest)) {
    return { localDate: addDays(today, 1), localTime: DEFAULT_START_TIME };
  }
  return earliest;
}

export function isStartInPast(draft: GameDraft, nowMs: number): boolean {
  return isBefore(draft, getWallClock(nowMs - PAST_START_TOLERANCE_MS, draft.field?.timeZone));
}

export function createEditDraft(game: Schemas['GameDetail']): CompleteGameDraft {
  const { localDate, localTime, field, level, maxPlayers, visibility } = game;
  return { localDate, localTime, field, level, maxPlayers, visibility, guests: [] };
}

/** Copies `game` and its guests to the first later week that is in the future, at the same local time. */
export function createRepeatDraft(
  game: Schemas['GameDetail'],
  nowMs: number,
  createId: () => string,
): CompleteGameDraft {
  const now = getWallClock(nowMs, game.field.timeZone);
  let localDate = addDays(game.localDate, DAYS_PER_WEEK);
  while (isBefore({ localDate, localTime: game.localTime }, now))
    localDate = addDays(localDate, DAYS_PER_WEEK);

  const guests = game.participants.flatMap(({ isGuest, name, role, level }) =>
    isGuest && name !== null ? [{ id: createId(), name, role, level }] : [],
  );
  return { ...createEditDraft(game), localDate, guests };
}

/** Returns the largest format that `playerCount` fills with whole matches. */
export function getSuggestedFormat(playerCount: number): 'singles' | 'doubles' | 'triples' | 'uneven' {
  if (playerCount % 6 === 0) return 'triples';
  if (playerCount % 4 === 0) return 'doubles';
  return playerCount === 2 ? 'singles' : 'uneven';
}

export function buildGameSettings(
  draft: CompleteGameDraft,
): Omit<Schemas['CreateGameRequest'], 'id' | 'guests'> {
  const { localDate, localTime, field, level, maxPlayers, visibility } = draft;
  return { localDate, localTime, fieldId: field.id, level, maxPlayers, visibility };
}
