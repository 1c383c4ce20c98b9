import { useEffect, type ReactElement } from 'react';

import { navigationRef } from '@/context/navigationRef';
import { useSession } from '@/context/SessionContext';
import { NotificationSync } from '@/features/notifications/NotificationSync';
import { ProfileSync } from '@/features/profile/ProfileSync';

/** The measurer needs no account, so an expired session does not interrupt it. */
const MEASURE_ROUTES: (string | undefined)[] = [
  'Measure',
  'Calibration',
  'MeasureResult',
  'SavedMeasurements',
];

/** What a session does on every screen. It navigates, so it mounts once the navigator is ready. */
export function SessionEffects(): ReactElement {
  const { isSignedIn, isExpired, requireSignIn } = useSession();

  useEffect(() => {
    if (isExpired && !MEASURE_ROUTES.includes(navigationRef.getCurrentRoute()?.name)) requireSignIn();
  }, [isExpired, requireSignIn]);

  return (
    <>
      <NotificationSync />
      {isSignedIn && <ProfileSync />}
    </>
  );
}
