import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useGame } from '@/api/games';
import { useFriends } from '@/api/players';
import type { Player } from '@/api/types';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useSession } from '@/context/SessionContext';

import { FriendList } from './FriendList';
import { InviteButton } from './InviteButton';
import { NearbyPlayers } from './NearbyPlayers';
import { SignedOutPlayersScreen } from './SignedOutPlayersScreen';

type PlayerSource = 'friends' | 'nearby';

/** With `gameId`, each player has a button that invites them to that game. */
export function FindPlayersScreen({
  route,
}: StaticScreenProps<{ gameId?: string } | undefined>): ReactElement {
  const { t } = useTranslation();
  const gameId = route.params?.gameId;
  if (!useSession().isSignedIn) return <SignedOutPlayersScreen />;
  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={t(gameId ? 'players.inviteTitle' : 'players.findTitle')} />}
    >
      {gameId ? <InvitablePlayers gameId={gameId} /> : <NearbyPlayers />}
    </Screen>
  );
}

function InvitablePlayers({ gameId }: { gameId: string }): ReactElement {
  const { t } = useTranslation();
  const game = useGame(gameId).data;
  const hasNoFriends = useFriends().data?.length === 0;
  const [selectedSource, setSelectedSource] = useState<PlayerSource | null>(null);
  const source = selectedSource ?? (hasNoFriends ? 'nearby' : 'friends');

  function renderInviteButton(player: Player): ReactNode {
    return game && <InviteButton game={game} player={player} subject={player.displayName} />;
  }

  return (
    <>
      <View className="px-4 pb-1">
        <SegmentedControl<PlayerSource>
          accessibilityLabel={t('players.inviteTitle')}
          options={[
            { value: 'friends', label: t('players.friends'), icon: 'users' },
            { value: 'nearby', label: t('players.nearby'), icon: 'navigation' },
          ]}
          value={source}
          onChange={setSelectedSource}
        />
      </View>
      {source === 'friends' ? (
        <FriendList renderAction={renderInviteButton} onFindPlayers={() => setSelectedSource('nearby')} />
      ) : (
        <NearbyPlayers renderAction={renderInviteButton} />
      )}
    </>
  );
}
