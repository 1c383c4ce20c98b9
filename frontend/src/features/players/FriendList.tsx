import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFriends } from '@/api/players';
import type { Player } from '@/api/types';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';

import { PlayerList } from './PlayerList';

interface FriendListProps {
  onFindPlayers: () => void;
  renderAction?: (player: Player) => ReactNode;
}

export function FriendList({ onFindPlayers, renderAction }: FriendListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <PlayerList
      query={useFriends()}
      renderAction={renderAction}
      emptyState={
        <EmptyState title={t('players.noFriendsTitle')} message={t('players.noFriendsMessage')}>
          <Button label={t('players.findTitle')} icon="search" onPress={onFindPlayers} />
        </EmptyState>
      }
    />
  );
}
