import type { Schemas } from '../../frontend/src/api/types';
import type { Position } from '../../frontend/src/services/location/LocationService';
import { registerAccount, type Account } from './accounts';

/** A player can invite or befriend only someone whom they can see. */
export function enableDiscovery({ api }: Account, { lat, lng }: Position = { lat: 48.08, lng: 7.36 }) {
  return api.patch('/me', { body: { discoverable: true, approxLat: lat, approxLng: lng } });
}

export async function registerDiscoverablePlayer(
  position: Position,
  profile: Schemas['UpdateProfileRequest'],
) {
  const account = await registerAccount();
  await account.api.patch('/me', { body: profile });
  await enableDiscovery(account, position);
  return account;
}
