import type { Field } from '@/api/types';
import { computeDistanceKm } from '@/utils/distance';
import type { Coordinates } from '@/features/map/types';

import { formatDistanceKm } from '@/utils/formatDistanceKm';

/** The distance from `origin`, marked with "≈" when the field's position is only its town's. */
export function formatFieldDistance(field: Field, origin: Coordinates, locale: string): string {
  const distance = formatDistanceKm(computeDistanceKm(origin, field), locale);
  return field.isApproximate ? `≈\u00a0${distance}` : distance;
}

export function describeField(field: Field, origin: Coordinates | null, locale: string): string {
  return origin ? `${formatFieldDistance(field, origin, locale)} · ${field.address}` : field.address;
}
