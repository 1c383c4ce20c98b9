import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import { listGames, type GamePages, type GameSearch } from '@/api/gameCache';
import type { Schemas } from '@/api/types';
import { computeDistanceKm } from '@/utils/distance';

import { getGameStatus } from '../gameStatus';

type GameSummary = Schemas['GameSummary'];

function matchesAreaAndFilters(game: Schemas['GameCore'], search: GameSearch): boolean {
  return (
    (search.level === undefined || game.level === search.level) &&
    (search.fieldId === undefined || game.field.id === search.fieldId) &&
    computeDistanceKm(search, game.field) <= search.radius
  );
}

/** True when the server would return `game` for `search`. */
export function matchesSearch(game: Schemas['GameCore'], search: GameSearch, nowMs: number): boolean {
  return (
    getGameStatus(game, nowMs) === 'open' &&
    game.spotsLeft >= (search.minFree ?? 1) &&
    matchesAreaAndFilters(game, search)
  );
}

/** The loaded games to show, soonest first. One whose spots were taken since it was loaded stays. */
export function selectListedGames(games: GameSummary[], search: GameSearch, nowMs: number): GameSummary[] {
  const listedGames = uniqBy(games, 'id').filter(
    (game) => ['open', 'full'].includes(getGameStatus(game, nowMs)) && matchesAreaAndFilters(game, search),
  );
  return sortBy(listedGames, [({ startsAt }) => Date.parse(startsAt), 'id']);
}

/** Adds a game to the loaded pages. Returns undefined when it is there already or belongs to a later page. */
export function insertGame(
  data: GamePages<GameSummary>,
  game: Schemas['GameCore'],
): GamePages<GameSummary> | undefined {
  const lastPage = data.pages.at(-1);
  const games = listGames(data);
  if (!lastPage || games.some(({ id }) => id === game.id)) return undefined;
  const isAfterLoadedGames = games.every(({ startsAt }) => Date.parse(startsAt) < Date.parse(game.startsAt));
  if (lastPage.nextCursor !== null && isAfterLoadedGames) return undefined;

  const summary: GameSummary = { ...game, playerNames: [], viewerRelation: 'none' };
  return {
    ...data,
    pages: [...data.pages.slice(0, -1), { ...lastPage, items: [...lastPage.items, summary] }],
  };
}
