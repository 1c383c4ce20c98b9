import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpdateGame } from '@/api/gameMutations';
import type { Schemas } from '@/api/types';
import { DiscardGuard } from '@/components/DiscardGuard';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useSession } from '@/context/SessionContext';
import { useToast } from '@/context/ToastContext';

import { GameFallback } from '../detail/GameFallback';
import { getReservedCount } from '../gameStatus';
import { createEditDraft, buildGameSettings } from './gameDraft';
import { GameForm } from './GameForm';
import { GameFormFooter } from './GameFormFooter';
import { useFormSourceGame } from './useFormSourceGame';
import { useGameForm } from './useGameForm';
import { useScrollToError } from './useScrollToError';

export function EditGameScreen({ route }: StaticScreenProps<{ gameId: string }>): ReactElement {
  const { game, query } = useFormSourceGame(route.params.gameId);
  return game ? <EditGameForm game={game} /> : <GameFallback query={query} />;
}

function EditGameForm({ game }: { game: Schemas['GameDetail'] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const { requireSignIn } = useSession();
  const form = useGameForm(createEditDraft(game));
  const scrollRef = useScrollToError(form.errors);
  const { mutate: updateGame, isPending, isSuccess } = useUpdateGame();

  // Leaving in an effect lets DiscardGuard be disabled first.
  useEffect(() => {
    if (!isSuccess) return;
    showToast({ message: t('organize.saved') });
    navigation.goBack();
  }, [isSuccess, navigation, showToast, t]);

  function saveChanges(): void {
    const isStartUnchanged =
      form.draft.localDate === game.localDate && form.draft.localTime === game.localTime;
    const draft = form.validateDraft({ isPastStartAllowed: isStartUnchanged });
    if (!draft) return;
    requireSignIn(() =>
      updateGame({ gameId: game.id, body: buildGameSettings(draft) }, { onError: form.showFailure }),
    );
  }

  return (
    <Screen
      scrollRef={scrollRef}
      header={<ScreenHeader title={t('organize.editTitle')} />}
      footer={
        <GameFormFooter
          label={t('organize.save')}
          errors={form.errors}
          isSubmitting={isPending}
          onSubmit={saveChanges}
        />
      }
    >
      <GameForm form={form} reservedCount={getReservedCount(game)} />
      <DiscardGuard hasChanges={form.isDirty && !isSuccess} />
    </Screen>
  );
}
