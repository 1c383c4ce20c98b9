import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { LevelDots } from '@/components/LevelDots';
import { Text } from '@/components/Text';
import { useIsNarrowFrame } from '@/hooks/useIsNarrowFrame';

import { StatusBadge } from '../card/StatusBadge';
import type { GameStatus } from '../gameStatus';

interface GameTitleProps {
  game: Schemas['GameDetail'];
  title: string;
  status: GameStatus;
}

export function GameTitle({ game, title, status }: GameTitleProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowFrame();
  return (
    <View className="gap-0.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <Text variant={isNarrow ? 'title' : 'display'} role="heading" className="shrink">
          {title}
        </Text>
        <View testID="game-status">
          <StatusBadge status={status} />
        </View>
      </View>
      <View className="flex-row items-center gap-2">
        <LevelDots level={game.level} />
        <Text color="textMuted" className="flex-1">
          {t(`common.levels.${game.level}`)} · {t(`games.visibility.${game.visibility}`)}
        </Text>
      </View>
    </View>
  );
}
