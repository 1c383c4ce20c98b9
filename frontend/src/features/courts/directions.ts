import type { Schemas } from '@/api/types';

/**
 * Returns the URL that opens the system's map app on `field`. An approximate field is located by its
 * address, since its position is only that of its town.
 */
export function buildDirectionsUrl(
  { lat, lng, address, isApproximate }: Schemas['Field'],
  platform: string,
): string {
  const destination = isApproximate ? encodeURIComponent(address) : `${lat},${lng}`;
  return platform === 'android'
    ? `geo:${lat},${lng}?q=${destination}`
    : `https://maps.apple.com/?daddr=${destination}`;
}
