import type { Position } from '@/services/location/LocationService';
import { convertToRadians, EARTH_RADIUS_KM } from '@/utils/distance';
import type { Point } from '@/utils/geometry';

export const TILE_SIZE_PT = 256;
const MAX_LATITUDE_DEGREES = 85.0511;

/** Converts to world units: Web Mercator scaled to 0..1, with the origin in the north-west. */
export function projectCoordinates({ lat, lng }: Position): Point {
  const latitude = Math.max(-MAX_LATITUDE_DEGREES, Math.min(MAX_LATITUDE_DEGREES, lat));
  return {
    x: lng / 360 + 0.5,
    y: 0.5 - Math.asinh(Math.tan(convertToRadians(latitude))) / (2 * Math.PI),
  };
}

export function convertKmToWorldUnits(distanceKm: number, latitude: number): number {
  return distanceKm / (2 * Math.PI * EARTH_RADIUS_KM * Math.cos(convertToRadians(latitude)));
}

/** Screen points per world unit. */
export function computeScale(zoom: number): number {
  'worklet';
  return TILE_SIZE_PT * 2 ** zoom;
}
