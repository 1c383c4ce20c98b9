import round from 'lodash/round';

import type { Position } from '@/services/location/LocationService';

const APPROXIMATE_DECIMAL_COUNT = 2;

/** Rounds to about 1 km, which also keeps a query key stable while the user walks. */
export function roundPosition({ lat, lng }: Position): Position {
  return { lat: round(lat, APPROXIMATE_DECIMAL_COUNT), lng: round(lng, APPROXIMATE_DECIMAL_COUNT) };
}
