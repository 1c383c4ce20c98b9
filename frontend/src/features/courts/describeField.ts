import type { Field } from '@/api/types';
import type { Position } from '@/services/location/LocationService';
import { computeDistanceKm } from '@/utils/distance';
import { formatDistanceKm } from '@/utils/formatDistanceKm';

/** The distance from `origin`, marked with "≈" when the field's position is only its town's. */
export function formatFieldDistance(field: Field, origin: Position, locale: string): string {
  const distance = formatDistanceKm(computeDistanceKm(origin, field), locale);
  return field.isApproximate ? `≈\u00a0${distance}` : distance;
}

export function describeField(field: Field, origin: Position | null, locale: string): string {
  return origin ? `${formatFieldDistance(field, origin, locale)} · ${field.address}` : field.address;
}
