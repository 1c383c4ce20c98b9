import random from 'lodash/random';

import type { Schemas } from '../../frontend/src/api/types';
import { registerAccount } from './accounts';

type Position = { lat: number; lng: number };

/** A position in Siberia, so that a spec's search area holds only the players that it creates. */
export function createIsolatedPosition(): Position {
  return { lat: random(52, 70), lng: random(60, 135) };
}

export async function registerDiscoverablePlayer(
  position: Position,
  profile: Schemas['UpdateProfileRequest'],
) {
  const account = await registerAccount();
  await account.api.patch('/me', {
    body: { discoverable: true, approxLat: position.lat, approxLng: position.lng, ...profile },
  });
  return account;
}
