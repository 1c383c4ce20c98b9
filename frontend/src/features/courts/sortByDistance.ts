import sortBy from 'lodash/sortBy';

import { computeDistanceKm } from '@/utils/distance';
import type { Position } from '@/services/location/LocationService';

/** Sorts nearest first. Without `origin`, the order is unchanged. */
export function sortByDistance<Item extends Position>(items: Item[], origin: Position | null): Item[] {
  return origin ? sortBy(items, (item) => computeDistanceKm(origin, item)) : items;
}
