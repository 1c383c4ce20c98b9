import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { GameResultSummary } from '@/features/matches/game/GameResultSummary';
import { useDescribeStart } from '@/features/schedule/useDescribeStart';
import { useNowMs } from '@/hooks/useNowMs';

import { AvatarStack } from '../card/AvatarStack';
import { GameHeading } from '../card/GameHeading';
import { StatusBadge } from '../card/StatusBadge';
import { getGameStatus, getReservedCount, getSpotsColor } from '../gameStatus';

export const MyGameCard = memo(function MyGameCard({ game }: { game: Schemas['GameDetail'] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const start = useDescribeStart()(game);
  const status = getGameStatus(game, useNowMs());
  const playerCount = getReservedCount(game);
  const isOpen = status === 'open';

  return (
    <Pressable
      role="button"
      testID="my-game-card"
      onPress={() => navigation.navigate('GameDetail', { gameId: game.id })}
      className="active:opacity-60"
    >
      <Card className="gap-2.5 p-3">
        <GameHeading game={game} start={start} isMuted={status === 'cancelled'} />
        <View className="flex-row flex-wrap items-center gap-2">
          <View className="shrink grow flex-row items-center gap-2">
            <AvatarStack playerCount={playerCount} names={game.playerNames} />
            <Text
              variant="bodyStrong"
              className="shrink"
              color={isOpen ? getSpotsColor(game.spotsLeft) : 'textMuted'}
            >
              {isOpen
                ? t('games.spotsLeft', { count: game.spotsLeft })
                : t('games.playerCount', { count: playerCount })}
            </Text>
          </View>
          {isOpen && game.viewerRelation === 'organizer' && <Badge label={t('games.relations.organizer')} />}
          {!isOpen && <StatusBadge status={status} />}
        </View>
        <GameResultSummary game={game} />
      </Card>
    </Pressable>
  );
});
