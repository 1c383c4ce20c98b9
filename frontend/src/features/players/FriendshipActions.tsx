import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSetFriendship } from '@/api/players';
import type { Player } from '@/api/types';
import { useErrorMessage } from '@/api/useErrorMessage';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';

export function FriendshipActions({ player }: { player: Player }): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const friendship = useSetFriendship(player.id);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const status = player.friendshipStatus;

  function setFriendship(isFriend: boolean): void {
    setIsConfirmingRemoval(false);
    friendship.mutate(isFriend);
  }

  return (
    <>
      {friendship.error && <Banner tone="danger" message={getErrorMessage(friendship.error)} />}
      {status === 'request_received' && (
        <Banner
          tone="neutral"
          icon="user-plus"
          message={t('players.requestReceived', { name: player.displayName })}
          action={{ label: t('players.decline'), onPress: () => setFriendship(false) }}
        />
      )}
      {(status === 'none' || status === 'request_received') && (
        <Button
          variant="secondary"
          icon="user-plus"
          label={t(status === 'none' ? 'players.addFriend' : 'players.accept')}
          isLoading={friendship.isPending}
          onPress={() => setFriendship(true)}
        />
      )}
      {status === 'request_sent' && (
        <Banner
          tone="neutral"
          icon="send"
          message={t('players.requestSent')}
          action={{ label: t('common.undo'), onPress: () => setFriendship(false) }}
        />
      )}
      {status === 'friends' && (
        <Button
          variant="quietDanger"
          size="small"
          label={t('players.removeFriend')}
          isLoading={friendship.isPending}
          onPress={() => setIsConfirmingRemoval(true)}
        />
      )}
      <ConfirmSheet
        isOpen={isConfirmingRemoval}
        isDestructive
        title={t('players.removeTitle', { name: player.displayName })}
        message={t('players.removeMessage')}
        confirmLabel={t('players.remove')}
        onConfirm={() => setFriendship(false)}
        onClose={() => setIsConfirmingRemoval(false)}
      />
    </>
  );
}
