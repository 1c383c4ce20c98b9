import type { UseQueryResult } from '@tanstack/react-query';
import differenceBy from 'lodash/differenceBy';
import { useMemo } from 'react';

import { useFavoriteFields, useNearbyFields } from '@/api/fields';
import type { Field } from '@/api/types';
import type { Position } from '@/services/location/LocationService';

import { sortByDistance } from './sortByDistance';

export interface Courts {
  favorites: Field[];
  /** The nearby fields that are not favorites. */
  suggestions: Field[];
  favoritesQuery: UseQueryResult<Field[]>;
  nearbyQuery: UseQueryResult<Field[]>;
}

/** Both lists are sorted by their distance from `origin`. */
export function useCourts(origin: Position | null): Courts {
  const favoritesQuery = useFavoriteFields();
  const nearbyQuery = useNearbyFields(origin);
  const favorites = useMemo(
    () => sortByDistance(favoritesQuery.data ?? [], origin),
    [favoritesQuery.data, origin],
  );
  const suggestions = useMemo(
    () => sortByDistance(differenceBy(nearbyQuery.data, favorites, 'id'), origin),
    [nearbyQuery.data, favorites, origin],
  );
  return { favorites, suggestions, favoritesQuery, nearbyQuery };
}
