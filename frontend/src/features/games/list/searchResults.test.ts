import { listGames } from '@/api/gameCache';
import { createField, createGame } from '@test/factories';
import { MARSEILLE } from '@test/fakeLocation';

import { insertGame, matchesSearch, selectListedGames } from './searchResults';

const SEARCH = { ...MARSEILLE, radius: 10 };
const NOW_MS = Date.parse('2027-03-20T12:00:00Z');
const EARLY_GAME = createGame({ startsAt: '2027-03-21T12:00:00Z' });
const LATE_GAME = createGame({ startsAt: '2027-03-22T12:00:00Z' });

const createPages = (items, nextCursor = null) => ({
  pages: [{ items, nextCursor }],
  pageParams: [undefined],
});

it.each([
  ['another level', { level: 'expert' }, {}],
  ['too few spots', { minFree: 4 }, {}],
  ['another field', { fieldId: 'other' }, {}],
  ['a field beyond the radius', {}, { field: createField({ lat: MARSEILLE.lat + 0.1 }) }],
  ['a start in the past', {}, { startsAt: '2027-03-20T11:00:00Z' }],
  ['a cancelled state', {}, { state: 'cancelled' }],
])('rejects a game with %s', (_name, filters, overrides) => {
  expect(matchesSearch(createGame(overrides), { ...SEARCH, ...filters }, NOW_MS)).toBe(false);
});

it('accepts a game that meets every filter', () => {
  const search = { ...SEARCH, level: EARLY_GAME.level, minFree: 3, fieldId: EARLY_GAME.field.id };

  expect(matchesSearch(EARLY_GAME, search, NOW_MS)).toBe(true);
});

it('lists each game once, soonest first', () => {
  expect(selectListedGames([LATE_GAME, EARLY_GAME, LATE_GAME], SEARCH, NOW_MS)).toEqual([
    EARLY_GAME,
    LATE_GAME,
  ]);
});

it('inserts a game that starts within the loaded pages', () => {
  expect(listGames(insertGame(createPages([LATE_GAME], 'cursor'), EARLY_GAME))).toHaveLength(2);
});

it('leaves a later game to the next page', () => {
  expect(insertGame(createPages([EARLY_GAME], 'cursor'), LATE_GAME)).toBeUndefined();
});
