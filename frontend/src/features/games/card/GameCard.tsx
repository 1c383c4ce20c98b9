import { useNavigation } from '@react-navigation/native';
import clsx from 'clsx';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { GameReference } from '@/api/games';
import type { Schemas } from '@/api/types';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { useDescribeStart } from '@/features/schedule/useDescribeStart';
import { useIsNarrowFrame } from '@/hooks/useIsNarrowFrame';
import { formatDistanceKm } from '@/utils/formatDistanceKm';

import { getReservedCount, getSpotsColor } from '../gameStatus';
import { AvatarStack } from './AvatarStack';
import { GameHeading } from './GameHeading';

interface GameCardProps {
  game: Schemas['GameSummary'];
  distanceKm: number;
  isOffline: boolean;
  isReserving: boolean;
  onReserve: (reference: GameReference) => void;
}

export const GameCard = memo(function GameCard({
  game,
  distanceKm,
  isOffline,
  isReserving,
  onReserve,
}: GameCardProps): ReactElement {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowFrame();
  const start = useDescribeStart()(game);
  const { viewerRelation, spotsLeft } = game;
  const hasSpot = viewerRelation === 'organizer' || viewerRelation === 'participant';
  const isFull = spotsLeft === 0;
  const isDimmed = isFull && !hasSpot;
  const title = `${game.field.name}, ${start.full}`;
  const distance = formatDistanceKm(distanceKm, i18n.language);
  const spots = t('games.spotsLeft', { count: spotsLeft });
  const actionLabel = t(isFull ? 'games.statuses.full' : 'games.reserve.action');

  return (
    <Card testID="game-card" className="gap-2.5 p-3">
      {/* The whole card opens the game. It lies under the content, since Reserve cannot be nested in it. */}
      <Pressable
        role="button"
        aria-label={[title, t(`common.levels.${game.level}`), distance, spots].join(', ')}
        onPress={() => navigation.navigate('GameDetail', { gameId: game.id })}
        className={clsx(
          'absolute inset-0 rounded-[18px] active:bg-primary-muted',
          isDimmed && 'bg-background',
        )}
      />
      <View aria-hidden pointerEvents="none">
        <GameHeading game={game} start={start} distance={distance} isMuted={isDimmed} />
      </View>
      <View pointerEvents="box-none" className="min-h-11 flex-row items-center gap-2">
        <View aria-hidden pointerEvents="none" className="flex-1 flex-row flex-wrap items-center gap-x-2">
          <AvatarStack playerCount={getReservedCount(game)} names={game.playerNames} />
          <Text
            variant={isNarrow ? 'captionStrong' : 'bodyStrong'}
            color={getSpotsColor(spotsLeft)}
            className="shrink"
          >
            {spots}
          </Text>
        </View>
        {hasSpot ? (
          <View pointerEvents="none">
            <Badge label={t(`games.relations.${viewerRelation}`)} tone="success" icon="check" />
          </View>
        ) : (
          <Button
            size="small"
            label={actionLabel}
            accessibilityLabel={t('games.reserve.actionFor', { action: actionLabel, game: title })}
            isDisabled={isFull || isOffline}
            isLoading={isReserving}
            onPress={() => onReserve({ gameId: game.id })}
          />
        )}
      </View>
    </Card>
  );
});
