import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCancelGame, useCancelReservation, useRemoveParticipant } from '@/api/gameMutations';
import type { GameReference } from '@/api/games';
import type { Schemas } from '@/api/types';

import { MutationConfirmSheet } from './MutationConfirmSheet';

type SheetProps = GameReference & { onClose: () => void };

export function CancelGameSheet({ gameId, onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <MutationConfirmSheet
      title={t('games.detail.cancelTitle')}
      message={t('games.detail.cancelMessage')}
      confirmLabel={t('games.detail.cancel')}
      cancelLabel={t('games.detail.keep')}
      successMessage={t('games.detail.cancelSuccess')}
      mutation={useCancelGame()}
      variables={{ gameId }}
      onClose={onClose}
    />
  );
}

export function CancelReservationSheet({ onClose, ...reference }: SheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <MutationConfirmSheet
      title={t('games.reserve.cancelTitle')}
      message={t('games.reserve.cancelMessage')}
      confirmLabel={t('games.reserve.cancelConfirm')}
      cancelLabel={t('games.reserve.keep')}
      successMessage={t('games.reserve.cancelled')}
      mutation={useCancelReservation()}
      variables={reference}
      onClose={onClose}
    />
  );
}

export function RemoveParticipantSheet({
  gameId,
  participant,
  onClose,
}: SheetProps & { participant: Schemas['Participant'] }): ReactElement {
  const { t } = useTranslation();
  const name = participant.name ?? t('common.formerPlayer');
  return (
    <MutationConfirmSheet
      title={t('games.detail.removeTitle', { name })}
      message={t(participant.isGuest ? 'games.guest.removeMessage' : 'games.detail.removeMessage')}
      confirmLabel={t('games.detail.removeConfirm')}
      successMessage={t('games.detail.removeSuccess', { name })}
      mutation={useRemoveParticipant()}
      variables={{ gameId, participantId: participant.id }}
      onClose={onClose}
    />
  );
}
