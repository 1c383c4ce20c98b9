import { randomInt, randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { Schemas } from '../../frontend/src/api/types';
import { MINUTE_MS } from '../../frontend/src/constants/time';
import { addDays, getWallClock } from '../../frontend/src/features/schedule/wallClock';
import type { Position } from '../../frontend/src/services/location/LocationService';
import { registerAccount, type Account } from './accounts';
import { test as base } from './fixtures';

export type Game = Schemas['GameDetail'];
export type Guest = Omit<Schemas['GuestInput'], 'id'>;

type GameOptions = Partial<Omit<Schemas['CreateGameRequest'], 'guests'>> & { guests?: Guest[] };

/** The date in Paris, `dayCount` days from now. */
export function getLocalDate(dayCount: number) {
  return addDays(getWallClock(Date.now(), 'Europe/Paris').localDate, dayCount);
}

/** A random position in central Asia, so that no other test's game or player is within its search radius. */
export function createIsolatedPosition(): Position {
  return { lat: randomInt(40_000, 60_000) / 1000, lng: randomInt(50_000, 110_000) / 1000 };
}

export function createField(
  { api }: Account,
  position: Position,
  name = 'Place des Lices',
  address = '12 cours Sextius',
) {
  return api.post('/fields', { body: { id: randomUUID(), name, address, ...position } });
}

export function createGuests(names: string[]): Guest[] {
  const levels = ['confirmed', 'intermediate', 'beginner', 'expert'] as const;
  const roles = ['shooter', 'both', 'pointer'] as const;
  return names.map((name, index) => ({
    name,
    level: levels[index % levels.length],
    role: roles[index % roles.length],
  }));
}

export function publishGame(
  { api }: Account,
  field: Schemas['Field'],
  { guests = [], ...options }: GameOptions = {},
) {
  return api.post('/games', {
    body: {
      id: randomUUID(),
      fieldId: field.id,
      localDate: getLocalDate(2),
      localTime: '18:30',
      level: 'intermediate',
      maxPlayers: 4,
      visibility: 'public',
      guests: guests.map((guest) => ({ id: randomUUID(), ...guest })),
      ...options,
    },
  });
}

/** Publishes a game on a field far from the other specs' search areas. */
export async function publishGameOnNewField(
  organizer: Account,
  { startsInMin = 24 * 60, fieldName = 'Place du Marché', maxPlayers = 6 } = {},
) {
  const field = await createField(organizer, { lat: 48.079, lng: 7.358 }, fieldName, 'Colmar');
  const start = getWallClock(Date.now() + startsInMin * MINUTE_MS, field.timeZone);
  return publishGame(organizer, field, { ...start, maxPlayers });
}

export function invitePlayer({ api }: Account, game: Game, { profile }: Account) {
  return api.post('/games/{gameId}/invitations', {
    path: { gameId: game.id },
    body: { playerId: profile.id },
  });
}

export function reserveSpot({ api }: Account, game: Game) {
  return api.post('/games/{gameId}/reserve', { path: { gameId: game.id } });
}

export async function listUpcomingGames({ api }: Account) {
  return (await api.get('/me/games', { query: { period: 'upcoming' } })).items;
}

export function getInvitePath(game: Game) {
  return new URL(game.inviteUrl).pathname;
}

export function getGameCards(page: Page) {
  return page.getByTestId('game-card').filter({ visible: true });
}

export const test = base.extend<{ organizer: Account }>({
  /** Léa. Deleting her account afterwards cancels her games, which frees their area for the next run. */
  organizer: async ({}, use) => {
    const organizer = await registerAccount({ displayName: 'Léa', level: 'confirmed' });
    await use(organizer);
    await organizer.api.delete('/me');
  },
});
