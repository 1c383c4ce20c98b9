import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { classifyError } from '@/api/errors';
import { Button } from '@/components/Button';
import { IllustratedScreen } from '@/components/IllustratedScreen';
import { QueryErrorState } from '@/components/QueryErrorState';
import { Screen } from '@/components/Screen';
import { BackButton, ScreenHeader } from '@/components/ScreenHeader';
import { SkeletonList } from '@/components/SkeletonList';
import { useSession } from '@/context/SessionContext';

/** True when the server denies access to the game, whatever the cache still holds. */
export function isGameMissing({ error }: UseQueryResult<unknown>): boolean {
  return ['not_found', 'validation_failed'].includes(classifyError(error).code);
}

/** The screen shown in place of a game that is loading, has failed to load or is not accessible. */
export function GameFallback({ query }: { query: UseQueryResult<unknown> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isSignedIn, requireSignIn } = useSession();

  if (isGameMissing(query)) {
    return (
      <IllustratedScreen
        mood="sad"
        title={t('games.detail.missingTitle')}
        message={t('games.detail.missingMessage')}
        leading={<BackButton />}
      >
        <Button
          label={t('games.detail.seeGames')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Games' }, { pop: true })}
        />
        {!isSignedIn && (
          <Button variant="secondary" label={t('auth.signIn')} onPress={() => requireSignIn()} />
        )}
      </IllustratedScreen>
    );
  }
  return (
    <Screen header={<ScreenHeader title={t('games.detail.title')} />}>
      {query.isError ? <QueryErrorState query={query} /> : <SkeletonList rowCount={4} />}
    </Screen>
  );
}
