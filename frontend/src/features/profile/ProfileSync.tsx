import { useEffect, useEffectEvent, type ReactElement } from 'react';

import { useProfileRefresh, useUpdateProfile } from '@/api/profile';
import { roundPosition } from '@/api/roundPosition';
import type { Schemas } from '@/api/types';
import { useIsOffline } from '@/api/useIsOffline';
import { useSession } from '@/context/SessionContext';
import { usePosition } from '@/features/location/usePosition';
import { useLanguage } from '@/locales/useLanguage';

/** Keeps the signed-in profile current, and gives the server the phone's language and approximate position. */
export function ProfileSync(): ReactElement | null {
  const { profile } = useSession();
  const locale = useLanguage();
  const { mutate: updateProfile } = useUpdateProfile();
  // The stored profile may be outdated, so nothing is sent before the server has answered.
  const isRefreshed = useProfileRefresh().isSuccess;

  // Not repeated when the profile changes: two phones in different languages would overwrite each other.
  const sendLocale = useEffectEvent(() => {
    if (profile && profile.locale !== locale) updateProfile({ locale });
  });
  useEffect(() => {
    if (isRefreshed) sendLocale();
  }, [isRefreshed]);

  return isRefreshed && profile?.discoverable ? <PositionSync profile={profile} /> : null;
}

function PositionSync({ profile }: { profile: Schemas['Profile'] }): null {
  const { position } = usePosition();
  const isOffline = useIsOffline();
  const { mutate: updateProfile } = useUpdateProfile();
  const { lat, lng } = position ? roundPosition(position) : {};

  const sendPosition = useEffectEvent((approxLat: number, approxLng: number) => {
    if (approxLat !== profile.approxLat || approxLng !== profile.approxLng)
      updateProfile({ approxLat, approxLng });
  });
  useEffect(() => {
    if (lat !== undefined && lng !== undefined && !isOffline) sendPosition(lat, lng);
  }, [lat, lng, isOffline]);

  return null;
}
