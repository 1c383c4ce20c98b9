import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { Schemas } from '../../frontend/src/api/types';
import type { Account } from './accounts';
import { expect } from './fixtures';
import { createField, getLocalDate, publishGame, type Game, type Guest } from './games';
import { getButton } from './locators';

type Match = Schemas['Match'];
type Side = 'A' | 'B';
type EndEntry = [side: Side, points: number];

const TEAM_SIZES = { singles: 1, doubles: 2, triples: 3 };

export const GUESTS: Guest[] = [
  { name: 'Karim', level: 'confirmed', role: 'shooter' },
  { name: 'Tom', level: 'confirmed', role: 'both' },
  { name: 'Odile', level: 'confirmed', role: 'pointer' },
  { name: 'Maël', level: 'confirmed', role: 'shooter' },
  { name: 'Inès', level: 'beginner', role: 'pointer' },
  { name: 'Paulo', level: 'intermediate', role: 'both' },
];

/** Ends that finish 13–9 for team A. */
export const WINNING_ENDS: EndEntry[] = [
  ['A', 3],
  ['B', 3],
  ['A', 2],
  ['B', 1],
  ['A', 4],
  ['B', 3],
  ['A', 2],
  ['B', 2],
  ['A', 2],
];

/** Publishes tomorrow's game on a field far from the other specs' search areas. */
export async function publishGameWithGuests(organizer: Account, guests: Guest[]) {
  const field = await createField(organizer, { lat: 47.657, lng: -2.756 }, 'Place des Lices', 'Vannes');
  return publishGame(organizer, field, {
    localDate: getLocalDate(1),
    maxPlayers: Math.min(guests.length + 2, 24),
    guests,
  });
}

interface MatchOptions extends Partial<Pick<Match, 'format' | 'kind' | 'drawId' | 'seriesId'>> {
  /** The index of the first participant; teams are filled in order from there. */
  startIndex?: number;
  ends?: EndEntry[];
}

export async function startMatch(
  { api }: Account,
  game: Game,
  { format = 'triples', kind = 'normal', startIndex = 0, ends = [], ...ids }: MatchOptions = {},
) {
  const participantIds = game.participants.slice(startIndex).map(({ id }) => id);
  const teams = ['A', 'B'].map((label) => ({
    id: randomUUID(),
    label,
    participantIds: participantIds.splice(0, TEAM_SIZES[format]),
  }));
  let match = await api.post('/matches', {
    body: { id: randomUUID(), gameId: game.id, format, kind, teams, ...ids },
  });
  for (const [side, points] of ends) {
    match = await api.post('/matches/{matchId}/ends', {
      path: { matchId: match.id },
      body: { id: randomUUID(), teamId: teams[side === 'A' ? 0 : 1].id, points },
    });
  }
  return match;
}

export async function fetchGame({ api }: Account, gameId: string) {
  return api.get('/games/{gameId}', { path: { gameId } });
}

export function getTeamsPath(game: Game) {
  return `/games/${game.id}/teams`;
}

export function getMatchPath(match: Match) {
  return `/games/${match.gameId}/matches/${match.id}`;
}

export function getScoreCard(page: Page, t: TFunction, side: Side, score: number) {
  return page.getByLabel(
    new RegExp(`^${t('matches.teamScore', { side, score }).replace(/\s/g, '\\s')}(,|$)`),
  );
}

export async function expectScore(page: Page, t: TFunction, scoreA: number, scoreB: number) {
  await expect(getScoreCard(page, t, 'A', scoreA)).toBeVisible();
  await expect(getScoreCard(page, t, 'B', scoreB)).toBeVisible();
}

export async function addEnd(page: Page, t: TFunction, [side, points]: EndEntry) {
  await getButton(page, t('matches.addEnd')).click();
  await getButton(page, t('matches.addEndSheet.points', { side, count: points })).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Lifts the player `sourceName` by its grip and holds it over `targetName`. */
export async function dragPlayer(page: Page, sourceName: string, targetName: string) {
  const targetBox = await page.getByTestId(`grip-${targetName}`).boundingBox();
  await page.getByTestId(`grip-${sourceName}`).hover();
  await page.mouse.down();
  await page.mouse.move(targetBox.x + targetBox.width / 2, targetBox.y + targetBox.height / 2 + 12, {
    steps: 12,
  });
}
