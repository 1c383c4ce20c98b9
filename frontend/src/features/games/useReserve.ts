import * as Haptics from 'expo-haptics';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCancelReservation, useReserveSpot } from '@/api/gameMutations';
import type { GameReference } from '@/api/games';
import { useErrorMessage } from '@/api/useErrorMessage';
import { useSession } from '@/context/SessionContext';
import { useToast } from '@/context/ToastContext';

interface Reserve {
  /** Asks for sign-in if needed, reserves, and reports the outcome in a toast. */
  reserve: (reference: GameReference) => void;
  pendingGameIds: readonly string[];
}

/** Mount it in the screen: signing in reloads the list, which unmounts its cards. */
export function useReserve(): Reserve {
  const { t } = useTranslation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const { requireSignIn } = useSession();
  const { mutateAsync: reserveSpot } = useReserveSpot();
  const { mutateAsync: cancelReservation } = useCancelReservation();
  const [pendingGameIds, setPendingGameIds] = useState<readonly string[]>([]);

  const reserve = useCallback(
    (reference: GameReference) => {
      function showError(error: unknown): void {
        showToast({ tone: 'error', message: getErrorMessage(error) });
      }

      function undoReservation(): void {
        cancelReservation(reference).then(
          () => showToast({ message: t('games.reserve.cancelled') }),
          showError,
        );
      }

      async function sendReservation(): Promise<void> {
        setPendingGameIds((gameIds) => [...gameIds, reference.gameId]);
        try {
          const { permissions } = await reserveSpot(reference);
          void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
          showToast({
            message: t('games.reserve.success'),
            action: permissions.canCancelReservation
              ? { label: t('common.undo'), onPress: undoReservation }
              : undefined,
          });
        } catch (error) {
          showError(error);
        } finally {
          setPendingGameIds((gameIds) => gameIds.filter((gameId) => gameId !== reference.gameId));
        }
      }

      requireSignIn(() => void sendReservation());
    },
    [cancelReservation, getErrorMessage, requireSignIn, reserveSpot, showToast, t],
  );

  return { reserve, pendingGameIds };
}
