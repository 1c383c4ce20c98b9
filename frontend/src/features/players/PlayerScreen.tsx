import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { classifyError } from '@/api/errors';
import { usePlayer } from '@/api/players';
import type { Player } from '@/api/types';
import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { LevelDots } from '@/components/LevelDots';
import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryErrorState } from '@/components/QueryErrorState';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SkeletonList } from '@/components/SkeletonList';
import { Text } from '@/components/Text';
import { useSession } from '@/context/SessionContext';

import { FriendshipActions } from './FriendshipActions';
import { InviteSheet } from './InviteSheet';
import { SignedOutPlayersScreen } from './SignedOutPlayersScreen';
import { usePlayerDistance } from './usePlayerDistance';

const ROLE_ICONS = { pointer: 'target', shooter: 'zap', both: 'arrow-left-right' } as const;

export function PlayerScreen({ route }: StaticScreenProps<{ playerId: string }>): ReactElement {
  const { profile } = useSession();
  const { playerId } = route.params;
  return profile ? (
    <PlayerPage playerId={playerId} isViewer={playerId === profile.id} />
  ) : (
    <SignedOutPlayersScreen />
  );
}

function PlayerPage({ playerId, isViewer }: { playerId: string; isViewer: boolean }): ReactElement {
  const { t } = useTranslation();
  const query = usePlayer(playerId);
  const [isInviting, setIsInviting] = useState(false);
  const header = <ScreenHeader title={t('players.playerTitle')} />;
  const player = query.data;

  if (query.isError && classifyError(query.error).code === 'not_found') {
    return (
      <Screen header={header}>
        <EmptyState mood="sad" title={t('players.hiddenTitle')} message={t('players.hiddenMessage')} />
      </Screen>
    );
  }
  if (!player)
    return (
      <Screen header={header}>{query.isError ? <QueryErrorState query={query} /> : <SkeletonList />}</Screen>
    );

  return (
    <Screen
      header={header}
      footer={
        !isViewer && (
          <Button label={t('players.inviteToGame')} icon="send" onPress={() => setIsInviting(true)} />
        )
      }
    >
      <OfflineBanner />
      <PlayerSummary player={player} />
      {!isViewer && <FriendshipActions player={player} />}
      <InviteSheet player={player} isOpen={isInviting} onClose={() => setIsInviting(false)} />
    </Screen>
  );
}

function PlayerSummary({ player }: { player: Player }): ReactElement {
  const { t } = useTranslation();
  const distance = usePlayerDistance(player);
  return (
    <>
      <Card className="items-center gap-2 overflow-hidden px-4 pb-5 pt-8">
        <View className="absolute inset-x-0 top-0 h-20 bg-sky" />
        <View className="rounded-full border-[3px] border-text">
          <Avatar name={player.displayName} size={92} />
        </View>
        <Text variant="display" role="heading" className="max-w-full text-center">
          {player.displayName}
        </Text>
        <View className="flex-row flex-wrap justify-center gap-1.5">
          {player.friendshipStatus === 'friends' && (
            <Badge tone="success" icon="check" label={t('players.friend')} />
          )}
          {distance && <Badge icon="navigation" label={distance} />}
        </View>
        {player.style ? (
          <Text variant="large" color="textMuted" className="max-w-full text-center">
            {t('common.quotedStyle', { style: player.style })}
          </Text>
        ) : null}
      </Card>
      <View className="flex-row gap-3">
        <Card className="flex-1 items-center gap-1 px-1 py-3">
          <View className="h-7 justify-center">
            <LevelDots level={player.level} />
          </View>
          <Text variant="bodyStrong" className="text-center">
            {t(`common.levels.${player.level}`)}
          </Text>
        </Card>
        <Card className="flex-1 items-center gap-1 px-1 py-3">
          <View className="h-7 justify-center">
            <Icon name={ROLE_ICONS[player.role]} size={22} />
          </View>
          <Text variant="bodyStrong" className="text-center">
            {t(`common.roles.${player.role}`)}
          </Text>
        </Card>
      </View>
    </>
  );
}
