import sortBy from 'lodash/sortBy';

import { computeDistanceKm } from '@/utils/distance';
import type { Coordinates } from '@/features/map/types';

/** Sorts nearest first. Without `origin`, the order is unchanged. */
export function sortByDistance<Item extends Coordinates>(items: Item[], origin: Coordinates | null): Item[] {
  return origin ? sortBy(items, (item) => computeDistanceKm(origin, item)) : items;
}
