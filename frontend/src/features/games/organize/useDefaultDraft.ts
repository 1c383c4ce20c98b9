import minBy from 'lodash/minBy';

import { useFavoriteFields } from '@/api/fields';
import { useSession } from '@/context/SessionContext';
import { useSearchArea } from '@/features/location/useSearchArea';
import { useNowMs } from '@/hooks/useNowMs';
import { computeDistanceKm } from '@/utils/distance';

import { DEFAULT_PLAYER_COUNT, getDefaultStart, type GameDraft } from './gameDraft';

/** A favorite beyond this distance is not proposed: the user is probably away from home. */
const MAX_DEFAULT_FIELD_DISTANCE_KM = 50;

/** The New Game defaults: the next evening, the nearest favorite field and the user's own level. */
export function useDefaultDraft(): GameDraft {
  const { profile } = useSession();
  const { center } = useSearchArea();
  const favorites = useFavoriteFields().data ?? [];
  const nowMs = useNowMs();

  const nearbyFavorites = center
    ? favorites.filter((field) => computeDistanceKm(center, field) <= MAX_DEFAULT_FIELD_DISTANCE_KM)
    : favorites;
  const field =
    minBy(nearbyFavorites, (favorite) => (center ? computeDistanceKm(center, favorite) : 0)) ?? null;

  return {
    ...getDefaultStart(nowMs, field?.timeZone),
    field,
    level: profile?.level ?? 'intermediate',
    maxPlayers: DEFAULT_PLAYER_COUNT,
    visibility: 'public',
    guests: [],
  };
}
