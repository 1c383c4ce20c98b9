import round from 'lodash/round';

import type { Position } from '@/services/location/LocationService';

/** 0.01 degrees of latitude is about 1.1 km. */
const DECIMAL_COUNT = 2;

export function roundPosition({ lat, lng }: Position): Position {
  return { lat: round(lat, DECIMAL_COUNT), lng: round(lng, DECIMAL_COUNT) };
}
