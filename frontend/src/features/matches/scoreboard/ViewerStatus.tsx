import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOffline } from '@/api/useIsOffline';
import { Banner } from '@/components/Banner';
import { OfflineBanner } from '@/components/OfflineBanner';
import { useSession } from '@/context/SessionContext';

import type { Game } from '../useGameMatches';

/** Tells a viewer who cannot score whether the scoreboard is live. */
export function ViewerStatus({ game }: { game: Game }): ReactElement {
  const { t } = useTranslation();
  const { isSignedIn, requireSignIn } = useSession();
  const isOffline = useIsOffline();

  if (game.state === 'cancelled') return <Banner tone="danger" message={t('errors.codes.game_cancelled')} />;
  if (isOffline) return <OfflineBanner />;
  return (
    <Banner
      tone="success"
      icon="radio"
      message={t('matches.watching')}
      action={
        isSignedIn ? undefined : { label: t('matches.signedOut.action'), onPress: () => requireSignIn() }
      }
    />
  );
}
