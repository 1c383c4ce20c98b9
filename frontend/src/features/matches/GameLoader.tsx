import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { classifyError } from '@/api/errors';
import { useGame, type GameReference } from '@/api/games';
import { QueryErrorState } from '@/components/QueryErrorState';
import { Screen } from '@/components/Screen';
import { BackButton, ScreenHeader } from '@/components/ScreenHeader';
import { SignedOutScreen } from '@/components/SignedOutScreen';
import { SkeletonList } from '@/components/SkeletonList';
import { useSession } from '@/context/SessionContext';

import { useQueueState } from './queue/MatchQueueContext';
import type { Game } from './useGameMatches';

interface GameLoaderProps extends GameReference {
  /** The header while the game is loading or has failed to. */
  title: string;
  children: (game: Game) => ReactElement;
}

/** Renders `children` once the game (live or cached) and the stored queue are both available. */
export function GameLoader({ gameId, inviteToken, title, children }: GameLoaderProps): ReactElement {
  const query = useGame(gameId, inviteToken);
  const { isLoaded } = useQueueState();
  const { isSignedIn } = useSession();
  const isNotFound = query.isError && classifyError(query.error).code === 'not_found';

  if (query.data && isLoaded && !isNotFound) return children(query.data);
  if (isNotFound && !isSignedIn) return <MatchSignedOutScreen />;
  return (
    <Screen header={<ScreenHeader title={title} />}>
      {query.isError && isLoaded ? <QueryErrorState query={query} /> : <SkeletonList />}
    </Screen>
  );
}

export function MatchSignedOutScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <SignedOutScreen
      title={t('matches.signedOut.title')}
      message={t('matches.signedOut.message')}
      leading={<BackButton />}
    />
  );
}
