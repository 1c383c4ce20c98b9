import { useTranslation } from 'react-i18next';

import type { Player } from '@/api/types';
import { useSearchArea } from '@/features/location/useSearchArea';
import { computeDistanceKm } from '@/utils/distance';

/** The distance to `player` in whole kilometres, the precision of a profile's position; null if unknown. */
export function usePlayerDistance({ approxLat: lat, approxLng: lng }: Player): string | null {
  const { t } = useTranslation();
  const { center } = useSearchArea();
  if (!center || lat === null || lng === null) return null;
  return t('players.distance', {
    distanceKm: Math.max(1, Math.round(computeDistanceKm(center, { lat, lng }))),
  });
}
