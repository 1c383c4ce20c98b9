import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMyGames } from '@/api/games';
import type { Player } from '@/api/types';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { QueryErrorState } from '@/components/QueryErrorState';
import { Sheet } from '@/components/Sheet';
import { SkeletonList } from '@/components/SkeletonList';
import { useDescribeStart } from '@/features/schedule/useDescribeStart';

import { InviteButton } from './InviteButton';

interface InviteSheetProps {
  player: Player;
  isOpen: boolean;
  onClose: () => void;
}

export function InviteSheet({ player, isOpen, onClose }: InviteSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} title={t('players.inviteToGame')} onClose={onClose}>
      <InvitableGames player={player} />
    </Sheet>
  );
}

function InvitableGames({ player }: { player: Player }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const describeStart = useDescribeStart();
  const query = useMyGames('upcoming');
  if (!query.data) return query.isError ? <QueryErrorState query={query} /> : <SkeletonList rowCount={2} />;

  const games = query.data.filter(({ permissions }) => permissions.canInvite);
  if (games.length === 0) {
    return (
      <EmptyState title={t('players.noGameTitle')} message={t('players.noGameMessage')}>
        <Button
          label={t('players.organize')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Organize' }, { pop: true })}
        />
      </EmptyState>
    );
  }
  return (
    <ListCard>
      {games.map((game) => {
        const start = describeStart(game).full;
        return (
          <ListRow
            key={game.id}
            title={start}
            subtitle={game.field.name}
            trailing={<InviteButton game={game} player={player} subject={`${game.field.name}, ${start}`} />}
          />
        );
      })}
    </ListCard>
  );
}
