import sortBy from 'lodash/sortBy';

import type { Position } from '@/services/location/LocationService';
import { computeDistanceKm } from '@/utils/distance';

/** Sorts nearest first. Without `origin`, the order is unchanged. */
export function sortByDistance<Item extends Position>(items: Item[], origin: Position | null): Item[] {
  return origin ? sortBy(items, (item) => computeDistanceKm(origin, item)) : items;
}
