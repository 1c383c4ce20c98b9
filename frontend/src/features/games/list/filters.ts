import type { GameSearch } from '@/api/gameCache';
import type { Schemas } from '@/api/types';
import type { Level } from '@/constants/players';
import type { Position } from '@/services/location/LocationService';

export const RADIUS_OPTIONS_KM = [2, 5, 10, 25, 50] as const;
export const MIN_FREE_OPTIONS = [2, 3, 4, 6] as const;

export interface GameFilters {
  radiusKm: number;
  level: Level | null;
  minFree: number | null;
  field: Schemas['Field'] | null;
}

export const DEFAULT_FILTERS: GameFilters = { radiusKm: 10, level: null, minFree: null, field: null };

export function hasActiveFilters({ level, minFree, field }: GameFilters): boolean {
  return level !== null || minFree !== null || field !== null;
}

export function getWiderRadiusKm(radiusKm: number): number | undefined {
  return RADIUS_OPTIONS_KM.find((option) => option > radiusKm);
}

export function createSearch(
  { lat, lng }: Position,
  { radiusKm, level, minFree, field }: GameFilters,
): GameSearch {
  return {
    lat,
    lng,
    radius: radiusKm,
    level: level ?? undefined,
    minFree: minFree ?? undefined,
    fieldId: field?.id,
  };
}
