import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { DiscardGuard } from '@/components/DiscardGuard';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

import { GameFallback } from '../detail/GameFallback';
import { createRepeatDraft } from './gameDraft';
import { GameForm } from './GameForm';
import { PublishFooter } from './PublishFooter';
import { useFormSourceGame } from './useFormSourceGame';
import { useGameForm } from './useGameForm';
import { useScrollToError } from './useScrollToError';

export function RepeatGameScreen({ route }: StaticScreenProps<{ gameId: string }>): ReactElement {
  const { game, query } = useFormSourceGame(route.params.gameId);
  return game ? <RepeatGameForm game={game} /> : <GameFallback query={query} />;
}

function RepeatGameForm({ game }: { game: Schemas['GameDetail'] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [defaults] = useState(() => createRepeatDraft(game, Date.now(), randomUUID));
  const form = useGameForm(defaults);
  const scrollRef = useScrollToError(form.errors);
  const [publishedGameId, setPublishedGameId] = useState<string | null>(null);

  // Leaving in an effect lets DiscardGuard be disabled first.
  useEffect(() => {
    if (publishedGameId) navigation.dispatch(StackActions.replace('GameDetail', { gameId: publishedGameId }));
  }, [publishedGameId, navigation]);

  return (
    <Screen
      scrollRef={scrollRef}
      header={<ScreenHeader title={t('organize.repeatTitle')} />}
      footer={<PublishFooter form={form} onPublished={setPublishedGameId} />}
    >
      <GameForm form={form} />
      <DiscardGuard hasChanges={form.isDirty && !publishedGameId} />
    </Screen>
  );
}
