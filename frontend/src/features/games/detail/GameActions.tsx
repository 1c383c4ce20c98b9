import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { IconButton } from '@/components/IconButton';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';

import { CancelGameSheet } from './confirmSheets';

interface ShareableGameProps {
  game: Schemas['GameDetail'];
  onShare: (() => void) | undefined;
}

export function TopBarActions({ game, onShare }: ShareableGameProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      {game.permissions.canEdit && (
        <IconButton
          icon="pencil"
          accessibilityLabel={t('games.detail.edit')}
          onPress={() => navigation.navigate('EditGame', { gameId: game.id })}
        />
      )}
      {onShare && (
        <IconButton icon="share-2" accessibilityLabel={t('games.detail.share')} onPress={onShare} />
      )}
    </>
  );
}

export function InviteActions({ game, onShare }: ShareableGameProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!onShare) return null;
  return (
    <ListCard>
      <ListRow
        icon="share-2"
        title={t('games.detail.shareLink')}
        subtitle={t('games.detail.shareHint')}
        onPress={onShare}
      />
      {game.permissions.canInvite && (
        <ListRow
          icon="user-round-plus"
          title={t('games.detail.invitePlayers')}
          subtitle={t('games.detail.inviteHint')}
          onPress={() => navigation.navigate('FindPlayers', { gameId: game.id })}
        />
      )}
    </ListCard>
  );
}

export function OrganizerActions({ game }: { game: Schemas['GameDetail'] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isCancelSheetOpen, setIsCancelSheetOpen] = useState(false);
  const { id: gameId, permissions } = game;
  return (
    <>
      <ListCard>
        {permissions.canEdit && (
          <ListRow
            icon="pencil"
            title={t('games.detail.edit')}
            onPress={() => navigation.navigate('EditGame', { gameId })}
          />
        )}
        <ListRow
          icon="repeat"
          title={t('games.detail.repeat')}
          onPress={() => navigation.navigate('RepeatGame', { gameId })}
        />
        {permissions.canCancel && (
          <ListRow
            icon="calendar-x"
            title={t('games.detail.cancel')}
            titleColor="danger"
            onPress={() => setIsCancelSheetOpen(true)}
          />
        )}
      </ListCard>
      {isCancelSheetOpen && <CancelGameSheet gameId={gameId} onClose={() => setIsCancelSheetOpen(false)} />}
    </>
  );
}
