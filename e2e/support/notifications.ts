import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { getWallClock } from '../../frontend/src/features/schedule/wallClock';
import type { Account } from './accounts';

export const MINUTE_MS = 60_000;

/** Publishes a game on a field far from the other specs' search areas. */
export async function publishGame(
  { api }: Account,
  { startsInMin = 24 * 60, fieldName = 'Place du Marché', maxPlayers = 6 } = {},
) {
  const field = await api.post('/fields', {
    body: { id: randomUUID(), name: fieldName, address: 'Colmar', lat: 48.079, lng: 7.358 },
  });
  const start = getWallClock(Date.now() + startsInMin * MINUTE_MS, field.timeZone);
  return api.post('/games', {
    body: {
      id: randomUUID(),
      fieldId: field.id,
      ...start,
      level: 'intermediate',
      maxPlayers,
      visibility: 'public',
    },
  });
}

export function reserveSpot({ api }: Account, gameId: string) {
  return api.post('/games/{gameId}/reserve', { path: { gameId } });
}

/** A player can invite or befriend only someone whom they can see. */
export function makeDiscoverable({ api }: Account) {
  return api.patch('/me', { body: { discoverable: true, approxLat: 48.08, approxLng: 7.36 } });
}

export function invitePlayer({ api }: Account, gameId: string, { profile }: Account) {
  return api.post('/games/{gameId}/invitations', { path: { gameId }, body: { playerId: profile.id } });
}

export async function listNotificationKinds({ api }: Account) {
  return (await api.get('/inbox')).notifications.map(({ kind }) => kind);
}

export function readPushState(page: Page) {
  return page.evaluate(() => window.standInPush.state);
}
