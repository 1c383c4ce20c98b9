import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useInvitePlayer } from '@/api/gameMutations';
import type { GameDetail, Player, Schemas } from '@/api/types';
import { useErrorMessage } from '@/api/useErrorMessage';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { useToast } from '@/context/ToastContext';

interface InviteButtonProps {
  game: GameDetail;
  player: Player;
  /** Names what varies in the list that holds the button: the player or the game. */
  subject: string;
}

/** Becomes a badge once `player` is invited to `game` or holds a spot in it. */
export function InviteButton({ game, player, subject }: InviteButtonProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const invitation = useInvitePlayer();

  const isPlayer = ({ profileId }: Schemas['Participant']): boolean => profileId === player.id;
  if (game.participants.some(isPlayer))
    return <Badge tone="success" icon="check" label={t('players.isPlaying')} />;
  if (invitation.isSuccess || game.invitees.some(isPlayer))
    return <Badge icon="send" label={t('players.isInvited')} />;

  return (
    <Button
      size="small"
      label={t('players.invite')}
      accessibilityLabel={t('players.inviteFor', { subject })}
      isLoading={invitation.isPending}
      onPress={() =>
        invitation.mutate(
          { gameId: game.id, playerId: player.id },
          { onError: (error) => showToast({ tone: 'error', message: getErrorMessage(error) }) },
        )
      }
    />
  );
}
