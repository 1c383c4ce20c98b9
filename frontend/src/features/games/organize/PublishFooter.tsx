import { randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { classifyError } from '@/api/errors';
import { useCreateGame } from '@/api/gameMutations';
import { useGame } from '@/api/games';
import { useSession } from '@/context/SessionContext';
import { useToast } from '@/context/ToastContext';

import { buildGameSettings } from './gameDraft';
import { GameFormFooter } from './GameFormFooter';
import type { GameFormState } from './useGameForm';

interface PublishFooterProps {
  form: GameFormState;
  onPublished: (gameId: string) => void;
}

/** Validates the form, asks for sign-in if needed, and creates the game. */
export function PublishFooter({ form, onPublished }: PublishFooterProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const { requireSignIn } = useSession();
  const creation = useCreateGame();
  // The id lasts until a success, so that a retry after a lost response publishes one game.
  const [gameId, setGameId] = useState(() => randomUUID());
  const isOutcomeUnknown = creation.isError && classifyError(creation.error).isUnreachable;

  function handleSuccess(): void {
    creation.reset();
    setGameId(randomUUID());
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
    showToast({ message: t('organize.published') });
    onPublished(gameId);
  }

  function publishGame(): void {
    const draft = form.validateDraft();
    if (!draft) return;
    const body = { id: gameId, ...buildGameSettings(draft), guests: draft.guests };
    requireSignIn(() => creation.mutate(body, { onSuccess: handleSuccess, onError: form.showFailure }));
  }

  return (
    <>
      {isOutcomeUnknown && <GameExistenceWatcher gameId={gameId} onFound={handleSuccess} />}
      <GameFormFooter
        label={t('organize.publish')}
        errors={form.errors}
        isSubmitting={creation.isPending}
        onSubmit={publishGame}
      />
    </>
  );
}

/** Detects a game whose response was lost. Otherwise the form's next game would reuse its id and replace it. */
function GameExistenceWatcher({ gameId, onFound }: { gameId: string; onFound: () => void }): null {
  const isFound = useGame(gameId).data !== undefined;
  const handleFound = useEffectEvent(onFound);
  useEffect(() => {
    if (isFound) handleFound();
  }, [isFound]);
  return null;
}
